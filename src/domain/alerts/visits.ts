import { EPDS_FIELDS, EXAM_SYSTEM_FIELDS } from '../collections/visitSections';
import {
  DAY_MS,
  MINUTE_MS,
  countDaysBetween,
  countMinutesBetween,
  toCalendarDate,
  type Instant,
} from '../dates';
import { calculateGestationalAge } from '../dating';
import type { PathValues } from '../paths';
import type { Client, Episode } from '../records';
import { pickFinding, toReading, type Finding } from './finding';
import { assessAdultVitals, assessPrenatalVisit, assessWarningSymptoms } from './maternal';
import { assessNewbornSigns, assessNewbornVitals, assessNewbornWeightLoss } from './newborn';
import { AGE, EPDS } from './thresholds';

const DAY_MINUTES = DAY_MS / MINUTE_MS;
/** The adult limits that do not depend on age. */
const CHILD_ALERT_PATHS = ['vitals.tempC', 'vitals.spo2', 'vitals.glucoseMgDl'];

export interface BirthFacts {
  birthAt?: Instant;
  birthWeightG?: number | null;
}

/** What a visit's alerts depend on besides its own values. */
export interface VisitContext extends BirthFacts {
  client: Pick<Client, 'type' | 'dob' | 'sex'>;
  episode?: Episode;
  timezone: string;
}

/** Null unless all ten items are scored. */
export function calculateEpdsTotal(values: PathValues): number | null {
  const total = EPDS_FIELDS.reduce((sum, { path }) => sum + toReading(values[path]), 0);
  return Number.isNaN(total) ? null : total;
}

export function assessEpds(values: PathValues): Finding[] {
  // Further items can only raise the sum, so a partial set can already alert.
  const total = EPDS_FIELDS.reduce((sum, { path }) => sum + Number(values[path] ?? 0), 0);
  return [
    ...pickFinding('epds.item10', [
      [toReading(values['epds.item10']) > 0, 'urgent', 'selfHarmThoughts'],
    ]),
    ...pickFinding('epds', [
      [total >= EPDS.urgentTotal, 'urgent', 'veryHighEpds'],
      [total >= EPDS.warningTotal, 'warning', 'highEpds'],
    ]),
  ];
}

export function getAgeDays(
  date: unknown,
  { client, birthAt, timezone }: VisitContext,
): number | null {
  const dob = birthAt ? toCalendarDate(birthAt, timezone) : client.dob;
  return dob && typeof date === 'string'
    ? countDaysBetween(dob, toCalendarDate(date, timezone))
    : null;
}

/** A signed visit keeps the age that it was signed with. */
export function getGestationDays(
  values: PathValues,
  { episode, timezone }: VisitContext,
): number | null {
  if (typeof values.gestationalAgeDays === 'number') {
    return values.gestationalAgeDays;
  }
  return typeof values.date === 'string'
    ? calculateGestationalAge(episode?.edd, toCalendarDate(values.date, timezone))
    : null;
}

function assessYoungInfant(
  values: PathValues,
  context: VisitContext,
  ageDays: number | null,
): Finding[] {
  // Without a time of birth, only the day of birth is known to be within the first 24 hours.
  const latestAgeMinutes = ageDays === null ? null : (ageDays + 1) * DAY_MINUTES - 1;
  const ageMinutes =
    context.birthAt && typeof values.date === 'string'
      ? countMinutesBetween(context.birthAt, values.date)
      : latestAgeMinutes;
  const hasJaundice = (values['fields.jaundice'] ?? 'none') !== 'none';
  return [
    ...assessNewbornVitals(values, ageMinutes),
    ...assessNewbornSigns('fields.jaundice', hasJaundice ? ['jaundice'] : [], ageMinutes),
  ];
}

function assessByAge(values: PathValues, context: VisitContext): Finding[] {
  const ageDays = getAgeDays(values.date, context);
  const isNewborn = values.kind === 'postpartumInfant' || context.client.type === 'newborn';
  if (ageDays === null ? isNewborn : ageDays <= AGE.newbornLimitsUntilDays) {
    return assessYoungInfant(values, context, ageDays);
  }
  const findings = assessAdultVitals(values);
  return toReading(ageDays) < AGE.adultLimitsFromDays
    ? findings.filter(({ path }) => CHILD_ALERT_PATHS.includes(path))
    : findings;
}

function assessByKind(values: PathValues, context: VisitContext): Finding[] {
  switch (values.kind) {
    case 'prenatal':
      return assessPrenatalVisit(values, {
        ...context.episode,
        gestationDays: getGestationDays(values, context),
      });
    case 'postpartumMother':
      return [
        ...assessAdultVitals(values, true),
        ...assessWarningSymptoms(values),
        ...assessEpds(values),
      ];
    default:
      return [
        ...assessByAge(values, context),
        ...assessNewbornSigns(
          'fields.breathingSigns',
          (values['fields.breathingSigns'] ?? []) as string[],
          null,
        ),
        ...assessNewbornWeightLoss(
          'fields.weightG',
          values['fields.weightG'],
          context.birthWeightG,
        ),
      ];
  }
}

/** The alerts of a visit of any kind. */
export function assessVisit(values: PathValues, context: VisitContext): Finding[] {
  const abnormalField = EXAM_SYSTEM_FIELDS.find(({ path }) => values[path] === 'abnormal');
  return [
    ...assessByKind(values, context),
    ...pickFinding('exam', [[abnormalField !== undefined, 'warning', 'abnormalExam']]),
  ];
}
