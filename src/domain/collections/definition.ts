import type { Field, RecordRule } from '../fields/definition';
import type { CollectionName, RecordOf, Role } from '../records';

/** The indexed columns of a record's row. */
export interface IndexValues {
  /** Puts the record in this client's chart. */
  clientId?: string | null;
  /** The nearest parent, such as a visit's episode. */
  parentId?: string | null;
  status?: string | null;
  /** Default: `createdAt`. */
  sortKey?: string | null;
  searchText?: string | null;
}

export interface CollectionDefinition<Name extends CollectionName = CollectionName> {
  name: Name;
  /** Locale key of the name of one record, such as "Visit". */
  labelKey: string;
  writerRoles: readonly Role[];
  /** Who is shown its values, in the chart, the audit trail and exports. Default: all staff. */
  readerRoles?: readonly Role[];
  /** Every field that users see, in display order. */
  fields: readonly Field[];
  rules?: readonly RecordRule[];
  /** Paths that merge as one value, so a payload that has one has all. */
  atomicGroups?: readonly (readonly string[])[];
  /** Top-level fields that only the server writes. */
  serverFields?: readonly string[];
  isSignable?: boolean;
  /** Immutable and non-deletable records also keep their parents from being deleted. */
  isDeletable?: boolean;
  /** Leaves a collection that grows without bound out of `useChart`; it is read page by page. */
  isPaged?: boolean;
  /** Increase it when `getIndexValues` changes, to rebuild the stored rows. */
  indexVersion?: number;
  getIndexValues(record: RecordOf<Name>): IndexValues;
}

export function defineCollection<Name extends CollectionName>(
  definition: CollectionDefinition<Name>,
): CollectionDefinition {
  return definition as unknown as CollectionDefinition;
}
