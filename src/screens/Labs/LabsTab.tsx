import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Row } from '../../components/common/Layout';
import { DividedList } from '../../components/common/ListRow';
import { ScrollContent } from '../../components/common/Screen';
import { EmptyState } from '../../components/common/States';
import { listRecords, type Chart } from '../../domain/chart';
import { needsReview } from '../../domain/labs/results';
import { useCanWrite } from '../../queries/practice';
import { BannerOffers } from './components/BannerOffers';
import { CheckForResults } from './components/CheckForResults';
import { LabOrderRow } from './components/LabOrderRow';
import { LabOrderSheet } from './components/LabOrderSheet';
import { ManualReportSheet } from './components/ManualReportSheet';
import { ReportSummaryCard } from './components/ReportSummaryCard';

const REPORT_PAGE_SIZE = 8;

export function LabsTab({ chart }: { chart: Chart }): ReactElement {
  const { t } = useTranslation();
  const canWrite = useCanWrite('labOrders');
  const [openSheet, setOpenSheet] = useState<'order' | 'results' | null>(null);
  const [reportLimit, setReportLimit] = useState(REPORT_PAGE_SIZE);
  const [showsPastOrders, setShowsPastOrders] = useState(false);
  const clientId = chart.client.id;
  const allOrders = [...listRecords(chart, 'labOrders')].reverse();
  const openOrders = allOrders.filter(order => (order.status ?? 'ordered') === 'ordered');
  const pastOrders = allOrders.filter(order => !openOrders.includes(order));
  const reports = [...listRecords(chart, 'labReports')]
    .reverse()
    .sort((first, second) => Number(needsReview(second)) - Number(needsReview(first)));

  return (
    <ScrollContent>
      <Card>
        <Row gap="md" justify="space-between" wrap>
          <CheckForResults />
          {canWrite && (
            <Row gap="sm" basis={290} wrap>
              <Button
                label={t('labs.enterResults')}
                variant="secondary"
                onPress={() => setOpenSheet('results')}
                grow
              />
              <Button
                label={t('labs.order')}
                icon={Plus}
                onPress={() => setOpenSheet('order')}
                grow
              />
            </Row>
          )}
        </Row>
      </Card>
      <BannerOffers chart={chart} />
      {openOrders.length > 0 && (
        <Card title={t('labs.openOrders')} gap="none">
          <DividedList>
            {openOrders.map(order => (
              <LabOrderRow key={order.id} order={order} />
            ))}
          </DividedList>
        </Card>
      )}
      {reports.slice(0, reportLimit).map(report => (
        <ReportSummaryCard key={report.id} chart={chart} report={report} />
      ))}
      {reports.length > reportLimit && (
        <Button
          label={t('labs.showEarlier')}
          variant="secondary"
          onPress={() => setReportLimit(reportLimit + REPORT_PAGE_SIZE)}
        />
      )}
      {reports.length === 0 && openOrders.length === 0 && (
        <EmptyState
          icon={FlaskConical}
          title={t('labs.emptyTitle')}
          message={t('labs.emptyMessage')}
        />
      )}
      {pastOrders.length > 0 &&
        (showsPastOrders ? (
          <Card title={t('labs.pastOrders')} gap="none">
            <DividedList>
              {pastOrders.map(order => (
                <LabOrderRow key={order.id} order={order} />
              ))}
            </DividedList>
          </Card>
        ) : (
          <Button
            label={t('labs.showPastOrders')}
            variant="text"
            onPress={() => setShowsPastOrders(true)}
          />
        ))}
      {openSheet === 'order' && <LabOrderSheet chart={chart} onClose={() => setOpenSheet(null)} />}
      {openSheet === 'results' && (
        <ManualReportSheet clientId={clientId} onClose={() => setOpenSheet(null)} />
      )}
    </ScrollContent>
  );
}
