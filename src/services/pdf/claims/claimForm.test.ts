import { execFileSync } from 'node:child_process';
import { buildTestContent } from '../../../../dev/testing/claimContent';
import { readPdfPages } from '../../../../dev/testing/readPdfPages';
import { buildClaimForm } from './claimForm';

const OPTIONS = { claimNumber: 'C0001', date: '2027-01-11' };
const DATA_ONLY = { ...OPTIONS, dataOnlyOffset: { rightMm: 0, downMm: 0 } };

function findWord(bytes: Uint8Array, word: string) {
  const html = execFileSync('pdftotext', ['-bbox', '-', '-'], { input: bytes }).toString();
  const pattern = new RegExp(`xMin="(.+?)" yMin="(.+?)" xMax="(.+?)".*>${word}<`);
  const [left, top, right] = pattern.exec(html)!.slice(1).map(Number);
  return { left, top, right };
}

test('a CMS-1500 repeats its header every six lines and totals only the last page', async () => {
  const pages = readPdfPages(await buildClaimForm(buildTestContent({}, 7), OPTIONS));

  expect(pages.map(page => page.match(/59431/g)?.length)).toEqual([6, 1]);
  expect(pages.map(page => page.includes('ABC123456'))).toEqual([true, true]);
  expect(pages.map(page => page.includes('16800 00'))).toEqual([false, true]);
});

test('a UB-04 holds 22 lines a page and totals only the last page', async () => {
  const content = buildTestContent({ form: 'ub04' }, 23);

  const pages = readPdfPages(await buildClaimForm(content, OPTIONS));

  expect(pages.map(page => page.match(/59431/g)?.length)).toEqual([22, 1]);
  expect(pages.map(page => page.includes('55200 00'))).toEqual([false, true]);
});

test('prints diagnoses without dots, pointers as letters and names in ASCII', async () => {
  const content = buildTestContent({ 'patient.lastName': 'Nguyễn' });

  const [page] = readPdfPages(await buildClaimForm(content, DATA_ONLY));

  expect(page).toMatch(/NGUYEN, JANE.* O80 Z370 Z3A39 .*59431 ABC 2400 00/);
});

test('the data-only print has none of the form', async () => {
  const [page] = readPdfPages(await buildClaimForm(buildTestContent(), DATA_ONLY));

  expect(page).not.toContain('INSURED');
});

test('the printer offset moves the data from its grid position', async () => {
  const dataOnlyOffset = { rightMm: 2.54, downMm: -2.54 };
  const onGrid = findWord(await buildClaimForm(buildTestContent(), DATA_ONLY), 'ABC123456');

  const moved = findWord(
    await buildClaimForm(buildTestContent(), { ...OPTIONS, dataOnlyOffset }),
    'ABC123456',
  );

  expect(onGrid.left).toBeCloseTo(22 + 7.2 * 49);
  expect([moved.left - onGrid.left, moved.top - onGrid.top]).toEqual([
    expect.closeTo(7.2),
    expect.closeTo(-7.2),
  ]);
});

test('sets a long member ID smaller instead of cutting it', async () => {
  const memberId = '1234567890'.repeat(5);

  const bytes = await buildClaimForm(buildTestContent({ memberId }), DATA_ONLY);

  expect(findWord(bytes, memberId).right).toBeLessThan(591);
});
