import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConnectionCard } from '../../../components/Gateway/ConnectionCard';
import { ConnectionSheet } from '../../../components/Gateway/ConnectionSheet';
import {
  MAILBOX_DEFAULTS,
  MAILBOX_FIELDS,
  createMailboxRule,
} from '../../../domain/messaging/mailboxForm';
import type { Schemas } from '../../../domain/records';

export function MailboxCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <ConnectionCard<Schemas['ImapOptions']>
      path="/gateways/imap"
      title={t('mailbox.title')}
      description={t('mailbox.description')}
      fields={MAILBOX_FIELDS}
      renderSheet={({ options, onSave, onClose }) => (
        <ConnectionSheet
          title={t('mailbox.title')}
          subtitle={t('mailbox.imap')}
          sections={[{ fields: MAILBOX_FIELDS }]}
          baseValues={options ?? MAILBOX_DEFAULTS}
          rule={createMailboxRule(options)}
          onSave={values => onSave(values as Schemas['ImapSettings'])}
          onClose={onClose}
          getHints={() => ({
            password: t(options ? 'mailbox.hints.storedPassword' : 'mailbox.hints.password'),
            address: t('mailbox.hints.address'),
          })}
        />
      )}
    />
  );
}
