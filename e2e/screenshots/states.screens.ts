import type { SqlRequest, SqlResponse } from '../../dev/preview/sqlWorker';
import { Device } from '../support/Device';
import { expect } from '../support/fixtures';
import { waitForMail } from '../support/mail';
import { captureScreen, defineScreenshots } from '../support/screenshots';
import { inviteColleague, openSettingsRow } from '../support/settings';

const PULL_URL = '**/sync/pull*';

defineScreenshots('practice choice and first sync', async fixtures => {
  const { createPractice, openDevice, openPage } = fixtures;
  const practice = await createPractice({ isPopulated: true });
  const inviter = await openDevice();
  await inviter.signIn(await createPractice());
  await openSettingsRow(inviter, 'Staff');
  await inviteColleague(inviter, 'Kim Dawson', practice.emails.provider);
  const invitation = await waitForMail(practice.emails.provider, /^Join/);
  const browser = new Device(await openPage(invitation.links[0]));
  await browser.press('Join practice');
  await expect(browser.getText(/^You’ve joined/)).toBeVisible();

  const device = await openDevice();
  await device.submitCredentials(practice.emails.provider, practice.password);
  await expect(device.getControl(new RegExp(practice.name))).toBeVisible();
  await captureScreen(device, 'practice-choice');
  const pullFailure = Promise.withResolvers<void>();
  await device.page.route(PULL_URL, route => pullFailure.promise.then(() => route.abort()));
  await device.press(new RegExp(practice.name));
  await device.enterPin();
  await expect(device.getText('Enter it again')).toBeVisible();
  await device.enterPin();
  await expect(device.getControl('Sign out')).toBeVisible();
  await captureScreen(device, 'first-sync-loading');
  pullFailure.resolve();
  await expect(device.getControl('Retry')).toBeVisible();
  await captureScreen(device, 'first-sync-error');
});

defineScreenshots('refused change', async ({ createPractice, openDevice }) => {
  const device = await openDevice();
  await device.signIn(await createPractice());
  await device.setOffline(true);
  await device.addClient('María', 'López', { Phone: '(360) 555-0141' });
  await expect(device.page.getByRole('heading', { name: 'María López' })).toBeVisible();
  await device.page.route('**/sync/push', route =>
    route.fulfill({
      status: 422,
      json: { error: { code: 'invalid_value', message: 'Invalid request body.' } },
    }),
  );
  await device.setOffline(false);
  await device.restart();
  await device.openSyncScreen();
  await expect(device.getControl('Discard')).toBeVisible();
  await captureScreen(device, 'sync-failed');
});

defineScreenshots('restricted roles', async ({ createPractice, openDevice }) => {
  const practice = await createPractice({ isPopulated: true });
  const admin = await openDevice();
  await admin.signIn(practice, 'admin');
  await admin.openClient('Lena Brandt');
  await admin.openRecordTab('Pregnancy episodes');
  await captureScreen(admin, 'episode-read-only');
  await admin.press(/142\/88/);
  await expect(admin.getText('Your role can read this record but not change it.')).toBeVisible();
  await captureScreen(admin, 'visit-read-only');

  const assistant = await openDevice();
  await assistant.signIn(practice, 'assistant');
  await assistant.openDestination('Settings');
  await captureScreen(assistant, 'settings-assistant');
});

/** Leaves the next read of a chart unanswered. `settleRead` then sends the response. */
function interceptChartRead() {
  const { postMessage } = Worker.prototype;
  let responsePort: MessagePort;
  Worker.prototype.postMessage = function (this: Worker, request: SqlRequest, ports: never) {
    if (!request.sql?.includes('WHERE client_id = ? AND is_deleted = 0 AND collection IN')) {
      return postMessage.call(this, request, ports);
    }
    responsePort = ports[0];
    Worker.prototype.postMessage = postMessage;
  } as never;
  return { settleRead: (response: SqlResponse) => responsePort.postMessage(response) };
}

defineScreenshots('unavailable record', async ({ createPractice, openDevice }) => {
  const device = await openDevice();
  await device.signIn(await createPractice({ isPopulated: true }));
  await device.fill({ 'Search clients': 'Lena Brandt' });
  const failingRead = await device.page.evaluateHandle(interceptChartRead);
  await device.press(/^Lena Brandt/);
  await captureScreen(device, 'record-loading');
  await failingRead.evaluate(read => read.settleRead({ error: 'disk I/O error' }));
  await expect(device.getControl('Retry')).toBeVisible();
  await captureScreen(device, 'record-error');
  const emptyRead = await device.page.evaluateHandle(interceptChartRead);
  await device.press('Retry');
  await emptyRead.evaluate(read => read.settleRead({ rows: [] }));
  await expect(device.getText('This record isn’t here')).toBeVisible();
  await captureScreen(device, 'record-missing');
});
