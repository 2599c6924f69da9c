import { createFormatRule } from '../../billing/codes';
import { defineFields, type RecordRule } from '../../fields/definition';
import type { PathValues } from '../../paths';
import { ADMIN_ROLES } from '../../roles';
import { normalizeText } from '../../search';
import { ADDRESS_FIELDS } from '../address';
import { defineCollection } from '../definition';

export const MAX_AMOUNT_CENTS = 99_999_999;
export const AMOUNT = { type: 'money', min: 0, max: MAX_AMOUNT_CENTS, isRequired: true } as const;
export const SHORT_CODE = { type: 'text', width: 'narrow' } as const;
const SERVICE_KINDS = [
  'prenatal',
  'labor',
  'birth',
  'postpartumMother',
  'newborn',
  'postpartumInfant',
  'primary',
] as const;
export const SERVICE_KIND_OPTIONS = { options: SERVICE_KINDS, optionsKey: 'billing.serviceKinds' };
export const checkServiceCodes = createFormatRule({
  code: 'procedure',
  modifiers: 'modifier',
  revenueCode: 'revenueCode',
});

export const PRACTICE_IDENTIFIER_FIELDS = [
  ...defineFields('billing.profile.fields', {
    legalName: { type: 'name' },
    phone: { type: 'phone' },
    taxId: { type: 'text' },
    npi: { type: 'text' },
    taxonomy: { type: 'text' },
    facilityNpi: { type: 'text' },
  }),
  ...ADDRESS_FIELDS,
];

export const INTERCHANGE_FIELDS = defineFields('billing.profile.fields', {
  receiverName: { type: 'name' },
  receiverId: { type: 'text' },
  senderId: { type: 'text' },
  fileNamePattern: { type: 'text' },
  isTestMode: { type: 'boolean' },
});

export const BILLING_PROFILES = defineCollection({
  name: 'billingProfiles',
  labelKey: 'billing.profile.name',
  writerRoles: ADMIN_ROLES,
  isDeletable: false,
  fields: [...PRACTICE_IDENTIFIER_FIELDS, ...INTERCHANGE_FIELDS],
  rules: [
    createFormatRule({
      phone: 'phone',
      taxId: 'taxId',
      npi: 'npi',
      facilityNpi: 'npi',
      taxonomy: 'taxonomy',
      'address.state': 'state',
      'address.postalCode': 'zip9',
      senderId: 'interchangeId',
      receiverId: 'interchangeId',
      fileNamePattern: 'fileNamePattern',
    }),
  ],
  getIndexValues: () => ({}),
});

export const BILLING_PROVIDERS = defineCollection({
  name: 'billingProviders',
  labelKey: 'billing.provider.name',
  writerRoles: ADMIN_ROLES,
  fields: defineFields('billing.provider.fields', {
    firstName: { type: 'name' },
    lastName: { type: 'name' },
    npi: { type: 'text' },
    taxonomy: { type: 'text' },
  }),
  rules: [createFormatRule({ npi: 'npi', taxonomy: 'taxonomy' })],
  getIndexValues: () => ({}),
});

export const PAYERS = defineCollection({
  name: 'payers',
  labelKey: 'billing.payer.name',
  writerRoles: ADMIN_ROLES,
  fields: [
    ...defineFields('billing.payer.fields', {
      name: { type: 'name', isRequired: true },
      payerCode: { type: 'text' },
      planType: {
        type: 'choice',
        options: ['commercial', 'medicaid', 'medicare', 'tricare', 'champva'],
      },
      requiresModifierTh: { type: 'boolean' },
    }),
    ...ADDRESS_FIELDS,
    ...defineFields('billing.payer.fields', { otherNames: { type: 'multiline' } }),
  ],
  rules: [createFormatRule({ payerCode: 'identifier' })],
  getIndexValues: payer => ({ sortKey: normalizeText(payer.name) }),
});

const isPackage = (values: PathValues): boolean => values.kind === 'package';
const isService = (values: PathValues): boolean => !isPackage(values);

const checkEffectiveDates: RecordRule = ({ effectiveFrom, effectiveTo }): ReturnType<RecordRule> =>
  effectiveFrom && effectiveTo && String(effectiveTo) < String(effectiveFrom)
    ? { effectiveTo: { messageKey: 'billing.fee.endsBeforeStart' } }
    : {};

export const FEES = defineCollection({
  name: 'fees',
  labelKey: 'billing.fee.name',
  writerRoles: ADMIN_ROLES,
  fields: defineFields('billing.fee.fields', {
    kind: { type: 'choice', options: ['service', 'package'], isRequired: true },
    description: { type: 'text', isRequired: true },
    amountCents: AMOUNT,
    code: SHORT_CODE,
    modifiers: { ...SHORT_CODE, isVisible: isService },
    revenueCode: { ...SHORT_CODE, isVisible: isService },
    effectiveFrom: { type: 'date', allowsFuture: true },
    effectiveTo: { type: 'date', allowsFuture: true },
    defaultFor: { type: 'multiChoice', ...SERVICE_KIND_OPTIONS, isVisible: isService },
    coveredServices: {
      type: 'multiChoice',
      ...SERVICE_KIND_OPTIONS,
      options: SERVICE_KINDS.filter(kind => kind !== 'primary'),
      isVisible: isPackage,
      isRequired: true,
    },
  }),
  rules: [checkServiceCodes, checkEffectiveDates],
  getIndexValues: fee => ({ status: fee.kind, sortKey: normalizeText(fee.description) }),
});
