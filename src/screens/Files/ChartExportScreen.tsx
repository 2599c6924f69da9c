import Ambulance from 'lucide-react-native/icons/ambulance';
import Eye from 'lucide-react-native/icons/eye';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { ChartLoader } from '../../components/Chart/ChartLoader';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Column } from '../../components/common/Layout';
import { ListRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { OptionGroup } from '../../components/common/OptionGroup';
import { Screen, ScrollContent } from '../../components/common/Screen';
import { Sheet } from '../../components/common/Sheet';
import { DocumentActions, type DocumentAction } from '../../components/Files/DocumentActions';
import { PdfViewer } from '../../components/Pdf/PdfViewer';
import { StackHeader } from '../../components/Shell/StackHeader';
import { useShowAlert } from '../../contexts/AlertContext';
import { useFormatter } from '../../contexts/RegionalContext';
import { listRecords, type Chart } from '../../domain/chart';
import { findCurrentEpisode } from '../../domain/episodes';
import { OPT_IN_SECTIONS } from '../../domain/export/chartSections';
import { getFullName } from '../../domain/names';
import { useAction } from '../../hooks/useAction';
import { useToday } from '../../hooks/useNow';
import { ROUTES, useAppNavigation, type ScreenProps } from '../../routes/types';
import { describeEpisode } from '../../services/formatting/episodes';
import { SIZE } from '../../styles/theme';
import { SectionsCard, useAvailableSections } from './components/SectionsCard';
import { usePrintContext } from './usePrintContext';

const WHOLE_CHART = 'wholeChart';

export function ChartExportScreen({ route }: ScreenProps<'ChartExport'>): ReactElement {
  const { clientId, action } = route.params;
  return (
    <ChartLoader clientId={clientId}>
      {chart => <LoadedExport chart={chart} action={action} />}
    </ChartLoader>
  );
}

function LoadedExport({ chart, action }: { chart: Chart; action: DocumentAction }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const showAlert = useShowAlert();
  const buildContext = usePrintContext();
  const { height } = useWindowDimensions();
  const [scope, setScope] = useState(WHOLE_CHART);
  const [excludedSections, setExcludedSections] = useState(OPT_IN_SECTIONS);
  const [progress, setProgress] = useState<number | null>(null);
  const [previewBytes, setPreviewBytes] = useState<Uint8Array | null>(null);
  const availableSections = useAvailableSections(chart);
  const sections = availableSections.filter(section => !excludedSections.includes(section));
  const episodes = listRecords(chart, 'episodes');
  const currentEpisode = findCurrentEpisode(chart, useToday(), formatter.settings.timezone);
  const clientId = chart.client.id;
  const title = t('chartExport.documentTitle');

  async function buildPdf(): Promise<Uint8Array | null> {
    setProgress(0);
    const { bytes, omittedFiles } = await import('../../services/pdf/chart/buildChartPdf')
      .then(({ buildChartPdf }) =>
        buildChartPdf(
          buildContext(title, chart.client),
          chart,
          { sections, episodeId: scope === WHOLE_CHART ? null : scope },
          setProgress,
        ),
      )
      .finally(() => setProgress(null));
    const isAccepted =
      omittedFiles.length === 0 ||
      (await showAlert({
        title: t('chartExport.omittedTitle', { count: omittedFiles.length }),
        message: omittedFiles
          .map(({ name, cause }) => t('format.labelledValue', { label: name, value: cause }))
          .join('\n\n'),
        confirmLabel: t('chartExport.continueWithout'),
      }));
    return isAccepted ? bytes : null;
  }
  const preview = useAction(async () => setPreviewBytes(await buildPdf()));

  const header = (
    <StackHeader
      title={t('chartExport.title')}
      subtitle={getFullName(chart.client)}
      actions={
        <Button
          label={t('chartExport.preview')}
          icon={Eye}
          variant="text"
          isBusy={preview.isRunning}
          isDisabled={sections.length === 0}
          onPress={preview.run}
        />
      }
    />
  );
  const footer = (
    <>
      {progress !== null && (
        <Column basis="100%">
          <Notice message={t('files.preparing', { percent: Math.round(progress * 100) })} />
        </Column>
      )}
      <DocumentActions
        title={title}
        auditDetail={sections.map(section => t(`chartExport.auditNames.${section}`)).join(', ')}
        clientId={clientId}
        buildPdf={buildPdf}
        primaryAction={action}
        isDisabled={sections.length === 0}
      />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <ScrollContent maxWidth={SIZE.formWidth}>
        {currentEpisode && (
          <Card paddingY="xs">
            <ListRow
              icon={Ambulance}
              title={t('transferSummary.title')}
              subtitle={t('transferSummary.hint')}
              onPress={() =>
                navigation.navigate(ROUTES.transferSummary, {
                  clientId,
                  episodeId: currentEpisode.id,
                })
              }
            />
          </Card>
        )}
        {episodes.length > 0 && (
          <Card title={t('chartExport.scope')}>
            <OptionGroup
              label={t('chartExport.scope')}
              options={[
                { value: WHOLE_CHART, label: t('chartExport.wholeChart') },
                ...episodes.map(episode => ({
                  value: episode.id,
                  label: describeEpisode(formatter, episode),
                })),
              ]}
              selectedValues={[scope]}
              onToggle={setScope}
            />
          </Card>
        )}
        <SectionsCard
          sections={availableSections}
          excludedSections={excludedSections}
          onChange={setExcludedSections}
        />
      </ScrollContent>
      {previewBytes && (
        <Sheet title={t('chartExport.preview')} onClose={() => setPreviewBytes(null)}>
          <Column style={{ height: height * 0.72 }}>
            <PdfViewer bytes={previewBytes} label={title} />
          </Column>
        </Sheet>
      )}
    </Screen>
  );
}
