import type { Instant } from '../dates';
import type { Schemas } from '../records';
import type { Message, MessageAttachment } from './commands';

export const MAX_CHAT_LENGTH = 10_000;

export type DeliveryStatus = 'pending' | 'delivered' | 'seen' | 'sent' | 'failed';

/** One message as its reader sees it, in the staff app or in the portal. */
export interface ThreadEntry {
  id: string;
  /** Whether the reader's side wrote it. */
  isOwn: boolean;
  at: Instant;
  body: string;
  authorName?: string | null;
  isUrgent?: boolean;
  responderName?: string | null;
  /** Only own messages have one. */
  status?: DeliveryStatus;
  /** Why the server refused a message that is still in the outbox. */
  errorCode?: string | null;
  email?: { address: string; subject: string; attachments: readonly MessageAttachment[] };
}

type EntrySource = Pick<
  Message,
  | 'id'
  | 'channel'
  | 'direction'
  | 'at'
  | 'body'
  | 'urgent'
  | 'subject'
  | 'emailAddress'
  | 'attachments'
>;

export function buildStaffEntry(message: EntrySource): ThreadEntry {
  return {
    id: message.id,
    isOwn: message.direction === 'out',
    at: message.at,
    body: message.body ?? '',
    isUrgent: Boolean(message.urgent),
    email:
      message.channel === 'email'
        ? {
            address: message.emailAddress ?? '',
            subject: message.subject ?? '',
            attachments: message.attachments ?? [],
          }
        : undefined,
  };
}

export function getDeliveryStatus(message: Message): DeliveryStatus | undefined {
  if (message.direction === 'in') {
    return undefined;
  }
  if (message.channel === 'chat') {
    return message.seenAt ? 'seen' : 'delivered';
  }
  return message.emailStatus === 'queued' ? 'pending' : (message.emailStatus ?? undefined);
}

/** The client's thread, newest first, with what she has sent that the thread does not have yet. */
export function buildClientEntries(
  messages: readonly Schemas['PortalMessage'][],
  outgoingEntries: readonly ThreadEntry[],
): ThreadEntry[] {
  const storedIds = new Set(messages.map(message => message.id));
  const storedEntries = messages.map(({ urgent, isSeen, ...message }): ThreadEntry => {
    const status = isSeen ? 'seen' : 'delivered';
    return { ...message, isUrgent: urgent, status: message.isOwn ? status : undefined };
  });
  // An entry older than a stored one is delivered and merely beyond the loaded page.
  const newestStoredIndex = outgoingEntries.findIndex(entry => storedIds.has(entry.id));
  const missingEntries = outgoingEntries.filter(
    (entry, index) =>
      !storedIds.has(entry.id) &&
      (newestStoredIndex < 0 || index < newestStoredIndex || entry.status !== 'delivered'),
  );
  return [...missingEntries, ...storedEntries];
}
