import {
  defineFields,
  listFields,
  type FormSection,
  type RecordRule,
} from '../../fields/definition';
import { CLINICAL_ROLES } from '../../roles';
import { defineCollection } from '../definition';

export const MATERNAL_COMPLICATIONS = {
  type: 'multiChoice',
  optionsKey: 'postpartumRecord.fields.complicationsOptions',
  options: [
    'none',
    'hemorrhage',
    'retainedPlacenta',
    'shoulderDystocia',
    'severeTear',
    'hypertension',
    'infection',
    'urinaryRetention',
    'transfusion',
    'other',
  ],
} as const;

/** Refuses "none" beside another option of the `multiChoice` at `path`. */
export function createExclusiveNoneRule(path: string): RecordRule {
  return values => {
    const selection = (values[path] ?? []) as string[];
    return selection.includes('none') && selection.length > 1
      ? { [path]: { messageKey: 'labor.noneContradiction' } }
      : {};
  };
}

export const LABOR_DETAIL_FIELDS = defineFields('labor.fields', {
  birthplace: { type: 'choice', options: ['home', 'birthCenter', 'hospital', 'enRoute', 'other'] },
  birthAddress: { type: 'text', width: 'full' },
  attendantId: { type: 'reference', collection: 'users' },
  othersPresent: { type: 'text', width: 'full' },
  notes: { type: 'multiline' },
});

/** The indexed status is `active` exactly while the client is in labor. */
export const LABORS = defineCollection({
  name: 'labors',
  labelKey: 'labor.name',
  writerRoles: CLINICAL_ROLES,
  isSignable: true,
  fields: [
    ...defineFields('labor.fields', {
      status: { type: 'choice', options: ['active', 'stopped', 'born', 'transferred'] },
    }),
    ...LABOR_DETAIL_FIELDS,
  ],
  getIndexValues: labor => ({
    clientId: labor.clientId,
    parentId: labor.episodeId,
    status: labor.status ?? 'active',
  }),
});

const LABELS = 'postpartumRecord.fields';

export const POSTPARTUM_RECORD_SECTIONS: FormSection[] = [
  {
    titleKey: 'postpartumRecord.sections.thirdStage',
    fields: defineFields(LABELS, {
      thirdStageManagement: { type: 'choice', options: ['physiologic', 'active'] },
      placentaDelivery: { type: 'choice', options: ['spontaneous', 'cordTraction', 'manual'] },
      placentaCondition: { type: 'choice', options: ['complete', 'incomplete', 'uncertain'] },
      cordVessels: { type: 'choice', options: ['three', 'two'] },
    }),
  },
  {
    titleKey: 'postpartumRecord.sections.perineum',
    fields: defineFields(LABELS, {
      perineum: {
        type: 'choice',
        options: ['intact', 'first', 'second', 'thirdA', 'thirdB', 'thirdC', 'fourth'],
      },
      episiotomy: { type: 'choice', options: ['none', 'midline', 'mediolateral'] },
      otherTearSites: {
        type: 'multiChoice',
        options: ['labial', 'vaginal', 'periurethral', 'cervical'],
      },
      repair: { type: 'choice', options: ['notNeeded', 'sutured', 'declined', 'referred'] },
      repairNotes: { type: 'text', width: 'full' },
    }),
  },
  {
    titleKey: 'postpartumRecord.sections.complications',
    fields: defineFields(LABELS, {
      complications: MATERNAL_COMPLICATIONS,
      notes: { type: 'multiline' },
    }),
  },
];

export const POSTPARTUM_RECORDS = defineCollection({
  name: 'postpartumRecords',
  labelKey: 'postpartumRecord.name',
  writerRoles: CLINICAL_ROLES,
  isSignable: true,
  rules: [createExclusiveNoneRule('complications')],
  fields: listFields(POSTPARTUM_RECORD_SECTIONS),
  getIndexValues: record => ({
    clientId: record.clientId,
    parentId: record.laborId,
    status: record.signedOff ? 'signed' : 'draft',
  }),
});
