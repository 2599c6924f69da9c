import { assessPrenatalVisit } from '../../../domain/alerts/maternal';
import { assessEpds, calculateEpdsTotal } from '../../../domain/alerts/visits';
import { listAmendedRecords, listRecords } from '../../../domain/chart';
import { isInFlowsheet } from '../../../domain/export/chartSections';
import {
  formatResultValue,
  getResultSeverity,
  isCurrentResult,
  omitWrongPatientResults,
} from '../../../domain/labs/results';
import type { LabResult } from '../../../domain/labs/types';
import { flattenDocument } from '../../../domain/paths';
import type { Episode, RecordOf, Visit } from '../../../domain/records';
import { listPrenatalVisits, type DatedVisit } from '../../../domain/visits';
import { describeCriticalEvent } from '../../formatting/criticalEvents';
import { describeEpisode } from '../../formatting/episodes';
import { NOT_RECORDED, joinParts } from '../../formatting/formatter';
import type { LabelledValue } from '../DocumentWriter';
import { flagCell, type RecordColumn, type RecordPrinter } from './RecordPrinter';

function describeDoses(printer: RecordPrinter, visit: Visit): string[] {
  const { t } = printer.formatter;
  return listAmendedRecords(printer.chart, 'visitDoses')
    .filter(dose => dose.visitId === visit.id)
    .flatMap(dose => [
      joinParts(
        dose.isEnteredInError && t('chartPdf.inErrorMark'),
        t('chartPdf.given', {
          dose: printer.joinValues(printer.listRecordValues('visitDoses', dose)),
        }),
      ),
      ...printer.describeAddenda('visitDoses', dose),
    ]);
}

function writeFlowsheet(printer: RecordPrinter, episode: Episode): void {
  const { formatter, chart } = printer;
  const { t } = formatter;
  const buildColumn = (path: string, labelKey: string, weight = 1): RecordColumn<DatedVisit> => ({
    path,
    weight,
    label: t(`chartPdf.columns.${labelKey}`),
    getCell(visit) {
      const findings = assessPrenatalVisit(flattenDocument(visit), { ...episode, ...visit });
      return flagCell(
        printer.formatValue('visits', visit, path),
        findings.some(finding => finding.path.replace('bpDia', 'bpSys') === path),
      );
    },
  });
  printer.writeTable(
    'visits',
    listPrenatalVisits(chart, episode, formatter.settings.timezone),
    [
      { path: 'date', label: t('chartPdf.columns.date'), weight: 1.9 },
      {
        label: t('chartPdf.columns.gestation'),
        getCell: ({ gestationDays }) =>
          gestationDays === null ? NOT_RECORDED : formatter.formatGestation(gestationDays),
      },
      buildColumn('vitals.bpSys', 'bloodPressure', 1.15),
      buildColumn('vitals.weightKg', 'weight'),
      buildColumn('fields.fundalHeightCm', 'fundalHeight'),
      buildColumn('fields.fhr', 'heartRate', 1.1),
      buildColumn('fields.presentation', 'presentation', 1.25),
      buildColumn('fields.urineProtein', 'protein'),
    ],
    {
      title: t('chartPdf.prenatalVisits'),
      omittedPaths: ['kind'],
      getNotes: visit => describeDoses(printer, visit),
    },
  );
}

export function writePregnancies(printer: RecordPrinter): void {
  for (const episode of listAmendedRecords(printer.chart, 'episodes')) {
    printer.writeRecord('episodes', episode, describeEpisode(printer.formatter, episode));
    writeFlowsheet(printer, episode);
  }
}

function writeCriticalEvents(
  printer: RecordPrinter,
  events: readonly RecordOf<'criticalEvents'>[],
): void {
  const { formatter } = printer;
  printer.writeTable(
    'criticalEvents',
    events,
    [
      { path: 'at' },
      {
        label: formatter.t('chartPdf.columns.finding'),
        weight: 4,
        getCell: event => ({
          text: joinParts(
            event.birthOrder != null &&
              formatter.t('chartPdf.babyNumber', { order: event.birthOrder }),
            describeCriticalEvent(formatter, event),
          ),
          isFlagged: true,
        }),
      },
    ],
    {
      title: formatter.t('spreadsheet.kinds.criticalEvents'),
      omittedPaths: [
        'readings',
        'birthOrder',
        'isPulseNotObtainable',
        'isBloodPressureNotObtainable',
      ],
    },
  );
}

/** The total and its alerts, which a reader would otherwise have to add up from ten items. */
function listEpdsValues({ formatter: { t } }: RecordPrinter, record: object): LabelledValue[] {
  const values = flattenDocument(record);
  const total = calculateEpdsTotal(values);
  const alerts = assessEpds(values).map(({ name }) => t(`findings.${name}`));
  const value = joinParts(total !== null && t('visit.epds.total', { total }), ...alerts);
  return value ? [{ label: t('chartPdf.moodScreening'), value, isFlagged: alerts.length > 0 }] : [];
}

export function writeVisits(printer: RecordPrinter): void {
  const { writer, chart } = printer;
  const visits = listAmendedRecords(chart, 'visits').filter(visit => !isInFlowsheet(chart, visit));
  const notes = listAmendedRecords(chart, 'careNotes');
  const encounters = [
    ...visits.map(record => ({ collection: 'visits' as const, record, at: record.date })),
    ...notes.map(record => ({ collection: 'careNotes' as const, record, at: record.at })),
  ].sort((first, second) => Date.parse(first.at) - Date.parse(second.at));
  writeCriticalEvents(printer, listAmendedRecords(chart, 'criticalEvents'));
  for (const { collection, record, at } of encounters) {
    const title = joinParts(
      printer.formatValue(collection, record, 'kind'),
      printer.formatter.formatDateTime(at),
    );
    printer.writeRecord(collection, record, title, {
      omittedPaths: ['kind', 'date', 'at'],
      leadingValues: listEpdsValues(printer, record),
    });
    if (collection === 'visits') {
      describeDoses(printer, record).forEach(line => writer.addParagraph(line));
    }
  }
}

/** A replaced or withdrawn value is named as such in its own cell, where nobody can miss it. */
function buildResultCell(printer: RecordPrinter, result: LabResult): ReturnType<typeof flagCell> {
  const text = formatResultValue(result);
  return isCurrentResult(result)
    ? flagCell(text, getResultSeverity(result) !== null)
    : printer.formatter.t('chartPdf.notCurrent', { value: text });
}

export function writeLabs(printer: RecordPrinter): void {
  const { writer, chart, formatter } = printer;
  const { t } = formatter;
  const results = omitWrongPatientResults(listRecords(chart, 'labResults'));
  for (const report of listRecords(chart, 'labReports')) {
    writer.addSubheading(report.title);
    writer.addParagraph(
      printer.joinValues(printer.listRecordValues('labReports', report, ['title'])),
      'label',
    );
    printer.writeTable(
      'labResults',
      results
        .filter(result => result.reportId === report.id)
        .sort((first, second) => (first.sortIndex ?? 0) - (second.sortIndex ?? 0)),
      [
        { path: 'test', weight: 2.4 },
        { path: 'value', weight: 2, getCell: result => buildResultCell(printer, result) },
        { path: 'referenceRange', weight: 1.4 },
        { path: 'flag' },
        { path: 'status' },
      ],
      {
        omittedPaths: ['unit', 'panel', 'labName', 'orderId', 'rawFlag', 'collectedAt'],
        getNotes: ({ collectedAt }) =>
          collectedAt && collectedAt !== report.collectedAt
            ? [t('chartPdf.collected', { time: formatter.formatDateTime(collectedAt) })]
            : [],
      },
    );
  }
  printer.writeTable(
    'labOrders',
    listRecords(chart, 'labOrders'),
    [
      { path: 'orderedAt', weight: 1.5 },
      { path: 'tests', weight: 3 },
      { path: 'orderNumber', weight: 1.4 },
      { path: 'status' },
    ],
    { title: t('spreadsheet.kinds.labOrders') },
  );
}
