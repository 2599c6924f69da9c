import { getEpisodeStatus } from '../chart';
import { addDays } from '../dates';
import { TERM_DAYS, calculateEdd, type Dating } from '../dating';
import { defineFields, listFields, type FormSection, type RecordRule } from '../fields/definition';
import type { PathValues } from '../paths';
import { CLINICAL_ROLES } from '../roles';
import { BODY_WEIGHT, LENGTH } from '../units';
import { defineCollection } from './definition';

const LABELS = 'episode.fields';

function isDatedBy(...methods: string[]): (values: PathValues) => boolean {
  return values => methods.includes(String(values.datingMethod));
}

const usesDatingDate = isDatedBy('ultrasound', 'conception', 'ivfDay5', 'ivfDay3');
const usesUltrasound = isDatedBy('ultrasound');

export const DATING_SECTION: FormSection = {
  titleKey: 'episode.sections.dating',
  fields: defineFields(LABELS, {
    datingMethod: {
      type: 'choice',
      options: ['lmp', 'ultrasound', 'conception', 'ivfDay5', 'ivfDay3', 'manual'],
      isRequired: true,
    },
    lmp: { type: 'date' },
    datingDate: { type: 'date', isRequired: true, isVisible: usesDatingDate },
    ultrasoundWeeks: {
      type: 'number',
      min: 4,
      max: 42,
      isInteger: true,
      isRequired: true,
      isVisible: usesUltrasound,
    },
    ultrasoundDays: { type: 'number', min: 0, max: 6, isInteger: true, isVisible: usesUltrasound },
    edd: { type: 'date', allowsFuture: true, isRequired: true, isVisible: isDatedBy('manual') },
    datingReason: { type: 'text', width: 'full' },
  }),
};

export const EPISODE_SECTIONS: FormSection[] = [
  DATING_SECTION,
  {
    titleKey: 'episode.sections.details',
    fields: defineFields(LABELS, {
      plannedBirthplace: { type: 'choice', options: ['home', 'birthCenter', 'hospital'] },
      prepregnancyWeightKg: { type: 'number', min: 20, max: 350, measure: BODY_WEIGHT },
      heightCm: { type: 'number', min: 90, max: 230, measure: LENGTH },
      fetusCount: { type: 'number', min: 1, max: 4, isInteger: true },
      gbsStatus: { type: 'choice', options: ['positive', 'negative', 'declined'] },
      gbsCollectedOn: { type: 'date', isVisible: values => values.gbsStatus != null },
    }),
  },
  {
    titleKey: 'episode.sections.risks',
    fields: defineFields(LABELS, {
      riskFlags: {
        type: 'multiChoice',
        options: [
          'gestationalDiabetes',
          'hypertension',
          'anemia',
          'lowPlacenta',
          'growthConcern',
          'antibodies',
        ],
        optionsKey: 'riskFlags',
      },
      riskNote: { type: 'text', width: 'full', maxLength: 60 },
    }),
  },
];

export const OUTCOME_FIELDS = defineFields(LABELS, {
  outcome: { type: 'choice', options: ['delivered', 'transferred', 'loss', 'leftCare'] },
  outcomeDate: { type: 'date' },
  outcomeNotes: { type: 'multiline' },
});

/** A transfer is not offered: its outcome comes from the transfer record. */
export const OUTCOME_FORM_FIELDS = defineFields(LABELS, {
  outcome: { type: 'choice', options: ['loss', 'leftCare', 'delivered'], isRequired: true },
  outcomeDate: { type: 'date', isRequired: true },
  outcomeNotes: { type: 'multiline' },
});

export function createOutcomeDateRule({ edd }: Dating): RecordRule {
  return ({ outcomeDate }): ReturnType<RecordRule> =>
    edd && typeof outcomeDate === 'string' && outcomeDate < addDays(edd, -TERM_DAYS)
      ? { outcomeDate: { messageKey: 'episode.outcomeBeforePregnancy' } }
      : {};
}

/** Sets the EDD from the dating method and clears the inputs of the other methods. */
export function deriveDatingValues(values: PathValues): PathValues {
  return {
    edd: calculateEdd(values as Dating),
    ...(usesDatingDate(values) ? {} : { datingDate: null }),
    ...(usesUltrasound(values) ? {} : { ultrasoundWeeks: null, ultrasoundDays: null }),
  };
}

/** A due date that is set by hand, or that replaces `previousEdd`, needs a reason. */
export function createDatingReasonRule(previous: PathValues): RecordRule {
  return (values): ReturnType<RecordRule> => {
    const isRevised = previous.edd != null && calculateEdd(values as Dating) !== previous.edd;
    const hasNewReason =
      values.datingReason != null && values.datingReason !== previous.datingReason;
    if (isRevised && !hasNewReason) {
      return { datingReason: { messageKey: 'episode.revisionNeedsReason' } };
    }
    return values.datingMethod === 'manual' && values.datingReason == null
      ? { datingReason: { messageKey: 'episode.manualNeedsReason' } }
      : {};
  };
}

export const EPISODES = defineCollection({
  name: 'episodes',
  labelKey: 'episode.name',
  writerRoles: CLINICAL_ROLES,
  atomicGroups: [
    DATING_SECTION.fields.map(field => field.path),
    ['status', 'outcome', 'outcomeDate'],
  ],
  fields: [
    ...listFields(EPISODE_SECTIONS),
    ...defineFields(LABELS, {
      status: { type: 'choice', options: ['active', 'delivered', 'transferred', 'closed'] },
    }),
    ...OUTCOME_FIELDS,
  ],
  getIndexValues: episode => ({
    clientId: episode.clientId,
    status: getEpisodeStatus(episode),
    sortKey: episode.edd,
  }),
});
