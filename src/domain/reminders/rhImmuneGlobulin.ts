import { isEpisodeActive, listAmendedRecords, type Chart } from '../chart';
import { HOUR_MS, toCalendarDate, type Instant } from '../dates';
import { listBirths } from '../episodes';
import type { Episode } from '../records';
import { findPregnancyEndTime } from './postpartum';
import { LAST_GESTATION_WEEK } from './prenatal';
import {
  addMilliseconds,
  fitToWindow,
  getDateAtGestation,
  getDueTime,
  listCountedVisits,
} from './timing';
import type { ScheduleContext, Suggestion } from './types';

const RH_WINDOW_HOURS = 72;
/** The rules that follow an outcome. Resolving one of them settles the pregnancy. */
export const RH_OUTCOME_RULES = ['rhAfterBirth', 'rhAfterLoss', 'rhHandOver'] as const;
/** The warning symptoms that call for a dose, each with its rule. */
const SENSITIZING_RULES = [
  ['bleeding', 'rhAfterBleeding'],
  ['abdominalTrauma', 'rhAfterTrauma'],
] as const;
const ROUTINE_WEEK = 28;
/** A dose from this week onward counts as the routine one. */
const ROUTINE_COUNTS_FROM_WEEK = 26;
const DRUG_PATTERN = /^rh.*globulin|rhogam|rhophylac|winrho|hyperrho|rhig|anti-?d\b/i;

function findLastDoseTime(chart: Chart): Instant {
  const visitDoses = listAmendedRecords(chart, 'visitDoses').filter(
    dose => dose.drug === 'rhImmuneGlobulin',
  );
  const laborDoses = listAmendedRecords(chart, 'laborEntries').filter(entry =>
    DRUG_PATTERN.test(entry.details?.drug ?? ''),
  );
  const times = [...visitDoses, ...laborDoses]
    .filter(dose => !dose.isEnteredInError)
    .map(({ at }) => at);
  return times.sort().at(-1) ?? '';
}

function suggestAfterEvent(
  { timezone }: ScheduleContext,
  episode: Episode,
  source: Pick<Suggestion, 'sourceId' | 'rule'>,
  eventAt: Instant,
): Suggestion[] {
  const deadline = addMilliseconds(eventAt, RH_WINDOW_HOURS * HOUR_MS);
  const dueAt = fitToWindow(eventAt, deadline, episode.createdAt, timezone);
  return dueAt ? [{ ...source, kind: 'rhImmuneGlobulin', dueAt, isUrgent: true }] : [];
}

function suggestDuringPregnancy(
  context: ScheduleContext,
  episode: Episode,
  lastDoseAt: Instant,
): Suggestion[] {
  const { chart, timezone } = context;
  const lastDoseOn = lastDoseAt && toCalendarDate(lastDoseAt, timezone);
  const suggestions = listCountedVisits(chart)
    .filter(visit => visit.episodeId === episode.id)
    .filter(visit => lastDoseOn < toCalendarDate(visit.date, timezone))
    .flatMap(({ id, date, fields }) => {
      const match = SENSITIZING_RULES.find(([symptom]) =>
        fields?.warningSymptoms?.includes(symptom),
      );
      return match
        ? suggestAfterEvent(context, episode, { sourceId: id, rule: match[1] }, date)
        : [];
    });
  const { edd } = episode;
  if (edd && lastDoseOn < getDateAtGestation(edd, ROUTINE_COUNTS_FROM_WEEK)) {
    const [start, end] = [ROUTINE_WEEK, LAST_GESTATION_WEEK].map(week =>
      getDueTime(getDateAtGestation(edd, week), timezone),
    );
    const dueAt = fitToWindow(start, end, episode.createdAt, timezone);
    if (dueAt) {
      suggestions.push({
        sourceId: episode.id,
        rule: 'rhAt28Weeks',
        kind: 'rhImmuneGlobulin',
        dueAt,
      });
    }
  }
  return suggestions;
}

/**
 * For a client whose Rh is negative or unknown. An outcome never cancels the reminder: it becomes
 * the one for after the birth or loss, or for the handover, and stays until that is resolved.
 */
export function suggestRhImmuneGlobulin(context: ScheduleContext, episode: Episode): Suggestion[] {
  const { chart, timezone } = context;
  if (chart.client.bloodType?.endsWith('+')) {
    return [];
  }
  const lastDoseAt = findLastDoseTime(chart);
  const endedAt = findPregnancyEndTime(context, episode);
  if (!endedAt && isEpisodeActive(episode)) {
    return suggestDuringPregnancy(context, episode, lastDoseAt);
  }
  const outcomeDate = episode.outcomeDate ?? episode.edd;
  const eventAt = endedAt ?? (outcomeDate && getDueTime(outcomeDate, timezone));
  if (!eventAt) {
    return [];
  }
  const [birth] = listBirths(chart, episode);
  // Without a time of birth, any dose on the day counts.
  const isGiven = birth
    ? lastDoseAt >= eventAt
    : lastDoseAt !== '' &&
      toCalendarDate(lastDoseAt, timezone) >= toCalendarDate(eventAt, timezone);
  const ownRule = episode.outcome === 'loss' ? 'rhAfterLoss' : 'rhAfterBirth';
  const rule = endedAt && !birth?.isAttendedElsewhere ? ownRule : 'rhHandOver';
  return isGiven
    ? []
    : suggestAfterEvent(context, episode, { sourceId: episode.id, rule }, eventAt);
}
