import moment from 'moment-timezone';
import { addDays, type CalendarDate } from '../dates';
import { defineFields, type RecordRule } from '../fields/definition';

/** Both ends are included. */
export interface DateRange {
  from: CalendarDate;
  to: CalendarDate;
}

export const RANGE_PRESETS = ['lastTwelveMonths', 'thisYear', 'lastYear'] as const;
export type RangePreset = (typeof RANGE_PRESETS)[number];

const MAX_MONTHLY_PERIODS = 24;

export const RANGE_FIELDS = defineFields('reports.range', {
  from: { type: 'date', isRequired: true, allowsFuture: true },
  to: { type: 'date', isRequired: true, allowsFuture: true },
});

export const checkRangeOrder: RecordRule = ({ from, to }): ReturnType<RecordRule> =>
  typeof from === 'string' && typeof to === 'string' && from > to
    ? { to: { messageKey: 'reports.range.reversed' } }
    : {};

export function getPresetRange(preset: RangePreset, today: CalendarDate): DateRange {
  const year = Number(today.slice(0, 4));
  switch (preset) {
    case 'thisYear':
      return { from: `${year}-01-01`, to: `${year}-12-31` };
    case 'lastYear':
      return { from: `${year - 1}-01-01`, to: `${year - 1}-12-31` };
    default:
      return { from: moment.utc(today).subtract(11, 'months').format('YYYY-MM-01'), to: today };
  }
}

export function isInRange(date: CalendarDate | null | undefined, range: DateRange): boolean {
  return date != null && date >= range.from && date <= range.to;
}

/** The `YYYY-MM` months that the range touches, or its `YYYY` years when it has over 24 months. */
export function listPeriods({ from, to }: DateRange): string[] {
  const months: string[] = [];
  for (let month = from.slice(0, 7); month <= to; month = addDays(`${month}-01`, 31).slice(0, 7)) {
    months.push(month);
  }
  return months.length > MAX_MONTHLY_PERIODS
    ? [...new Set(months.map(month => month.slice(0, 4)))]
    : months;
}
