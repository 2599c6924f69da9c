import { MILLILITERS, listKindFields } from '../../domain/collections/labor/laborEntries';
import { findField } from '../../domain/collections/registry';
import type { Instant } from '../../domain/dates';
import { APGAR_MINUTES, calculateApgarTotal, isApgarStarted } from '../../domain/labor/apgar';
import { countBabies, type BirthChart } from '../../domain/labor/birthChart';
import {
  getBabyLetter,
  type BabyLetter,
  type LaborEntry,
  type Newborn,
  type ChecklistItem,
  type Transfer,
} from '../../domain/labor/types';
import { assessOximetryScreen } from '../../domain/labor/oximetry';
import type { EmergencySubject } from '../../domain/labor/timeline';
import { flattenDocument } from '../../domain/paths';
import type { CollectionName, Practice } from '../../domain/records';
import { joinParts, type Formatter } from './formatter';

/** The value at `path` in words, or null when it is not recorded. */
export function formatRecordValue(
  formatter: Formatter,
  collection: CollectionName,
  record: object | undefined,
  path: string,
): string | null {
  const field = findField(collection, path);
  const value = flattenDocument(record ?? {})[path];
  return field && value != null ? formatter.formatFieldValue(field, value) : null;
}

/** "Baby", or "Baby B" when the pregnancy has more than one. */
export function formatBabyLabel(formatter: Formatter, birth: BirthChart, baby: BabyLetter): string {
  return countBabies(birth) > 1
    ? formatter.t(`laborEntry.fields.babyOptions.${baby}`)
    : formatter.t('newborn.baby');
}

export function formatNewbornName(
  formatter: Formatter,
  birth: BirthChart,
  newborn: Newborn,
): string {
  const firstName = newborn.firstName ?? formatBabyLabel(formatter, birth, getBabyLetter(newborn));
  return `${firstName} ${birth.chart.client.lastName}`;
}

/** One part for each APGAR score that was begun, such as "1 min: 6". */
export function listApgarResults(
  { t }: Formatter,
  newborn: Newborn,
): { minute: number; total: number | null; text: string }[] {
  return APGAR_MINUTES.filter(minute => isApgarStarted(newborn[`apgar${minute}`])).map(minute => {
    const score = newborn[`apgar${minute}`];
    const total = calculateApgarTotal(score);
    const result = total ?? t(score?.isNotObserved ? 'apgar.unobserved' : 'apgar.incomplete');
    return { minute, total, text: t('apgar.result', { minute, result }) };
  });
}

export function formatBloodLoss(formatter: Formatter, amountMl: number): string {
  return formatter.formatMeasure(amountMl, MILLILITERS);
}

/** "4:05", or "1:04:05" from an hour. */
export function formatElapsed(start: Instant, end: Instant): string {
  const seconds = Math.max(0, Math.floor((Date.parse(end) - Date.parse(start)) / 1000));
  const [hours, minutes] = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60];
  const pad = (value: number): string => String(value).padStart(2, '0');
  return `${hours > 0 ? `${hours}:${pad(minutes)}` : minutes}:${pad(seconds % 60)}`;
}

/** The labor's own address, or else that of the planned birthplace, named as such. */
export function describeBirthAddress(
  { t }: Formatter,
  { chart, episode, labor }: BirthChart,
  practice: Practice,
): string {
  if (labor?.birthAddress) {
    return labor.birthAddress;
  }
  const isAtBirthCenter = (labor?.birthplace ?? episode.plannedBirthplace) === 'birthCenter';
  const { street, city, state, postalCode } =
    (isAtBirthCenter ? practice : chart.client).address ?? {};
  const address = [street, city, [state, postalCode].filter(Boolean).join(' ')]
    .filter(Boolean)
    .join(', ');
  return address
    ? t(isAtBirthCenter ? 'labor.address.birthCenter' : 'labor.address.home', { address })
    : t('labor.address.missing');
}

/** The recorded values of the entry's kind, in form order. */
function listEntryParts(formatter: Formatter, entry: LaborEntry): string[] {
  const { t } = formatter;
  const values = flattenDocument(entry);
  return listKindFields(entry.kind).flatMap(field => {
    const value = values[field.path];
    if (value == null || value === false) {
      return [];
    }
    const text = formatter.formatFieldValue(field, value);
    switch (field.path) {
      case 'vitals.bpDia':
      case 'details.doseUnit':
        return [];
      case 'vitals.bpSys':
        return formatter.formatBloodPressure(Number(value), entry.vitals?.bpDia);
      case 'details.dose':
        return `${value} ${formatRecordValue(formatter, 'laborEntries', entry, 'details.doseUnit') ?? ''}`;
      case 'details.station':
        return t('laborEntry.parts.station', { text: Number(value) > 0 ? `+${value}` : text });
      default:
        return t([`laborEntry.parts.${field.path.split('.').pop()}`, 'laborEntry.parts.plain'], {
          text,
          lowerText: text.toLowerCase(),
          value,
        });
    }
  });
}

const KINDS_WITH_TITLE: readonly LaborEntry['kind'][] = [
  'contractions',
  'membranes',
  'bloodLoss',
  'babyVitals',
];

/** The words of a timeline row: its main value, then the rest. */
export function describeEntry(
  formatter: Formatter,
  birth: BirthChart,
  entry: LaborEntry,
): { title: string; detail: string } {
  const { t } = formatter;
  const { kind, details, notes } = entry;
  if (kind === 'stage') {
    const reason = details?.correctionReason;
    return {
      title: t(`labor.stageReached.${entry.stage}`),
      detail: joinParts(reason && t('labor.timeCorrected', { reason }), notes),
    };
  }
  if (kind === 'emergency') {
    const formatValue = (path: string): string =>
      formatRecordValue(formatter, 'laborEntries', entry, path) ?? '';
    return {
      title: formatValue('details.emergency'),
      detail: joinParts(formatValue('baby'), formatValue('details.step'), notes),
    };
  }
  const parts = listEntryParts(formatter, entry);
  const kindLabel = t(`laborEntry.fields.kindOptions.${kind}`);
  const [title, ...rest] =
    KINDS_WITH_TITLE.includes(kind) || parts.length === 0 ? [kindLabel, ...parts] : parts;
  const namesBaby = entry.baby && (countBabies(birth) > 1 || kind === 'medication');
  return {
    title,
    detail: joinParts(
      namesBaby && entry.baby && formatBabyLabel(formatter, birth, entry.baby),
      ...rest,
      notes,
      parts.length === 0 && !notes && t('laborEntry.detailsToFollow'),
    ),
  };
}

/** "Mother transferred", "Baby B transferred" or "Transfer cancelled". */
export function formatTransferTitle(
  formatter: Formatter,
  birth: BirthChart,
  transfer: Transfer,
): string {
  const { t } = formatter;
  const newborn = birth.newborns.find(({ id }) => id === transfer.newbornId);
  const subject = transfer.newbornId
    ? formatBabyLabel(formatter, birth, newborn ? getBabyLetter(newborn) : 'A')
    : t('transfer.mother');
  return t(transfer.cancelledAt ? 'transfer.cancelledTitle' : 'transfer.transferredTitle', {
    subject,
  });
}

/** "Done", with the result of a pulse oximetry screen. */
export function describeChecklistItem(formatter: Formatter, item: ChecklistItem): string {
  const { t } = formatter;
  const result = assessOximetryScreen(item.oximetry);
  return joinParts(
    t(`checklist.fields.statusOptions.${item.status}`),
    result && t(`checklist.oximetryResults.${result}`),
  );
}

export function formatEmergencyTitle({ t }: Formatter, { type, baby }: EmergencySubject): string {
  return joinParts(
    t(`laborEntry.fields.emergencyOptions.${type}`),
    baby && t(`laborEntry.fields.babyOptions.${baby}`),
  );
}
