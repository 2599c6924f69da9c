import {
  buildClaimProvider,
  listDiagnosisCodes,
  sumAmounts,
} from '../../domain/billing/claimContent';
import { COMMON_DIAGNOSES } from '../../domain/billing/diagnoses';
import { calculateBalance, listLedgerEntries, type LedgerEntry } from '../../domain/billing/ledger';
import type { BillingAccount, Charge, Payment, PostalAddress } from '../../domain/billing/types';
import type { CalendarDate } from '../../domain/dates';
import { getFullName } from '../../domain/names';
import type { Practice } from '../../domain/records';
import { joinParts, type Formatter } from '../formatting/formatter';
import {
  describeCharge,
  describeEntry,
  describePayment,
  describePaymentDetails,
  describeProcedure,
} from '../formatting/ledger';
import type { DocumentWriter, LabelledValue } from './DocumentWriter';

export interface BillingDocumentContext {
  writer: DocumentWriter;
  formatter: Formatter;
  practice: Practice;
  account: BillingAccount;
  today: CalendarDate;
  /** Leaves out the entries before this date. */
  from?: CalendarDate;
}

function formatAddress(address: PostalAddress | null | undefined): string {
  const { street, city, state, postalCode } = address ?? {};
  return [street, city, [state, postalCode].join(' ').trim()].filter(Boolean).join(', ');
}

/** Omits the values that are not recorded. Keys are locale keys. */
function buildValues(
  { t }: Formatter,
  values: Record<string, string | null | undefined>,
): LabelledValue[] {
  return Object.entries(values).flatMap(([key, value]) => (value ? { label: t(key), value } : []));
}

function listPostedEntries({ account, formatter }: BillingDocumentContext): LedgerEntry[] {
  return listLedgerEntries(account.chart, formatter.settings.timezone).filter(
    entry => !entry.isVoided,
  );
}

function writeLetterhead(context: BillingDocumentContext, title: string): void {
  const { writer, formatter, practice, account, today } = context;
  const { profile } = account.setup;
  const { client } = account.chart;
  writer.addTitle(title);
  writer.addParagraph(profile?.legalName ?? practice.name, 'strong');
  writer.addParagraph(
    joinParts(formatAddress(profile?.address) || formatAddress(practice.address), profile?.phone),
  );
  writer.addHeading(getFullName(client));
  writer.addValues(
    buildValues(formatter, {
      'billing.documents.address': formatAddress(client.address),
      'billing.columns.date': formatter.formatDate(today),
    }),
  );
}

export function writeStatement(context: BillingDocumentContext): void {
  const { writer, formatter, from } = context;
  const { t } = formatter;
  const entries = listPostedEntries(context);
  const earlierEntries = entries.filter(entry => entry.date < (from ?? ''));
  const balance = calculateBalance(entries);
  const formatChange = (cents: number): string => (cents ? formatter.formatMoney(cents) : '');
  let runningCents = calculateBalance(earlierEntries).client;
  const openingCells = [
    ...['', t('billing.documents.broughtForward')],
    ...[
      formatChange(calculateBalance(earlierEntries).insurer),
      '',
      formatter.formatMoney(runningCents),
    ],
  ];
  const rows = entries.slice(earlierEntries.length).map(entry => {
    runningCents += entry.change.client;
    return [
      formatter.formatDate(entry.date),
      describeEntry(formatter, entry),
      formatChange(entry.change.insurer),
      formatChange(entry.change.client),
      formatter.formatMoney(runningCents),
    ];
  });

  writeLetterhead(context, t('billing.documents.statement'));
  writer.addCallout(
    buildValues(formatter, {
      [balance.client < 0 ? 'billing.documents.credit' : 'billing.documents.due']:
        formatter.formatMoney(Math.abs(balance.client)),
      'billing.documents.withInsurer': formatChange(balance.insurer),
    }),
  );
  writer.addTable({
    columns: [
      { label: t('billing.columns.date') },
      { label: t('billing.columns.entry'), weight: 2.6 },
      { label: t('billing.columns.insurer'), align: 'right' },
      { label: t('billing.documents.you'), align: 'right' },
      { label: t('billing.documents.yourBalance'), align: 'right' },
    ],
    rows: [...(earlierEntries.length > 0 ? [openingCells] : []), ...rows].map(cells => ({ cells })),
  });
}

export function writeReceipt(context: BillingDocumentContext, payment: Payment): void {
  const { writer, formatter } = context;
  const { t } = formatter;
  writeLetterhead(context, t('billing.documents.receipt'));
  writer.addCallout([
    {
      label: describePayment(formatter, payment),
      value: formatter.formatMoney(payment.amountCents),
    },
    ...(payment.voidedAt
      ? [
          {
            label: t('billing.columns.voided'),
            value: formatter.formatDay(payment.voidedAt),
            isFlagged: true,
          },
        ]
      : []),
  ]);
  writer.addValues(
    buildValues(formatter, {
      'billing.documents.paidOn': formatter.formatDay(payment.at),
      'billing.columns.details': describePaymentDetails(formatter, { ...payment, note: null }),
      'billing.documents.yourBalance': formatter.formatMoney(
        calculateBalance(listPostedEntries(context)).client,
      ),
      'billing.profile.fields.taxId': context.account.setup.profile?.taxId,
    }),
  );
}

function writeSuperbillLines(
  { writer, formatter, account }: BillingDocumentContext,
  charges: Charge[],
): void {
  const { t } = formatter;
  const describeProvider = (userId: string): string => {
    const provider = buildClaimProvider(account.setup, userId);
    return [[provider?.firstName, provider?.lastName].join(' '), provider?.npi].join('\n').trim();
  };
  writer.addHeading(t('billing.claim.services'));
  writer.addTable({
    columns: [
      { label: t('billing.columns.date'), weight: 1.15 },
      { label: t('billing.columns.entry'), weight: 1.7 },
      { label: t('billing.columns.code') },
      { label: t('billing.documents.place'), weight: 0.55 },
      { label: t('billing.columns.diagnoses'), weight: 1.3 },
      { label: t('billing.documents.providerAndNpi'), weight: 1.4 },
      { label: t('billing.charge.fields.units'), weight: 0.55, align: 'right' },
      { label: t('billing.charge.name'), align: 'right' },
    ],
    rows: charges.map(charge => ({
      cells: [
        charge.serviceDate ? formatter.formatDate(charge.serviceDate) : '',
        describeCharge(formatter, charge),
        describeProcedure(charge),
        charge.placeOfService ?? '',
        charge.diagnosisCodes?.join(', ') ?? '',
        charge.providerId ? describeProvider(charge.providerId) : '',
        String(charge.units ?? 1),
        formatter.formatMoney(charge.amountCents),
      ],
    })),
  });
}

/** The charges that were billed to the client, coded so that she can claim them herself. */
export function writeSuperbill(context: BillingDocumentContext): void {
  const { writer, formatter, account, from } = context;
  const { t } = formatter;
  const { client } = account.chart;
  const { profile } = account.setup;
  const entries = listPostedEntries(context).filter(entry => entry.date >= (from ?? ''));
  const charges = entries.flatMap(({ charge }) =>
    charge && charge.party !== 'insurer' ? charge : [],
  );
  const sumCredits = (kinds: string[]): number =>
    -calculateBalance(
      entries.filter(({ payment }) => payment && kinds.includes(payment.kind ?? 'payment')),
    ).client;
  const adjustedCents = sumCredits(['adjustment']);
  // Her payments also settle her share of insurance claims, which this document does not list.
  const paidCents = Math.min(
    sumCredits(['payment', 'refund', 'transfer']),
    sumCredits(['payment', 'refund']),
    sumAmounts(charges) - adjustedCents,
  );

  writeLetterhead(context, t('billing.documents.superbill'));
  writer.addValues(
    buildValues(formatter, {
      'client.fields.insurerName': client.insurerName,
      'client.fields.memberId': client.memberId,
      'billing.documents.practiceNpi': profile?.npi,
      'billing.profile.fields.taxId': profile?.taxId,
    }),
  );
  writeSuperbillLines(context, charges);
  writer.addCallout(
    buildValues(formatter, {
      'billing.documents.totalCharges': formatter.formatMoney(sumAmounts(charges)),
      'billing.documents.adjustments': adjustedCents ? formatter.formatMoney(adjustedCents) : null,
      'billing.documents.paidByClient': formatter.formatMoney(Math.max(paidCents, 0)),
    }),
  );
  writer.addValues(
    listDiagnosisCodes(charges).flatMap(code => {
      const description = COMMON_DIAGNOSES.get(code);
      return description ? { label: code, value: description } : [];
    }),
  );
  writer.addParagraph(t('billing.documents.superbillNote'), 'label');
}
