import { buildChart } from '../../../dev/testing/buildChart';
import { findReportedLmp } from './reportedLmp';

const REPORTED_LMP = '2026-03-01';

function findLmp(today: string, episodes: object[] = []) {
  const chart = buildChart({
    healthHistories: [{ answers: { reportedLmp: REPORTED_LMP } }],
    episodes,
  });
  return findReportedLmp(chart, today, 'UTC');
}

test('returns the reported date for a first pregnancy', () => {
  expect(findLmp('2026-05-01')).toBe(REPORTED_LMP);
});

test('returns a date that follows the last birth', () => {
  const episode = { status: 'closed', outcome: 'delivered', outcomeDate: '2024-06-01' };

  expect(findLmp('2026-05-01', [episode])).toBe(REPORTED_LMP);
});

test('ignores the date of a pregnancy that has ended', () => {
  const episode = { status: 'closed', outcome: 'loss', outcomeDate: '2026-04-20' };

  expect(findLmp('2026-09-01', [episode])).toBeUndefined();
});

test('ignores a date more than 43 weeks ago', () => {
  expect(findLmp('2027-01-01')).toBeUndefined();
});
