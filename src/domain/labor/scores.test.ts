import { calculateApgarTotal, listApgarMinutes } from './apgar';
import { assessOximetryScreen } from './oximetry';

const SIX = { color: 2, heartRate: 2, reflex: 1, tone: 1, breathing: 0 };

test('sums the five APGAR subscores', () => {
  expect(calculateApgarTotal(SIX)).toBe(6);
});

test('gives a partial APGAR no total', () => {
  expect(calculateApgarTotal({ ...SIX, breathing: null })).toBeNull();
});

test.each([
  [{}, [1, 5, 10]],
  [{ apgar10: { ...SIX, breathing: 1 } }, [1, 5, 10]],
  [{ apgar10: SIX }, [1, 5, 10, 15]],
  [{ apgar10: SIX, apgar15: SIX }, [1, 5, 10, 15, 20]],
])('continues APGAR scoring while the total is below 7 (%#)', (scores, expectedMinutes) => {
  expect(listApgarMinutes(scores)).toEqual(expectedMinutes);
});

test.each([
  [95, 98, 'pass'],
  [94, 97, 'repeat'],
  [100, 96, 'repeat'],
  [89, 99, 'fail'],
])('oximetry %s/%s gives %s', (hand, foot, expectedResult) => {
  expect(assessOximetryScreen({ hand, foot })).toBe(expectedResult);
});

test('fails a repeated oximetry screen that does not pass', () => {
  expect(assessOximetryScreen({ hand: 94, foot: 97, repeatHand: 94, repeatFoot: 96 })).toBe('fail');
});
