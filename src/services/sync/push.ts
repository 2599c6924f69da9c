import { ApiError } from '../api/client';
import { pushItems, type PushItem } from '../api/sync';
import { readLocalState, writeLocalState } from '../database/localState';
import { readOutboxItems, type OutboxItem } from '../database/outbox';
import { storeItemResults, type ItemResult } from '../database/outboxResults';
import { SYNC_KEYS, type SyncContext } from './context';

const MAX_BATCH_ITEMS = 500;
/** A character takes at most three bytes of UTF-8, which keeps a batch under the 4 MB limit. */
const MAX_BATCH_CHARACTERS = 1_000_000;

/** Sends the outbox in order. Throws when a request fails in a way that a retry can fix. */
export async function pushOutbox(context: SyncContext): Promise<void> {
  let lastSequence = 0;
  for (;;) {
    const items = await readNextBatch(context, lastSequence);
    if (items.length === 0) {
      return;
    }
    await sendBatch(context, items);
    lastSequence = items[items.length - 1].sequence;
  }
}

/**
 * One command, or a run of mutations. An item whose parent was missing is retried on every sync,
 * and a command whose files are not uploaded is skipped.
 */
async function readNextBatch(
  { database }: SyncContext,
  lastSequence: number,
): Promise<OutboxItem[]> {
  const items = await readOutboxItems(
    database,
    `sequence IN (
       SELECT sequence FROM (
         SELECT sequence, sum(size) OVER (ORDER BY sequence) - size AS preceding_size FROM (
           SELECT sequence, length(payload) AS size FROM outbox INDEXED BY outbox_by_state
           WHERE state IN ('pending', 'failed') AND sequence > ?
             AND (state = 'pending' OR error_code = 'missing_reference')
             AND (file_ids IS NULL OR NOT EXISTS (
               SELECT 1 FROM json_each(file_ids) AS needed JOIN files ON files.id = needed.value
               WHERE files.state IN ('pending', 'failed')))
           ORDER BY sequence LIMIT ?))
       WHERE preceding_size < ?)
     ORDER BY sequence`,
    [lastSequence, MAX_BATCH_ITEMS, MAX_BATCH_CHARACTERS],
  );
  const commandIndex = items.findIndex(item => item.op === 'command');
  return commandIndex < 0 ? items : items.slice(0, Math.max(commandIndex, 1));
}

async function sendBatch(context: SyncContext, items: OutboxItem[]): Promise<void> {
  try {
    await (items[0].op === 'command'
      ? sendCommand(context, items[0])
      : sendMutations(context, items));
  } catch (error) {
    if (!isRefusal(error)) {
      throw error;
    }
    if (error.status === 413 && items.length > 1) {
      const middleIndex = Math.ceil(items.length / 2);
      await sendBatch(context, items.slice(0, middleIndex));
      await sendBatch(context, items.slice(middleIndex));
      return;
    }
    await storeResults(
      context,
      items.map(item => ({ item, error })),
    );
  }
}

/** Whether the server refused the items themselves, and not the session or the moment. */
function isRefusal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    !error.isTransient &&
    error.status !== 401 &&
    error.code !== 'checkpoint_mismatch'
  );
}

async function sendCommand(context: SyncContext, item: OutboxItem): Promise<void> {
  await context.api.post(item.collection, {
    ...item.payload,
    id: item.id,
    authorId: item.authorId,
    createdAt: item.createdAt,
  });
  await storeResults(context, [{ item }]);
}

async function sendMutations(context: SyncContext, items: OutboxItem[]): Promise<void> {
  const response = await pushItems(context.api, {
    checkpoint: await readLocalState<string>(context.database, SYNC_KEYS.checkpoint),
    items: items.map(convertToPushItem),
  });
  if (response.results?.length !== items.length) {
    throw new ApiError('unexpected_response');
  }
  const results = response.results.map(({ status, error }, index): ItemResult => ({
    item: items[index],
    error: status === 'rejected' ? (error ?? { code: 'invalid_value' }) : undefined,
  }));
  await storeResults(context, results, response.checkpoint);
}

function storeResults(
  { database, clock }: SyncContext,
  results: ItemResult[],
  checkpoint?: string,
): Promise<void> {
  return database.transact(async transaction => {
    await storeItemResults(transaction, results, clock.now());
    if (checkpoint) {
      await writeLocalState(transaction, SYNC_KEYS.checkpoint, checkpoint);
    }
  });
}

function convertToPushItem(item: OutboxItem): PushItem {
  const { id, sequence, collection, recordId, isNew, baseVersion, payload, authorId, createdAt } =
    item;
  const op = item.op === 'delete' ? 'delete' : 'upsert';
  return {
    id,
    sequence,
    op,
    collection,
    recordId,
    isNew,
    baseVersion,
    payload,
    authorId,
    createdAt,
  };
}
