import { screen } from '@testing-library/react-native';
import { FakeApi } from '../../../dev/fakes/FakeApi';
import { fill, press, renderSignedInApp } from '../../../dev/testing/renderApp';
import { DAY_MS, toInstant } from '../../domain/dates';

function createPractice() {
  const api = new FakeApi();
  const outcomeDate = toInstant(Date.now() - 30 * DAY_MS).slice(0, 10);
  const deliveredId = api.store.save('clients', { type: 'prenatal', lastName: 'Castellan' });
  api.store.save('episodes', {
    clientId: deliveredId,
    status: 'delivered',
    outcome: 'delivered',
    outcomeDate,
  });
  const clientId = api.store.save('clients', { type: 'prenatal', lastName: 'Okafor' });
  api.store.save('episodes', { clientId, status: 'active' });
  return api;
}

test('acceptance 7: a transfer in active labor sets the status and the transfer rate', async () => {
  await renderSignedInApp(createPractice());
  await press('Reports', 'tab');
  await screen.findByRole('button', { name: /^0%\s*Transfer rate/ });
  await press('Clients', 'tab');
  await press(/Okafor/);
  await press('Start labor');
  await press(/^Start active/);

  await press('Transfer');
  await press('Transfer mother');
  await screen.findByText('Transfer summary: mother');

  await press('Reports', 'tab');
  await press(/^50%\s*Transfer rate/);
  expect(await screen.findByRole('button', { name: /Okafor.*Transferred/ })).toBeOnTheScreen();
});

test('a figure leads to the episode behind it', async () => {
  await renderSignedInApp(createPractice());
  await press('Reports', 'tab');

  await press(/^1\s*Clients delivered/);
  await press(/Castellan.*Delivered/);

  expect(
    await screen.findByRole('tab', { name: 'Pregnancy episodes', selected: true }),
  ).toBeOnTheScreen();
});

test('refuses a reversed date range', async () => {
  await renderSignedInApp(createPractice());
  await press('Reports', 'tab');
  await press('Custom', 'radio');

  await fill('From', '03/01/2026');
  await fill('To', '02/01/2026');
  await press('Show report');

  expect(await screen.findByText('The end date can’t be before the start date')).toBeOnTheScreen();
});
