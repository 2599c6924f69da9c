import { COLLECTIONS } from '../../domain/collections/registry';
import { isFileReference } from '../../domain/files';
import type { SqlValue } from '../platform/types';
import type { SqlReader, Transaction } from './Database';
import { IS_UNACKNOWLEDGED, OUTBOX_TOPIC, QUEUED_TOPIC, readOutboxItems } from './outbox';
import { discardItems } from './outboxResults';

export type UploadState = 'pending' | 'failed' | 'uploaded' | 'discarded';

/** A file that was created on this device. */
export interface Upload {
  id: string;
  clientId: string | null;
  name: string;
  contentType: string;
  sha256: string;
  state: UploadState;
  /** Also set on a pending upload whose last attempt the server could not complete. */
  errorCode: string | null;
  storedAt: string;
}

/** Each `[collection, JSON path]` that holds file ids. */
const FILE_PATHS = COLLECTIONS.flatMap(({ name, fields }) =>
  fields.filter(isFileReference).map(field => [name, `$.${field.path}`]),
);

/** The collections on which `readOfflineFileIds` depends. */
export const OFFLINE_FILE_TOPICS = [...FILE_PATHS.map(([name]) => name), 'episodes', 'visits'];

/** `clause` follows WHERE and holds only constant SQL; values go in `parameters`. */
export function readUploads(
  reader: SqlReader,
  clause: string,
  parameters: readonly SqlValue[] = [],
): Promise<Upload[]> {
  return reader.query<Upload>(
    `SELECT id, client_id AS clientId, name, content_type AS contentType, sha256, state,
       error_code AS errorCode, stored_at AS storedAt
     FROM files WHERE state != 'downloaded' AND ${clause}`,
    parameters,
  );
}

export async function countUploads(
  reader: SqlReader,
): Promise<Record<'pending' | 'failed', number>> {
  const [counts] = await reader.query<Record<'pending' | 'failed', number>>(
    `SELECT count(*) FILTER (WHERE state = 'pending') AS pending,
       count(*) FILTER (WHERE state = 'failed') AS failed FROM files WHERE ${IS_UNACKNOWLEDGED}`,
  );
  return counts;
}

export async function insertUpload(
  transaction: Transaction,
  upload: Omit<Upload, 'state' | 'errorCode'> & { bytes: Uint8Array },
): Promise<void> {
  await transaction.query(
    `INSERT INTO files (id, client_id, name, content_type, sha256, state, stored_at)
     VALUES (?, ?, ?, ?, ?, 'pending', ?)`,
    [upload.id, upload.clientId, upload.name, upload.contentType, upload.sha256, upload.storedAt],
  );
  await transaction.query('INSERT INTO upload_contents (id, content) VALUES (?, ?)', [
    upload.id,
    upload.bytes,
  ]);
  transaction.markChanged(OUTBOX_TOPIC, QUEUED_TOPIC);
}

/** Null once the file has been uploaded or discarded. */
export async function readUploadContent(
  reader: SqlReader,
  fileId: string,
): Promise<Uint8Array | null> {
  const [row] = await reader.query<{ content: ArrayBuffer | Uint8Array }>(
    'SELECT content FROM upload_contents WHERE id = ?',
    [fileId],
  );
  return row ? new Uint8Array(row.content) : null;
}

export async function insertDownload(
  transaction: Transaction,
  fileId: string,
  storedAt: string,
): Promise<void> {
  await transaction.query(
    "INSERT INTO files (id, state, stored_at) VALUES (?, 'downloaded', ?) ON CONFLICT DO NOTHING",
    [fileId, storedAt],
  );
}

export async function setUploadState(
  transaction: Transaction,
  fileId: string,
  state: UploadState,
  errorCode: string | null = null,
): Promise<void> {
  await transaction.query('UPDATE files SET state = ?, error_code = ? WHERE id = ?', [
    state,
    errorCode,
    fileId,
  ]);
  if (state === 'uploaded' || state === 'discarded') {
    await transaction.query('DELETE FROM upload_contents WHERE id = ?', [fileId]);
  }
  transaction.markChanged(OUTBOX_TOPIC);
}

export async function retryUpload(transaction: Transaction, fileId: string): Promise<void> {
  await setUploadState(transaction, fileId, 'pending');
  transaction.markChanged(QUEUED_TOPIC);
}

/** Also discards the commands that wait for the file. */
export async function discardUpload(transaction: Transaction, fileId: string): Promise<void> {
  await setUploadState(transaction, fileId, 'discarded');
  const commands = await readOutboxItems(
    transaction,
    `${IS_UNACKNOWLEDGED} AND ? IN (SELECT value FROM json_each(file_ids))`,
    [fileId],
  );
  await discardItems(transaction, commands);
}

/** After a server restore: queues every file that this device uploaded and still holds. */
export async function requeueUploadedFiles(transaction: Transaction): Promise<void> {
  await transaction.query("UPDATE files SET state = 'pending' WHERE state = 'uploaded'");
  transaction.markChanged(OUTBOX_TOPIC, QUEUED_TOPIC);
}

export async function readStoredFileIds(reader: SqlReader): Promise<Set<string>> {
  const rows = await reader.query<{ id: string }>('SELECT id FROM files');
  return new Set(rows.map(row => row.id));
}

/**
 * The files that must open offline: first those of records without a client, then those of clients
 * who have an active episode, or were added or had a visit after `activeSince`.
 */
export async function readOfflineFileIds(
  reader: SqlReader,
  activeSince: string,
): Promise<string[]> {
  const rows = await reader.query<{ id: string }>(
    `WITH source AS MATERIALIZED (SELECT value ->> 0 AS name, value ->> 1 AS json_path FROM json_each(?)),
     active AS MATERIALIZED (
       SELECT client_id FROM records WHERE collection = 'episodes' AND status = 'active' AND is_deleted = 0
       UNION SELECT client_id FROM records WHERE collection = 'visits'
         AND status IN ('draft', 'signed') AND is_deleted = 0 AND sort_key >= ?
       UNION SELECT id FROM records WHERE collection = 'clients' AND is_deleted = 0
         AND document ->> 'createdAt' >= ?
     )
     SELECT file.value AS id FROM source
       CROSS JOIN records ON collection = source.name AND client_id IS NULL AND is_deleted = 0
       CROSS JOIN json_each(document, source.json_path) AS file WHERE file.type = 'text'
     UNION ALL
     SELECT file.value FROM active CROSS JOIN source
       CROSS JOIN records INDEXED BY records_by_client
         ON records.client_id = active.client_id AND collection = source.name AND is_deleted = 0
       CROSS JOIN json_each(document, source.json_path) AS file WHERE file.type = 'text'`,
    [JSON.stringify(FILE_PATHS), activeSince, activeSince],
  );
  return [...new Set(rows.map(row => row.id))];
}

/** Deletes the rows of files that the server has, that predate `storedBefore` and are not kept. */
export async function deleteExpiredFileRows(
  transaction: Transaction,
  storedBefore: string,
  keptIds: readonly string[],
): Promise<void> {
  await transaction.query(
    `DELETE FROM files WHERE state IN ('uploaded', 'downloaded') AND stored_at < ?
       AND id NOT IN (SELECT value FROM json_each(?))`,
    [storedBefore, JSON.stringify(keptIds)],
  );
}
