import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/common/Chip';
import { ListRow } from '../../../components/common/ListRow';
import { useFormatter } from '../../../contexts/RegionalContext';
import type { LabOrder } from '../../../domain/labs/types';
import { ROUTES, useAppNavigation } from '../../../routes/types';
import { joinParts } from '../../../services/formatting/formatter';
import { listOrderedTests } from '../../../services/formatting/labs';

export function LabOrderRow({ order }: { order: LabOrder }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  return (
    <ListRow
      title={listOrderedTests(t, order).join(', ')}
      subtitle={joinParts(
        t('labOrder.orderedOn', { date: formatter.formatDay(order.orderedAt) }),
        order.status === 'cancelled' ? t('labOrder.fields.statusOptions.cancelled') : order.labName,
        order.syncState !== 'synced' && t(`record.${order.syncState}`),
      )}
      trailing={
        order.isUrgent ? <Chip label={t('labOrder.fields.isUrgent')} tone="warning" /> : null
      }
      onPress={() =>
        navigation.navigate(ROUTES.labOrder, { clientId: order.clientId, orderId: order.id })
      }
    />
  );
}
