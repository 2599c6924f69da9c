import { getCollection } from '../collections/registry';
import type { Field } from '../fields/definition';
import type { PathValues } from '../paths';
import type { CollectionName } from '../records';

/** The collection's fields, one per path. Of references, only those to a person are named. */
export function listExportFields(collection: CollectionName): Field[] {
  return getCollection(collection).fields.filter(
    (field, index, fields) =>
      fields.findIndex(other => other.path === field.path) === index &&
      field.path !== 'clientId' &&
      (field.type !== 'reference' || ['users', 'clients'].includes(field.collection)),
  );
}

/** Null for a value that is not recorded, or that a hidden field kept from an earlier answer. */
export function getExportValue(field: Field, values: PathValues): unknown {
  const value = values[field.path];
  const isEmpty = value == null || value === '' || (Array.isArray(value) && value.length === 0);
  if (isEmpty) {
    return null;
  }
  // The due date is derived while its input is hidden.
  const isCurrent = field.path === 'edd' || (field.isVisible?.(values) ?? true);
  return isCurrent ? value : null;
}
