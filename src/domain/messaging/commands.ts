import { buildCommand, buildUpdate, type Command, type RecordMutation } from '../mutations';
import type { RecordOf, Schemas } from '../records';

export type Message = RecordOf<'messages'>;
export type MessageAttachment = Schemas['MessageAttachment'];
export type ReviewItem = RecordOf<'reviewItems'>;

export const SEND_MESSAGE_PATH = '/messages';
export const RESPOND_PATH = '/messages/respond';
export const ASSIGN_EMAIL_PATH = '/messages/assign';

export interface OutgoingEmail {
  clientId: string;
  /** The recipient, who need not be the client. */
  emailAddress: string;
  /** Must hold no health data: mail servers log it. */
  subject: string;
  body: string;
  attachments?: readonly MessageAttachment[];
  /** The incoming email that this one answers. */
  replyToId?: string;
}

/** The email is stored under `email.clientId` and shows as pending until the server has it. */
export function buildSendEmail(email: OutgoingEmail): Command {
  return buildCommand({
    path: SEND_MESSAGE_PATH,
    labelKey: 'messaging.commands.sendEmail',
    clientId: email.clientId,
    body: { ...email, channel: 'email' },
    fileIds: email.attachments?.map(attachment => attachment.fileId),
  });
}

export function buildSendChat(clientId: string, body: string): Command {
  return buildCommand({
    path: SEND_MESSAGE_PATH,
    labelKey: 'messaging.commands.sendChat',
    clientId,
    body: { clientId, channel: 'chat', body },
  });
}

export function buildRespond(clientId: string, messageIds: readonly string[]): Command {
  return buildCommand({
    path: RESPOND_PATH,
    labelKey: 'messaging.commands.respond',
    clientId,
    body: { messageIds },
  });
}

export function buildAssignEmail(messageId: string, clientId: string): Command {
  return buildCommand({
    path: ASSIGN_EMAIL_PATH,
    labelKey: 'messaging.commands.assignEmail',
    clientId,
    body: { messageId, clientId },
  });
}

export function buildReviewStatusUpdate(
  item: ReviewItem,
  status: ReviewItem['status'],
): RecordMutation {
  return buildUpdate('reviewItems', item, { status });
}
