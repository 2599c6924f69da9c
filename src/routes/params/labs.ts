export const LABS_ROUTES = {
  labOrder: 'LabOrder',
  labReport: 'LabReport',
  labDocument: 'LabDocument',
} as const;

export type LabsStackParams = {
  LabOrder: { clientId: string; orderId: string };
  LabReport: { clientId: string; reportId: string };
  LabDocument: { reportId: string; fileId: string };
};
