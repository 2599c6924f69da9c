export const PAPERWORK_ROUTES = {} as const;

export type PaperworkStackParams = {};
