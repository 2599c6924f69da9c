import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/common/Card';
import { Notice } from '../../../components/common/Notice';
import { ASSIGN_EMAIL_PATH, type ReviewItem } from '../../../domain/messaging/commands';
import { buildStaffEntry } from '../../../domain/messaging/thread';
import { getFullName } from '../../../domain/names';
import { useRecord } from '../../../queries/records';
import { useQueuedCommands } from '../../../queries/sync';
import { EmailContent } from '../../Messages/components/EmailContent';

export function EmailReviewActions({ item }: { item: ReviewItem }): ReactElement | null {
  const { t } = useTranslation();
  const message = useRecord('messages', item.kind === 'email' ? item.sourceId : null).data;
  const client = useRecord('clients', message?.clientId).data;
  const isPending = useQueuedCommands(ASSIGN_EMAIL_PATH).some(
    command => command.state === 'pending' && command.payload.messageId === message?.id,
  );
  if (!message) {
    return null;
  }
  return (
    <>
      {isPending && <Notice tone="warning" message={t('email.filingPending')} />}
      {client && !isPending && (
        <Notice tone="success" message={t('email.filedUnder', { name: getFullName(client) })} />
      )}
      <Card>
        <EmailContent entry={buildStaffEntry(message)} clientId={client?.id} />
      </Card>
    </>
  );
}
