import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { FieldValues } from '../../../components/Form/FieldValues';
import { SyncStateChip } from '../../../components/Record/RecordStatus';
import { findRecord } from '../../../domain/chart';
import { getCollection } from '../../../domain/collections/registry';
import type { BirthChart } from '../../../domain/labor/birthChart';
import { deriveHospitalOutcomeId } from '../../../domain/labor/ids';
import type { Transfer } from '../../../domain/labor/types';
import { useCanWrite } from '../../../queries/practice';
import { ROUTES, useAppNavigation } from '../../../routes/types';

export function HospitalOutcomeCard({
  birth,
  transfer,
}: {
  birth: BirthChart;
  transfer: Transfer;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canWrite = useCanWrite('hospitalOutcomes');
  const outcome = findRecord(birth.chart, 'hospitalOutcomes', deriveHospitalOutcomeId(transfer.id));
  return (
    <Card
      title={t('hospitalOutcome.name')}
      action={outcome && <SyncStateChip syncState={outcome.syncState} />}
    >
      <FieldValues fields={getCollection('hospitalOutcomes').fields} record={outcome ?? {}} />
      {canWrite && (
        <Button
          label={t(outcome ? 'hospitalOutcome.edit' : 'hospitalOutcome.add')}
          variant="secondary"
          onPress={() =>
            navigation.navigate(ROUTES.hospitalOutcome, {
              clientId: transfer.clientId,
              transferId: transfer.id,
            })
          }
        />
      )}
    </Card>
  );
}
