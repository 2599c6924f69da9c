import { APGAR } from '../alerts/birthThresholds';
import type { Newborn } from './types';

export const APGAR_MINUTES = [1, 5, 10, 15, 20] as const;
export const APGAR_SIGNS = ['color', 'heartRate', 'reflex', 'tone', 'breathing'] as const;
const LAST_ROUTINE_MINUTE = 10;

export type ApgarMinute = (typeof APGAR_MINUTES)[number];
export type ApgarScores = Pick<Newborn, `apgar${ApgarMinute}`>;

/** Null unless all five subscores are recorded. */
export function calculateApgarTotal(score: Newborn['apgar1']): number | null {
  const subscores = APGAR_SIGNS.map(sign => score?.[sign]).filter(value => value != null);
  return subscores.length === APGAR_SIGNS.length && !score?.isNotObserved
    ? subscores.reduce((total, subscore) => total + subscore, 0)
    : null;
}

export function isApgarStarted(score: Newborn['apgar1']): boolean {
  return score?.isNotObserved === true || APGAR_SIGNS.some(sign => score?.[sign] != null);
}

/** 1, 5 and 10 minutes; also 15 and 20 while the previous total is low, or once they are begun. */
export function listApgarMinutes(scores: ApgarScores): ApgarMinute[] {
  return APGAR_MINUTES.filter((minute, index) => {
    if (minute <= LAST_ROUTINE_MINUTE || isApgarStarted(scores[`apgar${minute}`])) {
      return true;
    }
    const previousTotal = calculateApgarTotal(scores[`apgar${APGAR_MINUTES[index - 1]}`]);
    return previousTotal !== null && previousTotal < APGAR.lowTotal;
  });
}
