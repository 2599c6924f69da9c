import type { Client, Episode } from './records';
import { KG_PER_LB } from './units';

type Lms = readonly [power: number, medianKg: number, variation: number];

/** WHO Child Growth Standards, weight-for-age: L, M and S for weeks 0 to 13. */
const WEIGHT_FOR_AGE: Record<'male' | 'female', readonly Lms[]> = {
  male: [
    [0.3487, 3.3464, 0.14602],
    [0.2776, 3.4879, 0.14483],
    [0.2581, 3.7529, 0.14142],
    [0.2442, 4.0603, 0.13807],
    [0.2331, 4.3671, 0.13497],
    [0.2237, 4.659, 0.13215],
    [0.2155, 4.9303, 0.1296],
    [0.2081, 5.1817, 0.12729],
    [0.2014, 5.4149, 0.1252],
    [0.1952, 5.6319, 0.1233],
    [0.1894, 5.8346, 0.12157],
    [0.184, 6.0242, 0.12001],
    [0.1789, 6.2019, 0.1186],
    [0.174, 6.369, 0.11732],
  ],
  female: [
    [0.3809, 3.2322, 0.14171],
    [0.2671, 3.3388, 0.146],
    [0.2304, 3.5693, 0.14339],
    [0.2024, 3.8352, 0.1406],
    [0.1789, 4.0987, 0.13805],
    [0.1582, 4.3476, 0.13583],
    [0.1395, 4.5793, 0.13392],
    [0.1224, 4.795, 0.13228],
    [0.1065, 4.9959, 0.13087],
    [0.0918, 5.1842, 0.12966],
    [0.0779, 5.3618, 0.12861],
    [0.0648, 5.5295, 0.1277],
    [0.0525, 5.6883, 0.12691],
    [0.0407, 5.8393, 0.12622],
  ],
};
export const WHO_WEEK_COUNT = 13;
/** The z-score of the 97th percentile. */
export const PERCENTILE_97_Z = 1.881;

/** IOM 2009, singleton: [BMI below which the row applies, lowest and highest gain in lb]. */
const RECOMMENDED_GAINS = [
  [18.5, 28, 40],
  [25, 25, 35],
  [30, 15, 25],
  [Infinity, 11, 20],
] as const;

const FIRST_TRIMESTER_GAIN: GainRange = { lowKg: 0.5, highKg: 2 };

export interface GainRange {
  lowKg: number;
  highKg: number;
}

/** Interpolates between weeks. Null outside the table, which covers girls and boys to 13 weeks. */
function findLms(sex: Client['sex'], ageDays: number): Lms | null {
  if ((sex !== 'male' && sex !== 'female') || !(ageDays >= 0 && ageDays <= WHO_WEEK_COUNT * 7)) {
    return null;
  }
  const weeks = ageDays / 7;
  const [before, after] = [Math.floor(weeks), Math.ceil(weeks)].map(
    week => WEIGHT_FOR_AGE[sex][week],
  );
  const [power, median, variation] = before.map(
    (value, index) => value + (after[index] - value) * (weeks % 1),
  );
  return [power, median, variation];
}

export function calculateWeightZScore(
  sex: Client['sex'],
  ageDays: number,
  weightG: number,
): number | null {
  const lms = findLms(sex, ageDays);
  return lms && ((weightG / 1000 / lms[1]) ** lms[0] - 1) / (lms[0] * lms[2]);
}

export function calculateWeightAtZScore(
  sex: Client['sex'],
  ageDays: number,
  zScore: number,
): number | null {
  const lms = findLms(sex, ageDays);
  return lms && 1000 * lms[1] * (1 + lms[0] * lms[2] * zScore) ** (1 / lms[0]);
}

/** From the logistic approximation of the normal distribution, which is within 0.04 points. */
export function convertZScoreToPercentile(zScore: number): number {
  return 100 / (1 + Math.exp(-1.5976 * zScore - 0.070566 * zScore ** 3));
}

/** The total gain by term. Null without a prepregnancy BMI, and for more than one baby. */
export function getRecommendedGain({
  prepregnancyWeightKg,
  heightCm,
  fetusCount,
}: Pick<Episode, 'prepregnancyWeightKg' | 'heightCm' | 'fetusCount'>): GainRange | null {
  if (!prepregnancyWeightKg || !heightCm || (fetusCount ?? 1) > 1) {
    return null;
  }
  const bmi = prepregnancyWeightKg / (heightCm / 100) ** 2;
  const [, lowLb, highLb] = RECOMMENDED_GAINS.filter(([limit]) => bmi < limit)[0];
  return { lowKg: lowLb * KG_PER_LB, highKg: highLb * KG_PER_LB };
}

/** Rises to the first trimester's gain by week 13, then evenly to `total` at term. */
export function getGainRangeAtWeek(total: GainRange, week: number): GainRange {
  const interpolate = (bound: keyof GainRange): number =>
    week <= 13
      ? (FIRST_TRIMESTER_GAIN[bound] * week) / 13
      : FIRST_TRIMESTER_GAIN[bound] +
        ((total[bound] - FIRST_TRIMESTER_GAIN[bound]) * (week - 13)) / 27;
  return { lowKg: interpolate('lowKg'), highKg: interpolate('highKg') };
}
