import { expect } from '../support/fixtures';
import { captureScreen, defineScreenshots } from '../support/screenshots';

defineScreenshots('reminders', async ({ createPractice, openDevice }) => {
  const device = await openDevice();
  await device.signIn(await createPractice({ isPopulated: true }));
  await device.openDestination('Reminders');
  await expect(device.getControl(/^Mark done/)).toBeVisible();
  await captureScreen(device, 'reminders-due');
  await device.press('Upcoming', 'radio');
  await captureScreen(device, 'reminders-upcoming');
  await device.press('Due', 'radio');
  await device.press(/^Mark done: Rh immune globulin within/);
  await captureScreen(device, 'reminders-rh-outcome');
  await device.press(/^Given/);
  await expect(device.getControl('Undo')).toBeVisible();
  await device.press('Upcoming', 'radio');
  await device.page
    .getByRole('button', { name: /^\w+ \d+ Prenatal visit/ })
    .first()
    .click();
  await expect(device.getControl('Save reminder')).toBeVisible();
  await captureScreen(device, 'reminder-form-suggested');
  await device.press('Close');
  await device.press('Done', 'radio');
  await captureScreen(device, 'reminders-done');
  await device.restart();
  await device.openClient('Lena Brandt');
  await device.openRecordTab('Pregnancy episodes');
  await device.getControl(/^Mark done/).scrollIntoViewIfNeeded();
  await captureScreen(device, 'episode-reminders');
});

defineScreenshots('first reminder', async ({ createPractice, openDevice }) => {
  const device = await openDevice();
  await device.signIn(await createPractice());
  await device.openDestination('Reminders');
  await captureScreen(device, 'reminders-empty');
  await device.press('Add reminder');
  await device.press('Save reminder');
  await captureScreen(device, 'reminder-form-error');
});
