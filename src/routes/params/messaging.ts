export const MESSAGING_ROUTES = {
  inbox: 'Inbox',
  messageThread: 'MessageThread',
  reviewItem: 'ReviewItem',
} as const;

export type MessagingStackParams = {
  MessageThread: { clientId: string };
  ReviewItem: { itemId: string };
};

export type MessagingTabParams = {
  Inbox: undefined;
};
