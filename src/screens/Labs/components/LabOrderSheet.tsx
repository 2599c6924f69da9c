import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordFormSheet } from '../../../components/Record/RecordFormSheet';
import { useServices } from '../../../contexts/ServicesContext';
import { listRecords, type Chart } from '../../../domain/chart';
import { LAB_ORDER_SECTIONS } from '../../../domain/collections/labs';
import { toInstant } from '../../../domain/dates';
import { createOrderNumber } from '../../../domain/labs/commands';
import { getFullName } from '../../../domain/names';
import { ROUTES, useAppNavigation } from '../../../routes/types';

interface Props {
  chart: Chart;
  /** Omit it for a new order, which opens its requisition once saved. */
  orderId?: string;
  visitId?: string;
  onClose(): void;
}

export function LabOrderSheet({ chart, orderId, visitId, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const navigation = useAppNavigation();
  const clientId = chart.client.id;
  const common = {
    collection: 'labOrders',
    subtitle: getFullName(chart.client),
    sections: LAB_ORDER_SECTIONS,
    saveLabel: t('labOrder.save'),
    onClose,
  } as const;
  if (orderId) {
    return <RecordFormSheet {...common} recordId={orderId} title={t('labOrder.name')} />;
  }
  const labName = listRecords(chart, 'labOrders').at(-1)?.labName;
  return (
    <RecordFormSheet
      {...common}
      title={t('labs.order')}
      defaults={{ clientId, visitId, labName, status: 'ordered' }}
      draftScope={visitId}
      deriveValues={() => ({ orderNumber: createOrderNumber(), orderedAt: toInstant(clock.now()) })}
      onSaved={savedId => navigation.navigate(ROUTES.labOrder, { clientId, orderId: savedId })}
    />
  );
}
