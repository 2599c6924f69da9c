import type { ChartRecords } from '../../domain/chart';
import { addDays, toCalendarDate } from '../../domain/dates';
import { buildBirthChart, type BirthChart } from '../../domain/labor/birthChart';
import type { LaborEntry } from '../../domain/labor/types';
import type { CollectionName } from '../../domain/records';
import { isInRange, type DateRange } from '../../domain/reports/range';
import type { SqlReader } from './Database';
import { parseRecord, type DocumentRow } from './recordQueries';

const BIRTH_COLLECTIONS = [
  'labors',
  'newborns',
  'transfers',
  'hospitalOutcomes',
  'postpartumRecords',
];
export const REPORT_TOPICS = [
  'clients',
  'episodes',
  'laborEntries',
  'addenda',
  ...BIRTH_COLLECTIONS,
];

/** The kinds of labor entry that `summarizeLabor` reads. */
const SUMMARY_ENTRY_KINDS: readonly LaborEntry['kind'][] = ['stage', 'membranes', 'bloodLoss'];

export interface ReportRequest extends DateRange {
  timezone: string;
  entryKinds?: readonly LaborEntry['kind'][];
}

/**
 * A superset of the report's episodes: the bounds on a birth are a day wider than any time zone
 * needs, and a corrected birth can have moved into the range.
 */
const SELECT_CANDIDATES = `
  SELECT id, client_id FROM records WHERE collection = 'episodes' AND is_deleted = 0 AND (
    coalesce(document ->> 'outcomeDate', document ->> 'edd') BETWEEN ? AND ?
    OR id IN (
      SELECT parent_id FROM records AS newborn
      WHERE collection = 'newborns' AND is_deleted = 0 AND (
        sort_key BETWEEN ? AND ?
        OR EXISTS (SELECT 1 FROM records INDEXED BY records_by_parent
                   WHERE parent_id = newborn.id AND collection = 'addenda'))))`;

const SELECT_RECORDS = `
  WITH candidate AS MATERIALIZED (${SELECT_CANDIDATES}),
  own AS MATERIALIZED (
    SELECT client_id, id, collection, sort_key, document, sync_state
    FROM records INDEXED BY records_by_client
    WHERE client_id IN (SELECT client_id FROM candidate) AND is_deleted = 0
      AND collection IN (SELECT value FROM json_each(?))
      AND (collection != 'laborEntries' OR status IN (SELECT value FROM json_each(?)))
      AND (collection != 'episodes' OR id IN (SELECT id FROM candidate))
  )
  SELECT client_id, collection, sort_key, document, sync_state FROM own
  UNION ALL
  SELECT own.client_id, addendum.collection, addendum.sort_key, addendum.document, addendum.sync_state
  FROM own CROSS JOIN records AS addendum INDEXED BY records_by_parent ON addendum.parent_id = own.id
  WHERE addendum.collection = 'addenda' AND addendum.is_deleted = 0
  ORDER BY sort_key`;

/** The outcome date; or, for a pregnancy without one, the due date. */
function getReportDate({ episode }: BirthChart): string {
  return episode.outcomeDate ?? episode.edd ?? '';
}

/**
 * One item for each episode whose report date, or one of whose births, is in the range, oldest
 * first. Each `chart` holds only the client and her birth records.
 */
export async function readReportEpisodes(
  reader: SqlReader,
  { timezone, entryKinds = SUMMARY_ENTRY_KINDS, ...range }: ReportRequest,
): Promise<BirthChart[]> {
  const rows = await reader.query<DocumentRow & { client_id: string; collection: CollectionName }>(
    SELECT_RECORDS,
    [
      range.from,
      range.to,
      addDays(range.from, -1),
      addDays(range.to, 2),
      JSON.stringify(REPORT_TOPICS),
      JSON.stringify(entryKinds),
    ],
  );
  const listsByClient: Record<string, Record<string, unknown[]>> = {};
  for (const row of rows) {
    ((listsByClient[row.client_id] ??= {})[row.collection] ??= []).push(parseRecord(row));
  }
  return (Object.values(listsByClient) as ChartRecords[])
    .flatMap(records => {
      const client = records.clients?.[0];
      return client
        ? (records.episodes ?? []).map(episode => buildBirthChart({ client, records }, episode))
        : [];
    })
    .filter(
      birth =>
        isInRange(getReportDate(birth), range) ||
        birth.newborns.some(({ birthAt }) => isInRange(toCalendarDate(birthAt, timezone), range)),
    )
    .sort((first, second) => (getReportDate(first) < getReportDate(second) ? -1 : 1));
}
