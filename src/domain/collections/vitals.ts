import { INTEGER, defineFields, type RecordRule } from '../fields/definition';
import {
  BEATS_PER_MINUTE,
  BODY_WEIGHT,
  MILLIMETERS_OF_MERCURY,
  PERCENT,
  TEMPERATURE,
  defineFixedMeasure,
} from '../units';

export const BLOOD_PRESSURE_PATHS = ['vitals.bpSys', 'vitals.bpDia'];

export const FETAL_HEART_RATE = { ...INTEGER, min: 30, max: 260, measure: BEATS_PER_MINUTE };

export const VITALS_FIELDS = defineFields('vitals', {
  'vitals.bpSys': { ...INTEGER, min: 50, max: 250, measure: MILLIMETERS_OF_MERCURY },
  'vitals.bpDia': { ...INTEGER, min: 10, max: 249, measure: MILLIMETERS_OF_MERCURY },
  'vitals.pulse': { ...INTEGER, min: 30, max: 220, measure: BEATS_PER_MINUTE },
  'vitals.tempC': { type: 'number', min: 34, max: 43, measure: TEMPERATURE },
  'vitals.weightKg': { type: 'number', min: 0.2, max: 350, measure: BODY_WEIGHT },
  'vitals.respirations': { ...INTEGER, min: 0, max: 150, measure: defineFixedMeasure('/min') },
  'vitals.spo2': { ...INTEGER, min: 30, max: 100, measure: PERCENT },
  'vitals.glucoseMgDl': { ...INTEGER, min: 5, max: 1000, measure: defineFixedMeasure('mg/dL') },
});

export const checkBloodPressure: RecordRule = (values): ReturnType<RecordRule> => {
  const [systolic, diastolic] = BLOOD_PRESSURE_PATHS.map(path => values[path]);
  if (typeof diastolic !== 'number') {
    return {};
  }
  if (typeof systolic !== 'number') {
    return { 'vitals.bpSys': { messageKey: 'validation.systolicRequired' } };
  }
  return systolic > diastolic
    ? {}
    : { 'vitals.bpSys': { messageKey: 'errors.systolic_not_above_diastolic' } };
};

/** The vitals that are taken of a mother and of a baby alike. */
export const COMMON_VITALS_PATHS = [
  'vitals.pulse',
  'vitals.tempC',
  'vitals.respirations',
  'vitals.spo2',
  'vitals.glucoseMgDl',
];
