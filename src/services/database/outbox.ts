import { ACCESS_EVENT_PATH } from '../../domain/accessEvents';
import type { PathValues } from '../../domain/paths';
import type { JsonObject, RecordKey } from '../../domain/records';
import type { SqlValue } from '../platform/types';
import type { SqlReader, Transaction } from './Database';

export const OUTBOX_TOPIC = 'outbox';
/** Changes only when an item becomes pending, which is when a sync is due. */
export const QUEUED_TOPIC = 'queued';

export type OutboxState = 'pending' | 'failed' | 'acknowledged' | 'discarded';

export interface NewOutboxItem extends RecordKey {
  id: string;
  /** For a command, `collection` is its path. */
  op: 'upsert' | 'delete' | 'command';
  clientId: string | null;
  labelKey: string | null;
  isNew: boolean;
  baseVersion: number;
  payload: JsonObject;
  /** What the payload's paths held on this device, for the audit trail of unsynced edits. */
  previousValues: PathValues;
  /** The files that must be uploaded before the item is sent. */
  fileIds?: readonly string[];
  authorId: string;
  createdAt: string;
}

export interface OutboxItem extends Omit<NewOutboxItem, 'fileIds'> {
  sequence: number;
  state: OutboxState;
  errorCode: string | null;
  errorField: string | null;
  /** Paths that a later acknowledged item wrote, which this item no longer overrides. */
  supersededPaths: string[];
}

export const IS_UNACKNOWLEDGED = "state IN ('pending', 'failed')";
/** Leaves out access events, which the user did not enter and would not expect to be waiting. */
export const IS_PENDING_WORK = `(state = 'pending' AND collection != '${ACCESS_EVENT_PATH}')`;

/** `clause` follows WHERE and holds only constant SQL; values go in `parameters`. */
export async function readOutboxItems(
  reader: SqlReader,
  clause: string,
  parameters: readonly SqlValue[] = [],
): Promise<OutboxItem[]> {
  const rows = await reader.query<{ item: string }>(
    `SELECT json_object(
       'sequence', sequence, 'id', id, 'op', op, 'collection', collection, 'recordId', record_id,
       'clientId', client_id, 'labelKey', label_key, 'isNew', json(iif(is_new, 'true', 'false')),
       'baseVersion', base_version, 'payload', json(payload),
       'previousValues', json(previous_values), 'authorId', author_id, 'createdAt', created_at,
       'state', state, 'errorCode', error_code, 'errorField', error_field,
       'supersededPaths', json(superseded_paths)
     ) AS item FROM outbox WHERE ${clause}`,
    parameters,
  );
  return rows.map(row => JSON.parse(row.item));
}

/** The pending and failed mutations of the given records, in order. */
export function readUnacknowledgedItems(
  reader: SqlReader,
  keys: readonly RecordKey[],
): Promise<OutboxItem[]> {
  return readOutboxItems(
    reader,
    `record_id IN (SELECT value FROM json_each(?)) AND +${IS_UNACKNOWLEDGED} AND op != 'command'
     ORDER BY sequence`,
    [JSON.stringify(keys.map(key => key.recordId))],
  );
}

export async function appendOutboxItems(
  transaction: Transaction,
  items: readonly NewOutboxItem[],
): Promise<void> {
  await transaction.query(
    `INSERT INTO outbox (id, op, collection, record_id, client_id, label_key, is_new, base_version,
       payload, previous_values, author_id, created_at, file_ids)
     SELECT value ->> 'id', value ->> 'op', value ->> 'collection', value ->> 'recordId',
       value ->> 'clientId', value ->> 'labelKey', value ->> 'isNew', value ->> 'baseVersion',
       value ->> 'payload', value ->> 'previousValues', value ->> 'authorId', value ->> 'createdAt',
       value ->> 'fileIds'
     FROM json_each(?) WHERE true ORDER BY key
     ON CONFLICT (id) DO NOTHING`,
    [JSON.stringify(items)],
  );
  transaction.markChanged(OUTBOX_TOPIC, QUEUED_TOPIC);
}

/** Counts items and file uploads together. */
export async function countOutboxItems(
  reader: SqlReader,
): Promise<{ pendingCount: number; failedCount: number }> {
  const [counts] = await reader.query<{ pendingCount: number; failedCount: number }>(
    `SELECT count(*) FILTER (WHERE state = 'pending') AS pendingCount,
       count(*) FILTER (WHERE state = 'failed') AS failedCount
     FROM (SELECT state FROM outbox WHERE ${IS_PENDING_WORK} OR state = 'failed'
       UNION ALL SELECT state FROM files WHERE ${IS_UNACKNOWLEDGED})`,
  );
  return counts;
}
