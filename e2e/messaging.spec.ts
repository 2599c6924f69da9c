import moment from 'moment-timezone';
import type { Device } from './support/Device';
import { expect, test } from './support/fixtures';
import { listMail, waitForMail } from './support/mail';
import {
  listNotificationChannels,
  receiveEmail,
  sendChat,
  sendUrgentChat,
} from './support/messaging';
import { addPortalClient, createClientEmail } from './support/portal';

const FIRST_PAGE_TIMEOUT_MS = 90_000;

async function startQuietHours(device: Device) {
  const now = moment.tz('America/Los_Angeles');
  await device.openDestination('Settings');
  await device.press(/^Practice details/);
  await device.fill({
    'Quiet hours start': now.clone().subtract(2, 'hours').format('HH:mm'),
    'Quiet hours end': now.clone().add(2, 'hours').format('HH:mm'),
  });
  await device.press('Save settings');
  await device.openDestination('Clients');
}

test('acceptance 9: in quiet hours only an urgent message sounds', async ({
  createPractice,
  openDevice,
  openPage,
}) => {
  const device = await openDevice();
  await device.signIn(await createPractice());
  await startQuietHours(device);
  const portal = await addPortalClient(device, openPage, 'Ada', 'Lane');
  await portal.press('Messages', 'radio');

  await sendChat(portal, 'Can I still swim?');
  await expect.poll(() => listNotificationChannels(device)).toEqual(['silent']);
  await sendUrgentChat(portal, 'My waters broke');

  await expect.poll(() => listNotificationChannels(device)).toEqual(['silent', 'urgent']);
});

test('an urgent message pages the midwife, and the client sees her respond', async ({
  createPractice,
  openDevice,
  openPage,
}) => {
  const practice = await createPractice();
  const device = await openDevice();
  await device.signIn(practice);
  const portal = await addPortalClient(device, openPage, 'Ada', 'Lane');
  await portal.press('Messages', 'radio');

  await sendUrgentChat(portal, 'My waters broke');

  await expect(portal.getText('Nobody has answered yet')).toBeVisible();
  await expect(portal.getControl('Call 911')).toBeVisible();
  await expect
    .poll(() => listMail(practice.emails.owner), { timeout: FIRST_PAGE_TIMEOUT_MS })
    .toMatchObject([
      { subject: 'Urgent message in Pinard', body: expect.not.stringMatching(/Ada|Lane|waters/) },
    ]);

  await device.press('Open the urgent message');
  await device.press('I’m responding');
  await expect(portal.getText(/Rosa Mendel responded$/)).toBeVisible();
  await expect(portal.getText('Nobody has answered yet')).toBeHidden();
});

test('messages written offline on either side arrive and are seen', async ({
  createPractice,
  openDevice,
  openPage,
}) => {
  const device = await openDevice();
  await device.signIn(await createPractice());
  const portal = await addPortalClient(device, openPage, 'Ada', 'Lane');
  await device.openRecordTab('Messages');

  await device.setOffline(true);
  await sendChat(device, 'How are you feeling?');
  await expect(device.getText('Pending')).toBeVisible();
  await device.setOffline(false);
  await expect(device.getText('Delivered')).toBeVisible();
  await portal.press('Messages (1 new)', 'radio');
  await expect(device.getText('Seen')).toBeVisible();

  await portal.page.context().setOffline(true);
  await sendChat(portal, 'Tired but well');
  await expect(portal.getText('Pending')).toBeVisible();
  await portal.page.context().setOffline(false);
  await expect(device.getText('Tired but well')).toBeVisible();
  await expect(portal.getText('Seen')).toBeVisible();
});

test('an email and its HTML reply are kept in the record', async ({
  createPractice,
  openDevice,
}) => {
  const practice = await createPractice();
  const address = createClientEmail();
  const device = await openDevice();
  await device.signIn(practice);
  await device.addClient('Ada', 'Lane', { Email: address });
  await device.openRecordTab('Messages');

  await device.press('Write an email');
  await device.fill({ Subject: 'Class dates', 'Email text': 'Tuesdays at 6' });
  await device.press('Send email');
  const { headers } = await waitForMail(address, /Class dates/);
  await receiveEmail(practice, [
    'From: partner@example.com',
    `In-Reply-To: ${headers['Message-ID']}`,
    'Content-Type: text/html',
    '',
    '<p>We will <b>both</b> come</p><script>alert(1)</script>',
  ]);

  await expect(device.getText('Sent')).toBeVisible();
  await expect(device.getText('We will both come')).toBeVisible();
});

test('a long thread opens at its newest message and scrolls back to its first', async ({
  createPractice,
  openDevice,
}) => {
  const practice = await createPractice();
  const address = createClientEmail();
  const device = await openDevice();
  await device.signIn(practice);
  await device.addClient('Ada', 'Lane', { Email: address });
  await expect(device.page.getByRole('heading', { name: 'Ada Lane' })).toBeVisible();
  await device.waitUntilSynced();
  for (let index = 1; index <= 60; index += 1) {
    await receiveEmail(practice, [`From: ${address}`, '', `Update ${index}`]);
  }
  await expect(device.getControl('Inbox 60', 'tab')).toBeVisible();

  await device.openRecordTab('Messages');

  await expect(device.getText('Update 60')).toBeInViewport();
  await receiveEmail(practice, [`From: ${address}`, '', 'Update 61']);
  await expect(device.getText('Update 61')).toBeInViewport();
  await device.getText('Update 61').hover();
  await expect(async () => {
    await device.page.mouse.wheel(0, -4000);
    await expect(device.getText('Update 1')).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 30_000 });
});
