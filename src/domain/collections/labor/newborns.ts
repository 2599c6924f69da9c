import {
  defineFields,
  listFields,
  type Field,
  type FieldOptions,
  type FormSection,
  type RecordRule,
} from '../../fields/definition';
import { APGAR_MINUTES, APGAR_SIGNS, type ApgarMinute } from '../../labor/apgar';
import type { PathValues } from '../../paths';
import { CLINICAL_ROLES } from '../../roles';
import { LENGTH, PERCENT } from '../../units';
import { defineCollection } from '../definition';
import { createExclusiveNoneRule } from './labors';

const LABELS = 'newborn.fields';

export const BIRTH_MODE = {
  type: 'choice',
  optionsKey: 'newborn.fields.birthModeOptions',
  options: ['vaginal', 'water', 'vaginalBreech', 'vacuum', 'forceps', 'cesarean'],
} as const;

export const NEWBORN_BIRTH_SECTION: FormSection = {
  fields: defineFields(LABELS, {
    birthAt: { type: 'dateTime', isRequired: true },
    birthTimeReason: { type: 'text', width: 'full' },
    sex: {
      type: 'choice',
      options: ['female', 'male', 'intersex', 'unknown'],
      optionsKey: 'client.fields.sexOptions',
    },
    outcome: { type: 'choice', options: ['live', 'stillbirth', 'neonatalDeath'] },
    birthMode: BIRTH_MODE,
    resuscitation: {
      type: 'multiChoice',
      options: ['none', 'stimulation', 'suction', 'oxygen', 'ventilation', 'compressions'],
    },
    firstName: { type: 'name' },
  }),
};

function defineApgarFields(minute: ApgarMinute): Field[] {
  const subscore = { type: 'number', min: 0, max: 2, isInteger: true } as const;
  return defineFields(`apgar.fields.apgar${minute}`, {
    ...Object.fromEntries(APGAR_SIGNS.map(sign => [`apgar${minute}.${sign}`, subscore])),
    [`apgar${minute}.isNotObserved`]: { type: 'boolean' },
  });
}

const APGAR_SECTIONS: FormSection[] = APGAR_MINUTES.map(minute => ({
  fields: defineApgarFields(minute),
}));

export const NEWBORN_MEASURES_SECTION: FormSection = {
  fields: defineFields(LABELS, {
    weightG: { type: 'babyWeight', min: 100, max: 8000 },
    lengthCm: { type: 'number', min: 15, max: 70, measure: LENGTH },
    headCircumferenceCm: { type: 'number', min: 10, max: 50, measure: LENGTH },
    feeding: { type: 'choice', options: ['breast', 'expressed', 'formula', 'notYet'] },
  }),
};

export const NEWBORN_EXAM_PATHS = [
  'tone',
  'skin',
  'head',
  'eyes',
  'ears',
  'nose',
  'mouth',
  'neck',
  'lungs',
  'heart',
  'abdomen',
  'genitals',
  'anus',
  'spine',
  'hips',
  'limbs',
  'reflexes',
].map(system => `exam.${system}`);

const EXAM_RESULT: FieldOptions = {
  type: 'choice',
  options: ['normal', 'abnormal'],
  optionsKey: 'newborn.examResults',
  width: 'wide',
};

export const NEWBORN_EXAM_SECTION: FormSection = {
  titleKey: 'newborn.sections.exam',
  fields: defineFields('newborn.exam', {
    ...Object.fromEntries(NEWBORN_EXAM_PATHS.map(path => [path, EXAM_RESULT])),
    'exam.findings': { type: 'multiline' },
  }),
};

export const NEWBORN_COMPLICATIONS_SECTION: FormSection = {
  fields: defineFields(LABELS, {
    complications: {
      type: 'multiChoice',
      options: [
        'none',
        'respiratoryDistress',
        'meconiumAspiration',
        'hypothermia',
        'hypoglycemia',
        'jaundice',
        'suspectedInfection',
        'birthInjury',
        'congenitalAnomaly',
        'other',
      ],
    },
    notes: { type: 'multiline' },
  }),
};

export const NEWBORN_SECTIONS: FormSection[] = [
  NEWBORN_BIRTH_SECTION,
  ...APGAR_SECTIONS,
  NEWBORN_MEASURES_SECTION,
  NEWBORN_EXAM_SECTION,
  NEWBORN_COMPLICATIONS_SECTION,
];

/** In the mother's chart. The indexed status is the outcome, and the sort key the birth time. */
export const NEWBORNS = defineCollection({
  name: 'newborns',
  labelKey: 'newborn.name',
  writerRoles: CLINICAL_ROLES,
  isSignable: true,
  atomicGroups: APGAR_SECTIONS.map(section => section.fields.map(field => field.path)),
  rules: [createExclusiveNoneRule('complications'), createExclusiveNoneRule('resuscitation')],
  fields: [
    ...defineFields(LABELS, {
      birthOrder: { type: 'number', min: 1, max: 4, isInteger: true },
      isAttendedElsewhere: { type: 'boolean' },
      childClientId: { type: 'reference', collection: 'clients' },
    }),
    ...listFields(NEWBORN_SECTIONS),
  ],
  getIndexValues: newborn => ({
    clientId: newborn.clientId,
    parentId: newborn.episodeId,
    status: newborn.outcome ?? 'live',
    sortKey: newborn.birthAt,
  }),
});

export const CHECKLIST_ITEMS = [
  'vitaminK',
  'eyeProphylaxis',
  'hepatitisB',
  'bloodSpot',
  'pulseOximetry',
  'hearing',
  'bilirubin',
  'cordBlood',
] as const;
export const PROPHYLAXIS_ITEMS: readonly string[] = ['vitaminK', 'eyeProphylaxis', 'hepatitisB'];

const SATURATION: FieldOptions = {
  type: 'number',
  min: 30,
  max: 100,
  isInteger: true,
  measure: PERCENT,
  isVisible: (values: PathValues) => values.item === 'pulseOximetry',
};

export const CHECKLIST_ITEM_FIELDS = defineFields('checklist.fields', {
  status: { type: 'choice', options: ['done', 'declined', 'referred'], isRequired: true },
  'oximetry.hand': SATURATION,
  'oximetry.foot': SATURATION,
  'oximetry.repeatHand': SATURATION,
  'oximetry.repeatFoot': SATURATION,
  lot: {
    type: 'text',
    isVisible: values => PROPHYLAXIS_ITEMS.includes(String(values.item)),
  },
  at: { type: 'dateTime', isRequired: true },
  notes: { type: 'multiline' },
});

const checkOximetryPairs: RecordRule = values =>
  Object.fromEntries(
    [
      ['oximetry.hand', 'oximetry.foot'],
      ['oximetry.repeatHand', 'oximetry.repeatFoot'],
    ]
      .map(pair => pair.filter(path => values[path] == null))
      .filter(missingPaths => missingPaths.length === 1)
      .map(([path]) => [path, { messageKey: 'checklist.pairRequired' }]),
  );

export const NEWBORN_CHECKLIST_ITEMS = defineCollection({
  name: 'newbornChecklistItems',
  labelKey: 'checklist.name',
  writerRoles: CLINICAL_ROLES,
  rules: [checkOximetryPairs],
  fields: [
    ...defineFields('checklist.fields', { item: { type: 'choice', options: CHECKLIST_ITEMS } }),
    ...CHECKLIST_ITEM_FIELDS,
  ],
  getIndexValues: item => ({
    clientId: item.clientId,
    parentId: item.newbornId,
    status: item.status,
    sortKey: item.at,
  }),
});
