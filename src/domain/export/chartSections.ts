import { isEpisodeActive, listRecords, type Chart, type ChartRecords } from '../chart';
import { addDays, toCalendarDate, type CalendarDate } from '../dates';
import { TERM_DAYS } from '../dating';
import { POSTPARTUM_DAYS, findPregnancyEndDate } from '../episodes';
import type { BaseRecord, CollectionName, Episode, JsonObject } from '../records';

/** The sections of a chart export in print order, with the collections that each one prints. */
export const SECTION_COLLECTIONS = {
  demographics: ['clients', 'coverages'],
  history: ['healthHistories', 'allergies', 'medications'],
  priorPregnancies: ['priorPregnancies'],
  pregnancies: ['episodes'],
  births: [
    'labors',
    'laborEntries',
    'postpartumRecords',
    'newborns',
    'newbornChecklistItems',
    'transfers',
    'hospitalOutcomes',
  ],
  visits: ['visits', 'visitDoses', 'careNotes', 'criticalEvents'],
  labs: ['labOrders', 'labReports', 'labResults'],
  billing: ['charges', 'payments', 'claims'],
  other: [],
  confidential: ['confidentialHistories'],
  messages: ['messages'],
  reminders: ['reminders'],
  documents: ['signedDocuments', 'attachments'],
} as const satisfies Record<string, readonly CollectionName[]>;

export type ChartSection = keyof typeof SECTION_COLLECTIONS;

export const CHART_SECTIONS = Object.keys(SECTION_COLLECTIONS) as ChartSection[];

/** Left out unless selected. Their collections are not part of a `Chart`. */
export const OPT_IN_SECTIONS: readonly ChartSection[] = ['confidential', 'messages', 'reminders'];

/** Addenda print with their records. A request to sign is a task, not part of the record. */
const PLACED_COLLECTIONS = new Set<string>([
  ...Object.values(SECTION_COLLECTIONS).flat(),
  'addenda',
  'documentRequests',
]);

/** The chart's collections that no section names. They print from their field lists. */
export function listOtherCollections(chart: Chart): CollectionName[] {
  return (Object.keys(chart.records) as CollectionName[]).filter(
    name => !PLACED_COLLECTIONS.has(name),
  );
}

/** Whether the section has anything to print. A history that is not recorded is stated as such. */
export function hasSectionContent(chart: Chart, section: ChartSection): boolean {
  switch (section) {
    case 'history':
      return true;
    case 'priorPregnancies':
      return listRecords(chart, section).length > 0 || chart.client.hasNoPriorPregnancies === true;
    case 'visits':
      return (
        listRecords(chart, 'visits').some(visit => !isInFlowsheet(chart, visit)) ||
        listRecords(chart, 'careNotes').length + listRecords(chart, 'criticalEvents').length > 0
      );
    case 'other':
      return listOtherCollections(chart).length > 0;
    default:
      return SECTION_COLLECTIONS[section].some(name => listRecords(chart, name).length > 0);
  }
}

export function isInFlowsheet(
  chart: Chart,
  visit: { kind: string; episodeId?: string | null },
): boolean {
  return (
    visit.kind === 'prenatal' &&
    listRecords(chart, 'episodes').some(episode => episode.id === visit.episodeId)
  );
}

/** For a record without an episode: the paths whose date places it in one, before `createdAt`. */
const DATE_PATHS: Partial<Record<CollectionName, readonly string[]>> = {
  visits: ['date'],
  careNotes: ['at'],
  criticalEvents: ['at'],
  labOrders: ['orderedAt'],
  labReports: ['collectedAt', 'receivedAt'],
  signedDocuments: ['completedAt'],
  attachments: [],
  messages: ['at'],
  reminders: ['dueAt'],
  charges: ['serviceDate'],
  payments: ['at'],
  claims: [],
};

/**
 * The records of `episode`, those dated from its first day to the end of its postpartum period,
 * and those that have no date, such as the history.
 */
export function filterChartToEpisode(chart: Chart, episode: Episode, timezone: string): Chart {
  const toDate = (value: string): CalendarDate =>
    value.includes('T') ? toCalendarDate(value, timezone) : value;
  const start = episode.edd ? addDays(episode.edd, -TERM_DAYS) : toDate(episode.createdAt);
  const lastDay = findPregnancyEndDate(chart, episode, timezone) ?? episode.edd ?? start;
  const end = isEpisodeActive(episode) ? null : addDays(lastDay, POSTPARTUM_DAYS);

  function isKept(collection: CollectionName, record: BaseRecord & JsonObject): boolean {
    const episodeId = collection === 'episodes' ? record.id : record.episodeId;
    const datePaths = DATE_PATHS[collection];
    if (episodeId || !datePaths) {
      return !episodeId || episodeId === episode.id;
    }
    const date = toDate(
      String(datePaths.map(path => record[path]).find(Boolean) ?? record.createdAt),
    );
    return date >= start && (end === null || date <= end);
  }

  const entries = Object.entries(chart.records).map(([collection, records]) => [
    collection,
    (records as (BaseRecord & JsonObject)[]).filter(record =>
      isKept(collection as CollectionName, record),
    ),
  ]);
  return { client: chart.client, records: Object.fromEntries(entries) as ChartRecords };
}
