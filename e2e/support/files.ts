import { readFile } from 'node:fs/promises';
import { PDFDocument } from 'pdf-lib';
import type { Device } from './Device';

/** Presses a button and returns the file that the preview's print or share stand-in downloads. */
export async function pressAndDownload(device: Device, name: string) {
  const downloading = device.page.waitForEvent('download');
  await device.press(name);
  const download = await downloading;
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

export async function chooseFile(device: Device, name: string, buffer: Buffer) {
  const choosing = device.page.waitForEvent('filechooser');
  await device.press(/^Choose a file/);
  await (await choosing).setFiles({ name, buffer, mimeType: 'application/pdf' });
}

export async function createPdf(text: string) {
  const document = await PDFDocument.create();
  document.addPage([612, 792]).drawText(text, { x: 72, y: 700 });
  return Buffer.from(await document.save());
}
