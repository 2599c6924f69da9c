import { defineFields } from '../fields/definition';
import { ADMIN_ROLES } from '../roles';
import { ADDRESS_FIELDS } from './address';
import { defineCollection } from './definition';

export const DEFAULT_LOCK_TIMEOUT_MINUTES = 5;

const MINUTES = { type: 'number', min: 1, max: 60, isInteger: true } as const;

const PRACTICES = defineCollection({
  name: 'practices',
  labelKey: 'practice.name',
  writerRoles: ADMIN_ROLES,
  isDeletable: false,
  fields: [
    ...defineFields('practice.fields', {
      name: { type: 'name', isRequired: true },
      onCallPhone: { type: 'phone' },
      timezone: { type: 'text', isRequired: true },
      quietStart: { type: 'time' },
      quietEnd: { type: 'time' },
      units: { type: 'choice', options: ['us', 'metric'] },
      lockTimeoutMinutes: MINUTES,
      activeHeartTonesMinutes: MINUTES,
      pushingHeartTonesMinutes: MINUTES,
    }),
    ...ADDRESS_FIELDS,
  ],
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
  getIndexValues: user => ({ sortKey: user.name }),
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
