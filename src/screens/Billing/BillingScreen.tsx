import { useIsFocused } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/common/Button';
import { BandHeader } from '../../components/common/Headers';
import { Column, Row, VerticalDivider } from '../../components/common/Layout';
import { Screen } from '../../components/common/Screen';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { StatisticsCard } from '../../components/common/StatisticsCard';
import { SyncStrip } from '../../components/Shell/SyncStrip';
import { useFormatter } from '../../contexts/RegionalContext';
import { useAgedBalances, useClaimCounts, useUnbilledClients } from '../../queries/billing';
import { ROUTES, useAppNavigation } from '../../routes/types';
import { NOT_RECORDED } from '../../services/formatting/formatter';
import { formatShortAmount } from '../../services/formatting/ledger';
import { MAX_BAR_FONT_SCALE, MaxFontScaleContext, useFontScale } from '../../styles/fontScale';
import { SPACING } from '../../styles/theme';
import { useIsShortWindow, useLayoutClass } from '../../styles/useLayoutClass';
import { BalanceList } from './components/BalanceList';
import { BillingDetailPane, type BillingSelection } from './components/BillingDetailPane';
import { ClaimList, type ClaimFilter } from './components/ClaimList';
import { UnbilledList } from './components/UnbilledList';

const VIEWS = ['unbilled', 'balances', 'claims'] as const;
const THOUSAND_DOLLARS_CENTS = 100_000;

export function BillingScreen(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const layoutClass = useLayoutClass();
  const isExpanded = layoutClass === 'expanded';
  const hasNarrowStatistics = useFontScale() > 1 && layoutClass !== 'medium';
  const isShort = useIsShortWindow();
  const [selection, setSelection] = useState<BillingSelection | null>(null);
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

  function formatOwed(cents: number): string {
    return hasNarrowStatistics && cents >= 10 * THOUSAND_DOLLARS_CENTS
      ? t('billing.statistics.thousands', { amount: Math.round(cents / THOUSAND_DOLLARS_CENTS) })
      : formatShortAmount(formatter, cents);
  }

  function openSelection({ clientId, claimId }: BillingSelection): void {
    if (isExpanded) {
      setSelection({ clientId, claimId });
    } else if (claimId) {
      navigation.navigate(ROUTES.claim, { clientId, claimId });
    } else {
      navigation.navigate(ROUTES.clientRecord, { clientId, tab: 'billing' });
    }
  }

  const statistics = [
    {
      label: t('billing.statistics.unbilled'),
      value: unbilledCount ?? NOT_RECORDED,
      color: 'primary',
      onPress: () => setView('unbilled'),
    },
    {
      label: t('billing.statistics.owed'),
      value: owedCents === undefined ? NOT_RECORDED : formatOwed(owedCents),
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
      {!isShort && <StatisticsCard statistics={statistics} />}
    </BandHeader>
  );
  const selectionProps = { selection: isExpanded ? selection : null, onSelect: openSelection };
  return (
    <Row grow align="stretch" background="background">
      <Column grow={!isExpanded} style={isExpanded && styles.listPane}>
        <Screen header={header}>
          <Column paddingX="md" gap="sm" style={styles.controls}>
            {!selectionProps.selection && <SyncStrip />}
            <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
              <SegmentedControl
                label={t('billing.title')}
                options={VIEWS.map(value => ({ value, label: t(`billing.views.${value}`) }))}
                value={view}
                onChange={setView}
              />
            </MaxFontScaleContext>
          </Column>
          {view === 'unbilled' && <UnbilledList query={unbilled} {...selectionProps} />}
          {view === 'balances' && <BalanceList query={balances} {...selectionProps} />}
          {view === 'claims' && (
            <ClaimList
              counts={claimCounts}
              filter={claimFilter}
              onFilterChange={setClaimFilter}
              {...selectionProps}
            />
          )}
        </Screen>
      </Column>
      {isExpanded && (
        <>
          <VerticalDivider />
          <Column grow>
            <BillingDetailPane {...selectionProps} onClose={() => setSelection(null)} />
          </Column>
        </>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  listPane: { width: 380 },
  controls: { paddingTop: SPACING.sm },
});
