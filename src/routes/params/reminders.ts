export const REMINDERS_ROUTES = {} as const;

export type RemindersStackParams = {};

export type RemindersTabParams = {};
