import {
  findActiveEpisode,
  isEpisodeActive,
  listAmendedRecords,
  listRecords,
  type Amended,
  type Chart,
} from './chart';
import { addDays, toCalendarDate, type CalendarDate } from './dates';
import type { Episode, PatchOf, RecordOf } from './records';

/** How long after a birth the client list and the safety banner count the days. */
export const POSTPARTUM_DAYS = 12 * 7;

export type EpisodeOutcome = NonNullable<Episode['outcome']>;

/** The atomic status group for `outcome`. Null returns the episode to active care. */
export function buildOutcomePatch(
  outcome: EpisodeOutcome | null,
  outcomeDate: CalendarDate | null,
): PatchOf<'episodes'> {
  if (outcome === null) {
    return { status: 'active', outcome: null, outcomeDate: null };
  }
  const status = outcome === 'delivered' || outcome === 'transferred' ? outcome : 'closed';
  return { status, outcome, outcomeDate };
}

/** The episode's newborn records, without those entered in error. */
export function listBirths(chart: Chart, episode: Episode): Amended<RecordOf<'newborns'>>[] {
  return listAmendedRecords(chart, 'newborns').filter(
    newborn => newborn.episodeId === episode.id && !newborn.isEnteredInError,
  );
}

export function isAwaitingBirth(chart: Chart, episode: Episode): boolean {
  return isEpisodeActive(episode) && listBirths(chart, episode).length === 0;
}

/** The date of the birth or loss; null while the pregnancy goes on or its end is unknown. */
export function findPregnancyEndDate(
  chart: Chart,
  episode: Episode,
  timezone: string,
): CalendarDate | null {
  const [firstBirth] = listBirths(chart, episode);
  if (firstBirth) {
    return toCalendarDate(firstBirth.birthAt, timezone);
  }
  const hasEnded = episode.outcome === 'delivered' || episode.outcome === 'loss';
  return hasEnded ? (episode.outcomeDate ?? null) : null;
}

/** The active episode, or else an open one whose postpartum period has not passed. */
export function findCurrentEpisode(
  chart: Chart,
  today: CalendarDate,
  timezone: string,
): Episode | undefined {
  return (
    findActiveEpisode(chart) ??
    listRecords(chart, 'episodes')
      .filter(episode => {
        const endDate = findPregnancyEndDate(chart, episode, timezone) ?? episode.edd ?? today;
        return episode.status !== 'closed' && today <= addDays(endDate, POSTPARTUM_DAYS);
      })
      .at(-1)
  );
}

export function hasPregnancyTabs(chart: Chart): boolean {
  const { type, sex } = chart.client;
  return (
    listRecords(chart, 'episodes').length > 0 ||
    type === 'prenatal' ||
    (type === 'primary' && sex !== 'male')
  );
}
