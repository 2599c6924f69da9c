import type { Device } from './support/Device';
import { expect, test } from './support/fixtures';

async function openPregnancy(device: Device, firstName: string, lastName: string) {
  await device.addClient(firstName, lastName);
  await device.press('Open a pregnancy');
  const lmp = new Date(Date.now() - 275 * 86_400_000).toISOString().slice(0, 10);
  await device.fill({ 'Last menstrual period': lmp });
  await device.press('Save pregnancy');
}

test('acceptance 7: a transfer in active labor sets the status and the transfer rate', async ({
  createPractice,
  openDevice,
}) => {
  const practice = await createPractice();
  const [device, office] = [await openDevice(), await openDevice()];
  await device.signIn(practice);
  await office.signIn(practice, 'admin');
  await openPregnancy(device, 'Clara', 'Castellan');
  await device.press('Record outcome');
  await device.press('Delivered', 'radio');
  await device.press('Save outcome');
  await openPregnancy(device, 'Nadia', 'Okafor');
  await office.openDestination('Reports');
  await expect(office.getControl('0% Transfer rate')).toBeVisible();

  await device.setOffline(true);
  await device.press('Start labor');
  await device.press(/^Start active/);
  await device.press('Transfer');
  await device.press('Transfer mother');
  await expect(device.getText('Transfer summary: mother')).toBeVisible();

  await device.restart();
  await device.openDestination('Reports');
  await expect(device.getControl('In labor 1 100%')).toBeVisible();
  await device.press('50% Transfer rate');
  await device.press(/Nadia Okafor/);
  await expect(device.getText('Transferred').first()).toBeVisible();
  await expect(device.getControl('Prenatal visit')).toBeHidden();
  await device.setOffline(false);
  await expect(office.getControl('50% Transfer rate')).toBeVisible();
});
