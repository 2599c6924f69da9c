import { listAmendedRecords, type Amended, type Chart } from '../chart';
import type { CollectionName, Episode, RecordOf } from '../records';
import { getStageTimes, type StageTimes } from './stages';
import type { AmendedEntry, Labor, Newborn, PostpartumRecord, Transfer } from './types';

/** One episode's birth records with their corrections, without those entered in error. */
export interface BirthChart {
  chart: Chart;
  episode: Episode;
  labor: Amended<Labor> | undefined;
  /** The entries of `labor`, oldest first. */
  entries: AmendedEntry[];
  /** Every baby of the episode, in birth order. */
  newborns: Amended<Newborn>[];
  /** The babies that were born during `labor`, in the practice's care. */
  attendedNewborns: Amended<Newborn>[];
  /** Includes cancelled transfers. */
  transfers: Amended<Transfer>[];
  postpartumRecord: Amended<PostpartumRecord> | undefined;
  stageTimes: StageTimes;
}

export type LaborChart = BirthChart & { labor: Amended<Labor> };

type EpisodeChild = 'labors' | 'laborEntries' | 'newborns' | 'transfers' | 'postpartumRecords';

/** Includes records entered in error. */
export function listEpisodeRecords<Name extends EpisodeChild & CollectionName>(
  chart: Chart,
  collection: Name,
  episodeId: string,
): Amended<RecordOf<Name>>[] {
  return listAmendedRecords(chart, collection).filter(
    record => (record as RecordOf<EpisodeChild>).episodeId === episodeId,
  );
}

export function getLaborStatus(labor: Labor): NonNullable<Labor['status']> {
  return labor.status ?? 'active';
}

/** The labor that was not ended as "not in labor", or else the latest. */
function findCurrentLabor<Item extends Labor>(labors: readonly Item[]): Item | undefined {
  return labors.find(labor => getLaborStatus(labor) !== 'stopped') ?? labors.at(-1);
}

export function compareByTime(first: { at: string }, second: { at: string }): number {
  return Date.parse(first.at) - Date.parse(second.at);
}

/** `laborId` selects an earlier attempt in place of the current labor. */
export function buildBirthChart(chart: Chart, episode: Episode, laborId?: string): BirthChart {
  function listValid<Name extends EpisodeChild>(collection: Name): Amended<RecordOf<Name>>[] {
    return listEpisodeRecords(chart, collection, episode.id).filter(
      record => !record.isEnteredInError,
    );
  }
  const labor = laborId
    ? listEpisodeRecords(chart, 'labors', episode.id).find(({ id }) => id === laborId)
    : findCurrentLabor(listValid('labors'));
  const entries = listValid('laborEntries')
    .filter(entry => entry.laborId === labor?.id)
    .sort(compareByTime);
  const newborns = listValid('newborns').sort(
    (first, second) => first.birthOrder - second.birthOrder,
  );
  const attendedNewborns =
    labor?.status === 'stopped' ? [] : newborns.filter(newborn => !newborn.isAttendedElsewhere);
  return {
    chart,
    episode,
    labor,
    entries,
    newborns,
    attendedNewborns,
    transfers: listValid('transfers'),
    postpartumRecord: listValid('postpartumRecords').find(record => record.laborId === labor?.id),
    stageTimes: getStageTimes({ entries, newborns: attendedNewborns }),
  };
}

/** The transfer in effect for a baby, or without `newbornId` for the mother. */
export function findOpenTransfer<Item extends Transfer>(
  transfers: readonly Item[],
  newbornId?: string,
): Item | undefined {
  return transfers.find(
    transfer => !transfer.cancelledAt && (transfer.newbornId ?? undefined) === newbornId,
  );
}

/** The babies of the pregnancy, born or not. A twin that nobody expected counts once born. */
export function countBabies({ episode, newborns }: BirthChart): number {
  return Math.max(episode.fetusCount ?? 1, newborns.length);
}

export function hasUnbornBaby(birth: BirthChart): boolean {
  return birth.newborns.length < countBabies(birth);
}
