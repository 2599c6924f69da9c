import { defineFields } from '../../fields/definition';
import { CLINICAL_ROLES } from '../../roles';
import { defineCollection } from '../definition';

export const CARE_NOTES = defineCollection({
  name: 'careNotes',
  labelKey: 'careNote.name',
  writerRoles: CLINICAL_ROLES,
  isSignable: true,
  fields: defineFields('careNote.fields', {
    kind: { type: 'choice', options: ['phoneCall', 'consultation', 'other'], isRequired: true },
    at: { type: 'dateTime', isRequired: true },
    contactName: { type: 'name' },
    text: { type: 'multiline', isRequired: true },
    plan: { type: 'multiline' },
  }),
  getIndexValues: note => ({
    clientId: note.clientId,
    parentId: note.episodeId,
    status: note.signedOff ? 'signed' : 'draft',
    sortKey: note.at,
  }),
});
