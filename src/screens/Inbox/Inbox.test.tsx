import { screen, waitFor } from '@testing-library/react-native';
import { FakeApi } from '../../../dev/fakes/FakeApi';
import type { InMemoryNotifications } from '../../../dev/fakes/InMemoryNotifications';
import {
  addMessagingRoutes,
  receiveChatMessage,
  saveMessage,
} from '../../../dev/fakes/messagingRoutes';
import type { InMemoryBackgroundConnection } from '../../../dev/fakes/notificationServices';
import { fill, press, renderSignedInApp } from '../../../dev/testing/renderApp';
import { HOUR_MS, formatInstant, toInstant } from '../../domain/dates';
import type { PatchOf } from '../../domain/records';

function getPracticeTime(hoursFromNow: number) {
  return formatInstant(toInstant(Date.now() + hoursFromNow * HOUR_MS), 'America/New_York', 'HH:mm');
}

async function renderPractice({ isQuiet = false } = {}) {
  const api = new FakeApi();
  addMessagingRoutes(api);
  const quietHours = {
    quietStart: getPracticeTime(isQuiet ? -2 : 2),
    quietEnd: getPracticeTime(4),
  };
  api.store.save('practices', quietHours, api.practiceId);
  const clientId = api.store.save('clients', {
    type: 'prenatal',
    firstName: 'Lena',
    lastName: 'Brandt',
    email: 'lena@example.com',
  });
  const { services } = await renderSignedInApp(api);
  const notifications = services.notifications as InMemoryNotifications;
  const listChannels = () => notifications.history.map(({ channel }) => channel);
  return { api, clientId, services, notifications, listChannels };
}

async function openThread() {
  await press(/^Inbox/, 'tab');
  await press(/Lena Brandt/);
}

async function openMessagesTab() {
  await press(/Lena Brandt/);
  await press('Messages', 'tab');
}

test('acceptance 9: in quiet hours only an urgent message sounds', async () => {
  const { api, clientId, listChannels } = await renderPractice({ isQuiet: true });

  receiveChatMessage(api, clientId);
  await waitFor(() => expect(listChannels()).toEqual(['silent']));
  receiveChatMessage(api, clientId, { urgent: true });

  await waitFor(() => expect(listChannels()).toEqual(['silent', 'urgent']));
});

test('outside quiet hours a routine message sounds', async () => {
  const { api, clientId, listChannels } = await renderPractice();

  receiveChatMessage(api, clientId);

  await waitFor(() => expect(listChannels()).toEqual(['messages']));
});

test('a notification holds neither the name nor the text', async () => {
  const { api, clientId, notifications } = await renderPractice();

  receiveChatMessage(api, clientId, { body: 'I am bleeding', urgent: true });

  await waitFor(() => expect(notifications.history).toHaveLength(1));
  expect(JSON.stringify(notifications.history)).not.toMatch(/Lena|Brandt|bleeding/);
});

test('an urgent message sounds behind the lock screen, and stays unread', async () => {
  const { api, clientId, listChannels } = await renderPractice();
  await openMessagesTab();
  await press(/^RM/);
  await press('Lock or switch user');
  await screen.findByText('Forgot PIN');

  receiveChatMessage(api, clientId, { urgent: true });

  await waitFor(() => expect(listChannels()).toEqual(['urgent']));
  expect(api.store.listRecords('messages')[0].isRead).toBeUndefined();
});

test('responding ends the urgent alert', async () => {
  const { api, clientId, notifications } = await renderPractice();
  receiveChatMessage(api, clientId, { urgent: true });
  await press('Open the urgent message');

  await press('I’m responding');

  expect(await screen.findByText(/Rosa Mendel responded/)).toBeOnTheScreen();
  expect(notifications.visibleIds).toEqual(new Set());
});

test('an offline response says that the client has not been told', async () => {
  const { api, clientId } = await renderPractice();
  receiveChatMessage(api, clientId, { urgent: true });
  await press('Open the urgent message');
  api.setNetworkMode('offline');

  await press('I’m responding');

  expect(await screen.findByText(/^Your response is pending/)).toBeOnTheScreen();
});

test('opening a thread clears its unread count', async () => {
  const { api, clientId } = await renderPractice();
  receiveChatMessage(api, clientId);
  receiveChatMessage(api, clientId);
  await screen.findByRole('tab', { name: 'Inbox 2' });

  await openThread();

  expect(await screen.findByRole('tab', { name: 'Inbox' })).toBeOnTheScreen();
});

test('a message written offline goes from Pending to Delivered to Seen', async () => {
  const { api } = await renderPractice();
  await openMessagesTab();
  api.setNetworkMode('offline');
  await fill('Message', 'See you Thursday');

  await press('Send');

  expect(await screen.findByText('Pending')).toBeOnTheScreen();
  api.setNetworkMode('online');
  expect(await screen.findByText('Delivered')).toBeOnTheScreen();
  saveMessage(api, { seenAt: toInstant(Date.now()) }, api.store.listRecords('messages')[0].id);
  expect(await screen.findByText('Seen')).toBeOnTheScreen();
});

test('an unsent draft is there on returning to the thread', async () => {
  await renderPractice();
  await openMessagesTab();
  await fill('Message', 'Half a thou');

  await press('Audit', 'tab');
  await press('Messages', 'tab');

  expect(await screen.findByDisplayValue('Half a thou')).toBeOnTheScreen();
});

test('an email goes to the address in the record', async () => {
  const { api, clientId } = await renderPractice();
  await openMessagesTab();
  await press('Write an email');
  await fill('Email text', 'The class is on Tuesday');

  await press('Send email');

  await screen.findByText('Sent');
  expect(api.store.listRecords('messages')).toMatchObject([
    {
      clientId,
      channel: 'email',
      emailAddress: 'lena@example.com',
      body: 'The class is on Tuesday',
    },
  ]);
});

test('an unmatched email is filed under the client whom the user confirms', async () => {
  const { api, clientId } = await renderPractice();
  const at = toInstant(Date.now());
  const sourceId = saveMessage(api, { channel: 'email', direction: 'in', body: 'From work', at });
  const item = {
    kind: 'email',
    cause: 'unknownSender',
    summary: 'Letter',
    sourceId,
    status: 'open',
  };
  api.store.save('reviewItems', item as PatchOf<'reviewItems'>);
  await press(/^Inbox/, 'tab');
  await press('Review', 'radio');
  await press(/Letter/);

  await press('File under a client');
  await press(/Lena Brandt/);
  await press('File it');

  expect(await screen.findByText('Filed under Lena Brandt')).toBeOnTheScreen();
  expect(api.store.listRecords('messages')[0].clientId).toBe(clientId);
});

test('On call starts the background connection', async () => {
  const { services } = await renderPractice();
  await press(/^Inbox/, 'tab');

  await press('On call', 'switch');

  const connection = services.backgroundConnection as InMemoryBackgroundConnection;
  await waitFor(() => expect(connection.isRunning).toBe(true));
});

test('an urgent message sounds in the kiosk, and shows nothing there', async () => {
  const { api, clientId, listChannels } = await renderPractice();
  await press(/Lena Brandt/);
  await press('Documents', 'tab');
  await press('Hand to client');
  await waitFor(() => expect(screen.queryByRole('tab', { name: /^Inbox/ })).toBeNull());

  receiveChatMessage(api, clientId, { urgent: true });

  await waitFor(() => expect(listChannels()).toEqual(['urgent']));
  expect(screen.queryByText('Urgent message')).toBeNull();
});

test('without notification permission an urgent message still shows in the app', async () => {
  const { api, clientId, notifications } = await renderPractice();
  notifications.permission = 'denied';

  receiveChatMessage(api, clientId, { urgent: true });

  expect(await screen.findByText('Urgent message')).toBeOnTheScreen();
});

test('saving the mailbox tests it and shows the failure', async () => {
  const { api } = await renderPractice();
  const savedSettings: unknown[] = [];
  api.addRoute('GET /gateways/imap', () => ({}));
  api.addRoute('PUT /gateways/imap', ({ body }) => savedSettings.push(body) && {});
  api.addRoute('POST /gateways/imap/check', () => ({ failure: 'authenticationFailed' }));
  await press('Settings', 'tab');
  await press(/^Connections/);
  await press('Set up connection: Incoming email');
  await fill('Server', 'imap.example.com');
  await fill('Username', 'office@example.com');
  await fill('Password', 'secret');

  await press('Save and test');

  expect(await screen.findByText(/refused the username/)).toBeOnTheScreen();
  expect(savedSettings).toEqual([
    {
      host: 'imap.example.com',
      port: 993,
      security: 'tls',
      username: 'office@example.com',
      password: 'secret',
      mailbox: 'INBOX',
    },
  ]);
});

test('a saved alert address replaces the sign-in address', async () => {
  const { api } = await renderPractice();
  api.addRoute<PatchOf<'users'>>('PUT /alert-address', ({ body }) => {
    api.store.save('users', body, api.owner.id);
    return null;
  });
  await press('Settings', 'tab');
  await press('Set alert address');
  await fill('Alert address', 'pager@example.com');

  await press('Save');

  expect(await screen.findByText('Your pages go to pager@example.com.')).toBeOnTheScreen();
});
