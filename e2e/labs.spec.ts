import { readFile } from 'node:fs/promises';
import { readPdfPages } from '../dev/testing/readPdfPages';
import { expect, test } from './support/fixtures';

test('an order from a visit prints, and its results arrive after an offline check', async ({
  createPractice,
  openDevice,
}) => {
  const device = await openDevice();
  await device.signIn(await createPractice({ isPopulated: true }));
  await device.openClient('Lena Brandt');
  await device.press(/36w 0d.*142\/88/);
  await device.press('Order labs');
  await device.press('GBS culture', 'checkbox');
  await device.press('Save order');

  const download = device.page.waitForEvent('download');
  await device.press('Print');
  const [requisition] = readPdfPages(await readFile(await (await download).path()));
  expect(requisition).toMatch(/Order number\s+[0-9A-F]{10}\s+Patient ID\s+[0-9A-F]{12}/);

  await device.press('Back');
  await device.press('Back');
  await device.openRecordTab('Labs');
  await device.setOffline(true);
  await device.press('Check for results');
  await expect(device.getText(/^Pending\. The check runs/)).toBeVisible();
  await device.setOffline(false);
  await device.press(/^Put on banner: GBS/);
  await expect(device.getText(/^GBS positive/)).toBeVisible();

  await device.press(/^GBS culture/);
  await device.press('Mark reviewed');
  await expect(device.getText(/^Reviewed by Rosa Mendel/)).toBeVisible();
});

test('an unmatched report is assigned, then reassigned', async ({ createPractice, openDevice }) => {
  const device = await openDevice();
  await device.signIn(await createPractice({ isPopulated: true }));
  await device.openDestination('Inbox');
  await device.press('Review', 'radio');
  await device.press(/Sophia Sánchez/);
  await device.press('Assign to a client');
  await device.press(/Sofía Sánchez/);
  await device.press('File it');
  await expect(device.getText('Filed under Sofía Sánchez')).toBeVisible();

  await device.press('Reassign');
  await device.fill({ 'Find a client': 'Whitfield' });
  await device.press(/Tess Whitfield/);
  await device.press('File it');

  await expect(device.getText('Filed under Tess Whitfield')).toBeVisible();
});
