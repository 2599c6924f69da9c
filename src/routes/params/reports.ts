export const REPORTS_ROUTES = {} as const;

export type ReportsStackParams = {};

export type ReportsTabParams = {};
