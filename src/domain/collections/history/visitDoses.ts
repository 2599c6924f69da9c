import { defineFields, type RecordRule } from '../../fields/definition';
import { CLINICAL_ROLES } from '../../roles';
import { defineCollection } from '../definition';

const checkDoseUnit: RecordRule = (values): ReturnType<RecordRule> =>
  values.dose != null && values.unit == null ? { unit: { messageKey: 'validation.required' } } : {};

/** A medication given in a visit. The visit's sign-off locks it. */
export const VISIT_DOSES = defineCollection({
  name: 'visitDoses',
  labelKey: 'visitDose.name',
  writerRoles: CLINICAL_ROLES,
  atomicGroups: [['drug', 'otherDrug', 'dose', 'unit']],
  rules: [checkDoseUnit],
  fields: defineFields('visitDose.fields', {
    drug: {
      type: 'choice',
      options: [
        'rhImmuneGlobulin',
        'tdap',
        'influenza',
        'vitaminK',
        'hepatitisB',
        'lidocaine',
        'other',
      ],
      isRequired: true,
    },
    otherDrug: { type: 'text', isRequired: true, isVisible: values => values.drug === 'other' },
    dose: { type: 'number', min: 0.001, max: 10_000_000 },
    lot: { type: 'text', width: 'narrow' },
    unit: { type: 'choice', options: ['mg', 'mcg', 'g', 'mL', 'units'] },
    route: { type: 'choice', options: ['im', 'iv', 'oral', 'subcutaneous', 'topical'] },
    at: { type: 'dateTime', isRequired: true },
  }),
  getIndexValues: dose => ({ clientId: dose.clientId, parentId: dose.visitId, sortKey: dose.at }),
});
