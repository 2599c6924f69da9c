import { findCollection } from '../../domain/collections/registry';
import { buildDelete, type RecordMutation } from '../../domain/mutations';
import type { BaseRecord } from '../../domain/records';
import type { SqlReader } from './Database';

export interface DeletionPlan {
  /** Children first, then the record itself. */
  mutations: RecordMutation[];
  /** Whether the record or a descendant is signed or permanent. */
  isBlocked: boolean;
}

export async function planDeletion(
  reader: SqlReader,
  collection: string,
  record: BaseRecord,
): Promise<DeletionPlan> {
  const plan: DeletionPlan = { mutations: [], isBlocked: false };
  const visitedKeys = new Set<string>();

  async function visitRecord(name: string, current: BaseRecord): Promise<void> {
    const key = `${name}/${current.id}`;
    if (visitedKeys.has(key)) {
      return;
    }
    visitedKeys.add(key);
    const definition = findCollection(name);
    // A delete never reaches into another client's chart, such as a newborn's.
    const isOtherClient = name === 'clients' && current.id !== record.id;
    if (!definition || definition.isDeletable === false || current.signedOff || isOtherClient) {
      plan.isBlocked = true;
      return;
    }
    const children = await reader.query<{ collection: string; document: string }>(
      'SELECT collection, document FROM records WHERE (parent_id = ? OR client_id = ?) AND is_deleted = 0',
      [current.id, current.id],
    );
    for (const child of children) {
      await visitRecord(child.collection, JSON.parse(child.document));
    }
    plan.mutations.push(buildDelete(name, current));
  }

  await visitRecord(collection, record);
  return plan;
}
