import Reply from 'lucide-react-native/icons/reply';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Notice } from '../../../components/common/Notice';
import { Sheet } from '../../../components/common/Sheet';
import { ClientPickerSheet } from '../../../components/Review/ClientPickerSheet';
import { useWorkspace } from '../../../contexts/WorkspaceContext';
import { MAX_SHORT_TEXT_LENGTH } from '../../../domain/fields/validation';
import { buildAssignEmail } from '../../../domain/messaging/commands';
import type { ThreadEntry } from '../../../domain/messaging/thread';
import { describeErrorCode } from '../../../services/formatting/errors';
import type { EmailPrefill } from './EmailComposerSheet';
import { EmailContent } from './EmailContent';

interface Props {
  clientId: string;
  entry: ThreadEntry & Required<Pick<ThreadEntry, 'email'>>;
  onCompose(prefill: EmailPrefill): void;
  onClose(): void;
}

export function EmailSheet({ clientId, entry, onCompose, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { write } = useWorkspace();
  const [isMoving, setIsMoving] = useState(false);
  const { address: emailAddress, subject, attachments } = entry.email;

  function reply(): void {
    const replySubject = /^re:/i.test(subject) ? subject : t('email.replySubject', { subject });
    onCompose({
      emailAddress,
      subject: replySubject.slice(0, MAX_SHORT_TEXT_LENGTH),
      replyToId: entry.id,
    });
  }

  if (isMoving) {
    return (
      <ClientPickerSheet
        title={t('email.move')}
        onPick={client => write([buildAssignEmail(entry.id, client.id)])}
        onClose={onClose}
      />
    );
  }
  const isFailed = entry.status === 'failed';
  const footer = entry.isOwn ? (
    isFailed && (
      <Button
        label={t('email.sendAgain')}
        onPress={() => onCompose({ emailAddress, subject, body: entry.body, attachments })}
      />
    )
  ) : (
    <>
      <Button label={t('email.reply')} icon={Reply} onPress={reply} />
      <Button label={t('email.move')} variant="text" onPress={() => setIsMoving(true)} />
    </>
  );
  return (
    <Sheet title={t('email.title')} onClose={onClose} footer={footer}>
      {isFailed && (
        <Notice
          tone="danger"
          message={entry.errorCode ? describeErrorCode(t, entry.errorCode) : t('email.failed')}
        />
      )}
      <EmailContent entry={entry} clientId={clientId} onViewAttachment={onClose} />
    </Sheet>
  );
}
