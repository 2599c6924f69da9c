export const FILES_ROUTES = {
  attachment: 'Attachment',
  chartExport: 'ChartExport',
  transferSummary: 'TransferSummary',
  spreadsheets: 'Spreadsheets',
} as const;

export type FilesStackParams = {
  Attachment: { clientId: string; attachmentId: string };
  ChartExport: { clientId: string; action: 'print' | 'email' | 'export' };
  TransferSummary: { clientId: string; episodeId: string };
  Spreadsheets: undefined;
};
