import { expect } from '../support/fixtures';
import { captureScreen, defineScreenshots } from '../support/screenshots';
import type { Device } from '../support/Device';

async function editPhone(device: Device, phone: string) {
  await device.openClient('Tess Whitfield');
  await device.openRecordTab('Demographics');
  await device.press('Edit client');
  await device.fill({ Phone: phone });
  await device.press('Save client');
  await expect(device.getText(phone)).toBeVisible();
  await device.restart();
}

defineScreenshots('sign-in and first client', async ({ createPractice, openDevice }) => {
  const practice = await createPractice();
  const device = await openDevice();
  await expect(device.getField('Email')).toBeVisible();
  await captureScreen(device, 'signin-default');
  await device.submitCredentials(practice.emails.owner, 'incorrect');
  await expect(device.page.getByRole('alert')).toBeVisible();
  await captureScreen(device, 'signin-error');
  await device.press('Forgot password');
  await captureScreen(device, 'password-reset-default');
  await device.press('Back to sign-in');
  await device.submitCredentials(practice.emails.owner, practice.password);
  await expect(device.getText('Choose a PIN')).toBeVisible();
  await captureScreen(device, 'pin-setup');
  await device.choosePin();
  await captureScreen(device, 'clients-empty');
  await device.press('Add client');
  await captureScreen(device, 'client-form-default');
  await device.fill({ 'First name': 'María', 'Birth date': '13/01/1990' });
  await device.press('Save client');
  await expect(device.page.getByRole('alert')).toBeVisible();
  await captureScreen(device, 'client-form-error');
  await device.press('Back');
  await expect(device.getControl('Discard')).toBeVisible();
  await captureScreen(device, 'client-form-discard');
  await device.press('Discard');
  await device.addClient('María', 'López', { 'Birth date': '03/01/1990' });
  await expect(device.page.getByRole('heading', { name: 'María López' })).toBeVisible();
  await captureScreen(device, 'record-new');
  await device.page.reload();
  await expect(device.getText('Forgot PIN')).toBeVisible();
  await captureScreen(device, 'unlock-default');
  await device.enterPin('111111');
  await expect(device.getText('That PIN isn’t right.')).toBeVisible();
  await captureScreen(device, 'unlock-error');
  await device.press('Switch user');
  await captureScreen(device, 'unlock-users');
  await device.press(/^Rosa Mendel/);
  await device.enterPin();
  await device.fill({ 'Search clients': 'Zimmer' });
  await expect(device.getText('No clients match')).toBeVisible();
  await captureScreen(device, 'clients-no-match');
  await device.addClient('Maria', 'Lopez', { 'Birth date': '03/01/1990' });
  await expect(device.getText('Already a client?')).toBeVisible();
  await captureScreen(device, 'client-duplicate');
});

defineScreenshots('prenatal chart', async ({ createPractice, openDevice }) => {
  const device = await openDevice();
  await device.signIn(await createPractice({ isPopulated: true }));
  await expect(device.getControl(/^Reminders \d/, 'tab')).toBeVisible();
  await captureScreen(device, 'clients-default');
  await device.openClient('Lena Brandt');
  await captureScreen(device, 'record-default');
  await device.openRecordTab('Pregnancy episodes');
  await captureScreen(device, 'episode-default');
  await device.press('Edit pregnancy');
  await captureScreen(device, 'episode-form');
  await device.press('Back');
  await device.press(/34w 0d/);
  await captureScreen(device, 'visit-signed');
  await device.press('Add addendum');
  await device.press('Correction', 'radio');
  await captureScreen(device, 'addendum-correction');
  await device.fill({ 'Note or reason': 'Entered on the wrong line.', Pulse: '68' });
  await device.press('Save addendum');
  await expect(device.getControl('Close')).toBeHidden();
  await captureScreen(device, 'visit-amended');
  await device.press('Back');
  await device.setOffline(true);
  await device.press('Prenatal visit');
  await device.fill({ Systolic: '80', Diastolic: '120', Pulse: '84', Weight: '171.2' });
  await device.press('Save visit');
  await captureScreen(device, 'visit-error');
  await device.fill({ Systolic: '128', Diastolic: '80' });
  await device.press('Sign off');
  await captureScreen(device, 'signoff-default');
  await device.enterPin();
  await expect(device.getText('Pending sync')).toBeVisible();
  await device.restart();
  await device.openSyncScreen();
  await captureScreen(device, 'sync-pending');
});

defineScreenshots('long name', async ({ createPractice, openDevice }) => {
  const device = await openDevice();
  await device.signIn(await createPractice());
  await device.addClient('Maximiliana Guadalupe Anastasia', 'Wolfeschlegelstein-Okonkwo Jr', {
    'Birth date': '03/01/1990',
  });
  await device.press('Open a pregnancy');
  const lmp = new Date(Date.now() - 275 * 86_400_000).toISOString().slice(0, 10);
  await device.fill({ 'Last menstrual period': lmp });
  await device.press('Save pregnancy');
  await expect(device.getControl('Start labor')).toBeVisible();
  await captureScreen(device, 'record-long-name');
  await device.press('Prenatal visit');
  await captureScreen(device, 'visit-long-name');
  await device.press('Back');
  await device.press('Start labor');
  await expect(device.getControl('Heart tones')).toBeVisible();
  await captureScreen(device, 'labor-long-name');
  await device.press('Vitals');
  await captureScreen(device, 'labor-vitals');
  await device.restart();
  await expect(device.getControl(/^Maximiliana/)).toBeVisible();
  await captureScreen(device, 'clients-long-name');
});

defineScreenshots('conflict and audit', async ({ createPractice, openDevice }) => {
  const practice = await createPractice({ isPopulated: true });
  const [device, colleague] = [await openDevice(), await openDevice()];
  await device.signIn(practice);
  await colleague.signIn(practice, 'provider');
  await device.setOffline(true);
  await editPhone(colleague, '(360) 555-0171');
  await editPhone(device, '(360) 555-0188');
  await device.setOffline(false);
  await device.openClient('Tess Whitfield');
  await device.openRecordTab('Demographics');
  await captureScreen(device, 'demographics-default');
  await colleague.openClient('Tess Whitfield');
  await colleague.openRecordTab('Audit');
  await expect(colleague.getText('Conflict')).toBeVisible();
  await captureScreen(colleague, 'audit-default');
  await device.restart();
  await device.openSyncScreen();
  await expect(device.getControl('Dismiss')).toBeVisible();
  await captureScreen(device, 'sync-conflict');
  await device.press(
    device.isCompact() ? /^More/ : /Account$/,
    device.isCompact() ? 'tab' : 'button',
  );
  await captureScreen(device, 'more-default');
});
