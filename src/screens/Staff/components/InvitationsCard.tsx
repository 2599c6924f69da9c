import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { Chip } from '../../../components/common/Chip';
import { DividedList, ListRow } from '../../../components/common/ListRow';
import { Notice } from '../../../components/common/Notice';
import { useFormatter } from '../../../contexts/RegionalContext';
import { useServices } from '../../../contexts/ServicesContext';
import { useInvitations } from '../../../queries/staff';
import type { Invitation } from '../../../services/api/staff';
import { describeError } from '../../../services/formatting/errors';

const STATE_TONES = {
  sending: 'primary',
  sent: 'success',
  delayed: 'warning',
  expired: 'warning',
  refused: 'danger',
  failed: 'danger',
} as const;

function getInvitationState(invitation: Invitation, nowMs: number): keyof typeof STATE_TONES {
  if (invitation.mailStatus === 'failed') {
    return invitation.mailFailure === 'recipient_refused' ? 'refused' : 'failed';
  }
  if (Date.parse(invitation.expiresAt) <= nowMs) {
    return 'expired';
  }
  if (invitation.mailStatus === 'sent') {
    return 'sent';
  }
  return invitation.mailFailure || invitation.mailStatus === 'held' ? 'delayed' : 'sending';
}

export function InvitationsCard({
  onSelect,
}: {
  onSelect(invitation: Invitation): void;
}): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { clock } = useServices();
  const query = useInvitations();
  if (query.isError) {
    return (
      <Notice
        tone="warning"
        message={t('staff.invitationsFailed', { cause: describeError(t, query.error) })}
        action={<Button label={t('common.retry')} variant="text" onPress={() => query.refetch()} />}
      />
    );
  }
  if (!query.data?.length) {
    return null;
  }
  return (
    <Card title={t('staff.invited')} gap="none">
      <DividedList>
        {query.data.map(invitation => {
          const state = getInvitationState(invitation, clock.now());
          const date = formatter.formatShortDay(invitation.expiresAt);
          return (
            <ListRow
              key={invitation.id}
              title={invitation.name}
              subtitle={`${invitation.email}\n${t(`staff.stateDetails.${state}`, { date })}`}
              trailing={<Chip label={t(`staff.states.${state}`)} tone={STATE_TONES[state]} />}
              onPress={() => onSelect(invitation)}
            />
          );
        })}
      </DividedList>
    </Card>
  );
}
