import { readFile } from 'node:fs/promises';
import { readPdfPages } from '../dev/testing/readPdfPages';
import { Device } from './support/Device';
import { expect, test } from './support/fixtures';
import { waitForMail } from './support/mail';
import {
  CHECK_LABEL,
  addAllergy,
  buildBlankForm,
  dragBy,
  drawSignature,
  finishHistory,
  importPdf,
  openTemplates,
  signSeededDocument,
  waitForPage,
} from './support/paperwork';
import {
  PORTAL_PASSWORD,
  PORTAL_URL,
  acceptPortalInvite,
  addPortalClient,
  choosePortalPassword,
  createClientEmail,
  sendPortalInvite,
} from './support/portal';

async function downloadText(device: Device, buttonName: string) {
  const downloading = device.page.waitForEvent('download');
  await device.press(buttonName);
  return readPdfPages(await readFile(await (await downloading).path())).join(' ');
}

test('acceptance 6: Finish stays disabled until the required signature is drawn', async ({
  createPractice,
  openDevice,
}) => {
  const device = await openDevice();
  await device.signIn(await createPractice());
  await openTemplates(device);
  await importPdf(device, 'Water birth.pdf', await buildBlankForm());
  await waitForPage(device);
  await device.press('Add signature box');
  const box = device.getControl('Your signature box');
  const before = (await box.boundingBox())!;
  await dragBy(box, -100, 80);
  await dragBy(device.page.getByTestId('resize-handle'), 60, 0);
  const after = (await box.boundingBox())!;
  expect(after.x - before.x).toBeCloseTo(-100, -1.5);
  expect(after.width - before.width).toBeCloseTo(60, -1.5);
  await device.press('Save and activate');
  await expect(device.getControl('Import PDF')).toBeVisible();

  await device.openDestination('Clients');
  await device.addClient('Linh', 'Nguyễn');
  await device.openRecordTab('Documents');
  await device.press(/^Water birth/);
  await device.press('Hand over to sign now');
  await expect(device.getControl('Finish')).toBeDisabled();
  await drawSignature(device, 5);
  await expect(device.getControl('Finish')).toBeDisabled();
  await drawSignature(device);
  await device.press('Finish');
  await expect(device.getText('Thank you')).toBeVisible();
});

test('a client completes the kiosk offline, across a restart', async ({
  createPractice,
  openDevice,
}) => {
  const practice = await createPractice({ isPopulated: true });
  const device = await openDevice();
  const templateDownloads = new Set<string>();
  device.page.on('requestfinished', request => {
    if (request.method() === 'GET' && request.url().includes('/files/')) {
      templateDownloads.add(request.url());
    }
  });
  await device.signIn(practice);
  await expect.poll(() => templateDownloads.size).toBeGreaterThan(4);
  await device.setOffline(true);
  await device.addClient('Thảo', 'Nguyễn');
  await device.openRecordTab('Documents');
  await device.press('Hand to client');
  await device.fill({ 'Preferred language': 'Vietnamese' });
  await addAllergy(device, 'Latex');

  await device.page.reload();
  await expect(device.getText('Latex')).toBeVisible();
  await expect(device.page.getByRole('tab')).toHaveCount(0);
  await finishHistory(device);
  for (let index = 0; index < 3; index++) {
    await signSeededDocument(device);
  }
  await expect(device.getText('Thank you')).toBeVisible();
  await device.press('Staff exit');
  await device.enterPin();
  await expect(device.getText('Nothing is waiting for this client.')).toBeVisible();
  await device.setOffline(false);
  await device.waitUntilSynced();

  const colleague = await openDevice();
  await colleague.signIn(practice, 'provider');
  await colleague.openClient('Thảo Nguyễn');
  await colleague.openRecordTab('Health history');
  await expect(colleague.getText('Vietnamese')).toBeVisible();
  await colleague.openRecordTab('Documents');
  await colleague.press(/^Informed consent/);
  await waitForPage(colleague);
  expect(await downloadText(colleague, 'Export')).toContain('Thảo Nguyễn');
});

test('a client goes from the invite email to signed copies on the staff device', async ({
  createPractice,
  openDevice,
  openPage,
}) => {
  const device = await openDevice();
  await device.signIn(await createPractice({ isPopulated: true }));
  const email = createClientEmail();
  await device.setOffline(true);
  await device.addClient('Thảo', 'Nguyễn', { Email: email });
  await sendPortalInvite(device);
  await expect(device.getText('Pending')).toBeVisible();
  await device.setOffline(false);

  const firstVisit = await acceptPortalInvite(openPage, email);
  await firstVisit.press('Start');
  await firstVisit.fill({ 'Preferred language': 'Vietnamese' });
  await addAllergy(firstVisit, 'Latex');

  const portal = new Device(await openPage(PORTAL_URL));
  await portal.page.setViewportSize({ width: 390, height: 844 });
  await portal.submitCredentials(email, PORTAL_PASSWORD);
  await portal.press('Continue');
  await expect(portal.getText('Latex')).toBeVisible();
  await finishHistory(portal);
  for (let index = 0; index < 3; index++) {
    await signSeededDocument(portal);
  }
  await expect(portal.getText('You’re all set')).toBeVisible();
  expect(await downloadText(portal, 'Download Fee agreement')).toContain('Thảo Nguyễn');

  await expect(device.getText('Forms completed')).toBeVisible();
  await expect(device.getText(/^Signed · .* · In the portal$/)).toHaveCount(3);
  await device.openRecordTab('Health history');
  await expect(device.getText('Vietnamese')).toBeVisible();
});

test.describe('on a phone', () => {
  test.use({ viewport: { width: 320, height: 640 } });

  test('the page opens at a readable size, and a tap on a box opens its field', async ({
    createPractice,
    openDevice,
  }) => {
    const device = await openDevice();
    await device.signIn(await createPractice({ isPopulated: true }));
    await device.addClient('Ada', 'Lane');
    await device.openRecordTab('Documents');
    await device.press(/^Fee agreement/);
    await device.press('Hand over to sign now');
    await waitForPage(device);
    expect((await device.page.locator('canvas').boundingBox())!.width).toBeGreaterThan(480);

    await device.getText('Ada Lane').click();

    await expect(device.getField('Your full name')).toBeFocused();
  });
});

test.describe('a half-filled document in the portal', () => {
  let portal: Device;

  test.beforeEach(async ({ createPractice, openDevice, openPage }) => {
    const device = await openDevice();
    await device.signIn(await createPractice({ isPopulated: true }));
    portal = await addPortalClient(device, openPage, 'Ada', 'Lane');
    await portal.press('Start');
    await finishHistory(portal);
    await portal.press(CHECK_LABEL, 'checkbox');
  });

  test('stays when she cancels the browser’s Back, and closes when she confirms', async () => {
    await portal.page.goBack();
    await portal.press('Cancel');
    await expect(portal.getControl(CHECK_LABEL, 'checkbox')).toBeChecked();

    await portal.page.goBack();
    await portal.press('Leave');

    await expect(portal.getText('To do')).toBeVisible();
  });

  test('makes the browser ask before the tab closes', async () => {
    const asking = portal.page.waitForEvent('dialog');

    await portal.page.close({ runBeforeUnload: true });

    expect((await asking).type()).toBe('beforeunload');
  });
});

test('a client resets a forgotten password', async ({ createPractice, openDevice, openPage }) => {
  const device = await openDevice();
  await device.signIn(await createPractice());
  const email = createClientEmail();
  const portal = await addPortalClient(device, openPage, 'Ada', 'Lane', email);
  await portal.press('Sign out');

  await portal.press('Forgot your password?');
  await portal.fill({ Email: email });
  await portal.press('Email me a link');
  await portal.page.goto((await waitForMail(email, /Reset/)).links[0]);
  await choosePortalPassword(portal, 'another long password');

  await expect(portal.getText('Ada Lane')).toBeVisible();
  expect(portal.page.url()).toBe(PORTAL_URL);
});
