import type { Amended } from '../chart';
import type { RecordOf } from '../records';

export type Labor = RecordOf<'labors'>;
export type LaborEntry = RecordOf<'laborEntries'>;
export type Newborn = RecordOf<'newborns'>;
export type ChecklistItem = RecordOf<'newbornChecklistItems'>;
export type PostpartumRecord = RecordOf<'postpartumRecords'>;
export type Transfer = RecordOf<'transfers'>;
export type HospitalOutcome = RecordOf<'hospitalOutcomes'>;

export type AmendedEntry = Amended<LaborEntry>;
export type EntryKind = LaborEntry['kind'];
export type EntryDetails = NonNullable<LaborEntry['details']>;
export type EmergencyType = NonNullable<EntryDetails['emergency']>;

/** Names a fetus or newborn by birth order. */
export const BABY_LETTERS = ['A', 'B', 'C', 'D'] as const;
export type BabyLetter = (typeof BABY_LETTERS)[number];

export function getBabyLetter(newborn: Pick<Newborn, 'birthOrder'>): BabyLetter {
  return BABY_LETTERS[newborn.birthOrder - 1];
}
