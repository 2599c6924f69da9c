import { isInQuietHours } from './quietHours';

const NIGHT = { timezone: 'America/New_York', quietStart: '21:00', quietEnd: '07:00' };

test.each([
  ['the minute before the start', '2027-01-12T01:59:00Z', false],
  ['the start', '2027-01-12T02:00:00Z', true],
  ['midnight', '2027-01-12T05:00:00Z', true],
  ['the minute before the end', '2027-01-12T11:59:00Z', true],
  ['the end', '2027-01-12T12:00:00Z', false],
  ['06:59 after clocks went forward', '2027-03-14T10:59:00Z', true],
  ['07:00 after clocks went forward', '2027-03-14T11:00:00Z', false],
  ['06:30 after clocks went back', '2027-11-07T11:30:00Z', true],
  ['07:00 after clocks went back', '2027-11-07T12:00:00Z', false],
])('overnight quiet hours at %s', (_, instant, expected) => {
  expect(isInQuietHours(instant, NIGHT)).toBe(expected);
});

test.each([
  ['2027-01-12T18:30:00Z', true],
  ['2027-01-12T05:00:00Z', false],
])('quiet hours within one day at %s', (instant, expected) => {
  expect(isInQuietHours(instant, { ...NIGHT, quietStart: '13:00', quietEnd: '15:00' })).toBe(
    expected,
  );
});

test('a practice without both times has no quiet hours', () => {
  expect(isInQuietHours('2027-01-12T05:00:00Z', { ...NIGHT, quietEnd: null })).toBe(false);
});
