import { expect, type Locator } from '@playwright/test';
import { PDFDocument } from 'pdf-lib';
import type { Device } from './Device';

export const CHECK_LABEL = 'I have read this and my questions were answered';

export async function buildBlankForm() {
  const document = await PDFDocument.create();
  document.addPage().drawText('Consent to water birth', { x: 72, y: 760, size: 18 });
  return Buffer.from(await document.save());
}

export async function openTemplates(device: Device) {
  await device.openDestination('Settings');
  await device.press(/^Document templates/);
}

export async function importPdf(device: Device, name: string, buffer: Buffer) {
  const choosing = device.page.waitForEvent('filechooser');
  await device.press('Import PDF');
  await (await choosing).setFiles({ name, mimeType: 'application/pdf', buffer });
}

export async function waitForPage(device: Device) {
  await expect(device.page.locator('canvas').first()).toBeVisible();
}

export async function dragBy(target: Locator, offsetX: number, offsetY: number) {
  const { mouse } = target.page();
  const { x, y, width, height } = (await target.boundingBox())!;
  await mouse.move(x + width / 2, y + height / 2);
  await mouse.down();
  await mouse.move(x + width / 2 + offsetX, y + height / 2 + offsetY, { steps: 20 });
  await mouse.up();
}

export async function drawSignature(device: Device, pointCount = 40) {
  const pad = device.page.getByRole('img', { name: 'Your signature' });
  await pad.hover();
  const { x, y } = (await pad.boundingBox())!;
  const { mouse } = device.page;
  await mouse.move(x + 30, y + 100);
  await mouse.down();
  for (let index = 1; index < pointCount; index++) {
    await mouse.move(
      x + 30 + index * 5 + 14 * Math.sin(index * 0.8),
      y + 90 + (45 - index / 2) * Math.cos(index * 0.8),
    );
  }
  await mouse.up();
}

/** A phone shows the page first, and a tablet shows the fields with it. */
export async function openSigningFields(device: Device) {
  const fillInButton = device.getControl('Fill in and sign');
  await expect(fillInButton.or(device.getText(/^\d+ things? left to do$/))).toBeVisible();
  await waitForPage(device);
  if (await fillInButton.isVisible()) {
    await fillInButton.click();
  }
}

/** Presses Finish and waits until the next step has replaced the document. */
export async function finishDocument(device: Device) {
  await device.press('Finish');
  await expect(device.getText('Ready to finish')).toBeHidden();
}

/** Signs one of the seeded templates. */
export async function signSeededDocument(device: Device) {
  await openSigningFields(device);
  await device.press(CHECK_LABEL, 'checkbox');
  await drawSignature(device);
  await finishDocument(device);
}

/** Presses Next until the part with the heading `title` shows. */
export async function advanceHistoryTo(device: Device, title: string) {
  const part = device.getText(/^Part \d+ of \d+$/);
  await expect(part).toBeVisible();
  while (!(await device.page.getByRole('heading', { name: title, exact: true }).isVisible())) {
    const text = await part.innerText();
    await device.press('Next');
    await expect(part).not.toHaveText(text);
  }
}

export async function finishHistory(device: Device) {
  await advanceHistoryTo(device, 'Daily life and support');
  await device.press('Finish history');
}

export async function addAllergy(device: Device, substance: string) {
  await advanceHistoryTo(device, 'Allergies and medicines');
  await device.press('Add an allergy');
  await device.fill({ 'Allergic to': substance });
  await device.press('Save');
  await expect(device.getControl(`Remove ${substance}`)).toBeVisible();
}
