import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafetyBanner } from '../../components/Chart/SafetyBanner';
import { Card } from '../../components/common/Card';
import { FormScrollView } from '../../components/common/FormScrollView';
import { Column, Row } from '../../components/common/Layout';
import { Screen, ScrollContent } from '../../components/common/Screen';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { AddendumButton } from '../../components/Record/AddendumButton';
import { AddendumList } from '../../components/Record/AddendumList';
import { LABOR_DETAIL_FIELDS } from '../../domain/collections/labor/labors';
import { hasUnbornBaby, type LaborChart } from '../../domain/labor/birthChart';
import { isCareOngoing } from '../../domain/labor/timers';
import { useNow } from '../../hooks/useNow';
import { useCanWrite } from '../../queries/practice';
import type { ScreenProps } from '../../routes/types';
import { SPACING } from '../../styles/theme';
import { useIsShortWindow, useLayoutClass } from '../../styles/useLayoutClass';
import { BirthAddress } from './components/BirthAddress';
import { LaborLoader } from './components/BirthLoader';
import { LaborAlerts } from './components/LaborAlerts';
import { LaborCharts } from './components/LaborCharts';
import { LaborDetailsCard } from './components/LaborDetailsCard';
import { LaborHeader } from './components/LaborHeader';
import { PostpartumCards } from './components/PostpartumCards';
import { QuickEntryBar } from './components/QuickEntryBar';
import { StageCard } from './components/StageCard';
import { TimelineCard } from './components/TimelineCard';
import { TimersCard } from './components/TimersCard';
import { useBirthSession } from './useBirthSession';
import { useEntrySheets } from './useEntrySheets';
import { useStageActions } from './useStageActions';

const VIEWS = ['labor', 'postpartum'] as const;
const FOOTER_WIDTH = 1400;
/** In a shorter window the address scrolls, and then the banner too, to leave room for the timers. */
const MIN_FIXED_ADDRESS_HEIGHT = 700;
const MIN_FIXED_BANNER_HEIGHT = 600;

/** The labor flow. Once the last baby is born it becomes the immediate postpartum screen. */
export function LaborScreen({ route }: ScreenProps<'Labor'>): ReactElement {
  return <LaborLoader {...route.params}>{birth => <LaborFlow birth={birth} />}</LaborLoader>;
}

function LaborFlow({ birth }: { birth: LaborChart }): ReactElement {
  const { t } = useTranslation();
  const { labor } = birth;
  const layoutClass = useLayoutClass();
  const isExpanded = layoutClass === 'expanded';
  const isBannerFixed = !useIsShortWindow(MIN_FIXED_BANNER_HEIGHT);
  const hasPanes = isExpanded && isBannerFixed;
  const isAddressFixed = !useIsShortWindow(MIN_FIXED_ADDRESS_HEIGHT) || hasPanes;
  const isOngoing = isCareOngoing(birth, useNow());
  const canChart = useCanWrite('laborEntries') && !labor.signedOff;
  const stageActions = useStageActions(birth);
  const sheets = useEntrySheets(birth);
  const [selectedView, setSelectedView] = useState<(typeof VIEWS)[number] | null>(null);
  useBirthSession(isOngoing);

  const hasBirth = birth.attendedNewborns.length > 0;
  const currentView = hasUnbornBaby(birth) ? 'labor' : 'postpartum';
  const view = hasBirth ? (selectedView ?? currentView) : 'labor';
  const overview = (
    <>
      <StageCard birth={birth} canChart={canChart} actions={stageActions} sheets={sheets} />
      <TimersCard birth={birth} isOngoing={isOngoing} />
    </>
  );
  const banner = <SafetyBanner chart={birth.chart} episode={birth.episode} />;
  const address = <BirthAddress birth={birth} />;
  const fixedBanner = (
    <Row wrap justify="space-between">
      <Column style={styles.shrinking}>{banner}</Column>
      {isAddressFixed && address}
    </Row>
  );
  const isTimelineFirst = view === 'labor' && layoutClass === 'compact';
  const alerts = <LaborAlerts birth={birth} isOngoing={isOngoing} />;
  const viewCards = (
    <>
      {hasBirth && (
        <SegmentedControl
          label={t('labor.viewLabel')}
          options={VIEWS.map(value => ({ value, label: t(`labor.views.${value}`) }))}
          value={view}
          onChange={setSelectedView}
        />
      )}
      {view === 'labor' ? <LaborCharts birth={birth} /> : <PostpartumCards birth={birth} />}
    </>
  );
  const details = (
    <>
      <LaborDetailsCard birth={birth} onStop={canChart ? stageActions.stopLabor : undefined} />
      <AddendumList collection="labors" recordId={labor.id} />
    </>
  );
  const timeline = <TimelineCard birth={birth} sheets={sheets} />;
  const footer = canChart ? (
    <QuickEntryBar
      birth={birth}
      view={view}
      sheets={sheets}
      onBirth={isExpanded ? undefined : stageActions.recordBirth}
    />
  ) : (
    labor.signedOff && (
      <AddendumButton collection="labors" recordId={labor.id} fields={LABOR_DETAIL_FIELDS} />
    )
  );

  return (
    <Screen
      header={
        <LaborHeader
          birth={birth}
          subtitle={t(`labor.views.${view}`)}
          banner={isBannerFixed && fixedBanner}
          canChart={canChart}
          onBloodLoss={() => sheets.openNew({ kind: 'bloodLoss' })}
        />
      }
      footer={footer}
      footerWidth={canChart ? FOOTER_WIDTH : undefined}
    >
      {hasPanes ? (
        <Column grow gap="md" paddingX="lg" style={styles.expanded}>
          {overview}
          <Row grow gap="md" align="stretch">
            <FormScrollView style={styles.pane} contentContainerStyle={styles.paneContent}>
              {viewCards}
              {details}
            </FormScrollView>
            <FormScrollView style={styles.pane} contentContainerStyle={styles.paneContent}>
              {alerts}
              {timeline}
            </FormScrollView>
          </Row>
        </Column>
      ) : (
        <ScrollContent>
          {!isBannerFixed && (
            <Card padding="none" style={styles.bannerCard}>
              {banner}
            </Card>
          )}
          {alerts}
          {overview}
          {!isAddressFixed && (
            <Card padding="none" style={styles.bannerCard}>
              {address}
            </Card>
          )}
          {isTimelineFirst && timeline}
          {viewCards}
          {!isTimelineFirst && timeline}
          {details}
        </ScrollContent>
      )}
      {sheets.element}
    </Screen>
  );
}

const styles = StyleSheet.create({
  expanded: { paddingTop: SPACING.md },
  bannerCard: { paddingTop: SPACING.sm },
  shrinking: { flexShrink: 1 },
  pane: { flex: 1 },
  paneContent: { gap: SPACING.md, paddingBottom: SPACING.md },
});
