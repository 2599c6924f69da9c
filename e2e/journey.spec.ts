import type { Device } from './support/Device';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { waitForMail } from './support/mail';
import {
  addAllergy,
  advanceHistoryTo,
  buildBlankForm,
  drawSignature,
  finishHistory,
  importPdf,
  openSigningFields,
  waitForPage,
} from './support/paperwork';
import { inviteColleague, openSettingsRow } from './support/settings';

const VIEWPORTS = { tablet: { width: 1194, height: 834 }, phone: { width: 390, height: 844 } };
const ADDRESS = { Street: '410 River Road', City: 'Olympia', State: 'WA', 'ZIP code': '98501' };
const FEES = [
  { kind: 'Prenatal visit', Code: '99213', Fee: '150' },
  { kind: 'Labor', Code: '59080', Fee: '1000' },
  { kind: 'Birth', Code: '59409', Fee: '2500' },
  { kind: 'Postpartum visit', Code: '99214', Fee: '200' },
];
const BLOOD_PRESSURE = { Systolic: '118', Diastolic: '72' };

const DAY_MS = 86_400_000;
const INTAKE_DAY = 9 * 7;
const PRENATAL_WEEKS = [10, 20, 28, 36, 39];
const BIRTH_DAY = 278;
const POSTPARTUM_VISITS = [
  { day: 2, pounds: '7' },
  { day: 14, pounds: '8' },
  { day: 42, pounds: '10' },
];
/** The server's clock cannot be moved, so the course ends before today. */
const LMP_TIME = new Date().setUTCHours(18, 0, 0, 0) - (BIRTH_DAY + 44) * DAY_MS;

async function returnToTabs(device: Device) {
  const backButton = device.getControl('Back');
  await expect(async () => {
    if (await backButton.isVisible()) {
      await backButton.click({ timeout: 5000 });
    }
    expect(await backButton.count()).toBe(0);
  }).toPass({ intervals: [100], timeout: 30_000 });
}

async function openChartTab(device: Device, tabName: string) {
  await returnToTabs(device);
  await device.openClient('Nadia Okafor');
  await device.openRecordTab(tabName);
}

async function saveSheet(device: Device, textByLabel: Record<string, string>) {
  await device.fill(textByLabel);
  await device.press('Save');
  await expect(device.getControl('Close')).toBeHidden();
}

async function enterPracticeDetails(device: Device) {
  await device.press(/^Finish your practice details/);
  await device.fill({ 'On-call phone': '(360) 555-0100', ...ADDRESS });
  await device.press(/^Save/);
  await expect(device.getControl('Add client')).toBeVisible();
  await expect(device.getControl(/^Finish your practice details/)).toBeHidden();
}

async function createTemplate(device: Device) {
  await device.press(/^Add your consent forms/);
  await importPdf(device, 'Water birth.pdf', await buildBlankForm());
  await waitForPage(device);
  await device.press('Add signature box');
  await device.press('Save and activate');
  await expect(device.getControl('Import PDF')).toBeVisible();
  await device.press('Back');
}

async function configureBilling(device: Device) {
  await device.press(/^Set your fees/);
  for (const { kind, ...fields } of FEES) {
    await device.press('Add fee');
    await device.press(kind, 'checkbox');
    await saveSheet(device, { Description: kind, ...fields });
  }
  await device.press('Payers', 'tab');
  await device.press('Add payer');
  await saveSheet(device, { 'Payer name': 'Cascade Health Plan', 'Payer ID': 'CHP01' });
  await device.press('Identifiers', 'tab');
  await device.press('Edit practice identifiers');
  await saveSheet(device, {
    'Tax ID (EIN)': '911234567',
    NPI: '1234567893',
    Taxonomy: '176B00000X',
    'ZIP code': '98501-1234',
  });
  await expect(device.getText('176B00000X')).toBeVisible();
  await device.press(/^Rosa Mendel.*No NPI/);
  await saveSheet(device, { NPI: '1999999984' });
  await device.press('Clearinghouse', 'tab');
  await device.press('Edit clearinghouse account');
  await saveSheet(device, {
    'Clearinghouse name': 'Example Clearinghouse',
    'Receiver ID': 'RECEIVER',
    'Sender ID': 'NEWLEAF',
  });
  await device.press('Back');
}

async function completeIntake(device: Device) {
  await device.press('Add client');
  await device.press('Female', 'radio');
  await device.fill({
    'First name': 'Nadia',
    'Last name': 'Okafor',
    'Birth date': '05/04/1995',
    ...ADDRESS,
    Street: '18 Alder Street',
  });
  await device.press('Save client');
  await device.press('Hand to client');
  await advanceHistoryTo(device, 'This pregnancy');
  await device.fill({
    'First day of the last period': new Date(LMP_TIME).toISOString().slice(0, 10),
  });
  await addAllergy(device, 'Latex');
  await finishHistory(device);
  await openSigningFields(device);
  await drawSignature(device);
  await device.press('Finish');
  await expect(device.getText('Thank you')).toBeVisible();
  await device.press('Staff exit');
  await device.enterPin();
  await expect(device.getText('Nothing is waiting for this client.')).toBeVisible();

  await openChartTab(device, 'Financial');
  await device.press('Edit insurer and member ID');
  await device.press('Cascade Health Plan', 'radio');
  await saveSheet(device, { 'Member ID': 'CHP300400' });
}

/** Moves the device's clock to late morning on a day of the pregnancy, counted from the LMP. */
async function advanceToDay(device: Device, day: number) {
  await device.page.clock.setSystemTime(LMP_TIME + day * DAY_MS);
  await device.restart();
}

async function signVisit(device: Device, buttonName: string, textByLabel: Record<string, string>) {
  await device.press(buttonName);
  await device.fill(textByLabel);
  await device.press('Sign off');
  await device.enterPin();
  await expect(device.getControl(buttonName)).toBeVisible();
}

async function openPregnancy(device: Device) {
  await openChartTab(device, 'Pregnancy episodes');
  await device.press('Open a pregnancy');
  await expect(device.getText(/^Due .* 9w 0d today$/)).toBeVisible();
  await device.press('Home', 'radio');
  await device.press('Save pregnancy');
  await device.press('Open history');
  await device.press('Mark reviewed');
  await expect(device.getText(/^Reviewed on/)).toBeVisible();
}

async function chartPrenatalVisits(device: Device) {
  for (const week of PRENATAL_WEEKS) {
    await advanceToDay(device, week * 7);
    await openChartTab(device, 'Pregnancy episodes');
    await signVisit(device, 'Prenatal visit', { ...BLOOD_PRESSURE, Weight: String(130 + week) });
  }
  for (const week of PRENATAL_WEEKS) {
    await expect(device.getControl(new RegExp(`${week}w 0d.*${130 + week} lb`))).toBeVisible();
  }
}

async function chartBirth(device: Device) {
  await advanceToDay(device, BIRTH_DAY);
  await device.openClient('Nadia Okafor');
  await device.press('Start labor');
  await device.press('Start active labor');
  await device.press('Heart tones');
  await saveSheet(device, { 'Fetal heart rate': '142' });
  await device.press('Baby born');
  await device.press('APGAR');
  for (const name of ['2 Pink', '2 At least 100', '1 Grimace', '1 Some flexion', '2 Strong cry']) {
    await device.press(name, 'radio');
  }
  await device.press('Save and continue');
  await device.fill({ 'Birth weight, pounds': '7', 'Birth weight, ounces': '8' });
  await device.press('Save and continue');
  await device.press('Mark all normal');
  await device.press('Save and continue');
  await device.press('Sign off');
  await device.enterPin();

  await device.press('Placenta delivered');
  await device.press('Record placenta and perineum');
  await device.press('Intact', 'radio');
  await device.press('Sign off');
  await device.enterPin();
  await device.press('Review and sign off');
  await device.press('Sign off');
  await device.enterPin();
  await expect(device.getText(/^Signed off by Rosa Mendel/)).toBeVisible();
}

async function chartPostpartumVisits(device: Device) {
  for (const { day, pounds } of POSTPARTUM_VISITS) {
    await advanceToDay(device, BIRTH_DAY + day);
    await openChartTab(device, 'Pregnancy episodes');
    await signVisit(device, 'Postpartum visit', BLOOD_PRESSURE);
    await signVisit(device, 'Visit for Baby', { 'Baby’s weight, pounds': pounds });
  }
  for (const { day } of POSTPARTUM_VISITS) {
    await expect(device.getControl(new RegExp(`· ${day} days postpartum`))).toBeVisible();
  }
  await device.press('Close pregnancy');
  await expect(device.getText('Close this pregnancy?')).toBeVisible();
  await device.press('Close pregnancy');
  await expect(device.getControl('Postpartum visit')).toBeHidden();
}

async function submitDraftClaim(device: Device) {
  await device.press(/^Claim .*Draft$/);
  await device.press('Submit electronically');
  await expect(device.getText('The payer accepted the claim for processing.')).toBeVisible();
  await device.press('Back');
}

for (const [deviceType, viewport] of Object.entries(VIEWPORTS)) {
  test.describe(`on a ${deviceType}`, () => {
    test.use({ viewport });

    test('a new practice takes a client from intake through six weeks postpartum to a paid claim', async ({
      createPractice,
      openDevice,
      request,
    }) => {
      test.setTimeout(900_000);
      const practice = await createPractice();
      const device = await openDevice();
      await device.page.clock.setSystemTime(LMP_TIME + INTAKE_DAY * DAY_MS);
      await device.signIn(practice);

      await test.step('set up the practice', async () => {
        await enterPracticeDetails(device);
        await createTemplate(device);
        await configureBilling(device);
        const email = practice.emails.owner.replace('rosa', 'noor');
        await openSettingsRow(device, 'Staff');
        await inviteColleague(device, 'Noor Haddad', email);
        await waitForMail(email, /^Join/);
        await returnToTabs(device);
        await device.openDestination('Clients');
      });

      await test.step('complete the intake', () => completeIntake(device));
      await test.step('open the pregnancy', () => openPregnancy(device));
      await test.step('chart the prenatal visits', () => chartPrenatalVisits(device));
      await test.step('chart the birth', () => chartBirth(device));
      await test.step('chart six weeks postpartum', () => chartPostpartumVisits(device));

      await test.step('bill the insurer', async () => {
        await device.page.clock.setSystemTime(Date.now());
        await device.restart();
        await openChartTab(device, 'Billing');
        // One claim each for the prenatal visits, the labor and birth, and the postpartum visits.
        await device.press('Create 3 claims');
        for (let claimIndex = 0; claimIndex < 3; claimIndex++) {
          await submitDraftClaim(device);
        }
        await request.post(`${API_URL}/dev/practices/${practice.id}/claim-replies`);
        await expect(device.page.getByRole('button', { name: /^Claim .*Paid$/ })).toHaveCount(3);
        await expect(device.page.getByTestId('balance-insurer')).toHaveText('$0.00Insurer owes');
      });

      await returnToTabs(device);
      await device.openDestination('Reports');
      await expect(device.getControl('1 Clients delivered')).toBeVisible();
      await expect(device.getControl('0% Transfer rate')).toBeVisible();
    });
  });
}
