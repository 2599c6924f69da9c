import type { IndexValues } from '../../domain/collections/definition';
import { COLLECTIONS, findCollection } from '../../domain/collections/registry';
import type {
  CollectionName,
  RecordKey,
  RecordOf,
  StoredDocument,
  SyncState,
} from '../../domain/records';
import type { SqlValue } from '../platform/types';
import type { SqlReader, Transaction } from './Database';
import { readLocalState, writeLocalState } from './localState';

const REINDEX_PAGE_SIZE = 1000;
const ROWS_PER_STATEMENT = 250;

export interface RecordRow {
  collection: string;
  /** The record as screens show it: the server's copy with unacknowledged items applied. */
  document: StoredDocument;
  syncState: SyncState;
  /** The server's copy, or null when the server does not have the record. */
  serverDocument: StoredDocument | null;
}

interface RawRecordRow {
  collection: string;
  document: string;
  sync_state: SyncState;
  server_document: string | null;
}

export function formatRecordKey({ collection, recordId }: RecordKey): string {
  return `${collection}/${recordId}`;
}

export function getIndexValues(collection: string, document: StoredDocument): IndexValues {
  return (
    findCollection(collection)?.getIndexValues(document as unknown as RecordOf<CollectionName>) ??
    {}
  );
}

function parseRow(row: RawRecordRow): RecordRow {
  const document = JSON.parse(row.document);
  return {
    collection: row.collection,
    document,
    syncState: row.sync_state,
    serverDocument:
      row.sync_state === 'synced' ? document : JSON.parse(row.server_document ?? 'null'),
  };
}

/** Rows by `formatRecordKey`, including deleted records. */
export async function readRecordRows(
  reader: SqlReader,
  keys: readonly RecordKey[],
): Promise<Map<string, RecordRow>> {
  const rows = await reader.query<RawRecordRow>(
    `SELECT collection, document, sync_state, server_document FROM json_each(?) AS item
     CROSS JOIN records ON collection = item.value ->> 0 AND records.id = item.value ->> 1`,
    [JSON.stringify(keys.map(key => [key.collection, key.recordId]))],
  );
  return new Map(
    rows
      .map(parseRow)
      .map(row => [
        formatRecordKey({ collection: row.collection, recordId: row.document.id }),
        row,
      ]),
  );
}

function listColumnValues({
  collection,
  document,
  syncState,
  serverDocument,
}: RecordRow): SqlValue[] {
  const index = getIndexValues(collection, document);
  return [
    collection,
    document.id,
    index.clientId ?? null,
    index.parentId ?? null,
    index.status ?? null,
    index.sortKey ?? document.createdAt ?? '',
    index.searchText ?? null,
    document.deletedAt ? 1 : 0,
    syncState,
    JSON.stringify(document),
    syncState === 'synced' || !serverDocument ? null : JSON.stringify(serverDocument),
  ];
}

/** Writes many rows per statement, because each statement crosses the native boundary. */
export async function writeRecordRows(
  transaction: Transaction,
  rows: readonly RecordRow[],
): Promise<void> {
  transaction.markChanged(...new Set(rows.map(row => row.collection)));
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const chunk = rows.slice(start, start + ROWS_PER_STATEMENT);
    await transaction.query(
      `INSERT INTO records (collection, id, client_id, parent_id, status, sort_key, search_text,
         is_deleted, sync_state, document, server_document)
       VALUES ${chunk.map(() => '(?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)').join(', ')}
       ON CONFLICT DO UPDATE SET client_id = excluded.client_id, parent_id = excluded.parent_id,
         status = excluded.status, sort_key = excluded.sort_key, search_text = excluded.search_text,
         is_deleted = excluded.is_deleted, sync_state = excluded.sync_state,
         document = excluded.document, server_document = excluded.server_document`,
      chunk.flatMap(listColumnValues),
    );
  }
}

export async function removeRecordRow(transaction: Transaction, key: RecordKey): Promise<void> {
  await transaction.query('DELETE FROM records WHERE collection = ? AND id = ?', [
    key.collection,
    key.recordId,
  ]);
  transaction.markChanged(key.collection);
}

/** Re-indexes each collection whose rows an earlier app version stored differently. */
export async function rebuildOutdatedIndexes(transaction: Transaction): Promise<void> {
  const versions =
    (await readLocalState<Record<string, number>>(transaction, 'indexVersions')) ?? {};
  const outdated = COLLECTIONS.filter(
    ({ name, indexVersion = 1 }) => versions[name] !== indexVersion,
  );
  for (const { name, indexVersion = 1 } of outdated) {
    let rows: RecordRow[] = [];
    do {
      const rawRows = await transaction.query<RawRecordRow>(
        `SELECT collection, document, sync_state, server_document FROM records
         WHERE collection = ? AND id > ? ORDER BY id LIMIT ?`,
        [name, rows.at(-1)?.document.id ?? '', REINDEX_PAGE_SIZE],
      );
      rows = rawRows.map(parseRow);
      await writeRecordRows(transaction, rows);
    } while (rows.length === REINDEX_PAGE_SIZE);
    versions[name] = indexVersion;
  }
  if (outdated.length > 0) {
    await writeLocalState(transaction, 'indexVersions', versions);
  }
}
