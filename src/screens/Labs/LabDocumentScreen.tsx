import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common/Screen';
import { QueryState } from '../../components/common/States';
import { DocumentActions } from '../../components/Files/DocumentActions';
import { PdfViewer } from '../../components/Pdf/PdfViewer';
import { StackHeader } from '../../components/Shell/StackHeader';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { useRecord } from '../../queries/records';
import type { ScreenProps } from '../../routes/types';

/** The lab's own PDF of a report. It can be shared once the report is in a chart. */
export function LabDocumentScreen({ route }: ScreenProps<'LabDocument'>): ReactElement {
  const { t } = useTranslation();
  const { readFile } = useWorkspace();
  const { reportId, fileId } = route.params;
  const report = useRecord('labReports', reportId).data;
  const content = useQuery({
    queryKey: ['labDocument', fileId],
    queryFn: () => readFile(fileId),
    staleTime: Infinity,
  });
  const title = t('labReport.name');
  const footer = report?.clientId && (
    <DocumentActions
      title={title}
      clientId={report.clientId}
      buildPdf={() => readFile(fileId)}
      isDisabled={!content.data}
    />
  );
  return (
    <Screen header={<StackHeader title={title} subtitle={report?.title} />} footer={footer}>
      <QueryState query={content}>{bytes => <PdfViewer bytes={bytes} label={title} />}</QueryState>
    </Screen>
  );
}
