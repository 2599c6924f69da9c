import type { Device } from '../support/Device';
import { expect } from '../support/fixtures';
import { captureScreen, defineScreenshots } from '../support/screenshots';

async function openEpisode(device: Device, name: string) {
  await device.openClient(name);
  await device.openRecordTab('Pregnancy episodes');
}

async function captureSheet(device: Device, buttonName: string | RegExp, name: string) {
  await device.press(buttonName);
  await expect(device.getControl('Close')).toBeVisible();
  await captureScreen(device, name);
  await device.press('Close');
}

defineScreenshots('labor and birth', async ({ createPractice, openDevice }) => {
  const device = await openDevice();
  await device.signIn(await createPractice({ isPopulated: true }));
  await openEpisode(device, 'Nadia Okafor');
  await captureScreen(device, 'episode-in-labor');
  await device.press('Open labor');
  await expect(device.getText('Next heart tones')).toBeVisible();
  await captureScreen(device, 'labor-active');
  await device.setOffline(true);
  await captureSheet(device, 'Heart tones', 'labor-heart-tones');
  await captureSheet(device, 'Contractions', 'labor-contractions');
  await captureSheet(device, 'Medication', 'labor-medication');
  await captureSheet(device, 'Event', 'labor-events');
  await device.press('Exam');
  await device.fill({ Dilation: '12' });
  await device.press('Save');
  await expect(device.getText('Must be 0 to 10 cm')).toBeVisible();
  await captureScreen(device, 'labor-exam-error');
  await device.fill({ Dilation: '10' });
  await device.press('Save');
  await device.press('Start transition');
  await expect(device.getControl('Undo')).toBeVisible();
  await captureScreen(device, 'labor-offline');
  await device.setOffline(false);

  await device.press('Baby born');
  await device.press('APGAR');
  for (const label of [
    '0 Blue or pale',
    '2 At least 100',
    '1 Grimace',
    '1 Some flexion',
    '2 Strong cry',
  ]) {
    await device.press(label, 'radio');
  }
  await captureScreen(device, 'newborn-apgar');
  await device.press('Save and continue');
  await device.fill({ 'Birth weight, pounds': '7', 'Birth weight, ounces': '8' });
  await captureScreen(device, 'newborn-measures');
  await device.press('Save and continue');
  await device.press('Mark all normal');
  await captureScreen(device, 'newborn-exam');
  await device.press('Save and continue');
  await expect(device.getControl('Create baby’s chart')).toBeVisible();
  await captureScreen(device, 'newborn-checklist');
  await captureSheet(device, /^Pulse oximetry/, 'newborn-oximetry');
  await device.press(/^(1 )?Birth$/);
  await captureScreen(device, 'newborn-birth');
  await device.press('Back');

  await device.press('Emergency');
  await captureScreen(device, 'emergency-start');
  await device.press('Hemorrhage');
  await device.press('Fundal massage');
  await device.press('Blood loss');
  await device.fill({ Amount: '1100' });
  await device.press('Measured', 'radio');
  await captureScreen(device, 'labor-blood-loss');
  await device.press('Save');
  await expect(device.getText(/Blood loss so far 1100 mL/)).toBeVisible();
  await captureScreen(device, 'emergency-running');
  await device.press('Back');
  await captureScreen(device, 'postpartum-hemorrhage');
  await device.press('Record placenta and perineum');
  await expect(device.getText('Third stage')).toBeVisible();
  await captureScreen(device, 'postpartum-record');
  await device.press('Back');

  await device.press('Transfer');
  await captureScreen(device, 'transfer-choice');
  await device.press('Transfer mother');
  await expect(device.getText('Transfer summary: mother')).toBeVisible();
  await captureScreen(device, 'transfer-mother');
  await device.press('Baby', 'radio');
  await device.getText('Prophylaxis and screening').scrollIntoViewIfNeeded();
  await captureScreen(device, 'transfer-baby');
  await device.press('Add reason and destination');
  await expect(device.getField('Reason')).toBeVisible();
  await captureScreen(device, 'transfer-form');
});

defineScreenshots('earlier births and a new labor', async ({ createPractice, openDevice }) => {
  const device = await openDevice();
  await device.signIn(await createPractice({ isPopulated: true }));
  await openEpisode(device, 'Beatriz Moreno');
  await captureScreen(device, 'episode-twins');
  await device.press(/^Labor and immediate postpartum/);
  await expect(device.getText('550 mL')).toBeVisible();
  await captureScreen(device, 'postpartum-twins');
  await device.press('Review and sign off');
  await expect(device.getControl('Sign off')).toBeVisible();
  await captureScreen(device, 'labor-details');

  await device.restart();
  await openEpisode(device, 'Dana Kowalski');
  await device.press(/^Labor/);
  await expect(device.getControl('Add addendum')).toBeVisible();
  await captureScreen(device, 'labor-signed');
  await device.press('Summary');
  await device.press('Edit hospital outcome');
  await expect(device.getText('Birth in hospital')).toBeVisible();
  await captureScreen(device, 'transfer-outcome');

  await device.restart();
  await openEpisode(device, 'Priya Raman');
  await device.press('Start labor');
  await expect(device.getText('Since charting began')).toBeVisible();
  await captureScreen(device, 'labor-empty');

  await device.press('Back');
  await device.press('Edit pregnancy');
  await device.fill({ 'Number of babies': '2' });
  await device.press('Save pregnancy');
  await device.press('Open labor');
  await expect(device.getControl('Tones B')).toBeVisible();
  await captureScreen(device, 'labor-twins');
});
