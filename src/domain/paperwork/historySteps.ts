import { CLIENTS } from '../collections/clients';
import { ALLERGY_FIELDS, MEDICATION_FIELDS } from '../collections/history/healthHistories';
import {
  PRIOR_PREGNANCY_FIELDS,
  PRIOR_PREGNANCY_RULES,
} from '../collections/history/priorPregnancies';
import { canBePregnant, listHistorySections } from '../collections/history/questions';
import type { CalendarDate } from '../dates';
import type { Field, FormSection, RecordRule } from '../fields/definition';
import { buildDocument, type PathValues } from '../paths';
import type { EntryCollection, HistoryUpdate, IntakeClient } from './intake';

export interface HistoryStep {
  key: string;
  sections: FormSection[];
  lists: EntryCollection[];
}

export interface EntryList {
  fields: readonly Field[];
  rules?: readonly RecordRule[];
  /** The path whose value names an entry. */
  titlePath: string;
  /** The client's flag that says that she has no such entry. */
  noneFlag?: 'hasNoKnownAllergies' | 'hasNoPriorPregnancies';
}

export const ENTRY_LISTS: Record<EntryCollection, EntryList> = {
  allergies: { fields: ALLERGY_FIELDS, titlePath: 'substance', noneFlag: 'hasNoKnownAllergies' },
  medications: { fields: MEDICATION_FIELDS, titlePath: 'name' },
  priorPregnancies: {
    fields: PRIOR_PREGNANCY_FIELDS,
    rules: PRIOR_PREGNANCY_RULES,
    titlePath: 'year',
    noneFlag: 'hasNoPriorPregnancies',
  },
};

/** Sections that no other step names are asked in the last one. */
const SECTION_KEYS = {
  about: ['contacts'],
  current: ['conception', 'infancy', 'symptoms', 'gynecologic'],
  medical: ['medical', 'infections'],
  family: ['family'],
  wellbeing: ['mentalHealth', 'substances'],
};

function buildDetailSection(key: string, names: readonly string[]): FormSection {
  return {
    titleKey: `intake.sections.${key}`,
    fields: CLIENTS.fields.filter(field => names.includes(field.path.split('.')[0])),
  };
}

/** The steps that apply to the client's type, sex and age. */
export function listHistorySteps(client: IntakeClient, today: CalendarDate): HistoryStep[] {
  const sections = listHistorySections(client, today);
  const assignedKeys = Object.values(SECTION_KEYS).flat();
  const buildStep = (key: keyof typeof SECTION_KEYS, leading: FormSection[] = []): HistoryStep => ({
    key,
    sections: [...leading, ...sections.filter(section => SECTION_KEYS[key].includes(section.key))],
    lists: [],
  });
  const steps: HistoryStep[] = [
    buildStep('about', [
      buildDetailSection('identity', ['preferredName', 'pronouns', ...(client.dob ? [] : ['dob'])]),
      buildDetailSection('contact', ['phone', 'address']),
      buildDetailSection('emergency', ['emergencyContactName', 'emergencyContactPhone']),
    ]),
    buildStep('current'),
    {
      key: 'pregnancies',
      sections: [],
      lists: canBePregnant(client, today) ? ['priorPregnancies'] : [],
    },
    buildStep('medical'),
    { key: 'medicines', sections: [], lists: ['allergies', 'medications'] },
    buildStep('family'),
    buildStep('wellbeing'),
    {
      key: 'life',
      sections: sections.filter(section => !assignedKeys.includes(section.key)),
      lists: [],
    },
  ];
  return steps.filter(step => step.sections.length + step.lists.length > 0);
}

/** Splits a step's values into those of the history and those of the client record. */
export function buildHistoryUpdate(values: PathValues): HistoryUpdate {
  const { answers, ...details } = buildDocument(values);
  return {
    answers: answers as HistoryUpdate['answers'],
    details: Object.keys(details).length > 0 ? details : undefined,
  };
}
