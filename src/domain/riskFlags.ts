import { PREGNANCY } from './alerts/thresholds';
import { listRecords, type Chart } from './chart';
import type { CalendarDate } from './dates';
import { calculateGestationalAge } from './dating';
import { isAwaitingBirth } from './episodes';
import { classifyPregnancy, listPregnancies, type Pregnancy } from './gtpal';
import type { Episode } from './records';

const FLAGGED_CONDITIONS: readonly string[] = [
  'hypertension',
  'diabetes',
  'heartDisease',
  'clottingDisorder',
  'bleedingDisorder',
  'seizures',
];

const OBSTETRIC_FLAGS: Record<string, (pregnancy: Pregnancy) => boolean> = {
  priorCesarean: ({ hasCesarean }) => hasCesarean,
  priorHemorrhage: ({ complications }) => complications.includes('hemorrhage'),
  priorPreeclampsia: ({ complications }) => complications.includes('preeclampsia'),
  priorShoulderDystocia: ({ complications }) => complications.includes('shoulderDystocia'),
  priorRetainedPlacenta: ({ complications }) => complications.includes('retainedPlacenta'),
  priorInfantGbs: ({ complications }) => complications.includes('infantGbs'),
  priorPreterm: pregnancy => classifyPregnancy(pregnancy) === 'preterm',
  priorStillbirth: ({ hasStillbirth }) => hasStillbirth,
};

function listEpisodeFlags(
  chart: Chart,
  episode: Episode,
  today: CalendarDate,
  timezone: string,
): (string | false)[] {
  const others = listPregnancies(chart, timezone).filter(({ id }) => id !== episode.id);
  const isPregnant = isAwaitingBirth(chart, episode);
  const gestationDays = calculateGestationalAge(episode.edd, today) ?? 0;
  return [
    ...Object.entries(OBSTETRIC_FLAGS).map(([flag, isPresent]) => others.some(isPresent) && flag),
    (episode.fetusCount ?? 1) > 1 && 'multiple',
    isPregnant && gestationDays >= PREGNANCY.posttermFromDays && 'postterm',
    ...(episode.riskFlags ?? []),
  ];
}

/** Locale keys under `riskFlags`. The obstetric flags apply only during an `episode`. */
export function listRiskFlags(
  chart: Chart,
  episode: Episode | undefined,
  today: CalendarDate,
  timezone: string,
): string[] {
  const answers = listRecords(chart, 'healthHistories')[0]?.answers;
  const flags = [
    answers?.acceptsTransfusion === 'no' && 'declinesBlood',
    ...(episode ? listEpisodeFlags(chart, episode, today, timezone) : []),
    episode && answers?.gynecologicConditions?.includes('uterineSurgery') && 'uterineSurgery',
    ...(answers?.medicalConditions ?? []).filter(name => FLAGGED_CONDITIONS.includes(name)),
  ];
  return [...new Set(flags.filter(flag => typeof flag === 'string'))];
}
