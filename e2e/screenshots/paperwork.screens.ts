import { Device } from '../support/Device';
import { expect } from '../support/fixtures';
import { waitForMail } from '../support/mail';
import {
  CHECK_LABEL,
  addAllergy,
  advanceHistoryTo,
  buildBlankForm,
  drawSignature,
  finishHistory,
  importPdf,
  openTemplates,
  signSeededDocument,
  waitForPage,
} from '../support/paperwork';
import { choosePortalPassword, createClientEmail, sendPortalInvite } from '../support/portal';
import { captureScreen, defineScreenshots } from '../support/screenshots';

defineScreenshots('first template', async ({ createPractice, openDevice }) => {
  const device = await openDevice();
  await device.signIn(await createPractice());
  await openTemplates(device);
  await expect(device.getText('No templates yet')).toBeVisible();
  await captureScreen(device, 'templates-empty');
  await importPdf(device, 'notes.pdf', Buffer.from('Not a PDF'));
  await expect(device.getText(/isn’t a PDF/)).toBeVisible();
  await captureScreen(device, 'templates-error');
  await device.press('OK');
  await importPdf(device, 'Water birth.pdf', await buildBlankForm());
  await waitForPage(device);
  await captureScreen(device, 'template-editor-empty');
});

defineScreenshots('template editor', async ({ createPractice, openDevice }) => {
  const device = await openDevice();
  await device.signIn(await createPractice({ isPopulated: true }));
  await openTemplates(device);
  await expect(device.getControl(/^Informed consent/)).toBeVisible();
  await captureScreen(device, 'templates-default');
  await device.press(/^Informed consent/);
  await waitForPage(device);
  await device.press('Your full name box');
  await captureScreen(device, 'template-editor-selected');
  if (device.page.viewportSize()!.width < 1000) {
    await device.press('Edit box');
    await captureScreen(device, 'template-editor-box');
    await device.press('Done');
    await device.press('Template settings');
    await captureScreen(device, 'template-editor-settings');
    await device.press('Done');
  }
  await device.press('Preview');
  await waitForPage(device);
  await captureScreen(device, 'template-preview-default');
});

defineScreenshots('kiosk', async ({ createPractice, openDevice }) => {
  const device = await openDevice();
  await device.page.clock.install();
  await device.signIn(await createPractice({ isPopulated: true }));
  await device.getText('3 unsigned').first().scrollIntoViewIfNeeded();
  await captureScreen(device, 'clients-unsigned');
  await device.addClient('Marisol', 'Vega');
  await device.openRecordTab('Documents');
  await captureScreen(device, 'documents-outstanding');
  await device.press(/^Fee agreement/);
  await captureScreen(device, 'documents-actions');
  await device.press('Declined');
  await captureScreen(device, 'documents-declined');
  await device.press('Close');
  await device.press('Hand to client');
  await advanceHistoryTo(device, 'About you');
  await captureScreen(device, 'kiosk-history');
  await advanceHistoryTo(device, 'Your health');
  await captureScreen(device, 'kiosk-checklists');
  await addAllergy(device, 'Penicillin');
  await captureScreen(device, 'kiosk-allergies');
  await finishHistory(device);
  await signSeededDocument(device);
  await expect(device.getText('2 things left to do')).toBeVisible();
  await waitForPage(device);
  await captureScreen(device, 'signing-default');
  await device.press(CHECK_LABEL, 'checkbox');
  await device.fill({ 'Your full name': 'Marisol 田中' });
  await captureScreen(device, 'signing-error');
  await device.fill({ 'Your full name': 'Marisol Vega' });
  await drawSignature(device);
  await captureScreen(device, 'signing-ready');
  await device.press('Finish');
  await expect(device.getText('2 things left to do')).toBeVisible();
  await device.page.clock.fastForward('16:00');
  await expect(device.getText('Paused for your privacy')).toBeVisible();
  await captureScreen(device, 'kiosk-paused');
  await device.press('Continue');
  await captureScreen(device, 'kiosk-pin');
  await device.enterPin();
  await device.press('Not now');
  await captureScreen(device, 'kiosk-done');
  await device.press('Staff exit');
  await device.enterPin();
  await expect(device.getControl(/^Informed consent/)).toBeVisible();
  await captureScreen(device, 'documents-completed');
  await device.press(/^Informed consent/);
  await waitForPage(device);
  await captureScreen(device, 'signed-document-default');
  await device.press('Signing details');
  await captureScreen(device, 'signed-document-details');
});

defineScreenshots('portal', async ({ createPractice, openDevice, openPage }) => {
  const device = await openDevice();
  await device.signIn(await createPractice({ isPopulated: true }));
  const email = createClientEmail();
  await device.addClient('Thảo', 'Nguyễn', { Email: email });
  await sendPortalInvite(device);
  const [link] = (await waitForMail(email, /invite/)).links;
  const portal = new Device(await openPage(link));
  await expect(portal.getText('Create your password')).toBeVisible();
  await captureScreen(portal, 'portal-password');
  await choosePortalPassword(portal);
  await captureScreen(portal, 'portal-todo');
  await portal.press('Start');
  await finishHistory(portal);
  await waitForPage(portal);
  await captureScreen(portal, 'portal-signing');
  for (let index = 0; index < 3; index++) {
    await signSeededDocument(portal);
  }
  await expect(portal.getControl('Download Fee agreement')).toBeVisible();
  await captureScreen(portal, 'portal-done');
  await portal.press('Sign out');
  await expect(portal.getField('Password')).toBeVisible();
  await captureScreen(portal, 'portal-signin');
  await portal.press('Forgot your password?');
  await captureScreen(portal, 'portal-reset');
  await portal.page.goto(link);
  await expect(portal.getText('This link no longer works')).toBeVisible();
  await captureScreen(portal, 'portal-link-used');
});
