import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { Column, Row } from '../../../components/common/Layout';
import { Text } from '../../../components/common/Text';
import { Slot } from '../../../contexts/AreasContext';
import { useFormatter } from '../../../contexts/RegionalContext';
import { getEpisodeStatus, type Chart } from '../../../domain/chart';
import { TERM_DAYS, TRIMESTER_START_DAYS, calculateGestationalAge } from '../../../domain/dating';
import type { Episode } from '../../../domain/records';
import { getNextVisitKind } from '../../../domain/visits';
import { useToday } from '../../../hooks/useNow';
import { useCanWrite } from '../../../queries/practice';
import { ROUTES, useAppNavigation } from '../../../routes/types';
import { joinParts } from '../../../services/formatting/formatter';
import { useLayoutClass } from '../../../styles/useLayoutClass';

export function EpisodeSummaryCard({
  chart,
  episode,
}: {
  chart: Chart;
  episode: Episode;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const canWrite = useCanWrite('visits');
  const isCompact = useLayoutClass() === 'compact';
  const today = useToday();
  const status = getEpisodeStatus(episode);
  const visitKind = getNextVisitKind(chart, episode);
  const statusLabel = episode.outcome
    ? t(`episode.fields.outcomeOptions.${episode.outcome}`)
    : t(`episode.fields.statusOptions.${status}`);
  const gestationDays = status === 'active' ? calculateGestationalAge(episode.edd, today) : null;
  return (
    <Card>
      <Row gap="md" wrap justify="space-between">
        <Column style={styles.shrinking}>
          <Text variant="display">
            {gestationDays === null ? statusLabel : formatter.formatGestation(gestationDays)}
          </Text>
          {episode.outcomeDate ? (
            <Text variant="labelMedium">
              {joinParts(
                formatter.formatDate(episode.outcomeDate),
                status === 'closed' && t('episode.fields.statusOptions.closed'),
              )}
            </Text>
          ) : null}
          <Text variant="label" color="textSecondary">
            {episode.edd
              ? joinParts(
                  t('episode.due', { date: formatter.formatDate(episode.edd) }),
                  t(`episode.datedBy.${episode.datingMethod ?? 'lmp'}`),
                )
              : t('episode.undated')}
          </Text>
        </Column>
        <Row gap="sm" wrap basis={isCompact ? '100%' : undefined} style={styles.shrinking}>
          <Slot name="episodeActions" props={{ chart, episode }} />
          {canWrite && visitKind && (
            <Button
              label={t(`visit.fields.kindOptions.${visitKind}`)}
              icon={Plus}
              grow={isCompact}
              onPress={() =>
                navigation.navigate(ROUTES.visit, {
                  clientId: episode.clientId,
                  episodeId: episode.id,
                  kind: visitKind,
                })
              }
            />
          )}
        </Row>
      </Row>
      {gestationDays !== null && <TrimesterBar gestationDays={gestationDays} />}
    </Card>
  );
}

function TrimesterBar({ gestationDays }: { gestationDays: number }): ReactElement {
  return (
    <Row gap="xs" aria-hidden>
      {TRIMESTER_START_DAYS.map((startDay, index) => {
        const dayCount = (TRIMESTER_START_DAYS[index + 1] ?? TERM_DAYS) - startDay;
        const percent = Math.min(Math.max((gestationDays - startDay) / dayCount, 0), 1) * 100;
        return (
          <Column key={startDay} grow background="divider" style={styles.trimester}>
            <Column grow background="accent" style={{ width: `${percent}%` }} />
          </Column>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  shrinking: { flexShrink: 1 },
  trimester: { height: 8, borderRadius: 4, overflow: 'hidden' },
});
