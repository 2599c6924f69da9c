import { defineFields, listFields, type FormSection } from '../fields/definition';
import { STAFF_ROLES } from '../roles';
import { buildClientSearchText, normalizeText } from '../search';
import { ADDRESS_FIELDS } from './address';
import { defineCollection } from './definition';

const LABELS = 'client.fields';

export const CLIENT_TYPES = ['prenatal', 'newborn', 'primary'] as const;
export const BLOOD_TYPES = ['O+', 'O-', 'A+', 'A-', 'B+', 'B-', 'AB+', 'AB-'] as const;

export const DEMOGRAPHIC_SECTIONS: FormSection[] = [
  {
    titleKey: 'client.sections.identity',
    fields: defineFields(LABELS, {
      type: { type: 'choice', options: CLIENT_TYPES, isRequired: true },
      firstName: { type: 'name' },
      lastName: { type: 'name', isRequired: true },
      dob: { type: 'date' },
      preferredName: { type: 'name', width: 'narrow' },
      pronouns: { type: 'text', width: 'narrow' },
      sex: { type: 'choice', options: ['female', 'male', 'intersex', 'unknown'] },
    }),
  },
  {
    titleKey: 'client.sections.contact',
    fields: [
      ...defineFields(LABELS, { phone: { type: 'phone' }, email: { type: 'email' } }),
      ...ADDRESS_FIELDS,
    ],
  },
  {
    titleKey: 'client.sections.emergency',
    fields: defineFields(LABELS, {
      emergencyContactName: { type: 'name' },
      emergencyContactPhone: { type: 'phone' },
    }),
  },
];

/** Only clinical staff can write these. */
export const CLIENT_CLINICAL_SECTION: FormSection = {
  titleKey: 'client.sections.clinical',
  fields: defineFields(LABELS, { bloodType: { type: 'choice', options: BLOOD_TYPES } }),
};

export const CLIENT_STATUS_SECTION: FormSection = {
  fields: defineFields(LABELS, { isInactive: { type: 'boolean' } }),
};

export const CLIENTS = defineCollection({
  name: 'clients',
  labelKey: 'client.name',
  writerRoles: STAFF_ROLES,
  serverFields: ['name', 'portalStatus'],
  fields: [
    ...listFields([...DEMOGRAPHIC_SECTIONS, CLIENT_CLINICAL_SECTION, CLIENT_STATUS_SECTION]),
    ...defineFields(LABELS, {
      motherClientId: { type: 'reference', collection: 'clients' },
      hasNoKnownAllergies: { type: 'boolean' },
      hasNoPriorPregnancies: { type: 'boolean' },
      payer: { type: 'choice', options: ['self', 'insurance'] },
      insurerName: { type: 'name' },
      memberId: { type: 'text' },
      portalStatus: { type: 'choice', options: ['none', 'invited', 'completed'] },
    }),
  ],
  getIndexValues: client => ({
    clientId: client.id,
    parentId: client.motherClientId,
    status: client.isInactive ? 'inactive' : client.type,
    sortKey: normalizeText(`${client.lastName} ${client.firstName ?? ''}`),
    searchText: buildClientSearchText(client),
  }),
});
