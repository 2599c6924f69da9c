import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/common/Card';
import { Row } from '../../../components/common/Layout';
import { Text } from '../../../components/common/Text';
import { TrendChart, type ChartPoint, type ChartTick } from '../../../components/common/TrendChart';
import { useFormatter } from '../../../contexts/RegionalContext';
import { assessFetalHeartRate } from '../../../domain/alerts/maternal';
import { FETAL } from '../../../domain/alerts/thresholds';
import { HOUR_MS, toInstant } from '../../../domain/dates';
import { countBabies, type LaborChart } from '../../../domain/labor/birthChart';
import { listHeartTones } from '../../../domain/labor/timers';
import { BABY_LETTERS } from '../../../domain/labor/types';
import { BEATS_PER_MINUTE, CENTIMETERS } from '../../../domain/units';
import { joinParts, type Formatter } from '../../../services/formatting/formatter';
import { formatBabyLabel } from '../../../services/formatting/labor';

const MAX_INTERVAL_COUNT = 5;
const CARD_WIDTH = 320;
const CHART_HEIGHT = 130;
const HEART_RATE_TICKS = [FETAL.lowHeartRate, 135, FETAL.highHeartRate];
const DILATION_TICKS = [4, 6, 8, 10];

/** Whole hours that cover `points`, at most six of them. */
function buildHourTicks(formatter: Formatter, points: readonly ChartPoint[]): ChartTick[] {
  if (points.length === 0) {
    return [];
  }
  const times = points.map(point => point.x);
  const firstHour = Math.floor(Math.min(...times) / HOUR_MS);
  const hourCount = Math.max(1, Math.ceil(Math.max(...times) / HOUR_MS) - firstHour);
  const step = Math.ceil(hourCount / MAX_INTERVAL_COUNT);
  return Array.from({ length: Math.ceil(hourCount / step) + 1 }, (_, index) => {
    const value = (firstHour + index * step) * HOUR_MS;
    return { value, label: formatter.formatTime(toInstant(value)) };
  });
}

function LaborChartCards({ birth }: { birth: LaborChart }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const babies = BABY_LETTERS.slice(0, countBabies(birth));
  const heartRates = babies.map(baby =>
    listHeartTones(birth.entries, baby).flatMap(({ at, fhr }) =>
      fhr == null
        ? []
        : { x: Date.parse(at), y: fhr, severity: assessFetalHeartRate('fhr', fhr)[0]?.severity },
    ),
  );
  const dilations = birth.entries.flatMap(({ at, dilationCm }) =>
    dilationCm == null ? [] : { x: Date.parse(at), y: dilationCm },
  );
  const xTicks = buildHourTicks(formatter, [...heartRates.flat(), ...dilations]);
  return (
    <Row gap="md" wrap align="stretch">
      {babies.map((baby, index) => (
        <Card
          key={baby}
          basis={CARD_WIDTH}
          gap="xs"
          paddingY="md"
          title={joinParts(
            t('laborEntry.fields.fhr'),
            babies.length > 1 && formatBabyLabel(formatter, birth, baby),
          )}
          titleSuffix={BEATS_PER_MINUTE.us.symbol}
        >
          {heartRates[index].length > 0 ? (
            <TrendChart
              label={t('labor.charts.heartRate')}
              series={[heartRates[index]]}
              xTicks={xTicks}
              yTicks={HEART_RATE_TICKS}
              band={xTicks.map(({ value }) => ({
                x: value,
                low: FETAL.lowHeartRate,
                high: FETAL.highHeartRate,
              }))}
              height={CHART_HEIGHT}
            />
          ) : (
            <Text color="textSecondary">{t('labor.charts.noHeartRate')}</Text>
          )}
        </Card>
      ))}
      <Card
        basis={CARD_WIDTH}
        gap="xs"
        paddingY="md"
        title={t('laborEntry.fields.dilationCm')}
        titleSuffix={CENTIMETERS.us.symbol}
      >
        {dilations.length > 0 ? (
          <TrendChart
            label={t('labor.charts.dilation')}
            series={[dilations]}
            xTicks={xTicks}
            yTicks={DILATION_TICKS}
            height={CHART_HEIGHT}
          />
        ) : (
          <Text color="textSecondary">{t('labor.charts.noDilation')}</Text>
        )}
      </Card>
    </Row>
  );
}

/** The heart rate of each baby and the dilation, on one time axis. */
export const LaborCharts = memo(LaborChartCards);
