import { applyPathValues } from './paths';
import type { Addendum, BaseRecord, Client, CollectionName, Episode, RecordOf } from './records';

export type ChartRecords = { [Name in CollectionName]?: RecordOf<Name>[] };

/** A client's live records, each collection in the order of its sort key. */
export interface Chart {
  client: Client;
  records: ChartRecords;
}

/** A record with its corrections applied. */
export type Amended<Item> = Item & { amendedPaths: string[]; isEnteredInError: boolean };

export function listRecords<Name extends CollectionName>(
  chart: Chart,
  collection: Name,
): RecordOf<Name>[] {
  return (chart.records[collection] ?? []) as RecordOf<Name>[];
}

export function findRecord<Name extends CollectionName>(
  chart: Chart,
  collection: Name,
  recordId: string | null | undefined,
): RecordOf<Name> | undefined {
  return listRecords(chart, collection).find(record => record.id === recordId);
}

export function listAddenda(chart: Chart, recordId: string): Addendum[] {
  return listRecords(chart, 'addenda').filter(addendum => addendum.recordId === recordId);
}

/** `addenda` are the record's own, oldest first. */
export function applyAddenda<Item extends BaseRecord>(
  record: Item,
  addenda: readonly Addendum[],
): Amended<Item> {
  const corrections = Object.fromEntries(
    addenda
      .filter(addendum => addendum.kind === 'correction')
      .flatMap(addendum => addendum.changes ?? [])
      .map(change => [change.field, change.value ?? null]),
  );
  return {
    ...applyPathValues(record, corrections),
    amendedPaths: Object.keys(corrections),
    isEnteredInError: addenda.some(addendum => addendum.kind === 'enteredInError'),
  };
}

/** The records as flowsheets, charts and alerts use them. */
export function listAmendedRecords<Name extends CollectionName>(
  chart: Chart,
  collection: Name,
): Amended<RecordOf<Name>>[] {
  return listRecords(chart, collection).map(record =>
    applyAddenda(record, listAddenda(chart, record.id)),
  );
}

/** An episode that was created on this device has no status until the server's copy is pulled. */
export function getEpisodeStatus(episode: Episode): NonNullable<Episode['status']> {
  return episode.status ?? 'active';
}

export function isEpisodeActive(episode: Episode): boolean {
  return getEpisodeStatus(episode) === 'active';
}

export function findActiveEpisode(chart: Chart): Episode | undefined {
  return listRecords(chart, 'episodes').filter(isEpisodeActive).at(-1);
}
