import type { Chart } from '../chart';
import { deriveId } from '../ids';
import type { RecordOf } from '../records';

type BillingProfile = RecordOf<'billingProfiles'>;
type BillingProvider = RecordOf<'billingProviders'>;
export type Payer = RecordOf<'payers'>;
export type Fee = RecordOf<'fees'>;
export type Coverage = RecordOf<'coverages'>;
export type Charge = RecordOf<'charges'>;
export type Payment = RecordOf<'payments'>;
export type Claim = RecordOf<'claims'>;

export type ClaimContent = NonNullable<Claim['content']>;
export type ClaimLine = ClaimContent['lines'][number];
export type ClaimPerson = ClaimContent['patient'];
export type PostalAddress = NonNullable<ClaimPerson['address']>;
export type ServiceKind = NonNullable<Charge['serviceKind']>;
export type PlaceOfService = NonNullable<Charge['placeOfService']>;
export type Party = 'client' | 'insurer';

/** The practice-wide records that charges and claims are built from. */
export interface BillingSetup {
  profile: BillingProfile | undefined;
  providers: BillingProvider[];
  payers: Payer[];
  fees: Fee[];
  users: RecordOf<'users'>[];
}

/** Everything that one client's ledger and claims are built from. */
export interface BillingAccount {
  chart: Chart;
  /** Holds a newborn's birth record, and the policy or package that covers the baby. */
  motherChart: Chart | null;
  setup: BillingSetup;
  /** The client's claims with their pending commands applied, oldest first. */
  claims: Claim[];
}

export function getBillingProfileId(practiceId: string): string {
  return deriveId(practiceId, 'billingProfile');
}

export function getBillingProviderId(userId: string): string {
  return deriveId(userId, 'billingProvider');
}

export function getCoverageId(clientId: string): string {
  return deriveId(clientId, 'coverage');
}

/** The patient control number (CLM01), as the server's `get_claim_number` computes it. */
export function getClaimNumber(claimId: string): string {
  return claimId.replace(/-/g, '').slice(-14).toUpperCase();
}
