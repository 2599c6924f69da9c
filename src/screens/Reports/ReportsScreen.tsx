import { useNavigationState } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BandHeader } from '../../components/common/Headers';
import { BoundedColumn, Row } from '../../components/common/Layout';
import { Screen, ScrollContent } from '../../components/common/Screen';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { EmptyState, QueryState } from '../../components/common/States';
import { StatisticsCard } from '../../components/common/StatisticsCard';
import { Text } from '../../components/common/Text';
import { EpisodeExportButton } from '../../components/Files/EpisodeExportButton';
import { SyncStrip } from '../../components/Shell/SyncStrip';
import { useFormatter } from '../../contexts/RegionalContext';
import {
  RANGE_PRESETS,
  getPresetRange,
  type DateRange,
  type RangePreset,
} from '../../domain/reports/range';
import type { Report } from '../../domain/reports/report';
import { useToday } from '../../hooks/useNow';
import { useReport } from '../../queries/reports';
import { ROUTES, useAppNavigation } from '../../routes/types';
import { SIZE, SPACING } from '../../styles/theme';
import { useIsShortWindow, useLayoutClass } from '../../styles/useLayoutClass';
import { BirthsChart } from './components/BirthsChart';
import { BreakdownCard } from './components/BreakdownCard';
import { RangeSheet } from './components/RangeSheet';
import { NO_RATE, formatRange, formatShare } from './labels';

const CARD_BASIS = { transfers: 240, outcomes: 280 };

type RangeSelection = RangePreset | DateRange;

export function ReportsScreen(): ReactElement | null {
  const [selection, setSelection] = useState<RangeSelection>('lastTwelveMonths');
  const isCurrentTab = useNavigationState(
    state => state.routes[state.index].name === ROUTES.reports,
  );
  // A hidden tab stays mounted, and its report would be rebuilt after every labor entry.
  return isCurrentTab ? <ReportView selection={selection} onSelect={setSelection} /> : null;
}

function ReportView({
  selection,
  onSelect,
}: {
  selection: RangeSelection;
  onSelect(selection: RangeSelection): void;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const today = useToday();
  const isShort = useIsShortWindow();
  const isCompact = useLayoutClass() === 'compact';
  const [isChoosingRange, setIsChoosingRange] = useState(false);
  const range = typeof selection === 'string' ? getPresetRange(selection, today) : selection;
  const query = useReport(range);
  const report = query.data;
  const openFigure = (figureKey: string): void =>
    navigation.navigate(ROUTES.reportEpisodes, { ...range, figureKey });

  const totals = (
    <StatisticsCard
      statistics={[
        ...(['clientsDelivered', 'births'] as const).map(key => ({
          label: t(`reports.totals.${key}`),
          value: report?.totals[key].count ?? NO_RATE,
          color: 'primary' as const,
          onPress: () => openFigure(key),
        })),
        {
          label: t('reports.transferRate'),
          value: formatShare(report?.transferRate ?? null, 1),
          color: 'warning',
          onPress: () => openFigure('transferred'),
        },
      ]}
    />
  );
  const header = (
    <BandHeader
      title={t('reports.title')}
      subtitle={formatRange(formatter, range)}
      actions={!isCompact && <EpisodeExportButton getRange={() => range} variant="onBand" />}
    >
      {!isShort && (
        <BoundedColumn $maxWidth={SIZE.contentWidth - 2 * SPACING.lg}>{totals}</BoundedColumn>
      )}
    </BandHeader>
  );
  return (
    <Screen header={header}>
      <ScrollContent>
        <SyncStrip />
        {isShort && totals}
        <SegmentedControl
          label={t('reports.range.title')}
          options={[...RANGE_PRESETS, 'custom' as const].map(value => ({
            value,
            label: t(`reports.range.${value}`),
          }))}
          value={typeof selection === 'string' ? selection : 'custom'}
          onChange={value => (value === 'custom' ? setIsChoosingRange(true) : onSelect(value))}
        />
        {isCompact && <EpisodeExportButton getRange={() => range} variant="secondary" />}
        <QueryState query={query}>
          {data => <ReportSections report={data} onSelect={openFigure} />}
        </QueryState>
      </ScrollContent>
      {isChoosingRange && (
        <RangeSheet range={range} onChange={onSelect} onClose={() => setIsChoosingRange(false)} />
      )}
    </Screen>
  );
}

function ReportSections({
  report,
  onSelect,
}: {
  report: Report;
  onSelect(figureKey: string): void;
}): ReactElement {
  const { t } = useTranslation();
  const { transferred, concluded } = report.totals;
  const listCards = (name: 'transfers' | 'outcomes'): ReactElement[] =>
    report[name]
      .filter(({ total }) => total > 0)
      .map(breakdown => (
        <BreakdownCard
          key={breakdown.name}
          breakdown={breakdown}
          basis={CARD_BASIS[name]}
          onSelect={onSelect}
        />
      ));
  const sections = [
    {
      title: t('reports.transfers'),
      note: t('reports.rateExplanation', {
        transferred: transferred.count,
        concluded: concluded.count,
      }),
      cards: listCards('transfers'),
    },
    { title: t('reports.outcomes'), note: t('reports.tapHint'), cards: listCards('outcomes') },
  ].filter(({ cards }) => cards.length > 0);
  if (sections.length === 0) {
    return (
      <EmptyState
        icon={ChartColumn}
        title={t('reports.emptyTitle')}
        message={t('reports.emptyMessage')}
      />
    );
  }
  return (
    <>
      {report.birthsByPeriod.total > 0 && (
        <BirthsChart breakdown={report.birthsByPeriod} onSelect={onSelect} />
      )}
      {sections.map(({ title, note, cards }) => (
        <Row key={title} gap="md" wrap align="stretch">
          <Row basis="100%" gap="sm" wrap align="baseline" paddingX="xs">
            <Text variant="heading" role="heading">
              {title}
            </Text>
            <Text variant="label" color="textSecondary">
              {note}
            </Text>
          </Row>
          {cards}
        </Row>
      ))}
    </>
  );
}
