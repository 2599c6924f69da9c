export const MESSAGING_ROUTES = {} as const;

export type MessagingStackParams = {};

export type MessagingTabParams = {};
