import type { UseQueryResult } from '@tanstack/react-query';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountRow } from '../../../components/Billing/AmountRow';
import { Chip } from '../../../components/common/Chip';
import { PAGE_SIZE, PagedList } from '../../../components/common/PagedList';
import { EmptyState, QueryState } from '../../../components/common/States';
import { useFormatter } from '../../../contexts/RegionalContext';
import type { UnbilledClient } from '../../../services/database/billingQueries';
import { joinParts } from '../../../services/formatting/formatter';
import type { SelectionProps } from './BillingDetailPane';
import { SelectableCard } from './SelectableCard';

interface Props extends SelectionProps {
  query: UseQueryResult<UnbilledClient[]>;
}

export function UnbilledList({ query, selection, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [limit, setLimit] = useState(PAGE_SIZE);

  function renderClient(item: UnbilledClient): ReactElement {
    const { clientId, payer } = item;
    return (
      <SelectableCard isSelected={selection?.clientId === clientId}>
        <AmountRow
          title={item.name}
          subtitle={joinParts(
            t('billing.unbilled.count', { count: item.serviceCount }),
            item.serviceKinds.map(kind => t(`billing.serviceKinds.${kind}`)).join(', '),
            t('billing.unbilled.latest', { date: formatter.formatDay(item.latestAt) }),
          )}
          status={
            payer && (
              <Chip
                label={t(`client.fields.payerOptions.${payer}`)}
                tone={payer === 'insurance' ? 'primary' : 'success'}
              />
            )
          }
          onPress={() => onSelect({ clientId })}
        />
      </SelectableCard>
    );
  }

  return (
    <QueryState query={query}>
      {clients => (
        <PagedList
          items={clients.slice(0, limit)}
          getKey={item => item.clientId}
          renderItem={renderClient}
          limit={limit}
          onLimitChange={setLimit}
          empty={
            <EmptyState
              icon={CircleCheck}
              title={t('billing.unbilled.emptyTitle')}
              message={t('billing.unbilled.emptyMessage')}
            />
          }
        />
      )}
    </QueryState>
  );
}
