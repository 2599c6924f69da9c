import { useQuery } from '@tanstack/react-query';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChartLoader } from '../../components/Chart/ChartLoader';
import { IconButton } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { DetailList } from '../../components/common/DetailList';
import { Screen, ScrollContent } from '../../components/common/Screen';
import { Sheet } from '../../components/common/Sheet';
import { QueryState } from '../../components/common/States';
import { DocumentActions } from '../../components/Files/DocumentActions';
import { PdfViewer } from '../../components/Pdf/PdfViewer';
import { MissingRecord } from '../../components/Record/MissingRecord';
import { StackHeader } from '../../components/Shell/StackHeader';
import { useFormatter } from '../../contexts/RegionalContext';
import { useServices } from '../../contexts/ServicesContext';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { findRecord } from '../../domain/chart';
import { SIGNED_DOCUMENT_FIELDS } from '../../domain/collections/paperwork';
import { getFullName } from '../../domain/names';
import type { SignedDocument } from '../../domain/paperwork/outstanding';
import { flattenDocument } from '../../domain/paths';
import { useUserName } from '../../queries/practice';
import type { ScreenProps } from '../../routes/types';
import { UserFacingError } from '../../services/formatting/errors';
import { SIZE } from '../../styles/theme';

export function SignedDocumentScreen({ route }: ScreenProps<'SignedDocument'>): ReactElement {
  const { t } = useTranslation();
  const { clientId, documentId } = route.params;
  return (
    <ChartLoader clientId={clientId}>
      {chart => {
        const document = findRecord(chart, 'signedDocuments', documentId);
        const clientName = getFullName(chart.client);
        if (document?.fileId) {
          return (
            <SignedCopy document={document} fileId={document.fileId} clientName={clientName} />
          );
        }
        const title = document?.name ?? t('signedDocument.name');
        return (
          <Screen header={<StackHeader title={title} subtitle={clientName} />}>
            {document ? (
              <ScrollContent maxWidth={SIZE.formWidth}>
                <Card>
                  <DocumentDetails document={document} />
                </Card>
              </ScrollContent>
            ) : (
              <MissingRecord />
            )}
          </Screen>
        );
      }}
    </ChartLoader>
  );
}

function DocumentDetails({ document }: { document: SignedDocument }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const userName = useUserName(document.createdBy);
  const values = flattenDocument(document);
  const details = [
    ...SIGNED_DOCUMENT_FIELDS.filter(({ path }) => values[path] != null).map(field => ({
      label: t(field.labelKey),
      value: formatter.formatFieldValue(field, values[field.path]),
    })),
    { label: t(`documents.author.${document.source}`), value: userName },
    ...(document.values ?? []).map(({ label, value }) => ({
      label,
      value: typeof value === 'string' ? value : t('common.yes'),
    })),
  ];
  return <DetailList details={details} />;
}

interface SignedCopyProps {
  document: SignedDocument;
  fileId: string;
  clientName: string;
}

function SignedCopy({ document, fileId, clientName }: SignedCopyProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { calculateSha256 } = useServices();
  const { readFile } = useWorkspace();
  const [showsDetails, setShowsDetails] = useState(false);
  const content = useQuery({
    queryKey: ['signedCopy', fileId],
    async queryFn() {
      const bytes = await readFile(fileId);
      if ((await calculateSha256(bytes)) !== document.sha256) {
        throw new UserFacingError(t('documents.hashMismatch'));
      }
      return bytes;
    },
    staleTime: Infinity,
    gcTime: 0,
  });
  const header = (
    <StackHeader
      title={document.name}
      subtitle={t('documents.signedSummary', {
        clientName,
        time: formatter.formatDateTime(document.completedAt),
      })}
      actions={
        <IconButton
          icon={Info}
          label={t('documents.details')}
          onPress={() => setShowsDetails(true)}
        />
      }
    />
  );
  const footer = (
    <DocumentActions
      title={document.name}
      clientId={document.clientId}
      buildPdf={async () => content.data ?? null}
      isDisabled={!content.data}
    />
  );
  return (
    <Screen header={header} footer={footer}>
      <QueryState query={content}>
        {bytes => <PdfViewer bytes={bytes} label={document.name} />}
      </QueryState>
      {showsDetails && (
        <Sheet title={t('documents.details')} onClose={() => setShowsDetails(false)}>
          <DocumentDetails document={document} />
        </Sheet>
      )}
    </Screen>
  );
}
