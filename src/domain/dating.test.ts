import { countMinutesBetween, findInstants, parseTypedDate, toCalendarDate } from './dates';
import { calculateEdd, calculateGestationalAge, compareUltrasoundWithLmp } from './dating';

test.each([
  ['2025-01-01', '2025-10-08'],
  ['2019-06-01', '2020-03-07'],
])('LMP %s gives EDD %s', (lmp, expectedEdd) => {
  expect(calculateEdd({ lmp })).toBe(expectedEdd);
});

test.each([
  ['conception', '2025-09-24'],
  ['ivfDay5', '2025-09-19'],
  ['ivfDay3', '2025-09-21'],
] as const)('dating by %s on 2025-01-01 gives EDD %s', (datingMethod, expectedEdd) => {
  expect(calculateEdd({ datingMethod, datingDate: '2025-01-01' })).toBe(expectedEdd);
});

test('gestational age is 10w0d across the start of daylight saving', () => {
  const visitDate = toCalendarDate('2027-03-16T03:30:00.000Z', 'America/New_York');

  expect(calculateGestationalAge(calculateEdd({ lmp: '2027-01-04' }), visitDate)).toBe(70);
});

test.each([
  [2, false],
  [1, true],
])('an ultrasound of 7w%dd at 8w0d by LMP suggests redating: %s', (ultrasoundDays, expected) => {
  const dating = {
    lmp: '2027-01-01',
    datingDate: '2027-02-26',
    ultrasoundWeeks: 7,
    ultrasoundDays,
  };

  expect(compareUltrasoundWithLmp(dating)?.suggestsRedating).toBe(expected);
});

test('01:50 EDT precedes 01:10 EST by 20 minutes', () => {
  const [birth] = findInstants('2027-11-07', '01:50', 'America/New_York');
  const [, placenta] = findInstants('2027-11-07', '01:10', 'America/New_York');

  expect(countMinutesBetween(birth, placenta)).toBe(20);
});

test.each(['03/01/1990', '3/1/1990', '1990-03-01', '03011990', 'Mar 1, 1990'])('reads %s', text => {
  expect(parseTypedDate(text)).toBe('1990-03-01');
});

test.each(['3/1/90', '02/30/1990', '13/01/1990'])('refuses %s', text => {
  expect(parseTypedDate(text)).toBeNull();
});
