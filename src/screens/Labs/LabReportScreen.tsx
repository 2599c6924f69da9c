import Check from 'lucide-react-native/icons/check';
import FolderOutput from 'lucide-react-native/icons/folder-output';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChartLoader } from '../../components/Chart/ChartLoader';
import { SafetyBanner } from '../../components/Chart/SafetyBanner';
import { Button } from '../../components/common/Button';
import { Column, Row } from '../../components/common/Layout';
import { Notice } from '../../components/common/Notice';
import { Screen, ScrollContent } from '../../components/common/Screen';
import { Sheet } from '../../components/common/Sheet';
import { EmptyState } from '../../components/common/States';
import { RecordFormSheet } from '../../components/Record/RecordFormSheet';
import { StackHeader } from '../../components/Shell/StackHeader';
import { useFormatter } from '../../contexts/RegionalContext';
import { useServices } from '../../contexts/ServicesContext';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { findRecord, listRecords, type Chart } from '../../domain/chart';
import { LAB_RESULT_SECTIONS } from '../../domain/collections/labs';
import { toInstant } from '../../domain/dates';
import { buildLabReview } from '../../domain/labs/commands';
import { buildResultDefaults, deriveResultFlag } from '../../domain/labs/manualEntry';
import { isImportedReport, needsReview } from '../../domain/labs/results';
import type { LabReport, LabResult } from '../../domain/labs/types';
import { getFullName } from '../../domain/names';
import { PROVIDER_ROLES } from '../../domain/roles';
import { useAction } from '../../hooks/useAction';
import { useCanWrite, useHasRole, useUserName } from '../../queries/practice';
import type { ScreenProps } from '../../routes/types';
import { joinParts } from '../../services/formatting/formatter';
import { BannerOffers } from './components/BannerOffers';
import { getFlagHints } from './components/flagHints';
import { ManualReportActions } from './components/ManualReportActions';
import { ReportAssignment } from './components/ReportAssignment';
import { ReportDetailsCard } from './components/ReportDetailsCard';
import { ReportNotesCard } from './components/ReportNotesCard';
import { ReportVisitCard } from './components/ReportVisitCard';
import { ResultPanels } from './components/ResultPanels';
import { ResultTrend } from './components/ResultTrend';
import { describeCollection } from './describeCollection';

export function LabReportScreen({ route }: ScreenProps<'LabReport'>): ReactElement {
  const { t } = useTranslation();
  return (
    <ChartLoader clientId={route.params.clientId}>
      {chart => {
        const report = findRecord(chart, 'labReports', route.params.reportId);
        return report ? (
          <LoadedReport key={report.id} chart={chart} report={report} />
        ) : (
          <Screen header={<StackHeader title={t('labReport.name')} />}>
            <EmptyState
              icon={FolderOutput}
              title={t('labReport.movedTitle')}
              message={t('labReport.movedMessage')}
            />
          </Screen>
        );
      }}
    </ChartLoader>
  );
}

function LoadedReport({ chart, report }: { chart: Chart; report: LabReport }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { clock } = useServices();
  const { write, profile } = useWorkspace();
  const isProvider = useHasRole(PROVIDER_ROLES);
  const isEditable = useCanWrite('labResults') && !isImportedReport(report);
  const [trendResult, setTrendResult] = useState<LabResult | null>(null);
  const [edited, setEdited] = useState<LabResult | { id?: undefined } | null>(null);
  const results = listRecords(chart, 'labResults').filter(result => result.reportId === report.id);
  const review = useAction(() =>
    write([buildLabReview(report, profile.userId, toInstant(clock.now()))]),
  );

  const header = (
    <StackHeader
      title={report.title}
      subtitle={joinParts(getFullName(chart.client), describeCollection(formatter, chart, report))}
    >
      <SafetyBanner chart={chart} />
    </StackHeader>
  );
  const footer = isEditable ? (
    <Button label={t('labResult.add')} icon={Plus} onPress={() => setEdited({})} grow />
  ) : (
    isProvider &&
    needsReview(report) && (
      <Button label={t('labReport.markReviewed')} icon={Check} onPress={review.run} grow />
    )
  );
  return (
    <Screen header={header} footer={footer}>
      <ScrollContent>
        <ReviewNotice report={report} />
        <BannerOffers chart={chart} reportId={report.id} />
        <Row gap="md" wrap align="flex-start">
          <Column basis={480} gap="md">
            <ResultPanels results={results} onPress={isEditable ? setEdited : setTrendResult} />
            <ReportNotesCard report={report} />
          </Column>
          <Column basis={400} gap="md">
            <ReportVisitCard chart={chart} report={report} />
            <ReportDetailsCard report={report}>
              {isEditable && <ManualReportActions report={report} results={results} />}
            </ReportDetailsCard>
            {isImportedReport(report) && <ReportAssignment report={report} />}
          </Column>
        </Row>
      </ScrollContent>
      {trendResult && (
        <Sheet title={trendResult.test} onClose={() => setTrendResult(null)}>
          <ResultTrend chart={chart} result={trendResult} />
        </Sheet>
      )}
      {edited && (
        <RecordFormSheet
          collection="labResults"
          recordId={edited.id}
          defaults={edited.id ? undefined : buildResultDefaults(report.id, report)}
          draftScope={report.id}
          title={t(edited.id ? 'labResult.name' : 'labResult.add')}
          sections={LAB_RESULT_SECTIONS}
          autoFocus={!edited.id}
          getHints={values => getFlagHints(t, values)}
          deriveValues={deriveResultFlag}
          renderExtra={() =>
            edited.id !== undefined && <ResultTrend chart={chart} result={edited} />
          }
          saveLabel={t('labResult.save')}
          deleteLabel={t('common.delete')}
          onClose={() => setEdited(null)}
        />
      )}
    </Screen>
  );
}

function ReviewNotice({ report }: { report: LabReport }): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const name = useUserName(report.reviewedBy);
  if (!needsReview(report)) {
    const time = report.reviewedAt && formatter.formatDateTime(report.reviewedAt);
    return time ? (
      <Notice tone="success" message={t('labReport.reviewed', { name, time })} />
    ) : null;
  }
  if (report.severity === 'critical') {
    return <Notice tone="danger" message={t('labReport.hasCritical')} />;
  }
  return (
    <Notice
      tone="warning"
      message={t(report.reviewedAt ? 'labReport.changedSinceReview' : 'labReport.notReviewed')}
    />
  );
}
