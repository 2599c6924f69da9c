import { LABOR } from './alerts/birthThresholds';
import { PREGNANCY } from './alerts/thresholds';
import { listAmendedRecords, listRecords, type Chart } from './chart';
import { isBirthOutcome } from './collections/history/priorPregnancies';
import { calculateGestationalAge } from './dating';
import { findPregnancyEndDate, listBirths } from './episodes';
import { sumBloodLoss } from './labor/summary';
import type { Episode, RecordOf } from './records';

export interface Gtpal {
  gravida: number;
  term: number;
  preterm: number;
  abortions: number;
  living: number;
}

/** One pregnancy, from the history or from an episode, whatever the number of babies. */
export interface Pregnancy {
  id: string;
  /** `unknown` covers a pregnancy that goes on or whose end is not recorded. */
  ending: 'birth' | 'loss' | 'unknown';
  gestationDays: number | null;
  livingCount: number;
  hasStillbirth: boolean;
  hasCesarean: boolean;
  complications: readonly string[];
}

function summarizePriorPregnancy(pregnancy: RecordOf<'priorPregnancies'>): Pregnancy {
  const { id, outcome, gestationWeeks, livingCount, babyCount, birthMode } = pregnancy;
  return {
    id,
    ending: isBirthOutcome(outcome) ? 'birth' : 'loss',
    gestationDays: gestationWeeks == null ? null : gestationWeeks * 7,
    livingCount: outcome === 'liveBirth' ? (livingCount ?? babyCount ?? 1) : 0,
    hasStillbirth: outcome === 'stillbirth',
    hasCesarean: isBirthOutcome(outcome) && (birthMode === 'cesarean' || birthMode === 'vbac'),
    complications: pregnancy.complications ?? [],
  };
}

function summarizeEpisode(chart: Chart, episode: Episode, timezone: string): Pregnancy {
  const births = listBirths(chart, episode);
  const endDate = findPregnancyEndDate(chart, episode, timezone);
  const hospitalOutcomes = listRecords(chart, 'hospitalOutcomes').filter(
    outcome => outcome.episodeId === episode.id,
  );
  const isBirth = births.length > 0 || episode.outcome === 'delivered';
  const endingWithoutBirth = episode.outcome === 'loss' ? 'loss' : 'unknown';
  const gestationDays = endDate ? calculateGestationalAge(episode.edd, endDate) : null;
  const isLateLoss =
    !isBirth && episode.outcome === 'loss' && (gestationDays ?? 0) >= PREGNANCY.birthFromDays;
  const presumedLivingCount = isBirth ? (episode.fetusCount ?? 1) : 0;
  return {
    id: episode.id,
    ending: isBirth ? 'birth' : endingWithoutBirth,
    gestationDays,
    livingCount:
      births.length > 0
        ? births.filter(({ outcome }) => (outcome ?? 'live') === 'live').length
        : presumedLivingCount,
    hasStillbirth: isLateLoss || births.some(({ outcome }) => outcome === 'stillbirth'),
    hasCesarean: [...births, ...hospitalOutcomes].some(({ birthMode }) => birthMode === 'cesarean'),
    complications: [
      ...listComplications(chart, episode),
      ...hospitalOutcomes.flatMap(outcome => outcome.complications ?? []),
    ],
  };
}

/** The charted complications, and those that the charted entries imply. */
function listComplications(chart: Chart, episode: Episode): string[] {
  const isValid = (record: { episodeId: string; isEnteredInError: boolean }): boolean =>
    record.episodeId === episode.id && !record.isEnteredInError;
  const entries = listAmendedRecords(chart, 'laborEntries').filter(isValid);
  const bloodLossMl = sumBloodLoss(entries) ?? 0;
  return [
    ...listAmendedRecords(chart, 'postpartumRecords')
      .filter(isValid)
      .flatMap(record => record.complications ?? []),
    ...entries.flatMap(({ details }) => details?.emergency ?? []),
    ...(bloodLossMl >= LABOR.hemorrhageMl ? ['hemorrhage'] : []),
  ];
}

export function listPregnancies(chart: Chart, timezone: string): Pregnancy[] {
  return [
    ...listRecords(chart, 'priorPregnancies').map(summarizePriorPregnancy),
    ...listRecords(chart, 'episodes').map(episode => summarizeEpisode(chart, episode, timezone)),
  ];
}

/** A birth of unknown gestation counts as term, and a loss as before 20 weeks. */
export function classifyPregnancy({ ending, gestationDays }: Pregnancy): keyof Gtpal | null {
  if (ending === 'unknown') {
    return null;
  }
  if (gestationDays === null) {
    return ending === 'birth' ? 'term' : 'abortions';
  }
  if (gestationDays < PREGNANCY.birthFromDays) {
    return 'abortions';
  }
  return gestationDays < PREGNANCY.termFromDays ? 'preterm' : 'term';
}

/** Null until the obstetric history is recorded, since "not recorded" is not "none". */
export function calculateGtpal(chart: Chart, timezone: string): Gtpal | null {
  if (listRecords(chart, 'priorPregnancies').length === 0 && !chart.client.hasNoPriorPregnancies) {
    return null;
  }
  const pregnancies = listPregnancies(chart, timezone);
  const classes = pregnancies.map(classifyPregnancy);
  const countClass = (name: keyof Gtpal): number => classes.filter(other => other === name).length;
  return {
    gravida: pregnancies.length,
    term: countClass('term'),
    preterm: countClass('preterm'),
    abortions: countClass('abortions'),
    living: pregnancies.reduce((total, { livingCount }) => total + livingCount, 0),
  };
}

/** "G3 P1011"; the counts are separated once one has two digits. */
export function formatGtpal({ gravida, term, preterm, abortions, living }: Gtpal): string {
  const counts = [term, preterm, abortions, living];
  return `G${gravida} P${counts.join(counts.some(count => count > 9) ? '-' : '')}`;
}
