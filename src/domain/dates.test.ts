import * as fc from 'fast-check';
import { findInstants, formatInstant, formatWallTime, toInstant } from './dates';

const TIMEZONES = ['America/Los_Angeles', 'Asia/Kathmandu', 'Australia/Lord_Howe', 'UTC'];

test.each([
  ['2025-03-09', '01:30', ['2025-03-09T09:30:00.000Z']],
  ['2025-03-09', '02:30', []],
  ['2025-03-09', '03:00', ['2025-03-09T10:00:00.000Z']],
  ['2025-11-02', '01:30', ['2025-11-02T08:30:00.000Z', '2025-11-02T09:30:00.000Z']],
  ['2025-11-02', '02:00', ['2025-11-02T10:00:00.000Z']],
])('findInstants resolves %s %s around a change of clocks', (date, time, expected) => {
  expect(findInstants(date, time, 'America/Los_Angeles')).toEqual(expected);
});

describe('formatWallTime', () => {
  test.each([
    ['2025-03-09T09:59:59.000Z', '2025-03-09 01:59:59'],
    ['2025-03-09T10:00:00.000Z', '2025-03-09 03:00:00'],
    ['2025-11-02T08:59:59.000Z', '2025-11-02 01:59:59'],
    ['2025-11-02T09:00:00.000Z', '2025-11-02 01:00:00'],
  ])('follows daylight saving at %s', (instant, expected) => {
    expect(formatWallTime(instant, 'America/Los_Angeles')).toBe(expected);
  });

  test('equals formatInstant from 1970 to 2100', () => {
    const instants = fc.integer({ min: 0, max: Date.parse('2100-01-01') }).map(toInstant);
    fc.assert(
      fc.property(instants, fc.constantFrom(...TIMEZONES), (instant, timezone) => {
        expect(formatWallTime(instant, timezone)).toBe(
          formatInstant(instant, timezone, 'YYYY-MM-DD HH:mm:ss'),
        );
      }),
      { seed: 1 },
    );
  });

  test('is empty for an invalid instant', () => {
    expect(formatWallTime('', 'UTC')).toBe('');
  });
});
