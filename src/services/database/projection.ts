import { applyPathValues, filterValues, flattenDocument } from '../../domain/paths';
import type { RecordKey, StoredDocument } from '../../domain/records';
import type { Transaction } from './Database';
import { readUnacknowledgedItems, type NewOutboxItem, type OutboxItem } from './outbox';
import { formatRecordKey, removeRecordRow, writeRecordRows, type RecordRow } from './recordRows';

/** Predicts the effect of `item` until the server's result is pulled. */
export function applyItem(
  document: StoredDocument | null,
  item: NewOutboxItem,
): StoredDocument | null {
  if (document?.signedOff || (!document && !item.isNew)) {
    return document;
  }
  if (document && item.op === 'delete') {
    return { ...document, deletedAt: item.createdAt };
  }
  const isSignOff = item.payload.signedOff === true;
  const isRecreation = 'deletedAt' in item.payload;
  const base: StoredDocument =
    document && !isRecreation
      ? document
      : {
          id: item.recordId,
          version: document?.version ?? 0,
          deletedAt: null,
          createdAt: item.createdAt,
          createdBy: item.authorId,
        };
  const result = applyPathValues(base, flattenDocument(item.payload));
  return isSignOff
    ? { ...result, deletedAt: null, signedAt: item.createdAt, signedBy: item.authorId }
    : result;
}

/** A failed item keeps its values on screen, but neither deletes nor locks the record. */
function reapplyItem(document: StoredDocument | null, item: OutboxItem): StoredDocument | null {
  if (item.state === 'failed' && item.op === 'delete') {
    return document;
  }
  const values = filterValues(
    flattenDocument(item.payload),
    path =>
      !item.supersededPaths.includes(path) && !(item.state === 'failed' && path === 'signedOff'),
  );
  return applyItem(document, { ...item, payload: applyPathValues({}, values) });
}

export interface ServerCopy extends RecordKey {
  serverDocument: StoredDocument | null;
}

/** Stores each record as its server copy with the unacknowledged items applied over it. */
export async function projectRecords(
  transaction: Transaction,
  copies: readonly ServerCopy[],
): Promise<void> {
  if (copies.length === 0) {
    return;
  }
  const itemsByKey = new Map<string, OutboxItem[]>();
  for (const item of await readUnacknowledgedItems(transaction, copies)) {
    const key = formatRecordKey(item);
    itemsByKey.set(key, [...(itemsByKey.get(key) ?? []), item]);
  }
  const rows: RecordRow[] = [];
  for (const copy of copies) {
    const items = itemsByKey.get(formatRecordKey(copy)) ?? [];
    const document = items.reduce(reapplyItem, copy.serverDocument);
    if (!document) {
      await removeRecordRow(transaction, copy);
      continue;
    }
    const unsyncedState = items.some(item => item.state === 'failed') ? 'failed' : 'pending';
    rows.push({
      collection: copy.collection,
      document,
      syncState: items.length === 0 ? 'synced' : unsyncedState,
      serverDocument: copy.serverDocument,
    });
  }
  await writeRecordRows(transaction, rows);
}
