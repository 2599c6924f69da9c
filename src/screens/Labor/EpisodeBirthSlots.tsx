import Ambulance from 'lucide-react-native/icons/ambulance';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { DividedList, ListRow } from '../../components/common/ListRow';
import { RecordStatus } from '../../components/Record/RecordStatus';
import type { SlotProps } from '../../contexts/AreasContext';
import { useFormatter } from '../../contexts/RegionalContext';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { getEpisodeStatus } from '../../domain/chart';
import {
  buildBirthChart,
  getLaborStatus,
  listEpisodeRecords,
  type BirthChart,
} from '../../domain/labor/birthChart';
import { buildLaborStart, findNextLaborId } from '../../domain/labor/mutations';
import { getCurrentStage } from '../../domain/labor/stages';
import { useAction } from '../../hooks/useAction';
import { useCanWrite } from '../../queries/practice';
import { ROUTES, useAppNavigation } from '../../routes/types';
import { joinParts } from '../../services/formatting/formatter';
import { useLayoutClass } from '../../styles/useLayoutClass';
import { formatNewbornName, formatTransferTitle } from '../../services/formatting/labor';
import { useTransferSheet } from '../Transfers/useTransferSheet';
import { ENTRY_ICONS } from './components/entryIcons';

/** "Start labor", or "Open labor" while one is in progress. */
export function EpisodeLaborButton({
  chart,
  episode,
}: SlotProps['episodeActions']): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const workspace = useWorkspace();
  const canWrite = useCanWrite('labors');
  const isCompact = useLayoutClass() === 'compact';
  const birth = buildBirthChart(chart, episode);
  const { labor } = birth;
  const openLabor = (laborId: string): void =>
    navigation.navigate(ROUTES.labor, { clientId: episode.clientId, laborId });
  const starting = useAction(async () => {
    await workspace.write([buildLaborStart(birth)]);
    openLabor(findNextLaborId(birth));
  });

  if (labor && getLaborStatus(labor) === 'active') {
    return (
      <Button
        label={t('labor.open')}
        icon={ENTRY_ICONS.heartTones}
        variant="dangerFilled"
        onPress={() => openLabor(labor.id)}
        grow={isCompact}
      />
    );
  }
  // A client who was transferred before labor can still give birth before she leaves.
  const isPregnant =
    birth.newborns.length === 0 && ['active', 'transferred'].includes(getEpisodeStatus(episode));
  return canWrite && isPregnant && (!labor || labor.status === 'stopped') ? (
    <Button
      label={t('labor.start')}
      icon={ENTRY_ICONS.heartTones}
      variant="secondary"
      onPress={starting.run}
      grow={isCompact}
    />
  ) : null;
}

export function EpisodeTransferButton({
  chart,
  episode,
}: SlotProps['episodeActions']): ReactElement | null {
  const { t } = useTranslation();
  const canWrite = useCanWrite('transfers');
  const isCompact = useLayoutClass() === 'compact';
  const transferSheet = useTransferSheet(buildBirthChart(chart, episode));
  return canWrite && episode.status !== 'closed' ? (
    <>
      <Button
        label={t('transfer.action')}
        variant="secondary"
        onPress={transferSheet.open}
        grow={isCompact}
      />
      {transferSheet.element}
    </>
  ) : null;
}

/** Every labor, baby and transfer of the episode, including those entered in error. */
export function EpisodeBirthCard({
  chart,
  episode,
}: SlotProps['episodeSections']): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const { clientId } = episode;
  const birth = buildBirthChart(chart, episode);

  function describeProgress({ labor, stageTimes }: BirthChart): string {
    const status = labor ? getLaborStatus(labor) : 'stopped';
    return status === 'active'
      ? t(`labor.stageDuration.${getCurrentStage(stageTimes)}`)
      : t(`labor.fields.statusOptions.${status}`);
  }

  const rows = [
    ...listEpisodeRecords(chart, 'labors', episode.id).map(labor => (
      <ListRow
        key={labor.id}
        icon={ENTRY_ICONS.heartTones}
        title={t(labor.status === 'born' ? 'labor.withPostpartum' : 'labor.name')}
        subtitle={joinParts(
          formatter.formatDay(labor.createdAt),
          describeProgress(buildBirthChart(chart, episode, labor.id)),
        )}
        trailing={<RecordStatus record={labor} />}
        onPress={() => navigation.navigate(ROUTES.labor, { clientId, laborId: labor.id })}
      />
    )),
    ...listEpisodeRecords(chart, 'newborns', episode.id).map(newborn => (
      <ListRow
        key={newborn.id}
        icon={ENTRY_ICONS.babyVitals}
        title={formatNewbornName(formatter, birth, newborn)}
        subtitle={joinParts(
          formatter.formatDateTime(newborn.birthAt),
          (newborn.outcome ?? 'live') !== 'live' &&
            t(`newborn.fields.outcomeOptions.${newborn.outcome}`),
        )}
        trailing={<RecordStatus record={newborn} />}
        onPress={() => navigation.navigate(ROUTES.newborn, { clientId, newbornId: newborn.id })}
      />
    )),
    ...listEpisodeRecords(chart, 'transfers', episode.id).map(transfer => (
      <ListRow
        key={transfer.id}
        icon={Ambulance}
        title={formatTransferTitle(formatter, birth, transfer)}
        subtitle={joinParts(formatter.formatDateTime(transfer.decidedAt), transfer.reason)}
        trailing={<RecordStatus record={transfer} />}
        onPress={() => navigation.navigate(ROUTES.transfer, { clientId, transferId: transfer.id })}
      />
    )),
  ];
  return rows.length > 0 ? (
    <Card title={t('labor.episodeCardTitle')} gap="none">
      <DividedList>{rows}</DividedList>
    </Card>
  ) : null;
}
