import { toInstant } from '../../src/domain/dates';
import type { Message } from '../../src/domain/messaging/commands';
import type { PatchOf, Schemas } from '../../src/domain/records';
import type { FakeApi } from './FakeApi';

/** Writes the fields of a message as the server does; a push can set none of them. */
export function saveMessage(api: FakeApi, fields: Partial<Message>, messageId?: string): string {
  return api.store.save('messages', fields as PatchOf<'messages'>, messageId);
}

export function receiveChatMessage(
  api: FakeApi,
  clientId: string,
  fields: Partial<Message> = {},
): string {
  const at = toInstant(Date.now());
  return saveMessage(api, {
    clientId,
    channel: 'chat',
    direction: 'in',
    body: 'Hello',
    at,
    ...fields,
  });
}

export function addMessagingRoutes(api: FakeApi): void {
  api.addRoute<Schemas['SendMessageRequest']>('POST /messages', ({ body: request }) => {
    const { id, clientId, channel, body, subject, emailAddress, attachments } = request;
    const emailFields = channel === 'email' && {
      subject,
      emailAddress,
      attachments,
      emailStatus: 'sent' as const,
    };
    const at = toInstant(Date.now());
    saveMessage(api, { clientId, channel, body, direction: 'out', at, ...emailFields }, id);
    return null;
  });
  api.addRoute<Schemas['RespondRequest']>('POST /messages/respond', ({ body }) => {
    const response = {
      respondedAt: toInstant(Date.now()),
      respondedBy: body.authorId,
      isRead: true,
    };
    body.messageIds.forEach(messageId => saveMessage(api, response, messageId));
    return null;
  });
  api.addRoute<Schemas['AssignEmailRequest']>('POST /messages/assign', ({ body }) => {
    saveMessage(api, { clientId: body.clientId }, body.messageId);
    return null;
  });
}
