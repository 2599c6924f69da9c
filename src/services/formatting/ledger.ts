import type { LedgerEntry } from '../../domain/billing/ledger';
import type { Charge, Payment } from '../../domain/billing/types';
import type { CsvCell } from '../export/csv';
import { joinParts, type Formatter } from './formatter';

/** At most seven characters, for a statistic on a narrow screen: "$15,362" or "$153k". */
export function formatShortAmount(formatter: Formatter, cents: number): string {
  if (cents >= 10_000_000) {
    return formatter.t('billing.statistics.thousands', { amount: Math.round(cents / 100_000) });
  }
  return formatter.formatMoney(Math.round(cents / 100) * 100).replace(/\.00$/, '');
}

export function describePayment({ t }: Formatter, payment: Payment): string {
  const name = t(`billing.entries.${payment.kind ?? 'payment'}.${payment.party ?? 'client'}`);
  return payment.amountCents < 0 ? t('billing.entries.reversal', { name }) : name;
}

export function describePaymentDetails({ t }: Formatter, payment: Payment): string {
  return joinParts(
    payment.method && t(`billing.payment.fields.methodOptions.${payment.method}`),
    payment.reference,
    payment.note,
  );
}

export function describeCharge(
  { t }: Formatter,
  charge: Pick<Partial<Charge>, 'description' | 'serviceKind'>,
): string {
  return (
    charge.description ??
    t(charge.serviceKind ? `billing.serviceKinds.${charge.serviceKind}` : 'billing.charge.name')
  );
}

export function describeProcedure({
  code,
  modifiers,
  revenueCode,
}: Pick<Partial<Charge>, 'code' | 'modifiers' | 'revenueCode'>): string {
  return [revenueCode, code, modifiers].filter(Boolean).join(' ');
}

export function describeEntry(formatter: Formatter, entry: LedgerEntry): string {
  return entry.charge
    ? describeCharge(formatter, entry.charge)
    : describePayment(formatter, entry.payment);
}

/** The header and one row per entry. A voided entry has no amounts, so a column sums to the balance. */
export function buildLedgerRows(
  formatter: Formatter,
  entries: readonly LedgerEntry[],
): CsvCell[][] {
  const { t } = formatter;
  const columns = ['date', 'entry', 'code', 'diagnoses', 'details', 'client', 'insurer', 'voided'];
  return [
    columns.map(column => t(`billing.columns.${column}`)),
    ...entries.map(entry => {
      const { charge, payment, change, isVoided } = entry;
      const record = charge ?? payment;
      return [
        entry.date,
        describeEntry(formatter, entry),
        charge && describeProcedure(charge),
        charge?.diagnosisCodes?.join(' '),
        payment && describePaymentDetails(formatter, payment),
        ...[change.client, change.insurer].map(cents => (isVoided ? null : cents / 100)),
        isVoided ? joinParts(formatter.formatMoney(record.amountCents), record.voidReason) : null,
      ];
    }),
  ];
}
