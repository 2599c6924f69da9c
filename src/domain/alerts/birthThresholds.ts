/** Thresholds for labor and the newborn. docs/clinical.md gives the guideline behind each. */
export const LABOR = {
  prolongedRuptureMinutes: 18 * 60,
  termDays: 37 * 7,
  retainedPlacentaMinutes: 30,
  highBloodLossMl: 500,
  hemorrhageMl: 1000,
} as const;

export const NEWBORN = {
  transitionMinutes: 10,
  lowPulse: 100,
  highPulse: 160,
  veryLowPulse: 80,
  veryHighPulse: 200,
  lowRespirations: 30,
  highRespirations: 60,
  lowSpo2: 90,
  lowTempC: 36.5,
  highTempC: 37.4,
  veryLowTempC: 36,
  feverC: 38,
  lowGlucoseMgDl: 45,
  veryLowGlucoseMgDl: 40,
  earlyJaundiceMinutes: 24 * 60,
  weightLossPercent: 7,
  severeWeightLossPercent: 10,
} as const;

export const APGAR = { lowTotal: 7, veryLowTotal: 4 } as const;

export const OXIMETRY = { passFrom: 95, failBelow: 90, maxDifference: 3 } as const;
