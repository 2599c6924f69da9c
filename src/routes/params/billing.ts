export const BILLING_ROUTES = {
  billing: 'Billing',
  billingSettings: 'BillingSettings',
  billingDocument: 'BillingDocument',
  charge: 'Charge',
  claim: 'Claim',
  claimForm: 'ClaimForm',
} as const;

export type BillingStackParams = {
  BillingSettings: undefined;
  BillingDocument: {
    clientId: string;
    kind: 'statement' | 'superbill' | 'receipt';
    paymentId?: string;
  };
  /** A new charge starts from the service that `serviceKey` names, if any. */
  Charge: { clientId: string; chargeId?: string; serviceKey?: string };
  Claim: { clientId: string; claimId: string };
  ClaimForm: { clientId: string; claimId: string };
};

export type BillingTabParams = { Billing: undefined };
