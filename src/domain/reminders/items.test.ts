import { buildChart } from '../../../dev/testing/buildChart';
import { toCalendarDate } from '../dates';
import type { Client, Episode } from '../records';
import { groupByDueDate, listSuggestedItems } from './items';

type Records = NonNullable<Parameters<typeof buildChart>[0]>;

const TIMEZONE = 'America/Los_Angeles';
const EPISODE_ID = '00000000-0000-4000-8000-000000000001';
const OTHER_ID = '00000000-0000-4000-8000-000000000002';
const BIRTH_AT = '2025-10-05T10:00:00.000Z';
// The LMP is 2025-01-01, so each whole week falls on a Wednesday.
const EPISODE = { id: EPISODE_ID, edd: '2025-10-08', createdAt: '2025-02-26T20:00:00.000Z' };
const DELIVERED = { status: 'delivered', outcome: 'delivered', outcomeDate: '2025-10-05' } as const;
const NEWBORN = { id: OTHER_ID, episodeId: EPISODE_ID, birthAt: BIRTH_AT, birthOrder: 1 };

interface Scenario extends Records {
  episode?: Partial<Episode>;
  client?: Partial<Client>;
  now?: string;
}

function listItems({ episode, client, now = BIRTH_AT, ...records }: Scenario = {}) {
  const chart = buildChart(
    { episodes: [{ ...EPISODE, ...episode }], ...records },
    { bloodType: 'A+', ...client },
  );
  return listSuggestedItems(chart, { timezone: TIMEZONE, now, templates: [] });
}

/** The due date of each suggestion, by its rule. */
function getDueDates(scenario?: Scenario): Record<string, string> {
  return Object.fromEntries(
    listItems(scenario).map(({ suggestion, dueAt }) => [
      suggestion?.rule.replace(/:\d+/, ''),
      toCalendarDate(dueAt, TIMEZONE),
    ]),
  );
}

function listRhRules(scenario: Scenario): string[] {
  const dates = getDueDates({ client: { bloodType: 'O-' }, ...scenario });
  return Object.keys(dates).filter(rule => rule.startsWith('rh'));
}

function buildVisit(date: string, values: NonNullable<Records['visits']>[number] = {}) {
  return {
    id: OTHER_ID,
    episodeId: EPISODE_ID,
    kind: 'prenatal' as const,
    date: `${date}T18:00:00.000Z`,
    ...values,
  };
}

describe('prenatal schedule', () => {
  test('follows the EDD', () => {
    expect(getDueDates({ client: { bloodType: 'O-' } })).toEqual({
      visit: '2025-02-26',
      initialLabs: '2025-02-26',
      anatomyScan: '2025-05-07',
      glucoseScreen: '2025-06-18',
      rhAt28Weeks: '2025-07-16',
      gbsCulture: '2025-09-10',
    });
  });

  test.each([
    ['Gestational diabetes screen', false],
    ['Urinalysis', true],
    ['Comprehensive metabolic panel', true],
  ])('after a glucose in the panel %s, the screen is due: %s', (panel, expected) => {
    const labResults = [{ panel, test: 'Glucose', collectedAt: '2025-06-20T18:00:00.000Z' }];

    expect('glucoseScreen' in getDueDates({ labResults })).toBe(expected);
  });

  test('moves with the EDD and keeps its ids', () => {
    const moved = { episode: { edd: '2025-10-15' } };

    expect(getDueDates(moved).gbsCulture).toBe('2025-09-17');
    expect(listItems(moved).map(item => item.id)).toEqual(listItems().map(item => item.id));
  });

  test.each([
    ['20w0d', '2025-05-21', '2025-06-18'],
    ['19w2d', '2025-05-16', '2025-06-18'],
    ['28w0d', '2025-07-16', '2025-07-30'],
    ['36w0d', '2025-09-10', '2025-09-17'],
  ])('suggests the visit after one at %s', (_, date, expected) => {
    expect(getDueDates({ visits: [buildVisit(date)] }).visit).toBe(expected);
  });

  test('prefers the next visit date that was charted', () => {
    const visits = [buildVisit('2025-05-21', { fields: { nextVisitOn: '2025-05-28' } })];

    expect(getDueDates({ visits }).visit).toBe('2025-05-28');
  });

  test('suggests the following visit once one is marked done', () => {
    const reminders = [{ sourceId: EPISODE_ID, rule: 'visit:0', done: true }];

    expect(getDueDates({ reminders }).visit).toBe('2025-03-26');
  });

  test('keeps a date that staff chose', () => {
    const dueAt = '2025-09-20T16:00:00.000Z';
    const reminders = [{ sourceId: EPISODE_ID, rule: 'gbsCulture', dueAt, isRescheduled: true }];

    expect(getDueDates({ reminders, episode: { edd: '2025-10-15' } }).gbsCulture).toBe(
      '2025-09-20',
    );
  });

  test('gives a client imported at 30 weeks nothing dated before the import', () => {
    const episode = { createdAt: '2025-08-01T20:00:00.000Z' };

    expect(getDueDates({ episode, client: { bloodType: null } })).toEqual({
      initialLabs: '2025-08-01',
      rhAt28Weeks: '2025-08-01',
      visit: '2025-08-13',
      gbsCulture: '2025-09-10',
    });
  });

  test.each([[{}], [DELIVERED]])('gives an imported past pregnancy nothing: %o', values => {
    const episode = { ...values, createdAt: '2025-12-20T20:00:00.000Z' };

    expect(listItems({ episode, client: { bloodType: null }, now: episode.createdAt })).toEqual([]);
  });

  test('replaces a test with its follow-up once it is ordered', () => {
    const orderedAt = '2025-09-10T18:00:00.000Z';

    const dates = getDueDates({ labOrders: [{ id: OTHER_ID, tests: ['gbsCulture'], orderedAt }] });

    expect([dates.gbsCulture, dates.labFollowUp]).toEqual([undefined, '2025-09-17']);
  });

  test.each(['transferred', 'leftCare'] as const)('is cancelled by the outcome %s', outcome => {
    const status = outcome === 'leftCare' ? 'closed' : outcome;

    expect(listItems({ episode: { status, outcome, outcomeDate: '2025-08-01' } })).toEqual([]);
  });
});

describe('postpartum schedule', () => {
  test('follows the birth', () => {
    expect(getDueDates({ episode: DELIVERED, newborns: [NEWBORN] })).toEqual({
      postpartum24Hours: '2025-10-06',
      newbornScreens: '2025-10-06',
      postpartum72Hours: '2025-10-07',
      postpartum2Weeks: '2025-10-12',
      postpartum6Weeks: '2025-11-16',
    });
  });

  test('a visit completes its own and earlier windows', () => {
    const visits = [buildVisit('2025-10-12', { kind: 'postpartumMother' })];

    expect(Object.keys(getDueDates({ episode: DELIVERED, visits }))).toEqual(['postpartum6Weeks']);
  });

  test('a stillbirth keeps the visits and has no newborn screens', () => {
    const dates = getDueDates({
      episode: DELIVERED,
      newborns: [{ ...NEWBORN, outcome: 'stillbirth' }],
    });

    expect([dates.postpartum24Hours, dates.newbornScreens]).toEqual(['2025-10-06', undefined]);
  });

  test('a loss has follow-up visits only', () => {
    const episode = { status: 'closed', outcome: 'loss', outcomeDate: '2025-04-01' } as const;

    expect(getDueDates({ episode, now: '2025-04-01T20:00:00.000Z' })).toEqual({
      lossFollowUp2Weeks: '2025-04-08',
      lossFollowUp6Weeks: '2025-05-13',
    });
  });
});

describe('Rh immune globulin', () => {
  test.each([
    ['delivered', 'delivered', 'rhAfterBirth'],
    ['closed', 'loss', 'rhAfterLoss'],
    ['transferred', 'transferred', 'rhHandOver'],
    ['closed', 'leftCare', 'rhHandOver'],
  ] as const)('stays a year after status=%s outcome=%s', (status, outcome, expected) => {
    const episode = { status, outcome, outcomeDate: '2025-08-01' };
    const client = { bloodType: 'O-', isInactive: true } as const;

    expect(listRhRules({ episode, client, now: '2026-08-01T20:00:00.000Z' })).toEqual([expected]);
  });

  test('is suggested after bleeding', () => {
    const visits = [buildVisit('2025-04-02', { fields: { warningSymptoms: ['bleeding'] } })];

    expect(listRhRules({ visits })).toEqual(['rhAfterBleeding', 'rhAt28Weeks']);
  });

  test('is suggested after abdominal trauma', () => {
    const visits = [buildVisit('2025-04-02', { fields: { warningSymptoms: ['abdominalTrauma'] } })];

    expect(listRhRules({ visits })).toEqual(['rhAfterTrauma', 'rhAt28Weeks']);
  });

  test('an early dose does not count as the one at 28 weeks', () => {
    const visits = [buildVisit('2025-04-02', { fields: { warningSymptoms: ['bleeding'] } })];
    const visitDoses = [{ drug: 'rhImmuneGlobulin' as const, at: visits[0].date }];

    expect(listRhRules({ visits, visitDoses })).toEqual(['rhAt28Weeks']);
  });

  test.each([
    ['2025-07-16T18:00:00.000Z', ['rhAfterBirth']],
    ['2025-10-05T12:00:00.000Z', []],
  ])('after the birth, a dose at %s leaves %o', (at, expected) => {
    const laborEntries = [{ at, details: { drug: 'RhoGAM' } }];

    expect(listRhRules({ episode: DELIVERED, newborns: [NEWBORN], laborEntries })).toEqual(
      expected,
    );
  });

  test('a dose entered in error does not count', () => {
    const visitDoses = [{ id: OTHER_ID, drug: 'rhImmuneGlobulin' as const, at: BIRTH_AT }];
    const addenda = [{ recordId: OTHER_ID, kind: 'enteredInError' as const }];

    expect(listRhRules({ visitDoses, addenda })).toEqual(['rhAt28Weeks']);
  });
});

test('groups by the date in the practice’s time zone', () => {
  const [item] = listItems();
  const lateEvening = { ...item, dueAt: '2025-03-02T07:30:00.000Z' };

  expect(groupByDueDate([lateEvening], '2025-03-01', TIMEZONE).today).toEqual([lateEvening]);
});
