import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/common/Card';
import { Text } from '../../../components/common/Text';
import { TrendChart, type ChartPoint } from '../../../components/common/TrendChart';
import { useRegionalSettings } from '../../../contexts/RegionalContext';
import { assessNewbornWeightLoss } from '../../../domain/alerts/newborn';
import { getAgeDays, type BirthFacts } from '../../../domain/alerts/visits';
import type { Amended } from '../../../domain/chart';
import {
  PERCENTILE_97_Z,
  WHO_WEEK_COUNT,
  calculateWeightAtZScore,
  calculateWeightZScore,
} from '../../../domain/growth';
import type { Client, Visit } from '../../../domain/records';
import { BODY_WEIGHT } from '../../../domain/units';

const EARLY_WEEKS = [0, 1, 2, 3, 4, 5, 6];
const ALL_WEEKS = [0, 2, 4, 6, 8, 10, WHO_WEEK_COUNT];
const WEIGHT_TICKS = {
  us: { early: [6, 8, 10, 12, 14], all: [6, 9, 12, 15, 18] },
  metric: { early: [3, 4, 5, 6], all: [2, 4, 6, 8] },
};

interface Props {
  client: Client;
  birth: BirthFacts;
  visits: Amended<Visit>[];
}

/** WHO weight-for-age, over the weeks that its table covers. */
export function GrowthChartCard({ client, birth, visits }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { timezone, units } = useRegionalSettings();
  const unit = BODY_WEIGHT[units];
  const toDisplayed = (grams: number): number => unit.fromStored(grams / 1000);

  function buildPoint(ageDays: number | null, weightG: number | null | undefined): ChartPoint[] {
    if (ageDays === null || ageDays < 0 || ageDays > WHO_WEEK_COUNT * 7 || weightG == null) {
      return [];
    }
    const isOutsideBand =
      Math.abs(calculateWeightZScore(client.sex, ageDays, weightG) ?? 0) > PERCENTILE_97_Z;
    const [loss] = assessNewbornWeightLoss('', weightG, birth.birthWeightG);
    return [
      {
        x: ageDays / 7,
        y: toDisplayed(weightG),
        severity: loss?.severity ?? (isOutsideBand ? 'warning' : undefined),
      },
    ];
  }

  const points = [
    ...buildPoint(0, birth.birthWeightG),
    ...visits
      .filter(visit => !visit.isEnteredInError)
      .flatMap(visit =>
        buildPoint(getAgeDays(visit.date, { ...birth, client, timezone }), visit.fields?.weightG),
      ),
  ].sort((first, second) => first.x - second.x);
  if (points.length === 0) {
    return null;
  }
  const isEarly = points.every(({ x }) => x <= Math.max(...EARLY_WEEKS));
  const weeks = isEarly ? EARLY_WEEKS : ALL_WEEKS;
  const band = Array.from({ length: Math.max(...weeks) + 1 }, (_, week) => week).flatMap(week => {
    const [low, high] = [-PERCENTILE_97_Z, PERCENTILE_97_Z].map(zScore =>
      calculateWeightAtZScore(client.sex, week * 7, zScore),
    );
    return low && high ? [{ x: week, low: toDisplayed(low), high: toDisplayed(high) }] : [];
  });
  return (
    <Card title={t('growth.title')} titleSuffix={unit.symbol} gap="xs">
      <TrendChart
        label={t('growth.chart')}
        series={[points]}
        xTicks={weeks.map(week => ({
          value: week,
          label: week === 0 ? t('growth.birth') : t('format.weeks', { weeks: week }),
        }))}
        yTicks={WEIGHT_TICKS[units][isEarly ? 'early' : 'all']}
        band={band}
        height={220}
      />
      <Text variant="caption" color="textSecondary">
        {t(band.length > 0 ? 'growth.band' : 'growth.noBand')}
      </Text>
    </Card>
  );
}
