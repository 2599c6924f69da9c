import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { Notice } from '../../../components/common/Notice';
import { ClientPickerSheet } from '../../../components/Review/ClientPickerSheet';
import { useWorkspace } from '../../../contexts/WorkspaceContext';
import {
  ASSIGN_EMAIL_PATH,
  buildAssignEmail,
  buildReviewStatusUpdate,
  type ReviewItem,
} from '../../../domain/messaging/commands';
import { buildStaffEntry } from '../../../domain/messaging/thread';
import { getFullName } from '../../../domain/names';
import { useRecord } from '../../../queries/records';
import { useQueuedCommands } from '../../../queries/sync';
import { EmailContent } from '../../Messages/components/EmailContent';

export function EmailReviewActions({ item }: { item: ReviewItem }): ReactElement | null {
  const { t } = useTranslation();
  const { write } = useWorkspace();
  const [isPicking, setIsPicking] = useState(false);
  const message = useRecord('messages', item.kind === 'email' ? item.sourceId : null).data;
  const client = useRecord('clients', message?.clientId).data;
  const isPending = useQueuedCommands(ASSIGN_EMAIL_PATH).some(
    command => command.state === 'pending' && command.payload.messageId === message?.id,
  );
  if (!message) {
    return null;
  }
  const title = t(client || isPending ? 'email.move' : 'email.assign');
  return (
    <>
      {isPending && <Notice tone="warning" message={t('email.filingPending')} />}
      {client && !isPending && (
        <Notice tone="success" message={t('email.filedUnder', { name: getFullName(client) })} />
      )}
      <Card>
        <EmailContent entry={buildStaffEntry(message)} clientId={client?.id} />
      </Card>
      <Button
        label={title}
        variant={item.status === 'open' ? 'primary' : 'secondary'}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <ClientPickerSheet
          title={title}
          suggestedClientIds={item.suggestedClientIds}
          onPick={({ id }) =>
            write([buildAssignEmail(message.id, id), buildReviewStatusUpdate(item, 'resolved')])
          }
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
