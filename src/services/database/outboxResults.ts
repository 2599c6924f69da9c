import { DAY_MS, toInstant } from '../../domain/dates';
import { flattenDocument } from '../../domain/paths';
import type { RecordKey } from '../../domain/records';
import type { Transaction } from './Database';
import {
  IS_UNACKNOWLEDGED,
  OUTBOX_TOPIC,
  QUEUED_TOPIC,
  readOutboxItems,
  readUnacknowledgedItems,
  type OutboxItem,
} from './outbox';
import { applyItem, projectRecords, type ServerCopy } from './projection';
import { formatRecordKey, readRecordRows } from './recordRows';

const ACKNOWLEDGED_RETENTION_MS = 90 * DAY_MS;

export interface ItemResult {
  item: OutboxItem;
  /** Absent when the server accepted the item. */
  error?: { code: string; field?: string | null };
}

/** Marks items acknowledged or failed, and refreshes their records. */
export async function storeItemResults(
  transaction: Transaction,
  allResults: readonly ItemResult[],
  nowMs: number,
): Promise<void> {
  // An automatic retry that fails for the same reason changes nothing.
  const results = allResults.filter(({ item, error }) => !error || item.errorCode !== error.code);
  if (results.length === 0) {
    return;
  }
  await transaction.query(
    `UPDATE outbox SET state = iif(result.value ->> 1 IS NULL, 'acknowledged', 'failed'),
       error_code = result.value ->> 1, error_field = result.value ->> 2,
       acknowledged_at = iif(result.value ->> 1 IS NULL, ?, NULL)
     FROM json_each(?) AS result
     WHERE outbox.sequence = result.value ->> 0
       AND (outbox.state != 'discarded' OR result.value ->> 1 IS NULL)`,
    [
      toInstant(nowMs),
      JSON.stringify(results.map(({ item, error }) => [item.sequence, error?.code, error?.field])),
    ],
  );
  transaction.markChanged(OUTBOX_TOPIC);
  const syncedKeys = await markRecordsSynced(
    transaction,
    results.map(result => result.item),
  );
  const remaining = results.filter(({ item }) => !syncedKeys.has(formatRecordKey(item)));
  const acknowledgedItems = remaining.filter(result => !result.error).map(result => result.item);
  await supersedeEarlierItems(transaction, acknowledgedItems);
  await refreshRecords(
    transaction,
    remaining.map(result => result.item),
    acknowledgedItems,
  );
}

/**
 * A pending record already shows all its items, so it needs no new projection once the last is
 * acknowledged. Returns the `formatRecordKey` of each such record.
 */
async function markRecordsSynced(
  transaction: Transaction,
  keys: readonly RecordKey[],
): Promise<Set<string>> {
  const rows = await transaction.query<RecordKey>(
    `UPDATE records SET sync_state = 'synced', server_document = NULL
     WHERE (collection, id) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))
       AND sync_state = 'pending'
       AND NOT EXISTS (SELECT 1 FROM outbox WHERE record_id = records.id AND +${IS_UNACKNOWLEDGED})
     RETURNING collection, id AS recordId`,
    [JSON.stringify(keys.map(key => [key.collection, key.recordId]))],
  );
  transaction.markChanged(...new Set(rows.map(row => row.collection)));
  return new Set(rows.map(formatRecordKey));
}

async function supersedeEarlierItems(
  transaction: Transaction,
  acknowledgedItems: readonly OutboxItem[],
): Promise<void> {
  for (const earlier of await readUnacknowledgedItems(transaction, acknowledgedItems)) {
    const paths = acknowledgedItems
      .filter(
        item =>
          formatRecordKey(item) === formatRecordKey(earlier) && item.sequence > earlier.sequence,
      )
      .flatMap(item => Object.keys(flattenDocument(item.payload)));
    if (paths.length > 0) {
      await transaction.query('UPDATE outbox SET superseded_paths = ? WHERE sequence = ?', [
        JSON.stringify([...new Set([...earlier.supersededPaths, ...paths])]),
        earlier.sequence,
      ]);
    }
  }
}

/** Acknowledged items join the server copy, which the next pull replaces with the real one. */
async function refreshRecords(
  transaction: Transaction,
  items: readonly OutboxItem[],
  acknowledgedItems: readonly OutboxItem[] = [],
): Promise<void> {
  const mutationItems = items.filter(item => item.op !== 'command');
  const rows = await readRecordRows(transaction, mutationItems);
  const copies = new Map<string, ServerCopy>();
  for (const { collection, recordId } of mutationItems) {
    const key = formatRecordKey({ collection, recordId });
    copies.set(key, {
      collection,
      recordId,
      serverDocument: rows.get(key)?.serverDocument ?? null,
    });
  }
  for (const item of acknowledgedItems) {
    const copy = copies.get(formatRecordKey(item));
    if (copy) {
      copy.serverDocument = applyItem(copy.serverDocument, item);
    }
  }
  await projectRecords(transaction, [...copies.values()]);
}

async function moveItems(
  transaction: Transaction,
  items: readonly OutboxItem[],
  state: 'pending' | 'discarded',
): Promise<void> {
  await transaction.query(
    `UPDATE outbox SET state = ?, error_code = NULL, error_field = NULL
     WHERE sequence IN (SELECT value FROM json_each(?)) AND ${IS_UNACKNOWLEDGED}`,
    [state, JSON.stringify(items.map(item => item.sequence))],
  );
  transaction.markChanged(OUTBOX_TOPIC, QUEUED_TOPIC);
  await refreshRecords(transaction, items);
}

export function retryItems(transaction: Transaction, items: readonly OutboxItem[]): Promise<void> {
  return moveItems(transaction, items, 'pending');
}

export function discardItems(
  transaction: Transaction,
  items: readonly OutboxItem[],
): Promise<void> {
  return moveItems(transaction, items, 'discarded');
}

/** The unacknowledged items that cannot apply without the record that `item` creates. */
export async function findDependentItems(
  transaction: Transaction,
  item: OutboxItem,
): Promise<OutboxItem[]> {
  const row = (await readRecordRows(transaction, [item])).get(formatRecordKey(item));
  const laterItems = await readOutboxItems(
    transaction,
    `${IS_UNACKNOWLEDGED} AND sequence > ? ORDER BY sequence`,
    [item.sequence],
  );
  const isCreatedAgain = laterItems.some(later => later.isNew && later.recordId === item.recordId);
  if (!item.isNew || row?.serverDocument || isCreatedAgain) {
    return [];
  }
  const missingIds = new Set<unknown>([item.recordId]);
  return laterItems.filter(later => {
    const isDependent = [later.recordId, ...Object.values(later.payload)].some(value =>
      missingIds.has(value),
    );
    if (isDependent && later.isNew) {
      missingIds.add(later.recordId);
    }
    return isDependent;
  });
}

export async function pruneAcknowledgedItems(
  transaction: Transaction,
  nowMs: number,
): Promise<void> {
  await transaction.query(
    "DELETE FROM outbox WHERE state = 'acknowledged' AND acknowledged_at < ?",
    [toInstant(nowMs - ACKNOWLEDGED_RETENTION_MS)],
  );
}
