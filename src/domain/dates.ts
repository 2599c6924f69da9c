import moment from 'moment-timezone';

/** `YYYY-MM-DD`. Never passes through a time zone. */
export type CalendarDate = string;
/** ISO 8601 in UTC with milliseconds, so that string order equals time order. */
export type Instant = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
const MIN_YEAR = 1900;
const MAX_YEAR = 2199;
const ISO_DATE_FORMAT = 'YYYY-MM-DD';
const TYPED_DATE_FORMATS = [
  'MM/DD/YYYY',
  'M/D/YYYY',
  'M/DD/YYYY',
  'MM/D/YYYY',
  'MMDDYYYY',
  'YYYY/MM/DD',
  'MMM D YYYY',
  'MMMM D YYYY',
];
const TYPED_TIME_FORMATS = ['HH:mm', 'H:mm', 'HHmm', 'Hmm', 'h:mma', 'hh:mma', 'ha'];

export function toInstant(epochMs: number): Instant {
  return new Date(epochMs).toISOString();
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toInstant(Date.parse(date) + dayCount * DAY_MS).slice(0, 10);
}

export function countDaysBetween(start: CalendarDate, end: CalendarDate): number {
  return Math.round((Date.parse(end) - Date.parse(start)) / DAY_MS);
}

export function countMinutesBetween(start: Instant, end: Instant): number {
  return Math.floor((Date.parse(end) - Date.parse(start)) / MINUTE_MS);
}

export function countMonthsBetween(start: CalendarDate, end: CalendarDate): number {
  return moment.utc(end).diff(moment.utc(start), 'months');
}

/**
 * `YYYY-MM-DD HH:mm:ss` on the clocks of `timezone`; empty for an invalid `instant`. Reports and
 * exports call it for every record, and a zoned moment costs several times as much.
 */
export function formatWallTime(instant: Instant, timezone: string): string {
  const epochMs = Date.parse(instant);
  if (Number.isNaN(epochMs)) {
    return '';
  }
  const minutesBehindUtc = moment.tz.zone(timezone)?.utcOffset(epochMs) ?? 0;
  return toInstant(epochMs - minutesBehindUtc * MINUTE_MS)
    .slice(0, 19)
    .replace('T', ' ');
}

export function toCalendarDate(instant: Instant, timezone: string): CalendarDate {
  return formatWallTime(instant, timezone).slice(0, 10);
}

export function formatCalendarDate(date: CalendarDate, pattern: string): string {
  return moment.utc(Date.parse(date)).format(pattern);
}

export function formatInstant(instant: Instant, timezone: string, pattern: string): string {
  return moment.tz(Date.parse(instant), timezone).format(pattern);
}

/** Reads a month-first or ISO date with a four-digit year. */
export function parseTypedDate(text: string): CalendarDate | null {
  const normalized = text.trim().replace(/[-.]/g, '/').replace(/,\s*/g, ' ');
  const date = moment.utc(normalized, TYPED_DATE_FORMATS, true);
  return date.isValid() && date.year() >= MIN_YEAR && date.year() <= MAX_YEAR
    ? date.format(ISO_DATE_FORMAT)
    : null;
}

/** Reads "14:05", "1405" or "2:05 pm" as `HH:mm`. */
export function parseTypedTime(text: string): string | null {
  const time = moment.utc(text.replace(/\s/g, '').replace('.', ':'), TYPED_TIME_FORMATS, true);
  return time.isValid() ? time.format('HH:mm') : null;
}

/**
 * The instants at which clocks in `timezone` show `time` on `date`, earliest first:
 * two in the hour that daylight saving repeats, none in the hour that it skips.
 */
export function findInstants(date: CalendarDate, time: string, timezone: string): Instant[] {
  const wallTimeMs = Date.parse(`${date}T${time}Z`);
  const firstMs = wallTimeMs + (moment.tz.zone(timezone)?.parse(wallTimeMs) ?? 0) * MINUTE_MS;
  return [firstMs, firstMs + HOUR_MS]
    .map(toInstant)
    .filter(instant => formatWallTime(instant, timezone) === `${date} ${time}:00`);
}
