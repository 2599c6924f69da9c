import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FakeApi } from '../../../dev/fakes/FakeApi';
import { fill, press, renderSignedInApp } from '../../../dev/testing/renderApp';
import { DAY_MS, toInstant } from '../../domain/dates';

async function startPrimaryVisit() {
  const api = new FakeApi();
  const clientId = api.store.save('clients', { type: 'primary', lastName: 'Pike', sex: 'male' });
  api.store.save('allergies', { clientId, substance: 'Lidocaine' });
  await renderSignedInApp(api);
  await press(/Pike/);
  await press('Primary care visit');
  return api;
}

async function renderAfterBirth() {
  const api = new FakeApi();
  const birthAt = toInstant(Date.now() - 3 * DAY_MS);
  const clientId = api.store.save('clients', {
    type: 'prenatal',
    firstName: 'Clara',
    lastName: 'Castellan',
  });
  const episodeId = api.store.save('episodes', {
    clientId,
    status: 'delivered',
    outcome: 'delivered',
  });
  const childClientId = api.store.save('clients', {
    type: 'newborn',
    firstName: 'Ada',
    lastName: 'Castellan',
    sex: 'female',
    motherClientId: clientId,
  });
  api.store.save('newborns', {
    clientId,
    episodeId,
    childClientId,
    birthAt,
    birthOrder: 1,
    weightG: 3629,
  });
  await renderSignedInApp(api);
  return api;
}

async function readSavedVisit(api: FakeApi) {
  await waitFor(() => expect(api.store.listRecords('visits')).toHaveLength(1));
  return api.store.listRecords('visits')[0];
}

test('charts a primary care visit without an episode', async () => {
  const api = await startPrimaryVisit();

  await fill('Complaint', 'Sore throat');
  await press('Save visit');

  expect(await screen.findByText('Sore throat')).toBeOnTheScreen();
  expect(await readSavedVisit(api)).not.toHaveProperty('episodeId');
});

test('"Mark all normal" keeps an abnormal result and leaves the pelvic exam blank', async () => {
  const api = await startPrimaryVisit();
  await fireEvent.press((await screen.findAllByRole('radio', { name: 'Abnormal' }))[0]);

  await press('Mark all normal');
  await press('Save visit');

  const { exam } = await readSavedVisit(api);
  expect(exam).toMatchObject({ general: 'abnormal', heart: 'normal' });
  expect(exam).not.toHaveProperty('pelvic');
});

test('warns of an allergy to the medication being given', async () => {
  await startPrimaryVisit();

  await press('Add medication given');
  await press('Lidocaine', 'radio');

  expect(await screen.findByText('Allergy on record: Lidocaine')).toBeOnTheScreen();
});

test('a medication given before the first save belongs to the one visit', async () => {
  const api = await startPrimaryVisit();
  await fill('Complaint', 'Booster');
  await press('Add medication given');
  await press('Tdap vaccine', 'radio');
  await fill('Lot', 'T4821');
  await press('Save medication');
  await screen.findByText(/lot T4821/);

  await press('Save visit');

  expect(await screen.findByText('Booster · Tdap vaccine')).toBeOnTheScreen();
  expect(api.store.listRecords('visitDoses')).toMatchObject([
    { visitId: (await readSavedVisit(api)).id },
  ]);
});

test('the client list counts the days postpartum', async () => {
  await renderAfterBirth();

  expect(await screen.findByText(/^[234] days postpartum/)).toBeOnTheScreen();
});

test('an infant visit compares the weight with the birth weight', async () => {
  await renderAfterBirth();
  await press(/Clara Castellan/);
  await press('Visit for Ada');

  await fill('Baby’s weight, pounds', '7');

  expect(await screen.findByText(/−12.5% from birth/)).toBeOnTheScreen();
  expect(screen.getByText('Weight loss over 10%')).toBeOnTheScreen();
});

test('a newborn at 92.3 °F is refused as a vital and kept as a critical event', async () => {
  const api = await renderAfterBirth();
  await press(/Ada Castellan/);
  await press('Infant visit');
  await fill('Temperature', '92.3');
  await fill('Pulse', '120');
  await press('Save visit');
  await screen.findByText('Must be 93.2 to 109.4 °F');

  await press('Record as a critical event');
  await press('Save critical event');
  await screen.findByText(/^Critical event recorded/);
  await press('Save visit');

  expect(
    await screen.findByRole('button', { name: /Temperature 92.3 °F.*Urgent/ }),
  ).toBeOnTheScreen();
  expect((await readSavedVisit(api)).vitals).toEqual({ pulse: 120 });
});

test('a postpartum visit totals the ten EPDS items', async () => {
  await renderAfterBirth();
  await press(/Clara Castellan/);
  await press('Postpartum visit');

  for (const [index, score] of [...'2211112100'].entries()) {
    await fill(`EPDS item ${index + 1}`, score);
  }

  expect(await screen.findByText('EPDS 11 of 30')).toBeOnTheScreen();
});

test('refuses a postpartum visit dated before the birth', async () => {
  await renderAfterBirth();
  await press(/Clara Castellan/);
  await press('Postpartum visit');

  await fill('Date of visit', '01/01/2020');
  await press('Save visit');

  expect(await screen.findByText('Can’t be before the birth')).toBeOnTheScreen();
});

test('the first infant visit creates the baby’s missing chart', async () => {
  const api = new FakeApi();
  const clientId = api.store.save('clients', { type: 'prenatal', lastName: 'Castellan' });
  const episodeId = api.store.save('episodes', {
    clientId,
    status: 'delivered',
    outcome: 'delivered',
  });
  const birthAt = toInstant(Date.now() - 3 * DAY_MS);
  api.store.save('newborns', { clientId, episodeId, birthAt, birthOrder: 1, firstName: 'Ada' });
  await renderSignedInApp(api);
  await press(/Castellan/);
  await screen.findByRole('button', { name: 'Visit for Ada', busy: false });

  await press('Visit for Ada');
  await press('Save visit');

  const visit = await readSavedVisit(api);
  expect(api.store.listRecords('clients')).toContainEqual(
    expect.objectContaining({ id: visit.clientId, firstName: 'Ada', motherClientId: clientId }),
  );
});
