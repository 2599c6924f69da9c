import { listAmendedRecords, type Amended, type Chart } from './chart';
import { isInfant } from './collections/history/questions';
import { INFANT_PRIMARY_SECTIONS, VISIT_SECTIONS } from './collections/visitSections';
import { toCalendarDate, type CalendarDate } from './dates';
import { calculateGestationalAge } from './dating';
import { isAwaitingBirth } from './episodes';
import type { FormSection } from './fields/definition';
import type { Client, Episode, Visit } from './records';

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

/** The latest valid visit before `visit`, in the same episode or likewise outside of any. */
export function findPreviousVisit(
  chart: Chart,
  visit: Pick<Visit, 'episodeId' | 'date'> & { id?: string },
): Visit | undefined {
  return listAmendedRecords(chart, 'visits')
    .filter(other => other.id !== visit.id && !other.isEnteredInError && other.date < visit.date)
    .filter(other => (other.episodeId ?? null) === (visit.episodeId ?? null))
    .sort((first, second) => Date.parse(first.date) - Date.parse(second.date))
    .at(-1);
}

/** A primary care visit follows the client's age on its date. */
export function listVisitSections(
  kind: Visit['kind'],
  client: Client,
  visit: Visit | undefined,
  today: CalendarDate,
): FormSection[] {
  const { bpSys, weightKg } = visit?.vitals ?? {};
  const hasAdultValues = bpSys != null || weightKg != null;
  const usesInfantForm =
    visit?.fields?.weightG != null ||
    (!hasAdultValues && isInfant(client, visit?.date.slice(0, 10) ?? today));
  return kind === 'primary' && usesInfantForm ? INFANT_PRIMARY_SECTIONS : VISIT_SECTIONS[kind];
}

/** Care goes on after a transfer or a loss; it ends when the episode is closed for another reason. */
export function getNextVisitKind(chart: Chart, episode: Episode): Visit['kind'] | null {
  if (episode.status === 'closed') {
    return episode.outcome === 'loss' ? 'postpartumMother' : null;
  }
  const isPregnant = isAwaitingBirth(chart, episode);
  return isPregnant ? 'prenatal' : 'postpartumMother';
}
