import { findRecord, listRecords, type Chart } from '../chart';
import type { Client } from '../records';
import { findPayer } from './charges';
import {
  normalizeDiagnosisCode,
  normalizeIdentifier,
  normalizePhone,
  parseModifiers,
} from './codes';
import { listPostedCharges } from './services';
import type {
  BillingAccount,
  BillingSetup,
  Charge,
  Claim,
  ClaimContent,
  ClaimLine,
  ClaimPerson,
  Coverage,
  PostalAddress,
} from './types';

const BIRTH_CENTER_TAXONOMY = '261QB0400X';
const PREGNANCY_SERVICE_KINDS = ['prenatal', 'labor', 'birth'];

export function findCoverage(chart: Chart): Coverage | undefined {
  return listRecords(chart, 'coverages')[0];
}

/** The last word is the last name. It is only the default of a provider's billing name. */
export function splitName(name: string): { firstName?: string; lastName?: string } {
  const words = name.split(',')[0].trim().split(/\s+/);
  return { firstName: words.slice(0, -1).join(' ') || undefined, lastName: words.at(-1) };
}

function normalizeAddress(address: PostalAddress | null | undefined): PostalAddress | undefined {
  return address && Object.values(address).some(Boolean)
    ? {
        street: address.street,
        city: address.city,
        state: normalizeIdentifier(address.state),
        postalCode: normalizeIdentifier(address.postalCode),
      }
    : undefined;
}

function buildPatient({ firstName, lastName, dob, sex, phone, address }: Client): ClaimPerson {
  return {
    firstName,
    lastName,
    dob,
    sex,
    phone: normalizePhone(phone),
    address: normalizeAddress(address),
  };
}

function buildSubscriber(coverage: Coverage, client: Client): ClaimPerson {
  return {
    firstName: coverage.subscriberFirstName,
    lastName: coverage.subscriberLastName,
    dob: coverage.subscriberDob,
    sex: coverage.subscriberSex,
    address: normalizeAddress(coverage.address) ?? normalizeAddress(client.address),
  };
}

export function buildClaimProvider(setup: BillingSetup, userId: string): ClaimLine['provider'] {
  const provider = setup.providers.find(candidate => candidate.userId === userId);
  const { firstName, lastName } =
    provider ?? splitName(setup.users.find(user => user.id === userId)?.name ?? '');
  return {
    userId,
    firstName,
    lastName,
    npi: normalizeIdentifier(provider?.npi),
    taxonomy: normalizeIdentifier(provider?.taxonomy),
  };
}

function buildLine(setup: BillingSetup, charge: Charge): ClaimLine {
  return {
    chargeId: charge.id,
    serviceDate: charge.serviceDate,
    placeOfService: charge.placeOfService,
    description: charge.description,
    code: normalizeIdentifier(charge.code),
    modifiers: parseModifiers(charge.modifiers),
    revenueCode: normalizeIdentifier(charge.revenueCode),
    units: charge.units ?? 1,
    amountCents: charge.amountCents,
    diagnosisCodes: (charge.diagnosisCodes ?? []).map(normalizeDiagnosisCode),
    provider: charge.providerId ? buildClaimProvider(setup, charge.providerId) : undefined,
  };
}

/** Whether the claim has gone out and was not returned, so that another original would repeat it. */
export function isWithPayer({ status, isDenied }: Claim): boolean {
  return status === 'rejected' ? Boolean(isDenied) : (status ?? 'draft') !== 'draft';
}

/** What a draft claim would state if it were submitted now. Voided charges are left out. */
export function buildClaimContent(
  { chart, setup, claims }: BillingAccount,
  claim: Claim,
): ClaimContent {
  const { client } = chart;
  const { profile } = setup;
  const coverage = findCoverage(chart);
  const payer = findPayer(setup.payers, client);
  const relationship = coverage?.relationship ?? 'self';
  const charges = listPostedCharges(chart).filter(({ id }) => claim.chargeIds?.includes(id));
  const pregnancyCharge = charges.find(({ serviceKind }) =>
    PREGNANCY_SERVICE_KINDS.includes(serviceKind ?? ''),
  );
  const replaced = claims.find(({ id }) => id === claim.replacesClaimId);
  const isFacilityClaim = claim.form === 'ub04';
  return {
    form: claim.form,
    frequency: claim.frequency ?? (replaced && isWithPayer(replaced) ? 'replacement' : 'original'),
    originalClaimNumber: claim.originalClaimNumber ?? replaced?.payerClaimNumber,
    practice: {
      name: profile?.legalName,
      phone: normalizePhone(profile?.phone),
      address: normalizeAddress(profile?.address),
      taxId: normalizeIdentifier(profile?.taxId),
      npi: normalizeIdentifier((isFacilityClaim && profile?.facilityNpi) || profile?.npi),
      taxonomy: isFacilityClaim ? BIRTH_CENTER_TAXONOMY : normalizeIdentifier(profile?.taxonomy),
    },
    payer: {
      name: payer?.name ?? client.insurerName,
      payerCode: payer?.payerCode,
      planType: payer?.planType,
      address: normalizeAddress(payer?.address),
    },
    memberId: client.memberId?.replace(/\s/g, '').toUpperCase(),
    groupNumber: coverage?.groupNumber,
    authorizationNumber: coverage?.authorizationNumber,
    relationship,
    patient: buildPatient(client),
    subscriber: coverage && relationship !== 'self' ? buildSubscriber(coverage, client) : undefined,
    lmp: findRecord(chart, 'episodes', pregnancyCharge?.episodeId)?.lmp,
    note: claim.note,
    admissionHour: claim.admissionHour,
    dischargeHour: claim.dischargeHour,
    dischargeStatus: claim.dischargeStatus,
    lines: charges.map(charge => buildLine(setup, charge)),
  };
}

/** The distinct codes in order of first use; the first is the principal diagnosis. */
export function listDiagnosisCodes(
  lines: readonly Pick<Partial<Charge>, 'diagnosisCodes'>[],
): string[] {
  return [...new Set(lines.flatMap(line => line.diagnosisCodes ?? []))];
}

export function sumAmounts(items: readonly Pick<Partial<Charge>, 'amountCents'>[]): number {
  return items.reduce((total, item) => total + (item.amountCents ?? 0), 0);
}
