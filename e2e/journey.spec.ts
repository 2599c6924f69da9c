import type { Device } from './support/Device';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { waitForMail } from './support/mail';
import {
  addAllergy,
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

async function chartVisit(device: Device, kind: string) {
  await device.press(kind);
  await device.fill({ Systolic: '118', Diastolic: '72' });
  await device.press('Sign off');
  await device.enterPin();
  await expect(device.getControl(kind)).toBeVisible();
}

async function chartBirth(device: Device) {
  await device.press('Start labor');
  await device.press('Start active labor');
  await device.press('Heart tones');
  await saveSheet(device, { 'Fetal heart rate': '142' });
  await device.press('Baby born');
  await device.press('APGAR');
  for (const name of ['2 Pink', '2 100 or more', '1 Grimace', '1 Some flexion', '2 Strong cry']) {
    await device.press(name, 'radio');
  }
  await device.press('Save and continue');
  await device.fill({ 'Birth weight, pounds': '7', 'Birth weight, ounces': '8' });
  await device.press('Save and continue');
  await device.press('Mark all normal');
  await device.press('Save and continue');
  await device.press('Create baby’s chart');
  await expect(device.getControl('Open baby’s chart')).toBeVisible();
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

    test('a new practice takes a client from intake to a paid claim and the report', async ({
      createPractice,
      openDevice,
      request,
    }) => {
      test.slow();
      const practice = await createPractice();
      const device = await openDevice();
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

      await test.step('chart prenatal care, birth and postpartum care', async () => {
        await openChartTab(device, 'Pregnancy episodes');
        await device.press('Open a pregnancy');
        const lmp = new Date(Date.now() - 275 * 86_400_000).toISOString().slice(0, 10);
        await device.fill({ 'Last menstrual period': lmp });
        await device.press('Home', 'radio');
        await device.press('Save pregnancy');
        await chartVisit(device, 'Prenatal visit');
        await chartBirth(device);
        await openChartTab(device, 'Pregnancy episodes');
        await chartVisit(device, 'Postpartum visit');
      });

      await test.step('bill the insurer', async () => {
        await openChartTab(device, 'Billing');
        // The visits go on one claim, and the labor and birth on another.
        await device.press('Create 2 claims');
        await submitDraftClaim(device);
        await submitDraftClaim(device);
        await request.post(`${API_URL}/dev/practices/${practice.id}/claim-replies`);
        await expect(device.page.getByRole('button', { name: /^Claim .*Paid$/ })).toHaveCount(2);
        await expect(device.page.getByTestId('balance-insurer')).toHaveText('$0.00Insurer owes');
      });

      await returnToTabs(device);
      await device.openDestination('Reports');
      await expect(device.getControl('1 Clients delivered')).toBeVisible();
      await expect(device.getControl('0% Transfer rate')).toBeVisible();
    });
  });
}
