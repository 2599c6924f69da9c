import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DividedList } from '../../../components/common/ListRow';
import { Text } from '../../../components/common/Text';
import { TrendChart, type ChartPoint } from '../../../components/common/TrendChart';
import { useFormatter } from '../../../contexts/RegionalContext';
import { listRecords, type Chart } from '../../../domain/chart';
import { toInstant } from '../../../domain/dates';
import { listSameTestResults } from '../../../domain/labs/grouping';
import {
  calculateTicks,
  parseNumericValue,
  parseReferenceRange,
} from '../../../domain/labs/ranges';
import { getResultSeverity, getResultTime } from '../../../domain/labs/results';
import type { LabResult } from '../../../domain/labs/types';
import { describeCollection } from '../describeCollection';
import { ResultRow } from './ResultRow';

const POINT_SEVERITIES = { critical: 'urgent', abnormal: 'warning' } as const;

interface Props {
  chart: Chart;
  result: LabResult;
}

function buildPoints(results: readonly LabResult[]): ChartPoint[] {
  return results.flatMap(result => {
    const y = parseNumericValue(result.value);
    const severity = getResultSeverity(result);
    const x = Date.parse(getResultTime(result));
    return y === null
      ? []
      : [{ x, y, severity: severity ? POINT_SEVERITIES[severity] : undefined }];
  });
}

/** Every result of one test in the client's chart. */
export function ResultTrend({ chart, result }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const results = listSameTestResults(result, listRecords(chart, 'labResults'));
  const points = buildPoints(results);
  const range = parseReferenceRange(result.referenceRange);
  const limits = [range?.low, range?.high].filter(limit => limit !== undefined);
  const xValues = [...new Set([points.at(0)?.x ?? 0, points.at(-1)?.x ?? 0])];
  const yTicks =
    points.length > 0 ? calculateTicks([...points.map(point => point.y), ...limits]) : [];
  const band = { low: range?.low ?? yTicks[0], high: range?.high ?? yTicks[yTicks.length - 1] };
  return (
    <>
      {xValues.length > 1 && (
        <TrendChart
          label={t('labResult.trend', { test: result.test, count: points.length })}
          series={[points]}
          xTicks={xValues.map(x => ({ value: x, label: formatter.formatShortDay(toInstant(x)) }))}
          yTicks={yTicks}
          band={range ? xValues.map(x => ({ x, ...band })) : undefined}
          height={200}
        />
      )}
      <DividedList>
        {[...results].reverse().map(item => (
          <ResultRow
            key={item.id}
            result={item}
            title={describeCollection(formatter, chart, item)}
          />
        ))}
      </DividedList>
      {results.length < 2 && <Text color="textSecondary">{t('labResult.noTrend')}</Text>}
    </>
  );
}
