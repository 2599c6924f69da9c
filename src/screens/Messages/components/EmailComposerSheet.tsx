import Paperclip from 'lucide-react-native/icons/paperclip';
import { useState, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { ListRow } from '../../../components/common/ListRow';
import { Sheet } from '../../../components/common/Sheet';
import { FormSections } from '../../../components/Form/FormSections';
import { useFieldForm } from '../../../components/Form/useFieldForm';
import { useWorkspace } from '../../../contexts/WorkspaceContext';
import { defineFields } from '../../../domain/fields/definition';
import { buildSendEmail, type OutgoingEmail } from '../../../domain/messaging/commands';
import { getFullName } from '../../../domain/names';
import type { PathValues } from '../../../domain/paths';
import type { Client } from '../../../domain/records';
import { useAction } from '../../../hooks/useAction';
import { useConfirmDiscard } from '../../../hooks/useConfirmDiscard';
import { usePractice } from '../../../queries/practice';

const FIELDS = defineFields('email.fields', {
  emailAddress: { type: 'email', isRequired: true, width: 'full' },
  subject: { type: 'text', isRequired: true, width: 'full' },
  body: { type: 'multiline', isRequired: true },
});
const SECTIONS = [{ fields: FIELDS }];

export type EmailPrefill = Partial<Omit<OutgoingEmail, 'clientId'>>;

interface Props {
  client: Client;
  prefill: EmailPrefill;
  onClose(): void;
}

export function EmailComposerSheet({ client, prefill, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { write } = useWorkspace();
  const confirmDiscard = useConfirmDiscard();
  const practice = usePractice();
  const name = getFullName(client);
  const [baseValues] = useState({
    emailAddress: prefill.emailAddress ?? client.email,
    subject: prefill.subject ?? t('email.defaultSubject', { practice: practice.name }),
    body: prefill.body,
  });
  const form = useFieldForm({ fields: FIELDS, baseValues });
  const { isDirty } = useFormState({ control: form.hookForm.control });

  const sending = useAction(async () => {
    const values = await form.validate();
    if (values) {
      await write([
        buildSendEmail({
          ...prefill,
          clientId: client.id,
          emailAddress: String(values.emailAddress),
          subject: String(values.subject),
          body: String(values.body),
        }),
      ]);
      onClose();
    }
  });
  const closing = useAction(async () => (!isDirty || (await confirmDiscard())) && onClose());

  function getHints({ emailAddress }: PathValues): Record<string, string | undefined> {
    const isOtherRecipient =
      emailAddress && String(emailAddress).toLowerCase() !== client.email?.toLowerCase();
    return {
      emailAddress: isOtherRecipient ? t('email.otherRecipientHint', { name }) : undefined,
      subject: t('email.subjectHint'),
    };
  }

  return (
    <Sheet
      title={t('email.write')}
      subtitle={t('email.keptUnder', { name })}
      onClose={closing.run}
      footer={<Button label={t('email.send')} onPress={sending.run} isBusy={sending.isRunning} />}
    >
      <FormSections form={form} sections={SECTIONS} getHints={getHints} isPlain />
      {prefill.attachments?.map(attachment => (
        <ListRow key={attachment.fileId} icon={Paperclip} title={attachment.name} />
      ))}
    </Sheet>
  );
}
