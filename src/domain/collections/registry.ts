import type { Field } from '../fields/definition';
import type { CollectionName, Role } from '../records';
import { STAFF_ROLES, hasAnyRole } from '../roles';
import { ADDENDA } from './addenda';
import { CLIENTS } from './clients';
import type { CollectionDefinition } from './definition';
import { EPISODES } from './episodes';
import { PRACTICE_COLLECTIONS } from './practices';
import { VISITS } from './visits';
import { BILLING_COLLECTIONS } from './billing';
import { FILES_COLLECTIONS } from './files';
import { HISTORY_COLLECTIONS } from './history';
import { LABOR_COLLECTIONS } from './labor';
import { LABS_COLLECTIONS } from './labs';
import { MESSAGING_COLLECTIONS } from './messaging';
import { PAPERWORK_COLLECTIONS } from './paperwork';
import { REMINDERS_COLLECTIONS } from './reminders';

export const COLLECTIONS: readonly CollectionDefinition[] = [
  ...PRACTICE_COLLECTIONS,
  CLIENTS,
  EPISODES,
  VISITS,
  ...HISTORY_COLLECTIONS,
  ...LABOR_COLLECTIONS,
  ...FILES_COLLECTIONS,
  ...PAPERWORK_COLLECTIONS,
  ...MESSAGING_COLLECTIONS,
  ...REMINDERS_COLLECTIONS,
  ...LABS_COLLECTIONS,
  ...BILLING_COLLECTIONS,
  ADDENDA,
];

const COLLECTIONS_BY_NAME = new Map<string, CollectionDefinition>(
  COLLECTIONS.map(definition => [definition.name, definition]),
);

/** Undefined for a collection that only a newer server knows. */
export function findCollection(name: string): CollectionDefinition | undefined {
  return COLLECTIONS_BY_NAME.get(name);
}

export function getCollection(name: CollectionName): CollectionDefinition {
  const definition = findCollection(name);
  if (!definition) {
    throw new Error(`collection=${name} is not registered`);
  }
  return definition;
}

export function findField(collection: string, path: string): Field | undefined {
  return findCollection(collection)?.fields.find(field => field.path === path);
}

export function canReadCollection(collection: string, roles: readonly Role[]): boolean {
  return hasAnyRole(roles, findCollection(collection)?.readerRoles ?? STAFF_ROLES);
}
