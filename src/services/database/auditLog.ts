import type { Instant } from '../../domain/dates';
import { getFullName } from '../../domain/names';
import type { AuditEvent } from '../../domain/records';
import { processInChunks } from '../chunks';
import { SYNC_KEYS } from '../sync/context';
import { IS_AUDITED_ITEM, convertItemToEntry, type AuditEntry } from './audit';
import type { SqlReader } from './Database';
import { readLocalState } from './localState';
import { readOutboxItems } from './outbox';

/** Records are pulled before their events, so a smaller lag is part of every sync. */
const MAX_AUDIT_LAG = 1000;
const NEWEST_FIRST = 'ORDER BY at DESC, version DESC';
const NO_LIMIT = -1;

export interface AuditFilter {
  clientId?: string;
  userId?: string;
  deviceId?: string;
  /** Inclusive. */
  from?: Instant;
  /** Exclusive. */
  until?: Instant;
}

export interface AuditLogRequest {
  filter: AuditFilter;
  /** The device that the outbox belongs to. */
  localDeviceId: string;
  limit: number;
}

function buildClause(conditions: [string, string | undefined][]): [string, string[]] {
  const active = conditions.filter((pair): pair is [string, string] => pair[1] !== undefined);
  return [['1', ...active.map(([sql]) => sql)].join(' AND '), active.map(([, value]) => value)];
}

function buildEventSource(filter: AuditFilter): [string, string[]] {
  const [clause, parameters] = buildClause([
    ['client_id = ?', filter.clientId],
    ["document ->> 'userId' = ?", filter.userId],
    ["document ->> 'deviceId' = ?", filter.deviceId],
    ['at >= ?', filter.from],
    ['at < ?', filter.until],
  ]);
  // One client has far fewer events than one user, which the planner cannot know.
  const index = filter.clientId ? 'INDEXED BY audit_events_by_client' : '';
  return [`audit_events ${index} WHERE ${clause}`, parameters];
}

async function readUnsyncedEntries(
  reader: SqlReader,
  { filter, localDeviceId, limit }: AuditLogRequest,
): Promise<AuditEntry[]> {
  if (filter.deviceId && filter.deviceId !== localDeviceId) {
    return [];
  }
  const [clause, parameters] = buildClause([
    ['client_id = ?', filter.clientId],
    ['author_id = ?', filter.userId],
    ['created_at >= ?', filter.from],
    ['created_at < ?', filter.until],
  ]);
  const items = await readOutboxItems(
    reader,
    `sequence IN (SELECT sequence FROM outbox WHERE state IN ('pending', 'failed', 'discarded')
       AND ${IS_AUDITED_ITEM} AND ${clause} ORDER BY sequence DESC LIMIT ?) ORDER BY sequence DESC`,
    [...parameters, limit],
  );
  return items.map(item => convertItemToEntry(item, localDeviceId));
}

function parseEvent(row: { document: string }): AuditEvent {
  return JSON.parse(row.document);
}

function mergeEntries(unsyncedEntries: AuditEntry[], events: AuditEvent[]): AuditEntry[] {
  if (unsyncedEntries.length === 0) {
    return events;
  }
  const eventIds = new Set(events.map(event => event.id));
  return [...unsyncedEntries.filter(entry => !eventIds.has(entry.id)), ...events].sort(
    (first, second) => Number(first.at < second.at) - Number(first.at > second.at),
  );
}

/** The newest `limit` matching events and unsynced items, by the time that they happened. */
export async function readAuditLog(
  reader: SqlReader,
  request: AuditLogRequest,
): Promise<AuditEntry[]> {
  const unsyncedEntries = await readUnsyncedEntries(reader, request);
  const [source, parameters] = buildEventSource(request.filter);
  const rows = await reader.query<{ document: string }>(
    `SELECT document FROM ${source} ${NEWEST_FIRST} LIMIT ?`,
    [...parameters, request.limit],
  );
  return mergeEntries(unsyncedEntries, rows.map(parseEvent)).slice(0, request.limit);
}

/** `readAuditLog` without a limit. It reads in chunks, between which other queries run. */
export async function readWholeAuditLog(
  reader: SqlReader,
  request: Omit<AuditLogRequest, 'limit'>,
): Promise<AuditEntry[]> {
  const unsyncedEntries = await readUnsyncedEntries(reader, { ...request, limit: NO_LIMIT });
  const [source, parameters] = buildEventSource(request.filter);
  const [{ versions }] = await reader.query<{ versions: string }>(
    `SELECT json_group_array(version) AS versions FROM (SELECT version FROM ${source} ${NEWEST_FIRST})`,
    parameters,
  );
  const chunks = await processInChunks(JSON.parse(versions), async chunk => {
    const rows = await reader.query<{ document: string }>(
      `SELECT document FROM json_each(?) AS item CROSS JOIN audit_events ON version = item.value
       ORDER BY item.key`,
      [JSON.stringify(chunk)],
    );
    return rows.map(parseEvent);
  });
  return mergeEntries(unsyncedEntries, chunks.flat());
}

export async function countAuditEvents(reader: SqlReader, filter: AuditFilter): Promise<number> {
  const [source, parameters] = buildEventSource(filter);
  const [row] = await reader.query<{ total: number }>(
    `SELECT count(*) AS total FROM ${source}`,
    parameters,
  );
  return row.total;
}

/** True while a new device is still pulling the practice's history. */
export async function isAuditLogPartial(reader: SqlReader): Promise<boolean> {
  const recordCursor = (await readLocalState<number>(reader, SYNC_KEYS.recordCursor)) ?? 0;
  const auditCursor = (await readLocalState<number>(reader, SYNC_KEYS.auditCursor)) ?? 0;
  return recordCursor - auditCursor > MAX_AUDIT_LAG;
}

/** The names of clients, users and devices by id. Deleted clients keep their names in the log. */
export async function readAuditNames(
  reader: SqlReader,
  ids: readonly (string | null)[],
): Promise<Map<string, string>> {
  const rows = await reader.query<{ id: string; firstName: string | null; lastName: string }>(
    `SELECT id, document ->> 'firstName' AS firstName,
       coalesce(document ->> 'lastName', document ->> 'name', document ->> 'label') AS lastName
     FROM records WHERE collection IN ('clients', 'users', 'devices')
       AND id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify([...new Set(ids)])],
  );
  return new Map(rows.map(row => [row.id, getFullName(row)]));
}
