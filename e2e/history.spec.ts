import { expect, test } from './support/fixtures';

test('a primary care visit charted offline reaches a colleague signed, with its dose', async ({
  createPractice,
  openDevice,
}) => {
  const practice = await createPractice();
  const [device, colleague] = [await openDevice(), await openDevice()];
  await device.signIn(practice);
  await colleague.signIn(practice, 'provider');
  await device.setOffline(true);
  await device.press('Add client');
  await device.press('Primary care', 'radio');
  await device.fill({ 'First name': 'Jonah', 'Last name': 'Pike' });
  await device.press('Save client');

  await device.press('Primary care visit');
  await device.fill({ Complaint: 'Cut hand', Pulse: '25' });
  await device.press('Record as a critical event');
  await device.press('Save critical event');
  await device.press('Mark all normal');
  await device.press('Add medication given');
  await device.press('Tdap vaccine', 'radio');
  await device.fill({ Lot: 'T4821' });
  await device.press('Save medication');
  await device.press('Sign off');
  await device.enterPin();
  await device.setOffline(false);

  await colleague.openClient('Jonah Pike');
  await expect(colleague.getControl(/Signed off.*Cut hand · Tdap vaccine/)).toBeVisible();
  await expect(colleague.getControl(/^Pulse 25 bpm/)).toBeVisible();
  await device.waitUntilSynced();
});
