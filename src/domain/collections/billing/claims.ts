import { defineFields } from '../../fields/definition';
import type { PathValues } from '../../paths';
import { ADMIN_ROLES } from '../../roles';
import { defineCollection } from '../definition';

const LABELS = 'billing.claim.fields';
const isFacilityClaim = (values: PathValues): boolean => values.form === 'ub04';
const HOUR = {
  type: 'number',
  min: 0,
  max: 23,
  isInteger: true,
  isVisible: isFacilityClaim,
} as const;

export const CLAIM_FORMS = ['cms1500', 'ub04'] as const;

export const CLAIM_DRAFT_FIELDS = defineFields(LABELS, {
  form: { type: 'choice', options: CLAIM_FORMS, isRequired: true },
  frequency: { type: 'choice', options: ['original', 'replacement', 'void'] },
  originalClaimNumber: {
    type: 'text',
    isVisible: values => (values.frequency ?? 'original') !== 'original',
  },
  admissionHour: HOUR,
  dischargeHour: HOUR,
  dischargeStatus: { type: 'choice', options: ['home', 'hospital'], isVisible: isFacilityClaim },
  note: { type: 'text', maxLength: 71, width: 'full' },
});

export const CLAIMS = defineCollection({
  name: 'claims',
  labelKey: 'billing.claim.name',
  writerRoles: ADMIN_ROLES,
  serverFields: [
    'status',
    'delivery',
    'content',
    'claimNumber',
    'payerClaimNumber',
    'responseText',
    'isDenied',
    'isReplaced',
    'submittedAt',
  ],
  fields: [
    ...defineFields(LABELS, { claimNumber: { type: 'text' } }),
    ...CLAIM_DRAFT_FIELDS,
    ...defineFields(LABELS, {
      status: { type: 'choice', options: ['draft', 'submitted', 'accepted', 'rejected', 'paid'] },
      delivery: { type: 'choice', options: ['queued', 'retrying', 'held', 'sent', 'manual'] },
      submittedAt: { type: 'dateTime' },
      payerClaimNumber: { type: 'text' },
      isDenied: { type: 'boolean' },
      isReplaced: { type: 'boolean' },
      responseText: { type: 'multiline' },
    }),
  ],
  getIndexValues: claim => ({
    clientId: claim.clientId,
    parentId: claim.replacesClaimId,
    status: claim.isReplaced ? 'replaced' : (claim.status ?? 'draft'),
  }),
});
