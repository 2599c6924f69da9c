import { createId } from '../../domain/ids';
import type { Command, Mutation, RecordMutation } from '../../domain/mutations';
import { flattenDocument } from '../../domain/paths';
import type { StoredDocument } from '../../domain/records';
import type { Transaction } from './Database';
import { appendOutboxItems, type NewOutboxItem } from './outbox';
import { applyItem } from './projection';
import {
  formatRecordKey,
  getIndexValues,
  readRecordRows,
  writeRecordRows,
  type RecordRow,
} from './recordRows';

export interface WriteContext {
  authorId: string;
  createdAt: string;
}

/** Stores the records and their outbox items. The caller's transaction makes them atomic. */
export async function writeMutations(
  transaction: Transaction,
  mutations: readonly Mutation[],
  context: WriteContext,
): Promise<void> {
  const rows = await readRecordRows(
    transaction,
    mutations.filter(mutation => mutation.kind !== 'command'),
  );
  const items: NewOutboxItem[] = [];
  for (const mutation of mutations) {
    if (mutation.kind === 'command') {
      items.push(buildCommandItem(mutation, context));
      continue;
    }
    const key = formatRecordKey(mutation);
    const row = rows.get(key);
    const item = buildRecordItem(mutation, row, context);
    const document = applyItem(row?.document ?? null, item);
    if (!document) {
      throw new Error(`Cannot ${mutation.kind} unknown record ${key}`);
    }
    items.push({
      ...item,
      clientId: await findClientId(transaction, mutation.collection, document),
    });
    rows.set(key, {
      collection: mutation.collection,
      document,
      syncState: row?.syncState === 'failed' ? 'failed' : 'pending',
      serverDocument: row?.serverDocument ?? null,
    });
  }
  await writeRecordRows(transaction, [...rows.values()]);
  await appendOutboxItems(transaction, items);
}

function buildRecordItem(
  mutation: RecordMutation,
  row: RecordRow | undefined,
  context: WriteContext,
): NewOutboxItem {
  const isCreate = mutation.kind === 'create';
  const isRecreation = isCreate && Boolean(row?.document.deletedAt);
  const currentValues = row && !isRecreation ? flattenDocument(row.document) : {};
  return {
    ...context,
    id: createId(),
    op: mutation.kind === 'delete' ? 'delete' : 'upsert',
    collection: mutation.collection,
    recordId: mutation.recordId,
    clientId: null,
    labelKey: null,
    isNew: isCreate,
    baseVersion: row && isRecreation ? row.document.version : mutation.baseVersion,
    payload: isRecreation ? { ...mutation.payload, deletedAt: null } : mutation.payload,
    previousValues: Object.fromEntries(
      Object.keys(flattenDocument(mutation.payload)).map(path => [path, currentValues[path]]),
    ),
  };
}

function buildCommandItem(command: Command, context: WriteContext): NewOutboxItem {
  return {
    ...context,
    id: command.id,
    op: 'command',
    collection: command.path,
    recordId: command.id,
    clientId: command.clientId ?? null,
    labelKey: command.labelKey,
    isNew: false,
    baseVersion: 0,
    payload: command.body,
    fileIds: command.fileIds,
    previousValues: {},
  };
}

/** A record without a client of its own, such as an addendum, takes that of the record it names. */
async function findClientId(
  transaction: Transaction,
  collection: string,
  document: StoredDocument,
): Promise<string | null> {
  const { clientId, parentId } = getIndexValues(collection, document);
  if (clientId || !parentId || typeof document.recordType !== 'string') {
    return clientId ?? null;
  }
  const [parent] = await transaction.query<{ client_id: string | null }>(
    'SELECT client_id FROM records WHERE collection = ? AND id = ?',
    [document.recordType, parentId],
  );
  return parent?.client_id ?? null;
}
