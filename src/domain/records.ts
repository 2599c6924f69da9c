import type { components } from './generated/api';

export type Schemas = components['schemas'];
export type Change = Schemas['PullResponse']['changes'][number];
export type CollectionName = Change['collection'];
export type Role = Schemas['Role'];
export type AuditEvent = Schemas['AuditEventRecord'];
export type ErrorDetail = Schemas['ErrorDetail'];

/**
 * Whether the server has acknowledged every local write to a record. After a server restore a
 * record is `unconfirmed` until the next pull, and `missing` when that pull does not return it.
 */
export type SyncState = 'synced' | 'pending' | 'failed' | 'unconfirmed' | 'missing';

type RecordsByCollection = {
  [Item in Change as Item['collection']]: Item['record'];
};
type PatchesByCollection = {
  [Item in Schemas['PushRequest']['items'][number] as Item['collection']]: Item['payload'];
};

export type RecordOf<Name extends CollectionName> = RecordsByCollection[Name] & {
  syncState: SyncState;
};
export type PatchOf<Name extends CollectionName> = PatchesByCollection[Name];

export type JsonObject = Record<string, unknown>;

/** The fields that every record has, whatever its collection. */
export interface BaseRecord {
  id: string;
  version: number;
  deletedAt: string | null;
  createdAt: string;
  createdBy: string | null;
  signedOff?: boolean | null;
  signedAt?: string | null;
  signedBy?: string | null;
}

export type StoredDocument = BaseRecord & JsonObject;

export interface RecordKey {
  collection: string;
  recordId: string;
}

export const METADATA_FIELDS: readonly string[] = [
  'id',
  'version',
  'deletedAt',
  'createdAt',
  'createdBy',
  'signedOff',
  'signedAt',
  'signedBy',
  'syncState',
];

export type Addendum = RecordOf<'addenda'>;
export type Client = RecordOf<'clients'>;
export type Episode = RecordOf<'episodes'>;
export type Practice = RecordOf<'practices'>;
export type Visit = RecordOf<'visits'>;
