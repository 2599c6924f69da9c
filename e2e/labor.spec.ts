import type { Device } from './support/Device';
import { expect, test } from './support/fixtures';

async function openPregnancy(device: Device) {
  await device.addClient('Nadia', 'Okafor');
  await device.press('Open a pregnancy');
  const lmp = new Date(Date.now() - 275 * 86_400_000).toISOString().slice(0, 10);
  await device.fill({ 'Last menstrual period': lmp });
  await device.press('Save pregnancy');
}

async function startLabor(device: Device) {
  await openPregnancy(device);
  await device.press('Start labor');
}

async function recordHeartRate(device: Device, rate: string) {
  await device.press('Heart tones');
  await device.fill({ 'Fetal heart rate': rate });
  await device.press('Save');
}

test('acceptance 7: a transfer in active labor sets the episode to transferred', async ({
  createPractice,
  openDevice,
}) => {
  const device = await openDevice();
  await device.signIn(await createPractice());
  await startLabor(device);
  await device.press('Start active labor');

  await device.press('Transfer');
  await device.press('Transfer mother');
  await expect(device.getText('Transfer summary: mother')).toBeVisible();
  await device.press('Back');
  await expect(device.getControl('Baby born')).toBeVisible();
  await expect(device.getControl('Start transition')).toBeHidden();
  await device.press('Back');

  await device.waitUntilSynced();
  await expect(device.getText('Transferred').first()).toBeVisible();
});

test('acceptance 8: APGAR subscores 2, 2, 1, 1, 0 save as a flagged total of 6', async ({
  createPractice,
  openDevice,
}) => {
  const device = await openDevice();
  await device.signIn(await createPractice());
  await startLabor(device);
  await device.press('Baby born');
  await device.press('APGAR');

  for (const name of ['2 Pink', '2 At least 100', '1 Grimace', '1 Some flexion', '0 Absent']) {
    await device.press(name, 'radio');
  }
  await device.press('Save and continue');
  await expect(device.getText('Birth weight')).toBeVisible();
  await device.press('Back');

  await device.waitUntilSynced();
  await expect(device.getText('1 min: 6 · Below 7')).toBeVisible();
});

test('two devices that chart one birth offline end with one labor and one newborn', async ({
  createPractice,
  openDevice,
}) => {
  const practice = await createPractice();
  const [first, second] = [await openDevice(), await openDevice()];
  await first.signIn(practice);
  await openPregnancy(first);
  await first.waitUntilSynced();
  await second.signIn(practice, 'provider');
  await second.openClient('Nadia Okafor');

  for (const [device, rate] of [
    [first, '138'],
    [second, '144'],
  ] as const) {
    await device.setOffline(true);
    await device.press('Start labor');
    await recordHeartRate(device, rate);
    await device.press('Baby born');
    await expect(device.getText('Since birth')).toBeVisible();
  }
  await first.setOffline(false);
  await second.setOffline(false);

  for (const device of [first, second]) {
    await expect(device.getControl(/FHR 138 RM$/)).toBeVisible();
    await expect(device.getControl(/FHR 144 KD$/)).toBeVisible();
    await device.press('Back');
    await expect(device.page.getByRole('button', { name: /^Labor/ })).toHaveCount(1);
    await expect(device.page.getByRole('button', { name: /^Baby.*Okafor/ })).toHaveCount(1);
    await expect(device.getText('Delivered').first()).toBeVisible();
  }
});

test('a signed birth locks its entries, and its baby becomes a client', async ({
  createPractice,
  openDevice,
}) => {
  const device = await openDevice();
  await device.signIn(await createPractice());
  await startLabor(device);
  await recordHeartRate(device, '138');
  await device.press('Baby born');
  await device.press('Checklist');
  await device.press('Create baby’s chart');
  await expect(device.getControl('Open baby’s chart')).toBeVisible();
  await device.press('Sign off');
  await device.enterPin();
  await device.press('Review and sign off');
  await device.press('Sign off');
  await device.enterPin();

  await device.press(/FHR 138/);
  await expect(device.getField('Fetal heart rate')).toHaveValue('138');
  await expect(device.getField('Fetal heart rate')).not.toBeEditable();
  await device.page.getByRole('dialog').getByRole('button', { name: 'Add addendum' }).click();
  await device.press('Correction', 'radio');
  await device.fill({ 'Note or reason': 'Misread', 'Fetal heart rate': '148' });
  await device.press('Save addendum');
  await expect(device.getText('Addenda')).toBeVisible();
  await device.press('Close');
  await expect(device.getControl(/FHR 148 Amended RM$/)).toBeVisible();

  await device.waitUntilSynced();
  await device.restart();
  await device.openClient('Baby Okafor');
  await device.openRecordTab('Demographics');
  await expect(device.getControl('Newborn record')).toBeVisible();
});

test.describe('on a phone', () => {
  test.use({ viewport: { width: 390, height: 844 } });

  test('a heart rate takes 5 touches and the time of birth takes 1', async ({
    createPractice,
    openDevice,
  }) => {
    const device = await openDevice();
    await device.signIn(await createPractice());
    await device.addClient('Nadia', 'Okafor');
    await device.openRecordTab('Pregnancy episodes');
    await device.press('Open a pregnancy');
    await device.press('Save pregnancy');
    await device.press('Start labor');

    await expect(device.getControl('Heart tones')).toBeInViewport();
    await device.press('Heart tones');
    await expect(device.getField('Fetal heart rate')).toBeFocused();
    await device.page.keyboard.type('142');
    await device.press('Save');
    await expect(device.getText('FHR 142')).toBeVisible();

    await expect(device.getControl('Baby born')).toBeInViewport();
    await device.press('Baby born');
    await expect(device.getText('Since birth')).toBeVisible();
  });
});
