/** Derived ids, so that two offline devices that chart the same birth write the same records. */
import { deriveId } from '../ids';

export function deriveLaborId(episodeId: string, attemptIndex: number): string {
  return deriveId(episodeId, `labor:${attemptIndex}`);
}

export function deriveNewbornId(episodeId: string, birthOrder: number): string {
  return deriveId(episodeId, `newborn:${birthOrder}`);
}

/** Also holds for a newborn record that was signed before its client was created. */
export function deriveChildClientId(newbornId: string): string {
  return deriveId(newbornId, 'client');
}

export function deriveChecklistItemId(newbornId: string, item: string): string {
  return deriveId(newbornId, `checklist:${item}`);
}

export function derivePostpartumRecordId(laborId: string): string {
  return deriveId(laborId, 'postpartum');
}

/** `subjectId` is the episode's id when the mother transfers, and otherwise the newborn's. */
export function deriveTransferId(subjectId: string, attemptIndex: number): string {
  return deriveId(subjectId, `transfer:${attemptIndex}`);
}

export function deriveHospitalOutcomeId(transferId: string): string {
  return deriveId(transferId, 'outcome');
}

/** The id of the lowest attempt index that `records` does not hold. */
export function findUnusedId(
  records: readonly { id: string }[],
  deriveAttemptId: (attemptIndex: number) => string,
): string {
  const usedIds = new Set(records.map(record => record.id));
  let attemptIndex = 0;
  while (usedIds.has(deriveAttemptId(attemptIndex))) {
    attemptIndex += 1;
  }
  return deriveAttemptId(attemptIndex);
}
