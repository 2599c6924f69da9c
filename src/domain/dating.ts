import { addDays, countDaysBetween, type CalendarDate } from './dates';
import type { Episode } from './records';

export const TERM_DAYS = 280;
export const MAX_GESTATION_DAYS = 350;
export const TRIMESTER_START_DAYS = [0, 98, 196] as const;

const DAYS_TO_EDD = { conception: 266, ivfDay5: 261, ivfDay3: 263 } as const;

/** ACOG Committee Opinion 700: [last gestational day by LMP, tolerated difference in days]. */
const REDATING_TOLERANCES = [
  [62, 5],
  [111, 7],
  [153, 10],
  [195, 14],
] as const;
const THIRD_TRIMESTER_TOLERANCE_DAYS = 21;

export type Dating = Pick<
  Episode,
  'lmp' | 'edd' | 'datingMethod' | 'datingDate' | 'ultrasoundWeeks' | 'ultrasoundDays'
>;

function calculateUltrasoundEdd(dating: Dating): CalendarDate | null {
  if (!dating.datingDate || dating.ultrasoundWeeks == null) {
    return null;
  }
  const gestationDays = dating.ultrasoundWeeks * 7 + (dating.ultrasoundDays ?? 0);
  return addDays(dating.datingDate, TERM_DAYS - gestationDays);
}

export function calculateEdd(dating: Dating): CalendarDate | null {
  const method = dating.datingMethod ?? 'lmp';
  switch (method) {
    case 'lmp':
      return dating.lmp ? addDays(dating.lmp, TERM_DAYS) : null;
    case 'ultrasound':
      return calculateUltrasoundEdd(dating);
    case 'manual':
      return dating.edd ?? null;
    default:
      return dating.datingDate ? addDays(dating.datingDate, DAYS_TO_EDD[method]) : null;
  }
}

/** Gestational age in days on `date`, or null when no pregnancy with `edd` can span that date. */
export function calculateGestationalAge(
  edd: CalendarDate | null | undefined,
  date: CalendarDate,
): number | null {
  if (!edd) {
    return null;
  }
  const days = TERM_DAYS - countDaysBetween(date, edd);
  return days >= 0 && days <= MAX_GESTATION_DAYS ? days : null;
}

/** Compares the ultrasound with the LMP; null unless both are recorded. */
export function compareUltrasoundWithLmp(
  dating: Dating,
): { differenceDays: number; suggestsRedating: boolean } | null {
  const ultrasoundEdd = calculateUltrasoundEdd(dating);
  if (!dating.lmp || !dating.datingDate || !ultrasoundEdd) {
    return null;
  }
  const gestationDays = countDaysBetween(dating.lmp, dating.datingDate);
  const toleranceDays =
    REDATING_TOLERANCES.find(([lastDay]) => gestationDays <= lastDay)?.[1] ??
    THIRD_TRIMESTER_TOLERANCE_DAYS;
  const differenceDays = Math.abs(countDaysBetween(addDays(dating.lmp, TERM_DAYS), ultrasoundEdd));
  return { differenceDays, suggestsRedating: differenceDays > toleranceDays };
}
