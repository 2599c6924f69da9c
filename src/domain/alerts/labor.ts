import { findMatchingAllergy } from '../allergies';
import { countMinutesBetween, toCalendarDate, type Instant } from '../dates';
import { calculateGestationalAge } from '../dating';
import { hasUnbornBaby, type BirthChart, type LaborChart } from '../labor/birthChart';
import { summarizeLabor } from '../labor/summary';
import { listHeartTones, listUnbornBabies } from '../labor/timers';
import { getBabyLetter, type LaborEntry } from '../labor/types';
import { flattenDocument, type PathValues } from '../paths';
import { listPrenatalVisits } from '../visits';
import { LABOR } from './birthThresholds';
import { pickFinding, toReading, type Finding } from './finding';
import { assessAdultVitals, assessFetalHeartRate } from './maternal';
import { assessNewbornSigns, assessNewbornVitals } from './newborn';

function hasMeconium(fluid: unknown): boolean {
  return fluid === 'thinMeconium' || fluid === 'thickMeconium';
}

function isNotCephalic(presentation: unknown): boolean {
  return presentation != null && presentation !== 'cephalic';
}

export function assessBloodLoss(totalMl: number | null): Finding[] {
  return pickFinding('details.amountMl', [
    [toReading(totalMl) >= LABOR.hemorrhageMl, 'urgent', 'hemorrhage'],
    [toReading(totalMl) >= LABOR.highBloodLossMl, 'warning', 'highBloodLoss'],
  ]);
}

function assessBabyEntry(values: PathValues, birth: BirthChart): Finding[] {
  const newborn = birth.newborns.find(candidate => getBabyLetter(candidate) === values.baby);
  const ageMinutes =
    newborn && typeof values.at === 'string'
      ? countMinutesBetween(newborn.birthAt, values.at)
      : null;
  const signs = (values['details.babySigns'] ?? []) as string[];
  return [
    ...assessNewbornVitals(values, ageMinutes),
    ...assessNewbornSigns('details.babySigns', signs, ageMinutes),
  ];
}

export function assessEntry(values: PathValues, birth: BirthChart): Finding[] {
  if (values.kind === 'babyVitals') {
    return assessBabyEntry(values, birth);
  }
  const drug = values['details.drug'];
  const matchesAllergy =
    typeof drug === 'string' &&
    !values.baby &&
    findMatchingAllergy(birth.chart, drug) !== undefined;
  return [
    ...assessAdultVitals(values, true),
    ...assessFetalHeartRate('fhr', values.fhr),
    ...pickFinding('details.isFhrNotHeard', [
      [values['details.isFhrNotHeard'] === true, 'urgent', 'heartTonesNotHeard'],
    ]),
    ...pickFinding('details.presentation', [
      [isNotCephalic(values['details.presentation']), 'warning', 'notCephalic'],
    ]),
    ...pickFinding('details.fluid', [
      [hasMeconium(values['details.fluid']), 'warning', 'meconium'],
    ]),
    ...pickFinding('details.drug', [[matchesAllergy, 'urgent', 'drugMatchesAllergy']]),
    ...pickFinding('event', [
      [values.event === 'cordProlapse' || values.event === 'seizure', 'urgent', 'warningSign'],
    ]),
  ];
}

export interface LaborFinding extends Finding {
  /** Set when the finding is a newborn's. */
  baby?: LaborEntry['baby'];
}

/** The findings of the latest reading of each vital sign, so a partial set clears no other alert. */
function assessLatestReadings(birth: BirthChart): LaborFinding[] {
  const { entries } = birth;
  const heartTones = listUnbornBabies(birth).flatMap(baby =>
    listHeartTones(entries, baby).slice(-1),
  );
  const findingsByReading = new Map<string, LaborFinding[]>();
  for (const entry of [
    ...entries.filter(({ kind }) => /^(babyV|v)itals$/.test(kind)),
    ...heartTones,
  ]) {
    const values = flattenDocument(entry);
    const findings = assessEntry(values, birth);
    const baby = entry.kind === 'babyVitals' ? entry.baby : undefined;
    const paths = Object.keys(values).filter(path => values[path] != null);
    for (const path of baby ? [...paths, 'details.babySigns'] : paths) {
      findingsByReading.set(
        `${entry.kind}:${entry.baby}:${path}`,
        findings.filter(finding => finding.path === path).map(finding => ({ ...finding, baby })),
      );
    }
  }
  return [...findingsByReading.values()].flat();
}

/** What stands out about the labor as of `now`, urgent findings first. */
export function assessLabor(birth: LaborChart, now: Instant, timezone: string): LaborFinding[] {
  const { chart, episode, labor, entries, stageTimes } = birth;
  const summary = summarizeLabor({ ...birth, newborns: birth.attendedNewborns });
  const lastBirthAt = hasUnbornBaby(birth) ? undefined : birth.attendedNewborns.at(-1)?.birthAt;
  const minutesSince = (start: Instant | null | undefined, end: Instant): number =>
    start ? countMinutesBetween(start, end) : NaN;
  const gestationDays = calculateGestationalAge(
    episode.edd,
    toCalendarDate(stageTimes.birth ?? labor.createdAt, timezone),
  );
  const presentation = [
    ...listPrenatalVisits(chart, episode, timezone)
      .filter(visit => !visit.isEnteredInError)
      .flatMap(visit => visit.fields?.presentation ?? []),
    ...entries.flatMap(entry => entry.details?.presentation ?? []),
  ].at(-1);
  const rupturedMinutes = minutesSince(summary.membranesRupturedAt, lastBirthAt ?? now);
  const isPlacentaOverdue =
    !stageTimes.placenta && minutesSince(lastBirthAt, now) >= LABOR.retainedPlacentaMinutes;
  const warnings: [boolean, string][] = [
    [rupturedMinutes >= LABOR.prolongedRuptureMinutes, 'prolongedRupture'],
    [entries.some(entry => hasMeconium(entry.details?.fluid)), 'meconium'],
    [toReading(gestationDays) < LABOR.termDays, 'pretermLabor'],
    [!lastBirthAt && isNotCephalic(presentation), 'notCephalic'],
    [isPlacentaOverdue, 'retainedPlacenta'],
  ];
  const findings = [
    ...assessLatestReadings(birth),
    ...assessBloodLoss(summary.bloodLossMl),
    ...warnings.flatMap(([isPresent, name]) => pickFinding(name, [[isPresent, 'warning', name]])),
  ];
  return [
    ...findings.filter(finding => finding.severity === 'urgent'),
    ...findings.filter(finding => finding.severity === 'warning'),
  ];
}
