import { useQuery } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { QueryState } from '../../components/common/States';
import { PdfViewer } from '../../components/Pdf/PdfViewer';
import { StackHeader } from '../../components/Shell/StackHeader';
import { useServices } from '../../contexts/ServicesContext';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { PDF_TYPE } from '../../domain/files';
import type { ScreenProps } from '../../routes/types';
import { useShareAttachment } from './components/AttachmentButton';

export function MessageAttachmentScreen({ route }: ScreenProps<'MessageAttachment'>): ReactElement {
  const { attachment, clientId } = route.params;
  const { t } = useTranslation();
  const { images } = useServices();
  const { readFile } = useWorkspace();
  const sharing = useShareAttachment(attachment, clientId);
  const content = useQuery({
    queryKey: ['messageAttachment', attachment.fileId],
    async queryFn() {
      const bytes = await readFile(attachment.fileId);
      if (attachment.contentType === PDF_TYPE) {
        return bytes;
      }
      const { convertJpegToPdf } = await import('../../services/pdf/sourcePdf');
      return convertJpegToPdf(await images.convertToJpeg(bytes));
    },
    staleTime: Infinity,
  });
  const header = (
    <StackHeader
      title={attachment.name}
      actions={
        <IconButton icon={Share} label={t('email.exportAttachment')} onPress={sharing.run} />
      }
    />
  );
  return (
    <Screen header={header}>
      <QueryState query={content}>
        {bytes => <PdfViewer bytes={bytes} label={attachment.name} />}
      </QueryState>
    </Screen>
  );
}
