import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../contexts/RegionalContext';
import { listRecords, type Chart } from '../../domain/chart';
import type { Attachment } from '../../domain/collections/files/attachments';
import { PDF_TYPE } from '../../domain/files';
import { useUploadState } from '../../queries/files';
import { ROUTES, useAppNavigation } from '../../routes/types';
import { formatFileSize } from '../../services/formatting/fileSize';
import { joinParts } from '../../services/formatting/formatter';
import { Card } from '../common/Card';
import { Column } from '../common/Layout';
import { DividedList, ListRow } from '../common/ListRow';
import { Text } from '../common/Text';
import { SyncStateChip } from '../Record/RecordStatus';
import { AttachButton } from './AttachButton';

/** Every attachment of the client, newest first. */
export function AttachmentsCard({ chart }: { chart: Chart }): ReactElement {
  const { t } = useTranslation();
  const attachments = [...listRecords(chart, 'attachments')].reverse();
  return (
    <Card
      title={t('attachment.listTitle')}
      gap="none"
      action={<AttachButton clientId={chart.client.id} />}
    >
      {attachments.length === 0 ? (
        <Text color="textSecondary">{t('attachment.empty')}</Text>
      ) : (
        <AttachmentList attachments={attachments} />
      )}
    </Card>
  );
}

export function AttachmentList({ attachments }: { attachments: Attachment[] }): ReactElement {
  return (
    <DividedList>
      {attachments.map(attachment => (
        <AttachmentRow key={attachment.id} attachment={attachment} />
      ))}
    </DividedList>
  );
}

function AttachmentRow({ attachment }: { attachment: Attachment }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const { id, clientId, name, syncState } = attachment;
  const uploadState = useUploadState(attachment.fileId);
  const category = t(`attachment.fields.categoryOptions.${attachment.category}`);
  return (
    <ListRow
      icon={attachment.contentType === PDF_TYPE ? FileText : ImageIcon}
      title={name}
      subtitle={joinParts(
        category !== name && category,
        formatter.formatDay(attachment.createdAt),
        formatFileSize(t, attachment.sizeBytes),
      )}
      trailing={
        <Column>
          <SyncStateChip syncState={syncState === 'synced' ? uploadState : syncState} />
        </Column>
      }
      onPress={() => navigation.navigate(ROUTES.attachment, { clientId, attachmentId: id })}
    />
  );
}
