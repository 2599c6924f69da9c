import { screen, waitFor } from '@testing-library/react-native';
import { FAKE_PASSWORD, FakeApi, FakeRefusal } from '../../../dev/fakes/FakeApi';
import { getFileControls } from '../../../dev/fakes/fileServices';
import { addInvitationRoutes } from '../../../dev/fakes/practiceRoutes';
import {
  enterPin,
  fill,
  press,
  renderApp,
  renderSignedInApp,
  submitCredentials,
} from '../../../dev/testing/renderApp';
import { loadProfiles, saveProfile } from '../../services/session/profiles';

async function openSettingsRow(name: RegExp, api = new FakeApi()) {
  const app = await renderSignedInApp(api);
  await press(/^Settings/, 'tab');
  await press(name);
  return app;
}

function listServerRecords(api: FakeApi, collection: string) {
  return api.store
    .listChanges(0)
    .filter(change => change.collection === collection)
    .map(change => change.record);
}

async function chooseImportFile(text: string, api = new FakeApi()) {
  const { services } = await renderSignedInApp(api);
  const bytes = new TextEncoder().encode(text);
  getFileControls(services).pickedFile = { name: 'clients.csv', contentType: 'text/csv', bytes };
  await press('Import a spreadsheet');
  await press('Choose a file');
  return api;
}

describe('practice details', () => {
  test('saves a time zone that was found by its city', async () => {
    const { api } = await openSettingsRow(/^Practice details/);

    await press(/^New York/);
    await fill('Search by city or region', 'toronto');
    await press(/^Toronto/);
    await press('Save settings');

    await waitFor(() =>
      expect(listServerRecords(api, 'practices')).toMatchObject([{ timezone: 'America/Toronto' }]),
    );
  });

  test('the lock screen shows a changed practice name', async () => {
    await openSettingsRow(/^Practice details/);

    await fill('Practice name', 'Harbor Birth');
    await press('Save settings');
    await press('Lock or switch user');

    expect(await screen.findByText('Enter your PIN to open Harbor Birth')).toBeOnTheScreen();
  });

  test('refuses quiet hours without an end', async () => {
    await openSettingsRow(/^Practice details/);

    await fill('Quiet hours start', '21:00');
    await press('Save settings');

    expect(await screen.findByText('Enter both times, or neither')).toBeOnTheScreen();
  });
});

describe('personal settings', () => {
  test('a new PIN unlocks the app', async () => {
    await openSettingsRow(/^Change PIN/);
    await fill('Current password', FAKE_PASSWORD);
    await press('Continue');
    await enterPin('135790');
    await screen.findByText('Enter it again');
    await enterPin('135790');
    await press('OK');

    await press('Lock or switch user');
    await enterPin('135790');

    expect(await screen.findByText('Change PIN')).toBeVisible();
  });

  test('changing the PIN needs the password', async () => {
    await openSettingsRow(/^Change PIN/);

    await fill('Current password', 'incorrect');
    await press('Continue');

    expect(await screen.findByText('That isn’t your current password.')).toBeOnTheScreen();
  });

  test('a new password must be repeated exactly', async () => {
    await openSettingsRow(/^Change password/);

    await fill('Current password', FAKE_PASSWORD);
    await fill('New password', 'a long password');
    await fill('Repeat new password', 'a long passwort');
    await press('Save password');

    expect(await screen.findByText('The two passwords don’t match')).toBeOnTheScreen();
  });

  test('a client who signs in is pointed to the portal', async () => {
    const { api } = await renderApp();
    api.refusal = new FakeRefusal(403, 'forbidden');

    await submitCredentials('client@example.com');

    expect(await screen.findByText(/pinard.example.com\/portal\//)).toBeOnTheScreen();
  });

  test('a reset on a server without mail says so', async () => {
    const { api } = await renderApp();
    api.refusal = new FakeRefusal(409, 'not_configured');

    await press('Forgot password');
    await fill('Email', api.owner.email);
    await press('Email me a link');

    expect(await screen.findByText(/isn’t set up to send email/)).toBeOnTheScreen();
  });
});

describe('staff', () => {
  test('lists a sent invitation', async () => {
    const api = new FakeApi();
    addInvitationRoutes(api);
    await openSettingsRow(/^Staff/, api);

    await press('Invite a colleague');
    await fill('Name', 'Noor Haddad');
    await fill('Email', 'noor@example.com');
    await press('Assistant', 'checkbox');
    await press('Send invitation');

    expect(await screen.findByRole('button', { name: /^Noor Haddad.*Sent/s })).toBeOnTheScreen();
  });

  test('explains why the last admin keeps her role', async () => {
    const { api } = await openSettingsRow(/^Staff/);
    api.addRoute('PATCH /staff/members/{id}', () => {
      throw new FakeRefusal(409, 'last_admin');
    });

    await press(/Rosa Mendel.*Admin/s);
    await press('Admin', 'checkbox');
    await press('Save');

    expect(await screen.findByText(/needs at least one admin/)).toBeOnTheScreen();
  });

  test('a deactivated user is signed out and told why', async () => {
    const { api } = await renderSignedInApp();

    api.refusal = new FakeRefusal(401, 'user_deactivated');
    api.store.save('users', { deactivatedAt: new Date().toISOString() }, api.owner.id);

    await screen.findByLabelText('Password');
    expect(screen.getByText(/Your access to this practice has ended/)).toBeOnTheScreen();
  });

  test('a deactivated colleague loses her PIN on a shared tablet', async () => {
    const { api, services } = await renderSignedInApp();
    const [profile] = await loadProfiles(services.secureStorage);
    const userId = api.store.save('users', { name: 'Kim', email: 'k', roles: ['provider'] });
    await saveProfile(services.secureStorage, { ...profile, id: 'colleague', userId }, 'token');
    await screen.unmount();
    await renderApp(api, services);
    await enterPin();

    api.store.save('users', { deactivatedAt: new Date().toISOString() }, userId);

    await waitFor(async () =>
      expect(await loadProfiles(services.secureStorage)).toEqual([profile]),
    );
  });
});

describe('audit log', () => {
  test('an offline unlock reaches the server after reconnecting', async () => {
    const { api } = await openSettingsRow(/^Lock or switch user/);
    api.setNetworkMode('offline');

    await enterPin();
    await press(/^Audit log/);
    await screen.findByText('Unlocked with PIN');
    api.setNetworkMode('online');

    await waitFor(() => expect(api.accessEvents.map(event => event.action)).toEqual(['unlock']));
  });

  test('refuses a reversed date range', async () => {
    await openSettingsRow(/^Audit log/);

    await press('Date, user, device');
    await fill('From', '03/10/2025');
    await fill('To', '03/01/2025');
    await press('Show entries');

    expect(await screen.findByText('The end date is before the start date')).toBeOnTheScreen();
  });
});

describe('client import', () => {
  test('asks for the order of an ambiguous date and applies the answer', async () => {
    const api = await chooseImportFile('Name;DOB\nAda Lane;01/02/1990');

    expect(await screen.findByRole('button', { name: 'Review clients' })).toBeDisabled();
    await press('Day first', 'radio');
    await press('Review clients');
    await press('Import 1 client');

    await waitFor(() =>
      expect(listServerRecords(api, 'clients')).toMatchObject([{ dob: '1990-02-01' }]),
    );
  });

  test('imports a likely duplicate only when asked to', async () => {
    await chooseImportFile('Name,DOB\nAda Lane,2024-01-05\nEve Lane,2024-01-05');
    await press('Review clients');
    await screen.findByRole('button', { name: 'Import 1 client' });

    await press('Someone else: import anyway', 'checkbox');
    await press('Import 2 clients');

    expect(await screen.findByText('2 clients imported')).toBeOnTheScreen();
  });

  test('names the limit of an oversized file', async () => {
    await chooseImportFile(`Last name${'\nLane'.repeat(20_001)}`);

    expect(await screen.findByText(/20,001 rows.*at most 20,000/)).toBeOnTheScreen();
  });

  test('an admin who is no clinician cannot import allergies', async () => {
    const api = new FakeApi();
    api.store.save('users', { roles: ['admin'] }, api.owner.id);

    await chooseImportFile('Name,Allergies\nAda Lane,Latex', api);

    expect(await screen.findByText(/Your role can’t record these: Allergies/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Review clients' })).toBeDisabled();
  });
});
