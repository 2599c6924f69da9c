import type { Device } from '../support/Device';
import { expect } from '../support/fixtures';
import { captureScreen, defineScreenshots } from '../support/screenshots';

async function openLabsTab(device: Device, name: string) {
  await device.restart();
  await device.openClient(name);
  await device.openRecordTab('Labs');
  await expect(device.getControl('Order labs')).toBeVisible();
}

defineScreenshots('lab results', async ({ createPractice, openDevice }) => {
  const device = await openDevice();
  await device.signIn(await createPractice({ isPopulated: true }));
  await openLabsTab(device, 'Marisol Reyes');
  await captureScreen(device, 'labs-default');
  await device.press(/^CBC, Ferritin/);
  await expect(device.getControl('Mark reviewed')).toBeVisible();
  await captureScreen(device, 'lab-report-unreviewed');
  await device.press(/^Hemoglobin/);
  await captureScreen(device, 'lab-report-trend');
  await device.press('Close');
  await device.press('Mark reviewed');
  await device.press('Attach to a visit');
  await captureScreen(device, 'lab-report-visits');
  await device.press(/Prenatal visit$/);
  await expect(device.getControl('Change')).toBeVisible();
  await expect(device.getControl('Close')).toBeHidden();
  await device.getControl('Reassign').scrollIntoViewIfNeeded();
  await captureScreen(device, 'lab-report-details');
  await device.press('Open lab’s PDF');
  await expect(device.page.locator('canvas').first()).toBeVisible();
  await captureScreen(device, 'lab-document');

  await openLabsTab(device, 'Priya Raman');
  await captureScreen(device, 'labs-critical');
  await openLabsTab(device, 'Linh Nguyễn');
  await captureScreen(device, 'labs-banner-offer');
});

defineScreenshots('lab orders and typed results', async ({ createPractice, openDevice }) => {
  const device = await openDevice();
  await device.signIn(await createPractice({ isPopulated: true }));
  await openLabsTab(device, 'Tess Whitfield');
  await captureScreen(device, 'labs-empty');
  await device.setOffline(true);
  await device.press('Check for results');
  await device.press('Order labs');
  await device.press('Save order');
  await captureScreen(device, 'lab-order-form-error');
  await device.press('Prenatal panel', 'checkbox');
  await device.press('Save order');
  await expect(device.getControl('Print')).toBeVisible();
  await captureScreen(device, 'lab-order');
  await device.press('Enter results');
  await device.fill({ Test: 'Hemoglobin', Result: '10.4', Unit: 'g/dL', Range: '11-15' });
  await captureScreen(device, 'lab-result-form');
  await device.press('Save result');
  await expect(device.getControl('Add result')).toBeVisible();
  await captureScreen(device, 'lab-report-typed');
  await device.press('Back');
  await device.press('Back');
  await captureScreen(device, 'labs-pending');
});

defineScreenshots('lab review and connection', async ({ createPractice, openDevice }) => {
  const device = await openDevice();
  await device.signIn(await createPractice({ isPopulated: true }));
  await device.openDestination('Inbox');
  await device.press('Review', 'radio');
  await device.press(/Sophia Sánchez/);
  await expect(device.getControl('Assign to a client')).toBeVisible();
  await captureScreen(device, 'lab-review-unmatched');
  await device.restart();
  await device.openDestination('Settings');
  await device.press(/^Connections/);
  await device.press('Set up connection: Lab results');
  await device.press('Save and test');
  await captureScreen(device, 'lab-connection-form-error');
});

defineScreenshots('labs without a clinical role', async ({ createPractice, openDevice }) => {
  const device = await openDevice();
  await device.signIn(await createPractice({ isPopulated: true }), 'admin');
  await device.openDestination('Inbox');
  await device.press('Review', 'radio');
  await device.press(/Sophia Sánchez/);
  await expect(device.getText('Report')).toBeVisible();
  await captureScreen(device, 'lab-review-denied');
});
