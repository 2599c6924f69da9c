import type { MessageAttachment } from '../../domain/messaging/commands';

export const MESSAGING_ROUTES = {
  inbox: 'Inbox',
  messageThread: 'MessageThread',
  messageAttachment: 'MessageAttachment',
  reviewItem: 'ReviewItem',
} as const;

export type MessagingStackParams = {
  MessageThread: { clientId: string };
  MessageAttachment: { attachment: MessageAttachment; clientId?: string };
  ReviewItem: { itemId: string };
};

export type MessagingTabParams = {
  Inbox: undefined;
};
