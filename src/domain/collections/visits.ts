import { defineFields, listFields, type FormSection, type RecordRule } from '../fields/definition';
import { CLINICAL_ROLES } from '../roles';
import { CENTIMETERS } from '../units';
import { defineCollection } from './definition';
import {
  BLOOD_PRESSURE_PATHS,
  FETAL_HEART_RATE,
  VITALS_FIELDS,
  checkBloodPressure,
} from './vitals';

const LABELS = 'visit.fields';
const DIPSTICK = {
  type: 'choice',
  options: ['negative', 'trace', 'plus1', 'plus2', 'plus3'],
  optionsKey: 'visit.dipstickResults',
} as const;

export const WARNING_SYMPTOMS = [
  'bleeding',
  'reducedMovement',
  'headache',
  'visionChanges',
  'chestPain',
  'breathlessness',
  'abdominalPain',
  'seizure',
  'cordProlapse',
] as const;

export const PRENATAL_VISIT_SECTIONS: FormSection[] = [
  { fields: defineFields(LABELS, { date: { type: 'dateTime', isRequired: true } }) },
  { titleKey: 'visit.sections.vitals', fields: VITALS_FIELDS },
  {
    titleKey: 'visit.sections.baby',
    fields: defineFields(LABELS, {
      'fields.fundalHeightCm': { type: 'number', min: 5, max: 60, measure: CENTIMETERS },
      'fields.fhr': FETAL_HEART_RATE,
      'fields.isFhrNotHeard': { type: 'boolean' },
      'fields.presentation': { type: 'choice', options: ['cephalic', 'breech', 'transverse'] },
      'fields.fetalMovement': { type: 'choice', options: ['active', 'reduced', 'notYetFelt'] },
    }),
  },
  {
    titleKey: 'visit.sections.exam',
    fields: defineFields(LABELS, {
      'fields.edema': { type: 'choice', options: ['none', 'mild', 'moderate', 'severe'] },
      'fields.urineProtein': DIPSTICK,
      'fields.urineGlucose': DIPSTICK,
      'fields.warningSymptoms': { type: 'multiChoice', options: WARNING_SYMPTOMS },
      'fields.notes': { type: 'multiline' },
    }),
  },
  {
    titleKey: 'visit.sections.plan',
    fields: defineFields(LABELS, {
      'fields.labsOrdered': { type: 'text' },
      'fields.nextVisitOn': { type: 'date', allowsFuture: true },
      'fields.topicsDiscussed': { type: 'multiline' },
    }),
  },
];

const checkHeartTones: RecordRule = (values): ReturnType<RecordRule> =>
  values['fields.isFhrNotHeard'] === true && values['fields.fhr'] != null
    ? { 'fields.fhr': { messageKey: 'visit.heartRateContradiction' } }
    : {};

export const VISITS = defineCollection({
  name: 'visits',
  labelKey: 'visit.name',
  writerRoles: CLINICAL_ROLES,
  isSignable: true,
  atomicGroups: [BLOOD_PRESSURE_PATHS, ['fields.fhr', 'fields.isFhrNotHeard']],
  rules: [checkBloodPressure, checkHeartTones],
  fields: [
    ...defineFields(LABELS, {
      kind: {
        type: 'choice',
        options: ['prenatal', 'postpartumMother', 'postpartumInfant', 'primary'],
      },
    }),
    ...listFields(PRENATAL_VISIT_SECTIONS),
  ],
  getIndexValues: visit => ({
    clientId: visit.clientId,
    parentId: visit.episodeId,
    status: visit.signedOff ? 'signed' : 'draft',
    sortKey: visit.date,
  }),
});
