import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/common/Card';
import { Chip } from '../../../components/common/Chip';
import { Icon } from '../../../components/common/Icon';
import { Column, Row } from '../../../components/common/Layout';
import { DividedList } from '../../../components/common/ListRow';
import { Text } from '../../../components/common/Text';
import { Touchable } from '../../../components/common/Touchable';
import { useFormatter } from '../../../contexts/RegionalContext';
import { listRecords, type Chart } from '../../../domain/chart';
import { sortBySeverity } from '../../../domain/labs/grouping';
import { getResultSeverity, needsReview } from '../../../domain/labs/results';
import type { LabReport } from '../../../domain/labs/types';
import { ROUTES, useAppNavigation } from '../../../routes/types';
import { describeCollection } from '../describeCollection';
import { ResultRow } from './ResultRow';

const MIN_ROW_COUNT = 3;
const MAX_ROW_COUNT = 8;

/** A report's flagged results, filled up with its first other ones. */
export function ReportSummaryCard({
  chart,
  report,
}: {
  chart: Chart;
  report: LabReport;
}): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const results = sortBySeverity(
    listRecords(chart, 'labResults').filter(result => result.reportId === report.id),
  );
  const shown = results
    .filter((result, index) => index < MIN_ROW_COUNT || getResultSeverity(result))
    .slice(0, MAX_ROW_COUNT);
  return (
    <Touchable
      onPress={() =>
        navigation.navigate(ROUTES.labReport, { clientId: chart.client.id, reportId: report.id })
      }
    >
      <Card gap="xs">
        <Row gap="sm">
          <Row gap="sm" grow wrap>
            <Column basis={220}>
              <Text variant="heading">{report.title}</Text>
              <Text variant="label" color="textSecondary">
                {describeCollection(formatter, chart, report)}
              </Text>
            </Column>
            {needsReview(report) && (
              <Chip
                label={t('labReport.needsReview')}
                tone={report.severity === 'critical' ? 'danger' : 'warning'}
              />
            )}
            {report.syncState !== 'synced' && <Chip label={t(`record.${report.syncState}`)} />}
          </Row>
          <Icon icon={ChevronRight} color="textSecondary" size={20} />
        </Row>
        <DividedList>
          {shown.map(result => (
            <ResultRow key={result.id} result={result} />
          ))}
        </DividedList>
        {results.length > shown.length && (
          <Text variant="labelMedium" color="primary">
            {t('labs.moreResults', { count: results.length - shown.length })}
          </Text>
        )}
      </Card>
    </Touchable>
  );
}
