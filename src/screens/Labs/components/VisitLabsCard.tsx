import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { DividedList } from '../../../components/common/ListRow';
import { Text } from '../../../components/common/Text';
import { listRecords, type Chart } from '../../../domain/chart';
import { useCanWrite } from '../../../queries/practice';
import { LabOrderRow } from './LabOrderRow';
import { LabOrderSheet } from './LabOrderSheet';
import { ReportSummaryCard } from './ReportSummaryCard';

interface Props {
  chart: Chart;
  visit: { id: string; signedOff?: boolean | null };
}

/** The orders made at a visit, and the reports attached to it. */
export function VisitLabsCard({ chart, visit }: Props): ReactElement {
  const { t } = useTranslation();
  const canOrder = useCanWrite('labOrders') && !visit.signedOff;
  const [isOrdering, setIsOrdering] = useState(false);
  const orders = listRecords(chart, 'labOrders').filter(order => order.visitId === visit.id);
  const reports = listRecords(chart, 'labReports').filter(report => report.visitId === visit.id);
  const action = canOrder && (
    <Button
      label={t('labs.order')}
      icon={Plus}
      variant="text"
      onPress={() => setIsOrdering(true)}
    />
  );
  return (
    <>
      {(canOrder || orders.length > 0) && (
        <Card title={t('labs.title')} action={action} gap="none">
          <DividedList>
            {orders.map(order => (
              <LabOrderRow key={order.id} order={order} />
            ))}
          </DividedList>
          {orders.length === 0 && <Text color="textSecondary">{t('labs.noVisitOrders')}</Text>}
        </Card>
      )}
      {reports.map(report => (
        <ReportSummaryCard key={report.id} chart={chart} report={report} />
      ))}
      {isOrdering && (
        <LabOrderSheet chart={chart} visitId={visit.id} onClose={() => setIsOrdering(false)} />
      )}
    </>
  );
}
