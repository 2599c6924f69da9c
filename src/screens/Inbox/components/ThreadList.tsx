import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Siren from 'lucide-react-native/icons/siren';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/common/Avatar';
import { Chip } from '../../../components/common/Chip';
import { PAGE_SIZE, PagedList } from '../../../components/common/PagedList';
import { EmptyState, QueryState } from '../../../components/common/States';
import { getFullName } from '../../../domain/names';
import { useToday } from '../../../hooks/useNow';
import { useThreadSummaries } from '../../../queries/messages';
import type { ThreadSummary } from '../../../services/database/messageQueries';
import { InboxCard } from './InboxCard';

interface Props {
  header?: ReactElement;
  selectedClientId?: string;
  onSelect(clientId: string): void;
}

export function ThreadList({ header, selectedClientId, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [limit, setLimit] = useState(PAGE_SIZE);

  function renderThread(thread: ThreadSummary): ReactElement {
    const { client, lastMessage, unreadCount } = thread;
    const name = getFullName(client);
    const text = lastMessage.subject || lastMessage.body || t('email.noSubject');
    return (
      <InboxCard
        leading={<Avatar name={name} />}
        title={name}
        preview={t(`inbox.previews.${lastMessage.channel}.${lastMessage.direction}`, { text })}
        at={lastMessage.at}
        today={today}
        isNew={unreadCount > 0}
        badge={<ThreadBadge {...thread} />}
        isSelected={client.id === selectedClientId}
        onPress={() => onSelect(client.id)}
      />
    );
  }

  return (
    <QueryState query={useThreadSummaries(limit)}>
      {threads => (
        <PagedList
          items={threads}
          getKey={thread => thread.client.id}
          renderItem={renderThread}
          limit={limit}
          onLimitChange={setLimit}
          header={header}
          empty={
            <EmptyState
              icon={MessagesSquare}
              title={t('inbox.empty.messages.title')}
              message={t('inbox.empty.messages.message')}
            />
          }
        />
      )}
    </QueryState>
  );
}

function ThreadBadge({
  lastMessage,
  unreadCount,
  hasUnansweredUrgent,
}: ThreadSummary): ReactElement | null {
  const { t } = useTranslation();
  if (hasUnansweredUrgent) {
    return <Chip label={t('messaging.urgent')} tone="danger" icon={Siren} />;
  }
  if (lastMessage.emailStatus === 'failed') {
    return <Chip label={t('messaging.statuses.failed')} tone="danger" />;
  }
  return unreadCount > 0 ? <Chip label={t('inbox.unreadCount', { count: unreadCount })} /> : null;
}
