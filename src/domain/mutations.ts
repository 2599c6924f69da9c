import { getCollection } from './collections/registry';
import { createId } from './ids';
import { buildDocument, filterValues, flattenDocument } from './paths';
import {
  METADATA_FIELDS,
  type BaseRecord,
  type CollectionName,
  type JsonObject,
  type PatchOf,
  type RecordKey,
} from './records';

export interface RecordMutation extends RecordKey {
  kind: 'create' | 'update' | 'delete';
  /** The record's version as the user saw it. */
  baseVersion: number;
  payload: JsonObject;
}

/** A queued POST. The body is sent with an `id`, by which the server ignores a replay. */
export interface Command {
  kind: 'command';
  path: string;
  /** Locale key that names the command on the Sync screen. */
  labelKey: string;
  id: string;
  body: JsonObject;
  clientId?: string;
  /** The command is held until these files are uploaded. Later items do not wait for it. */
  fileIds?: readonly string[];
}

export type Mutation = RecordMutation | Command;

/** With the id of an existing record it merges; with that of a deleted one it re-creates. */
export function buildCreate<Name extends CollectionName>(
  collection: Name,
  values: PatchOf<Name>,
  recordId: string = createId(),
): RecordMutation {
  const recorded = filterValues(flattenDocument(values), (_, value) => value != null);
  return { kind: 'create', collection, recordId, baseVersion: 0, payload: buildDocument(recorded) };
}

/** `record` is the record as displayed; it completes the atomic groups that `patch` touches. */
export function buildUpdate<Name extends CollectionName>(
  collection: Name,
  record: Pick<BaseRecord, 'id' | 'version'>,
  patch: PatchOf<Name>,
): RecordMutation {
  const values = filterValues(flattenDocument(patch), (_, value) => value !== undefined);
  const displayed = flattenDocument(record);
  for (const group of getCollection(collection).atomicGroups ?? []) {
    if (group.some(path => path in values)) {
      for (const path of group.filter(candidate => !(candidate in values))) {
        values[path] = displayed[path] ?? null;
      }
    }
  }
  return {
    kind: 'update',
    collection,
    recordId: record.id,
    baseVersion: record.version,
    payload: buildDocument(values),
  };
}

/** Sends every writable field of `record` as displayed, which replaces the server's copy. */
export function buildSignOff(
  collection: CollectionName,
  record: Pick<BaseRecord, 'id' | 'version'>,
): RecordMutation {
  const excludedFields = [...METADATA_FIELDS, ...(getCollection(collection).serverFields ?? [])];
  const values = filterValues(
    flattenDocument(record),
    (path, value) => value != null && !excludedFields.includes(path.split('.')[0]),
  );
  return {
    kind: 'update',
    collection,
    recordId: record.id,
    baseVersion: record.version,
    payload: { ...buildDocument(values), signedOff: true },
  };
}

export function buildDelete(
  collection: string,
  record: Pick<BaseRecord, 'id' | 'version'>,
): RecordMutation {
  return {
    kind: 'delete',
    collection,
    recordId: record.id,
    baseVersion: record.version,
    payload: {},
  };
}

export function buildCommand(command: Omit<Command, 'kind' | 'id'> & { id?: string }): Command {
  return { ...command, kind: 'command', id: command.id ?? createId() };
}
