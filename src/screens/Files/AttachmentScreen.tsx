import { useQuery } from '@tanstack/react-query';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChartLoader } from '../../components/Chart/ChartLoader';
import { IconButton } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { QueryState } from '../../components/common/States';
import { DocumentActions } from '../../components/Files/DocumentActions';
import { useDocumentOptions } from '../../components/Files/useDocumentOptions';
import { PdfViewer } from '../../components/Pdf/PdfViewer';
import { MissingRecord } from '../../components/Record/MissingRecord';
import { RecordFormSheet } from '../../components/Record/RecordFormSheet';
import { useDeleteRecord } from '../../components/Record/useDeleteRecord';
import { StackHeader } from '../../components/Shell/StackHeader';
import { useFormatter } from '../../contexts/RegionalContext';
import { useServices } from '../../contexts/ServicesContext';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { findRecord } from '../../domain/chart';
import {
  ATTACHMENT_FORM_FIELDS,
  type Attachment,
} from '../../domain/collections/files/attachments';
import { PDF_TYPE } from '../../domain/files';
import { getFullName } from '../../domain/names';
import type { Client } from '../../domain/records';
import { useAction } from '../../hooks/useAction';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useUserName } from '../../queries/practice';
import type { ScreenProps } from '../../routes/types';
import { joinParts } from '../../services/formatting/formatter';

export function AttachmentScreen({ route }: ScreenProps<'Attachment'>): ReactElement {
  const { t } = useTranslation();
  const { clientId, attachmentId } = route.params;
  return (
    <ChartLoader clientId={clientId}>
      {chart => {
        const attachment = findRecord(chart, 'attachments', attachmentId);
        return attachment ? (
          <LoadedAttachment attachment={attachment} client={chart.client} />
        ) : (
          <Screen header={<StackHeader title={t('attachment.name')} />}>
            <MissingRecord />
          </Screen>
        );
      }}
    </ChartLoader>
  );
}

function LoadedAttachment(props: { attachment: Attachment; client: Client }): ReactElement {
  const { attachment, client } = props;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const services = useServices();
  const closeScreen = useCloseScreen();
  const { readFile } = useWorkspace();
  const buildOptions = useDocumentOptions();
  const deleteRecord = useDeleteRecord();
  const authorName = useUserName(attachment.createdBy);
  const [isEditing, setIsEditing] = useState(false);
  const isPdf = attachment.contentType === PDF_TYPE;
  const content = useQuery({
    queryKey: ['attachmentContent', attachment.fileId],
    async queryFn() {
      const bytes = await readFile(attachment.fileId);
      return isPdf ? bytes : (await import('../../services/pdf/sourcePdf')).convertJpegToPdf(bytes);
    },
    staleTime: Infinity,
  });
  const deletion = useAction(
    async () => (await deleteRecord('attachments', attachment)) && closeScreen(),
  );

  async function buildPdf(): Promise<Uint8Array> {
    const bytes = await readFile(attachment.fileId);
    if (isPdf) {
      return bytes;
    }
    const { DocumentWriter } = await import('../../services/pdf/DocumentWriter');
    const writer = await DocumentWriter.create(services, buildOptions(attachment.name, client));
    await writer.addImage(bytes, attachment.name);
    return writer.save();
  }

  const header = (
    <StackHeader
      title={attachment.name}
      subtitle={joinParts(
        getFullName(client),
        t('attachment.addedBy', {
          name: authorName,
          date: formatter.formatDay(attachment.createdAt),
        }),
      )}
      actions={
        <>
          <IconButton icon={Pencil} label={t('common.edit')} onPress={() => setIsEditing(true)} />
          <IconButton
            icon={Trash}
            color="danger"
            label={t('common.delete')}
            onPress={deletion.run}
          />
        </>
      }
    />
  );
  const footer = (
    <DocumentActions
      title={attachment.name}
      clientId={client.id}
      buildPdf={buildPdf}
      isDisabled={!content.data}
    />
  );
  return (
    <Screen header={header} footer={footer}>
      <QueryState query={content}>
        {bytes => <PdfViewer bytes={bytes} label={attachment.name} />}
      </QueryState>
      {isEditing && (
        <RecordFormSheet
          collection="attachments"
          recordId={attachment.id}
          title={t('attachment.name')}
          sections={[{ fields: ATTACHMENT_FORM_FIELDS }]}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Screen>
  );
}
