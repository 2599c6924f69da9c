import { readFile } from 'node:fs/promises';
import { Device } from './support/Device';
import { expect, test } from './support/fixtures';
import { waitForMail } from './support/mail';
import {
  chooseImportFile,
  inviteColleague,
  openSettingsRow,
  submitNewPassword,
} from './support/settings';

const NEW_PASSWORD = 'quiet river lantern';

test('an invited colleague sets a password, signs in, is deactivated and loses access', async ({
  createPractice,
  openDevice,
  openPage,
}) => {
  const practice = await createPractice();
  const email = practice.emails.owner.replace('rosa', 'noor');
  const owner = await openDevice();
  await owner.signIn(practice);
  await openSettingsRow(owner, 'Staff');
  await inviteColleague(owner, 'Noor Haddad', email);

  const [link] = (await waitForMail(email, /^Join/)).links;
  const browser = new Device(await openPage(link));
  await submitNewPassword(browser, NEW_PASSWORD, 'Join practice');
  await expect(browser.getText(`You’ve joined ${practice.name}`)).toBeVisible();
  await browser.page.reload();
  await expect(browser.getText('This link no longer works')).toBeVisible();

  const colleague = await openDevice();
  await colleague.submitCredentials(email, NEW_PASSWORD);
  await colleague.choosePin();

  await owner.press(/^Noor Haddad\s+Provider/);
  await owner.press('Deactivate');
  await expect(owner.getText('Deactivate Noor Haddad?')).toBeVisible();
  await owner.press('Deactivate');

  await expect(colleague.getField('Password')).toBeVisible({ timeout: 45_000 });
  await expect(colleague.getText(/^Your access to this practice has ended/)).toBeVisible();
  await colleague.submitCredentials(email, NEW_PASSWORD);
  await expect(colleague.getText(/^This account isn’t active in any practice/)).toBeVisible();
});

test('a forgotten password is reset by an emailed link', async ({
  createPractice,
  openDevice,
  openPage,
}) => {
  const { emails } = await createPractice();
  const device = await openDevice();
  await device.press('Forgot password');
  await device.fill({ Email: emails.owner });
  await device.press('Email me a link');

  const browser = new Device(await openPage((await waitForMail(emails.owner)).links[0]));
  await submitNewPassword(browser, NEW_PASSWORD, 'Save password');
  await expect(browser.getText('Your password is changed')).toBeVisible();

  await device.submitCredentials(emails.owner, NEW_PASSWORD);
  await expect(device.getText('Choose a PIN')).toBeVisible();
});

test('an offline import and chart view reach the audit log of another device', async ({
  createPractice,
  openDevice,
}) => {
  const practice = await createPractice();
  const [device, admin] = [await openDevice(), await openDevice()];
  await device.signIn(practice);
  await device.setOffline(true);
  await device.press('Import a spreadsheet');
  await chooseImportFile(
    device,
    '\ufeffOur clients\r\n\r\nNAME;DOB;LMP;Allergies;Blood group\r\n' +
      'López, María;21.03.1990;01.01.2025;Latex;0 neg\r\n',
  );
  await device.press('Review clients');
  await device.press('Import 1 client');
  await device.press('View clients');
  await device.openClient('María López');
  await device.setOffline(false);
  await device.waitUntilSynced();

  await admin.signIn(practice, 'admin');
  await openSettingsRow(admin, 'Audit log');
  await expect(admin.getText('Chart viewed · María López')).toBeVisible();
  const download = admin.page.waitForEvent('download');
  await admin.press('Export spreadsheet');

  const text = await readFile(await (await download).path(), 'utf8');
  expect(text).toMatch(/Rosa Mendel,.*,Allergy added,María López,.*,Latex,/);
  expect(text).toMatch(/María López,.*,"Oct 8, 2025",/);
  await expect(admin.getText('Exported: Audit log')).toBeVisible();
});
