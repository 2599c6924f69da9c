export const HISTORY_ROUTES = { historyForm: 'HistoryForm', careNote: 'CareNote' } as const;

export type HistoryStackParams = {
  /** Without `section`, the form holds every section. */
  HistoryForm: { clientId: string; section?: string };
  CareNote: { clientId: string; noteId?: string };
};
