import type { ChartRecords } from '../../domain/chart';
import { HOUR_MS, addDays, toCalendarDate, type Instant } from '../../domain/dates';
import { POSTPARTUM_DAYS } from '../../domain/episodes';
import type { Client, CollectionName } from '../../domain/records';
import {
  listSuggestedItems,
  toStoredItem,
  type ScheduleOptions,
} from '../../domain/reminders/items';
import { suggestCriticalAssignment } from '../../domain/reminders/followUp';
import { SCHEDULE_ANALYTES } from '../../domain/reminders/prenatal';
import { RH_OUTCOME_RULES } from '../../domain/reminders/rhImmuneGlobulin';
import type { ReminderItem, StoredReminder } from '../../domain/reminders/types';
import type { SqlReader } from './Database';
import { parseRecord, readRecords, type DocumentRow } from './recordQueries';

const SCHEDULE_COLLECTIONS: readonly CollectionName[] = [
  'clients',
  'episodes',
  'visits',
  'visitDoses',
  'newborns',
  'newbornChecklistItems',
  'laborEntries',
  'labOrders',
  'labReports',
  'labResults',
  'attachments',
  'documentRequests',
  'signedDocuments',
  'reminders',
];

export const REMINDER_TOPICS = [
  ...SCHEDULE_COLLECTIONS,
  'addenda',
  'documentTemplates',
  'reviewItems',
];

type ScheduleRow = DocumentRow & { client_id: string; collection: CollectionName };

interface ItemCache {
  sharedInput: string;
  clients: Map<string, { input: string; items: ReminderItem[] }>;
}

/** By database, so that a cache ends with its workspace. */
const ITEM_CACHES = new WeakMap<SqlReader, ItemCache>();

/** How long an unsigned request keeps a client who is not pregnant in the schedule. */
const REQUEST_LIFETIME_DAYS = 180;

/**
 * The clients who can have a suggestion: a superset, which leaves out the years of finished care.
 * An ended pregnancy stays in while its Rh immune globulin is unresolved.
 */
async function readScheduledClientIds(reader: SqlReader, today: string): Promise<string[]> {
  const rows = await reader.query<{ client_id: string }>(
    `WITH pregnancies AS MATERIALIZED (
       SELECT id, client_id, status, document ->> 'createdAt' AS created_at,
         coalesce(document ->> 'outcomeDate', sort_key) AS ended_on
       FROM records WHERE collection = 'episodes' AND is_deleted = 0
     )
     SELECT client_id FROM pregnancies
     WHERE status = 'active' OR ended_on >= ? OR (
       date(ended_on, '+5 days') >= created_at
       AND (SELECT coalesce(document ->> 'bloodType', '') FROM records
            WHERE collection = 'clients' AND id = pregnancies.client_id) NOT LIKE '%+'
       AND NOT EXISTS (
         SELECT 1 FROM records INDEXED BY records_by_client
         WHERE client_id = pregnancies.client_id AND is_deleted = 0
           AND collection IN ('reminders', 'visitDoses', 'laborEntries')
           AND CASE collection
             WHEN 'reminders' THEN status = 'done' AND document ->> 'sourceId' = pregnancies.id
               AND document ->> 'rule' IN (SELECT value FROM json_each(?))
             ELSE sort_key >= ended_on
               AND coalesce(document ->> 'drug', document ->> '$.details.drug') LIKE 'rh%globulin'
           END
       )
     )
     UNION SELECT client_id FROM records
       WHERE collection = 'labOrders' AND status = 'ordered' AND is_deleted = 0
     UNION SELECT client_id FROM records
       WHERE collection = 'labReports' AND status = 'unreviewed' AND is_deleted = 0
     UNION SELECT client_id FROM records
       WHERE collection = 'documentRequests' AND is_deleted = 0 AND sort_key >= ?`,
    [
      // The birth can be some weeks after the outcome date of a transfer.
      addDays(today, -2 * POSTPARTUM_DAYS),
      JSON.stringify(RH_OUTCOME_RULES),
      addDays(today, -REQUEST_LIFETIME_DAYS),
    ],
  );
  return rows.map(row => row.client_id);
}

/** By client, only the records that the schedule reads. */
async function readScheduleRows(
  reader: SqlReader,
  clientIds: readonly string[],
): Promise<Record<string, ScheduleRow[]>> {
  const rows = await reader.query<ScheduleRow>(
    `WITH own AS MATERIALIZED (
       SELECT client_id, id, collection, sort_key, document, sync_state
       FROM records INDEXED BY records_by_client
       WHERE client_id IN (SELECT value FROM json_each(?)) AND client_id IS NOT NULL
         AND collection IN (SELECT value FROM json_each(?)) AND is_deleted = 0
         AND CASE collection
           WHEN 'laborEntries' THEN document ->> '$.details.drug' IS NOT NULL
           WHEN 'labReports' THEN status = 'unreviewed'
           WHEN 'labResults' THEN status IN (SELECT value FROM json_each(?))
           ELSE 1
         END
     )
     SELECT * FROM own
     UNION ALL
     SELECT own.client_id, child.id, child.collection, child.sort_key, child.document, child.sync_state
     FROM own CROSS JOIN records AS child INDEXED BY records_by_parent ON child.parent_id = own.id
     WHERE child.collection = 'addenda' AND child.is_deleted = 0
     ORDER BY sort_key, id`,
    [clientIds, SCHEDULE_COLLECTIONS, SCHEDULE_ANALYTES].map(values => JSON.stringify(values)),
  );
  const rowsByClient: Record<string, ScheduleRow[]> = {};
  for (const row of rows) {
    (rowsByClient[row.client_id] ??= []).push(row);
  }
  return rowsByClient;
}

function computeItems(rows: readonly ScheduleRow[], options: ScheduleOptions): ReminderItem[] {
  const lists: Record<string, unknown[]> = {};
  for (const row of rows) {
    (lists[row.collection] ??= []).push(parseRecord(row));
  }
  const records = lists as ChartRecords;
  return records.clients
    ? listSuggestedItems({ client: records.clients[0], records }, options)
    : [];
}

/** Every save reruns this, so only the clients whose inputs changed are computed again. */
async function readSuggestedItems(
  reader: SqlReader,
  options: ScheduleOptions,
): Promise<ReminderItem[]> {
  const clientIds = await readScheduledClientIds(
    reader,
    toCalendarDate(options.now, options.timezone),
  );
  const sharedInput = JSON.stringify({
    ...options,
    now: Math.floor(Date.parse(options.now) / HOUR_MS),
  });
  const previous = ITEM_CACHES.get(reader);
  const cache: ItemCache = { sharedInput, clients: new Map() };
  for (const [clientId, rows] of Object.entries(await readScheduleRows(reader, clientIds))) {
    const input = rows.map(row => row.sync_state + row.document).join();
    const cached =
      previous?.sharedInput === sharedInput ? previous.clients.get(clientId) : undefined;
    cache.clients.set(
      clientId,
      cached?.input === input ? cached : { input, items: computeItems(rows, options) },
    );
  }
  ITEM_CACHES.set(reader, cache);
  return [...cache.clients.values()].flatMap(entry => entry.items);
}

async function attachClients(
  reader: SqlReader,
  reminders: readonly StoredReminder[],
): Promise<ReminderItem[]> {
  const rows = await reader.query<DocumentRow>(
    `SELECT document, sync_state FROM records
     WHERE collection = 'clients' AND id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(reminders.map(reminder => reminder.clientId))],
  );
  const clients = new Map<unknown, Client>(
    rows.map(parseRecord<'clients'>).map(client => [client.id, client]),
  );
  return reminders.map(reminder => toStoredItem(reminder, clients.get(reminder.clientId) ?? null));
}

async function readUnassignedCriticalItems(reader: SqlReader): Promise<ReminderItem[]> {
  const rows = await reader.query<DocumentRow & { item_id: string }>(
    `SELECT report.document, report.sync_state, item.id AS item_id FROM records AS report
     CROSS JOIN records AS item INDEXED BY records_by_parent ON item.parent_id = report.id
     WHERE report.collection = 'labReports' AND report.status = 'unassigned'
       AND report.is_deleted = 0 AND report.document ->> 'severity' = 'critical'
       AND item.collection = 'reviewItems' AND item.document ->> 'status' = 'open'`,
  );
  return rows.map(row => {
    const suggestion = suggestCriticalAssignment(parseRecord<'labReports'>(row), row.item_id);
    return {
      id: row.item_id,
      kind: suggestion.kind,
      dueAt: suggestion.dueAt,
      client: null,
      suggestion,
    };
  });
}

export async function readOpenReminders(
  reader: SqlReader,
  now: Instant,
  timezone: string,
): Promise<ReminderItem[]> {
  const templates = await readRecords(reader, 'documentTemplates', { statuses: ['active'] });
  const added = await readRecords(reader, 'reminders', { statuses: ['open'] });
  return [
    ...(await readSuggestedItems(reader, { now, timezone, templates })),
    ...(await readUnassignedCriticalItems(reader)),
    ...(await attachClients(reader, added)),
  ];
}

/** Most recently completed first. */
export async function readDoneReminders(reader: SqlReader, limit: number): Promise<ReminderItem[]> {
  const filter = { statuses: ['done'], isDescending: true, limit };
  return attachClients(reader, await readRecords(reader, 'reminders', filter));
}
