import { defineFields, listFields, type RecordRule } from '../fields/definition';
import { CLINICAL_ROLES } from '../roles';
import { defineCollection } from './definition';
import { VISIT_SECTIONS } from './visitSections';
import { BLOOD_PRESSURE_PATHS, checkBloodPressure } from './vitals';

/** The kinds of visit share many paths; the first definition of each stands. */
const VISIT_FIELDS = listFields(Object.values(VISIT_SECTIONS).flat()).filter(
  (field, index, fields) => fields.findIndex(({ path }) => path === field.path) === index,
);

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
    ...defineFields('visit.fields', {
      kind: { type: 'choice', options: Object.keys(VISIT_SECTIONS) },
    }),
    ...VISIT_FIELDS,
  ],
  getIndexValues: visit => ({
    clientId: visit.clientId,
    parentId: visit.episodeId,
    status: visit.signedOff ? 'signed' : 'draft',
    sortKey: visit.date,
  }),
});
