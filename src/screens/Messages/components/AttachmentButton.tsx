import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactElement } from 'react';
import { Button } from '../../../components/common/Button';
import { useShareFile } from '../../../components/Files/useShareFile';
import { useWorkspace } from '../../../contexts/WorkspaceContext';
import { JPEG_TYPE, PDF_TYPE } from '../../../domain/files';
import type { MessageAttachment } from '../../../domain/messaging/commands';
import { useAction, type Action } from '../../../hooks/useAction';
import { ROUTES, useAppNavigation } from '../../../routes/types';

const VIEWABLE_TYPES = [PDF_TYPE, JPEG_TYPE, 'image/png'];

interface Props {
  attachment: MessageAttachment;
  clientId?: string;
  /** Called before the viewer opens, so that a sheet can get out of its way. */
  onView?(): void;
}

/** Opens a PDF or photo in the app, and hands any other file to the system. */
export function AttachmentButton({ attachment, clientId, onView }: Props): ReactElement {
  const navigation = useAppNavigation();
  const shareAttachment = useShareAttachment(attachment, clientId);

  function view(): void {
    onView?.();
    navigation.navigate(ROUTES.messageAttachment, { attachment, clientId });
  }

  return (
    <Button
      label={attachment.name}
      icon={Paperclip}
      variant="secondary"
      onPress={VIEWABLE_TYPES.includes(attachment.contentType) ? view : shareAttachment.run}
      isBusy={shareAttachment.isRunning}
    />
  );
}

export function useShareAttachment(
  { fileId, name, contentType }: MessageAttachment,
  clientId: string | undefined,
): Action<[]> {
  const { readFile } = useWorkspace();
  const shareFile = useShareFile();
  return useAction(async () =>
    shareFile(
      { name, contentType, bytes: await readFile(fileId) },
      { action: 'export', clientId, subject: name },
    ),
  );
}
