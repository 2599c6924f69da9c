import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ClaimRow } from '../../../components/Billing/ClaimRow';
import { PAGE_SIZE, PagedList } from '../../../components/common/PagedList';
import { EmptyState, QueryState } from '../../../components/common/States';
import { TabStrip } from '../../../components/common/TabStrip';
import { sumAmounts } from '../../../domain/billing/claimContent';
import { useClaimList } from '../../../queries/billing';
import type { SelectionProps } from './BillingDetailPane';
import { SelectableCard } from './SelectableCard';

/** Those that need the biller come first. */
const FILTERS = ['rejected', 'draft', 'submitted', 'accepted', 'paid'] as const;
export type ClaimFilter = (typeof FILTERS)[number];

interface Props extends SelectionProps {
  counts: Record<string, number | undefined>;
  /** Default: the first status that has claims. */
  filter?: ClaimFilter;
  onFilterChange(filter: ClaimFilter): void;
}

export function ClaimList({
  counts,
  filter,
  onFilterChange,
  selection,
  onSelect,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const status = filter ?? FILTERS.find(value => counts[value]) ?? 'draft';
  const query = useClaimList(status, limit);
  return (
    <>
      <TabStrip
        tabs={FILTERS.map(value => ({
          value,
          label: t(`billing.claim.filters.${value}`, { total: counts[value] ?? 0 }),
        }))}
        value={status}
        onChange={value => {
          setLimit(PAGE_SIZE);
          onFilterChange(value as ClaimFilter);
        }}
      />
      <QueryState query={query}>
        {entries => (
          <PagedList
            items={entries}
            getKey={entry => entry.claim.id}
            renderItem={({ claim, clientName, chargeCents }) => (
              <SelectableCard isSelected={selection?.claimId === claim.id}>
                <ClaimRow
                  claim={claim}
                  title={clientName}
                  cents={claim.content ? sumAmounts(claim.content.lines) : chargeCents}
                  onPress={() => onSelect({ clientId: claim.clientId, claimId: claim.id })}
                />
              </SelectableCard>
            )}
            limit={limit}
            onLimitChange={setLimit}
            empty={
              <EmptyState
                icon={FileText}
                title={t('billing.claim.emptyTitle')}
                message={t('billing.claim.emptyMessage')}
              />
            }
          />
        )}
      </QueryState>
    </>
  );
}
