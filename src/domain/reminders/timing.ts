import { listAmendedRecords, type Chart } from '../chart';
import {
  addDays,
  findInstants,
  toCalendarDate,
  toInstant,
  type CalendarDate,
  type Instant,
} from '../dates';
import { TERM_DAYS } from '../dating';
import type { Visit } from '../records';

/** The time of a reminder that the schedule gives only a day. No time zone skips it. */
export const DEFAULT_DUE_TIME = '09:00';

export function getDueTime(date: CalendarDate, timezone: string): Instant {
  return findInstants(date, DEFAULT_DUE_TIME, timezone)[0];
}

export function addMilliseconds(instant: Instant, durationMs: number): Instant {
  return toInstant(Date.parse(instant) + durationMs);
}

export function getDateAtGestation(
  edd: CalendarDate,
  weekCount: number,
  dayCount = 0,
): CalendarDate {
  return addDays(edd, weekCount * 7 + dayCount - TERM_DAYS);
}

/**
 * The due time of something to do between `start` and `end`, for a pregnancy entered at
 * `enteredAt`. It is never on an earlier day, and null when the window had closed by then.
 */
export function fitToWindow(
  start: Instant,
  end: Instant,
  enteredAt: Instant,
  timezone: string,
): Instant | null {
  const enteredOn = toCalendarDate(enteredAt, timezone);
  if (toCalendarDate(end, timezone) < enteredOn) {
    return null;
  }
  return toCalendarDate(start, timezone) < enteredOn ? getDueTime(enteredOn, timezone) : start;
}

/** The visits that count, with corrected dates, oldest first. */
export function listCountedVisits(chart: Chart): Visit[] {
  return listAmendedRecords(chart, 'visits')
    .filter(visit => !visit.isEnteredInError)
    .sort((first, second) => first.date.localeCompare(second.date));
}
