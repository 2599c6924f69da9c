import type { Mutation, RecordMutation } from '../../domain/mutations';
import { buildDocument, flattenDocument, isSameValue } from '../../domain/paths';
import type { SqlReader } from './Database';
import { readUnacknowledgedItems, type OutboxItem } from './outbox';
import { formatRecordKey, readRecordRows } from './recordRows';

export interface Corrections {
  mutations: Mutation[];
  /** The items whose values `mutations` now carry. */
  replacedItems: OutboxItem[];
}

function isCorrectedBy(
  { state, errorField, payload }: OutboxItem,
  mutation: RecordMutation,
): boolean {
  const values = flattenDocument(mutation.payload);
  return (
    state === 'failed' &&
    errorField !== null &&
    errorField in values &&
    !isSameValue(values[errorField], flattenDocument(payload)[errorField])
  );
}

/** The edits of a record that the server refused to create cannot apply either. */
function listReplacedItems(items: readonly OutboxItem[], mutation: RecordMutation): OutboxItem[] {
  const upserts = items.filter(
    item => item.op === 'upsert' && formatRecordKey(item) === formatRecordKey(mutation),
  );
  const corrected = upserts.filter(item => isCorrectedBy(item, mutation));
  return corrected.some(item => item.isNew) ? upserts : corrected;
}

/**
 * The server refuses an item whole, and a form saves only its changed paths. So an update that
 * corrects the refused path also takes over the item's other paths, with their displayed values.
 */
export async function mergeCorrections(
  reader: SqlReader,
  mutations: readonly Mutation[],
): Promise<Corrections> {
  const updates = mutations.filter(
    (mutation): mutation is RecordMutation => mutation.kind === 'update',
  );
  const items = updates.length > 0 ? await readUnacknowledgedItems(reader, updates) : [];
  const result: Corrections = { mutations: [], replacedItems: [] };
  for (const mutation of mutations) {
    const replacedItems = mutation.kind === 'update' ? listReplacedItems(items, mutation) : [];
    if (mutation.kind !== 'update' || replacedItems.length === 0) {
      result.mutations.push(mutation);
      continue;
    }
    const row = (await readRecordRows(reader, [mutation])).get(formatRecordKey(mutation));
    const displayedValues = flattenDocument(row?.document ?? {});
    const carriedValues = replacedItems
      .flatMap(item =>
        Object.keys(flattenDocument(item.payload)).filter(
          path => path !== 'signedOff' && !item.supersededPaths.includes(path),
        ),
      )
      .map(path => [path, displayedValues[path] ?? null]);
    result.replacedItems.push(...replacedItems);
    result.mutations.push({
      ...mutation,
      kind: replacedItems.some(item => item.isNew) ? 'create' : 'update',
      baseVersion: Math.min(mutation.baseVersion, ...replacedItems.map(item => item.baseVersion)),
      payload: buildDocument({
        ...Object.fromEntries(carriedValues),
        ...flattenDocument(mutation.payload),
      }),
    });
  }
  return result;
}
