import type { CollectionDefinition } from '../definition';
import { CLAIMS } from './claims';
import { CHARGES, COVERAGES, PAYMENTS } from './ledger';
import { BILLING_PROFILES, BILLING_PROVIDERS, FEES, PAYERS } from './setup';

export const BILLING_COLLECTIONS: readonly CollectionDefinition[] = [
  BILLING_PROFILES,
  BILLING_PROVIDERS,
  PAYERS,
  FEES,
  COVERAGES,
  CHARGES,
  PAYMENTS,
  CLAIMS,
];
