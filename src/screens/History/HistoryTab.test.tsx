import { screen, waitFor } from '@testing-library/react-native';
import { FakeApi } from '../../../dev/fakes/FakeApi';
import { fill, press, renderSignedInApp } from '../../../dev/testing/renderApp';

async function openRecordTab(tab: string) {
  const api = new FakeApi();
  const clientId = api.store.save('clients', {
    type: 'prenatal',
    lastName: 'Brandt',
    hasNoKnownAllergies: true,
  });
  api.store.save('episodes', { clientId, status: 'active' });
  await renderSignedInApp(api);
  await press(/Brandt/);
  await press(tab, 'tab');
  return api;
}

test('a new allergy replaces "No known allergies" in the safety banner', async () => {
  await openRecordTab('Health history');

  await press('Add allergy');
  await fill('Allergic to', 'Penicillin');
  await press('Save allergy');

  expect(await screen.findByText('Allergy: Penicillin')).toBeOnTheScreen();
  expect(screen.queryByText('No known allergies')).toBeNull();
});

test('a condition in the history becomes a risk flag', async () => {
  await openRecordTab('Health history');

  await press('Enter history');
  await press('Seizures', 'checkbox');
  await press('Save history');
  await screen.findByRole('button', { name: 'Mark reviewed' });

  expect(screen.getByLabelText('Safety information')).toHaveTextContent(/Seizures/);
});

test('safety screening answers are stored apart and stay off the tab', async () => {
  const api = await openRecordTab('Health history');

  await press(/Staff-only questions/);
  await fill('Notes, safety plan and safe ways to make contact', 'Call only at work');
  await press('Save');

  await waitFor(() => expect(api.store.listRecords('confidentialHistories')).toHaveLength(1));
  expect(api.store.listRecords('healthHistories')).toEqual([]);
  expect(screen.queryByText(/Call only at work/)).toBeNull();
});

test('a prior cesarean sets GTPAL and a risk flag', async () => {
  await openRecordTab('Prior pregnancies');

  await press('Add prior pregnancy');
  await press('Live birth', 'radio');
  await fill('Weeks pregnant', '39');
  await press('Cesarean', 'radio');
  await press('Save prior pregnancy');

  expect(await screen.findByText('G2 P1001')).toBeOnTheScreen();
  expect(screen.getByText('Prior cesarean')).toBeOnTheScreen();
});

test('a loss ends prenatal visits and still allows follow-up', async () => {
  await openRecordTab('Pregnancy episodes');

  await press('Record outcome');
  await press('Pregnancy loss', 'radio');
  await press('Save outcome');

  expect(await screen.findByRole('button', { name: 'Postpartum visit' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Prenatal visit' })).toBeNull();
});

test('a new pregnancy returns an inactive primary care client to the prenatal list', async () => {
  const api = new FakeApi();
  api.store.save('clients', { type: 'primary', lastName: 'Brandt', isInactive: true });
  await renderSignedInApp(api);
  await press('Inactive clients');
  await press(/Brandt/);
  await press('Pregnancy episodes', 'tab');

  await press('Open a pregnancy');
  await press('Save pregnancy');

  await waitFor(() =>
    expect(api.store.listRecords('clients')).toMatchObject([
      { type: 'prenatal', isInactive: null },
    ]),
  );
});
