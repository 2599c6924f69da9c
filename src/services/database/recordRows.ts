import type { IndexValues } from '../../domain/collections/definition';
import { COLLECTIONS, findCollection } from '../../domain/collections/registry';
import type {
  CollectionName,
  RecordKey,
  RecordOf,
  StoredDocument,
  SyncState,
} from '../../domain/records';
import type { SqlReader, Transaction } from './Database';
import { readLocalState, writeLocalState } from './localState';

const REINDEX_PAGE_SIZE = 1000;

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

/** Writes all rows in one statement, because each statement crosses the native boundary. */
export async function writeRecordRows(
  transaction: Transaction,
  rows: readonly RecordRow[],
): Promise<void> {
  if (rows.length === 0) {
    return;
  }
  const values = rows.map(({ collection, document, syncState, serverDocument }) => {
    const index = getIndexValues(collection, document);
    transaction.markChanged(collection);
    return [
      collection,
      document.id,
      index.clientId,
      index.parentId,
      index.status,
      index.sortKey ?? document.createdAt ?? '',
      index.searchText,
      document.deletedAt ? 1 : 0,
      syncState,
      document,
      syncState === 'synced' ? null : serverDocument,
    ];
  });
  await transaction.query(
    `INSERT OR REPLACE INTO records (collection, id, client_id, parent_id, status, sort_key,
       search_text, is_deleted, sync_state, document, server_document)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5,
       value ->> 6, value ->> 7, value ->> 8, value ->> 9, value ->> 10 FROM json_each(?)`,
    [JSON.stringify(values)],
  );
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
