import { buildTestContent } from '../../../dev/testing/claimContent';
import cases from '../../../test-cases/claims.json';
import { findClaimProblems, findClaimWarnings } from './claimProblems';
import { transliterateText } from './codes';
import { getClaimNumber, type Fee } from './types';

test.each(cases.cases)('finds the problems of $name', ({ set, lineCount, expected }) => {
  const problems = findClaimProblems(buildTestContent(set, lineCount));

  expect(problems.map(({ field, cause }) => `${field} ${cause}`)).toEqual(expected);
});

test.each(cases.transliterations)('transliterates %j', (text, expected) => {
  expect(transliterateText(text)).toBe(expected);
});

test('derives the claim number as the server does', () => {
  expect(getClaimNumber(cases.claimNumber[0])).toBe(cases.claimNumber[1]);
});

test.each([
  [['O80', 'Z37.0', 'Z3A.39'], false, []],
  [['Z34.03', 'O99.013', 'Z3A.30'], false, ['normalWithComplication']],
  [['O80', 'O70.0', 'Z37.0', 'Z3A.39'], false, ['deliveryWithComplication']],
  [['O80', 'Z3A.39'], false, ['deliveryWithoutOutcome']],
  [['O24.410'], false, ['gestationMissing']],
  [['O91.23'], false, []],
  [['Z37.0'], true, ['maternalCodeOnBaby']],
])('warns about %j (isBaby=%s) with %j', (codes, isBaby, expected) => {
  const content = buildTestContent({ 'lines.0.diagnosisCodes': codes });

  expect(findClaimWarnings(content, { isBaby, fees: [] }).map(({ name }) => name)).toEqual(
    expected,
  );
});

test('warns about a procedure code after its last effective date', () => {
  const fees = [{ code: '59400', effectiveTo: '2026-12-31' } as Fee];

  const warnings = findClaimWarnings(buildTestContent({ 'lines.0.code': '59400' }), {
    isBaby: false,
    fees,
  });

  expect(warnings).toEqual([{ name: 'codeNotEffective', code: '59400' }]);
});
