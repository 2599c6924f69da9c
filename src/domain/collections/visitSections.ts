import {
  defineFields,
  type Field,
  type FieldOptions,
  type FormSection,
} from '../fields/definition';
import type { PathValues } from '../paths';
import type { Visit } from '../records';
import { CENTIMETERS, LENGTH, defineFixedMeasure } from '../units';
import { FETAL_HEART_RATE, VITALS_FIELDS } from './vitals';

const LABELS = 'visit.fields';
const TEXT = { type: 'text' } as const;
const NOTES = { type: 'multiline' } as const;
const DAILY_COUNT = { type: 'number', min: 0, max: 40, isInteger: true } as const;
const DIPSTICK = {
  type: 'choice',
  options: ['negative', 'trace', 'plus1', 'plus2', 'plus3'],
  optionsKey: 'visit.dipstickResults',
} as const;
const POSTPARTUM_WARNING_SYMPTOMS = [
  'headache',
  'visionChanges',
  'chestPain',
  'breathlessness',
  'abdominalPain',
  'seizure',
];
const WARNING_SYMPTOMS = [
  'bleeding',
  'abdominalTrauma',
  'reducedMovement',
  ...POSTPARTUM_WARNING_SYMPTOMS,
  'cordProlapse',
];
const EXAM_SYSTEMS = [
  'general',
  'headAndMouth',
  'thyroid',
  'heart',
  'lungs',
  'breasts',
  'abdomen',
  'back',
  'skin',
  'extremities',
  'reflexes',
  'pelvic',
];

function defineChoice(...options: string[]): FieldOptions {
  return { type: 'choice', options };
}

/** Fields under the visit's `fields` object. */
function defineFindings(options: Record<string, FieldOptions>): Field[] {
  const entries = Object.entries(options).map(([name, field]) => [`fields.${name}`, field]);
  return defineFields(LABELS, Object.fromEntries(entries));
}

function defineSection(name: string, fields: readonly Field[]): FormSection {
  return { titleKey: `visit.sections.${name}`, fields };
}

function omitFields(fields: readonly Field[], ...paths: string[]): Field[] {
  return fields.filter(field => !paths.includes(field.path));
}

/** Unticking "Full physical exam" never hides a result that is recorded. */
export function isExamShown(values: PathValues): boolean {
  return (
    values.kind === 'primary' ||
    values['fields.hasFullExam'] === true ||
    values['fields.examFindings'] != null ||
    EXAM_SYSTEMS.some(system => values[`exam.${system}`] != null)
  );
}

export const EXAM_SYSTEM_FIELDS: Field[] = EXAM_SYSTEMS.map(system => ({
  path: `exam.${system}`,
  labelKey: `visit.exam.${system}`,
  type: 'choice',
  options: ['normal', 'abnormal'],
  optionsKey: 'visit.examResults',
  width: 'wide',
  isVisible: isExamShown,
}));

export const EPDS_FIELDS: Field[] = Array.from({ length: 10 }, (_, index) => ({
  path: `epds.item${index + 1}`,
  labelKey: `visit.epds.item${index + 1}`,
  type: 'number',
  min: 0,
  max: 3,
  isInteger: true,
}));

const DATE_SECTION = {
  fields: defineFields(LABELS, { date: { type: 'dateTime', isRequired: true } }),
};
const VITALS_SECTION = defineSection('vitals', VITALS_FIELDS);
const EXAM_FINDINGS = defineFindings({ examFindings: { ...NOTES, isVisible: isExamShown } });
const OPTIONAL_EXAM_SECTION = defineSection('physicalExam', [
  ...defineFindings({ hasFullExam: { type: 'boolean' } }),
  ...EXAM_SYSTEM_FIELDS,
  ...EXAM_FINDINGS,
]);
const FOLLOW_UP_FIELDS = defineFindings({
  labsOrdered: TEXT,
  nextVisitOn: { type: 'date', allowsFuture: true },
});
const PLAN_SECTION = defineSection('plan', [
  ...FOLLOW_UP_FIELDS,
  ...defineFindings({ topicsDiscussed: NOTES }),
]);
const FEEDING_AND_SLEEP_FIELDS = defineFindings({
  feeding: {
    type: 'choice',
    options: ['breast', 'formula', 'both', 'notApplicable'],
    optionsKey: 'history.feedingOptions',
  },
  feedsPerDay: DAILY_COUNT,
  feedingNotes: TEXT,
  sleepHours: { type: 'number', min: 0, max: 24, measure: defineFixedMeasure('h', 1) },
  sleepNotes: TEXT,
});
const INFANT_MEASUREMENT_SECTIONS = [
  defineSection(
    'growth',
    defineFindings({
      weightG: { type: 'babyWeight', min: 200, max: 25_000 },
      lengthCm: { type: 'number', min: 20, max: 230, measure: LENGTH },
      headCm: { type: 'number', min: 15, max: 60, measure: LENGTH },
    }),
  ),
  defineSection(
    'vitals',
    omitFields(VITALS_FIELDS, 'vitals.bpSys', 'vitals.bpDia', 'vitals.weightKg'),
  ),
];

function listPrimarySections(measurements: FormSection[], examFields: Field[]): FormSection[] {
  return [
    DATE_SECTION,
    defineSection(
      'complaint',
      defineFindings({ complaint: { ...TEXT, width: 'full' }, illnessHistory: NOTES }),
    ),
    ...measurements,
    defineSection('physicalExam', [...examFields, ...EXAM_FINDINGS]),
    defineSection('assessmentAndPlan', [
      ...defineFindings({ assessment: NOTES, plan: NOTES }),
      ...FOLLOW_UP_FIELDS,
    ]),
  ];
}

export const VISIT_SECTIONS: Record<Visit['kind'], FormSection[]> = {
  prenatal: [
    DATE_SECTION,
    VITALS_SECTION,
    defineSection(
      'baby',
      defineFindings({
        fundalHeightCm: { type: 'number', min: 5, max: 60, measure: CENTIMETERS },
        fhr: FETAL_HEART_RATE,
        isFhrNotHeard: { type: 'boolean' },
        presentation: defineChoice('cephalic', 'breech', 'transverse'),
        fetalMovement: defineChoice('active', 'reduced', 'notYetFelt'),
      }),
    ),
    defineSection(
      'exam',
      defineFindings({
        edema: defineChoice('none', 'mild', 'moderate', 'severe'),
        urineProtein: DIPSTICK,
        urineGlucose: DIPSTICK,
        warningSymptoms: { type: 'multiChoice', options: WARNING_SYMPTOMS },
        notes: NOTES,
      }),
    ),
    OPTIONAL_EXAM_SECTION,
    PLAN_SECTION,
  ],
  postpartumMother: [
    DATE_SECTION,
    VITALS_SECTION,
    defineSection(
      'recovery',
      defineFindings({
        fundus: defineChoice('firm', 'boggy', 'notPalpable'),
        lochia: defineChoice('none', 'scant', 'moderate', 'heavy', 'foul'),
        perineum: defineChoice('intact', 'healing', 'swollen', 'infected', 'separated'),
        breasts: defineChoice('soft', 'full', 'engorged', 'soreNipples', 'inflamed'),
        warningSymptoms: { type: 'multiChoice', options: POSTPARTUM_WARNING_SYMPTOMS },
        notes: NOTES,
      }),
    ),
    defineSection('feedingAndSleep', FEEDING_AND_SLEEP_FIELDS),
    defineSection(
      'intakeAndOutput',
      defineFindings({
        intake: defineChoice('good', 'fair', 'poor'),
        bladder: defineChoice('normal', 'painful', 'leaking', 'retention'),
        bowels: defineChoice('normal', 'constipated', 'notYet', 'leaking'),
      }),
    ),
    defineSection('emotionalHealth', [
      ...defineFindings({ emotionalNotes: NOTES }),
      ...EPDS_FIELDS,
    ]),
    OPTIONAL_EXAM_SECTION,
    PLAN_SECTION,
  ],
  postpartumInfant: [
    DATE_SECTION,
    ...INFANT_MEASUREMENT_SECTIONS,
    defineSection('feedingAndSleep', FEEDING_AND_SLEEP_FIELDS),
    defineSection(
      'intakeAndOutput',
      defineFindings({
        supplementMl: {
          type: 'number',
          min: 0,
          max: 2000,
          isInteger: true,
          measure: defineFixedMeasure('mL'),
        },
        wetDiapers: DAILY_COUNT,
        soiledDiapers: DAILY_COUNT,
      }),
    ),
    defineSection(
      'exam',
      defineFindings({
        jaundice: defineChoice('none', 'face', 'chest', 'abdomen', 'limbs'),
        cord: defineChoice('drying', 'moist', 'detached', 'inflamed'),
        temperament: defineChoice('content', 'fussy', 'sleepy', 'lethargic'),
        breathingSigns: { type: 'multiChoice', options: ['apnea', 'gasping', 'grunting'] },
        notes: NOTES,
      }),
    ),
    PLAN_SECTION,
  ],
  primary: listPrimarySections([VITALS_SECTION], EXAM_SYSTEM_FIELDS),
};

export const INFANT_PRIMARY_SECTIONS = listPrimarySections(
  INFANT_MEASUREMENT_SECTIONS,
  omitFields(EXAM_SYSTEM_FIELDS, 'exam.thyroid', 'exam.breasts', 'exam.pelvic'),
);
