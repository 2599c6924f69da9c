import { atMinute, buildBirth } from '../../../dev/testing/buildBirth';
import type { Mutation, RecordMutation } from '../mutations';
import { buildHospitalBirths, buildLaborStart, buildTransfer } from './mutations';
import type { HospitalOutcome } from './types';

function listPayloads(mutations: Mutation[], collection: string) {
  return (mutations as RecordMutation[])
    .filter(mutation => mutation.collection === collection)
    .map(mutation => mutation.payload);
}

test('starts a labor without a status, so that a late sync cannot reopen it', () => {
  const birth = buildBirth({ labors: [] });

  expect(listPayloads([buildLaborStart(birth)], 'labors')).toEqual([
    { clientId: 'client', episodeId: birth.episode.id },
  ]);
});

test('gives the transfer of a baby the newborn phase', () => {
  const birth = buildBirth({ newborns: [{ birthAt: atMinute(0) }] });
  const newbornId = '22222222-2222-4222-8222-222222222222';

  const mutation = buildTransfer(birth, { newbornId, decidedAt: atMinute(30) });

  expect(mutation).toMatchObject({ collection: 'transfers', payload: { phase: 'newborn' } });
});

test('gives a twin who is born in hospital the next birth order', () => {
  const birth = buildBirth({ newborns: [{ birthAt: atMinute(0) }] }, { fetusCount: 2 });

  const mutations = buildHospitalBirths(birth, { birthAt: atMinute(90), babyCount: 1 }, undefined);

  expect(listPayloads(mutations, 'newborns')).toMatchObject([
    { birthOrder: 2, birthAt: atMinute(90), isAttendedElsewhere: true },
  ]);
});

test('passes a corrected hospital time only to the baby that still has the old one', () => {
  const birth = buildBirth({
    newborns: [90, 95].map(minute => ({ birthAt: atMinute(minute), isAttendedElsewhere: true })),
  });
  const previous = { birthAt: atMinute(90) } as HospitalOutcome;

  const mutations = buildHospitalBirths(birth, { birthAt: atMinute(88), babyCount: 2 }, previous);

  expect(mutations).toMatchObject([{ recordId: 'newborns-0', payload: { birthAt: atMinute(88) } }]);
});
