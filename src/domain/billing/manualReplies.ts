import { AMOUNT } from '../collections/billing/setup';
import { PAYMENT_FIELDS } from '../collections/billing/ledger';
import { defineFields, type Field, type RecordRule } from '../fields/definition';
import { buildCreate, type Mutation } from '../mutations';
import type { PathValues } from '../paths';
import type { PatchOf } from '../records';
import { sumAmounts } from './claimContent';
import { buildClaimCommand } from './claims';
import type { Claim } from './types';

const OPTIONAL_AMOUNT = { ...AMOUNT, isRequired: false };
const AMOUNT_PATHS = {
  payment: 'paidCents',
  adjustment: 'writeOffCents',
  transfer: 'clientShareCents',
} as const;
const REPLY_FIELDS = defineFields('billing.claim.fields', {
  payerClaimNumber: { type: 'text' },
  responseText: { type: 'multiline' },
});

export const REMITTANCE_FIELDS: Field[] = [
  ...defineFields('billing.remittance.fields', {
    paidCents: AMOUNT,
    writeOffCents: OPTIONAL_AMOUNT,
    clientShareCents: OPTIONAL_AMOUNT,
    isDenied: { type: 'boolean', width: 'full', isVisible: values => values.paidCents === 0 },
  }),
  ...PAYMENT_FIELDS.filter(({ path }) => ['method', 'at', 'reference'].includes(path)),
  ...REPLY_FIELDS,
];

export const STATUS_FIELDS: Field[] = [
  ...defineFields('billing.claim.fields', {
    status: {
      type: 'choice',
      options: ['submitted', 'accepted', 'rejected', 'denied', 'paid'],
      optionsKey: 'billing.claim.states',
      isRequired: true,
      width: 'full',
    },
  }),
  ...REPLY_FIELDS,
];

/** Refuses a remittance that accounts for more than the claim charged, which is a typing error. */
export function createRemittanceRule(claim: Claim): RecordRule {
  return (values): ReturnType<RecordRule> => {
    const amounts = Object.values(AMOUNT_PATHS).map(path => ({
      amountCents: Number(values[path] ?? 0),
    }));
    return sumAmounts(amounts) > sumAmounts(claim.content?.lines ?? [])
      ? { paidCents: { messageKey: 'billing.remittance.exceedsClaim' } }
      : {};
  };
}

export function buildStatusCommand(claim: Claim, values: PathValues): Mutation {
  const status = values.status as 'submitted' | 'accepted' | 'rejected' | 'denied' | 'paid';
  return buildClaimCommand('status', claim, {
    status: status === 'denied' ? 'rejected' : status,
    isDenied: status === 'denied',
    payerClaimNumber: values.payerClaimNumber as string | null,
    responseText: values.responseText as string | null,
  });
}

/** The same ledger entries and status that an 835 produces. */
export function buildRemittance(claim: Claim, values: PathValues): Mutation[] {
  const { at, reference, method } = values as PatchOf<'payments'>;
  const entries = (['payment', 'adjustment', 'transfer'] as const)
    .filter(kind => values[AMOUNT_PATHS[kind]])
    .map(kind =>
      buildCreate('payments', {
        ...{ clientId: claim.clientId, claimId: claim.id, party: 'insurer', kind, at, reference },
        amountCents: Number(values[AMOUNT_PATHS[kind]]),
        method: kind === 'payment' ? method : null,
      }),
    );
  const isDenied = values.paidCents === 0 && (values.isDenied === true || !values.clientShareCents);
  return [
    ...entries,
    buildStatusCommand(claim, { ...values, status: isDenied ? 'denied' : 'paid' }),
  ];
}
