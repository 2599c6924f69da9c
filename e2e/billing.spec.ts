import type { Device } from './support/Device';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';

async function createClaim(device: Device, name: string) {
  await device.openClient(name);
  await device.openRecordTab('Billing');
  await device.press('Select none');
  await device.page
    .getByRole('checkbox', { name: /^Prenatal visit/ })
    .first()
    .click();
  await device.press('Create claim');
}

test('acceptance 10: submitting a claim without a member ID names it', async ({
  createPractice,
  openDevice,
}) => {
  const device = await openDevice();
  await device.signIn(await createPractice({ isPopulated: true }), 'admin');
  await createClaim(device, 'Noor Haddad');

  await device.press('Submit electronically');

  await expect(device.page.getByRole('alert')).toHaveText('Not submitted. Member ID is missing.');
  await device.press(/^Member ID is missing/);
  await device.fill({ 'Member ID': 'CHP100200' });
  await device.press('Save');
  await expect(device.page.getByRole('alert')).toHaveCount(0);
});

test('a visit becomes a claim offline, and its payment leaves the client her share', async ({
  createPractice,
  openDevice,
  request,
}) => {
  const practice = await createPractice({ isPopulated: true });
  const device = await openDevice();
  await device.signIn(practice);
  await device.openClient('Tess Whitfield');
  await device.setOffline(true);
  await device.openRecordTab('Financial');
  await device.press('Edit insurer and member ID');
  await device.press('Cascade Health Plan', 'radio');
  await device.fill({ 'Member ID': 'CHP300400' });
  await device.press('Save');
  await device.openRecordTab('Billing');
  await device.press('Create claim');

  await device.getControl('Submit electronically').click();
  await expect(device.getText(/^Saved on this device/)).toBeVisible();
  await device.setOffline(false);
  await expect(device.getText('The payer accepted the claim for processing.')).toBeVisible();
  await request.post(`${API_URL}/dev/practices/${practice.id}/claim-replies`);

  await expect(device.getText(/^Paid \$356\.40 of \$495\.00\./)).toBeVisible();
  await device.press('Back');
  await expect(device.page.getByTestId('balance-client')).toHaveText('$39.60Client owes');
  await expect(device.page.getByTestId('balance-insurer')).toHaveText('$0.00Insurer owes');
});

test('a rejected claim is corrected beside the list of claims', async ({
  createPractice,
  openDevice,
}) => {
  const device = await openDevice();
  await device.signIn(await createPractice({ isPopulated: true }), 'admin');
  await device.openDestination('Billing');
  await device.press('Claims', 'radio');
  await device.press(/^Priya Raman.*Rejected/);

  await device.press('Correct and resubmit');

  await expect(device.getControl('Submit electronically')).toBeVisible();
  await expect(device.getControl('Not sent (1)', 'tab')).toBeVisible();
});

test('a photo of the insurance card opens on the biller’s device', async ({
  createPractice,
  openDevice,
}) => {
  const practice = await createPractice({ isPopulated: true });
  const [midwife, biller] = [await openDevice(), await openDevice()];
  await midwife.signIn(practice, 'provider');
  await midwife.openClient('Marisol Reyes');
  await midwife.openRecordTab('Financial');
  await midwife.press('Add front of card');
  await midwife.press('Take a photo');
  await midwife.press('Take photo');
  await midwife.press('Save');
  await expect(midwife.getControl(/^Insurance card, front/)).toBeVisible();
  await midwife.waitUntilSynced();

  await biller.signIn(practice, 'admin');
  await biller.openClient('Marisol Reyes');
  await biller.openRecordTab('Financial');
  await biller.press(/^Insurance card, front/);

  await expect(biller.page.locator('canvas')).toBeVisible();
});
