import { screen, waitFor } from '@testing-library/react-native';
import { FakeApi } from '../../../dev/fakes/FakeApi';
import { fill, press, renderSignedInApp } from '../../../dev/testing/renderApp';
import { deriveHospitalOutcomeId, derivePostpartumRecordId } from '../../domain/labor/ids';

const AT = '2027-01-04T15:00:00.000Z';
const SAFETY_NOTE = 'Call only at work';

function createApiWithBirth() {
  const api = new FakeApi();
  const clientId = api.store.save('clients', { type: 'prenatal', lastName: 'Brandt' });
  const episodeId = api.store.save('episodes', { clientId, status: 'active' });
  const birth = { clientId, episodeId };
  const laborId = api.store.save('labors', birth);
  const newbornId = api.store.save('newborns', { ...birth, birthOrder: 1, birthAt: AT });
  const transferId = api.store.save('transfers', { ...birth, phase: 'postpartum', decidedAt: AT });
  const visitId = api.store.save('visits', { clientId, kind: 'primary', date: AT });
  const reportId = api.store.save('labReports', { clientId });
  return { api, parentIds: { ...birth, laborId, newbornId, transferId, visitId, reportId } };
}

function saveConflict(api: FakeApi, collection, values, recordId?: string) {
  api.store.save(collection, values, recordId);
  api.store.events.at(-1)!.status = 'conflict';
}

async function openSyncScreen(api: FakeApi) {
  await renderSignedInApp(api);
  await press(/1 conflict/, 'tab');
}

test.each([
  ['allergies', { substance: 'Latex' }, 'Latex'],
  ['medications', { name: 'Iron' }, 'Iron'],
  ['priorPregnancies', { outcome: 'liveBirth', year: 2021 }, '2021'],
  ['confidentialHistories', { notes: SAFETY_NOTE }, SAFETY_NOTE],
  ['visitDoses', { drug: 'other', otherDrug: 'Iron', at: AT }, 'Iron'],
  ['criticalEvents', { at: AT, notes: 'Fainted' }, 'Fainted'],
  ['laborEntries', { kind: 'heartTones', at: AT, fhr: 142 }, '142'],
  ['postpartumRecords', { repairNotes: 'Two sutures' }, 'Two sutures'],
  ['newbornChecklistItems', { item: 'vitaminK', status: 'done', at: AT, lot: 'K7' }, 'K7'],
  ['hospitalOutcomes', { place: 'Mercy' }, 'Mercy'],
  ['reminders', { text: 'Call back', dueAt: AT }, 'Call back'],
  ['labResults', { test: 'Ferritin', value: '41' }, 'Ferritin'],
  ['coverages', { groupNumber: 'G-12' }, 'G-12'],
  ['billingProfiles', { legalName: 'Riverbend LLC' }, 'Riverbend LLC'],
  ['billingProviders', { lastName: 'Mendel' }, 'Mendel'],
  ['payers', { name: 'Cascade Health' }, 'Cascade Health'],
  ['fees', { kind: 'service', description: 'Home visit' }, 'Home visit'],
  ['payments', { kind: 'payment', amountCents: 100, at: AT, reference: 'R-9' }, 'R-9'],
])('opens the form of a record in %s', async (collection, values, expectedValue) => {
  const { api, parentIds } = createApiWithBirth();
  const derivedIds = {
    hospitalOutcomes: deriveHospitalOutcomeId(parentIds.transferId),
    postpartumRecords: derivePostpartumRecordId(parentIds.laborId),
  };
  saveConflict(api, collection, { ...parentIds, ...values }, derivedIds[collection]);
  await openSyncScreen(api);

  await press('Open record');

  expect(await screen.findByDisplayValue(expectedValue)).toBeOnTheScreen();
});

test('correcting a failed item from the Sync screen sends it', async () => {
  const { api } = createApiWithBirth();
  api.rejectItem = ({ payload }) =>
    payload.substance === 'Latx'
      ? { code: 'invalid_value', field: 'substance', message: '' }
      : undefined;
  await renderSignedInApp(api);
  await press(/Brandt/);
  await press('Health history', 'tab');
  await press('Add allergy');
  await fill('Allergic to', 'Latx');
  await fill('Reaction', 'Hives');
  await press('Save allergy');
  await press('1 failed', 'tab');

  await press('Edit');
  await fill('Allergic to', 'Latex');
  await press('Save');

  await waitFor(() =>
    expect(api.store.listRecords('allergies')).toMatchObject([
      { substance: 'Latex', reaction: 'Hives' },
    ]),
  );
});

describe.each([
  ['provider', 1],
  ['admin', 0],
] as const)('staff-only answers, for role %s', (role, expectedCount) => {
  function createApiWithAnswers() {
    const { api, parentIds } = createApiWithBirth();
    api.store.save('users', { roles: [role] }, api.owner.id);
    saveConflict(api, 'confidentialHistories', {
      clientId: parentIds.clientId,
      notes: SAFETY_NOTE,
    });
    return api;
  }

  async function countShownAnswers() {
    await screen.findAllByText(/Safety screening/);
    return screen.queryAllByText(new RegExp(SAFETY_NOTE)).length;
  }

  test(`appear ${expectedCount} times in the list of conflicts`, async () => {
    await openSyncScreen(createApiWithAnswers());

    expect(await countShownAnswers()).toBe(expectedCount);
  });

  test(`appear ${expectedCount} times in the client's audit trail`, async () => {
    await renderSignedInApp(createApiWithAnswers());
    await press(/Brandt/);
    await press('Audit', 'tab');

    expect(await countShownAnswers()).toBe(expectedCount);
  });
});
