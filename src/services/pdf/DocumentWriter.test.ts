import { PDFDocument, degrees } from 'pdf-lib';
import { nodePdfServices } from '../../../dev/fakes/fileServices';
import { readPdfPages } from '../../../dev/testing/readPdfPages';
import { i18n } from '../../locales/i18n';
import { DocumentWriter } from './DocumentWriter';

const SUBJECT = 'Linh Nguyễn · Born Mar 4, 1994';

async function writePages(write) {
  const writer = await DocumentWriter.create(nodePdfServices, {
    t: i18n.t,
    title: 'Chart',
    subject: SUBJECT,
    footer: 'Riverbend Midwifery',
  });
  await write(writer);
  return readPdfPages(await writer.save());
}

const buildWords = count => Array.from({ length: count }, (_, index) => `word${index}`);

test('labels every page with the subject and its number', async () => {
  const pages = await writePages(writer => writer.addParagraph(buildWords(1000).join(' ')));
  expect(pages).toEqual([
    expect.stringContaining(`${SUBJECT} Page 1 of 2`),
    expect.stringContaining(`${SUBJECT} Page 2 of 2`),
  ]);
});

test('continues a value that is longer than a page without losing a word', async () => {
  const words = buildWords(3000);
  const pages = await writePages(writer =>
    writer.addValues([{ label: 'Notes', value: words.join(' ') }]),
  );
  expect(pages.join(' ').match(/word\d+/g)).toEqual(words);
});

test('breaks a word that is wider than the page', async () => {
  const [page] = await writePages(writer => writer.addParagraph('z'.repeat(500)));
  expect(page.match(/z/g)).toHaveLength(500);
});

test('repeats the header of a table on each page', async () => {
  const rows = buildWords(60).map(word => ({ cells: [word] }));
  const pages = await writePages(writer =>
    writer.addTable({ columns: [{ label: 'Finding' }], rows }),
  );
  expect(pages.map(page => page.startsWith('Finding word'))).toEqual([true, true]);
});

test('keeps the note of a row on the page of the row', async () => {
  const rows = buildWords(90).map(word => ({ cells: [word], notes: ['first', 'second', 'third'] }));
  const pages = await writePages(writer =>
    writer.addTable({ columns: [{ label: 'Finding' }], rows }),
  );
  expect(pages.filter(page => !page.startsWith('Finding word'))).toEqual([]);
});

test('prints decomposed accents as composed characters', async () => {
  const [page] = await writePages(writer => writer.addParagraph('Trần Zoë'.normalize('NFD')));
  expect(page).toContain('Trần Zoë');
});

test('replaces a character that the font lacks with its code and explains it', async () => {
  const [page] = await writePages(writer => writer.addParagraph('Wang 王'));
  expect(page).toContain('Wang [U+738B] A code such as');
});

test.each([0, 90, 180, 270])('labels an appended page with Rotate=%i', async angle => {
  const source = await PDFDocument.create();
  const page = source.addPage([400, 500]);
  page.drawText('Consent', { x: 100, y: 200 });
  page.setCropBox(50, 50, 300, 400);
  page.setRotation(degrees(angle));
  const bytes = await source.save();
  const pages = await writePages(async writer => writer.appendPdf(await PDFDocument.load(bytes)));
  expect(pages).toEqual([expect.stringMatching(`Consent ${SUBJECT} Page 1 of 1`)]);
});
