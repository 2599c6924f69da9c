import { OXIMETRY } from '../alerts/birthThresholds';
import type { ChecklistItem } from './types';

export type OximetryResult = 'pass' | 'repeat' | 'fail';

function assessReading(hand: number, foot: number): OximetryResult {
  const lowest = Math.min(hand, foot);
  if (lowest < OXIMETRY.failBelow) {
    return 'fail';
  }
  return lowest >= OXIMETRY.passFrom && Math.abs(hand - foot) <= OXIMETRY.maxDifference
    ? 'pass'
    : 'repeat';
}

/** Null until the first hand and foot readings exist. A second reading that does not pass fails. */
export function assessOximetryScreen(screen: ChecklistItem['oximetry']): OximetryResult | null {
  if (screen?.hand == null || screen.foot == null) {
    return null;
  }
  const firstResult = assessReading(screen.hand, screen.foot);
  if (firstResult === 'fail' || screen.repeatHand == null || screen.repeatFoot == null) {
    return firstResult;
  }
  return assessReading(screen.repeatHand, screen.repeatFoot) === 'pass' ? 'pass' : 'fail';
}
