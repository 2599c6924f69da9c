export const HISTORY_ROUTES = {} as const;

export type HistoryStackParams = {};
