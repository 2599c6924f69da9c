import { listRecords, type Chart } from './chart';
import { isBirthOutcome } from './collections/history/priorPregnancies';
import { calculateGestationalAge } from './dating';
import type { Episode, RecordOf } from './records';

export const TERM_FROM_DAYS = 37 * 7;
const BIRTH_FROM_DAYS = 20 * 7;

export interface Gtpal {
  gravida: number;
  term: number;
  preterm: number;
  abortions: number;
  living: number;
}

/** One pregnancy, whatever the number of babies. */
interface Pregnancy {
  /** `unknown` covers a pregnancy that is ongoing or whose end is not recorded. */
  ending: 'birth' | 'loss' | 'unknown';
  gestationDays: number | null;
  livingCount: number;
}

function describePriorPregnancy(pregnancy: RecordOf<'priorPregnancies'>): Pregnancy {
  const { outcome, gestationWeeks, livingCount, babyCount } = pregnancy;
  return {
    ending: isBirthOutcome(outcome) ? 'birth' : 'loss',
    gestationDays: gestationWeeks == null ? null : gestationWeeks * 7,
    livingCount: outcome === 'liveBirth' ? (livingCount ?? babyCount ?? 1) : 0,
  };
}

function describeEpisode(episode: Episode): Pregnancy {
  const { outcome, outcomeDate, edd, fetusCount } = episode;
  const gestationDays = outcomeDate ? calculateGestationalAge(edd, outcomeDate) : null;
  if (outcome === 'delivered') {
    return { ending: 'birth', gestationDays, livingCount: fetusCount ?? 1 };
  }
  return { ending: outcome === 'loss' ? 'loss' : 'unknown', gestationDays, livingCount: 0 };
}

function classifyPregnancy({ ending, gestationDays }: Pregnancy): keyof Gtpal | null {
  if (ending === 'unknown') {
    return null;
  }
  if (gestationDays === null) {
    return ending === 'birth' ? 'term' : 'abortions';
  }
  if (gestationDays < BIRTH_FROM_DAYS) {
    return 'abortions';
  }
  return gestationDays < TERM_FROM_DAYS ? 'preterm' : 'term';
}

/** Null until the obstetric history is recorded, since "not recorded" is not "none". */
export function calculateGtpal(chart: Chart): Gtpal | null {
  const priorPregnancies = listRecords(chart, 'priorPregnancies');
  if (priorPregnancies.length === 0 && !chart.client.hasNoPriorPregnancies) {
    return null;
  }
  const pregnancies = [
    ...priorPregnancies.map(describePriorPregnancy),
    ...listRecords(chart, 'episodes').map(describeEpisode),
  ];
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
