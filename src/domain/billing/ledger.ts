import { listRecords, type Chart } from '../chart';
import { toCalendarDate, type CalendarDate } from '../dates';
import type { Charge, Party, Payment } from './types';

export type Balance = Record<Party, number>;

export type LedgerEntry = { id: string; date: CalendarDate; change: Balance; isVoided: boolean } & (
  { charge: Charge; payment?: undefined } | { charge?: undefined; payment: Payment }
);

/** The last day of each age group; the last group is open. */
export const AGE_LIMIT_DAYS = [30, 60, 90] as const;

function buildBalance(party: Party, cents: number, otherCents = 0): Balance {
  return party === 'client'
    ? { client: cents, insurer: otherCents }
    : { client: otherCents, insurer: cents };
}

/** `readAgedBalances` has the same rule in SQL. */
function getPaymentChange({ kind, party, amountCents }: Payment): Balance {
  const cents = kind === 'refund' ? amountCents : -amountCents;
  return buildBalance(party ?? 'client', cents, kind === 'transfer' ? amountCents : 0);
}

/** Oldest first; on one day, charges precede the entries that settle them. */
export function listLedgerEntries(chart: Chart, timezone: string): LedgerEntry[] {
  const charges = listRecords(chart, 'charges').map(charge => ({
    id: charge.id,
    date: charge.serviceDate ?? toCalendarDate(charge.createdAt, timezone),
    change: buildBalance(charge.party ?? 'client', charge.amountCents),
    isVoided: Boolean(charge.voidedAt),
    charge,
  }));
  const payments = listRecords(chart, 'payments').map(payment => ({
    id: payment.id,
    date: toCalendarDate(payment.at, timezone),
    change: getPaymentChange(payment),
    isVoided: Boolean(payment.voidedAt),
    payment,
  }));
  return [...charges, ...payments].sort(
    (first, second) => Date.parse(first.date) - Date.parse(second.date),
  );
}

export function calculateBalance(entries: readonly LedgerEntry[]): Balance {
  const balance = { client: 0, insurer: 0 };
  for (const { change } of entries.filter(entry => !entry.isVoided)) {
    balance.client += change.client;
    balance.insurer += change.insurer;
  }
  return balance;
}

/**
 * Splits a balance by age. Credits settle the oldest debits, so what is owed is the newest of
 * `debitCents` (one sum per age group, newest first). A credit balance counts as current.
 */
export function ageBalance(balanceCents: number, debitCents: readonly number[]): number[] {
  let remainingCents = balanceCents;
  return debitCents.map(cents => {
    const owedCents = Math.min(remainingCents, cents);
    remainingCents -= owedCents;
    return owedCents;
  });
}
