import { PDFDocument } from 'pdf-lib';
import type { Device } from '../support/Device';
import { expect } from '../support/fixtures';
import { denyNotifications, receiveEmail, sendChat, sendUrgentChat } from '../support/messaging';
import { acceptPortalInvite, createClientEmail, sendPortalInvite } from '../support/portal';
import { captureScreen, defineScreenshots } from '../support/screenshots';

const MARISOL_ADDRESS = 'client2@example.com';

/** Leaves a pushed screen; beside the list there is none. */
async function returnToInbox(device: Device) {
  if (await device.getControl('Back').isVisible()) {
    await device.press('Back');
  }
}

async function buildEmailWithPdf(sender: string) {
  const document = await PDFDocument.create();
  document.addPage().drawText('Leave of absence form', { x: 72, y: 720 });
  return [
    ...[
      `From: ${sender}`,
      'Subject: Form from work',
      'Content-Type: multipart/mixed; boundary=b',
      '',
    ],
    ...['--b', '', 'Could you sign the second page? They need it by Friday.'],
    ...[
      '--b',
      'Content-Type: application/pdf; name="Leave form.pdf"',
      'Content-Transfer-Encoding: base64',
      '',
    ],
    ...[await document.saveAsBase64(), '--b--'],
  ];
}

defineScreenshots('empty inbox and alert settings', async ({ createPractice, openDevice }) => {
  const device = await openDevice();
  await device.signIn(await createPractice());
  await denyNotifications(device);
  await device.openDestination('Inbox');
  await expect(device.getText('No messages yet')).toBeVisible();
  await captureScreen(device, 'inbox-empty');
  await device.press('Review', 'radio');
  await captureScreen(device, 'review-empty');
  await device.openDestination('Settings');
  await device.press('Set alert address');
  await device.fill({ 'Alert address': 'pager@example.com' });
  await captureScreen(device, 'alert-address-form');
  await device.press('Save');
  await expect(device.getText('Your pages go to pager@example.com.')).toBeVisible();
  await device.press('Send test page');
  await expect(device.getText(/^Sent to/)).toBeVisible();
  await captureScreen(device, 'settings-test-page');
  await device.press(/^Connections/);
  await captureScreen(device, 'connections-empty');
  await device.press('Set up connection: Incoming email');
  await device.press('Save and test');
  await captureScreen(device, 'mailbox-error');
});

defineScreenshots('threads and review', async ({ createPractice, openDevice }) => {
  const practice = await createPractice({ isPopulated: true });
  await receiveEmail(practice, await buildEmailWithPdf(MARISOL_ADDRESS));
  await receiveEmail(practice, ['Subject: Scan', 'Content-Type: multipart/mixed', '', 'x']);
  const device = await openDevice();
  await device.signIn(practice);
  await device.openDestination('Inbox');
  await device.page.getByRole('switch', { name: 'On call' }).click();
  await expect(device.getText(/^The screen stays on/)).toBeVisible();
  await captureScreen(device, 'inbox-default');
  await device.press(/^Marisol Reyes/);
  await expect(device.getControl('Open email and attachment')).toBeInViewport();
  await captureScreen(device, 'thread-default');
  await device.press('Open email and attachment');
  await captureScreen(device, 'email-default');
  await device.press('Leave form.pdf');
  await expect(device.page.locator('canvas')).toBeVisible();
  await captureScreen(device, 'email-attachment');
  await device.press('Back');
  await device.press('Write an email');
  await device.fill({ To: 'refused@example.com', 'Email text': 'Here is the signed form.' });
  await captureScreen(device, 'email-compose');
  await device.press('Send email');
  await expect(device.getText('Not delivered').last()).toBeVisible();
  await device.setOffline(true);
  await sendChat(device, 'Thursday at 3 works. See you then!');
  await expect(device.getText('Pending')).toBeInViewport();
  await captureScreen(device, 'thread-offline');
  await device.setOffline(false);
  await returnToInbox(device);

  await device.press('Review', 'radio');
  await expect(device.getText(/^Offline/)).toHaveCount(0);
  await captureScreen(device, 'review-default');
  await device.press(/Scan$/);
  await captureScreen(device, 'review-unreadable');
  await returnToInbox(device);
  await device.press(/Letter for my employer/);
  await captureScreen(device, 'review-email');
  await device.press('File under a client');
  await device.fill({ 'Find a client': 'Imani' });
  await captureScreen(device, 'review-picker');
  await device.press(/^Imani Carter/);
  await device.press('File it');
  await expect(device.getText('Filed under Imani Carter')).toBeVisible();
  await captureScreen(device, 'review-filed');
});

defineScreenshots('portal chat', async ({ createPractice, openDevice, openPage }) => {
  const device = await openDevice();
  await device.signIn(await createPractice({ isPopulated: true }));
  const email = createClientEmail();
  await device.addClient('Ada', 'Lane', { Email: email, Phone: '(360) 555-0188' });
  await sendPortalInvite(device);
  const portal = await acceptPortalInvite(openPage, email);
  await portal.press('Messages', 'radio');
  await expect(portal.getText('Message your midwives')).toBeVisible();
  await captureScreen(portal, 'portal-chat-empty');
  await sendChat(portal, 'I’ve had tightenings since lunch, about every 15 minutes.');
  await sendUrgentChat(portal, 'My waters just broke and the fluid looks green.');
  await expect(portal.getText('Nobody has answered yet')).toBeVisible();
  await captureScreen(portal, 'portal-chat-unanswered');
  await expect(device.getControl('Open the urgent message')).toBeVisible();
  await captureScreen(device, 'urgent-banner');
  await device.press('Open the urgent message');
  await expect(device.getControl('I’m responding')).toBeVisible();
  await captureScreen(device, 'thread-urgent');
  await device.press('I’m responding');
  await sendChat(device, 'Calling you now.');
  await expect(portal.getText('Calling you now.')).toBeInViewport();
  await captureScreen(portal, 'portal-chat-answered');
});
