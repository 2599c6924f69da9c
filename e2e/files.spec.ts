import { parseCsv } from '../dev/testing/parseCsv';
import { readPdfPages } from '../dev/testing/readPdfPages';
import { API_URL } from './support/environment';
import { chooseFile, createPdf, pressAndDownload } from './support/files';
import { expect, test } from './support/fixtures';
import { waitForMail } from './support/mail';

test('acceptance 11: the spreadsheet for a date range has one row per episode', async ({
  createPractice,
  openDevice,
}) => {
  const device = await openDevice();
  await device.signIn(await createPractice());
  for (const [firstName, lmp] of [
    ['Zoë', '01/01/2025'],
    ['=Ada', '02/01/2025'],
    ['Later', '01/01/2026'],
  ]) {
    await device.addClient(firstName, 'Nguyễn');
    await device.press('Open a pregnancy');
    await device.fill({ 'Last menstrual period': lmp });
    await device.press('Save pregnancy');
    await expect(device.getControl('Add client')).toBeVisible();
  }
  await device.setOffline(true);
  await device.openDestination('Reports');
  await device.press('Custom', 'radio');
  await device.fill({ From: '01/01/2025', To: '12/31/2025' });
  await device.press('Show report');

  const { bytes } = await pressAndDownload(device, 'Export spreadsheet');

  expect(parseCsv(bytes)).toMatchObject([
    { 'First name': 'Zoë', 'Last name': 'Nguyễn', 'Due date': '2025-10-08' },
    { 'First name': "'=Ada", 'Last name': 'Nguyễn', 'Due date': '2025-11-08' },
  ]);
});

test('a file attached offline survives a restart and prints offline on a second device', async ({
  createPractice,
  openDevice,
}) => {
  const practice = await createPractice();
  const [first, second] = [await openDevice(), await openDevice()];
  await first.signIn(practice);
  await first.setOffline(true);
  await first.addClient('Linh', 'Nguyễn', { 'Birth date': '03/04/1994' });
  await first.openRecordTab('Documents');
  await first.press('Attach');
  await chooseFile(first, 'Anatomy scan.pdf', await createPdf('Placenta posterior'));
  await first.press('Save');
  await expect(first.getControl(/^Anatomy scan.*Pending sync/)).toBeVisible();
  await first.restart();
  await first.setOffline(false);
  await first.waitUntilSynced();

  const download = second.page.waitForResponse(/\/files\//);
  await second.signIn(practice, 'provider');
  await (await download).finished();
  await second.setOffline(true);
  await second.openClient('Linh Nguyễn');
  await second.press('Print');
  await expect(second.getText('Sections')).toBeVisible();
  const { bytes } = await pressAndDownload(second, 'Print');

  expect(readPdfPages(bytes)[1]).toBe(
    'Placenta posterior Linh Nguyễn · Born Mar 4, 1994 Page 2 of 2',
  );
});

test('a chart emailed offline is pending, then arrives and is filed under the client', async ({
  createPractice,
  openDevice,
}) => {
  const practice = await createPractice();
  const recipient = `triage+${practice.id}@example.com`;
  const device = await openDevice();
  await device.signIn(practice);
  await device.setOffline(true);
  await device.addClient('Linh', 'Nguyễn');
  await device.press('Email PDF');
  await expect(device.getText('Sections')).toBeVisible();
  await device.press('Email PDF');
  await device.fill({ To: recipient });
  await device.press('Continue');
  await device.press('Send');
  await expect(device.getText(/^Pending\. The email/)).toBeVisible();
  await device.setOffline(false);

  const mail = await waitForMail(recipient);
  const attachment = await (await fetch(API_URL + mail.attachments[0].url)).bytes();

  expect(mail.subject).not.toContain('Nguyễn');
  expect(readPdfPages(attachment)[0]).toContain('Linh Nguyễn');
  await device.press('Done');
  await device.press('Back');
  await device.openRecordTab('Messages');
  await expect(device.getControl('Open email and attachment')).toBeVisible();
});
