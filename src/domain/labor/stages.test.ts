import { atMinute, buildBirth } from '../../../dev/testing/buildBirth';
import { listEntryRules, listNewbornRules } from './rules';
import { findUndoTarget, getCurrentStage, type Stage } from './stages';
import { summarizeLabor } from './summary';
import { buildTimeline } from './timeline';

const CONTEXT = { timezone: 'UTC', units: 'us', now: atMinute(600) } as const;

function buildStage(stage: Stage, minute: number) {
  return { kind: 'stage', stage, at: atMinute(minute) } as const;
}

describe('stage times', () => {
  test('leaves a skipped stage without a time', () => {
    const birth = buildBirth({ laborEntries: [buildStage('pushing', 5)] });

    expect(birth.stageTimes).toEqual({ pushing: atMinute(5) });
  });

  test('keeps the furthest stage when another device records an earlier one later', () => {
    const birth = buildBirth({ laborEntries: [buildStage('pushing', 5), buildStage('active', 9)] });

    expect(getCurrentStage(birth.stageTimes)).toBe('pushing');
  });

  test('uses the earliest of two entries for one stage', () => {
    const birth = buildBirth({ laborEntries: [buildStage('active', 9), buildStage('active', 5)] });

    expect(birth.stageTimes.active).toBe(atMinute(5));
  });

  test('prefers a corrected entry to an earlier one', () => {
    const corrected = { ...buildStage('active', 9), details: { correctionReason: 'Wrong time' } };
    const birth = buildBirth({ laborEntries: [buildStage('active', 5), corrected] });

    expect(birth.stageTimes.active).toBe(atMinute(9));
  });

  test('counts 20 minutes from a birth at 01:50 EDT to a placenta at 01:10 EST', () => {
    const birth = buildBirth({
      newborns: [{ birthAt: new Date('2027-11-07T01:50:00-04:00').toISOString() }],
      laborEntries: [
        { ...buildStage('placenta', 0), at: new Date('2027-11-07T01:10:00-05:00').toISOString() },
      ],
    });

    expect(summarizeLabor(birth).thirdStageMinutes).toBe(20);
    expect(buildTimeline(birth).map(item => item.type)).toEqual(['entry', 'birth']);
  });
});

describe('findUndoTarget', () => {
  const laborEntries = [buildStage('active', 0), buildStage('transition', 2)];

  test.each([
    [7, 'transition'],
    [7.1, undefined],
  ])('at minute %s offers %s', (minute, expectedStage) => {
    const birth = buildBirth({ laborEntries });

    expect(findUndoTarget(birth.labor, birth, atMinute(minute))?.stage).toBe(expectedStage);
  });

  test('offers no second undo', () => {
    const birth = buildBirth({ labors: [{ undoneAt: atMinute(3) }], laborEntries });

    expect(findUndoTarget(birth.labor, birth, atMinute(4))).toBeNull();
  });
});

describe('time rules', () => {
  const birth = buildBirth({
    newborns: [{ birthAt: atMinute(10.5) }, { birthAt: atMinute(20) }],
    laborEntries: [buildStage('pushing', 0), buildStage('placenta', 30)],
  });

  function checkPlacentaTime(minute: number, reason: string | null = 'Charted late') {
    const base = { id: 'entry', ...buildStage('placenta', 30) };
    const values = { ...base, at: atMinute(minute), 'details.correctionReason': reason };
    return Object.assign({}, ...listEntryRules(birth, base).map(rule => rule(values, CONTEXT)));
  }

  function checkBirthTime(newbornIndex: number, minute: number) {
    const newborn = birth.newborns[newbornIndex];
    const base = { id: newborn.id, birthAt: newborn.birthAt };
    const values = { ...base, birthAt: atMinute(minute), birthTimeReason: 'Charted late' };
    const rules = listNewbornRules(birth, newborn, base);
    return Object.assign({}, ...rules.map(rule => rule(values, CONTEXT))).birthAt?.messageKey;
  }

  test('refuses a placenta before the birth', () => {
    expect(checkPlacentaTime(9).at.messageKey).toBe('labor.stageOrder.before.birth');
  });

  test('accepts a typed time in the minute of the birth', () => {
    expect(checkPlacentaTime(10)).toEqual({});
  });

  test('requires a reason for a corrected time', () => {
    expect(Object.keys(checkPlacentaTime(25, null))).toEqual(['details.correctionReason']);
  });

  test('refuses a birth after the placenta', () => {
    expect(checkBirthTime(0, 31)).toBe('labor.stageOrder.after.placenta');
  });

  test('refuses a second twin before the first', () => {
    expect(checkBirthTime(1, 9)).toBe('labor.stageOrder.before.birth');
  });

  test('accepts a second twin after the first placenta', () => {
    expect(checkBirthTime(1, 35)).toBeUndefined();
  });
});
