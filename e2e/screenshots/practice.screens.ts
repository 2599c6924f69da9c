import { Device } from '../support/Device';
import { expect } from '../support/fixtures';
import { waitForMail } from '../support/mail';
import { captureScreen, defineScreenshots } from '../support/screenshots';
import {
  chooseImportFile,
  inviteColleague,
  openSettingsRow,
  submitNewPassword,
} from '../support/settings';

const DUE_DATE = new Date(Date.now() + 100 * 86_400_000).toISOString().slice(0, 10);
const IMPORT_FILE = `Client name,DOB,Mobile,EDD,Allergies,Blood type,Insurance,Policy #,Referred by
"López, María",03/01/1990,(360) 555-0141,${DUE_DATE},"Penicillin (hives), latex",O neg,Aetna,W1234567,A friend
"O'Brien, Siobhán",11/02/1988,(360) 555-0142,2022-05-04,NKDA,A+,Self-pay,,
"Pike, Jonah",02/10/1985,(360) 555-0143,,,,Regence,8.84E+11,
"Nguyễn, Linh",07/04/2095,(360) 555-0144,,,B,,,
"Lopez, Maria",03/01/1990,,,,,,,`;

defineScreenshots('settings and audit log', async ({ createPractice, openDevice }) => {
  const device = await openDevice();
  await device.signIn(await createPractice({ isPopulated: true }));
  await device.openDestination('Settings');
  await captureScreen(device, 'settings-default');
  await device.getControl('Sign out').scrollIntoViewIfNeeded();
  await captureScreen(device, 'settings-personal');
  await device.press(/^Change password/);
  await device.fill({ 'New password': 'short' });
  await device.press('Save password');
  await captureScreen(device, 'password-error');
  await device.press('Close');
  await device.press('Switch practice');
  await captureScreen(device, 'practice-switch');
  await device.press('Close');
  await device.press(/^Practice details/);
  await expect(device.getField('Practice name')).toBeVisible();
  await captureScreen(device, 'practice-default');
  await device.press(/^Los Angeles/);
  await captureScreen(device, 'practice-timezone');
  await device.press('Close');
  await device.press('Back');
  await device.press(/^Devices/);
  await captureScreen(device, 'devices-default');
  await device.press(/^Birth bag tablet/);
  await captureScreen(device, 'devices-edit');
  await device.press('Close');
  await device.setOffline(true);
  await expect(device.getText('Devices need a connection')).toBeVisible();
  await captureScreen(device, 'devices-offline');
  await device.setOffline(false);
  await device.press('Back');
  await device.press(/^Audit log/);
  await captureScreen(device, 'auditlog-default');
  await device.press('Date, user, device');
  await device.fill({ From: '03/10/2001', To: '03/01/2001' });
  await device.press('Kim Dawson', 'radio');
  await device.press('Show entries');
  await captureScreen(device, 'auditlog-filter-error');
  await device.fill({ To: '03/11/2001' });
  await device.press('Show entries');
  await expect(device.getText('No entries match')).toBeVisible();
  await captureScreen(device, 'auditlog-empty');
});

defineScreenshots('staff and links', async ({ createPractice, openDevice, openPage }) => {
  const practice = await createPractice();
  const email = practice.emails.owner.replace('rosa', 'noor');
  const device = await openDevice();
  await device.press('Forgot password');
  await captureScreen(device, 'signin-forgot');
  await device.press('Back to sign-in');
  await device.signIn(practice);
  await openSettingsRow(device, 'Staff');
  await inviteColleague(device, 'Noor Haddad', email);
  await expect(device.getText('Sent')).toBeVisible();
  await inviteColleague(device, 'Iris Vale', 'refused@example.com');
  await expect(device.getText('Not sent')).toBeVisible();
  await captureScreen(device, 'staff-default');
  await inviteColleague(device, 'Kim Dawson', practice.emails.provider);
  await expect(device.page.getByRole('alert')).toBeVisible();
  await captureScreen(device, 'staff-invite-error');
  await device.press('Close');
  await device.press('Discard');
  await device.press(/^Ana Silva/);
  await captureScreen(device, 'staff-member');
  await device.press('Close');
  await device.setOffline(true);
  await expect(device.getControl('Invite a colleague')).toBeDisabled();
  await captureScreen(device, 'staff-offline');
  await device.press('Back');
  await device.press(/^Connections/);
  await captureScreen(device, 'connections-offline');

  const assistant = await openDevice();
  await assistant.signIn(practice, 'assistant');
  await assistant.openDestination('Settings');
  await captureScreen(assistant, 'settings-assistant');

  const browser = new Device(await openPage((await waitForMail(email)).links[0]));
  await submitNewPassword(browser, 'short', 'Join practice');
  await captureScreen(browser, 'invitation-error');
  await submitNewPassword(browser, 'quiet river lantern', 'Join practice');
  await expect(browser.getText('Server address')).toBeVisible();
  await captureScreen(browser, 'invitation-done');
  await browser.page.reload();
  await expect(browser.getText('This link no longer works')).toBeVisible();
  await captureScreen(browser, 'invitation-used');
});

defineScreenshots('client import', async ({ createPractice, openDevice }) => {
  const device = await openDevice();
  await device.signIn(await createPractice());
  await captureScreen(device, 'clients-setup');
  await device.press('Import a spreadsheet');
  await chooseImportFile(device, `Last name${'\nLane'.repeat(20_001)}`);
  await expect(device.page.getByRole('alert')).toBeVisible();
  await captureScreen(device, 'import-refused');
  await chooseImportFile(device, IMPORT_FILE);
  await expect(device.getControl('Review clients')).toBeDisabled();
  await captureScreen(device, 'import-columns');
  await device.press(/^Referred by/);
  await captureScreen(device, 'import-column-choice');
  await device.press('Close');
  await device.press('Month first', 'radio');
  await device.press('Review clients');
  await expect(device.getText('Row 4')).toBeVisible();
  await captureScreen(device, 'import-problems');
  await device.press('1 duplicate', 'radio');
  await captureScreen(device, 'import-duplicates');
  await device.press('2 ready', 'radio');
  await captureScreen(device, 'import-ready');
  await device.press('Import 2 clients');
  await expect(device.getText('2 clients imported')).toBeVisible();
  await captureScreen(device, 'import-done');
});
