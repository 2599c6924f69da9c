import { defineFields } from '../../fields/definition';
import { FILE_REFERENCE } from '../../files';
import type { RecordOf } from '../../records';
import { STAFF_ROLES } from '../../roles';
import { defineCollection } from '../definition';

export type Attachment = RecordOf<'attachments'>;
export type AttachmentCategory = Attachment['category'];

const CATEGORIES: readonly AttachmentCategory[] = [
  'outsideRecord',
  'ultrasound',
  'photo',
  'insuranceCardFront',
  'insuranceCardBack',
  'other',
];

export const ATTACHMENT_FORM_FIELDS = defineFields('attachment.fields', {
  name: { type: 'text', isRequired: true, maxLength: 200, width: 'full' },
  category: { type: 'choice', options: CATEGORIES, isRequired: true, width: 'full' },
});

export const ATTACHMENTS = defineCollection({
  name: 'attachments',
  labelKey: 'attachment.name',
  writerRoles: STAFF_ROLES,
  fields: [
    ...ATTACHMENT_FORM_FIELDS,
    ...defineFields('attachment.fields', { fileId: FILE_REFERENCE }),
  ],
  getIndexValues: attachment => ({ clientId: attachment.clientId }),
});
