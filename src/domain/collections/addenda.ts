import { defineFields } from '../fields/definition';
import { CLINICAL_ROLES } from '../roles';
import { defineCollection } from './definition';

export const ADDENDA = defineCollection({
  name: 'addenda',
  labelKey: 'addendum.name',
  writerRoles: CLINICAL_ROLES,
  isDeletable: false,
  fields: defineFields('addendum.fields', {
    kind: { type: 'choice', options: ['note', 'correction', 'enteredInError', 'conflict'] },
    text: { type: 'multiline' },
  }),
  getIndexValues: addendum => ({ parentId: addendum.recordId }),
});
