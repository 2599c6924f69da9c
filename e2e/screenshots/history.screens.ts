import type { Device } from '../support/Device';
import { expect } from '../support/fixtures';
import { captureScreen, defineScreenshots } from '../support/screenshots';

async function captureAt(device: Device, text: string, name: string) {
  await device
    .getText(text)
    .last()
    .evaluate(element => element.scrollIntoView());
  await captureScreen(device, name);
}

async function captureSheet(device: Device, name: string) {
  await expect(device.getControl('Close')).toBeVisible();
  await captureScreen(device, name);
}

async function openTab(device: Device, clientName: string, tab: string) {
  await device.restart();
  await device.openClient(clientName);
  await device.openRecordTab(tab);
}

defineScreenshots('health history', async ({ createPractice, openDevice }) => {
  const device = await openDevice();
  await device.signIn(await createPractice({ isPopulated: true }));
  await device.press('Inactive clients');
  await expect(device.getControl(/^Rosalind Achebe/)).toBeVisible();
  await captureScreen(device, 'clients-inactive');

  await openTab(device, 'Priya Raman', 'Health history');
  await captureScreen(device, 'history-default');
  await device.press('Add allergy');
  await captureSheet(device, 'allergy-form');
  await device.press('Close');
  await device.press('Edit Medical and surgical history');
  await captureScreen(device, 'history-form');
  await device.press('Back');
  await device.press(/^Staff-only questions/);
  await captureSheet(device, 'safety-screening-form');

  await openTab(device, 'Priya Raman', 'Prior pregnancies');
  await captureScreen(device, 'prior-pregnancies-default');
  await device.press(/Live birth/);
  await captureSheet(device, 'prior-pregnancy-form');

  await openTab(device, 'Priya Raman', 'Pregnancy episodes');
  await captureAt(device, 'Weight gain lb', 'episode-charts');
  await device.press('Record outcome');
  await captureSheet(device, 'episode-outcome-form');

  await openTab(device, 'Josie Lindqvist', 'Health history');
  await captureScreen(device, 'history-empty');
  await openTab(device, 'Josie Lindqvist', 'Prior pregnancies');
  await captureScreen(device, 'prior-pregnancies-empty');
});

defineScreenshots('postpartum and primary care', async ({ createPractice, openDevice }) => {
  const device = await openDevice();
  await device.signIn(await createPractice({ isPopulated: true }));
  await device.openClient('Clara Castellan');
  await device.openRecordTab('Pregnancy episodes');
  await captureAt(device, 'Postpartum visits', 'episode-postpartum');
  await device.press('Postpartum visit');
  for (const [index, score] of [...'2211112101'].entries()) {
    await device.fill({ [`EPDS item ${index + 1}`]: score });
  }
  await captureAt(device, 'Recovery', 'postpartum-visit-form');
  await captureAt(device, 'Emotional health', 'postpartum-visit-epds');

  await openTab(device, 'Ada Castellan', 'Visits');
  await captureScreen(device, 'infant-visits-default');
  await captureAt(device, 'Weight for age lb', 'infant-growth-default');
  await device.press('Infant visit');
  await device.fill({
    'Baby’s weight, pounds': '6',
    'Baby’s weight, ounces': '14',
    Temperature: '92.3',
  });
  await device.press('Save visit');
  await captureAt(device, 'Growth', 'infant-visit-error');
  await device.press('Record as a critical event');
  await captureSheet(device, 'critical-event-form');
  await device.press('Save critical event');
  await expect(device.getText(/^Critical event recorded/)).toBeVisible();
  await device.press('Save visit');
  await captureAt(device, 'Critical events', 'infant-visits-critical');

  await openTab(device, 'Jonah Pike', 'Visits');
  await captureScreen(device, 'primary-visits-default');
  await device.press('Call or consult');
  await captureScreen(device, 'care-note-form');
  await device.press('Back');
  await device.press('Primary care visit');
  await device.press('Mark all normal');
  await captureAt(device, 'Physical exam', 'primary-visit-exam');
  await device.press('Add medication given');
  await device.press('Tdap vaccine', 'radio');
  await captureScreen(device, 'visit-dose-form');
});
