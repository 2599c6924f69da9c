import {
  calculateWeightAtZScore,
  calculateWeightZScore,
  convertZScoreToPercentile,
  getRecommendedGain,
} from './growth';
import { KG_PER_LB } from './units';

test('the median weight has a z-score of 0', () => {
  expect(calculateWeightZScore('female', 28, 4098.7)).toBeCloseTo(0, 4);
});

test('two standard deviations below the median is 2.5 kg for a boy at birth', () => {
  expect(calculateWeightAtZScore('male', 0, -2)! / 1000).toBeCloseTo(2.5, 1);
});

test.each([
  ['male', 92],
  ['male', -1],
  ['unknown', 7],
] as const)('has no z-score for sex=%s at ageDays=%d', (sex, ageDays) => {
  expect(calculateWeightZScore(sex, ageDays, 3500)).toBeNull();
});

test.each([
  [-1.881, 3],
  [0, 50],
  [1.036, 85],
])('z-score %d is percentile %d', (zScore, expected) => {
  expect(convertZScoreToPercentile(zScore)).toBeCloseTo(expected, 0);
});

test.each([
  [18.4, 28, 40],
  [18.5, 25, 35],
  [25, 15, 25],
  [30, 11, 20],
])('BMI %d is advised to gain %d to %d lb', (bmi, lowLb, highLb) => {
  expect(getRecommendedGain({ prepregnancyWeightKg: bmi * 4, heightCm: 200 })).toEqual({
    lowKg: lowLb * KG_PER_LB,
    highKg: highLb * KG_PER_LB,
  });
});

test('twins have no recommended gain', () => {
  expect(getRecommendedGain({ prepregnancyWeightKg: 60, heightCm: 165, fetusCount: 2 })).toBeNull();
});
