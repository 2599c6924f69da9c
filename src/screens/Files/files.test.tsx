import { screen, waitFor } from '@testing-library/react-native';
import { FakeApi } from '../../../dev/fakes/FakeApi';
import { addFileRoutes } from '../../../dev/fakes/fileRoutes';
import { SAMPLE_JPEG, getFileControls } from '../../../dev/fakes/fileServices';
import { parseCsv } from '../../../dev/testing/parseCsv';
import { readPdfPages } from '../../../dev/testing/readPdfPages';
import { fill, press, renderSignedInApp } from '../../../dev/testing/renderApp';

async function renderPractice() {
  const api = new FakeApi();
  const serverFiles = addFileRoutes(api);
  const requests = { accessEvents: [], emails: [] };
  api.addRoute('POST /access-events', ({ body }) => requests.accessEvents.push(body));
  api.addRoute('POST /messages', ({ body }) => requests.emails.push(body));
  for (const [firstName, edd] of [
    ['Lena', '2025-10-08'],
    ['Zoë', '2025-03-01'],
    ['Tess', '2026-02-01'],
  ]) {
    const clientId = api.store.save('clients', { type: 'prenatal', firstName, lastName: 'Brandt' });
    api.store.save('episodes', { clientId, status: 'active', edd });
  }
  const { services } = await renderSignedInApp(api);
  return { api, serverFiles, ...requests, controls: getFileControls(services) };
}

async function exportEpisodes(from, to) {
  await press(/^Settings/, 'tab');
  await press(/Export spreadsheets/);
  await fill('From', from);
  await fill('To', to);
  await press('Export spreadsheet');
}

async function openAttachSheet() {
  await press(/Lena Brandt/);
  await press('Documents', 'tab');
  await press('Attach');
}

test('acceptance 11: the spreadsheet for a date range has one row per episode', async () => {
  const { controls } = await renderPractice();
  await exportEpisodes('01/01/2025', '12/31/2025');
  await waitFor(() => expect(controls.sharedFiles).toHaveLength(1));
  expect(parseCsv(controls.sharedFiles[0].bytes).map(row => row['First name'])).toEqual([
    'Zoë',
    'Lena',
  ]);
});

test('a range without episodes exports nothing and says so', async () => {
  const { controls } = await renderPractice();
  await exportEpisodes('01/01/2020', '12/31/2020');
  await screen.findByText('No episodes in this range');
  expect(controls.sharedFiles).toEqual([]);
});

test('a chart prints offline, and the print is audited once online', async () => {
  const { api, controls, accessEvents } = await renderPractice();
  await press(/Lena Brandt/);
  api.setNetworkMode('offline');
  await press('Print');
  await screen.findByText('Sections');
  await press('Print');
  await waitFor(() => expect(controls.printedFiles).toHaveLength(1));
  expect(readPdfPages(controls.printedFiles[0].bytes)[0]).toContain('Pregnancy due Oct 8, 2025');
  api.setNetworkMode('online');
  await waitFor(() => expect(accessEvents.map(event => event.action)).toContain('print'));
});

test('no email is queued until the recipient is confirmed', async () => {
  const { emails, serverFiles } = await renderPractice();
  await press(/Lena Brandt/);
  await press('Email PDF');
  await screen.findByText('Sections');
  await press('Email PDF');
  await fill('To', 'triage@example.com');
  await press('Continue');
  await screen.findByText('Send to triage@example.com?');
  expect([emails, serverFiles.size]).toEqual([[], 0]);
  await press('Send');
  await screen.findByText(/The server has the email/);
  expect(serverFiles.has(emails[0].attachments[0].fileId)).toBe(true);
});

test('a photo from the camera is attached and uploaded', async () => {
  const { api, serverFiles } = await renderPractice();
  await openAttachSheet();
  await press('Take a photo');
  await press('Take photo');
  await press('Save');
  await waitFor(() => expect(serverFiles.size).toBe(1));
  expect(serverFiles.get(api.store.listRecords('attachments')[0].fileId)).toEqual(SAMPLE_JPEG);
});

test.each([
  ['camera', 'Take a photo'],
  ['photos', 'Choose from photos'],
])('a denied %s permission points to Settings', async (permission, source) => {
  const { controls } = await renderPractice();
  controls.deniedPermissions = [permission];
  await openAttachSheet();
  await press(source);
  await screen.findByText(/You can allow it in this device’s Settings/);
  await press('Open Settings');
  expect(controls.settingsOpenCount).toBe(1);
});

test('a file that is neither a PDF nor a picture is refused by its content', async () => {
  const { controls } = await renderPractice();
  controls.pickedFile = {
    name: 'notes.pdf',
    contentType: 'application/pdf',
    bytes: new Uint8Array(9),
  };
  await openAttachSheet();
  await press(/Choose a file/);
  expect(await screen.findByText(/isn’t a PDF or a picture/)).toBeOnTheScreen();
});
