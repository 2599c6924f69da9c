import { listRecords } from '../chart';
import type { CalendarDate } from '../dates';
import { deriveId } from '../ids';
import type { Client, PatchOf } from '../records';
import { normalizeText } from '../search';
import { parseModifiers } from './codes';
import { getServiceKey, getSourceId, type Service } from './services';
import type { BillingAccount, Fee, Party, Payer, ServiceKind } from './types';

const TH_SERVICE_KINDS: readonly ServiceKind[] = ['prenatal', 'postpartumMother'];

export type ChargeValues = Omit<PatchOf<'charges'>, 'deletedAt'>;

export function listPayerNames(payer: Pick<Payer, 'name' | 'otherNames'>): string[] {
  return [payer.name, ...(payer.otherNames ?? '').split('\n')].filter(name => name.trim() !== '');
}

/** The payer that the client's insurer names, whatever its case and punctuation. */
export function findPayer(
  payers: readonly Payer[],
  client: Pick<Client, 'insurerName'>,
): Payer | undefined {
  const name = normalizeText(client.insurerName ?? '');
  return (
    payers.find(payer => normalizeText(payer.name) === name) ??
    payers.find(payer => listPayerNames(payer).map(normalizeText).includes(name))
  );
}

export function getDefaultParty(client: Client): Party {
  return client.payer === 'insurance' ? 'insurer' : 'client';
}

export function isFeeEffective(fee: Fee, date: CalendarDate): boolean {
  return (fee.effectiveFrom ?? date) <= date && date <= (fee.effectiveTo ?? date);
}

/** Of several defaults in effect, the one that took effect last. */
function findDefaultFee(fees: readonly Fee[], service: Service): Fee | undefined {
  const getStartMs = (fee: Fee): number => Date.parse(fee.effectiveFrom ?? '1900-01-01');
  return fees
    .filter(fee => fee.kind !== 'package' && fee.defaultFor?.includes(service.serviceKind))
    .filter(fee => isFeeEffective(fee, service.serviceDate))
    .sort((first, second) => getStartMs(second) - getStartMs(first))[0];
}

export function getFeeValues(
  { chart, setup }: BillingAccount,
  fee: Fee,
  serviceKind?: ServiceKind | null,
): ChargeValues {
  const needsTh =
    chart.client.payer === 'insurance' &&
    findPayer(setup.payers, chart.client)?.requiresModifierTh &&
    TH_SERVICE_KINDS.some(kind => kind === serviceKind);
  const modifiers = new Set([...parseModifiers(fee.modifiers), ...(needsTh ? ['TH'] : [])]);
  return {
    description: fee.description,
    code: fee.code ?? null,
    modifiers: [...modifiers].join(' ') || null,
    revenueCode: fee.revenueCode ?? null,
    units: 1,
    amountCents: fee.amountCents,
  };
}

/** Derived, so that two devices that bill one service offline post one charge. */
export function deriveChargeId({ chart }: BillingAccount, service: Service): string {
  const key = getServiceKey(service);
  const earlierCount = listRecords(chart, 'charges').filter(
    charge => getServiceKey(charge) === key,
  ).length;
  return deriveId(getSourceId(service) ?? chart.client.id, `charge:${key}:${earlierCount}`);
}

/** Has no `amountCents` when the fee schedule has no default for the service. */
export function buildServiceCharge(account: BillingAccount, service: Service): ChargeValues {
  const { client } = account.chart;
  const fee = findDefaultFee(account.setup.fees, service);
  return {
    ...service,
    clientId: client.id,
    party: getDefaultParty(client),
    units: 1,
    ...(fee && getFeeValues(account, fee, service.serviceKind)),
  };
}
