import { defineFields, listFields, type FormSection, type RecordRule } from '../fields/definition';
import { ADMIN_ROLES, PROVIDER_ROLES, STAFF_ROLES, hasAnyRole } from '../roles';
import { ADDRESS_FIELDS } from './address';
import { defineCollection } from './definition';

export const DEFAULT_LOCK_TIMEOUT_MINUTES = 5;
export const IMPORTER_ROLES = [...PROVIDER_ROLES, ...ADMIN_ROLES];

const MINUTES = { type: 'number', min: 1, max: 60, isInteger: true } as const;
const LABELS = 'practice.fields';

export const PRACTICE_SECTIONS: FormSection[] = [
  {
    titleKey: 'practiceSettings.sections.contact',
    fields: [
      ...defineFields(LABELS, {
        name: { type: 'name', isRequired: true },
        onCallPhone: { type: 'phone' },
      }),
      ...ADDRESS_FIELDS,
    ],
  },
  {
    titleKey: 'practiceSettings.sections.region',
    fields: defineFields(LABELS, {
      units: { type: 'choice', options: ['us', 'metric'], isRequired: true },
      timezone: { type: 'text', isRequired: true },
    }),
  },
  {
    titleKey: 'practiceSettings.sections.quietHours',
    fields: defineFields(LABELS, { quietStart: { type: 'time' }, quietEnd: { type: 'time' } }),
  },
  {
    titleKey: 'practiceSettings.sections.labor',
    fields: defineFields(LABELS, {
      activeHeartTonesMinutes: { ...MINUTES, width: 'wide' },
      pushingHeartTonesMinutes: { ...MINUTES, width: 'wide' },
    }),
  },
  {
    titleKey: 'practiceSettings.sections.security',
    fields: defineFields(LABELS, { lockTimeoutMinutes: MINUTES }),
  },
];

const checkQuietHours: RecordRule = ({ quietStart, quietEnd }): ReturnType<RecordRule> => {
  if (Boolean(quietStart) !== Boolean(quietEnd)) {
    const path = quietStart ? 'quietEnd' : 'quietStart';
    return { [path]: { messageKey: 'practiceSettings.quietHoursIncomplete' } };
  }
  return quietStart && quietStart === quietEnd
    ? { quietEnd: { messageKey: 'practiceSettings.quietHoursEqual' } }
    : {};
};

const PRACTICES = defineCollection({
  name: 'practices',
  labelKey: 'practice.name',
  writerRoles: ADMIN_ROLES,
  isDeletable: false,
  fields: listFields(PRACTICE_SECTIONS),
  rules: [checkQuietHours],
  getIndexValues: () => ({}),
});

const USERS = defineCollection({
  name: 'users',
  labelKey: 'user.name',
  writerRoles: [],
  fields: defineFields('user.fields', {
    name: { type: 'name' },
    email: { type: 'email' },
    roles: { type: 'multiChoice', options: ['provider', 'assistant', 'admin', 'client'] },
    alertEmail: { type: 'email' },
    deactivatedAt: { type: 'dateTime' },
  }),
  getIndexValues(user) {
    const staffStatus = user.deactivatedAt ? 'deactivated' : 'active';
    return {
      status: hasAnyRole(user.roles, STAFF_ROLES) ? staffStatus : 'client',
      sortKey: user.name,
    };
  },
});

const DEVICES = defineCollection({
  name: 'devices',
  labelKey: 'device.name',
  writerRoles: [],
  fields: defineFields('device.fields', {
    label: { type: 'text' },
    revokedAt: { type: 'dateTime' },
  }),
  getIndexValues: device => ({ sortKey: device.label }),
});

export const PRACTICE_COLLECTIONS = [PRACTICES, USERS, DEVICES];
