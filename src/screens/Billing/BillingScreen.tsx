import { useIsFocused } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/common/Button';
import { BandHeader } from '../../components/common/Headers';
import { BoundedColumn, Column } from '../../components/common/Layout';
import { Screen } from '../../components/common/Screen';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { StatisticsCard } from '../../components/common/StatisticsCard';
import { SyncStrip } from '../../components/Shell/SyncStrip';
import { useFormatter } from '../../contexts/RegionalContext';
import { useAgedBalances, useClaimCounts, useUnbilledClients } from '../../queries/billing';
import { ROUTES, useAppNavigation } from '../../routes/types';
import { NOT_RECORDED } from '../../services/formatting/formatter';
import { formatShortAmount } from '../../services/formatting/ledger';
import { SIZE, SPACING } from '../../styles/theme';
import { BalanceList } from './components/BalanceList';
import { ClaimList, type ClaimFilter } from './components/ClaimList';
import { UnbilledList } from './components/UnbilledList';

const VIEWS = ['unbilled', 'balances', 'claims'] as const;

export function BillingScreen(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const [view, setView] = useState<(typeof VIEWS)[number]>('unbilled');
  const [claimFilter, setClaimFilter] = useState<ClaimFilter>();
  // These read the whole practice, so they must not rerun while someone charts on another screen.
  const isPaused = !useIsFocused();
  const unbilled = useUnbilledClients(isPaused);
  const balances = useAgedBalances(isPaused);
  const claimCounts = useClaimCounts();
  const unbilledCount = unbilled.data?.reduce((total, item) => total + item.serviceCount, 0);
  const owedCents = balances.data?.reduce(
    (total, item) => total + Math.max(item.balanceCents, 0),
    0,
  );

  const statistics = [
    {
      label: t('billing.statistics.unbilled'),
      value: unbilledCount ?? NOT_RECORDED,
      color: 'primary',
      onPress: () => setView('unbilled'),
    },
    {
      label: t('billing.statistics.owed'),
      value: owedCents === undefined ? NOT_RECORDED : formatShortAmount(formatter, owedCents),
      onPress: () => setView('balances'),
    },
    {
      label: t('billing.statistics.rejected'),
      value: claimCounts.rejected ?? 0,
      color: claimCounts.rejected ? 'danger' : 'text',
      onPress() {
        setClaimFilter('rejected');
        setView('claims');
      },
    },
  ] as const;
  const header = (
    <BandHeader
      title={t('billing.title')}
      actions={
        <IconButton
          icon={Settings}
          color="onBand"
          label={t('billing.settings.title')}
          onPress={() => navigation.navigate(ROUTES.billingSettings)}
        />
      }
    >
      <BoundedColumn $maxWidth={SIZE.contentWidth - 2 * SPACING.md}>
        <StatisticsCard statistics={statistics} />
      </BoundedColumn>
    </BandHeader>
  );
  return (
    <Screen header={header}>
      <BoundedColumn $maxWidth={SIZE.contentWidth} style={styles.content}>
        <Column paddingX="md" gap="sm" style={styles.controls}>
          <SyncStrip />
          <SegmentedControl
            label={t('billing.title')}
            options={VIEWS.map(value => ({ value, label: t(`billing.views.${value}`) }))}
            value={view}
            onChange={setView}
          />
        </Column>
        {view === 'unbilled' && <UnbilledList query={unbilled} />}
        {view === 'balances' && <BalanceList query={balances} />}
        {view === 'claims' && (
          <ClaimList counts={claimCounts} filter={claimFilter} onFilterChange={setClaimFilter} />
        )}
      </BoundedColumn>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 }, controls: { paddingTop: SPACING.md } });
