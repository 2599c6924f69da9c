import { RESPOND_PATH, SEND_MESSAGE_PATH, type Message } from '../../domain/messaging/commands';
import {
  buildStaffEntry,
  getDeliveryStatus,
  type ThreadEntry,
} from '../../domain/messaging/thread';
import type { Client, Schemas } from '../../domain/records';
import type { SqlReader } from './Database';
import { readOutboxItems } from './outbox';
import { parseRecord, readRecords, type DocumentRow } from './recordQueries';

export interface ThreadSummary {
  client: Client;
  lastMessage: Message;
  unreadCount: number;
  hasUnansweredUrgent: boolean;
}

export interface UnansweredMessage {
  id: string;
  clientId: string;
  isRead: 0 | 1;
  /** The state of this device's "I'm responding", until the server's record shows it. */
  responseState: 'pending' | 'acknowledged' | null;
}

/** Unanswered urgent threads first, then by their newest message. */
export async function readThreadSummaries(
  reader: SqlReader,
  limit: number,
): Promise<ThreadSummary[]> {
  // One index lookup per client, so the cost does not grow with the number of messages.
  const rows = await reader.query<
    DocumentRow & { message: string; unread_count: number; is_urgent: number }
  >(
    `WITH waiting AS MATERIALIZED (
       SELECT client_id, count(*) AS unread_count, max(status = 'unanswered') AS is_urgent
       FROM records INDEXED BY records_by_status
       WHERE collection = 'messages' AND status IN ('unread', 'unanswered') GROUP BY client_id
     ), threads AS MATERIALIZED (
       SELECT client.rowid AS client_row, coalesce(unread_count, 0) AS unread_count,
         coalesce(is_urgent, 0) AS is_urgent,
         (SELECT rowid FROM records AS message INDEXED BY records_by_client
          WHERE message.client_id = client.id AND message.collection = 'messages'
          ORDER BY message.sort_key DESC LIMIT 1) AS message_row
       FROM records AS client LEFT JOIN waiting ON waiting.client_id = client.id
       WHERE client.collection = 'clients' AND client.is_deleted = 0
     )
     SELECT client.document, client.sync_state, message.document AS message, unread_count, is_urgent
     FROM threads CROSS JOIN records AS message ON message.rowid = message_row
       CROSS JOIN records AS client ON client.rowid = client_row
     ORDER BY is_urgent DESC, message.sort_key DESC LIMIT ?`,
    [limit],
  );
  return rows.map(row => ({
    client: parseRecord<'clients'>(row),
    lastMessage: JSON.parse(row.message),
    unreadCount: row.unread_count,
    hasUnansweredUrgent: row.is_urgent === 1,
  }));
}

/** The newest `limit` messages and those that wait in the outbox, newest first. */
export async function readThread(
  reader: SqlReader,
  clientId: string,
  limit: number,
): Promise<ThreadEntry[]> {
  // An acknowledged item stays until its record is pulled, so a sent message never disappears.
  const queuedItems = await readOutboxItems(
    reader,
    `client_id = ? AND collection = ? AND state != 'discarded'
     AND NOT EXISTS (SELECT 1 FROM records WHERE records.collection = 'messages' AND records.id = outbox.id)
     ORDER BY sequence DESC`,
    [clientId, SEND_MESSAGE_PATH],
  );
  const messages = await readRecords(reader, 'messages', { clientId, limit, isDescending: true });
  const users = await reader.query<{ id: string; name: string }>(
    `SELECT id, document ->> 'name' AS name FROM records
     WHERE collection = 'users' AND id IN (SELECT value FROM json_each(?))`,
    [
      JSON.stringify([
        ...queuedItems.map(item => item.authorId),
        ...messages.flatMap(message => [message.createdBy, message.respondedBy]),
      ]),
    ],
  );
  const names = new Map<unknown, string>(users.map(user => [user.id, user.name]));
  const storedIds = new Set(messages.map(message => message.id));
  return [
    ...queuedItems
      .filter(item => !storedIds.has(item.id))
      .map((item): ThreadEntry => ({
        ...buildStaffEntry({
          ...(item.payload as Schemas['SendMessageRequest']),
          id: item.id,
          direction: 'out',
          at: item.createdAt,
        }),
        authorName: names.get(item.authorId),
        status: item.state === 'failed' ? 'failed' : 'pending',
        errorCode: item.errorCode,
      })),
    ...messages.map(message => ({
      ...buildStaffEntry(message),
      authorName: message.direction === 'out' ? names.get(message.createdBy) : undefined,
      responderName: names.get(message.respondedBy),
      status: getDeliveryStatus(message),
    })),
  ];
}

/** Urgent messages to which no provider has responded, oldest first. */
export function readUnansweredMessages(reader: SqlReader): Promise<UnansweredMessage[]> {
  return reader.query<UnansweredMessage>(
    `SELECT id, client_id AS clientId, document ->> 'isRead' IS 1 AS isRead,
       (SELECT state FROM outbox, json_each(payload, '$.messageIds') AS answered
        WHERE outbox.client_id = records.client_id AND outbox.collection = ?
          AND state IN ('pending', 'acknowledged') AND answered.value = records.id) AS responseState
     FROM records WHERE collection = 'messages' AND status = 'unanswered' AND is_deleted = 0
     ORDER BY sort_key`,
    [RESPOND_PATH],
  );
}

export async function readUnreadMessageIds(reader: SqlReader): Promise<string[]> {
  const rows = await reader.query<{ id: string }>(
    "SELECT id FROM records WHERE collection = 'messages' AND status = 'unread'",
  );
  return rows.map(row => row.id);
}
