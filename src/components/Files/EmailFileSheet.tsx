import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowAlert } from '../../contexts/AlertContext';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { buildAccessEvent } from '../../domain/accessEvents';
import { defineFields } from '../../domain/fields/definition';
import { buildNewFile, type NamedFile } from '../../domain/files';
import { SEND_MESSAGE_PATH, buildSendEmail } from '../../domain/messaging/commands';
import { getFullName } from '../../domain/names';
import { useAction } from '../../hooks/useAction';
import { useConfirmDiscard } from '../../hooks/useConfirmDiscard';
import { usePractice } from '../../queries/practice';
import { useRecord } from '../../queries/records';
import { useLocalQuery } from '../../queries/useLocalQuery';
import { OUTBOX_TOPIC, readOutboxItems } from '../../services/database/outbox';
import { describeErrorCode } from '../../services/formatting/errors';
import { formatFileSize } from '../../services/formatting/fileSize';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';
import { FormSections } from '../Form/FormSections';
import { useFieldForm } from '../Form/useFieldForm';

const FIELDS = defineFields('files.email.fields', {
  recipient: { type: 'email', isRequired: true, width: 'full' },
  message: { type: 'multiline' },
});

interface Props {
  file: NamedFile;
  /** What the audit log calls the file. */
  subject: string;
  clientId: string;
  onClose(): void;
}

/** Confirms the recipient and queues the email, which waits for its file's upload. */
export function EmailFileSheet({ file, subject, clientId, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const showAlert = useShowAlert();
  const confirmDiscard = useConfirmDiscard();
  const workspace = useWorkspace();
  const practice = usePractice();
  const client = useRecord('clients', clientId).data;
  const form = useFieldForm({ fields: FIELDS, baseValues: {} });
  const [queued, setQueued] = useState<{ commandId: string; recipient: string } | null>(null);

  const sending = useAction(async () => {
    const values = await form.validate();
    if (!values) {
      return;
    }
    const recipient = String(values.recipient);
    const isOwnAddress = recipient.toLowerCase() === client?.email?.toLowerCase();
    const isConfirmed = await showAlert({
      title: t('files.email.confirmTitle', { recipient }),
      message: t(isOwnAddress ? 'files.email.confirmOwn' : 'files.email.confirmOther', {
        name: client ? getFullName(client) : '',
      }),
      confirmLabel: t('files.email.send'),
    });
    if (!isConfirmed) {
      return;
    }
    const newFile = buildNewFile(file, clientId);
    const command = buildSendEmail({
      clientId,
      emailAddress: recipient,
      subject: t('files.email.subject'),
      body: String(values.message ?? t('files.email.body', { practice: practice.name })),
      attachments: [{ fileId: newFile.id, name: file.name, contentType: file.contentType }],
    });
    const auditSubject = t('files.email.auditSubject', { subject, recipient });
    await workspace.writeWithFiles(
      [newFile],
      [buildAccessEvent({ action: 'email', clientId, subject: auditSubject }), command],
    );
    setQueued({ commandId: command.id, recipient });
  });
  const closing = useAction(async () => {
    if (queued || form.getValues().message == null || (await confirmDiscard())) {
      onClose();
    }
  });

  const footer = queued ? (
    <Button label={t('common.done')} onPress={onClose} />
  ) : (
    <Button label={t('files.email.continue')} onPress={sending.run} isBusy={sending.isRunning} />
  );
  return (
    <Sheet title={t('files.actions.email')} onClose={closing.run} footer={footer}>
      <ListRow icon={FileText} title={file.name} subtitle={formatFileSize(t, file.bytes.length)} />
      {queued ? (
        <EmailStatus {...queued} />
      ) : (
        <>
          <Notice tone="warning" message={t('files.email.notEncrypted')} />
          {client?.email ? (
            <Button
              label={t('files.email.useAddress', { address: client.email })}
              variant="text"
              onPress={() => form.setValues({ recipient: client.email })}
            />
          ) : null}
          <FormSections form={form} sections={[{ fields: FIELDS }]} isPlain />
        </>
      )}
    </Sheet>
  );
}

function EmailStatus(props: { commandId: string; recipient: string }): ReactElement {
  const { commandId, recipient } = props;
  const { t } = useTranslation();
  const command = useLocalQuery({
    key: ['queuedEmail', commandId],
    topics: [OUTBOX_TOPIC],
    read: database =>
      readOutboxItems(database, 'id = ? AND collection = ?', [commandId, SEND_MESSAGE_PATH]),
  }).data?.[0];
  if (command?.state === 'failed') {
    const cause = describeErrorCode(t, command.errorCode ?? 'unknown');
    return <Notice tone="danger" message={t('files.email.failed', { cause })} />;
  }
  return command?.state === 'acknowledged' ? (
    <Notice tone="success" message={t('files.email.accepted', { recipient })} />
  ) : (
    <Notice tone="warning" message={t('files.email.pending', { recipient })} />
  );
}
