import { act, screen, waitFor } from '@testing-library/react-native';
import { FakeApi } from '../../../dev/fakes/FakeApi';
import { fill, press, renderSignedInApp } from '../../../dev/testing/renderApp';
import type { PatchOf } from '../../domain/records';

function createApi() {
  const api = new FakeApi();
  const clientId = api.store.save('clients', { type: 'primary', lastName: 'Brandt' });
  return { api, clientId };
}

function createApiWithReport(...results: PatchOf<'labResults'>[]) {
  const { api, clientId } = createApi();
  const reportId = api.store.save('labReports', { clientId, title: 'Blood count', revision: 1 });
  for (const result of results) {
    api.store.save('labResults', { clientId, reportId, test: 'Hemoglobin', ...result });
  }
  return { api, reportId };
}

async function openLabsTab(api: FakeApi) {
  await renderSignedInApp(api);
  await press(/Brandt/);
  await press('Labs', 'tab');
}

test('an order needs a test', async () => {
  await openLabsTab(createApi().api);

  await press('Order labs');
  await press('Save order');

  expect(await screen.findByText('Choose a test, or name one under Other tests')).toBeOnTheScreen();
});

test('a typed result outside its range is saved with a flag', async () => {
  const { api, clientId } = createApi();
  await openLabsTab(api);

  await press('Enter results');
  await fill('Test', 'Hemoglobin');
  await fill('Result', '10.4');
  await fill('Range', '11-15');
  await press('Save result');

  await waitFor(() =>
    expect(api.store.listRecords('labResults')).toMatchObject([
      { clientId, value: '10.4', flag: 'L' },
    ]),
  );
});

test('an unflagged result is not called normal', async () => {
  await openLabsTab(createApiWithReport({ value: '12.4' }).api);

  await screen.findByText('12.4');

  expect(screen.queryByText('Normal')).toBeNull();
});

test('a correction shows the value that it replaced', async () => {
  const observationKey = '00000000-0000-4000-8000-000000000001';
  const { api } = createApiWithReport(
    { observationKey, value: '12.4', status: 'final', isSuperseded: true },
    { observationKey, value: '6.4', status: 'corrected', flag: 'L', isCritical: true },
  );
  await openLabsTab(api);

  await press(/^Blood count/);

  expect(await screen.findByText('Earlier: 12.4 · Final')).toBeOnTheScreen();
});

test('a report that changes after its review needs review again', async () => {
  const { api, reportId } = createApiWithReport({ value: '12.4' });
  await openLabsTab(api);
  await press(/^Blood count/);
  await press('Mark reviewed');
  await screen.findByText(/^Reviewed by/);

  await act(() => api.store.save('labReports', { revision: 2 }, reportId));

  expect(await screen.findByText(/^This report changed after it was reviewed/)).toBeOnTheScreen();
});

test('a check for results is pending while offline, and then sent', async () => {
  const { api } = createApi();
  const handleCheck = jest.fn(() => null);
  api.addRoute('POST /labs/checks', handleCheck);
  await openLabsTab(api);
  api.setNetworkMode('offline');

  await press('Check for results');
  await screen.findByText(/^Pending\. The check runs/);
  api.setNetworkMode('online');

  await waitFor(() => expect(handleCheck).toHaveBeenCalledTimes(1));
});

test('says so when no lab is connected', async () => {
  const { api } = createApi();
  api.store.save('labChecks', { failure: 'notConfigured' }, api.practiceId);

  await openLabsTab(api);

  expect(await screen.findByText(/^No connection is set up/)).toBeOnTheScreen();
});
