import { useMutation } from '@tanstack/react-query';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row } from '../../src/components/common/Layout';
import { PAGE_SIZE } from '../../src/components/common/PagedList';
import { ScrollContent } from '../../src/components/common/Screen';
import { EmptyState, QueryState } from '../../src/components/common/States';
import { Text } from '../../src/components/common/Text';
import { CallButton } from '../../src/components/Messaging/CallButton';
import { Composer } from '../../src/components/Messaging/Composer';
import { MessageList } from '../../src/components/Messaging/MessageList';
import { SwitchRow } from '../../src/components/Messaging/SwitchRow';
import { RegionalContext } from '../../src/contexts/RegionalContext';
import { isInQuietHours } from '../../src/domain/messaging/quietHours';
import { buildClientEntries } from '../../src/domain/messaging/thread';
import { useIsAppActive } from '../../src/hooks/useIsAppActive';
import { useNow } from '../../src/hooks/useNow';
import type { ApiClient } from '../../src/services/api/client';
import { markRepliesSeen, type PortalThread } from '../../src/services/api/messages';
import { useIsShortWindow } from '../../src/styles/useLayoutClass';
import { UrgentWaitNotice } from './UrgentWaitNotice';
import { useOutgoingMessages } from './useOutgoingMessages';
import { usePortalThread, type PortalConnection } from './usePortalThread';

const SEEN_RETRY_COUNT = 3;
/** Keeps unsent text while the Forms tab shows. It ends with the session's API client. */
const drafts = new WeakMap<ApiClient, string>();

export function PortalChat(connection: PortalConnection): ReactElement {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = usePortalThread(connection, limit);
  const timezone = query.data?.timezone ?? 'UTC';
  const regionalSettings = useMemo(() => ({ timezone, units: 'us' as const }), [timezone]);
  return (
    <RegionalContext value={regionalSettings}>
      <Column grow background="background">
        <QueryState query={query}>
          {thread => (
            <LoadedChat
              connection={connection}
              thread={thread}
              onLoadEarlier={() =>
                thread.hasMore && !query.isPlaceholderData && setLimit(limit * 2)
              }
            />
          )}
        </QueryState>
      </Column>
    </RegionalContext>
  );
}

interface LoadedChatProps {
  connection: PortalConnection;
  thread: PortalThread;
  onLoadEarlier(): void;
}

function LoadedChat({ connection, thread, onLoadEarlier }: LoadedChatProps): ReactElement {
  const { t } = useTranslation();
  const outgoing = useOutgoingMessages(connection);
  const entries = buildClientEntries(thread.messages, outgoing.entries);
  const hasUnsentUrgent = entries.some(
    ({ isUrgent, status }) => isUrgent && (status === 'pending' || status === 'failed'),
  );
  const isWaiting = hasUnsentUrgent || thread.hasUnansweredUrgent;
  const isShort = useIsShortWindow();
  useMarkRepliesSeen(connection, thread);
  return (
    <>
      <Column grow>
        {entries.length > 0 ? (
          <MessageList entries={entries} onLoadEarlier={onLoadEarlier} />
        ) : (
          <ScrollContent>
            <EmptyState
              icon={MessagesSquare}
              title={t('portalChat.emptyTitle')}
              message={t('portalChat.emptyMessage')}
            />
          </ScrollContent>
        )}
      </Column>
      {isWaiting && <UrgentWaitNotice isSent={!hasUnsentUrgent} onCallPhone={thread.onCallPhone} />}
      <ClientComposer
        api={connection.api}
        thread={thread}
        showsHint={!(isWaiting && isShort)}
        onSend={outgoing.send}
      />
    </>
  );
}

function useMarkRepliesSeen({ api }: PortalConnection, { messages }: PortalThread): void {
  const isAppActive = useIsAppActive();
  const { mutate } = useMutation({
    mutationFn: (messageIds: string[]) => markRepliesSeen(api, messageIds),
    retry: SEEN_RETRY_COUNT,
  });
  useEffect(() => {
    const unseen = messages.filter(message => !message.isOwn && !message.isSeen);
    if (isAppActive && unseen.length > 0) {
      mutate(unseen.map(message => message.id));
    }
  }, [isAppActive, messages, mutate]);
}

interface ClientComposerProps {
  api: ApiClient;
  thread: PortalThread;
  /** False when the notice above needs the room. */
  showsHint: boolean;
  onSend(body: string, urgent: boolean): void;
}

function ClientComposer({ api, thread, showsHint, onSend }: ClientComposerProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(drafts.get(api) ?? '');
  const [isUrgent, setIsUrgent] = useState(false);
  const routineHint = isInQuietHours(useNow(), thread) ? 'quietHint' : 'routineHint';

  function changeText(value: string): void {
    drafts.set(api, value);
    setText(value);
  }

  function send(): void {
    onSend(text.trim(), isUrgent);
    changeText('');
    setIsUrgent(false);
  }

  return (
    <Composer text={text} onChangeText={changeText} onSend={send} isUrgent={isUrgent}>
      <Row justify="space-between" wrap>
        <SwitchRow
          label={t('messaging.urgent')}
          color="danger"
          isOn={isUrgent}
          onChange={setIsUrgent}
        />
        {thread.onCallPhone ? <CallButton phone={thread.onCallPhone} /> : null}
      </Row>
      {showsHint && (
        <Text variant="caption" color="textSecondary">
          {t(`portalChat.${isUrgent ? 'urgentHint' : routineHint}`)}
        </Text>
      )}
    </Composer>
  );
}
