/** Clinical thresholds. docs/clinical.md gives the guideline behind each. */
export const ADULT = {
  highSystolic: 140,
  highDiastolic: 90,
  severeSystolic: 160,
  severeDiastolic: 110,
  lowSystolic: 90,
  veryLowSystolic: 80,
  lowPulse: 50,
  highPulse: 120,
  feverC: 38,
  highFeverC: 39,
  lowRespirations: 10,
  highRespirations: 30,
  lowSpo2: 95,
  lowGlucoseMgDl: 54,
} as const;

export const FETAL = {
  lowHeartRate: 110,
  highHeartRate: 160,
  veryLowHeartRate: 100,
  veryHighHeartRate: 180,
  notHeardWarningDays: 12 * 7,
  notHeardUrgentDays: 20 * 7,
  fundalHeightFromDays: 24 * 7,
  fundalHeightToleranceCm: 2,
} as const;

export const PREGNANCY = {
  birthFromDays: 20 * 7,
  termFromDays: 37 * 7,
  posttermFromDays: 42 * 7,
} as const;

export const EPDS = { warningTotal: 10, urgentTotal: 13 } as const;

export const AGE = { newbornLimitsUntilDays: 90, adultLimitsFromDays: 12 * 365 } as const;
