import FileCheck from 'lucide-react-native/icons/file-check';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/common/Card';
import { Column } from '../../components/common/Layout';
import { DividedList, ListRow } from '../../components/common/ListRow';
import { ScrollContent } from '../../components/common/Screen';
import { QueryState } from '../../components/common/States';
import { Text } from '../../components/common/Text';
import { AttachmentsCard } from '../../components/Files/AttachmentsCard';
import { SyncStateChip } from '../../components/Record/RecordStatus';
import { useFormatter } from '../../contexts/RegionalContext';
import { listRecords, type Chart } from '../../domain/chart';
import { isPaperworkCurrent, type SignedDocument } from '../../domain/paperwork/outstanding';
import { useUploadState } from '../../queries/files';
import { useTemplates } from '../../queries/paperwork';
import { ROUTES, useAppNavigation } from '../../routes/types';
import { joinParts } from '../../services/formatting/formatter';
import { OutstandingCard } from './components/OutstandingCard';
import { PortalCard } from './components/PortalCard';

export function DocumentsTab({ chart }: { chart: Chart }): ReactElement {
  const { t } = useTranslation();
  const documents = [...listRecords(chart, 'signedDocuments')].reverse();
  return (
    <QueryState query={useTemplates()}>
      {templates => (
        <ScrollContent>
          <OutstandingCard chart={chart} templates={templates} />
          <Card title={t('documents.completed')} gap="none">
            {documents.length === 0 && (
              <Text color="textSecondary">{t('documents.noneCompleted')}</Text>
            )}
            <DividedList>
              {documents.map(document => (
                <DocumentRow key={document.id} chart={chart} document={document} />
              ))}
            </DividedList>
          </Card>
          <PortalCard client={chart.client} />
          <AttachmentsCard chart={chart} />
        </ScrollContent>
      )}
    </QueryState>
  );
}

function DocumentRow({
  chart,
  document,
}: {
  chart: Chart;
  document: SignedDocument;
}): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const { id, clientId, outcome, syncState } = document;
  const uploadState = useUploadState(document.fileId ?? '');
  return (
    <ListRow
      icon={outcome === 'declined' ? FileX : FileCheck}
      title={document.name}
      subtitle={joinParts(
        t(`signedDocument.fields.outcomeOptions.${outcome}`),
        formatter.formatDay(document.completedAt),
        outcome === 'signed' && t(`signedDocument.fields.sourceOptions.${document.source}`),
        !isPaperworkCurrent(chart, document) && t('documents.beforePregnancy'),
      )}
      trailing={
        <Column>
          <SyncStateChip syncState={syncState === 'synced' ? uploadState : syncState} />
        </Column>
      }
      onPress={() => navigation.navigate(ROUTES.signedDocument, { clientId, documentId: id })}
    />
  );
}
