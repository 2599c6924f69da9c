import {
  defineFields,
  listFields,
  type FormSection,
  type RecordRule,
} from '../../fields/definition';
import { isEarlierMinute } from '../../labor/stages';
import { CLINICAL_ROLES } from '../../roles';
import { defineCollection } from '../definition';
import { MATERNAL_COMPLICATIONS, createExclusiveNoneRule } from './labors';
import { BIRTH_MODE } from './newborns';

const LABELS = 'transfer.fields';

export const TRANSFER_SECTIONS: FormSection[] = [
  {
    fields: defineFields(LABELS, {
      reason: { type: 'text', width: 'full' },
      urgency: { type: 'choice', options: ['nonUrgent', 'urgent', 'emergency'] },
      destination: { type: 'name', width: 'full' },
      transport: { type: 'choice', options: ['car', 'ambulance', 'air'] },
      phase: {
        type: 'choice',
        options: ['antepartum', 'intrapartum', 'postpartum'],
        isRequired: true,
        isVisible: values => values.newbornId == null,
      },
    }),
  },
  {
    titleKey: 'transfer.sections.times',
    fields: defineFields(LABELS, {
      decidedAt: { type: 'dateTime', isRequired: true },
      calledAt: { type: 'dateTime' },
      departedAt: { type: 'dateTime' },
      arrivedAt: { type: 'dateTime' },
    }),
  },
  { fields: defineFields(LABELS, { notes: { type: 'multiline' } }) },
];

export const CANCELLATION_FIELDS = defineFields(LABELS, {
  cancellationReason: { type: 'text', width: 'full', isRequired: true },
});

/** The call can come at any point. */
const checkTransferTimes: RecordRule = (values): ReturnType<RecordRule> => {
  const { decidedAt, departedAt, arrivedAt } = values as Record<string, string | null>;
  if (departedAt && decidedAt && isEarlierMinute(departedAt, decidedAt)) {
    return { departedAt: { messageKey: 'transfer.beforeDecision' } };
  }
  const earliestArrival = departedAt ?? decidedAt;
  return arrivedAt && earliestArrival && isEarlierMinute(arrivedAt, earliestArrival)
    ? { arrivedAt: { messageKey: `transfer.before${departedAt ? 'Departure' : 'Decision'}` } }
    : {};
};

/** The indexed status is the phase, or `cancelled`. */
export const TRANSFERS = defineCollection({
  name: 'transfers',
  labelKey: 'transfer.name',
  writerRoles: CLINICAL_ROLES,
  isSignable: true,
  atomicGroups: [['cancelledAt', 'cancellationReason']],
  rules: [checkTransferTimes],
  fields: [
    ...listFields(TRANSFER_SECTIONS).filter(field => field.path !== 'phase'),
    ...defineFields(LABELS, {
      phase: { type: 'choice', options: ['antepartum', 'intrapartum', 'postpartum', 'newborn'] },
      cancelledAt: { type: 'dateTime' },
    }),
    ...CANCELLATION_FIELDS,
  ],
  getIndexValues: transfer => ({
    clientId: transfer.clientId,
    parentId: transfer.newbornId ?? transfer.episodeId,
    status: transfer.cancelledAt ? 'cancelled' : transfer.phase,
    sortKey: transfer.decidedAt,
  }),
});

const OUTCOME_LABELS = 'hospitalOutcome.fields';

export const HOSPITAL_CARE_SECTION: FormSection = {
  fields: defineFields(OUTCOME_LABELS, { place: { type: 'name' }, attendant: { type: 'name' } }),
};
export const HOSPITAL_BIRTH_SECTION: FormSection = {
  titleKey: 'hospitalOutcome.sections.birth',
  fields: defineFields(OUTCOME_LABELS, {
    birthAt: { type: 'dateTime' },
    birthMode: BIRTH_MODE,
    babyCount: { type: 'number', min: 1, max: 4, isInteger: true },
  }),
};
export const HOSPITAL_COMPLICATIONS_SECTION: FormSection = {
  fields: defineFields(OUTCOME_LABELS, { complications: MATERNAL_COMPLICATIONS }),
};
export const HOSPITAL_DISCHARGE_SECTION: FormSection = {
  fields: defineFields(OUTCOME_LABELS, {
    dischargedOn: { type: 'date' },
    notes: { type: 'multiline' },
  }),
};

export const HOSPITAL_OUTCOMES = defineCollection({
  name: 'hospitalOutcomes',
  labelKey: 'hospitalOutcome.name',
  writerRoles: CLINICAL_ROLES,
  rules: [createExclusiveNoneRule('complications')],
  fields: listFields([
    HOSPITAL_CARE_SECTION,
    HOSPITAL_BIRTH_SECTION,
    HOSPITAL_COMPLICATIONS_SECTION,
    HOSPITAL_DISCHARGE_SECTION,
  ]),
  getIndexValues: outcome => ({ clientId: outcome.clientId, parentId: outcome.transferId }),
});
