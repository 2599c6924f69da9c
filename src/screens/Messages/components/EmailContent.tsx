import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecordAccess } from '../../../components/Audit/useAccessEvents';
import { Button } from '../../../components/common/Button';
import { Column, Divider, Row } from '../../../components/common/Layout';
import { Text } from '../../../components/common/Text';
import { useFormatter } from '../../../contexts/RegionalContext';
import { useServices } from '../../../contexts/ServicesContext';
import { useWorkspace } from '../../../contexts/WorkspaceContext';
import type { MessageAttachment } from '../../../domain/messaging/commands';
import type { ThreadEntry } from '../../../domain/messaging/thread';
import { useAction } from '../../../hooks/useAction';
import { joinParts } from '../../../services/formatting/formatter';

interface Props {
  entry: ThreadEntry;
  clientId?: string | null;
}

/** A whole email, as text. */
export function EmailContent({ entry, clientId }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { address, subject, attachments = [] } = entry.email ?? {};
  return (
    <Column gap="md">
      <Column>
        <Text variant="bodyStrong" selectable>
          {subject || t('email.noSubject')}
        </Text>
        <Text variant="label" color="textSecondary" selectable>
          {joinParts(
            address && t(entry.isOwn ? 'email.to' : 'email.from', { address }),
            formatter.formatDateTime(entry.at),
          )}
        </Text>
      </Column>
      <Divider />
      <Text selectable>{entry.body}</Text>
      {attachments.length > 0 && (
        <Row gap="sm" wrap>
          {attachments.map((attachment, index) => (
            <AttachmentButton key={index} attachment={attachment} clientId={clientId} />
          ))}
        </Row>
      )}
    </Column>
  );
}

interface AttachmentProps {
  attachment: MessageAttachment;
  clientId?: string | null;
}

export function AttachmentButton({ attachment, clientId }: AttachmentProps): ReactElement {
  const { fileOutput } = useServices();
  const { readFile } = useWorkspace();
  const recordAccess = useRecordAccess();
  const { fileId, name, contentType } = attachment;
  const opening = useAction(async () => {
    if (await fileOutput.share({ name, contentType, bytes: await readFile(fileId) })) {
      await recordAccess({ action: 'export', clientId: clientId ?? undefined, subject: name });
    }
  });
  return (
    <Button
      label={name}
      icon={Paperclip}
      variant="secondary"
      onPress={opening.run}
      isBusy={opening.isRunning}
    />
  );
}
