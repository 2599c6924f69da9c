import type { UseQueryResult } from '@tanstack/react-query';
import type { ThreadEntry } from '../domain/messaging/thread';
import {
  readThread,
  readThreadSummaries,
  readUnansweredMessages,
  readUnreadMessageIds,
  type ThreadSummary,
  type UnansweredMessage,
} from '../services/database/messageQueries';
import { OUTBOX_TOPIC } from '../services/database/outbox';
import { useCanWrite } from './practice';
import { useRecordCount } from './records';
import { useLocalQuery } from './useLocalQuery';

export interface InboxCounts {
  urgentCount: number;
  unreadCount: number;
  reviewCount: number;
}

export function useThreadSummaries(limit: number): UseQueryResult<ThreadSummary[]> {
  return useLocalQuery({
    key: ['threadSummaries', limit],
    topics: ['messages', 'clients'],
    read: database => readThreadSummaries(database, limit),
    keepsPreviousData: true,
  });
}

/** The caller must be keyed by `clientId`, because the previous page stays while the next loads. */
export function useThread(clientId: string, limit: number): UseQueryResult<ThreadEntry[]> {
  return useLocalQuery({
    key: ['thread', clientId, limit],
    topics: ['messages', 'users', OUTBOX_TOPIC],
    read: database => readThread(database, clientId, limit),
    keepsPreviousData: true,
  });
}

export function useUnansweredMessages(): UnansweredMessage[] {
  const query = useLocalQuery({
    key: ['unansweredMessages'],
    topics: ['messages', OUTBOX_TOPIC],
    read: readUnansweredMessages,
  });
  return query.data ?? [];
}

/** Undefined until the first read. */
export function useUnreadMessageIds(): string[] | undefined {
  return useLocalQuery({
    key: ['unreadMessageIds'],
    topics: ['messages'],
    read: readUnreadMessageIds,
  }).data;
}

export function useInboxCounts(): InboxCounts {
  return {
    urgentCount: useRecordCount('messages', { statuses: ['unanswered'] }),
    unreadCount: useRecordCount('messages', { statuses: ['unread'] }),
    reviewCount: useRecordCount('reviewItems', { statuses: ['open'] }),
  };
}

/** Counts only what the user's role can clear. */
export function useInboxBadgeCount(): number {
  const { urgentCount, unreadCount, reviewCount } = useInboxCounts();
  return reviewCount + (useCanWrite('messages') ? urgentCount + unreadCount : 0);
}
