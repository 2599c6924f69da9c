import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/common/Card';
import { Row } from '../../../components/common/Layout';
import { TrendChart, type ChartPoint, type ChartTick } from '../../../components/common/TrendChart';
import { assessPrenatalVisit } from '../../../domain/alerts/maternal';
import { ADULT, FETAL } from '../../../domain/alerts/thresholds';
import { flattenDocument } from '../../../domain/paths';
import type { Episode } from '../../../domain/records';
import { CENTIMETERS, MILLIMETERS_OF_MERCURY } from '../../../domain/units';
import type { DatedVisit } from '../../../domain/visits';
import { WeightGainCard } from './WeightGainCard';

const CHART_BASIS = 300;
const FUNDAL_HEIGHT_WEEKS = [20, 24, 28, 32, 36, 40];
const BLOOD_PRESSURE_WEEKS = [8, 16, 24, 32, 40];

export function PrenatalCharts({
  episode,
  visits,
}: {
  episode: Episode;
  visits: DatedVisit[];
}): ReactElement | null {
  const { t } = useTranslation();

  function listPoints(path: string): ChartPoint[] {
    return visits.flatMap(visit => {
      const values = flattenDocument(visit);
      const { gestationDays } = visit;
      const y = values[path];
      if (visit.isEnteredInError || gestationDays === null || typeof y !== 'number') {
        return [];
      }
      const finding = assessPrenatalVisit(values, { ...episode, gestationDays }).find(
        candidate => candidate.path === path,
      );
      return [{ x: gestationDays / 7, y, severity: finding?.severity }];
    });
  }

  const buildTicks = (weeks: number[]): ChartTick[] =>
    weeks.map(week => ({ value: week, label: t('format.weeks', { weeks: week }) }));
  const fundalHeights = listPoints('fields.fundalHeightCm');
  const systolic = listPoints('vitals.bpSys');
  if (fundalHeights.length + systolic.length + listPoints('vitals.weightKg').length === 0) {
    return null;
  }
  return (
    <Row gap="md" wrap align="stretch">
      {fundalHeights.length > 0 && (
        <Card
          title={t('visit.fields.fundalHeightCm')}
          titleSuffix={CENTIMETERS.us.symbol}
          basis={CHART_BASIS}
        >
          <TrendChart
            label={t('flowsheet.fundalHeightChart')}
            series={[fundalHeights]}
            xTicks={buildTicks(FUNDAL_HEIGHT_WEEKS)}
            yTicks={[20, 30, 40]}
            band={FUNDAL_HEIGHT_WEEKS.map(week => ({
              x: week,
              low: week - FETAL.fundalHeightToleranceCm,
              high: week + FETAL.fundalHeightToleranceCm,
            }))}
          />
        </Card>
      )}
      {systolic.length > 0 && (
        <Card
          title={t('vitals.bloodPressure')}
          titleSuffix={MILLIMETERS_OF_MERCURY.us.symbol}
          basis={CHART_BASIS}
        >
          <TrendChart
            label={t('flowsheet.bloodPressureChart')}
            series={[systolic, listPoints('vitals.bpDia')]}
            xTicks={buildTicks(BLOOD_PRESSURE_WEEKS)}
            yTicks={[60, ADULT.highDiastolic, ADULT.highSystolic]}
            band={BLOOD_PRESSURE_WEEKS.map(week => ({
              x: week,
              low: ADULT.lowSystolic,
              high: ADULT.highSystolic,
            }))}
          />
        </Card>
      )}
      <WeightGainCard episode={episode} visits={visits} />
    </Row>
  );
}
