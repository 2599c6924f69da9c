import { ACCESS_EVENT_PATH } from '../../domain/accessEvents';
import { flattenDocument, isSameValue } from '../../domain/paths';
import type { AuditEvent } from '../../domain/records';
import type { SqlReader, Transaction } from './Database';
import { readOutboxItems, type OutboxItem, type OutboxState } from './outbox';

export const AUDIT_TOPIC = 'audit';

/** A pulled event, or an outbox item in the same shape. */
export type AuditEntry = Pick<
  AuditEvent,
  | 'id'
  | 'action'
  | 'recordType'
  | 'recordId'
  | 'clientId'
  | 'userId'
  | 'deviceId'
  | 'at'
  | 'changes'
> & { status: AuditEvent['status'] | Exclude<OutboxState, 'acknowledged'> };

/** The outbox items that become an audit event with the item's id. */
export const IS_AUDITED_ITEM = `(op != 'command' OR collection = '${ACCESS_EVENT_PATH}')`;

const UNDISMISSED_CONFLICTS = `audit_events WHERE status = 'conflict'
  AND id NOT IN (SELECT event_id FROM dismissed_conflicts)`;

export async function storeAuditEvents(
  transaction: Transaction,
  events: readonly AuditEvent[],
): Promise<void> {
  await transaction.query(
    `INSERT OR IGNORE INTO audit_events (version, id, client_id, at, status, document)
     SELECT value ->> 'version', value ->> 'id', value ->> 'clientId', value ->> 'at',
       value ->> 'status', value FROM json_each(?)`,
    [JSON.stringify(events)],
  );
  transaction.markChanged(AUDIT_TOPIC);
}

function getItemAction(item: OutboxItem): string {
  if (item.collection === ACCESS_EVENT_PATH) {
    return String(item.payload.action);
  }
  if (item.op === 'delete') {
    return 'delete';
  }
  if (item.payload.signedOff === true) {
    return 'signOff';
  }
  return item.isNew ? 'create' : 'update';
}

export function convertItemToEntry(item: OutboxItem, deviceId: string): AuditEntry {
  const { subject } = item.payload;
  const values =
    item.collection === ACCESS_EVENT_PATH ? { subject } : flattenDocument(item.payload);
  return {
    id: item.id,
    action: getItemAction(item),
    recordType: item.collection,
    recordId: item.recordId,
    clientId: item.clientId,
    userId: item.authorId,
    deviceId,
    at: item.createdAt,
    status: item.state === 'acknowledged' ? 'applied' : item.state,
    changes: Object.entries(values)
      .filter(([path, value]) => !isSameValue(item.previousValues[path], value))
      .map(([field, newValue]) => ({
        field,
        oldValue: item.previousValues[field] ?? null,
        newValue,
        applied: true,
      })),
  };
}

async function readEvents(
  reader: SqlReader,
  source: string,
  parameters: (string | number)[],
): Promise<AuditEvent[]> {
  const rows = await reader.query<{ document: string }>(
    `SELECT document FROM ${source} ORDER BY version DESC LIMIT ?`,
    parameters,
  );
  return rows.map(row => JSON.parse(row.document));
}

/** The client's unsynced changes, then her newest `limit` events. */
export async function readClientAudit(
  reader: SqlReader,
  { clientId, deviceId, limit }: { clientId: string; deviceId: string; limit: number },
): Promise<AuditEntry[]> {
  const items = await readOutboxItems(
    reader,
    `client_id = ?1 AND ${IS_AUDITED_ITEM}
     AND id NOT IN (SELECT id FROM audit_events WHERE client_id = ?1) ORDER BY sequence DESC LIMIT ?2`,
    [clientId, limit],
  );
  const events = await readEvents(reader, 'audit_events WHERE client_id = ?', [clientId, limit]);
  const itemIds = new Set(items.map(item => item.id));
  return [
    ...items.map(item => convertItemToEntry(item, deviceId)),
    ...events.filter(event => !itemIds.has(event.id)),
  ];
}

export function readConflicts(reader: SqlReader, limit: number): Promise<AuditEvent[]> {
  return readEvents(reader, UNDISMISSED_CONFLICTS, [limit]);
}

export async function countConflicts(reader: SqlReader): Promise<number> {
  const [row] = await reader.query<{ total: number }>(
    `SELECT count(*) AS total FROM ${UNDISMISSED_CONFLICTS}`,
  );
  return row.total;
}

export async function dismissConflicts(
  transaction: Transaction,
  eventIds: readonly string[],
): Promise<void> {
  await transaction.query(
    'INSERT OR IGNORE INTO dismissed_conflicts SELECT value FROM json_each(?)',
    [JSON.stringify(eventIds)],
  );
  transaction.markChanged(AUDIT_TOPIC);
}
