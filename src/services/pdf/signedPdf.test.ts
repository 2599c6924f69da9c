import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PDFDocument, PDFName, degrees } from 'pdf-lib';
import { FakeApi, FakeRefusal } from '../../../dev/fakes/FakeApi';
import { nodePdfServices } from '../../../dev/fakes/fileServices';
import { readPdfPages } from '../../../dev/testing/readPdfPages';
import { createApiClient } from '../api/client';
import { layOutText } from './boxText';
import { importTemplate } from './importTemplate';
import { buildSignedPdf, loadMeasuringFont } from './signedPdf';

const LETTER = { width: 612, height: 792 };
const BOX = { id: 'box', type: 'text', page: 0, x: 0.2, y: 0.7, w: 0.4, h: 0.05, required: true };
const ANSWERS = {
  text: 'Nguyễn',
  check: true,
  signature: [Array.from({ length: 20 }, (_, index) => ({ x: index * 9, y: (index % 2) * 60 }))],
};

async function buildPdf(edit = (_page, _document) => undefined) {
  const document = await PDFDocument.create();
  edit(document.addPage([612, 792]), document);
  return document.save();
}

function signPdf(templateBytes, box = BOX, answer = ANSWERS[box.type]) {
  return buildSignedPdf(nodePdfServices, {
    templateBytes,
    name: 'Consent',
    boxes: [box],
    answers: { box: answer },
    signerName: 'Linh Nguyễn',
    completedAt: '2026-03-01T12:00:00.000Z',
    caption: 'Signed electronically',
  });
}

/** The positions of the dark pixels as poppler renders them, in page fractions. */
function renderInk(bytes) {
  const image = execFileSync('pdftoppm', ['-gray', '-cropbox', '-r', '72'], { input: bytes });
  const [width, height] = image.toString('latin1', 0, 20).split(/\s/).slice(1, 3).map(Number);
  return Array.from(image.subarray(-width * height)).flatMap((gray, index) =>
    gray < 200 ? [{ x: (index % width) / width, y: Math.floor(index / width) / height }] : [],
  );
}

function addFormFields(page, document) {
  const form = document.getForm();
  const field = form.createTextField('clinic');
  field.setText('Riverbend');
  field.addToPage(page, { x: 50, y: 700 });
  form.createCheckBox('agrees').addToPage(page, { x: 50, y: 600 });
}

describe.each([0, 90, 180, 270])('a cropped page with Rotate=%i', angle => {
  test.each(['text', 'check', 'signature'])('has a %s only inside its box', async type => {
    const template = await buildPdf(page => {
      page.setCropBox(40, 90, 500, 600);
      page.setRotation(degrees(angle));
    });
    const ink = renderInk(await signPdf(template, { ...BOX, type }));
    expect(ink.length).toBeGreaterThan(20);
    expect(ink.filter(({ x, y }) => x < 0.2 || x > 0.6 || y < 0.7 || y > 0.75)).toEqual([]);
  });
});

test('prints a Vietnamese name intact', async () => {
  expect(readPdfPages(await signPdf(await buildPdf()))).toEqual(['Nguyễn']);
});

test('keeps the value of an existing form field and removes the field', async () => {
  const bytes = await signPdf(await buildPdf(addFormFields));
  expect(readPdfPages(bytes)[0]).toContain('Riverbend');
  expect((await PDFDocument.load(bytes)).getForm().getFields()).toEqual([]);
});

test('keeps the value of a form field that has no appearance', async () => {
  const document = await PDFDocument.load(await buildPdf(addFormFields));
  const [widget] = document.getForm().getField('clinic').acroField.getWidgets();
  widget.dict.delete(PDFName.of('AP'));
  const template = await document.save({ updateFieldAppearances: false });
  expect(readPdfPages(await signPdf(template))[0]).toContain('Riverbend');
});

test('writes a file that passes qpdf --check', async () => {
  const directory = mkdtempSync(join(tmpdir(), 'pinard-'));
  try {
    const path = join(directory, 'signed.pdf');
    writeFileSync(path, await signPdf(await buildPdf(addFormFields)));
    expect(execFileSync('qpdf', ['--check', path]).toString()).toContain('No syntax or stream');
  } finally {
    rmSync(directory, { recursive: true });
  }
});

test('wraps a long text without losing a word', async () => {
  const text = 'I decline the vitamin K injection and choose oral drops for my baby instead';
  expect(readPdfPages(await signPdf(await buildPdf(), BOX, text))).toEqual([text]);
});

test('rejects a text that does not fit', async () => {
  await expect(signPdf(await buildPdf(), BOX, 'word '.repeat(200))).rejects.toThrow('tooLong');
});

test('names the characters that the font lacks', async () => {
  const font = await loadMeasuringFont(nodePdfServices);
  expect(layOutText(font, 'Wang 王', BOX, LETTER)).toMatchObject({ characters: ['王'] });
});

describe('importTemplate', () => {
  const importBytes = (bytes, server = new FakeApi()) =>
    importTemplate(createApiClient(server, 'https://pinard.example.com', 'token'), bytes);
  const buildEncryptedPdf = () =>
    buildPdf((_, { context }) => {
      context.trailerInfo.Encrypt = context.register(context.obj({ Filter: 'Standard' }));
    });

  test.each([
    ['an empty file', async () => new Uint8Array(), 'empty'],
    ['a file that is no PDF', async () => new TextEncoder().encode('Consent'), 'isn’t a PDF'],
    ['a truncated PDF', async () => (await buildPdf()).slice(0, 300), 'damaged'],
    ['a PDF without pages', async () => new TextEncoder().encode('%PDF-1.4\n%%EOF'), 'damaged'],
    ['an oversized file', async () => new Uint8Array(26 * 1024 * 1024), 'limit is 24 MB'],
    [
      'too many pages',
      () => buildPdf((_, document) => Array.from({ length: 100 }, () => document.addPage())),
      'has 101 pages',
    ],
  ])('names the cause for %s', async (_, buildBytes, expectedMessage) => {
    await expect(importBytes(await buildBytes())).rejects.toThrow(expectedMessage);
  });

  test('says that a PDF needs a password', async () => {
    const server = new FakeApi();
    server.refusal = new FakeRefusal(422, 'password_required');
    await expect(importBytes(await buildEncryptedPdf(), server)).rejects.toThrow(
      'needs a password',
    );
  });

  test('says that a protected PDF needs a connection', async () => {
    const server = new FakeApi();
    server.setNetworkMode('offline');
    await expect(importBytes(await buildEncryptedPdf(), server)).rejects.toThrow('a connection');
  });
});
