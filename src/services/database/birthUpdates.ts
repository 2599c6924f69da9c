import { findRecord } from '../../domain/chart';
import { toCalendarDate } from '../../domain/dates';
import { buildBirthChart } from '../../domain/labor/birthChart';
import { deriveChildClientId } from '../../domain/labor/ids';
import { buildOutcomeUpdates } from '../../domain/labor/outcome';
import type { Newborn } from '../../domain/labor/types';
import { buildUpdate, type Mutation } from '../../domain/mutations';
import type { PatchOf, RecordKey } from '../../domain/records';
import type { SqlReader } from './Database';
import { readChart, readRecord, readRecords } from './recordQueries';
import { readRecordRows } from './recordRows';

/** A hospital outcome also ends a labor that was started after the transfer. */
const SOURCE_COLLECTIONS = ['newborns', 'transfers', 'hospitalOutcomes'];

interface RecordChange extends RecordKey {
  paths: string[];
}

/** An addendum changes the record that it amends. */
function listChanges(mutation: Mutation): RecordChange[] {
  if (mutation.kind === 'command') {
    return [];
  }
  if (mutation.collection !== 'addenda') {
    return [{ ...mutation, paths: Object.keys(mutation.payload) }];
  }
  const { kind, recordType, recordId, changes } = mutation.payload as PatchOf<'addenda'>;
  const paths = (changes ?? []).map(change => change.field);
  return kind !== 'note' && recordType && recordId
    ? [{ collection: recordType, recordId, paths }]
    : [];
}

async function readChildUpdates(
  reader: SqlReader,
  newborn: Newborn,
  timezone: string,
): Promise<Mutation[]> {
  const childClientId = newborn.childClientId ?? deriveChildClientId(newborn.id);
  const child = await readRecord(reader, 'clients', childClientId);
  const dob = toCalendarDate(newborn.birthAt, timezone);
  return child && child.dob !== dob ? [buildUpdate('clients', child, { dob })] : [];
}

/**
 * The updates that follow from the births and transfers among `mutations`, which are already
 * stored: the episode's outcome, the labor's status and the baby's date of birth.
 */
export async function readBirthUpdates(
  reader: SqlReader,
  mutations: readonly Mutation[],
): Promise<Mutation[]> {
  const changes = mutations
    .flatMap(listChanges)
    .filter(change => SOURCE_COLLECTIONS.includes(change.collection));
  if (changes.length === 0) {
    return [];
  }
  const rows = [...(await readRecordRows(reader, changes)).values()];
  const [{ timezone }] = await readRecords(reader, 'practices');
  const clientIdsByEpisode = new Map(
    rows.map(({ document }) => [String(document.episodeId), String(document.clientId)]),
  );
  const updates: Mutation[] = [];
  for (const [episodeId, clientId] of clientIdsByEpisode) {
    const chart = await readChart(reader, clientId);
    const episode = chart && findRecord(chart, 'episodes', episodeId);
    if (!chart || !episode) {
      continue;
    }
    const birth = buildBirthChart(chart, episode);
    const hasChangedNewborn = rows.some(
      row => row.collection === 'newborns' && row.document.episodeId === episodeId,
    );
    updates.push(...buildOutcomeUpdates(birth, { timezone, hasChangedNewborn }));
    for (const newborn of birth.newborns) {
      if (
        changes.some(({ recordId, paths }) => recordId === newborn.id && paths.includes('birthAt'))
      ) {
        updates.push(...(await readChildUpdates(reader, newborn, timezone)));
      }
    }
  }
  return updates;
}
