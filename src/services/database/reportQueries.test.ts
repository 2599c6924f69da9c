import { createTestDevice } from '../../../dev/testing/createTestDevice';
import { FakeApi } from '../../../dev/fakes/FakeApi';
import type { PatchOf } from '../../domain/records';
import { listPeriods, type DateRange } from '../../domain/reports/range';
import { buildReport, listFigureEpisodes, type Report } from '../../domain/reports/report';
import { readReportEpisodes } from './reportQueries';

const TIMEZONE = 'America/Los_Angeles';
const FIRST_QUARTER = { from: '2026-01-01', to: '2026-03-31' };
const APGAR_9 = { color: 1, heartRate: 2, reflex: 2, tone: 2, breathing: 2 };

interface Course {
  episode: PatchOf<'episodes'>;
  babies?: PatchOf<'newborns'>[];
  transfer?: PatchOf<'transfers'>;
  perineum?: PatchOf<'postpartumRecords'>['perineum'];
  bloodLossMl?: number[];
}

const PRACTICE: Record<string, Course> = {
  // First day of the range, 40w0d, at home.
  Adler: {
    episode: {
      status: 'closed',
      outcome: 'delivered',
      outcomeDate: '2026-01-01',
      edd: '2026-01-01',
    },
    babies: [
      { birthAt: '2026-01-01T08:00:00.000Z', weightG: 3400, birthMode: 'water', apgar5: APGAR_9 },
    ],
    transfer: { phase: 'intrapartum', cancelledAt: '2026-01-01T07:00:00.000Z' },
    perineum: 'intact',
    bloodLossMl: [200, 299],
  },
  // Twins at 36w6d, one stillborn. 23:30 on the last day of the range, which is April in UTC.
  Baker: {
    episode: {
      status: 'delivered',
      outcome: 'delivered',
      outcomeDate: '2026-03-31',
      edd: '2026-04-22',
    },
    babies: [
      {
        birthAt: '2026-04-01T06:30:00.000Z',
        weightG: 2499,
        birthMode: 'vaginal',
        apgar5: { ...APGAR_9, tone: 0, reflex: 1 },
      },
      {
        birthAt: '2026-04-01T06:50:00.000Z',
        weightG: 2500,
        birthMode: 'vaginal',
        outcome: 'stillbirth',
      },
    ],
    perineum: 'second',
    bloodLossMl: [500],
  },
  // Delivered by the practice at 41w0d, then transferred.
  Cruz: {
    episode: {
      status: 'transferred',
      outcome: 'transferred',
      outcomeDate: '2026-02-10',
      edd: '2026-02-03',
    },
    babies: [
      { birthAt: '2026-02-10T20:00:00.000Z', weightG: 4500, birthMode: 'vaginal', apgar5: APGAR_9 },
    ],
    transfer: { phase: 'postpartum', urgency: 'emergency' },
    perineum: 'thirdB',
    bloodLossMl: [600, 400],
  },
  // Transferred in labor; cesarean in hospital at 42w0d.
  Diaz: {
    episode: {
      status: 'transferred',
      outcome: 'transferred',
      outcomeDate: '2026-02-20',
      edd: '2026-02-06',
    },
    babies: [
      { birthAt: '2026-02-21T02:00:00.000Z', birthMode: 'cesarean', isAttendedElsewhere: true },
    ],
    transfer: { phase: 'intrapartum', urgency: 'nonUrgent' },
  },
  // Delivered with no labor charted.
  Evans: { episode: { status: 'delivered', outcome: 'delivered', outcomeDate: '2026-03-05' } },
  Frank: { episode: { status: 'closed', outcome: 'loss', outcomeDate: '2026-01-15' } },
  // Still pregnant, and due in the range.
  Gupta: { episode: { status: 'active', edd: '2026-03-30' } },
  // 23:59 on the day before the range, which is January in UTC.
  Hale: {
    episode: {
      status: 'delivered',
      outcome: 'delivered',
      outcomeDate: '2025-12-31',
      edd: '2026-01-04',
    },
    babies: [{ birthAt: '2026-01-01T07:59:00.000Z', weightG: 3000 }],
  },
};

function createPractice() {
  const api = new FakeApi();
  const { store } = api;
  for (const [lastName, course] of Object.entries(PRACTICE)) {
    const clientId = store.save('clients', { type: 'prenatal', lastName });
    const episodeId = store.save('episodes', {
      clientId,
      plannedBirthplace: 'home',
      ...course.episode,
    });
    const parents = { clientId, episodeId };
    course.babies?.forEach((baby, index) =>
      store.save(
        'newborns',
        { ...parents, birthOrder: index + 1, ...baby },
        `${lastName}-${index}`,
      ),
    );
    if (course.transfer) {
      store.save('transfers', { ...parents, ...course.transfer });
    }
    if (course.perineum) {
      const laborId = store.save('labors', { ...parents, status: 'born' });
      store.save('postpartumRecords', { ...parents, laborId, perineum: course.perineum });
      course.bloodLossMl?.forEach(amountMl =>
        store.save('laborEntries', {
          ...parents,
          laborId,
          kind: 'bloodLoss',
          details: { amountMl },
        }),
      );
    }
  }
  return api;
}

async function readEpisodes(api: FakeApi, range: DateRange) {
  const device = await createTestDevice(api);
  await device.sync();
  return readReportEpisodes(device.database, { ...range, timezone: TIMEZONE });
}

async function readReport(api = createPractice(), range = FIRST_QUARTER) {
  return buildReport(await readEpisodes(api, range), range, TIMEZONE);
}

function listNames(report: Report, figureKey: string) {
  return listFigureEpisodes(report, figureKey)
    .map(({ chart }) => chart.client.lastName)
    .sort();
}

function getCounts(report: Report, name: string) {
  const breakdown = [report.birthsByPeriod, ...report.transfers, ...report.outcomes].find(
    candidate => candidate.name === name,
  )!;
  return Object.fromEntries(
    breakdown.figures
      .filter(({ count }) => count > 0)
      .map(({ key, count }) => [key.split('.')[1], count]),
  );
}

test('reads one row per episode of the range, also for twins', async () => {
  const rows = await readEpisodes(createPractice(), FIRST_QUARTER);

  expect(rows.map(({ chart }) => chart.client.lastName)).toEqual([
    'Adler',
    'Frank',
    'Cruz',
    'Diaz',
    'Evans',
    'Gupta',
    'Baker',
  ]);
});

test('the transfer rate is 2 transferred of 5 delivered or transferred', async () => {
  expect((await readReport()).transferRate).toBe(2 / 5);
});

test('has no transfer rate when the denominator is 0', async () => {
  const report = await readReport(createPractice(), { from: '2026-01-15', to: '2026-01-15' });

  expect(report.transferRate).toBeNull();
});

test('clients delivered includes a transfer after the birth, and not one before it', async () => {
  expect(listNames(await readReport(), 'clientsDelivered')).toEqual([
    'Adler',
    'Baker',
    'Cruz',
    'Evans',
  ]);
});

test('one live and one stillborn twin are 1 episode, 1 live birth, 1 stillbirth and 0 neonatal deaths', async () => {
  const report = await readReport(createPractice(), { from: '2026-03-31', to: '2026-03-31' });

  expect(listNames(report, 'births')).toEqual(['Baker']);
  expect(getCounts(report, 'birthOutcome')).toEqual({ live: 1, stillbirth: 1 });
});

test.each([
  ['period', { '2026-01': 1, '2026-02': 2, '2026-03': 2 }],
  ['episodeOutcome', { delivered: 3, transferred: 2, loss: 1 }],
  ['phase', { intrapartum: 1, postpartum: 1 }],
  ['urgency', { nonUrgent: 1, emergency: 1 }],
  ['newbornTransfer', { stayed: 3 }],
  ['birthplace', { home: 4, hospital: 1 }],
  ['birthMode', { vaginal: 3, water: 1, cesarean: 1 }],
  ['gestation', { preterm: 2, fullTerm: 1, lateTerm: 1, postterm: 1 }],
  ['birthWeight', { low: 1, normal: 2, veryHigh: 1, unrecorded: 1 }],
  ['apgar', { low: 1, normal: 2, unrecorded: 1 }],
  ['perineum', { intact: 1, second: 1, third: 1, unrecorded: 1 }],
  ['bloodLoss', { normal: 1, high: 1, hemorrhage: 1, unrecorded: 1 }],
])('the %s breakdown is %j', async (name, expected) => {
  expect(getCounts(await readReport(), name)).toEqual(expected);
});

test('uses a corrected birth weight', async () => {
  const api = createPractice();
  api.store.save('addenda', {
    recordType: 'newborns',
    recordId: 'Adler-0',
    kind: 'correction',
    changes: [{ field: 'weightG', value: 4100 }],
  });

  expect(listNames(await readReport(api), 'birthWeight.high')).toEqual(['Adler']);
});

test('leaves out a newborn entered in error', async () => {
  const api = createPractice();
  api.store.save('addenda', {
    recordType: 'newborns',
    recordId: 'Baker-1',
    kind: 'enteredInError',
  });

  expect((await readReport(api)).totals.births.count).toBe(4);
});

test('groups a range of more than 24 months by year', () => {
  expect(listPeriods({ from: '2024-12-31', to: '2026-12-01' })).toEqual(['2024', '2025', '2026']);
});
