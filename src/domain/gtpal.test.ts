import { buildChart } from '../../dev/testing/buildChart';
import type { Chart } from './chart';
import { calculateGtpal, formatGtpal } from './gtpal';
import { listRiskFlags } from './riskFlags';

const TIMEZONE = 'America/Los_Angeles';
const FIRST_PREGNANCY = { hasNoPriorPregnancies: true };
const EPISODE = { id: 'episode', edd: '2027-02-01' };
const BIRTH = { episodeId: 'episode', birthAt: '2027-01-05T12:00:00.000Z' };

function getGtpalText(chart: Chart) {
  return formatGtpal(calculateGtpal(chart, TIMEZONE)!);
}

function listFlags(chart: Chart) {
  return listRiskFlags(chart, chart.records.episodes!.at(-1), '2027-01-11', TIMEZONE);
}

describe('calculateGtpal', () => {
  test('is null while the obstetric history is not recorded', () => {
    expect(calculateGtpal(buildChart({ episodes: [EPISODE] }), TIMEZONE)).toBeNull();
  });

  test('counts an ongoing pregnancy only in gravida', () => {
    expect(getGtpalText(buildChart({ episodes: [EPISODE] }, FIRST_PREGNANCY))).toBe('G1 P0000');
  });

  test.each([
    [{ outcome: 'liveBirth', gestationWeeks: 37 }, 'G1 P1001'],
    [{ outcome: 'liveBirth', gestationWeeks: 36, babyCount: 2 }, 'G1 P0102'],
    [{ outcome: 'liveBirth', gestationWeeks: 40, livingCount: 0 }, 'G1 P1000'],
    [{ outcome: 'stillbirth', gestationWeeks: 20 }, 'G1 P0100'],
    [{ outcome: 'miscarriage', gestationWeeks: 19 }, 'G1 P0010'],
    [{ outcome: 'ectopic' }, 'G1 P0010'],
  ] as const)('counts %j as %s', (pregnancy, expected) => {
    expect(getGtpalText(buildChart({ priorPregnancies: [pregnancy] }))).toBe(expected);
  });

  test('counts one live and one stillborn twin as one birth and one living child', () => {
    const newborns = [BIRTH, { ...BIRTH, outcome: 'stillbirth' as const }];

    expect(getGtpalText(buildChart({ episodes: [EPISODE], newborns }, FIRST_PREGNANCY))).toBe(
      'G1 P0101',
    );
  });

  test('counts a loss by its gestation on the outcome date', () => {
    const episode = { ...EPISODE, outcome: 'loss', outcomeDate: '2026-07-01' } as const;

    expect(getGtpalText(buildChart({ episodes: [episode] }, FIRST_PREGNANCY))).toBe('G1 P0010');
  });
});

describe('listRiskFlags', () => {
  test('flags an earlier loss from 20 weeks as a stillbirth', () => {
    const loss = {
      id: 'loss',
      edd: '2025-03-01',
      outcome: 'loss',
      outcomeDate: '2025-01-01',
    } as const;

    expect(listFlags(buildChart({ episodes: [loss, EPISODE] }))).toContain('priorStillbirth');
  });

  test('flags a cesarean and a hemorrhage from the history', () => {
    const chart = buildChart({
      episodes: [EPISODE],
      priorPregnancies: [
        { outcome: 'liveBirth', birthMode: 'vbac', complications: ['hemorrhage'] },
      ],
    });

    expect(listFlags(chart)).toEqual(['priorCesarean', 'priorHemorrhage']);
  });

  test('flags a cesarean from the hospital outcome of an earlier episode', () => {
    const chart = buildChart({
      episodes: [{ id: 'earlier', outcome: 'transferred' }, EPISODE],
      hospitalOutcomes: [{ episodeId: 'earlier', birthMode: 'cesarean' }],
    });

    expect(listFlags(chart)).toEqual(['priorCesarean']);
  });

  test('does not flag the episode’s own birth as a prior one', () => {
    const chart = buildChart({
      episodes: [EPISODE],
      newborns: [{ ...BIRTH, birthMode: 'cesarean' }],
    });

    expect(listFlags(chart)).toEqual([]);
  });
});
