import { listAmendedRecords, type Amended, type Chart } from './chart';
import { toCalendarDate } from './dates';
import { calculateGestationalAge } from './dating';
import type { Episode, Visit } from './records';

export type DatedVisit = Amended<Visit> & { gestationDays: number | null };

/** A signed visit keeps the age that it was signed with, unless its date was corrected. */
export function getVisitGestation(
  visit: Amended<Visit>,
  episode: Episode,
  timezone: string,
): number | null {
  const signedDays = visit.amendedPaths.includes('date') ? null : visit.gestationalAgeDays;
  return signedDays ?? calculateGestationalAge(episode.edd, toCalendarDate(visit.date, timezone));
}

/** Oldest first, including visits entered in error. */
export function listPrenatalVisits(chart: Chart, episode: Episode, timezone: string): DatedVisit[] {
  return listAmendedRecords(chart, 'visits')
    .filter(visit => visit.episodeId === episode.id && visit.kind === 'prenatal')
    .map(visit => ({ ...visit, gestationDays: getVisitGestation(visit, episode, timezone) }))
    .sort((first, second) => Date.parse(first.date) - Date.parse(second.date));
}
