export const FILES_ROUTES = { attachment: 'Attachment' } as const;

export type FilesStackParams = {
  Attachment: { clientId: string; attachmentId: string };
};
