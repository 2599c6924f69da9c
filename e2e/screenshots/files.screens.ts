import type { Device } from '../support/Device';
import { chooseFile, createPdf } from '../support/files';
import { expect } from '../support/fixtures';
import { captureScreen, defineScreenshots } from '../support/screenshots';

async function captureWithPdf(device: Device, name: string) {
  await expect(device.page.locator('canvas').filter({ visible: true }).first()).toBeVisible();
  await captureScreen(device, name);
}

defineScreenshots('chart export', async ({ createPractice, openDevice }) => {
  const device = await openDevice();
  await device.signIn(await createPractice({ isPopulated: true }));
  await device.openClient('Nadia Okafor');
  await device.press(device.isCompact() ? 'Share chart' : 'Print');
  await expect(device.getText('Sections')).toBeVisible();
  await captureScreen(device, 'export-sections');
  await device.press('Preview');
  await captureWithPdf(device, 'export-preview');
  await device.press('Close');
  await device.setOffline(true);
  await device.press('Email PDF');
  await device.fill({ To: 'triage@example.com' });
  await captureScreen(device, 'export-email');
  await device.press('Continue');
  await captureScreen(device, 'export-email-confirm');
  await device.press('Send');
  await expect(device.getText(/^Pending\. The email/)).toBeVisible();
  await captureScreen(device, 'export-email-pending');
  await device.press('Done');
  await device.press(/^Transfer summary/);
  await captureWithPdf(device, 'export-transfer-summary');
});

defineScreenshots('attachments', async ({ createPractice, openDevice }) => {
  const device = await openDevice();
  await device.signIn(await createPractice());
  await device.setOffline(true);
  await device.addClient('Linh', 'Nguyễn');
  await device.openRecordTab('Documents');
  await device.press('Attach');
  await captureScreen(device, 'attach-sources');
  await device.page.evaluate(() => localStorage.setItem('permission.camera', 'denied'));
  await device.press('Take a photo');
  await expect(device.getControl('Open Settings')).toBeVisible();
  await captureScreen(device, 'attach-denied');
  await device.press('Open Settings');
  await chooseFile(device, 'Cut.pdf', (await createPdf('Report')).subarray(0, 100));
  await expect(device.getText(/^This PDF is damaged/)).toBeVisible();
  await captureScreen(device, 'attach-error');
  await device.press('Take a photo');
  await captureScreen(device, 'attach-camera');
  await device.press('Take photo');
  await expect(device.getField('Name')).toBeVisible();
  await captureScreen(device, 'attach-details');
  await device.press('Save');
  await expect(device.getControl(/^Photo/)).toBeVisible();
  await captureScreen(device, 'attachments-pending');
  await device.press(/^Photo/);
  await captureWithPdf(device, 'attachment-photo');
  await device.restart();
  if (device.isCompact()) {
    await device.press(/^More/, 'tab');
    await device.press(/^Sync/);
  } else {
    await device.press(/^Offline/, 'tab');
  }
  await expect(device.getText('Files to upload')).toBeVisible();
  await captureScreen(device, 'sync-uploads');
});

defineScreenshots('spreadsheets', async ({ createPractice, openDevice }) => {
  const device = await openDevice();
  await device.signIn(await createPractice({ isPopulated: true }));
  await device.openDestination('Settings');
  await device.press(/^Export spreadsheets/);
  await expect(device.getControl('Export Clients')).toBeVisible();
  await captureScreen(device, 'spreadsheets-default');
  await device.fill({ From: '01/01/2021', To: '01/01/2020' });
  await device.press('Export spreadsheet');
  await captureScreen(device, 'spreadsheets-reversed');
});
