/** The screens that are used during a birth. Moving among them does not end a deferred lock. */
export const LABOR_ROUTES = {
  labor: 'Labor',
  laborDetails: 'LaborDetails',
  emergency: 'Emergency',
  newborn: 'Newborn',
  postpartumRecord: 'PostpartumRecord',
  transfer: 'Transfer',
  transferForm: 'TransferForm',
  hospitalOutcome: 'HospitalOutcome',
} as const;

type LaborParams = { clientId: string; laborId: string };
type TransferParams = { clientId: string; transferId: string };

export type LaborStackParams = {
  Labor: LaborParams;
  LaborDetails: LaborParams;
  Emergency: LaborParams;
  PostpartumRecord: LaborParams;
  Newborn: { clientId: string; newbornId: string; step?: 'birth' | 'apgar' | 'checklist' };
  Transfer: TransferParams;
  TransferForm: TransferParams;
  HospitalOutcome: TransferParams;
};
