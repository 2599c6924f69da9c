import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { PDFDocument } from 'pdf-lib';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { FAKE_PASSWORD, FakeApi } from '../../../dev/fakes/FakeApi';
import { addFileRoutes } from '../../../dev/fakes/fileRoutes';
import { nodePdfServices } from '../../../dev/fakes/fileServices';
import {
  enterPin,
  fill,
  press,
  renderApp,
  renderSignedInApp,
} from '../../../dev/testing/renderApp';
import { MINUTE_MS } from '../../domain/dates';
import { createId } from '../../domain/ids';
import { saveKiosk, saveKioskHeartbeat } from '../../services/session/kiosk';

const SIGNATURE_BOX = {
  type: 'signature',
  page: 0,
  x: 0.1,
  y: 0.8,
  w: 0.4,
  h: 0.1,
  required: true,
};
const TEXT_BOX = { ...SIGNATURE_BOX, type: 'text', y: 0.6 };

async function openDocumentsTab(boxes = [SIGNATURE_BOX], clientTypes = ['prenatal']) {
  const api = new FakeApi();
  const files = addFileRoutes(api);
  const fileId = createId();
  const document = await PDFDocument.create();
  document.addPage();
  files.set(fileId, await document.save());
  api.store.save('documentTemplates', {
    name: 'Consent',
    fileId,
    pageCount: 1,
    fields: boxes.map(box => ({ ...box, id: createId() })),
    active: true,
    order: 0,
    purpose: 'intake',
    clientTypes,
  });
  api.store.save('clients', { type: 'prenatal', firstName: 'Lena', lastName: 'Brandt' });
  api.store.save('clients', { type: 'primary', firstName: 'Ruth', lastName: 'Abernathy' });
  const app = await renderSignedInApp(api);
  await press(/Lena Brandt.*1 unsigned/);
  await press('Documents', 'tab');
  return { ...app, files };
}

async function handOver() {
  const app = await openDocumentsTab();
  await press('Hand to client');
  await screen.findByText('About you');
  return app;
}

async function startSigning(boxes?, clientTypes?) {
  const app = await openDocumentsTab(boxes, clientTypes);
  await press(/^Consent/);
  await press('Hand over to sign now');
  await screen.findByRole('button', { name: 'Finish' });
  return app;
}

async function drawSignature(pointCount: number) {
  const points = Array.from({ length: pointCount }, (_, index) => ({ x: index * 8, y: 50 }));
  await act(async () => fireGestureHandler(getByGestureTestId('signature:Your signature'), points));
}

async function restartApp({ api, services }) {
  await screen.unmount();
  await renderApp(api, services);
}

test('acceptance 6: Finish stays disabled without the required signature', async () => {
  await startSigning();

  await fireEvent.press(screen.getByRole('button', { name: 'Finish' }));

  expect(screen.getByRole('button', { name: 'Finish' })).toBeDisabled();
  expect(screen.getByText('1 thing left to do')).toBeOnTheScreen();
});

test('signing uploads a PDF whose SHA-256 the record holds', async () => {
  const { api, files } = await startSigning();

  await drawSignature(20);
  await press('Finish');

  await waitFor(() => expect(files.size).toBe(2));
  const [{ fileId, sha256, source }] = api.store.listRecords('signedDocuments');
  expect(source).toBe('kiosk');
  expect(sha256).toBe(await nodePdfServices.calculateSha256(files.get(fileId)));
});

test('a text that does not fit its box disables Finish and says so', async () => {
  await startSigning([{ ...SIGNATURE_BOX, type: 'text', h: 0.02 }]);

  await fill('Your answer', 'A long answer. '.repeat(30));

  expect(screen.getByText(/too long for its space/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Finish' })).toBeDisabled();
});

test('the kiosk has no navigation and no other client', async () => {
  await handOver();

  expect(screen.queryAllByRole('tab', { includeHiddenElements: true })).toEqual([]);
  expect(screen.queryByText(/Abernathy/, { includeHiddenElements: true })).toBeNull();
});

test('an answer is saved without pressing Next', async () => {
  const { api } = await handOver();

  await fill('Preferred language', 'German');

  await waitFor(() =>
    expect(api.store.listRecords('healthHistories')).toMatchObject([
      { answers: { preferredLanguage: 'German' }, source: 'kiosk' },
    ]),
  );
});

test('a restart resumes the kiosk at the same step', async () => {
  const app = await handOver();
  await press('Next');
  await screen.findByText('How you are now');

  await restartApp(app);

  expect(await screen.findByText('How you are now')).toBeOnTheScreen();
});

test('a restart keeps the text and the signature of an unfinished document', async () => {
  const app = await startSigning([SIGNATURE_BOX, TEXT_BOX]);
  await fill('Your answer', 'No students');
  await drawSignature(20);

  await restartApp(app);

  expect(await screen.findByDisplayValue('No students')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Finish' })).toBeEnabled();
});

test('a restart does not restore a document that she chose to leave', async () => {
  const app = await startSigning([TEXT_BOX]);
  await fill('Your answer', 'No students');
  await press('Not now');
  await press('Leave');
  await screen.findByText('Thank you');
  await saveKioskHeartbeat(app.services, true);

  await restartApp(app);

  expect(await screen.findByLabelText('Your answer')).toHaveDisplayValue('');
});

test('a draft that was left on the device is not shown to another client', async () => {
  const app = await startSigning([TEXT_BOX], ['prenatal', 'primary']);
  const otherClient = app.api.store.listRecords('clients').find(({ type }) => type === 'primary');
  await fill('Your answer', 'No students');
  const kiosk = JSON.parse(await app.services.secureStorage.getItem('kiosk'));
  await saveKiosk(app.services, { ...kiosk, clientId: otherClient.id });

  await restartApp(app);

  expect(await screen.findByDisplayValue('Ruth Abernathy')).toBeOnTheScreen();
  expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('');
});

test('Staff exit warns that an unfinished document is discarded', async () => {
  await startSigning();
  await drawSignature(20);

  await press('Staff exit');

  expect(await screen.findByText(/^This document isn’t finished/)).toBeOnTheScreen();
});

test('a new hand-over starts without the signature of the last one', async () => {
  await startSigning();
  await drawSignature(20);
  await press('Staff exit');
  await enterPin();

  await press(/^Consent/);
  await press('Hand over to sign now');

  expect(await screen.findByRole('button', { name: 'Finish' })).toBeDisabled();
});

test('a restart after the timeout shows only the paused screen', async () => {
  const app = await handOver();
  app.services.clock.now = () => Date.now() + 16 * MINUTE_MS;

  await restartApp(app);

  expect(await screen.findByText('Paused for your privacy')).toBeOnTheScreen();
  expect(screen.queryByText(/Lena|Switch user/)).toBeNull();
});

test('an incorrect PIN does not leave the kiosk', async () => {
  await handOver();

  await press('Staff exit');
  await enterPin('000000');
  await screen.findByText('That PIN isn’t right.');

  expect(screen.queryAllByRole('tab', { includeHiddenElements: true })).toEqual([]);
});

test('the staff PIN returns to the client’s documents', async () => {
  await handOver();

  await press('Staff exit');
  await enterPin();

  expect(await screen.findByText('To complete')).toBeOnTheScreen();
});

test('a staff password leaves the kiosk to the lock screen', async () => {
  const { api } = await handOver();

  await press('Staff exit');
  await press('Use a staff password');
  await fill('Email', api.owner.email);
  await fill('Password', FAKE_PASSWORD);
  await press('Staff exit');

  expect(await screen.findByRole('button', { name: 'Switch user' })).toBeOnTheScreen();
});

test('recording a refusal removes the unsigned badge', async () => {
  await openDocumentsTab();

  await press(/^Consent/);
  await press('Declined');
  await press('Record as declined');
  await screen.findByText(/^Declined · /);
  await press('Back');

  await waitFor(() => expect(screen.queryByText('1 unsigned')).toBeNull());
});
