import { createFormatRule } from '../../billing/codes';
import { defineFields, type Field, type FormSection } from '../../fields/definition';
import type { PathValues } from '../../paths';
import { ADMIN_ROLES, STAFF_ROLES } from '../../roles';
import { ADDRESS_FIELDS } from '../address';
import { defineCollection } from '../definition';
import { AMOUNT, SERVICE_KIND_OPTIONS, SHORT_CODE, checkServiceCodes } from './setup';

const PARTY = {
  type: 'choice',
  options: ['client', 'insurer'],
  optionsKey: 'billing.parties',
  isRequired: true,
} as const;
export const VOID_FIELDS = defineFields('billing.void.fields', {
  voidedAt: { type: 'dateTime' },
  voidReason: { type: 'text', isRequired: true, width: 'full' },
});

const hasOtherSubscriber = (values: PathValues): boolean =>
  (values.relationship ?? 'self') !== 'self';

export const COVERAGES = defineCollection({
  name: 'coverages',
  labelKey: 'billing.coverage.name',
  writerRoles: STAFF_ROLES,
  fields: [
    ...defineFields('billing.coverage.fields', {
      groupNumber: { type: 'text' },
      authorizationNumber: { type: 'text' },
      relationship: {
        type: 'choice',
        options: ['self', 'spouse', 'child', 'other'],
        isRequired: true,
        width: 'full',
      },
      subscriberFirstName: { type: 'name', isVisible: hasOtherSubscriber },
      subscriberLastName: { type: 'name', isVisible: hasOtherSubscriber },
      subscriberDob: { type: 'date', isVisible: hasOtherSubscriber },
      subscriberSex: {
        type: 'choice',
        options: ['female', 'male', 'intersex', 'unknown'],
        optionsKey: 'client.fields.sexOptions',
        isVisible: hasOtherSubscriber,
      },
    }),
    ...ADDRESS_FIELDS.map(field => ({ ...field, isVisible: hasOtherSubscriber })),
  ],
  rules: [createFormatRule({ 'address.state': 'state', 'address.postalCode': 'zip' })],
  getIndexValues: coverage => ({ clientId: coverage.clientId }),
});

export const CHARGES = defineCollection({
  name: 'charges',
  labelKey: 'billing.charge.name',
  writerRoles: ADMIN_ROLES,
  isDeletable: false,
  fields: [
    ...defineFields('billing.charge.fields', {
      serviceDate: { type: 'date', isRequired: true },
      description: { type: 'text', isRequired: true },
      code: SHORT_CODE,
      modifiers: SHORT_CODE,
      revenueCode: SHORT_CODE,
      units: { type: 'number', min: 1, max: 999, isInteger: true, isRequired: true },
      amountCents: AMOUNT,
      party: PARTY,
      placeOfService: { type: 'choice', options: ['11', '12', '25', '21', '10'] },
      providerId: { type: 'reference', collection: 'users' },
      // Any well-formed code is accepted, and is its own label.
      diagnosisCodes: { type: 'multiChoice', options: [], optionLabels: {} },
      serviceKind: { type: 'choice', ...SERVICE_KIND_OPTIONS },
      coveredServices: {
        type: 'multiChoice',
        ...SERVICE_KIND_OPTIONS,
        isVisible: values => values.coveredServices != null,
      },
    }),
    ...VOID_FIELDS,
  ],
  rules: [checkServiceCodes],
  getIndexValues: charge => ({
    clientId: charge.clientId,
    parentId: charge.visitId ?? charge.laborId ?? charge.newbornId ?? charge.episodeId,
    status: charge.voidedAt ? 'voided' : (charge.serviceKind ?? 'other'),
    sortKey: charge.serviceDate,
  }),
});

function pickChargeFields(...paths: string[]): Field[] {
  return CHARGES.fields.filter(field => paths.includes(field.path));
}

/** The charge form. Its diagnoses are edited with a picker, apart from the other sections. */
export function buildChargeSections(providers: readonly { id: string; name: string }[]): {
  sections: FormSection[];
  diagnosisSection: FormSection;
} {
  const providerFields = defineFields('billing.charge.fields', {
    providerId: {
      type: 'choice',
      options: providers.map(provider => provider.id),
      optionLabels: Object.fromEntries(providers.map(({ id, name }) => [id, name])),
    },
  });
  const sections = [
    {
      fields: pickChargeFields(
        'serviceDate',
        'description',
        'code',
        'modifiers',
        'revenueCode',
        'units',
        'amountCents',
        'coveredServices',
      ),
    },
    { fields: [...pickChargeFields('party', 'placeOfService'), ...providerFields] },
  ];
  return { sections, diagnosisSection: { fields: pickChargeFields('diagnosisCodes') } };
}

export const PAYMENT_FIELDS = defineFields('billing.payment.fields', {
  kind: {
    type: 'choice',
    options: ['payment', 'refund', 'adjustment', 'transfer'],
    isRequired: true,
    width: 'full',
  },
  amountCents: { ...AMOUNT, min: 1 },
  party: PARTY,
  method: {
    type: 'choice',
    options: ['cash', 'check', 'card', 'bankTransfer', 'other'],
    isRequired: true,
    isVisible: values => values.kind === 'payment' || values.kind === 'refund',
  },
  at: { type: 'dateTime', isRequired: true },
  reference: { type: 'text' },
  note: { type: 'text' },
});

export const PAYMENTS = defineCollection({
  name: 'payments',
  labelKey: 'billing.payment.name',
  writerRoles: ADMIN_ROLES,
  isDeletable: false,
  fields: [...PAYMENT_FIELDS, ...VOID_FIELDS],
  getIndexValues: payment => ({
    clientId: payment.clientId,
    parentId: payment.claimId,
    status: payment.voidedAt ? 'voided' : 'posted',
    sortKey: payment.at,
  }),
});
