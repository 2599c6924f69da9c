import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChartLoader } from '../../components/Chart/ChartLoader';
import { Screen } from '../../components/common/Screen';
import { QueryState } from '../../components/common/States';
import { DocumentActions } from '../../components/Files/DocumentActions';
import { PdfViewer } from '../../components/Pdf/PdfViewer';
import { MissingRecord } from '../../components/Record/MissingRecord';
import { StackHeader } from '../../components/Shell/StackHeader';
import { findRecord, type Chart } from '../../domain/chart';
import { buildBirthChart } from '../../domain/labor/birthChart';
import { getFullName } from '../../domain/names';
import type { ScreenProps } from '../../routes/types';
import { useOfflineCaveat } from '../Labor/components/OfflineCaveat';
import { usePrintContext } from './usePrintContext';

export function TransferSummaryScreen({ route }: ScreenProps<'TransferSummary'>): ReactElement {
  const { clientId, episodeId } = route.params;
  return (
    <ChartLoader clientId={clientId}>
      {chart => <LoadedSummary chart={chart} episodeId={episodeId} />}
    </ChartLoader>
  );
}

function LoadedSummary({ chart, episodeId }: { chart: Chart; episodeId: string }): ReactElement {
  const { t } = useTranslation();
  const buildContext = usePrintContext();
  const caveat = useOfflineCaveat();
  const title = t('transferSummary.title');

  async function buildPdf(): Promise<Uint8Array | null> {
    const episode = findRecord(chart, 'episodes', episodeId);
    if (!episode) {
      return null;
    }
    const { buildFamilyTransferPdf } = await import('../../services/pdf/transferSummaryPdf');
    const context = buildContext(title, chart.client);
    const birth = buildBirthChart(chart, episode);
    return buildFamilyTransferPdf(context, { ...context, birth }, caveat);
  }
  const preview = useQuery({
    queryKey: ['transferSummary', episodeId, caveat, chart],
    queryFn: buildPdf,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });

  return (
    <Screen
      header={<StackHeader title={title} subtitle={getFullName(chart.client)} />}
      footer={
        <DocumentActions
          title={title}
          clientId={chart.client.id}
          buildPdf={buildPdf}
          isDisabled={preview.data === null}
        />
      }
    >
      <QueryState query={preview}>
        {bytes => (bytes ? <PdfViewer bytes={bytes} label={title} /> : <MissingRecord />)}
      </QueryState>
    </Screen>
  );
}
