import { Device } from '../support/Device';
import { expect } from '../support/fixtures';
import { waitForMail } from '../support/mail';
import { sendChat } from '../support/messaging';
import {
  CHECK_LABEL,
  addAllergy,
  advanceHistoryTo,
  buildBlankForm,
  drawSignature,
  finishDocument,
  finishHistory,
  importPdf,
  openSigningFields,
  openTemplates,
  signSeededDocument,
  waitForPage,
} from '../support/paperwork';
import {
  acceptPortalInvite,
  choosePortalPassword,
  createClientEmail,
  sendPortalInvite,
} from '../support/portal';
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
  if (await device.getControl('Edit box').isVisible()) {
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
  await expect(device.getText('Informed consent').first()).toBeVisible();
  await expect(device.getControl('Not now')).toBeVisible();
  await waitForPage(device);
  await captureScreen(device, 'signing-default');
  await openSigningFields(device);
  await captureScreen(device, 'signing-fields');
  await device.press(CHECK_LABEL, 'checkbox');
  await device.fill({ 'Your full name': 'Marisol 田中' });
  await captureScreen(device, 'signing-error');
  await device.fill({ 'Your full name': 'Marisol Vega' });
  await drawSignature(device);
  await captureScreen(device, 'signing-ready');
  await device.press('Staff exit');
  await captureScreen(device, 'kiosk-exit-unfinished');
  await device.press('Close');
  await finishDocument(device);
  await expect(device.getControl('Not now')).toBeVisible();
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
  await openSigningFields(portal);
  await portal.press(CHECK_LABEL, 'checkbox');
  await portal.page.goBack();
  await captureScreen(portal, 'portal-leave');
  await portal.press('Leave');
  await portal.page.route('**/templates/*/file', route => route.abort());
  await portal.press('Continue');
  await expect(portal.getText(/^Can’t reach the practice/)).toBeVisible();
  await captureScreen(portal, 'portal-signing-offline');
  await portal.page.unrouteAll();
  await portal.press('Retry');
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

defineScreenshots('a long name', async ({ createPractice, openDevice, openPage }) => {
  const device = await openDevice();
  await device.signIn(await createPractice({ isPopulated: true }));
  const email = createClientEmail();
  await device.addClient('Maria-Guadalupe Anastasia', 'Featherstonehaugh-Wolfeschlegelstein', {
    Email: email,
  });
  await sendPortalInvite(device);
  const portal = await acceptPortalInvite(openPage, email);
  await captureScreen(portal, 'portal-long-name');
  await portal.press('Messages', 'radio');
  await sendChat(portal, 'Is Tuesday still all right?');

  await device.press(/^Fee agreement/);
  await device.press('Hand over to sign now');
  await waitForPage(device);
  await captureScreen(device, 'signing-long-name');
  await device.press('Staff exit');
  await device.enterPin();
  await expect(device.getText('To complete')).toBeVisible();

  await device.restart();
  await device.openDestination('Inbox');
  await expect(device.getControl(/^Maria-Guadalupe/)).toBeVisible();
  await captureScreen(device, 'inbox-long-name');
  await device.press(/^Maria-Guadalupe/);
  await captureScreen(device, 'thread-long-name');
  await device.press('Open record');
  await device.openRecordTab('Billing');
  await device.press('Add payment');
  await device.fill({ Amount: '12500' });
  await captureScreen(device, 'payment-long-name');
  await device.press('Card', 'radio');
  await device.press('Post');
  await expect(device.getControl('Post')).toBeHidden();

  await device.restart();
  await device.openDestination('Billing');
  await device.press('Balances', 'radio');
  await device.getControl(/^Maria-Guadalupe/).scrollIntoViewIfNeeded();
  await captureScreen(device, 'billing-long-name');
});
