import { buildChart } from '../../../dev/testing/buildChart';
import type { Client, Episode } from '../records';
import { classifyTest } from './analytes';
import { listBannerOffers } from './bannerOffers';
import { calculateTicks, suggestFlag } from './ranges';
import { listKeyLabResults } from './results';
import type { LabResult } from './types';

const COLLECTED_AT = '2025-09-10T18:00:00.000Z';

function buildLabChart(
  results: Partial<LabResult>[],
  episode: Partial<Episode> = {},
  client: Partial<Client> = {},
) {
  const labResults = results.map(result => ({
    reportId: 'report',
    collectedAt: COLLECTED_AT,
    ...result,
  }));
  return buildChart({ episodes: [{ edd: '2025-10-08', ...episode }], labResults }, client);
}

function listOfferedValues(...parameters: Parameters<typeof buildLabChart>) {
  return listBannerOffers(buildLabChart(...parameters), 'UTC').map(offer => offer.value);
}

test.each([
  ['Hemoglobin [Mass/volume] in Blood', 'hemoglobin'],
  ['HEMOGLOBIN A1C', null],
  ['Hemoglobin S', null],
  ['Mean corpuscular hemoglobin', null],
  ['Rh Factor', 'rh'],
  ['Rheumatoid factor', null],
  ['Strep Gp B NAA', 'gbs'],
  ['Blood group B antigen', 'bloodType'],
  ['Urine glucose', null],
])('classifies %s as %s', (name, expected) => {
  expect(classifyTest({ test: name })).toBe(expected);
});

test.each([
  ['10.4', '11-15', 'L'],
  ['140', '<140', null],
  ['141', '<140', 'H'],
  ['12', '11.0 - 15.9', null],
  ['<1', '2-5', null],
  ['1,486', '50-200', null],
])('value %s with range %s suggests %s', (value, range, expected) => {
  expect(suggestFlag(value, range)).toBe(expected);
});

test('ticks are round and cover the values', () => {
  expect(calculateTicks([0.45, 1.8, 4.5])).toEqual([0, 2, 4, 6]);
});

describe('blood type offer', () => {
  test.each([
    [{ 'ABO Grouping': 'AB', 'Rh Factor': 'Negative' }, ['AB-']],
    [{ 'ABO and Rh group': 'O POS' }, ['O+']],
    [{ 'Blood type': 'Group B Rh(D) negative' }, ['B-']],
    [{ 'ABO Grouping': 'A' }, []],
    [{ 'ABO Grouping': 'A', 'Rh Factor': 'Weak D positive' }, []],
    [{ 'ABO/Rh': 'A+', 'Rh Factor': 'Negative' }, []],
    [{ 'Cord blood ABO/Rh': 'A+' }, []],
  ])('%o offers %o', (values, expected) => {
    const results = Object.entries(values).map(([name, value]) => ({ test: name, value }));

    expect(listOfferedValues(results)).toEqual(expected);
  });

  test.each([
    [{ status: 'preliminary' }],
    [{ status: 'wrongPatient' }],
    [{ isSuperseded: true }],
  ] as const)('ignores a result with %o', values => {
    expect(listOfferedValues([{ test: 'ABO/Rh', value: 'O+', ...values }])).toEqual([]);
  });

  test('marks a type that contradicts the banner', () => {
    const chart = buildLabChart([{ test: 'ABO/Rh', value: 'O-' }], {}, { bloodType: 'O+' });

    expect(listBannerOffers(chart, 'UTC')).toMatchObject([{ value: 'O-', isConflict: true }]);
  });
});

describe('GBS offer', () => {
  test.each([
    [['Not Detected'], ['negative']],
    [['Detected'], ['positive']],
    [['Positive', 'Negative'], ['positive']],
    [['See comment'], []],
  ])('%o offers %o', (values, expected) => {
    expect(listOfferedValues(values.map(value => ({ test: 'GBS', value })))).toEqual(expected);
  });

  test('never replaces a positive status with a negative one', () => {
    expect(
      listOfferedValues([{ test: 'GBS', value: 'Negative' }], { gbsStatus: 'positive' }),
    ).toEqual([]);
  });

  test('ignores an earlier pregnancy’s result', () => {
    const result = { test: 'GBS', value: 'Negative', collectedAt: '2023-05-01T18:00:00.000Z' };

    expect(listOfferedValues([result])).toEqual([]);
  });
});

test('key results are the latest routine and flagged ones, critical first', () => {
  const chart = buildLabChart([
    { test: 'Hemoglobin', value: '12.4' },
    { test: 'MCV', value: '86' },
    { test: 'Ferritin', value: '9', flag: 'L' },
    { test: 'Hemoglobin', value: '10.2' },
    { test: 'AST', value: '410', flag: 'H', isCritical: true },
  ]);

  expect(listKeyLabResults(chart).map(result => result.value)).toEqual(['410', '10.2', '9']);
});

test.each([
  ['Cord blood workup', 'Rh Factor'],
  ['Urinalysis, routine', 'Hemoglobin'],
])('a later %s does not replace her own %s among the key results', (panel, name) => {
  const chart = buildLabChart([
    { test: name, value: 'own' },
    { test: name, value: 'other', panel },
  ]);

  expect(listKeyLabResults(chart).map(result => result.value)).toEqual(['own']);
});
