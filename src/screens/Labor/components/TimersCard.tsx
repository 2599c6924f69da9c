import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/common/Card';
import { Column, Row } from '../../../components/common/Layout';
import type { Statistic } from '../../../components/common/StatisticsCard';
import { Text } from '../../../components/common/Text';
import { useFormatter } from '../../../contexts/RegionalContext';
import { getSeverityTone } from '../../../domain/alerts/finding';
import { assessBloodLoss } from '../../../domain/alerts/labor';
import { MINUTE_MS, countMinutesBetween, type Instant } from '../../../domain/dates';
import { hasUnbornBaby, type LaborChart } from '../../../domain/labor/birthChart';
import { getCurrentStage } from '../../../domain/labor/stages';
import { summarizeLabor, type LaborSummary } from '../../../domain/labor/summary';
import { calculateHeartTonesDue, listNextDoses } from '../../../domain/labor/timers';
import type { Practice } from '../../../domain/records';
import { useNow } from '../../../hooks/useNow';
import { usePractice } from '../../../queries/practice';
import { NOT_RECORDED, joinParts, type Formatter } from '../../../services/formatting/formatter';
import { formatBloodLoss, formatElapsed } from '../../../services/formatting/labor';
import { useLayoutClass } from '../../../styles/useLayoutClass';
import { OfflineCaveat } from './OfflineCaveat';

const TICK_MS = 1000;
const DUE_SOON_MINUTES = 5;
/** Seconds matter until the last APGAR score. */
const APGAR_CLOCK_MINUTES = 21;

function describeDueTime(
  formatter: Formatter,
  dueAt: Instant,
  now: Instant,
): Omit<Statistic, 'label'> {
  const { t } = formatter;
  const minutes = Math.ceil((Date.parse(dueAt) - Date.parse(now)) / MINUTE_MS);
  const duration = formatter.formatDuration(Math.abs(minutes));
  if (minutes <= 0) {
    return {
      value: t(minutes < 0 ? 'labor.overdue' : 'labor.dueNow', { duration }),
      color: 'danger',
    };
  }
  return {
    value: minutes < 60 ? t('labor.dueIn', { duration }) : formatter.formatTime(dueAt),
    color: minutes < DUE_SOON_MINUTES ? 'warning' : 'text',
  };
}

function listTimers(
  formatter: Formatter,
  birth: LaborChart,
  summary: LaborSummary,
  practice: Practice,
  now: Instant,
): Statistic[] {
  const { t } = formatter;
  const formatSince = (start: Instant): string =>
    formatter.formatDuration(Math.max(0, countMinutesBetween(start, now)));
  const timers: Statistic[] = [];
  const heartTonesDueAt = calculateHeartTonesDue(birth, practice);
  if (heartTonesDueAt) {
    timers.push({
      label: t('labor.nextHeartTones'),
      ...describeDueTime(formatter, heartTonesDueAt, now),
    });
  }
  const birthAt = birth.attendedNewborns.at(-1)?.birthAt;
  const stage = getCurrentStage(birth.stageTimes);
  const stageStart = birth.stageTimes[stage];
  if (birthAt) {
    const showsSeconds = countMinutesBetween(birthAt, now) < APGAR_CLOCK_MINUTES;
    timers.push({
      label: t('labor.sinceBirth'),
      value: showsSeconds ? formatElapsed(birthAt, now) : formatSince(birthAt),
    });
  } else {
    timers.push({
      label: t(stageStart ? `labor.stageDuration.${stage}` : 'labor.sinceCharting'),
      value: formatSince(stageStart ?? birth.labor.createdAt),
    });
  }
  if (summary.membranesRupturedAt && hasUnbornBaby(birth)) {
    const fluid = summary.fluid && t(`laborEntry.fields.fluidOptions.${summary.fluid}`);
    timers.push({
      label: joinParts(t('labor.sinceRupture'), fluid?.toLowerCase()),
      value: formatSince(summary.membranesRupturedAt),
    });
  }
  // Antibiotics for the baby's sake end with the birth, so only later doses are timed after it.
  const timedEntries = birth.entries.filter(
    entry => hasUnbornBaby(birth) || !birthAt || entry.at >= birthAt,
  );
  for (const { entry, at } of listNextDoses(timedEntries)) {
    timers.push({
      label: joinParts(t('labor.nextDose'), entry.details?.drug),
      ...describeDueTime(formatter, at, now),
    });
  }
  return timers;
}

function listDurations(formatter: Formatter, summary: LaborSummary): Statistic[] {
  return (['firstStageMinutes', 'secondStageMinutes', 'thirdStageMinutes'] as const).flatMap(
    key => {
      const minutes = summary[key];
      return minutes === null
        ? []
        : {
            label: formatter.t(`labor.durations.${key}`),
            value: formatter.formatDuration(minutes),
          };
    },
  );
}

/** Running timers while care is ongoing, and afterwards the length of each stage. */
export function TimersCard({
  birth,
  isOngoing,
}: {
  birth: LaborChart;
  isOngoing: boolean;
}): ReactElement | null {
  const formatter = useFormatter();
  const practice = usePractice();
  const isCompact = useLayoutClass() === 'compact';
  const now = useNow(TICK_MS);
  const summary = summarizeLabor({ ...birth, newborns: birth.attendedNewborns });
  const statistics = isOngoing
    ? listTimers(formatter, birth, summary, practice, now)
    : listDurations(formatter, summary);
  if (summary.bloodLossMl !== null || birth.attendedNewborns.length > 0) {
    const [finding] = assessBloodLoss(summary.bloodLossMl);
    statistics.push({
      label: formatter.t(
        finding && !isOngoing ? `findings.${finding.name}` : 'labor.totalBloodLoss',
      ),
      value: summary.bloodLossMl ? formatBloodLoss(formatter, summary.bloodLossMl) : NOT_RECORDED,
      color: finding && getSeverityTone(finding.severity),
    });
  }
  if (statistics.length === 0) {
    return null;
  }
  return (
    <Card paddingX="sm" paddingY="sm" gap="xs" align="center">
      <Row gap="sm" wrap align="flex-start" style={styles.stretched}>
        {statistics.map(({ label, value, color }) => (
          <Column key={label} basis={130} accessible>
            <Text variant={isCompact ? 'heading' : 'title'} color={color} align="center">
              {value}
            </Text>
            <Text variant="caption" color="textSecondary" align="center">
              {label}
            </Text>
          </Column>
        ))}
      </Row>
      {isOngoing && <OfflineCaveat />}
    </Card>
  );
}

const styles = StyleSheet.create({ stretched: { alignSelf: 'stretch' } });
