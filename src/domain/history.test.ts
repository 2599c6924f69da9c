import { buildChart } from '../../dev/testing/buildChart';
import { findMatchingAllergy } from './allergies';
import { checkChecklists, listHistorySections } from './collections/history/questions';
import { getHistoryReviewStatus } from './historyReview';

const TODAY = '2027-01-11';

describe('listHistorySections', () => {
  const optionalKeys = ['conception', 'infancy', 'gynecologic', 'substances'];

  test.each([
    [{ type: 'prenatal' }, ['conception', 'gynecologic', 'substances']],
    [{ type: 'primary', sex: 'female', dob: '1975-01-01' }, ['gynecologic', 'substances']],
    [{ type: 'primary', sex: 'male', dob: '1990-01-01' }, ['substances']],
    [{ type: 'primary', sex: 'female', dob: '2020-01-01' }, []],
    [{ type: 'newborn' }, ['infancy']],
  ] as const)('asks %j the sections %j', (client, expected) => {
    const keys = listHistorySections(client, TODAY).map(({ key }) => key);

    expect(keys.filter(key => optionalKeys.includes(key))).toEqual(expected);
  });
});

test('refuses "None" together with a condition', () => {
  const context = { timezone: 'UTC', units: 'us', now: `${TODAY}T00:00:00.000Z` } as const;

  expect(checkChecklists({ 'answers.infections': ['none', 'hiv'] }, context)).toEqual({
    'answers.infections': { messageKey: 'history.noneContradiction' },
  });
});

describe('getHistoryReviewStatus', () => {
  const reviewedAt = '2026-06-01T00:00:00.000Z';

  test('asks for a review when a pregnancy opens after the last one', () => {
    const chart = buildChart({
      healthHistories: [{ reviewedAt }],
      episodes: [{ createdAt: '2026-12-01T00:00:00.000Z' }],
    });

    expect(getHistoryReviewStatus(chart)).toBe('needsReview');
  });

  test('asks for a review when the client submits answers after the last one', () => {
    const chart = buildChart({
      healthHistories: [{ reviewedAt, source: 'portal', completedAt: '2026-07-01T00:00:00.000Z' }],
    });

    expect(getHistoryReviewStatus(chart)).toBe('clientReported');
  });
});

test.each([
  ['Penicillin', 'Ampicillin 2 g', true],
  ['PCN', 'penicillin G', true],
  ['RhoGAM', 'Rh immune globulin', true],
  ['Latex', 'Oxytocin', false],
  ['Penicillin', '', false],
])('an allergy to %s matches "%s": %s', (substance, drugName, expected) => {
  const chart = buildChart({ allergies: [{ substance }] });

  expect(findMatchingAllergy(chart, drugName) !== undefined).toBe(expected);
});
