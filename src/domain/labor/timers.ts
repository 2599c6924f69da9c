import { HOUR_MS, MINUTE_MS, toInstant, type Instant } from '../dates';
import type { Practice } from '../records';
import { normalizeText } from '../search';
import {
  countBabies,
  findOpenTransfer,
  getLaborStatus,
  hasUnbornBaby,
  type BirthChart,
  type LaborChart,
} from './birthChart';
import { getCurrentStage } from './stages';
import {
  BABY_LETTERS,
  getBabyLetter,
  type AmendedEntry,
  type BabyLetter,
  type LaborEntry,
} from './types';

const DEFAULT_ACTIVE_INTERVAL_MINUTES = 30;
const DEFAULT_PUSHING_INTERVAL_MINUTES = 5;
const CARE_TIMEOUT_MS = 6 * HOUR_MS;

/** True in labor and for 6 hours after the last observation, until the mother reaches hospital. */
export function isCareOngoing(birth: LaborChart, now: Instant): boolean {
  const { labor, entries, attendedNewborns, transfers } = birth;
  const status = getLaborStatus(labor);
  const transfer = findOpenTransfer(transfers);
  if (labor.signedOff || status === 'stopped' || transfer?.arrivedAt) {
    return false;
  }
  const activityTimes = [entries.at(-1)?.at, attendedNewborns.at(-1)?.birthAt, transfer?.decidedAt];
  return (
    status === 'active' ||
    activityTimes.some(at => at && Date.parse(now) - Date.parse(at) < CARE_TIMEOUT_MS)
  );
}

export function listUnbornBabies(birth: BirthChart): BabyLetter[] {
  const bornBabies = birth.newborns.map(getBabyLetter);
  return BABY_LETTERS.filter(baby => !bornBabies.includes(baby)).slice(
    0,
    countBabies(birth) - bornBabies.length,
  );
}

/** The entries that hold a rate or "not heard". An entry that names no baby is the first's. */
export function listHeartTones<Entry extends LaborEntry>(
  entries: readonly Entry[],
  baby: BabyLetter,
): Entry[] {
  return entries.filter(
    entry => (entry.baby ?? 'A') === baby && (entry.fhr != null || entry.details?.isFhrNotHeard),
  );
}

/** The earliest due time among the unborn babies. Null in early labor and after the last birth. */
export function calculateHeartTonesDue(
  birth: BirthChart,
  practice: Pick<Practice, 'activeHeartTonesMinutes' | 'pushingHeartTonesMinutes'>,
): Instant | null {
  const stage = getCurrentStage(birth.stageTimes);
  const stageStart = birth.stageTimes[stage];
  if (stage === 'early' || !stageStart || !hasUnbornBaby(birth)) {
    return null;
  }
  const intervalMinutes =
    stage === 'active' || stage === 'transition'
      ? (practice.activeHeartTonesMinutes ?? DEFAULT_ACTIVE_INTERVAL_MINUTES)
      : (practice.pushingHeartTonesMinutes ?? DEFAULT_PUSHING_INTERVAL_MINUTES);
  const dueTimes = listUnbornBabies(birth).map(baby => {
    const lastAt = listHeartTones(birth.entries, baby).at(-1)?.at;
    return lastAt ? Date.parse(lastAt) + intervalMinutes * MINUTE_MS : Date.parse(stageStart);
  });
  return toInstant(Math.min(...dueTimes));
}

/** Identifies a drug and its recipient, whatever the case and accents. */
export function getDoseKey(entry: LaborEntry): string {
  return `${entry.baby ?? ''}:${normalizeText(entry.details?.drug ?? '')}`;
}

/** For each drug whose latest dose names an interval, the next dose; the earliest comes first. */
export function listNextDoses(
  entries: readonly AmendedEntry[],
): { entry: AmendedEntry; at: Instant }[] {
  const latestDoses = new Map(
    entries.filter(entry => entry.kind === 'medication').map(entry => [getDoseKey(entry), entry]),
  );
  return [...latestDoses.values()]
    .flatMap(entry => {
      const hours = entry.details?.nextDoseHours;
      return hours ? [{ entry, at: toInstant(Date.parse(entry.at) + hours * HOUR_MS) }] : [];
    })
    .sort((first, second) => Date.parse(first.at) - Date.parse(second.at));
}

export interface TimedContraction {
  startMs: number;
  endMs?: number;
}

/** The mean duration of the finished contractions, and the mean time from start to start. */
export function averageContractions(contractions: readonly TimedContraction[]): {
  durationSeconds: number | null;
  intervalMinutes: number | null;
} {
  const durationsMs = contractions.flatMap(({ startMs, endMs }) => (endMs ? endMs - startMs : []));
  const totalDurationMs = durationsMs.reduce((total, duration) => total + duration, 0);
  const intervalCount = contractions.length - 1;
  const spanMs =
    intervalCount > 0 ? contractions[intervalCount].startMs - contractions[0].startMs : 0;
  return {
    durationSeconds:
      durationsMs.length > 0
        ? Math.max(1, Math.round(totalDurationMs / durationsMs.length / 1000))
        : null,
    intervalMinutes:
      intervalCount > 0 ? Math.round((spanMs / intervalCount / MINUTE_MS) * 10) / 10 : null,
  };
}
