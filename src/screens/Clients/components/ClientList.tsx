import Archive from 'lucide-react-native/icons/archive';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../../components/common/Button';
import { BandHeader } from '../../../components/common/Headers';
import { Column } from '../../../components/common/Layout';
import { Notice } from '../../../components/common/Notice';
import { PAGE_SIZE, PagedList } from '../../../components/common/PagedList';
import { Screen } from '../../../components/common/Screen';
import { SegmentedControl } from '../../../components/common/SegmentedControl';
import { EmptyState, QueryState } from '../../../components/common/States';
import { StatisticsCard } from '../../../components/common/StatisticsCard';
import { TextBox } from '../../../components/common/TextBox';
import { SyncStrip } from '../../../components/Shell/SyncStrip';
import { CLIENT_TYPES } from '../../../domain/collections/clients';
import { useToday } from '../../../hooks/useNow';
import { useClientList } from '../../../queries/clients';
import type { ClientFilter, ClientStatistics } from '../../../services/database/clientQueries';
import { SPACING } from '../../../styles/theme';
import { useIsShortWindow } from '../../../styles/useLayoutClass';
import { ClientCard } from './ClientCard';

const SEGMENT_FILTERS: readonly ClientFilter[] = ['all', ...CLIENT_TYPES];
const MIN_FIXED_FILTER_HEIGHT = 600;

interface Props {
  statistics: ClientStatistics;
  selectedClientId?: string;
  onSelect(clientId: string): void;
  onAdd(): void;
}

export function ClientList({ statistics, selectedClientId, onSelect, onAdd }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  // In a short window, the statistics and the filter scroll away with the list.
  const isShort = useIsShortWindow(MIN_FIXED_FILTER_HEIGHT);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<ClientFilter>('all');
  const [limit, setLimit] = useState(PAGE_SIZE);
  const list = useClientList({ query, filter, today, limit });

  function changeQuery(text: string): void {
    setQuery(text);
    setLimit(PAGE_SIZE);
  }

  function showAll(): void {
    changeQuery('');
    setFilter('all');
  }

  const statisticsCard = (
    <StatisticsCard
      statistics={[
        {
          label: t('clients.filters.inLabor'),
          value: statistics.inLaborCount,
          color: statistics.inLaborCount > 0 ? 'danger' : 'primary',
          onPress: () => setFilter('inLabor'),
        },
        {
          label: t('clients.filters.dueSoon'),
          value: statistics.dueSoonCount,
          color: 'primary',
          onPress: () => setFilter('dueSoon'),
        },
        {
          label: t('clients.filters.toSignOff'),
          value: statistics.toSignOffCount,
          color: 'warning',
          onPress: () => setFilter('toSignOff'),
        },
      ]}
    />
  );
  const filterControl = SEGMENT_FILTERS.includes(filter) ? (
    <SegmentedControl
      label={t('clients.filter')}
      options={SEGMENT_FILTERS.map(value => ({
        value,
        label: t(`clients.filters.${value}`),
      }))}
      value={filter}
      onChange={setFilter}
    />
  ) : (
    <Notice
      message={t(`clients.filters.${filter}`)}
      action={<Button label={t('clients.showAll')} variant="text" onPress={showAll} />}
    />
  );
  const header = (
    <BandHeader
      title={t('clients.title')}
      actions={<Button label={t('clients.add')} icon={Plus} variant="onBand" onPress={onAdd} />}
    >
      {!isShort && statisticsCard}
    </BandHeader>
  );
  return (
    <Screen header={header}>
      <Column paddingX="md" gap="sm" style={{ paddingTop: SPACING.sm }}>
        {!selectedClientId && <SyncStrip />}
        <TextBox
          label={t('clients.search')}
          placeholder={t('clients.searchPlaceholder')}
          icon={Search}
          value={query}
          onChangeText={changeQuery}
          autoCorrect={false}
          returnKeyType="search"
          trailing={
            query === '' ? (
              <IconButton
                icon={Archive}
                label={t('clients.showInactive')}
                color={filter === 'inactive' ? 'primary' : 'textSecondary'}
                onPress={() => setFilter(filter === 'inactive' ? 'all' : 'inactive')}
              />
            ) : (
              <IconButton
                icon={X}
                label={t('clients.clearSearch')}
                color="textSecondary"
                onPress={() => changeQuery('')}
              />
            )
          }
        />
        {!isShort && filterControl}
      </Column>
      <QueryState query={list}>
        {entries => (
          <PagedList
            items={entries}
            getKey={entry => entry.client.id}
            limit={limit}
            onLimitChange={setLimit}
            header={
              isShort ? (
                <Column paddingX="md" gap="sm" style={{ paddingBottom: SPACING.xs }}>
                  {statisticsCard}
                  {filterControl}
                </Column>
              ) : undefined
            }
            renderItem={entry => (
              <ClientCard
                {...entry}
                today={today}
                isSelected={entry.client.id === selectedClientId}
                onPress={() => onSelect(entry.client.id)}
              />
            )}
            empty={
              <EmptyState
                icon={Search}
                title={t('clients.noMatch')}
                message={t('clients.noMatchMessage')}
              >
                <Button label={t('clients.showAll')} variant="secondary" onPress={showAll} />
              </EmptyState>
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}
