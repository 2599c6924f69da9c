import { createId } from '../../src/domain/ids';
import { applyPathValues, flattenDocument, isSameValue } from '../../src/domain/paths';
import type {
  AuditEvent,
  Change,
  CollectionName,
  PatchOf,
  StoredDocument,
} from '../../src/domain/records';
import type { PushItem } from '../../src/services/api/sync';
import { Emitter } from '../../src/services/events';

/** Stores and returns records. The merge and sign-off rules exist only on the real server. */
export class FakeRecordStore {
  readonly commits = new Emitter<number>();
  readonly events: AuditEvent[] = [];
  private readonly records = new Map<string, { collection: string; record: StoredDocument }>();

  storeItem(
    item: Omit<PushItem, 'authorId'> & { authorId: string | null },
    deviceId: string | null,
  ): void {
    if (this.events.some(event => event.id === item.id)) {
      return;
    }
    const { collection, recordId, authorId, createdAt } = item;
    const key = `${collection}/${recordId}`;
    const version = this.events.length + 1;
    const previous = this.records.get(key)?.record;
    const values = item.op === 'delete' ? { deletedAt: createdAt } : flattenDocument(item.payload);
    const signature = values.signedOff ? { signedBy: authorId, signedAt: createdAt } : {};
    const base = previous ?? { id: recordId, deletedAt: null, createdAt, createdBy: authorId };
    const record: StoredDocument = { ...applyPathValues(base, values), ...signature, version };
    const oldValues = flattenDocument(previous ?? {});
    this.records.set(key, { collection, record });
    this.events.push({
      id: item.id,
      version,
      action: previous ? 'update' : 'create',
      recordType: collection,
      recordId,
      clientId: collection === 'clients' ? recordId : ((record.clientId as string) ?? null),
      userId: authorId,
      submittedBy: authorId,
      deviceId,
      sequence: item.sequence,
      at: createdAt,
      receivedAt: createdAt,
      status: 'applied',
      changes: Object.entries(values)
        .filter(([field, value]) => !isSameValue(oldValues[field], value))
        .map(([field, newValue]) => ({
          field,
          oldValue: oldValues[field] ?? null,
          newValue,
          applied: true,
        })),
    });
    this.commits.emit(version);
  }

  /** Writes as the server or another device would, and returns the record's id. */
  save<Name extends CollectionName>(
    collection: Name,
    payload: PatchOf<Name>,
    recordId: string = createId(),
  ): string {
    const createdAt = new Date().toISOString();
    this.storeItem(
      {
        id: createId(),
        sequence: 0,
        op: 'upsert',
        collection,
        recordId,
        baseVersion: 0,
        payload,
        authorId: null,
        createdAt,
      },
      null,
    );
    return recordId;
  }

  listRecords(collection: CollectionName): StoredDocument[] {
    return [...this.records.values()]
      .filter(entry => entry.collection === collection)
      .map(entry => entry.record);
  }

  listChanges(since: number): Change[] {
    const changes = [...this.records.values()].filter(({ record }) => record.version > since);
    return changes.sort(
      (first, second) => first.record.version - second.record.version,
    ) as Change[];
  }
}
