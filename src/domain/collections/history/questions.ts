import { countMonthsBetween, type CalendarDate } from '../../dates';
import {
  defineFields,
  listFields,
  type FieldOptions,
  type FormSection,
  type RecordRule,
} from '../../fields/definition';
import { flattenDocument } from '../../paths';
import type { Client } from '../../records';

export type HistorySubject = Pick<Client, 'type' | 'sex' | 'dob'>;
type Audience = 'everyone' | 'infant' | 'adult' | 'female' | 'pregnant';

export interface HistorySection extends FormSection {
  key: string;
  titleKey: string;
  audience: Audience;
}

const INFANT_UNTIL_MONTHS = 24;
const ADULT_QUESTIONS_FROM_MONTHS = 12 * 12;
const TEXT = { type: 'text' } as const;
const NOTES = { type: 'multiline' } as const;
const ANSWER = {
  type: 'choice',
  options: ['yes', 'no', 'unsure'],
  optionsKey: 'history.answerOptions',
} as const;
const SUBSTANCE_USE = {
  type: 'choice',
  options: ['never', 'past', 'current'],
  optionsKey: 'history.substanceUseOptions',
} as const;

/** "None" is an option of its own, because an empty selection means "not answered". */
export function defineChecklist(...options: string[]): FieldOptions {
  return { type: 'multiChoice', options: ['none', ...options], optionsKey: 'history.terms' };
}

/** Refuses a checklist in which "None" is selected together with another option. */
export const checkChecklists: RecordRule = values =>
  Object.fromEntries(
    Object.entries(values)
      .filter(([, value]) => Array.isArray(value) && value.length > 1 && value.includes('none'))
      .map(([path]) => [path, { messageKey: 'history.noneContradiction' }]),
  );

function defineSection(
  key: string,
  audience: Audience,
  questions: Record<string, FieldOptions>,
): HistorySection {
  const options = Object.entries(questions).map(([name, field]) => [`answers.${name}`, field]);
  return {
    key,
    audience,
    titleKey: `history.sections.${key}`,
    fields: defineFields('history.questions', Object.fromEntries(options)),
  };
}

const HISTORY_SECTIONS: readonly HistorySection[] = [
  defineSection('contacts', 'everyone', {
    primaryCareProvider: { type: 'name' },
    preferredHospital: { type: 'name' },
    preferredLanguage: { type: 'name' },
  }),
  defineSection('conception', 'pregnant', {
    reportedLmp: { type: 'date' },
    lmpCertainty: { type: 'choice', options: ['certain', 'approximate', 'unknown'] },
    conceptionMethod: {
      type: 'choice',
      options: ['unassisted', 'medication', 'insemination', 'ivf'],
    },
  }),
  defineSection('infancy', 'infant', {
    birthWeightG: { type: 'babyWeight', min: 200, max: 8000 },
    birthHistory: NOTES,
    infantFeeding: {
      type: 'choice',
      options: ['breast', 'formula', 'both'],
      optionsKey: 'history.feedingOptions',
    },
  }),
  defineSection('symptoms', 'adult', {
    currentSymptoms: defineChecklist(
      'nausea',
      'fatigue',
      'headache',
      'dizziness',
      'heartburn',
      'constipation',
      'urinary',
      'pain',
      'swelling',
      'bleeding',
      'fever',
    ),
    symptomNotes: NOTES,
  }),
  defineSection('gynecologic', 'female', {
    menarcheAge: { type: 'number', min: 6, max: 25, isInteger: true, width: 'wide' },
    cycleLengthDays: { type: 'number', min: 10, max: 180, isInteger: true, width: 'wide' },
    cycleRegularity: { type: 'choice', options: ['regular', 'irregular', 'absent'] },
    contraception: TEXT,
    lastPapYear: { type: 'number', min: 1940, max: 2200, isInteger: true, width: 'wide' },
    gynecologicConditions: defineChecklist(
      'abnormalPap',
      'cervicalProcedure',
      'uterineSurgery',
      'fibroids',
      'endometriosis',
      'pcos',
      'infertility',
      'breastSurgery',
    ),
    gynecologicNotes: NOTES,
  }),
  defineSection('medical', 'everyone', {
    medicalConditions: defineChecklist(
      'hypertension',
      'diabetes',
      'heartDisease',
      'clottingDisorder',
      'bleedingDisorder',
      'seizures',
      'kidneyDisease',
      'thyroidDisease',
      'asthma',
      'anemia',
      'autoimmuneDisease',
      'migraines',
      'cancer',
    ),
    medicalNotes: NOTES,
    surgeries: NOTES,
    hadTransfusion: ANSWER,
    acceptsTransfusion: ANSWER,
  }),
  defineSection('infections', 'everyone', {
    infections: defineChecklist(
      'chickenpox',
      'herpes',
      'hepatitisB',
      'hepatitisC',
      'hiv',
      'syphilis',
      'chlamydiaOrGonorrhea',
      'tuberculosis',
      'urinaryInfections',
    ),
    vaccines: defineChecklist(
      'tdap',
      'influenza',
      'covid',
      'mmr',
      'varicella',
      'hepatitisB',
      'rsv',
    ),
    infectionNotes: NOTES,
  }),
  defineSection('family', 'everyone', {
    familyConditions: defineChecklist(
      'hypertension',
      'diabetes',
      'heartDisease',
      'clots',
      'cancer',
      'preeclampsia',
      'twins',
    ),
    geneticConditions: defineChecklist(
      'downSyndrome',
      'cysticFibrosis',
      'sickleCell',
      'thalassemia',
      'taySachs',
      'neuralTubeDefect',
      'heartDefect',
      'hearingLoss',
    ),
    familyNotes: NOTES,
  }),
  defineSection('mentalHealth', 'adult', {
    mentalHealthConditions: defineChecklist(
      'depression',
      'anxiety',
      'postpartumDepression',
      'bipolar',
      'ptsd',
      'eatingDisorder',
    ),
    mentalHealthNotes: NOTES,
  }),
  defineSection('substances', 'adult', {
    tobaccoUse: SUBSTANCE_USE,
    alcoholUse: SUBSTANCE_USE,
    cannabisUse: SUBSTANCE_USE,
    otherDrugUse: SUBSTANCE_USE,
    substanceNotes: NOTES,
  }),
  defineSection('lifestyle', 'adult', {
    diet: TEXT,
    activity: TEXT,
    occupation: TEXT,
    workExposures: TEXT,
  }),
  defineSection('support', 'adult', {
    partnerName: { type: 'name' },
    partnerPhone: { type: 'phone' },
    household: TEXT,
    supportPeople: TEXT,
    supportNeeds: defineChecklist('food', 'housing', 'transport', 'childcare', 'interpreter'),
  }),
  defineSection('wishes', 'pregnant', {
    birthWishes: NOTES,
    feedingPlan: {
      type: 'choice',
      options: ['breast', 'formula', 'both', 'undecided'],
      optionsKey: 'history.feedingOptions',
    },
    pediatrician: { type: 'name' },
  }),
];

export const HISTORY_QUESTION_FIELDS = listFields(HISTORY_SECTIONS);

/** Without a birth date, the type of care decides. */
export function isInfant(client: HistorySubject, today: CalendarDate): boolean {
  return client.dob
    ? countMonthsBetween(client.dob, today) < INFANT_UNTIL_MONTHS
    : client.type === 'newborn';
}

export function isAdult(client: HistorySubject, today: CalendarDate): boolean {
  if (client.type === 'prenatal') {
    return true;
  }
  return client.dob
    ? countMonthsBetween(client.dob, today) >= ADULT_QUESTIONS_FROM_MONTHS
    : client.type !== 'newborn';
}

/** Whether the gynecologic questions and prior pregnancies apply. */
export function canBePregnant(client: HistorySubject, today: CalendarDate): boolean {
  return client.type === 'prenatal' || (client.sex !== 'male' && isAdult(client, today));
}

/** The sections that apply to the client's type, sex and age, in the order of asking. */
export function listHistorySections(client: HistorySubject, today: CalendarDate): HistorySection[] {
  const isAsked: Record<Audience, boolean> = {
    everyone: true,
    infant: isInfant(client, today),
    adult: isAdult(client, today),
    female: canBePregnant(client, today),
    pregnant: client.type === 'prenatal',
  };
  return HISTORY_SECTIONS.filter(section => isAsked[section.audience]);
}

/** Also keeps the sections that hold answers but no longer apply, such as after a change of type. */
export function listChartSections(
  client: HistorySubject,
  history: object | undefined,
  today: CalendarDate,
): HistorySection[] {
  const asked = listHistorySections(client, today);
  const values = flattenDocument(history ?? {});
  return HISTORY_SECTIONS.filter(
    section => asked.includes(section) || section.fields.some(({ path }) => values[path] != null),
  );
}
