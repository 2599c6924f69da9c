import { screen } from '@testing-library/react-native';
import { FakeApi, FakeRefusal } from '../dev/fakes/FakeApi';
import {
  enterPin,
  fill,
  press,
  renderApp,
  renderSignedInApp,
  submitCredentials,
} from '../dev/testing/renderApp';

function createApiWithPregnancy() {
  const api = new FakeApi();
  const clientId = api.store.save('clients', {
    type: 'prenatal',
    firstName: 'Lena',
    lastName: 'Brandt',
    phone: '555-0101',
  });
  api.store.save('episodes', { clientId, status: 'active', lmp: '2025-01-01', edd: '2025-10-08' });
  return api;
}

async function startVisit(systolic: string, diastolic: string) {
  await press(/Lena Brandt/);
  await press('Prenatal visit');
  await fill('Systolic', systolic);
  await fill('Diastolic', diastolic);
}

test('acceptance 1: adding a client replaces the empty state', async () => {
  await renderSignedInApp();
  expect(screen.getByText('No clients yet — add your first client')).toBeOnTheScreen();

  await press('Add client');
  await fill('Last name', 'Brandt');
  await press('Save client');
  await screen.findByRole('tab', { name: 'Audit' });
  await press('Back');

  expect(await screen.findAllByRole('button', { name: /Brandt/ })).toHaveLength(1);
  expect(screen.queryByText('No clients yet — add your first client')).toBeNull();
});

test('acceptance 2: LMP 2025-01-01 gives EDD 2025-10-08', async () => {
  const api = new FakeApi();
  api.store.save('clients', { type: 'prenatal', lastName: 'Brandt' });
  await renderSignedInApp(api);

  await press(/Brandt/);
  await press('Open a pregnancy');
  await fill('Last menstrual period', '2025-01-01');
  await press('Save pregnancy');

  expect(await screen.findByText('Due Oct 8, 2025 · by LMP')).toBeOnTheScreen();
});

test('acceptance 3: an offline visit is pending, then reaches a second device', async () => {
  const { api } = await renderSignedInApp(createApiWithPregnancy());
  api.setNetworkMode('offline');
  await startVisit('118', '72');
  await press('Save visit');
  expect(await screen.findByText('Pending sync')).toBeOnTheScreen();

  api.setNetworkMode('online');
  await screen.findByText('Draft');
  await screen.unmount();
  await renderSignedInApp(api);
  await press(/Lena Brandt/);

  expect(await screen.findByText('118/72')).toBeOnTheScreen();
});

test('acceptance 4: a signed visit is read-only and offers only an addendum', async () => {
  await renderSignedInApp(createApiWithPregnancy());
  await startVisit('118', '72');
  await press('Sign off');
  await enterPin();

  await press(/118\/72/);

  expect(await screen.findByRole('button', { name: 'Add addendum' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Systolic')).toBeDisabled();
  expect(screen.queryByRole('button', { name: /Save visit|Sign off|Delete draft/ })).toBeNull();
});

test('acceptance 5: the audit tab shows a phone change with its user and device', async () => {
  await renderSignedInApp(createApiWithPregnancy());
  await press(/Lena Brandt/);
  await press('Demographics', 'tab');
  await press('Edit client');
  await fill('Phone', '555-0199');
  await press('Save client');

  await press('Audit', 'tab');

  const change = await screen.findByText('Phone changed from 555-0101 to 555-0199');
  await screen.findAllByText(/Rosa Mendel · Test tablet/);
  expect(change.parent).toHaveTextContent(/Rosa Mendel · Test tablet/);
});

test('acceptance 12: BP 80/120 is rejected', async () => {
  const { api } = await renderSignedInApp(createApiWithPregnancy());
  await startVisit('80', '120');

  await press('Save visit');

  expect(await screen.findByText('Systolic must exceed diastolic')).toBeOnTheScreen();
  expect(api.store.listRecords('visits')).toEqual([]);
});

test('restores a form draft after a restart without a connection', async () => {
  const { api, services } = await renderSignedInApp(createApiWithPregnancy());
  await startVisit('118', '72');
  await screen.unmount();
  api.setNetworkMode('offline');

  await renderApp(api, services);
  await enterPin();
  await press(/Lena Brandt/);
  await press('Prenatal visit');

  expect(await screen.findByLabelText('Systolic')).toHaveDisplayValue('118');
});

test('asks before leaving a form with unsaved input', async () => {
  await renderSignedInApp(createApiWithPregnancy());
  await startVisit('118', '72');

  await press('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('deletes a draft visit after confirmation', async () => {
  await renderSignedInApp(createApiWithPregnancy());
  await startVisit('118', '72');
  await press('Save visit');
  await press(/118\/72/);

  await press('Delete draft');
  await press('Delete');

  expect(await screen.findByText(/No visits yet/)).toBeOnTheScreen();
});

test('shows the cause of a rejected item on the Sync screen', async () => {
  const { api } = await renderSignedInApp(createApiWithPregnancy());
  api.rejectItem = () => ({ code: 'out_of_range', field: 'vitals.bpSys', message: '' });
  await startVisit('118', '72');
  await press('Save visit');

  await press('1 failed', 'tab');

  expect(
    await screen.findByText('Systolic: This value is outside the allowed range.'),
  ).toBeOnTheScreen();
});

test('a revoked device erases its records and returns to sign-in', async () => {
  const { api, services } = await renderSignedInApp(createApiWithPregnancy());
  const open = jest.spyOn(services.sql, 'open');
  await screen.unmount();
  api.refusal = new FakeRefusal(401, 'device_revoked');

  await renderApp(api, services);
  await enterPin();
  await screen.findByLabelText('Password');

  const connection = await open.mock.results[0].value;
  expect(await connection.execute('SELECT id FROM records', [])).toEqual([]);
});

test.each([
  ['a wrong password', () => undefined, /email and password don’t match/],
  [
    'an unreachable server',
    (api: FakeApi) => api.setNetworkMode('offline'),
    /Can’t reach the server/,
  ],
  [
    'a stopped database',
    (api: FakeApi) => (api.refusal = new FakeRefusal(503, 'database_unavailable')),
    /can’t reach its database/,
  ],
])('sign-in explains %s', async (_, arrange, expectedMessage) => {
  const { api } = await renderApp();
  arrange(api);

  await submitCredentials(api.owner.email, 'incorrect');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});
