import { screen } from '@testing-library/react-native';
import { FakeApi } from '../../../../dev/fakes/FakeApi';
import { renderSignedInApp, setWindowSize } from '../../../../dev/testing/renderApp';
import { DAY_MS, toInstant } from '../../../domain/dates';

test('a tablet shows only the due reminders beside the client list', async () => {
  setWindowSize(1194, 834);
  const api = new FakeApi();
  const clientId = api.store.save('clients', { type: 'primary', lastName: 'Brandt' });
  api.store.save('reminders', {
    clientId,
    text: 'Recheck pressure',
    dueAt: toInstant(Date.now() - DAY_MS),
  });
  api.store.save('reminders', {
    clientId,
    text: 'Annual exam',
    dueAt: toInstant(Date.now() + 9 * DAY_MS),
  });

  await renderSignedInApp(api);

  expect(await screen.findByText('Recheck pressure')).toBeOnTheScreen();
  expect(screen.queryByText('Annual exam')).toBeNull();
});
