export const PRACTICE_ROUTES = {} as const;

export type PracticeStackParams = {};

export type PracticeTabParams = {};
