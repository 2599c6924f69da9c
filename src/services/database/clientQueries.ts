import { addDays, type CalendarDate } from '../../domain/dates';
import type { Client, Episode } from '../../domain/records';
import { isLikelyDuplicate, normalizeText, parseSearchTerms } from '../../domain/search';
import type { SqlReader } from './Database';
import { countRecords, parseRecord, type DocumentRow } from './recordQueries';

export const DUE_SOON_DAYS = 30;

export type ClientFilter = 'all' | Client['type'] | 'inactive' | 'dueSoon' | 'toSignOff';

export interface ClientListEntry {
  client: Client;
  activeEpisode: Episode | null;
}

export interface ClientListRequest {
  query: string;
  filter: ClientFilter;
  today: CalendarDate;
  limit: number;
}

export interface ClientStatistics {
  hasClients: boolean;
  pregnantCount: number;
  dueSoonCount: number;
  toSignOffCount: number;
}

function buildFilterCondition(
  { filter, today }: ClientListRequest,
  isSearching: boolean,
): [string, string[]] {
  switch (filter) {
    case 'all':
      return [isSearching ? 'true' : "status != 'inactive'", []];
    case 'dueSoon':
      return [
        `id IN (SELECT client_id FROM records WHERE collection = 'episodes' AND status = 'active'
           AND is_deleted = 0 AND sort_key <= ? AND document ->> 'edd' IS NOT NULL)`,
        [addDays(today, DUE_SOON_DAYS)],
      ];
    case 'toSignOff':
      return [
        "id IN (SELECT client_id FROM records WHERE collection = 'visits' AND status = 'draft' AND is_deleted = 0)",
        [],
      ];
    default:
      return ['status = ?', [filter]];
  }
}

/** Clients by last name. A search also finds inactive clients. */
export async function readClientList(
  reader: SqlReader,
  request: ClientListRequest,
): Promise<ClientListEntry[]> {
  const terms = parseSearchTerms(request.query);
  const [condition, parameters] = buildFilterCondition(request, terms.length > 0);
  const rows = await reader.query<DocumentRow & { episode: string | null }>(
    `SELECT document, sync_state,
       (SELECT document FROM records AS episode INDEXED BY records_by_client
        WHERE episode.client_id = client.id AND episode.collection = 'episodes'
          AND episode.status = 'active' AND episode.is_deleted = 0
        ORDER BY episode.sort_key DESC LIMIT 1) AS episode
     FROM records AS client INDEXED BY records_by_search_text
     WHERE collection = 'clients' AND is_deleted = 0 AND search_text IS NOT NULL AND ${condition}
       ${terms.map(() => 'AND instr(search_text, ?)').join(' ')}
     ORDER BY sort_key LIMIT ?`,
    [...parameters, ...terms, request.limit],
  );
  return rows.map(row => ({
    client: parseRecord<'clients'>(row),
    activeEpisode: JSON.parse(row.episode ?? 'null'),
  }));
}

export async function readClientStatistics(
  reader: SqlReader,
  today: CalendarDate,
): Promise<ClientStatistics> {
  const [row] = await reader.query<{ hasClients: number; dueSoonCount: number }>(
    `SELECT EXISTS (SELECT 1 FROM records WHERE collection = 'clients' AND is_deleted = 0) AS hasClients,
       (SELECT count(*) FROM records WHERE collection = 'episodes' AND status = 'active'
          AND is_deleted = 0 AND sort_key <= ? AND document ->> 'edd' IS NOT NULL) AS dueSoonCount`,
    [addDays(today, DUE_SOON_DAYS)],
  );
  return {
    hasClients: row.hasClients === 1,
    dueSoonCount: row.dueSoonCount,
    pregnantCount: await countRecords(reader, 'episodes', { statuses: ['active'] }),
    toSignOffCount: await countRecords(reader, 'visits', { statuses: ['draft'] }),
  };
}

export async function findDuplicateClients(
  reader: SqlReader,
  candidate: Pick<Client, 'firstName' | 'lastName' | 'dob'>,
): Promise<Client[]> {
  const lastName = normalizeText(candidate.lastName);
  const rows = await reader.query<DocumentRow>(
    `SELECT document, sync_state FROM records INDEXED BY records_by_search_text
     WHERE collection = 'clients' AND is_deleted = 0 AND search_text IS NOT NULL
       AND sort_key >= ? AND sort_key < ?`,
    [lastName, `${lastName}!`],
  );
  return rows.map(parseRecord<'clients'>).filter(client => isLikelyDuplicate(client, candidate));
}
