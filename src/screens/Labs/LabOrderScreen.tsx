import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChartLoader } from '../../components/Chart/ChartLoader';
import { SafetyBanner } from '../../components/Chart/SafetyBanner';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { DetailList } from '../../components/common/DetailList';
import { EditButton } from '../../components/common/EditButton';
import { Row } from '../../components/common/Layout';
import { Notice } from '../../components/common/Notice';
import { Screen, ScrollContent } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { DocumentActions } from '../../components/Files/DocumentActions';
import { useDocumentOptions } from '../../components/Files/useDocumentOptions';
import { FieldValues } from '../../components/Form/FieldValues';
import { MissingRecord } from '../../components/Record/MissingRecord';
import { StackHeader } from '../../components/Shell/StackHeader';
import { useFormatter } from '../../contexts/RegionalContext';
import { useServices } from '../../contexts/ServicesContext';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { getBillingProviderId } from '../../domain/billing/types';
import { findRecord, listRecords, type Chart } from '../../domain/chart';
import { getCollection } from '../../domain/collections/registry';
import { getLabClientId } from '../../domain/labs/commands';
import type { LabOrder } from '../../domain/labs/types';
import { buildUpdate } from '../../domain/mutations';
import { getFullName } from '../../domain/names';
import { useAction } from '../../hooks/useAction';
import { useCanWrite, usePractice, useUserName } from '../../queries/practice';
import { useRecord } from '../../queries/records';
import type { ScreenProps } from '../../routes/types';
import { joinParts } from '../../services/formatting/formatter';
import { SIZE } from '../../styles/theme';
import { LabOrderSheet } from './components/LabOrderSheet';
import { ManualReportSheet } from './components/ManualReportSheet';
import { ReportSummaryCard } from './components/ReportSummaryCard';
import { findGestationalAge } from './describeCollection';

const ORDER_FIELDS = getCollection('labOrders').fields.filter(
  field => !['orderNumber', 'status'].includes(field.path),
);

interface Props {
  chart: Chart;
  order: LabOrder;
}

export function LabOrderScreen({ route }: ScreenProps<'LabOrder'>): ReactElement {
  const { t } = useTranslation();
  return (
    <ChartLoader clientId={route.params.clientId}>
      {chart => {
        const order = findRecord(chart, 'labOrders', route.params.orderId);
        return order ? (
          <LoadedOrder chart={chart} order={order} />
        ) : (
          <Screen header={<StackHeader title={t('labOrder.name')} />}>
            <MissingRecord />
          </Screen>
        );
      }}
    </ChartLoader>
  );
}

function RequisitionActions({ chart: { client }, chart, order }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const services = useServices();
  const practice = usePractice();
  const buildOptions = useDocumentOptions();
  const name = useUserName(order.createdBy);
  const npi = useRecord(
    'billingProviders',
    order.createdBy && getBillingProviderId(order.createdBy),
  ).data?.npi;
  const title = t('requisition.title');

  async function buildPdf(): Promise<Uint8Array> {
    const { buildRequisitionPdf } = await import('../../services/pdf/labRequisition');
    return buildRequisitionPdf(services, buildOptions(title, client), formatter, {
      order,
      client,
      practice,
      orderedBy: { name, npi },
      gestationalAge: findGestationalAge(chart, order.orderedAt, formatter.settings.timezone),
    });
  }
  return <DocumentActions title={title} clientId={client.id} buildPdf={buildPdf} />;
}

function LoadedOrder({ chart, order }: Props): ReactElement {
  const { t } = useTranslation();
  const { write } = useWorkspace();
  const canWrite = useCanWrite('labOrders');
  const [openSheet, setOpenSheet] = useState<'order' | 'results' | null>(null);
  const status = order.status ?? 'ordered';
  const reports = listRecords(chart, 'labReports').filter(
    report => report.orderNumber?.toUpperCase() === order.orderNumber,
  );
  const statusChange = useAction((newStatus: LabOrder['status']) =>
    write([buildUpdate('labOrders', order, { status: newStatus })]),
  );
  const closeSheet = (): void => setOpenSheet(null);

  const header = (
    <StackHeader
      title={t('labOrder.name')}
      subtitle={joinParts(getFullName(chart.client), t(`labOrder.fields.statusOptions.${status}`))}
    >
      <SafetyBanner chart={chart} />
    </StackHeader>
  );
  const footer = status !== 'cancelled' && <RequisitionActions chart={chart} order={order} />;
  const editButton = canWrite && status === 'ordered' && (
    <EditButton label={t('labOrder.edit')} onPress={() => setOpenSheet('order')} />
  );
  return (
    <Screen header={header} footer={footer}>
      <ScrollContent maxWidth={SIZE.formWidth}>
        {!chart.client.dob && <Notice tone="warning" message={t('labOrder.needsBirthDate')} />}
        <Card title={t('labOrder.details')} action={editButton}>
          <FieldValues
            fields={ORDER_FIELDS}
            record={{
              ...order,
              isFasting: order.isFasting || null,
              isUrgent: order.isUrgent || null,
            }}
          />
        </Card>
        <Card title={t('requisition.title')}>
          <DetailList
            details={[
              { label: t('labOrder.fields.orderNumber'), value: order.orderNumber },
              { label: t('requisition.clientId'), value: getLabClientId(chart.client.id) },
            ]}
          />
          <Text variant="label" color="textSecondary">
            {t('labOrder.requisitionHint')}
          </Text>
        </Card>
        {reports.map(report => (
          <ReportSummaryCard key={report.id} chart={chart} report={report} />
        ))}
        {canWrite &&
          (status === 'ordered' ? (
            <Row gap="sm" wrap>
              <Button
                label={t('labs.enterResults')}
                variant="secondary"
                onPress={() => setOpenSheet('results')}
              />
              <Button
                label={t('labOrder.markResulted')}
                variant="text"
                onPress={() => statusChange.run('resulted')}
              />
              <Button
                label={t('labOrder.cancel')}
                variant="dangerText"
                onPress={() => statusChange.run('cancelled')}
              />
            </Row>
          ) : (
            <Row>
              <Button
                label={t('labOrder.reopen')}
                variant="secondary"
                onPress={() => statusChange.run('ordered')}
              />
            </Row>
          ))}
      </ScrollContent>
      {openSheet === 'order' && (
        <LabOrderSheet chart={chart} orderId={order.id} onClose={closeSheet} />
      )}
      {openSheet === 'results' && (
        <ManualReportSheet clientId={chart.client.id} order={order} onClose={closeSheet} />
      )}
    </Screen>
  );
}
