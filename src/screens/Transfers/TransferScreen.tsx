import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SafetyBanner } from '../../components/Chart/SafetyBanner';
import { Notice } from '../../components/common/Notice';
import { Screen, ScrollContent } from '../../components/common/Screen';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { DocumentActions } from '../../components/Files/DocumentActions';
import { useDocumentOptions } from '../../components/Files/useDocumentOptions';
import { StackHeader } from '../../components/Shell/StackHeader';
import { useFormatter } from '../../contexts/RegionalContext';
import { useServices } from '../../contexts/ServicesContext';
import type { Amended } from '../../domain/chart';
import type { BirthChart } from '../../domain/labor/birthChart';
import { deriveChildClientId } from '../../domain/labor/ids';
import { getBabyLetter, type Transfer } from '../../domain/labor/types';
import { getFullName } from '../../domain/names';
import { useNow } from '../../hooks/useNow';
import { useChart } from '../../queries/records';
import type { ScreenProps } from '../../routes/types';
import { formatBabyLabel } from '../../services/formatting/labor';
import { buildBabySummary } from '../../services/formatting/transferSummary/baby';
import { buildMotherSummary } from '../../services/formatting/transferSummary/mother';
import { SIZE } from '../../styles/theme';
import { BirthLoader } from '../Labor/components/BirthLoader';
import { useOfflineCaveat } from '../Labor/components/OfflineCaveat';
import { HospitalOutcomeCard } from './components/HospitalOutcomeCard';
import { TransferStatusCard } from './components/TransferStatusCard';
import { TransferSummaryCard } from './components/TransferSummaryCard';

const MOTHER = 'mother';

export function TransferScreen({ route }: ScreenProps<'Transfer'>): ReactElement {
  const { clientId, transferId } = route.params;
  return (
    <BirthLoader clientId={clientId} collection="transfers" recordId={transferId}>
      {(birth, transfer) => <TransferView birth={birth} transfer={transfer} />}
    </BirthLoader>
  );
}

function TransferView({
  birth,
  transfer,
}: {
  birth: BirthChart;
  transfer: Amended<Transfer>;
}): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const formatter = useFormatter();
  const getDocumentOptions = useDocumentOptions();
  const caveat = useOfflineCaveat();
  const { chart, episode } = birth;
  const [subjectId, setSubjectId] = useState(transfer.newbornId ?? MOTHER);
  const newborn = birth.newborns.find(({ id }) => id === subjectId);
  const childChart = useChart(newborn ? deriveChildClientId(newborn.id) : '').data;
  const context = { formatter, birth, now: useNow() };
  const summary = newborn
    ? buildBabySummary(context, newborn, childChart)
    : buildMotherSummary(context);
  const isInEffect = !transfer.cancelledAt && !transfer.isEnteredInError;

  async function buildPdf(): Promise<Uint8Array> {
    const { buildTransferSummaryPdf } = await import('../../services/pdf/transferSummaryPdf');
    const options = getDocumentOptions(summary.title, { ...chart.client, ...summary.subject });
    return buildTransferSummaryPdf(services, options, summary, caveat);
  }

  return (
    <Screen
      header={
        <StackHeader title={t('transfer.name')} subtitle={getFullName(chart.client)}>
          <SafetyBanner chart={chart} episode={episode} />
        </StackHeader>
      }
      footer={
        isInEffect && (
          <DocumentActions title={summary.title} clientId={chart.client.id} buildPdf={buildPdf} />
        )
      }
    >
      <ScrollContent maxWidth={SIZE.formWidth}>
        <TransferStatusCard birth={birth} transfer={transfer} />
        {isInEffect && (
          <>
            {birth.newborns.length > 0 && (
              <SegmentedControl
                label={t('transfer.summary.subject')}
                options={[
                  { value: MOTHER, label: t('transfer.mother') },
                  ...birth.newborns.map(baby => ({
                    value: baby.id,
                    label: formatBabyLabel(formatter, birth, getBabyLetter(baby)),
                  })),
                ]}
                value={newborn?.id ?? MOTHER}
                onChange={setSubjectId}
              />
            )}
            {caveat !== null && <Notice tone="warning" message={caveat} />}
            <TransferSummaryCard summary={summary} />
            <HospitalOutcomeCard birth={birth} transfer={transfer} />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
