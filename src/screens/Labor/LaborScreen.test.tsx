import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import { FakeApi } from '../../../dev/fakes/FakeApi';
import { fill, press, renderSignedInApp } from '../../../dev/testing/renderApp';
import { HOUR_MS, addDays, toInstant } from '../../domain/dates';

async function startLabor(episodeValues = {}) {
  const api = new FakeApi();
  const clientId = api.store.save('clients', { type: 'prenatal', lastName: 'Okafor' });
  const edd = addDays(toInstant(Date.now()).slice(0, 10), 3);
  api.store.save('episodes', { clientId, status: 'active', edd, ...episodeValues });
  const app = await renderSignedInApp(api);
  await press(/Okafor/);
  await press('Start labor');
  await screen.findByText('Since charting began');
  return app;
}

async function expectStored(api: FakeApi, collection: 'episodes' | 'labors', values: object) {
  await waitFor(() => expect(api.store.listRecords(collection).at(-1)).toMatchObject(values));
}

test('acceptance 7: a transfer in active labor sets the episode to transferred', async () => {
  const { api } = await startLabor();
  await press('Start active labor');
  await screen.findByText('Active labor began');

  await press('Transfer');
  await press('Transfer mother');

  expect(await screen.findByText('Transfer summary: mother')).toBeOnTheScreen();
  await expectStored(api, 'episodes', { status: 'transferred' });
});

test('acceptance 8: APGAR subscores 2, 2, 1, 1, 0 save as a flagged total of 6', async () => {
  await startLabor();
  await press('Baby born');
  await press('APGAR');

  for (const name of ['2 Pink', '2 At least 100', '1 Grimace', '1 Some flexion', '0 Absent']) {
    await press(name, 'radio');
  }
  await press('Save and continue');
  await screen.findByText('Birth weight');
  await press('Back');

  await screen.findByRole('button', { name: 'Newborn record' });
  expect(await screen.findByText('1 min: 6 · Below 7')).toBeOnTheScreen();
});

test('refuses a dilation of 12 beside the field and keeps the other inputs', async () => {
  await startLabor();
  await press('Exam');
  await fill('Dilation', '12');
  await fill('Effacement', '90');

  await press('Save');

  expect(await screen.findByText('Must be 0 to 10 cm')).toBeOnTheScreen();
  expect(screen.getByLabelText('Effacement')).toHaveDisplayValue('90');
});

test('refuses a birth in the future', async () => {
  await startLabor();
  await press('Baby born');
  await press('Newborn record');
  await fill('Born', '01/01/2150');

  await press('Save and continue');

  expect(await screen.findByText('Can’t be in the future')).toBeOnTheScreen();
});

test('undoing the birth returns the episode to active care', async () => {
  const { api } = await startLabor();
  await press('Baby born');
  await expectStored(api, 'episodes', { status: 'delivered' });

  await press('Undo');
  await press('Delete');

  await expectStored(api, 'episodes', { status: 'active', outcome: null });
});

test('records a twin after a confirmation', async () => {
  await startLabor({ fetusCount: 2 });
  await press('Baby born');
  await screen.findByText('Baby A born');

  await waitFor(async () => {
    await press('Baby born');
    screen.getByText('Record another baby?');
  });
  await press('Add baby');

  expect(await screen.findByText('Baby B born')).toBeOnTheScreen();
});

test('starts a second labor after one ends as not in labor', async () => {
  const { api } = await startLabor();
  await press('Not in labor');
  await press('End labor');
  await screen.findByText('Ended as “not in labor”.');
  await press('Back');

  await press('Start labor');

  await waitFor(() =>
    expect(api.store.listRecords('labors').map(labor => labor.status)).toEqual([
      'stopped',
      undefined,
    ]),
  );
});

test('cancelling a transfer puts the client back in labor', async () => {
  const { api } = await startLabor();
  await press('Transfer');
  await press('Transfer mother');
  await press('Cancel transfer');
  await fill('Reason for cancelling', 'Heart rate recovered');

  await press('Cancel transfer');

  await screen.findByText('Mother: transfer cancelled');
  await expectStored(api, 'labors', { status: 'active' });
});

test('keeps the display on only while the labor is open', async () => {
  const { services } = await startLabor();
  expect(services.keepAwake).toMatchObject({ isEnabled: true });

  await press('Back');

  await waitFor(() => expect(services.keepAwake).toMatchObject({ isEnabled: false }));
});

test('stays usable past the lock timeout, and asks for the PIN on leaving', async () => {
  const listeners: ((state: AppStateStatus) => void)[] = [];
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    listeners.push(listener as (typeof listeners)[number]);
    return { remove: () => undefined };
  });
  const { services } = await startLabor();
  services.clock.now = () => Date.now() + HOUR_MS;
  await act(async () => listeners.forEach(listener => listener('active')));

  await press('Emergency');
  await screen.findByText('Start a log');
  await press('Back');
  await screen.findByText('Since charting began');
  expect(screen.queryByText('Forgot PIN')).toBeNull();
  await press('Back');

  expect(await screen.findByText('Forgot PIN')).toBeOnTheScreen();
});

test('puts a refused newborn temperature on the transfer summary as a critical event', async () => {
  await startLabor();
  await press('Baby born');
  await press('Baby vitals');
  await fill('Temperature', '92.3');
  await press('Save');
  await screen.findByText('Must be 93.2 to 109.4 °F');

  await press('Record as a critical event');
  await press('Save critical event');
  await screen.findByText(/recorded.*92\.3 °F/i);
  await press('Save');
  await press('Transfer');
  await press('Transfer baby');

  await screen.findByText('Transfer summary: baby');
  expect(screen.getByText('Temperature 92.3 °F')).toBeOnTheScreen();
});

test('a hospital outcome creates the newborn record', async () => {
  const { api } = await startLabor();
  await press('Transfer');
  await press('Transfer mother');
  await press('Record hospital outcome');
  await screen.findByText('Birth in hospital');
  await press('Now');
  await press('Cesarean', 'radio');

  await press('Save');

  await waitFor(() =>
    expect(api.store.listRecords('newborns')).toMatchObject([
      { birthOrder: 1, birthMode: 'cesarean', isAttendedElsewhere: true },
    ]),
  );
});
