import { listAmendedRecords } from '../chart';
import { DAY_MS, HOUR_MS, toCalendarDate, type Instant } from '../dates';
import { POSTPARTUM_DAYS, findPregnancyEndDate, listBirths } from '../episodes';
import type { Episode } from '../records';
import { addMilliseconds, fitToWindow, getDueTime, listCountedVisits } from './timing';
import type { ScheduleContext, Suggestion } from './types';

/** Hours after the birth or loss. A visit from `countsFrom` onward completes the window. */
interface VisitWindow {
  rule: string;
  start: number;
  end: number;
  countsFrom: number;
}

const POSTPARTUM_WINDOWS: readonly VisitWindow[] = [
  { rule: 'postpartum24Hours', start: 24, end: 24, countsFrom: 0 },
  { rule: 'postpartum72Hours', start: 48, end: 72, countsFrom: 36 },
  { rule: 'postpartum2Weeks', start: 7 * 24, end: 14 * 24, countsFrom: 5 * 24 },
  { rule: 'postpartum6Weeks', start: 42 * 24, end: 42 * 24, countsFrom: 28 * 24 },
];
const LOSS_WINDOWS: readonly VisitWindow[] = [
  { ...POSTPARTUM_WINDOWS[2], rule: 'lossFollowUp2Weeks' },
  { ...POSTPARTUM_WINDOWS[3], rule: 'lossFollowUp6Weeks' },
];
const NEWBORN_SCREENS = ['bloodSpot', 'pulseOximetry', 'hearing'] as const;

/** The time of the birth, or the morning of an outcome that has only a date. */
export function findPregnancyEndTime(
  { chart, timezone }: ScheduleContext,
  episode: Episode,
): Instant | null {
  const endDate = findPregnancyEndDate(chart, episode, timezone);
  return listBirths(chart, episode)[0]?.birthAt ?? (endDate && getDueTime(endDate, timezone));
}

function fitHours(
  { timezone }: ScheduleContext,
  episode: Episode,
  origin: Instant,
  { start, end }: Pick<VisitWindow, 'start' | 'end'>,
): Instant | null {
  const [startAt, endAt] = [start, end].map(hours => addMilliseconds(origin, hours * HOUR_MS));
  // A visit that is days away is due in the morning, and not at the hour of a night birth.
  const dueAt = start > 72 ? getDueTime(toCalendarDate(startAt, timezone), timezone) : startAt;
  return fitToWindow(dueAt, endAt, episode.createdAt, timezone);
}

function suggestVisits(context: ScheduleContext, episode: Episode, endedAt: Instant): Suggestion[] {
  const isLoss = episode.outcome === 'loss';
  const lastVisit = listCountedVisits(context.chart)
    .filter(visit => visit.kind === 'postpartumMother' || (isLoss && visit.kind === 'primary'))
    .at(-1);
  const lastHour = lastVisit ? (Date.parse(lastVisit.date) - Date.parse(endedAt)) / HOUR_MS : -1;
  const currentHour = (Date.parse(context.now) - Date.parse(endedAt)) / HOUR_MS;
  return (isLoss ? LOSS_WINDOWS : POSTPARTUM_WINDOWS).flatMap((window, index, windows) => {
    // A missed visit gives way to the next one once that is due.
    const isOpen =
      lastHour < window.countsFrom && currentHour < (windows[index + 1]?.start ?? Infinity);
    const dueAt = isOpen && fitHours(context, episode, endedAt, window);
    return dueAt ? [{ sourceId: episode.id, rule: window.rule, kind: 'visit', dueAt }] : [];
  });
}

function suggestNewbornScreens(context: ScheduleContext, episode: Episode): Suggestion[] {
  const births = listBirths(context.chart, episode);
  const items = listAmendedRecords(context.chart, 'newbornChecklistItems');
  return births.flatMap(newborn => {
    const isScreened = NEWBORN_SCREENS.every(screen =>
      items.some(item => item.newbornId === newborn.id && item.item === screen),
    );
    const dueAt = fitHours(context, episode, newborn.birthAt, { start: 24, end: 48 });
    if (!dueAt || isScreened || (newborn.outcome ?? 'live') !== 'live') {
      return [];
    }
    return {
      sourceId: newborn.id,
      rule: 'newbornScreens',
      kind: 'lab',
      dueAt,
      textKey: births.length > 1 ? 'multipleNewbornScreens' : undefined,
      textParameters: { birthOrder: newborn.birthOrder },
    };
  });
}

/** Closing an episode ends these, except after a loss, which always closes it. */
export function suggestPostpartumCare(context: ScheduleContext, episode: Episode): Suggestion[] {
  const endedAt = findPregnancyEndTime(context, episode);
  const isClosed = episode.status === 'closed' && episode.outcome !== 'loss';
  if (!endedAt || isClosed || context.now > addMilliseconds(endedAt, POSTPARTUM_DAYS * DAY_MS)) {
    return [];
  }
  return [...suggestVisits(context, episode, endedAt), ...suggestNewbornScreens(context, episode)];
}
