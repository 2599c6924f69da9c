import { defineFields } from '../../fields/definition';
import { ADMIN_ROLES, STAFF_ROLES } from '../../roles';
import { CLIENT_TYPES } from '../clients';
import { defineCollection, type CollectionDefinition } from '../definition';

const ORDER_DIGIT_COUNT = 7;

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
  fields: TEMPLATE_SETTINGS_FIELDS,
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

const SIGNED_DOCUMENTS = defineCollection({
  name: 'signedDocuments',
  labelKey: 'signedDocument.name',
  writerRoles: STAFF_ROLES,
  isDeletable: false,
  fields: defineFields('signedDocument.fields', {
    name: { type: 'text' },
    outcome: { type: 'choice', options: ['signed', 'declined', 'paper'] },
    source: { type: 'choice', options: ['kiosk', 'portal', 'staff'] },
    signerName: { type: 'name' },
    completedAt: { type: 'dateTime' },
    sha256: { type: 'text' },
    note: { type: 'multiline' },
  }),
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
