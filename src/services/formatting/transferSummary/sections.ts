import { assessEntry } from '../../../domain/alerts/labor';
import { listAmendedRecords, type Chart } from '../../../domain/chart';
import type { BirthChart } from '../../../domain/labor/birthChart';
import {
  findDuplicateIds,
  listCriticalEvents,
  listEmergencyLogs,
} from '../../../domain/labor/timeline';
import {
  BABY_LETTERS,
  type AmendedEntry,
  type EmergencyType,
  type Transfer,
} from '../../../domain/labor/types';
import { classifyTest } from '../../../domain/labs/analytes';
import { formatResultValue, getResultTime, listKeyLabResults } from '../../../domain/labs/results';
import { flattenDocument } from '../../../domain/paths';
import type { Client, Episode } from '../../../domain/records';
import { describeCriticalEvent } from '../criticalEvents';
import { joinParts, type Formatter } from '../formatter';
import { describeEntry, formatRecordValue } from '../labor';

export interface SummaryLine {
  label: string;
  value: string;
  isFlagged?: boolean;
}

export interface SummarySection {
  title: string;
  lines: SummaryLine[];
}

/** One person's page, as words. The screen and the PDF both draw it. */
export interface TransferSummary {
  title: string;
  subject: Pick<Client, 'firstName' | 'lastName' | 'dob'>;
  sections: SummarySection[];
}

export interface SummaryContext {
  formatter: Formatter;
  birth: BirthChart;
  now: string;
}

type OptionalLine = SummaryLine | false | null | undefined;

/** A section without lines is left out. */
export function buildSection(
  { t }: Formatter,
  name: string,
  lines: readonly OptionalLine[],
): SummarySection[] {
  const presentLines = lines.filter((line): line is SummaryLine => Boolean(line));
  return presentLines.length > 0
    ? [{ title: t(`transfer.summary.sections.${name}`), lines: presentLines }]
    : [];
}

/** A line that says "Not recorded" when `value` is missing, since that differs from "none". */
export function buildLine(
  { t }: Formatter,
  labelKey: string,
  value: string | null | undefined,
  isFlagged = false,
): SummaryLine {
  return { label: t(labelKey), value: value || t('transfer.summary.notRecorded'), isFlagged };
}

export function formatMoment(formatter: Formatter, at: string): string {
  return `${formatter.formatShortDay(at)}, ${formatter.formatTime(at)}`;
}

/** One line for each entry, labelled with its time and followed by its findings. */
export function buildEntryLines(
  { formatter, birth }: SummaryContext,
  entries: readonly AmendedEntry[],
): SummaryLine[] {
  const duplicateIds = findDuplicateIds(birth.entries);
  return entries.map(entry => {
    const { title, detail } = describeEntry(formatter, birth, entry);
    const remarks = [
      ...assessEntry(flattenDocument(entry), birth).map(({ name }) => `findings.${name}`),
      ...(duplicateIds.has(entry.id) ? ['labor.possibleDuplicate'] : []),
    ].map(key => formatter.t(key));
    return {
      label: formatMoment(formatter, entry.at),
      value: joinParts(title, detail, ...remarks),
      isFlagged: remarks.length > 0,
    };
  });
}

export function buildTransferSection(
  formatter: Formatter,
  transfer: Transfer | undefined,
): SummarySection[] {
  if (!transfer) {
    return [];
  }
  const formatValue = (path: string): string | null =>
    formatRecordValue(formatter, 'transfers', transfer, path);
  const times = (['decidedAt', 'calledAt', 'departedAt', 'arrivedAt'] as const).map(path => {
    const at = transfer[path];
    return at && `${formatter.t(`transfer.fields.${path}`)} ${formatMoment(formatter, at)}`;
  });
  const isUrgent = transfer.urgency === 'urgent' || transfer.urgency === 'emergency';
  return buildSection(formatter, 'transfer', [
    buildLine(formatter, 'transfer.fields.reason', transfer.reason),
    buildLine(formatter, 'transfer.fields.urgency', formatValue('urgency'), isUrgent),
    buildLine(
      formatter,
      'transfer.fields.destination',
      joinParts(transfer.destination, formatValue('transport')),
    ),
    buildLine(formatter, 'transfer.sections.times', joinParts(...times)),
    transfer.notes ? buildLine(formatter, 'transfer.fields.notes', transfer.notes) : null,
  ]);
}

/** The critical events of the baby `birthOrder`, or with null the mother's, and emergency logs. */
export function buildEmergencySection(
  { formatter, birth }: SummaryContext,
  birthOrder: number | null,
  types: readonly EmergencyType[],
  childChart?: Chart | null,
): SummarySection[] {
  const events = [
    ...listCriticalEvents(birth).filter(event => (event.birthOrder ?? null) === birthOrder),
    ...(childChart ? listAmendedRecords(childChart, 'criticalEvents') : []).filter(
      event => !event.isEnteredInError,
    ),
  ];
  return buildSection(formatter, 'emergencies', [
    ...events.map(event => ({
      label: formatMoment(formatter, event.at),
      value: joinParts(describeCriticalEvent(formatter, event), event.notes),
      isFlagged: true,
    })),
    ...listEmergencyLogs(birth.entries)
      .filter(log => types.includes(log.type))
      .filter(log => !birthOrder || !log.baby || log.baby === BABY_LETTERS[birthOrder - 1])
      .map(log => ({
        label: formatter.t(`laborEntry.fields.emergencyOptions.${log.type}`),
        value: joinParts(
          ...log.entries.map(
            entry =>
              `${formatter.formatTime(entry.at)} ${formatRecordValue(formatter, 'laborEntries', entry, 'details.step')}`,
          ),
        ),
        isFlagged: true,
      })),
  ]);
}

export function buildLabSection(
  formatter: Formatter,
  chart: Chart | null | undefined,
  episode?: Episode,
): SummarySection[] {
  const { t } = formatter;
  const lines = (chart ? listKeyLabResults(chart, episode) : []).map(result => {
    const isFlagged = result.isCritical === true || (result.flag ?? 'N') !== 'N';
    // Without its panel, a urinalysis's "Glucose" would read as the blood test.
    const needsPanel = classifyTest(result) !== classifyTest({ test: result.test });
    return {
      label: joinParts(needsPanel && result.panel, result.test),
      value: joinParts(
        formatResultValue(result),
        isFlagged && result.flag && t(`labResult.fields.flagOptions.${result.flag}`),
        result.status === 'preliminary' && t('transfer.summary.preliminary'),
        formatter.formatShortDay(getResultTime(result)),
      ),
      isFlagged,
    };
  });
  return buildSection(formatter, 'labs', lines);
}
