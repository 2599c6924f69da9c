import { act, screen, waitFor } from '@testing-library/react-native';
import { FakeApi } from '../../../dev/fakes/FakeApi';
import type { InMemoryNotifications } from '../../../dev/fakes/InMemoryNotifications';
import { fill, press, renderSignedInApp } from '../../../dev/testing/renderApp';
import { DAY_MS, toInstant } from '../../domain/dates';
import { MAX_SCHEDULED_NOTIFICATIONS } from '../../services/platform/notificationServices';

function createApi(...dayOffsets: number[]) {
  const api = new FakeApi();
  const clientId = api.store.save('clients', { type: 'primary', lastName: 'Brandt' });
  for (const dayOffset of dayOffsets) {
    const dueAt = toInstant(Date.now() + dayOffset * DAY_MS);
    api.store.save('reminders', { clientId, text: 'Recheck pressure', dueAt });
  }
  return api;
}

async function openReminders(api: FakeApi) {
  const { services } = await renderSignedInApp(api);
  await press(/^Reminders/, 'tab');
  return services.notifications as InMemoryNotifications;
}

test('a reminder added for tomorrow is upcoming', async () => {
  await openReminders(createApi());

  await press('Add reminder');
  await fill('What to do', 'Order oxygen');
  await press('Save reminder');
  await press('Upcoming', 'radio');

  expect(await screen.findByRole('button', { name: 'Mark done: Order oxygen' })).toBeOnTheScreen();
});

test('marking a reminder done can be undone', async () => {
  await openReminders(createApi(-2));

  await press(/^Mark done: Recheck pressure/);
  await screen.findByText('Nothing is due');
  await press('Undo');

  expect(await screen.findByRole('button', { name: /^Mark done: Recheck/ })).toBeOnTheScreen();
});

test('a pregnancy lists twenty reminders until more are asked for', async () => {
  const api = createApi(...Array(21).fill(-2));
  const [client] = api.store.listRecords('clients');
  api.store.save('clients', { type: 'prenatal' }, client.id);
  api.store.save('episodes', { clientId: client.id, status: 'closed', edd: '2020-01-01' });
  await renderSignedInApp(api);
  await press(/Brandt/);
  await press('Pregnancy episodes', 'tab');

  await press('Show more reminders (1)');

  expect(screen.getAllByRole('button', { name: /^Mark done: Recheck/ })).toHaveLength(21);
});

test('a suggestion given another date is stored once and keeps it', async () => {
  const api = createApi();
  const [client] = api.store.listRecords('clients');
  const orderedAt = toInstant(Date.now() - 10 * DAY_MS);
  api.store.save('labOrders', {
    clientId: client.id,
    orderNumber: 'A1',
    orderedAt,
    tests: ['thyroid'],
  });
  await openReminders(api);

  await press(/^\w+ \d+ Follow up on results: TSH/);
  await press('1 week');
  await press('Save reminder');

  await screen.findByText('Nothing is due');
  await waitFor(() =>
    expect(api.store.listRecords('reminders')).toMatchObject([
      { rule: 'labFollowUp', isRescheduled: true },
    ]),
  );
});

test('schedules the earliest 64 notifications, with no client’s name or text', async () => {
  const notifications = await openReminders(
    createApi(...Array.from({ length: 80 }, (_, index) => index + 1)),
  );

  await waitFor(() => expect(notifications.schedule).toHaveLength(MAX_SCHEDULED_NOTIFICATIONS));
  expect(JSON.stringify(notifications.schedule)).not.toMatch(/Brandt|pressure/);
});

test('tapping the notification opens the list', async () => {
  const { services } = await renderSignedInApp(createApi(1));
  const notifications = services.notifications as InMemoryNotifications;
  await waitFor(() => expect(notifications.schedule).toHaveLength(1));

  await act(() => notifications.presses.emit(notifications.schedule[0].id));

  expect(await screen.findByRole('button', { name: 'Add reminder' })).toBeOnTheScreen();
});

test('reminders show in the app when notifications are denied', async () => {
  const { services } = await renderSignedInApp(createApi(-2));
  (services.notifications as InMemoryNotifications).permission = 'denied';

  await press(/^Reminders/, 'tab');

  expect(
    await screen.findByText('Notifications are off, so reminders show only here.'),
  ).toBeOnTheScreen();
  expect(await screen.findByText('Recheck pressure')).toBeOnTheScreen();
});
