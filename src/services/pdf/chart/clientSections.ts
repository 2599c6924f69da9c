import type { Charge, Payment } from '../../../domain/billing/types';
import { listAmendedRecords, listRecords } from '../../../domain/chart';
import { listChartSections } from '../../../domain/collections/history/questions';
import { getCollection } from '../../../domain/collections/registry';
import { listOtherCollections } from '../../../domain/export/chartSections';
import { getHistoryReviewStatus } from '../../../domain/historyReview';
import { joinParts } from '../../formatting/formatter';
import type { RecordPrinter } from './RecordPrinter';
import { describeAllergies } from './safetyFacts';

const NON_DEMOGRAPHIC_PATHS = [
  'bloodType',
  'hasNoKnownAllergies',
  'hasNoPriorPregnancies',
  'portalStatus',
];

export function writeDemographics(printer: RecordPrinter): void {
  const { writer, chart, formatter } = printer;
  writer.addValues(printer.listRecordValues('clients', chart.client, NON_DEMOGRAPHIC_PATHS));
  for (const coverage of listRecords(chart, 'coverages')) {
    printer.writeRecord('coverages', coverage, formatter.t(getCollection('coverages').labelKey));
  }
}

export function writeHistory(printer: RecordPrinter): void {
  const { writer, chart, today } = printer;
  const { t } = printer.formatter;
  const allergies = listRecords(chart, 'allergies');
  if (allergies.length === 0) {
    writer.addValues([describeAllergies(printer, chart)]);
  }
  printer.writeTable(
    'allergies',
    allergies,
    [{ path: 'substance' }, { path: 'reaction', weight: 2 }, { path: 'severity' }],
    { title: t('chartPdf.allergies'), omittedPaths: ['source'] },
  );
  printer.writeTable(
    'medications',
    listRecords(chart, 'medications'),
    [
      { path: 'name', weight: 2 },
      { path: 'dose', weight: 2 },
      { path: 'reason', weight: 2 },
      {
        path: 'isStopped',
        label: t('chartPdf.status'),
        getCell: ({ isStopped }) => t(isStopped ? 'chartPdf.stopped' : 'chartPdf.taking'),
      },
    ],
    { title: t('chartPdf.medications'), omittedPaths: ['source'] },
  );
  const [history] = listRecords(chart, 'healthHistories');
  if (!history) {
    writer.addParagraph(t('chartPdf.noHistory'), 'label');
    return;
  }
  const sections = listChartSections(chart.client, history, today);
  for (const section of sections) {
    const values = printer.listValues(section.fields, history);
    if (values.length > 0) {
      writer.addSubheading(t(section.titleKey));
      writer.addValues(values);
    }
  }
  writer.addSpace();
  writer.addParagraph(
    joinParts(
      printer.joinValues(printer.listRecordValues('healthHistories', history, ['answers'])),
      getHistoryReviewStatus(chart) !== 'reviewed' && t('chartPdf.historyNotReviewed'),
    ),
    'label',
  );
}

export function writePriorPregnancies(printer: RecordPrinter): void {
  const pregnancies = listRecords(printer.chart, 'priorPregnancies');
  if (pregnancies.length === 0) {
    printer.writer.addParagraph(printer.formatter.t('chartPdf.noPriorPregnancies'));
  }
  printer.writeTable(
    'priorPregnancies',
    pregnancies,
    [
      { path: 'year', weight: 0.6 },
      { path: 'outcome' },
      { path: 'gestationWeeks' },
      { path: 'birthMode', weight: 1.2 },
      { path: 'birthWeightG', weight: 1.5 },
      { path: 'complications', weight: 2 },
    ],
    { omittedPaths: ['source'] },
  );
}

export function writeBilling(printer: RecordPrinter): void {
  const { chart } = printer;
  const { t } = printer.formatter;
  const describeVoid = ({ voidedAt }: Charge | Payment): string =>
    voidedAt ? t('chartPdf.voided') : '';
  const statusColumn = { label: t('chartPdf.status'), getCell: describeVoid };
  printer.writeTable(
    'charges',
    listRecords(chart, 'charges'),
    [
      { path: 'serviceDate', weight: 1.2 },
      { path: 'description', weight: 2.6 },
      { path: 'code' },
      { path: 'party' },
      { path: 'amountCents', align: 'right' },
      statusColumn,
    ],
    { title: t('spreadsheet.kinds.charges'), omittedPaths: ['serviceKind'] },
  );
  printer.writeTable(
    'payments',
    listRecords(chart, 'payments'),
    [
      { path: 'at', weight: 1.8 },
      { path: 'kind', weight: 1.5 },
      { path: 'method', weight: 1.5 },
      { path: 'party' },
      { path: 'amountCents', align: 'right' },
      statusColumn,
    ],
    { title: t('spreadsheet.kinds.payments') },
  );
  printer.writeTable(
    'claims',
    listRecords(chart, 'claims'),
    [{ path: 'claimNumber' }, { path: 'form' }, { path: 'submittedAt' }, { path: 'status' }],
    { title: t('spreadsheet.kinds.claims') },
  );
}

export function writeOtherRecords(printer: RecordPrinter): void {
  const { chart, formatter } = printer;
  for (const collection of listOtherCollections(chart)) {
    const label = formatter.t(getCollection(collection).labelKey);
    for (const record of listAmendedRecords(chart, collection)) {
      printer.writeRecord(
        collection,
        record,
        joinParts(label, formatter.formatDay(record.createdAt)),
      );
    }
  }
}

export function writeConfidentialAnswers(printer: RecordPrinter): void {
  for (const history of listRecords(printer.chart, 'confidentialHistories')) {
    printer.writer.addValues(printer.listRecordValues('confidentialHistories', history));
  }
}

export function writeMessages(printer: RecordPrinter): void {
  const { t } = printer.formatter;
  printer.writeTable(
    'messages',
    listRecords(printer.chart, 'messages'),
    [
      { path: 'at', weight: 1.2 },
      { path: 'channel', weight: 0.7 },
      {
        path: 'direction',
        label: t('chartPdf.from'),
        weight: 1.3,
        getCell: ({ direction, createdBy, emailAddress, clientId }) =>
          direction === 'in'
            ? (emailAddress ?? printer.getName(clientId))
            : printer.getName(createdBy),
      },
      { path: 'body', weight: 3.6 },
    ],
    {
      omittedPaths: ['isRead', 'seenAt'],
      getNotes: ({ attachments }) =>
        (attachments ?? []).map(({ name }) => t('chartPdf.attached', { name })),
    },
  );
}

export function writeReminders(printer: RecordPrinter): void {
  printer.writeTable(
    'reminders',
    listRecords(printer.chart, 'reminders'),
    [{ path: 'dueAt', weight: 1.5 }, { path: 'text', weight: 4 }, { path: 'done' }],
    { omittedPaths: ['kind'] },
  );
}
