import { defineFields } from '../../fields/definition';
import { FILE_REFERENCE } from '../../files';
import { ADMIN_ROLES, STAFF_ROLES } from '../../roles';
import { CLIENT_TYPES } from '../clients';
import { defineCollection, type CollectionDefinition } from '../definition';

const ORDER_DIGIT_COUNT = 7;
const FILE_FIELDS = defineFields('template.fields', { fileId: FILE_REFERENCE });

export const TEMPLATE_SETTINGS_FIELDS = defineFields('template.fields', {
  name: { type: 'text', isRequired: true, width: 'full' },
  purpose: { type: 'choice', options: ['intake', 'onRequest'], isRequired: true },
  clientTypes: {
    type: 'multiChoice',
    options: CLIENT_TYPES,
    optionsKey: 'client.fields.typeOptions',
    isRequired: true,
    isVisible: values => values.purpose === 'intake',
  },
  active: { type: 'boolean' },
});

const DOCUMENT_TEMPLATES = defineCollection({
  name: 'documentTemplates',
  labelKey: 'template.name',
  writerRoles: ADMIN_ROLES,
  fields: [
    ...TEMPLATE_SETTINGS_FIELDS,
    ...FILE_FIELDS,
    ...defineFields('template.fields', {
      order: { type: 'number', min: 0, max: 1_000_000, isInteger: true },
    }),
  ],
  getIndexValues: template => ({
    status: template.active ? 'active' : 'inactive',
    sortKey: String(template.order).padStart(ORDER_DIGIT_COUNT, '0'),
  }),
});

const DOCUMENT_REQUESTS = defineCollection({
  name: 'documentRequests',
  labelKey: 'documentRequest.name',
  writerRoles: STAFF_ROLES,
  fields: defineFields('documentRequest.fields', {
    templateId: { type: 'reference', collection: 'documentTemplates' },
  }),
  getIndexValues: request => ({ clientId: request.clientId, parentId: request.templateId }),
});

export const SIGNED_DOCUMENT_FIELDS = defineFields('signedDocument.fields', {
  name: { type: 'text' },
  outcome: { type: 'choice', options: ['signed', 'declined', 'paper'] },
  source: { type: 'choice', options: ['kiosk', 'portal', 'staff'] },
  signerName: { type: 'name' },
  completedAt: { type: 'dateTime', isRequired: true },
  sha256: { type: 'text' },
  note: { type: 'multiline' },
});

/** What staff enter for a document that was declined or signed on paper. */
export const OUTCOME_FIELDS = SIGNED_DOCUMENT_FIELDS.filter(({ path }) =>
  ['completedAt', 'note'].includes(path),
);

const SIGNED_DOCUMENTS = defineCollection({
  name: 'signedDocuments',
  labelKey: 'signedDocument.name',
  writerRoles: STAFF_ROLES,
  isDeletable: false,
  fields: [...SIGNED_DOCUMENT_FIELDS, ...FILE_FIELDS],
  getIndexValues: document => ({
    clientId: document.clientId,
    parentId: document.episodeId,
    status: document.outcome,
    sortKey: document.completedAt,
  }),
});

export const PAPERWORK_COLLECTIONS: readonly CollectionDefinition[] = [
  DOCUMENT_TEMPLATES,
  DOCUMENT_REQUESTS,
  SIGNED_DOCUMENTS,
];
