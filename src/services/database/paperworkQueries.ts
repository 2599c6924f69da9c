import type { ChartRecords } from '../../domain/chart';
import {
  OUTSTANDING_COLLECTIONS,
  listOutstandingDocuments,
  type OutstandingDocument,
} from '../../domain/paperwork/outstanding';
import type { Client, CollectionName } from '../../domain/records';
import type { SqlReader } from './Database';
import { parseRecord, readRecords, type DocumentRow } from './recordQueries';

/** The collections that `readOutstandingDocuments` depends on, besides the client. */
export const OUTSTANDING_TOPICS = [...OUTSTANDING_COLLECTIONS, 'documentTemplates'] as const;

/** The outstanding documents of each of `clients`, by client id, in two queries. */
export async function readOutstandingDocuments(
  reader: SqlReader,
  clients: readonly Client[],
): Promise<Map<string, OutstandingDocument[]>> {
  const templates = await readRecords(reader, 'documentTemplates', { statuses: ['active'] });
  const rows = await reader.query<DocumentRow & { client_id: string; collection: CollectionName }>(
    `SELECT client_id, collection, document, sync_state FROM records INDEXED BY records_by_client
     WHERE client_id IN (SELECT value FROM json_each(?)) AND client_id IS NOT NULL
       AND collection IN (SELECT value FROM json_each(?)) AND is_deleted = 0
     ORDER BY sort_key, id`,
    [JSON.stringify(clients.map(({ id }) => id)), JSON.stringify(OUTSTANDING_COLLECTIONS)],
  );
  const recordsByClient: Record<string, Record<string, unknown[]>> = {};
  for (const row of rows) {
    ((recordsByClient[row.client_id] ??= {})[row.collection] ??= []).push(parseRecord(row));
  }
  return new Map(
    clients.map(client => {
      const records = (recordsByClient[client.id] ?? {}) as ChartRecords;
      return [client.id, listOutstandingDocuments({ client, records }, templates)];
    }),
  );
}

export async function isTemplateInUse(reader: SqlReader, templateId: string): Promise<boolean> {
  const rows = await reader.query(
    `SELECT 1 FROM records WHERE collection IN ('signedDocuments', 'documentRequests')
       AND is_deleted = 0 AND document ->> 'templateId' = ? LIMIT 1`,
    [templateId],
  );
  return rows.length > 0;
}
