import type { Chart, ChartRecords } from '../../domain/chart';
import { COLLECTIONS } from '../../domain/collections/registry';
import type { CollectionName, RecordOf, SyncState } from '../../domain/records';
import type { SqlValue } from '../platform/types';
import type { SqlReader } from './Database';

export interface DocumentRow {
  document: string;
  sync_state: SyncState;
}

export interface RecordFilter {
  clientId?: string;
  parentId?: string;
  statuses?: readonly string[];
  /** Inclusive bounds on the sort key. */
  from?: string;
  to?: string;
  isDescending?: boolean;
  limit?: number;
  offset?: number;
}

export function parseRecord<Name extends CollectionName>(row: DocumentRow): RecordOf<Name> {
  const record = JSON.parse(row.document);
  record.syncState = row.sync_state;
  return record;
}

/** Null when the record is unknown or deleted. */
export async function readRecord<Name extends CollectionName>(
  reader: SqlReader,
  collection: Name,
  recordId: string,
): Promise<RecordOf<Name> | null> {
  const [row] = await reader.query<DocumentRow>(
    'SELECT document, sync_state FROM records WHERE collection = ? AND id = ? AND is_deleted = 0',
    [collection, recordId],
  );
  return row ? parseRecord<Name>(row) : null;
}

function buildSource(collection: CollectionName, filter: RecordFilter): [string, SqlValue[]] {
  const conditions: [string, string | undefined][] = [
    ['collection = ?', collection],
    ['client_id = ?', filter.clientId],
    ['parent_id = ?', filter.parentId],
    [
      'status IN (SELECT value FROM json_each(?))',
      filter.statuses && JSON.stringify(filter.statuses),
    ],
    ['sort_key >= ?', filter.from],
    ['sort_key <= ?', filter.to],
  ];
  const active = conditions.filter(
    (condition): condition is [string, string] => condition[1] !== undefined,
  );
  return [
    `records WHERE is_deleted = 0 AND ${active.map(([sql]) => sql).join(' AND ')}`,
    active.map(([, value]) => value),
  ];
}

/** Live records in the order of their sort key. */
export async function readRecords<Name extends CollectionName>(
  reader: SqlReader,
  collection: Name,
  filter: RecordFilter = {},
): Promise<RecordOf<Name>[]> {
  const [source, parameters] = buildSource(collection, filter);
  const direction = filter.isDescending ? 'DESC' : 'ASC';
  const rows = await reader.query<DocumentRow>(
    `SELECT document, sync_state FROM ${source}
     ORDER BY sort_key ${direction}, id ${direction} LIMIT ? OFFSET ?`,
    [...parameters, filter.limit ?? -1, filter.offset ?? 0],
  );
  return rows.map(parseRecord<Name>);
}

export async function countRecords(
  reader: SqlReader,
  collection: CollectionName,
  filter: RecordFilter = {},
): Promise<number> {
  const [source, parameters] = buildSource(collection, filter);
  const [row] = await reader.query<{ total: number }>(
    `SELECT count(*) AS total FROM ${source}`,
    parameters,
  );
  return row.total;
}

export const CHART_COLLECTIONS = COLLECTIONS.filter(definition => !definition.isPaged).map(
  ({ name }) => name,
);

/** The client's records, and the records that name one of them as parent without a client. */
export async function readChart(reader: SqlReader, clientId: string): Promise<Chart | null> {
  const rows = await reader.query<DocumentRow & { collection: CollectionName }>(
    `WITH own AS MATERIALIZED (
       SELECT id, collection, sort_key, document, sync_state FROM records INDEXED BY records_by_client
       WHERE client_id = ? AND is_deleted = 0 AND collection IN (SELECT value FROM json_each(?))
     )
     SELECT * FROM own
     UNION ALL
     SELECT child.id, child.collection, child.sort_key, child.document, child.sync_state
     FROM own CROSS JOIN records AS child ON child.parent_id = own.id
     WHERE child.client_id IS NULL AND child.is_deleted = 0
     ORDER BY sort_key, id`,
    [clientId, JSON.stringify(CHART_COLLECTIONS)],
  );
  const lists: Record<string, unknown[]> = {};
  for (const row of rows) {
    (lists[row.collection] ??= []).push(parseRecord(row));
  }
  const records = lists as ChartRecords;
  const client = records.clients?.[0];
  return client ? { client, records } : null;
}
