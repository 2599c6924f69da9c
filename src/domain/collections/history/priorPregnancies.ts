import { toCalendarDate } from '../../dates';
import { INTEGER, defineFields, type Problem, type RecordRule } from '../../fields/definition';
import type { PathValues } from '../../paths';
import { CLINICAL_ROLES } from '../../roles';
import { defineCollection } from '../definition';
import { SOURCE_FIELDS } from './healthHistories';
import { checkChecklists, defineChecklist } from './questions';

export function isBirthOutcome(outcome: unknown): boolean {
  return outcome === 'liveBirth' || outcome === 'stillbirth';
}

function isBirth(values: PathValues): boolean {
  return isBirthOutcome(values.outcome);
}

export const PRIOR_PREGNANCY_FIELDS = defineFields('priorPregnancy.fields', {
  outcome: {
    type: 'choice',
    options: ['liveBirth', 'miscarriage', 'termination', 'stillbirth', 'ectopic', 'molar'],
    isRequired: true,
  },
  year: { ...INTEGER, min: 1940, max: 2200 },
  gestationWeeks: { ...INTEGER, min: 1, max: 45 },
  birthWeightG: { type: 'babyWeight', min: 200, max: 8000, isVisible: isBirth },
  babyCount: { ...INTEGER, min: 1, max: 8, isVisible: isBirth },
  livingCount: { ...INTEGER, min: 0, max: 8, isVisible: values => values.outcome === 'liveBirth' },
  birthMode: {
    type: 'choice',
    options: ['vaginal', 'assisted', 'cesarean', 'vbac'],
    isVisible: isBirth,
  },
  birthplace: {
    type: 'choice',
    options: ['home', 'birthCenter', 'hospital', 'other'],
    isVisible: isBirth,
  },
  complications: defineChecklist(
    'hemorrhage',
    'preeclampsia',
    'gestationalDiabetes',
    'shoulderDystocia',
    'severeTear',
    'retainedPlacenta',
    'growthRestriction',
    'infantGbs',
    'postpartumDepression',
  ),
  notes: { type: 'multiline' },
});

const checkPriorPregnancy: RecordRule = (values, { now, timezone }) => {
  const problems: Record<string, Problem> = {};
  if (Number(values.year) > Number(toCalendarDate(now, timezone).slice(0, 4))) {
    problems.year = { messageKey: 'validation.future' };
  }
  if (
    values.outcome === 'liveBirth' &&
    Number(values.livingCount) > Number(values.babyCount ?? 1)
  ) {
    problems.livingCount = { messageKey: 'priorPregnancy.tooManyLiving' };
  }
  return problems;
};

export const PRIOR_PREGNANCY_RULES = [checkPriorPregnancy, checkChecklists];

export const PRIOR_PREGNANCIES = defineCollection({
  name: 'priorPregnancies',
  labelKey: 'priorPregnancy.name',
  writerRoles: CLINICAL_ROLES,
  rules: PRIOR_PREGNANCY_RULES,
  fields: [...PRIOR_PREGNANCY_FIELDS, ...SOURCE_FIELDS],
  getIndexValues: pregnancy => ({
    clientId: pregnancy.clientId,
    sortKey: String(pregnancy.year ?? ''),
  }),
});
