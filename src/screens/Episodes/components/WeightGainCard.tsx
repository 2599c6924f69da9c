import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/common/Card';
import { Text } from '../../../components/common/Text';
import { TrendChart, type ChartPoint } from '../../../components/common/TrendChart';
import { useFormatter } from '../../../contexts/RegionalContext';
import { getGainRangeAtWeek, getRecommendedGain } from '../../../domain/growth';
import type { Episode } from '../../../domain/records';
import { BODY_WEIGHT } from '../../../domain/units';
import type { DatedVisit } from '../../../domain/visits';

const TICK_WEEKS = [0, 10, 20, 30, 40];
const BAND_WEEKS = [0, 13, 40];
const GAIN_TICKS = { us: [0, 20, 40], metric: [0, 10, 20] };

export function WeightGainCard({
  episode,
  visits,
}: {
  episode: Episode;
  visits: DatedVisit[];
}): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { units } = formatter.settings;
  const { fromStored, symbol } = BODY_WEIGHT[units];
  const startKg = episode.prepregnancyWeightKg;
  const gain = getRecommendedGain(episode);
  const points = visits.flatMap(({ gestationDays, vitals, isEnteredInError }): ChartPoint[] => {
    if (isEnteredInError || gestationDays === null || vitals?.weightKg == null || startKg == null) {
      return [];
    }
    return [{ x: gestationDays / 7, y: fromStored(vitals.weightKg - startKg) }];
  });
  if (points.length === 0) {
    return null;
  }
  return (
    <Card title={t('growth.gainTitle')} titleSuffix={symbol} basis={300}>
      <TrendChart
        label={t('growth.gainChart')}
        series={[points]}
        xTicks={TICK_WEEKS.map(week => ({
          value: week,
          label: t('format.weeks', { weeks: week }),
        }))}
        yTicks={GAIN_TICKS[units]}
        band={BAND_WEEKS.flatMap(week => {
          const range = gain && getGainRangeAtWeek(gain, week);
          return range
            ? [{ x: week, low: fromStored(range.lowKg), high: fromStored(range.highKg) }]
            : [];
        })}
      />
      <Text variant="caption" color="textSecondary">
        {gain
          ? t('growth.gainBand', {
              low: formatter.formatMeasure(gain.lowKg, BODY_WEIGHT),
              high: formatter.formatMeasure(gain.highKg, BODY_WEIGHT),
            })
          : t('growth.gainNoBand')}
      </Text>
    </Card>
  );
}
