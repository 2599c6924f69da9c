import { formatInstant } from '../dates';
import type { FieldContext, Problem, RecordRule } from '../fields/definition';
import type { PathValues } from '../paths';
import type { BirthChart } from './birthChart';
import { findStageConflict, isEarlierMinute, type Stage, type StageTimes } from './stages';
import { getBabyLetter, type Newborn, type Transfer } from './types';

function checkStageOrder(
  times: StageTimes,
  stage: Stage,
  at: unknown,
  { timezone }: FieldContext,
): Problem | null {
  const conflict = typeof at === 'string' ? findStageConflict(times, stage, at) : null;
  return (
    conflict && {
      messageKey: `labor.stageOrder.${conflict.relation}.${conflict.stage}`,
      parameters: { time: formatInstant(conflict.at, timezone, 'MMM D, HH:mm') },
    }
  );
}

/** A changed time at `timePath` needs a new text at `reasonPath`. */
function createCorrectionRule(base: PathValues, timePath: string, reasonPath: string): RecordRule {
  return values => {
    const isCorrected = values[timePath] != null && values[timePath] !== base[timePath];
    const hasNewReason = values[reasonPath] != null && values[reasonPath] !== base[reasonPath];
    return isCorrected && !hasNewReason
      ? { [reasonPath]: { messageKey: 'labor.correctionNeedsReason' } }
      : {};
  };
}

function createOrderRule(
  base: PathValues,
  path: string,
  times: StageTimes,
  stage: Stage,
): RecordRule {
  return (values, context) => {
    // Two devices' clocks can leave stored times out of order; that must not block other edits.
    const isStoredTime = base.id != null && values[path] === base[path];
    const problem = isStoredTime ? null : checkStageOrder(times, stage, values[path], context);
    return problem ? { [path]: problem } : {};
  };
}

/** Refuses a time at `path` that precedes the birth of `newborn`. */
export function createAfterBirthRule(base: PathValues, path: string, newborn: Newborn): RecordRule {
  return createOrderRule(base, path, { birth: newborn.birthAt }, 'placenta');
}

/** The rules of an entry's form that depend on the rest of the labor. */
export function listEntryRules(birth: BirthChart, base: PathValues): RecordRule[] {
  if (base.kind === 'stage') {
    return [
      createOrderRule(base, 'at', birth.stageTimes, base.stage as Stage),
      ...(base.id ? [createCorrectionRule(base, 'at', 'details.correctionReason')] : []),
    ];
  }
  const newborn = birth.newborns.find(candidate => getBabyLetter(candidate) === base.baby);
  return base.kind === 'babyVitals' && newborn ? [createAfterBirthRule(base, 'at', newborn)] : [];
}

export function listNewbornRules(
  birth: BirthChart,
  newborn: Newborn,
  base: PathValues,
): RecordRule[] {
  if (newborn.isAttendedElsewhere) {
    return [];
  }
  const previous = birth.attendedNewborns
    .filter(other => other.birthOrder < newborn.birthOrder)
    .at(-1);
  return [
    // A later twin follows the earlier one, and can follow the first placenta.
    previous
      ? createAfterBirthRule(base, 'birthAt', previous)
      : createOrderRule(base, 'birthAt', birth.stageTimes, 'birth'),
    createCorrectionRule(base, 'birthAt', 'birthTimeReason'),
  ];
}

/** A hospital birth follows the decision to transfer, and a mode of birth needs its time. */
export function createHospitalBirthRule(transfer: Transfer): RecordRule {
  return ({ birthAt, birthMode }): ReturnType<RecordRule> => {
    if (typeof birthAt !== 'string') {
      return birthMode ? { birthAt: { messageKey: 'validation.required' } } : {};
    }
    return isEarlierMinute(birthAt, transfer.decidedAt)
      ? { birthAt: { messageKey: 'transfer.beforeDecision' } }
      : {};
  };
}
