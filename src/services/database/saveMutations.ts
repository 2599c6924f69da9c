import type { Mutation } from '../../domain/mutations';
import { readBirthUpdates } from './birthUpdates';
import { mergeCorrections } from './corrections';
import type { Transaction } from './Database';
import { writeMutations, type WriteContext } from './localWrites';
import { discardItems } from './outboxResults';

/** Writes a user's `mutations`, in place of the failed items that they correct, and what follows from them. */
export async function saveMutations(
  transaction: Transaction,
  userMutations: readonly Mutation[],
  context: WriteContext,
): Promise<void> {
  const { mutations, replacedItems } = await mergeCorrections(transaction, userMutations);
  await writeMutations(transaction, mutations, context);
  if (replacedItems.length > 0) {
    await discardItems(transaction, replacedItems);
  }
  const birthUpdates = await readBirthUpdates(transaction, mutations);
  if (birthUpdates.length > 0) {
    await writeMutations(transaction, birthUpdates, context);
  }
}
