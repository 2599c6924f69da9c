import { toCalendarDate, type Instant } from '../dates';
import { buildCreate, buildDelete, buildUpdate, type Mutation } from '../mutations';
import type { Client, PatchOf } from '../records';
import { getLaborStatus, listEpisodeRecords, type BirthChart, type LaborChart } from './birthChart';
import {
  deriveChildClientId,
  deriveLaborId,
  deriveNewbornId,
  deriveTransferId,
  findUnusedId,
} from './ids';
import { getEntryStage } from './stages';
import {
  BABY_LETTERS,
  type HospitalOutcome,
  type LaborEntry,
  type Newborn,
  type Transfer,
} from './types';

export function findNextLaborId({ chart, episode }: BirthChart): string {
  return findUnusedId(listEpisodeRecords(chart, 'labors', episode.id), attemptIndex =>
    deriveLaborId(episode.id, attemptIndex),
  );
}

/** Writes no status, so a start that syncs late cannot undo another device's progress. */
export function buildLaborStart(birth: BirthChart): Mutation {
  const { clientId, id: episodeId } = birth.episode;
  return buildCreate('labors', { clientId, episodeId }, findNextLaborId(birth));
}

export type EntryValues = Omit<PatchOf<'laborEntries'>, 'deletedAt'> &
  Pick<LaborEntry, 'kind' | 'at'>;

export function buildEntryValues(
  { labor, stageTimes }: LaborChart,
  values: EntryValues,
): EntryValues {
  const { clientId, episodeId, id: laborId } = labor;
  return { clientId, episodeId, laborId, stage: getEntryStage(stageTimes), ...values };
}

export function buildStageUndo(
  { labor }: LaborChart,
  entries: readonly LaborEntry[],
  now: Instant,
): Mutation[] {
  return [
    ...entries.map(entry => buildDelete('laborEntries', entry)),
    buildUpdate('labors', labor, { undoneAt: now }),
  ];
}

/** The birth orders that have no record yet, not even one entered in error. */
export function listUnusedBirthOrders({ chart, episode }: BirthChart): number[] {
  const newborns = listEpisodeRecords(chart, 'newborns', episode.id);
  return BABY_LETTERS.map((_, index) => index + 1).filter(
    birthOrder => !newborns.some(newborn => newborn.birthOrder === birthOrder),
  );
}

export function buildNewborn(
  { episode }: BirthChart,
  values: PatchOf<'newborns'> & Pick<Newborn, 'birthOrder' | 'birthAt'>,
): Mutation {
  return buildCreate(
    'newborns',
    { clientId: episode.clientId, episodeId: episode.id, ...values },
    deriveNewbornId(episode.id, values.birthOrder),
  );
}

/** `defaultName` is the first name of a baby who has none yet. */
export function buildChildClient(
  mother: Client,
  newborn: Newborn,
  options: { defaultName: string; timezone: string },
): Mutation[] {
  const childClientId = deriveChildClientId(newborn.id);
  const client = {
    type: 'newborn',
    firstName: newborn.firstName ?? options.defaultName,
    lastName: mother.lastName,
    dob: toCalendarDate(newborn.birthAt, options.timezone),
    sex: newborn.sex,
    motherClientId: mother.id,
    phone: mother.phone,
    address: mother.address,
  } as const;
  return [
    buildCreate('clients', client, childClientId),
    ...(newborn.signedOff ? [] : [buildUpdate('newborns', newborn, { childClientId })]),
  ];
}

export function findNextTransferId({ chart, episode }: BirthChart, newbornId?: string): string {
  return findUnusedId(listEpisodeRecords(chart, 'transfers', episode.id), attemptIndex =>
    deriveTransferId(newbornId ?? episode.id, attemptIndex),
  );
}

function getMaternalPhase({ labor, newborns }: BirthChart): Transfer['phase'] {
  if (newborns.length > 0) {
    return 'postpartum';
  }
  return labor && getLaborStatus(labor) !== 'stopped' ? 'intrapartum' : 'antepartum';
}

/** Transfers the baby `newbornId`, which leaves the episode as it is, or else the mother. */
export function buildTransfer(
  birth: BirthChart,
  { newbornId, decidedAt }: { newbornId?: string; decidedAt: Instant },
): Mutation {
  const { clientId, id: episodeId } = birth.episode;
  const phase = newbornId ? 'newborn' : getMaternalPhase(birth);
  return buildCreate(
    'transfers',
    { clientId, episodeId, newbornId, phase, decidedAt },
    findNextTransferId(birth, newbornId),
  );
}

/** Creates the babies that a hospital outcome reports, and passes its edits on to their drafts. */
export function buildHospitalBirths(
  birth: BirthChart,
  outcome: PatchOf<'hospitalOutcomes'>,
  previous: HospitalOutcome | undefined,
): Mutation[] {
  const { birthAt, birthMode } = outcome;
  if (!birthAt) {
    return [];
  }
  const existing = birth.newborns.filter(newborn => newborn.isAttendedElsewhere);
  const updates = existing
    .filter(newborn => !newborn.signedOff)
    .flatMap(newborn => {
      // A value that was changed on the baby's own record, such as a twin's time, stays.
      const isInherited = (path: 'birthAt' | 'birthMode'): boolean =>
        (newborn[path] ?? null) === (previous?.[path] ?? null) &&
        (newborn[path] ?? null) !== (outcome[path] ?? null);
      const patch = {
        ...(isInherited('birthAt') && { birthAt }),
        ...(isInherited('birthMode') && { birthMode: birthMode ?? null }),
      };
      return Object.keys(patch).length > 0 ? [buildUpdate('newborns', newborn, patch)] : [];
    });
  const missingCount = Math.max(0, (outcome.babyCount ?? 1) - existing.length);
  const creations = listUnusedBirthOrders(birth)
    .slice(0, missingCount)
    .map(birthOrder =>
      buildNewborn(birth, { birthOrder, birthAt, birthMode, isAttendedElsewhere: true }),
    );
  return [...updates, ...creations];
}
