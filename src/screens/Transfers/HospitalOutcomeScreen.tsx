import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SafetyBanner } from '../../components/Chart/SafetyBanner';
import { RecordFormScreen } from '../../components/Record/RecordFormScreen';
import { findRecord } from '../../domain/chart';
import {
  HOSPITAL_BIRTH_SECTION,
  HOSPITAL_CARE_SECTION,
  HOSPITAL_COMPLICATIONS_SECTION,
  HOSPITAL_DISCHARGE_SECTION,
} from '../../domain/collections/labor/transfers';
import { countBabies, type BirthChart } from '../../domain/labor/birthChart';
import { deriveHospitalOutcomeId } from '../../domain/labor/ids';
import { buildHospitalBirths } from '../../domain/labor/mutations';
import { createHospitalBirthRule } from '../../domain/labor/rules';
import type { Transfer } from '../../domain/labor/types';
import { getFullName } from '../../domain/names';
import { buildDocument } from '../../domain/paths';
import type { ScreenProps } from '../../routes/types';
import { BirthLoader } from '../Labor/components/BirthLoader';

export function HospitalOutcomeScreen({ route }: ScreenProps<'HospitalOutcome'>): ReactElement {
  const { clientId, transferId } = route.params;
  return (
    <BirthLoader clientId={clientId} collection="transfers" recordId={transferId} outlivesDeletion>
      {(birth, transfer) => <HospitalOutcomeForm birth={birth} transfer={transfer} />}
    </BirthLoader>
  );
}

function HospitalOutcomeForm({
  birth,
  transfer,
}: {
  birth: BirthChart;
  transfer: Transfer;
}): ReactElement {
  const { t } = useTranslation();
  const { chart, episode } = birth;
  const recordId = deriveHospitalOutcomeId(transfer.id);
  const outcome = findRecord(chart, 'hospitalOutcomes', recordId);
  const isMother = !transfer.newbornId;
  const remainingCount =
    countBabies(birth) - birth.newborns.filter(newborn => !newborn.isAttendedElsewhere).length;
  const asksForBirth = isMother && remainingCount > 0;
  return (
    <RecordFormScreen
      collection="hospitalOutcomes"
      recordId={recordId}
      defaults={{
        clientId: episode.clientId,
        episodeId: episode.id,
        transferId: transfer.id,
        place: transfer.destination,
        babyCount: asksForBirth ? remainingCount : undefined,
      }}
      title={t('hospitalOutcome.name')}
      subtitle={getFullName(chart.client)}
      banner={<SafetyBanner chart={chart} episode={episode} />}
      sections={[
        HOSPITAL_CARE_SECTION,
        ...(asksForBirth ? [HOSPITAL_BIRTH_SECTION] : []),
        ...(isMother ? [HOSPITAL_COMPLICATIONS_SECTION] : []),
        HOSPITAL_DISCHARGE_SECTION,
      ]}
      getRules={() => (asksForBirth ? [createHospitalBirthRule(transfer)] : [])}
      getHints={() => ({ birthAt: t('hospitalOutcome.createsNewborn') })}
      getRelatedMutations={values =>
        asksForBirth ? buildHospitalBirths(birth, buildDocument(values), outcome) : []
      }
      deleteLabel={t('visit.delete')}
    />
  );
}
