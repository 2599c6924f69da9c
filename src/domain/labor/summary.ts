import { countMinutesBetween, type Instant } from '../dates';
import type { Episode } from '../records';
import { getStageTimes, type StageTimes } from './stages';
import type { EntryDetails, Labor, LaborEntry, Newborn, PostpartumRecord } from './types';

/** A `BirthChart` satisfies it. The records have their corrections applied. */
export interface LaborRecords {
  episode: Pick<Episode, 'plannedBirthplace'>;
  labor?: Labor;
  /** The labor's entries, oldest first. */
  entries: readonly LaborEntry[];
  /** Every baby of the episode, in birth order. */
  newborns: readonly Newborn[];
  postpartumRecord?: PostpartumRecord;
}

/** Null means "not recorded". */
export interface LaborSummary {
  stageTimes: StageTimes;
  /** From active labor to pushing. */
  firstStageMinutes: number | null;
  /** From pushing to the first birth. */
  secondStageMinutes: number | null;
  /** From the last birth before the placenta to the placenta. */
  thirdStageMinutes: number | null;
  membranesRupturedAt: Instant | null;
  /** The most recently recorded fluid. */
  fluid: NonNullable<EntryDetails['fluid']> | null;
  bloodLossMl: number | null;
  perineum: NonNullable<PostpartumRecord['perineum']> | null;
  episiotomy: NonNullable<PostpartumRecord['episiotomy']> | null;
  /** Of the first baby: as recorded, or else as planned. Null before a birth. */
  birthplace: NonNullable<Labor['birthplace']> | null;
  /** The named attendant, or else the signer, or else whoever recorded the birth. */
  attendantId: string | null;
}

function measureMinutes(start: Instant | undefined, end: Instant | undefined): number | null {
  return start && end ? Math.max(0, countMinutesBetween(start, end)) : null;
}

export function sumBloodLoss(entries: readonly LaborEntry[]): number | null {
  const amounts = entries.flatMap(entry => entry.details?.amountMl ?? []);
  return amounts.length > 0 ? amounts.reduce((total, amount) => total + amount) : null;
}

export function summarizeLabor(records: LaborRecords): LaborSummary {
  const { episode, labor, entries, newborns, postpartumRecord } = records;
  const attended = newborns.filter(newborn => !newborn.isAttendedElsewhere);
  const stageTimes = getStageTimes({ entries, newborns: attended });
  const membranes = entries.filter(entry => entry.kind === 'membranes');
  const lastBirthAt = attended
    .map(newborn => newborn.birthAt)
    .filter(birthAt => birthAt <= (stageTimes.placenta ?? ''))
    .at(-1);
  const outsideBirthplace = newborns.length > 0 ? 'hospital' : null;
  return {
    stageTimes,
    firstStageMinutes: measureMinutes(stageTimes.active, stageTimes.pushing),
    secondStageMinutes: measureMinutes(stageTimes.pushing, stageTimes.birth),
    thirdStageMinutes: measureMinutes(lastBirthAt ?? stageTimes.birth, stageTimes.placenta),
    membranesRupturedAt: membranes[0]?.at ?? null,
    fluid: membranes.flatMap(entry => entry.details?.fluid ?? []).at(-1) ?? null,
    bloodLossMl: sumBloodLoss(entries),
    perineum: postpartumRecord?.perineum ?? null,
    episiotomy: postpartumRecord?.episiotomy ?? null,
    birthplace:
      attended.length > 0
        ? (labor?.birthplace ?? episode.plannedBirthplace ?? null)
        : outsideBirthplace,
    attendantId:
      attended.length > 0 ? (labor?.attendantId ?? labor?.signedBy ?? attended[0].createdBy) : null,
  };
}
