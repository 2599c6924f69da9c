import { atMinute, buildBirth as buildBirthFixture } from '../../../dev/testing/buildBirth';
import type { Mutation, RecordMutation } from '../mutations';
import {
  buildBirth,
  buildBirthChangeUpdates,
  buildHospitalBirths,
  buildLaborStart,
  buildTransfer,
  buildTransferChangeUpdates,
} from './mutations';
import type { HospitalOutcome } from './types';

const TIMEZONE = 'America/Los_Angeles';
const TRANSFERRED = {
  status: 'transferred',
  outcome: 'transferred',
  outcomeDate: '2027-03-10',
} as const;
const TRANSFER = { phase: 'intrapartum', decidedAt: atMinute(10) } as const;

function listPayloads(mutations: Mutation[], collection: string) {
  return (mutations as RecordMutation[])
    .filter(mutation => mutation.collection === collection)
    .map(mutation => mutation.payload);
}

test('starts a labor without a status, so that a late sync cannot reopen it', () => {
  const birth = buildBirthFixture({ labors: [] });

  expect(listPayloads([buildLaborStart(birth)], 'labors')).toEqual([
    { clientId: 'client', episodeId: birth.episode.id },
  ]);
});

test('dates a delivery in the practice time zone', () => {
  const mutations = buildBirth(
    buildBirthFixture(),
    { birthOrder: 1, birthAt: atMinute(-1) },
    TIMEZONE,
  );

  expect(listPayloads(mutations, 'episodes')).toEqual([
    { status: 'delivered', outcome: 'delivered', outcomeDate: '2027-03-09' },
  ]);
});

test('keeps the episode transferred when the baby is born before the ambulance comes', () => {
  const birth = buildBirthFixture({ transfers: [TRANSFER] }, TRANSFERRED);

  const mutations = buildBirth(birth, { birthOrder: 1, birthAt: atMinute(20) }, TIMEZONE);

  expect(listPayloads(mutations, 'episodes')).toEqual([]);
});

test('leaves the episode alone when a baby transfers', () => {
  const birth = buildBirthFixture({ newborns: [{ birthAt: atMinute(0) }] });
  const newbornId = '22222222-2222-4222-8222-222222222222';

  const mutations = buildTransfer(birth, { newbornId, decidedAt: atMinute(30) }, TIMEZONE);

  expect(mutations).toMatchObject([{ collection: 'transfers', payload: { phase: 'newborn' } }]);
});

test.each([
  ['active', []],
  ['delivered', [{ birthAt: atMinute(20) }]],
])('returns the episode to %s when its transfer is cancelled', (expectedStatus, newborns) => {
  const birth = buildBirthFixture({ transfers: [TRANSFER], newborns }, TRANSFERRED);

  const mutations = buildTransferChangeUpdates(birth, birth.transfers[0], null, TIMEZONE);

  expect(listPayloads(mutations, 'episodes')).toMatchObject([{ status: expectedStatus }]);
});

test('keeps a closed episode closed when the time of birth moves to another day', () => {
  const birth = buildBirthFixture(
    { newborns: [{ birthAt: atMinute(5) }] },
    { status: 'closed', outcome: 'delivered', outcomeDate: '2027-03-10' },
  );

  const mutations = buildBirthChangeUpdates(birth, birth.newborns[0], atMinute(-5), TIMEZONE);

  expect(listPayloads(mutations, 'episodes')).toEqual([
    { status: 'closed', outcome: 'delivered', outcomeDate: '2027-03-09' },
  ]);
});

test('gives a twin who is born in hospital the next birth order', () => {
  const birth = buildBirthFixture({ newborns: [{ birthAt: atMinute(0) }] }, { fetusCount: 2 });

  const mutations = buildHospitalBirths(birth, { birthAt: atMinute(90), babyCount: 1 }, undefined);

  expect(listPayloads(mutations, 'newborns')).toMatchObject([
    { birthOrder: 2, birthAt: atMinute(90), isAttendedElsewhere: true },
  ]);
});

test('passes a corrected hospital time only to the baby that still has the old one', () => {
  const birth = buildBirthFixture({
    newborns: [90, 95].map(minute => ({ birthAt: atMinute(minute), isAttendedElsewhere: true })),
  });
  const previous = { birthAt: atMinute(90) } as HospitalOutcome;

  const mutations = buildHospitalBirths(birth, { birthAt: atMinute(88), babyCount: 2 }, previous);

  expect(mutations).toMatchObject([{ recordId: 'newborns-0', payload: { birthAt: atMinute(88) } }]);
});
