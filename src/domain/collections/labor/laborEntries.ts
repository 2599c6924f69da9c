import { INTEGER, defineFields, type Field, type RecordRule } from '../../fields/definition';
import { BABY_LETTERS, type EmergencyType, type EntryKind } from '../../labor/types';
import { CLINICAL_ROLES } from '../../roles';
import { CENTIMETERS, PERCENT, defineFixedMeasure } from '../../units';
import { defineCollection } from '../definition';
import {
  BLOOD_PRESSURE_PATHS,
  COMMON_VITALS_PATHS,
  FETAL_HEART_RATE,
  VITALS_FIELDS,
  checkBloodPressure,
} from '../vitals';

const LABELS = 'laborEntry.fields';

export const MILLILITERS = defineFixedMeasure('mL');

export const LABOR_EVENTS = [
  'arrival',
  'intoTub',
  'outOfTub',
  'positionChange',
  'void',
  'consult',
  'headBorn',
  'cordProlapse',
  'seizure',
] as const;
export const POSTPARTUM_EVENTS = [
  'skinToSkin',
  'cordClamped',
  'feeding',
  'outOfTub',
  'void',
  'consult',
  'seizure',
  'departure',
] as const;

export const EMERGENCY_STEPS = {
  hemorrhage: [
    'helpCalled',
    'fundalMassage',
    'uterotonic',
    'bladderEmptied',
    'ivStarted',
    'bimanualCompression',
    'placentaRemoved',
    'oxygen',
  ],
  shoulderDystocia: [
    'helpCalled',
    'mcRoberts',
    'suprapubicPressure',
    'handsAndKnees',
    'posteriorArm',
    'rotation',
    'episiotomy',
  ],
  resuscitation: [
    'helpCalled',
    'stimulation',
    'airwayCleared',
    'ventilation',
    'oxygen',
    'airwayPlaced',
    'compressions',
    'breathing',
  ],
} as const satisfies Record<EmergencyType, readonly string[]>;

const OWN_FIELDS = defineFields(LABELS, {
  kind: {
    type: 'choice',
    options: [
      'stage',
      'heartTones',
      'vitals',
      'exam',
      'contractions',
      'membranes',
      'medication',
      'event',
      'bloodLoss',
      'babyVitals',
      'emergency',
    ],
  },
  at: { type: 'dateTime', isRequired: true },
  stage: {
    type: 'choice',
    options: ['early', 'active', 'transition', 'pushing', 'birth', 'placenta', 'postpartum'],
  },
  baby: { type: 'choice', options: BABY_LETTERS },
  'details.correctionReason': { type: 'text', width: 'full' },
  fhr: FETAL_HEART_RATE,
  'details.isFhrNotHeard': { type: 'boolean' },
  'details.fhrTiming': { type: 'choice', options: ['during', 'after', 'between'] },
  dilationCm: { type: 'number', min: 0, max: 10, measure: CENTIMETERS },
  'details.effacementPercent': { ...INTEGER, min: 0, max: 100, measure: PERCENT },
  'details.station': { ...INTEGER, min: -5, max: 5 },
  'details.presentation': { type: 'choice', options: ['cephalic', 'breech', 'transverse'] },
  'details.fetalPosition': {
    type: 'choice',
    options: ['OA', 'LOA', 'ROA', 'LOT', 'ROT', 'OP', 'LOP', 'ROP'],
  },
  'details.intervalMinutes': {
    type: 'number',
    min: 0.5,
    max: 60,
    measure: defineFixedMeasure('min', 1),
  },
  'details.durationSeconds': { ...INTEGER, min: 1, max: 600, measure: defineFixedMeasure('s') },
  'details.strength': { type: 'choice', options: ['mild', 'moderate', 'strong'] },
  'details.rupture': { type: 'choice', options: ['spontaneous', 'artificial'] },
  'details.fluid': {
    type: 'choice',
    options: ['clear', 'thinMeconium', 'thickMeconium', 'bloody'],
  },
  'details.drug': { type: 'name' },
  'details.dose': { type: 'number', min: 0.001, max: 10_000_000 },
  'details.doseUnit': {
    type: 'choice',
    options: ['units', 'millionUnits', 'g', 'mg', 'mcg', 'mL'],
  },
  'details.route': {
    type: 'choice',
    options: ['im', 'iv', 'oral', 'sublingual', 'rectal', 'local'],
  },
  'details.lot': { type: 'text', width: 'narrow' },
  'details.nextDoseHours': {
    type: 'number',
    min: 0.1,
    max: 48,
    measure: defineFixedMeasure('h', 2),
  },
  event: {
    type: 'choice',
    options: [...new Set([...LABOR_EVENTS, ...POSTPARTUM_EVENTS, 'note'])],
    isRequired: true,
  },
  'details.amountMl': { ...INTEGER, min: 1, max: 5000, measure: MILLILITERS, isRequired: true },
  'details.method': { type: 'choice', options: ['measured', 'estimated'], isRequired: true },
  'details.fundus': { type: 'choice', options: ['firm', 'firmWithMassage', 'boggy'] },
  'details.lochia': { type: 'choice', options: ['scant', 'light', 'moderate', 'heavy'] },
  'details.babySigns': {
    type: 'multiChoice',
    options: ['apnea', 'gasping', 'grunting', 'jaundice'],
  },
  'details.emergency': { type: 'choice', options: Object.keys(EMERGENCY_STEPS) },
  'details.step': {
    type: 'choice',
    options: ['started', ...new Set(Object.values(EMERGENCY_STEPS).flat()), 'ended'],
  },
  notes: { type: 'multiline' },
});

const ENTRY_FIELDS = [...OWN_FIELDS, ...VITALS_FIELDS];

/** The paths that each kind of entry records besides its time and notes, in form order. */
const PATHS_BY_KIND: Record<EntryKind, readonly string[]> = {
  stage: [],
  heartTones: ['fhr', 'details.isFhrNotHeard', 'details.fhrTiming'],
  vitals: [...BLOOD_PRESSURE_PATHS, ...COMMON_VITALS_PATHS, 'details.fundus', 'details.lochia'],
  exam: [
    'dilationCm',
    'details.effacementPercent',
    'details.station',
    'details.presentation',
    'details.fetalPosition',
  ],
  contractions: ['details.intervalMinutes', 'details.durationSeconds', 'details.strength'],
  membranes: ['details.rupture', 'details.fluid'],
  medication: [
    'details.drug',
    'details.dose',
    'details.doseUnit',
    'details.route',
    'details.lot',
    'details.nextDoseHours',
  ],
  event: ['event'],
  bloodLoss: ['details.amountMl', 'details.method'],
  babyVitals: [...COMMON_VITALS_PATHS, 'details.babySigns'],
  emergency: [],
};

export function pickEntryFields(...paths: readonly string[]): Field[] {
  return paths.flatMap(path => ENTRY_FIELDS.filter(field => field.path === path));
}

export function listKindFields(kind: EntryKind): Field[] {
  return pickEntryFields(...PATHS_BY_KIND[kind]);
}

const checkHeartTones: RecordRule = (values): ReturnType<RecordRule> =>
  values['details.isFhrNotHeard'] === true && values.fhr != null
    ? { fhr: { messageKey: 'visit.heartRateContradiction' } }
    : {};

const checkDoseUnit: RecordRule = (values): ReturnType<RecordRule> =>
  values['details.dose'] != null && values['details.doseUnit'] == null
    ? { 'details.doseUnit': { messageKey: 'laborEntry.unitRequired' } }
    : {};

export const LABOR_ENTRIES = defineCollection({
  name: 'laborEntries',
  labelKey: 'laborEntry.name',
  writerRoles: CLINICAL_ROLES,
  atomicGroups: [
    BLOOD_PRESSURE_PATHS,
    ['fhr', 'details.isFhrNotHeard'],
    ['details.dose', 'details.doseUnit'],
  ],
  rules: [checkBloodPressure, checkHeartTones, checkDoseUnit],
  fields: ENTRY_FIELDS,
  getIndexValues: entry => ({
    clientId: entry.clientId,
    parentId: entry.laborId,
    status: entry.kind,
    sortKey: entry.at,
  }),
});
