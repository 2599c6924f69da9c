import { listRecords, listAmendedRecords, type Amended } from '../chart';
import { MINUTE_MS, type Instant } from '../dates';
import type { RecordOf } from '../records';
import {
  compareByTime,
  countBabies,
  listEpisodeRecords,
  type BirthChart,
  type LaborChart,
} from './birthChart';
import { getDoseKey, listUnbornBabies } from './timers';
import {
  getBabyLetter,
  type AmendedEntry,
  type BabyLetter,
  type EmergencyType,
  type Labor,
  type LaborEntry,
  type Newborn,
  type Transfer,
} from './types';

const LATE_ENTRY_MS = 30 * MINUTE_MS;
const DUPLICATE_WINDOW_MS = 10 * MINUTE_MS;
const CRITICAL_EVENT_MARGIN_MS = 24 * 60 * MINUTE_MS;

export type CriticalEvent = Amended<RecordOf<'criticalEvents'>>;

export type TimelineItem = { at: Instant } & (
  | { type: 'entry'; record: AmendedEntry }
  | { type: 'birth'; record: Amended<Newborn> }
  | { type: 'transfer'; record: Amended<Transfer> }
  | { type: 'criticalEvent'; record: CriticalEvent }
);

export function isLateEntry(at: Instant, createdAt: Instant): boolean {
  return Date.parse(createdAt) - Date.parse(at) > LATE_ENTRY_MS;
}

export function isAddedAfterSignOff(labor: Labor, entry: LaborEntry): boolean {
  return labor.signedOff === true && labor.signedEntryIds?.includes(entry.id) === false;
}

function getDuplicateKey(entry: LaborEntry): string | null {
  if (entry.kind === 'medication' && entry.details?.drug) {
    return getDoseKey(entry);
  }
  return entry.kind === 'bloodLoss' ? `bloodLoss:${entry.details?.amountMl}` : null;
}

/** Doses of one drug, and equal amounts of blood, that are within 10 minutes of each other. */
export function findDuplicateIds(entries: readonly LaborEntry[]): Set<string> {
  const duplicateIds = new Set<string>();
  const latestByKey = new Map<string, LaborEntry>();
  for (const entry of entries) {
    const key = getDuplicateKey(entry);
    if (key === null) {
      continue;
    }
    const previous = latestByKey.get(key);
    if (previous && Date.parse(entry.at) - Date.parse(previous.at) <= DUPLICATE_WINDOW_MS) {
      duplicateIds.add(previous.id).add(entry.id);
    }
    latestByKey.set(key, entry);
  }
  return duplicateIds;
}

export function listCriticalEvents({ chart, episode }: BirthChart): CriticalEvent[] {
  return listAmendedRecords(chart, 'criticalEvents').filter(
    event => event.episodeId === episode.id && !event.isEnteredInError,
  );
}

/** The episode's critical events from a day before the labor's first record to a day after its last. */
export function listLaborCriticalEvents(birth: LaborChart): CriticalEvent[] {
  const times = [
    birth.labor.createdAt,
    ...birth.entries.map(entry => entry.at),
    ...birth.attendedNewborns.map(newborn => newborn.birthAt),
  ].map(at => Date.parse(at));
  const startMs = Math.min(...times) - CRITICAL_EVENT_MARGIN_MS;
  const endMs = Math.max(...times) + CRITICAL_EVENT_MARGIN_MS;
  return listCriticalEvents(birth).filter(
    ({ at }) => Date.parse(at) >= startMs && Date.parse(at) <= endMs,
  );
}

/** Includes entries that were entered in error. */
export function listLaborEntries({ chart, labor }: LaborChart): LaborEntry[] {
  return listRecords(chart, 'laborEntries').filter(entry => entry.laborId === labor.id);
}

/** Newest first. Entries that were entered in error stay, to be shown struck through. */
export function buildTimeline(birth: LaborChart): TimelineItem[] {
  const { chart, episode, labor } = birth;
  const transfers = labor.status === 'stopped' ? [] : birth.transfers;
  const items: TimelineItem[] = [
    ...birth.attendedNewborns.map(record => ({
      type: 'birth' as const,
      record,
      at: record.birthAt,
    })),
    ...listEpisodeRecords(chart, 'laborEntries', episode.id)
      .filter(entry => entry.laborId === labor.id)
      .map(record => ({ type: 'entry' as const, record, at: record.at })),
    ...transfers
      .filter(transfer => transfer.phase !== 'antepartum')
      .map(record => ({ type: 'transfer' as const, record, at: record.decidedAt })),
    ...listLaborCriticalEvents(birth).map(record => ({
      type: 'criticalEvent' as const,
      record,
      at: record.at,
    })),
  ];
  return items.sort(compareByTime).reverse();
}

export interface EmergencyLog {
  type: EmergencyType;
  /** Set when the pregnancy has several babies and the emergency is one baby's. */
  baby: BabyLetter | null;
  startedAt: Instant;
  isEnded: boolean;
  /** Oldest first, including the start and the end. */
  entries: AmendedEntry[];
}

/** A start opens a new log only once the previous one has ended, so two devices share one log. */
export function listEmergencyLogs(entries: readonly AmendedEntry[]): EmergencyLog[] {
  const logs: EmergencyLog[] = [];
  for (const entry of entries) {
    const { emergency: type, step } = entry.details ?? {};
    if (!type) {
      continue;
    }
    const baby = entry.baby ?? null;
    const latest = logs.filter(log => log.type === type && log.baby === baby).at(-1);
    if (!latest || (latest.isEnded && step === 'started')) {
      logs.push({ type, baby, startedAt: entry.at, isEnded: step === 'ended', entries: [entry] });
    } else {
      latest.entries.push(entry);
      latest.isEnded ||= step === 'ended';
    }
  }
  return logs;
}

export type EmergencySubject = Pick<EmergencyLog, 'type' | 'baby'>;

/** The logs that can be started. Among twins, each baby has its own. */
export function listEmergencySubjects(birth: BirthChart): EmergencySubject[] {
  const isMultiple = countBabies(birth) > 1;
  const bornBabies = isMultiple ? birth.attendedNewborns.map(getBabyLetter) : [];
  const nextBaby = isMultiple ? (listUnbornBabies(birth)[0] ?? null) : null;
  return [
    { type: 'hemorrhage', baby: null },
    { type: 'shoulderDystocia', baby: nextBaby },
    ...(bornBabies.length > 0 ? bornBabies : [nextBaby]).map(
      baby => ({ type: 'resuscitation', baby }) as const,
    ),
  ];
}
