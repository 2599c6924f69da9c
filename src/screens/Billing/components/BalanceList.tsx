import type { UseQueryResult } from '@tanstack/react-query';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountRow } from '../../../components/Billing/AmountRow';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { Chip } from '../../../components/common/Chip';
import { Column, Row } from '../../../components/common/Layout';
import { PAGE_SIZE, PagedList } from '../../../components/common/PagedList';
import { SegmentedControl } from '../../../components/common/SegmentedControl';
import { EmptyState, QueryState } from '../../../components/common/States';
import { Text } from '../../../components/common/Text';
import { useShareFile } from '../../../components/Files/useShareFile';
import { useFormatter } from '../../../contexts/RegionalContext';
import { useAction } from '../../../hooks/useAction';
import type { AgedBalance } from '../../../services/database/billingQueries';
import { buildCsvFile, formatCsvRows } from '../../../services/export/csv';
import type { Tone } from '../../../styles/theme';
import type { SelectionProps } from './BillingDetailPane';
import { SelectableCard } from './SelectableCard';

const AGE_GROUPS: { key: string; tone: Tone }[] = [
  { key: 'billing.ages.current', tone: 'success' },
  { key: 'billing.ages.over30', tone: 'primary' },
  { key: 'billing.ages.over60', tone: 'warning' },
  { key: 'billing.ages.over90', tone: 'danger' },
];
const PARTY_FILTERS = ['all', 'client', 'insurer'] as const;

interface Props extends SelectionProps {
  query: UseQueryResult<AgedBalance[]>;
}

export function BalanceList({ query, selection, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const shareFile = useShareFile();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const [party, setParty] = useState<(typeof PARTY_FILTERS)[number]>('all');
  const balances = (query.data ?? []).filter(item => party === 'all' || item.party === party);
  const title = t('billing.ages.title');

  const exporting = useAction(() => {
    const headings = ['client.name', 'billing.payment.fields.party', 'billing.columns.balance'];
    const rows = [
      [...headings, ...AGE_GROUPS.map(group => group.key)].map(key => t(key)),
      ...balances.map(item => [
        item.name,
        t(`billing.parties.${item.party}`),
        ...[item.balanceCents, ...item.agedCents].map(cents => cents / 100),
      ]),
    ];
    return shareFile(buildCsvFile(title, [formatCsvRows(rows)]), {
      action: 'export',
      subject: title,
    });
  });

  function renderBalance({
    clientId,
    name,
    balanceCents,
    agedCents,
    ...item
  }: AgedBalance): ReactElement {
    const oldestGroup = AGE_GROUPS.filter((_, index) => agedCents[index] > 0).at(-1);
    return (
      <SelectableCard isSelected={selection?.clientId === clientId}>
        <AmountRow
          title={name}
          subtitle={t(`billing.${balanceCents < 0 ? 'credits' : 'balances'}.${item.party}`)}
          cents={balanceCents}
          status={oldestGroup && <Chip label={t(oldestGroup.key)} tone={oldestGroup.tone} />}
          onPress={() => onSelect({ clientId })}
        />
      </SelectableCard>
    );
  }

  const totals = AGE_GROUPS.map(({ key, tone }, index) => (
    <Column key={key} basis={110} accessible>
      <Text variant="heading" color={tone}>
        {formatter.formatMoney(
          balances.reduce((total, item) => total + Math.max(item.agedCents[index], 0), 0),
        )}
      </Text>
      <Text variant="label" color="textSecondary">
        {t(key)}
      </Text>
    </Column>
  ));
  const summary = (
    <Column paddingX="md" paddingY="xs">
      <Card
        title={title}
        action={
          <Button label={t('billing.ledger.export')} variant="text" onPress={exporting.run} />
        }
      >
        <SegmentedControl
          label={title}
          track="background"
          options={PARTY_FILTERS.map(value => ({ value, label: t(`billing.ages.${value}`) }))}
          value={party}
          onChange={setParty}
        />
        <Row gap="md" wrap>
          {/* In pairs, so that the four totals wrap two by two. */}
          {[totals.slice(0, 2), totals.slice(2)].map((pair, index) => (
            <Row key={index} gap="md" basis={240} wrap>
              {pair}
            </Row>
          ))}
        </Row>
      </Card>
    </Column>
  );
  return (
    <QueryState query={query}>
      {allBalances => (
        <PagedList
          items={balances.slice(0, limit)}
          getKey={item => `${item.clientId}:${item.party}`}
          renderItem={renderBalance}
          limit={limit}
          onLimitChange={setLimit}
          header={allBalances.length > 0 ? summary : undefined}
          empty={
            <EmptyState
              icon={Wallet}
              title={t('billing.ages.emptyTitle')}
              message={t('billing.ages.emptyMessage')}
            />
          }
        />
      )}
    </QueryState>
  );
}
