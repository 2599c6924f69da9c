import { listRecords, type Chart } from '../chart';
import { LABOR } from '../alerts/birthThresholds';
import { PREGNANCY } from '../alerts/thresholds';
import { TRIMESTER_START_DAYS } from '../dating';
import type { BirthChart } from '../labor/birthChart';
import { sumBloodLoss } from '../labor/summary';
import type { Episode } from '../records';

const TEAR_CODES: Record<string, string> = {
  first: 'O70.0',
  second: 'O70.1',
  thirdA: 'O70.21',
  thirdB: 'O70.22',
  thirdC: 'O70.23',
  fourth: 'O70.3',
};
const COMPLICATION_CODES: Record<string, string> = {
  hemorrhage: 'O72.1',
  shoulderDystocia: 'O66.0',
  retainedPlacenta: 'O73.0',
};
/** By number of babies, then by number of stillbirths. */
const OUTCOME_CODES = [[], ['Z37.0', 'Z37.1'], ['Z37.2', 'Z37.3', 'Z37.4']];

export function getGestationCode(gestationDays: number): string {
  const weeks = Math.floor(gestationDays / 7);
  if (weeks < 8) {
    return 'Z3A.01';
  }
  return weeks > 42 ? 'Z3A.49' : `Z3A.${String(weeks).padStart(2, '0')}`;
}

function getTrimester(gestationDays: number): number {
  return TRIMESTER_START_DAYS.filter(startDay => gestationDays >= startDay).length;
}

/** The fourth character of Z34: first pregnancy, other, or unspecified while no history exists. */
function getGravidityDigit(chart: Chart, episode: Episode): number {
  const hasEarlierEpisode = listRecords(chart, 'episodes').some(
    other => other.edd && episode.edd && other.edd < episode.edd,
  );
  if (hasEarlierEpisode || listRecords(chart, 'priorPregnancies').length > 0) {
    return 8;
  }
  return chart.client.hasNoPriorPregnancies ? 0 : 9;
}

export function suggestPrenatalCodes(
  chart: Chart,
  episode: Episode,
  gestationDays: number,
): string[] {
  const trimester = getTrimester(gestationDays);
  const supervisionCode =
    (episode.fetusCount ?? 1) > 1
      ? `O30.${['00', '10', '20'][(episode.fetusCount ?? 2) - 2]}${trimester}`
      : `Z34.${getGravidityDigit(chart, episode)}${trimester}`;
  return [supervisionCode, getGestationCode(gestationDays)];
}

export function suggestFalseLaborCodes(gestationDays: number): string[] {
  const isTerm = gestationDays >= PREGNANCY.termFromDays;
  return [
    isTerm ? 'O47.1' : `O47.0${Math.max(getTrimester(gestationDays), 2)}`,
    getGestationCode(gestationDays),
  ];
}

/** Empty when the chart shows a complication that has no code here, so that the biller chooses. */
export function suggestBirthCodes(birth: BirthChart, gestationDays: number): string[] {
  const { newborns, postpartumRecord, entries } = birth;
  const stillbirthCount = newborns.filter(({ outcome }) => outcome === 'stillbirth').length;
  const complications = [
    ...(postpartumRecord?.complications ?? []),
    ...entries.flatMap(({ details }) => details?.emergency ?? []),
    ...((sumBloodLoss(entries) ?? 0) >= LABOR.hemorrhageMl ? ['hemorrhage'] : []),
  ].filter(name => name !== 'none' && name !== 'resuscitation');
  const codes = [
    newborns.length === 2 && 'O30.003',
    stillbirthCount > 0 && 'O36.4XX0',
    gestationDays < PREGNANCY.termFromDays && getTrimester(gestationDays) === 3 && 'O60.14X0',
    newborns.some(({ birthMode }) => birthMode === 'vaginalBreech') && 'O32.1XX0',
    ...complications.map(name => COMPLICATION_CODES[name]),
    TEAR_CODES[postpartumRecord?.perineum ?? ''],
    birth.episode.gbsStatus === 'positive' && 'O99.824',
  ].filter((code): code is string => Boolean(code));
  const isUncomplicated =
    codes.length === 0 &&
    complications.length === 0 &&
    gestationDays >= PREGNANCY.termFromDays &&
    newborns.every(({ birthMode }) => ['vaginal', 'water'].includes(birthMode ?? 'vaginal'));
  const principalCodes = isUncomplicated ? ['O80'] : [...new Set(codes)].slice(0, 2);
  const outcomeCode = OUTCOME_CODES[newborns.length]?.[stillbirthCount];
  return principalCodes.length > 0 && outcomeCode
    ? [...principalCodes, outcomeCode, getGestationCode(gestationDays)]
    : [];
}

export function suggestInfantCode(ageDays: number): string {
  if (ageDays < 8) {
    return 'Z00.110';
  }
  return ageDays <= 28 ? 'Z00.111' : 'Z00.129';
}
