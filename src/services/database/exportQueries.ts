import { listRecords, type Amended, type Chart } from '../../domain/chart';
import { buildBirthChart, type BirthChart } from '../../domain/labor/birthChart';
import { deriveChildClientId } from '../../domain/labor/ids';
import type { Newborn } from '../../domain/labor/types';
import type { Addendum, Client, CollectionName } from '../../domain/records';
import type { SqlReader } from './Database';
import { parseRecord, readChart, readRecords, type DocumentRow } from './recordQueries';

export interface Person {
  name: string;
  dob: string | null;
}

/** Staff and clients by id, including deleted ones, since records still name them. */
export async function readPeople(
  reader: SqlReader,
  ids?: readonly string[],
): Promise<Map<string, Person>> {
  const rows = await reader.query<Person & { id: string }>(
    `SELECT id, document ->> 'name' AS name, NULL AS dob FROM records WHERE collection = 'users'
     UNION ALL
     SELECT id, trim(coalesce(document ->> 'firstName', '') || ' ' || (document ->> 'lastName')),
       document ->> 'dob'
     FROM records WHERE collection = 'clients'
       ${ids ? 'AND id IN (SELECT value FROM json_each(?))' : ''}`,
    ids ? [JSON.stringify(ids)] : [],
  );
  return new Map(rows.map(({ id, ...person }) => [id, person]));
}

/** `chart` with the client's records of paged `collections`, which a chart does not hold. */
export async function extendChart(
  reader: SqlReader,
  chart: Chart,
  collections: readonly CollectionName[],
): Promise<Chart> {
  const records = { ...chart.records };
  for (const name of collections) {
    Object.assign(records, {
      [name]: await readRecords(reader, name, { clientId: chart.client.id }),
    });
  }
  return { ...chart, records };
}

/** A baby's birth record, which is in the mother's chart. */
export async function findOwnBirth(
  reader: SqlReader,
  client: Client,
): Promise<{ birth: BirthChart; newborn: Amended<Newborn> } | null> {
  const chart = client.motherClientId ? await readChart(reader, client.motherClientId) : null;
  for (const episode of chart ? listRecords(chart, 'episodes') : []) {
    const birth = chart && buildBirthChart(chart, episode);
    const newborn = birth?.newborns.find(
      baby => (baby.childClientId ?? deriveChildClientId(baby.id)) === client.id,
    );
    if (birth && newborn) {
      return { birth, newborn };
    }
  }
  return null;
}

/** The addenda of a collection's records by record id, oldest first. */
export async function readAddendaByRecord(
  reader: SqlReader,
  collection: CollectionName,
): Promise<Map<string, Addendum[]>> {
  const rows = await reader.query<DocumentRow>(
    `SELECT document, sync_state FROM records
     WHERE collection = 'addenda' AND document ->> 'recordType' = ? ORDER BY sort_key, id`,
    [collection],
  );
  const addenda = new Map<string, Addendum[]>();
  for (const addendum of rows.map(parseRecord<'addenda'>)) {
    addenda.set(addendum.recordId, [...(addenda.get(addendum.recordId) ?? []), addendum]);
  }
  return addenda;
}

/** The ids of a collection's live records, in the order of their sort key. */
export async function readRecordIds(
  reader: SqlReader,
  collection: CollectionName,
): Promise<string[]> {
  const [row] = await reader.query<{ ids: string }>(
    `SELECT json_group_array(id) AS ids FROM (
       SELECT id FROM records WHERE collection = ? AND is_deleted = 0 ORDER BY sort_key, id)`,
    [collection],
  );
  return JSON.parse(row.ids);
}

/** With the client of each record's index row. In the order of `ids`. */
export async function readRecordsByIds(
  reader: SqlReader,
  collection: CollectionName,
  ids: readonly string[],
): Promise<(DocumentRow & { client_id: string | null })[]> {
  return reader.query(
    `SELECT document, sync_state, coalesce(client_id, (
         SELECT client_id FROM records AS parent
         WHERE parent.collection = records.document ->> 'recordType' AND parent.id = records.parent_id
       )) AS client_id
     FROM json_each(?) AS item CROSS JOIN records ON collection = ? AND records.id = item.value
     WHERE is_deleted = 0 ORDER BY item.key`,
    [JSON.stringify(ids), collection],
  );
}

export async function countRecordsByCollection(
  reader: SqlReader,
): Promise<Partial<Record<CollectionName, number>>> {
  const rows = await reader.query<{ collection: string; total: number }>(
    `SELECT collection, count(*) AS total FROM records INDEXED BY records_by_status
     WHERE is_deleted = 0 GROUP BY collection`,
  );
  return Object.fromEntries(rows.map(row => [row.collection, row.total]));
}
