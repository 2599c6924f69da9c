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
