export const FILES_ROUTES = {} as const;

export type FilesStackParams = {};
