import { MINUTE_MS, type Instant } from '../dates';
import type { Labor, LaborEntry, Newborn } from './types';

export const STAGES = ['early', 'active', 'transition', 'pushing', 'birth', 'placenta'] as const;
export type Stage = (typeof STAGES)[number];
/** A skipped stage has no time. */
export type StageTimes = Partial<Record<Stage, Instant>>;

const UNDO_WINDOW_MS = 5 * MINUTE_MS;

export interface StageRecords {
  /** Oldest first. */
  entries: readonly LaborEntry[];
  /** In birth order. */
  newborns: readonly Newborn[];
}

/** When two devices recorded the stage, a corrected time stands, and otherwise the earliest. */
export function findStageEntry(
  entries: readonly LaborEntry[],
  stage: Stage,
): LaborEntry | undefined {
  const candidates = entries.filter(entry => entry.kind === 'stage' && entry.stage === stage);
  return candidates.find(entry => entry.details?.correctionReason) ?? candidates[0];
}

/** The time of birth is the first newborn's; every other stage has an entry. */
export function getStageTimes({ entries, newborns }: StageRecords): StageTimes {
  const times: StageTimes = {};
  for (const stage of STAGES) {
    const at = stage === 'birth' ? newborns[0]?.birthAt : findStageEntry(entries, stage)?.at;
    if (at) {
      times[stage] = at;
    }
  }
  return times;
}

/** The furthest stage that has a time, so an entry from another device never moves it back. */
export function getCurrentStage(times: StageTimes): Stage {
  return STAGES.filter(stage => times[stage]).at(-1) ?? 'early';
}

/** The stage that a new entry is made in. */
export function getEntryStage(times: StageTimes): NonNullable<LaborEntry['stage']> {
  const stage = getCurrentStage(times);
  return stage === 'placenta' ? 'postpartum' : stage;
}

/** Ignores seconds, because a typed time has none. */
export function isEarlierMinute(first: Instant, second: Instant): boolean {
  return Math.floor(Date.parse(first) / MINUTE_MS) < Math.floor(Date.parse(second) / MINUTE_MS);
}

/** The nearest stage that `at` is out of order with. */
export function findStageConflict(
  times: StageTimes,
  stage: Stage,
  at: Instant,
): { stage: Stage; at: Instant; relation: 'before' | 'after' } | null {
  const recorded = STAGES.flatMap(other => {
    const otherAt = times[other];
    return otherAt ? [{ stage: other, at: otherAt }] : [];
  });
  const index = STAGES.indexOf(stage);
  const previous = recorded.filter(other => STAGES.indexOf(other.stage) < index).at(-1);
  const next = recorded.find(other => STAGES.indexOf(other.stage) > index);
  if (previous && isEarlierMinute(at, previous.at)) {
    return { ...previous, relation: 'before' };
  }
  return next && isEarlierMinute(next.at, at) ? { ...next, relation: 'after' } : null;
}

export type UndoTarget =
  { stage: 'birth'; newborn: Newborn } | { stage: Exclude<Stage, 'birth'>; entries: LaborEntry[] };

/** The last step forward, while it is under 5 minutes old and no undo has followed it. */
export function findUndoTarget(
  labor: Labor,
  records: StageRecords,
  now: Instant,
): UndoTarget | null {
  const stage = getCurrentStage(getStageTimes(records));
  const isUndoable = (record: LaborEntry | Newborn): boolean =>
    record.createdAt > (labor.undoneAt ?? '') &&
    Date.parse(now) - Date.parse(record.createdAt) <= UNDO_WINDOW_MS;
  if (labor.signedOff) {
    return null;
  }
  if (stage === 'birth') {
    const newborn = records.newborns[records.newborns.length - 1];
    return isUndoable(newborn) && !newborn.signedOff ? { stage, newborn } : null;
  }
  const entries = records.entries.filter(entry => entry.kind === 'stage' && entry.stage === stage);
  return entries.length > 0 && entries.every(isUndoable) ? { stage, entries } : null;
}
