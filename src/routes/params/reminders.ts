export const REMINDERS_ROUTES = { reminders: 'Reminders' } as const;

export type RemindersTabParams = { Reminders: undefined };

export type RemindersStackParams = {};
