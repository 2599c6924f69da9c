export const BILLING_ROUTES = {} as const;

export type BillingStackParams = {};

export type BillingTabParams = {};
