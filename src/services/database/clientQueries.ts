import { addDays, type CalendarDate } from '../../domain/dates';
import type { Client, Episode } from '../../domain/records';
import { isLikelyDuplicate, normalizeText, parseSearchTerms } from '../../domain/search';
import type { SqlReader } from './Database';
import { parseRecord, type DocumentRow } from './recordQueries';

const DUE_SOON_DAYS = 30;

/** A labor that was left open does not outlast its episode. */
const SELECT_LABORING_CLIENTS = `
  SELECT labor.client_id FROM records AS labor INDEXED BY records_by_status
  CROSS JOIN records AS episode ON episode.collection = 'episodes' AND episode.id = labor.parent_id
  WHERE labor.collection = 'labors' AND labor.status = 'active' AND labor.is_deleted = 0
    AND episode.status = 'active' AND episode.is_deleted = 0`;

export const DRAFT_COLLECTIONS = ['visits', 'careNotes', 'postpartumRecords'];
const SELECT_DRAFTS = `
  SELECT client_id FROM records INDEXED BY records_by_status
  WHERE collection IN ('${DRAFT_COLLECTIONS.join("', '")}') AND status = 'draft' AND is_deleted = 0`;

export type ClientFilter =
  'all' | Client['type'] | 'inactive' | 'inLabor' | 'dueSoon' | 'toSignOff';

export interface ClientListEntry {
  client: Client;
  activeEpisode: Episode | null;
  isInLabor: boolean;
  /** The first birth of her latest open episode: an instant, or a date when no baby is charted. */
  gaveBirthAt: string | null;
}

export interface ClientListRequest {
  query: string;
  filter: ClientFilter;
  today: CalendarDate;
  limit: number;
}

export interface ClientStatistics {
  hasClients: boolean;
  inLaborCount: number;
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
      return [`id IN (${SELECT_DRAFTS})`, []];
    case 'inLabor':
      return [`id IN (${SELECT_LABORING_CLIENTS})`, []];
    default:
      return ['status = ?', [filter]];
  }
}

/** GLOB scans faster than `instr` and LIKE. Brackets make its three special characters literal. */
function buildSubstringPattern(term: string): string {
  return `*${term.replace(/[*?[]/g, '[$&]')}*`;
}

async function readClientEntries(
  reader: SqlReader,
  request: ClientListRequest,
  isInLabor: boolean,
): Promise<ClientListEntry[]> {
  const terms = parseSearchTerms(request.query);
  const [condition, parameters] = buildFilterCondition(request, terms.length > 0);
  // The unary plus makes SQLite look the few laboring clients up by id instead of scanning an index.
  const noIndex = isInLabor ? '+' : '';
  const rows = await reader.query<DocumentRow & { episode: string | null; birth: string | null }>(
    `SELECT document, sync_state,
       (SELECT document FROM records AS episode INDEXED BY records_by_client
        WHERE episode.client_id = client.id AND episode.collection = 'episodes'
          AND episode.status = 'active' AND episode.is_deleted = 0
        ORDER BY episode.sort_key DESC LIMIT 1) AS episode,
       (SELECT coalesce(
          (SELECT min(sort_key) FROM records AS newborn INDEXED BY records_by_parent
           WHERE newborn.parent_id = episode.id AND newborn.collection = 'newborns'
             AND newborn.is_deleted = 0),
          iif(episode.status = 'delivered', episode.document ->> 'outcomeDate', NULL))
        FROM records AS episode INDEXED BY records_by_client
        WHERE episode.client_id = client.id AND episode.collection = 'episodes'
          AND episode.status != 'closed' AND episode.is_deleted = 0
        ORDER BY episode.sort_key DESC LIMIT 1) AS birth
     FROM records AS client ${isInLabor ? '' : 'INDEXED BY records_by_search_text'}
     WHERE collection = 'clients' AND ${noIndex}is_deleted = 0
       ${terms.map(() => 'AND search_text GLOB ?').join(' ')} AND ${condition}
       AND id ${isInLabor ? 'IN' : 'NOT IN'} (${SELECT_LABORING_CLIENTS})
     ORDER BY ${noIndex}sort_key LIMIT ?`,
    [...terms.map(buildSubstringPattern), ...parameters, request.limit],
  );
  return rows.map(row => ({
    client: parseRecord<'clients'>(row),
    activeEpisode: JSON.parse(row.episode ?? 'null'),
    isInLabor,
    gaveBirthAt: row.birth,
  }));
}

/** Clients in labor, then the others, by last name. A search also finds inactive clients. */
export async function readClientList(
  reader: SqlReader,
  request: ClientListRequest,
): Promise<ClientListEntry[]> {
  // One query per group, so that the large group reads its index in order and stops at the limit.
  const [laboring, others] = await Promise.all([
    readClientEntries(reader, request, true),
    request.filter === 'inLabor' ? [] : readClientEntries(reader, request, false),
  ]);
  return [
    ...laboring,
    ...others.filter(({ client }) => !laboring.some(entry => entry.client.id === client.id)),
  ];
}

export async function readClientStatistics(
  reader: SqlReader,
  today: CalendarDate,
): Promise<ClientStatistics> {
  const [row] = await reader.query<Record<keyof ClientStatistics, number>>(
    `SELECT EXISTS (SELECT 1 FROM records WHERE collection = 'clients' AND is_deleted = 0) AS hasClients,
       (SELECT count(DISTINCT client_id) FROM (${SELECT_LABORING_CLIENTS})) AS inLaborCount,
       (SELECT count(*) FROM (${SELECT_DRAFTS})) AS toSignOffCount,
       (SELECT count(*) FROM records WHERE collection = 'episodes' AND status = 'active'
          AND is_deleted = 0 AND sort_key <= ? AND document ->> 'edd' IS NOT NULL) AS dueSoonCount`,
    [addDays(today, DUE_SOON_DAYS)],
  );
  return { ...row, hasClients: row.hasClients === 1 };
}

export async function findDuplicateClients(
  reader: SqlReader,
  candidate: Pick<Client, 'firstName' | 'lastName' | 'dob'>,
): Promise<Client[]> {
  const lastName = normalizeText(candidate.lastName);
  const rows = await reader.query<DocumentRow>(
    `SELECT document, sync_state FROM records INDEXED BY records_by_search_text
     WHERE collection = 'clients' AND is_deleted = 0 AND sort_key >= ? AND sort_key < ?`,
    [lastName, `${lastName}!`],
  );
  return rows.map(parseRecord<'clients'>).filter(client => isLikelyDuplicate(client, candidate));
}
