import type { Device } from './support/Device';
import { expect, test } from './support/fixtures';

async function openPregnancy(device: Device, lmp: string) {
  await device.addClient('Lena', 'Brandt');
  await device.press('Open a pregnancy');
  await device.fill({ 'Last menstrual period': lmp });
  await device.press('Save pregnancy');
}

function getRecentLmp() {
  return new Date(Date.now() - 200 * 86_400_000).toISOString().slice(0, 10);
}

test('acceptance 1: adding a client replaces the empty state', async ({
  createPractice,
  openDevice,
}) => {
  const device = await openDevice();
  await device.signIn(await createPractice());
  await expect(device.getText('No clients yet — add your first client')).toBeVisible();

  await device.addClient('Lena', 'Brandt');

  await expect(device.page.getByRole('button', { name: /^Lena Brandt/ })).toHaveCount(1);
  await expect(device.getText('No clients yet — add your first client')).toBeHidden();
});

test('acceptance 2: LMP 2025-01-01 gives EDD 2025-10-08', async ({
  createPractice,
  openDevice,
}) => {
  const device = await openDevice();
  await device.signIn(await createPractice());

  await openPregnancy(device, '2025-01-01');

  await expect(device.getText('Due Oct 8, 2025 · by LMP')).toBeVisible();
});

test('acceptance 3: an offline visit survives a restart and reaches a second device', async ({
  createPractice,
  openDevice,
}) => {
  const practice = await createPractice();
  const [device, colleague] = [await openDevice(), await openDevice()];
  await device.signIn(practice);
  await colleague.signIn(practice, 'provider');
  await openPregnancy(device, getRecentLmp());
  await colleague.openClient('Lena Brandt');
  await device.waitUntilSynced();

  await device.setOffline(true);
  await device.press('Prenatal visit');
  await device.fill({ Systolic: '118', Diastolic: '72' });
  await device.press('Save visit');
  await expect(device.getControl(/118\/72.*Pending sync/)).toBeVisible();
  await device.restart();
  await device.openClient('Lena Brandt');
  await expect(device.getControl(/118\/72.*Pending sync/)).toBeVisible();
  await expect(colleague.getText('118/72')).toBeHidden();
  await device.setOffline(false);

  // The timeout is below the 30 s poll, so only the WebSocket can deliver the visit in time.
  await expect(colleague.getText('118/72')).toBeVisible({ timeout: 10_000 });
  await expect(device.getText('Pending sync')).toBeHidden();
});

test('acceptance 4: a signed visit is read-only and offers only an addendum', async ({
  createPractice,
  openDevice,
}) => {
  const device = await openDevice();
  await device.signIn(await createPractice());
  await openPregnancy(device, getRecentLmp());
  await device.press('Prenatal visit');
  await device.fill({ Systolic: '118', Diastolic: '72' });
  await device.press('Sign off');
  await device.enterPin();

  await device.press(/118\/72.*Signed off/);

  await expect(device.getField('Systolic')).not.toBeEditable();
  await expect(device.getControl('Add addendum')).toBeVisible();
  await expect(device.getControl(/Save visit|Sign off|Delete draft/)).toBeHidden();
});

test('acceptance 5: the audit tab shows a phone change with its user and device', async ({
  createPractice,
  openDevice,
}) => {
  const device = await openDevice();
  await device.signIn(await createPractice());
  await device.addClient('Lena', 'Brandt', { Phone: '555-0101' });
  await device.openRecordTab('Demographics');
  await device.press('Edit client');
  await device.fill({ Phone: '555-0199' });
  await device.press('Save client');
  await device.waitUntilSynced();

  await device.openRecordTab('Audit');

  await expect(
    device.getText('Phone changed from 555-0101 to 555-0199').locator('..'),
  ).toContainText('Rosa Mendel · Preview tablet');
});

test('acceptance 12: BP 80/120 is rejected', async ({ createPractice, openDevice }) => {
  const device = await openDevice();
  await device.signIn(await createPractice());
  await openPregnancy(device, getRecentLmp());
  await device.press('Prenatal visit');
  await device.fill({ Systolic: '80', Diastolic: '120', Pulse: '84' });

  await device.press('Save visit');

  await expect(device.getText('Systolic must exceed diastolic')).toBeVisible();
  await expect(device.getField('Pulse')).toHaveValue('84');
});

test('a correction addendum amends the flowsheet', async ({ createPractice, openDevice }) => {
  const device = await openDevice();
  await device.signIn(await createPractice({ isPopulated: true }));
  await device.openClient('Tess Whitfield');
  await device.press(/16w 0d.*Signed off/);

  await device.press('Add addendum');
  await device.press('Correction', 'radio');
  await device.fill({ 'Note or reason': 'Misread the cuff.', Systolic: '133', Diastolic: '81' });
  await device.press('Save addendum');
  await device.press('Back');

  await expect(device.getControl(/133\/81.*Amended/)).toBeVisible();
  await device.waitUntilSynced();
});
