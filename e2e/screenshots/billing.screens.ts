import type { Device } from '../support/Device';
import { expect } from '../support/fixtures';
import { captureScreen, defineScreenshots } from '../support/screenshots';

async function capturePdf(device: Device, name: string) {
  await expect(device.page.locator('canvas').first()).toBeVisible();
  await captureScreen(device, name);
}

/** Leaves a pushed screen; beside the list there is none. */
async function returnToList(device: Device) {
  if (await device.getControl('Back').isVisible()) {
    await device.press('Back');
  }
}

async function captureSheet(device: Device, button: string | RegExp, name: string) {
  await device.press(button);
  await expect(device.getControl('Close')).toBeVisible();
  await captureScreen(device, name);
  await device.press('Close');
}

defineScreenshots('billing overview and claims', async ({ createPractice, openDevice }) => {
  const device = await openDevice();
  await device.signIn(await createPractice({ isPopulated: true }));
  await device.openDestination('Billing');
  await captureScreen(device, 'billing-unbilled');
  await device.press('Balances', 'radio');
  await captureScreen(device, 'billing-balances');
  await device.press(/^Imani Carter/);
  await expect(device.getControl('Add payment')).toBeVisible();
  await captureScreen(device, 'billing-account');
  await returnToList(device);
  await device.press('Claims', 'radio');
  await captureScreen(device, 'billing-claims');
  await device.press(/^Priya Raman.*Rejected/);
  await captureScreen(device, 'claim-rejected');
  await captureSheet(device, 'Enter remittance', 'claim-remittance');
  await captureSheet(device, 'Enter status', 'claim-status');
  await device.press('Correct and resubmit');
  await expect(device.getControl('Submit electronically')).toBeVisible();
  await captureScreen(device, 'claim-correction');
  await captureSheet(device, 'Edit services', 'claim-services');
  await captureSheet(device, 'Edit claim details', 'claim-details');
  await device.press('Preview');
  await capturePdf(device, 'claim-cms1500');
  await device.press('Data only', 'radio');
  await captureSheet(device, 'Align printer', 'claim-align');
  await device.press('UB-04', 'radio');
  await expect(device.page.getByRole('heading', { name: 'UB-04' })).toBeVisible();
  await capturePdf(device, 'claim-ub04');
  await device.press('Back');
  await device.press('Submit electronically');
  await expect(device.page.getByRole('alert')).toBeVisible();
  await captureScreen(device, 'claim-problems');
  await device.press('Preview');
  await device.press('CMS-1500', 'radio');
  await device.press('Back');
  await device.setOffline(true);
  await device.press('Submit electronically');
  await expect(device.getText(/^Saved on this device/)).toBeVisible();
  await captureScreen(device, 'claim-pending');
  await returnToList(device);
  await device.press(/^Paid/, 'tab');
  await device.press(/^Marisol Reyes.*Paid/);
  await captureScreen(device, 'claim-paid');
});

defineScreenshots('ledger and documents', async ({ createPractice, openDevice }) => {
  const device = await openDevice();
  await device.signIn(await createPractice({ isPopulated: true }));
  await device.openClient('Marisol Reyes');
  await device.openRecordTab('Financial');
  await captureScreen(device, 'financial-insured');
  await captureSheet(device, 'Edit insurer and member ID', 'financial-method');
  await captureSheet(device, 'Edit insurance policy', 'financial-policy');
  await device.press('Add front of card');
  await device.press('Take a photo');
  await device.press('Take photo');
  await device.press('Save');
  await device.getControl(/^Insurance card, front/).scrollIntoViewIfNeeded();
  await captureScreen(device, 'financial-card');
  if (device.isCompact()) {
    await device.press('Back');
  }
  await device.openRecordTab('Billing');
  await captureScreen(device, 'ledger-insured');
  await device.press('Add charge');
  await device.press('Choose from fee schedule');
  await captureScreen(device, 'charge-fees');
  await device.press(/^Blood draw/);
  await captureScreen(device, 'charge-new');
  await device.fill({ 'Search or type an ICD-10 code': 'screening' });
  await device.getControl(/^Z36\.89/).scrollIntoViewIfNeeded();
  await captureScreen(device, 'charge-diagnoses');
  await device.press(/^Z36\.89/);
  await device.press('Client', 'radio');
  await device.press('Save');
  await device.press('Add payment');
  await device.fill({ Amount: '50' });
  await device.press('Card', 'radio');
  await captureScreen(device, 'payment-new');
  await device.press('Post');
  await expect(device.getControl('Post')).toBeHidden();
  await device.getControl(/^Insurance write-off/).scrollIntoViewIfNeeded();
  await captureScreen(device, 'ledger-entries');
  for (const name of ['Statement', 'Superbill']) {
    await device.press(name);
    await capturePdf(device, `document-${name.toLowerCase()}`);
    await device.press('Back');
  }
  await device.press(/^Client payment/);
  await captureScreen(device, 'payment-details');
  await device.press('Receipt');
  await capturePdf(device, 'document-receipt');
  await device.press('Back');
  await device.press(/^Client payment/);
  await captureSheet(device, 'Void', 'payment-void');
  await device.press(/^Prenatal visit.*Billed to insurer/);
  await captureScreen(device, 'charge-locked');
  await device.press('Open claim');
  await captureScreen(device, 'claim-default');
});

for (const isPopulated of [true, false]) {
  const state = isPopulated ? 'default' : 'empty';
  defineScreenshots(`billing settings, ${state}`, async ({ createPractice, openDevice }) => {
    const device = await openDevice();
    await device.signIn(await createPractice({ isPopulated }));
    await device.openDestination('Billing');
    if (!isPopulated) {
      await captureScreen(device, 'billing-empty');
    }
    await device.press('Billing settings');
    for (const [tab, button] of [
      ['Fee schedule', 'Add fee'],
      ['Payers', 'Add payer'],
      ['Identifiers', 'Edit practice identifiers'],
      ['Clearinghouse', 'Edit clearinghouse account'],
    ]) {
      const name = `billing-${tab.split(' ')[0].toLowerCase()}`;
      await device.press(tab, 'tab');
      await captureScreen(device, `${name}-${state}`);
      if (isPopulated) {
        await captureSheet(device, button, `${name}-form`);
      }
    }
  });
}
