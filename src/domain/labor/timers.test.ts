import { atMinute, buildBirth } from '../../../dev/testing/buildBirth';
import { findDuplicateIds, isLateEntry, listEmergencyLogs } from './timeline';
import {
  averageContractions,
  calculateHeartTonesDue,
  isCareOngoing,
  listNextDoses,
} from './timers';

function buildDose(minute: number, drug: string, nextDoseHours?: number) {
  return { kind: 'medication', at: atMinute(minute), details: { drug, nextDoseHours } } as const;
}

describe('calculateHeartTonesDue', () => {
  const heartTones = { kind: 'heartTones', at: atMinute(10), fhr: 140 } as const;
  const active = { kind: 'stage', stage: 'active', at: atMinute(0) } as const;

  test.each([
    ['early', null],
    ['active', atMinute(40)],
    ['transition', atMinute(40)],
    ['pushing', atMinute(15)],
  ] as const)('in stage %s returns %s', (stage, expectedDueAt) => {
    const birth = buildBirth({ laborEntries: [{ ...active, stage }, heartTones] });

    expect(calculateHeartTonesDue(birth, {})).toBe(expectedDueAt);
  });

  test('uses the interval of the practice', () => {
    const birth = buildBirth({ laborEntries: [active, heartTones] });

    expect(calculateHeartTonesDue(birth, { activeHeartTonesMinutes: 15 })).toBe(atMinute(25));
  });

  test('is not reset by an entry without a rate', () => {
    const blank = { kind: 'heartTones', at: atMinute(30) } as const;
    const birth = buildBirth({ laborEntries: [active, heartTones, blank] });

    expect(calculateHeartTonesDue(birth, {})).toBe(atMinute(40));
  });

  test('keeps timing the second twin after the first is born', () => {
    const birth = buildBirth(
      { laborEntries: [{ ...heartTones, baby: 'B' }], newborns: [{ birthAt: atMinute(12) }] },
      { fetusCount: 2 },
    );

    expect(calculateHeartTonesDue(birth, {})).toBe(atMinute(15));
  });
});

test('times the next dose from the latest dose of each drug', () => {
  const { entries } = buildBirth({
    laborEntries: [buildDose(0, 'Penicillin G', 4), buildDose(230, 'penicillin g', 4)],
  });

  expect(listNextDoses(entries).map(dose => dose.at)).toEqual([atMinute(470)]);
});

test('flags doses of one drug within 10 minutes as duplicates', () => {
  const { entries } = buildBirth({
    laborEntries: [
      buildDose(0, 'Oxytocin'),
      buildDose(2, 'Misoprostol'),
      buildDose(3, 'oxytocin'),
      buildDose(20, 'Oxytocin'),
    ],
  });

  expect([...findDuplicateIds(entries)]).toEqual(['laborEntries-0', 'laborEntries-2']);
});

test('averages contractions from start to start', () => {
  const contractions = [
    { startMs: 0, endMs: 50_000 },
    { startMs: 180_000, endMs: 250_000 },
    { startMs: 420_000 },
  ];

  expect(averageContractions(contractions)).toEqual({ durationSeconds: 60, intervalMinutes: 3.5 });
});

test.each([
  [30, false],
  [31, true],
])('an entry made after %s minutes is late: %s', (minute, isExpectedLate) => {
  expect(isLateEntry(atMinute(0), atMinute(minute))).toBe(isExpectedLate);
});

test.each([
  [359, true],
  [360, false],
])('%s minutes after the birth care is ongoing: %s', (minute, isExpectedOngoing) => {
  const birth = buildBirth({ labors: [{ status: 'born' }], newborns: [{ birthAt: atMinute(0) }] });

  expect(isCareOngoing(birth, atMinute(minute))).toBe(isExpectedOngoing);
});

test('joins the starts of two devices into one emergency log', () => {
  const { entries } = buildBirth({
    laborEntries: (['started', 'started', 'ended', 'started'] as const).map((step, minute) => ({
      kind: 'emergency',
      at: atMinute(minute),
      details: { emergency: 'hemorrhage', step },
    })),
  });

  expect(listEmergencyLogs(entries).map(log => log.entries.length)).toEqual([3, 1]);
});
