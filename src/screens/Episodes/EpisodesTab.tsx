import Baby from 'lucide-react-native/icons/baby';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { EditButton } from '../../components/common/EditButton';
import { ScrollContent } from '../../components/common/Screen';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { EmptyState } from '../../components/common/States';
import { FieldValues } from '../../components/Form/FieldValues';
import { Slot } from '../../contexts/AreasContext';
import { useFormatter } from '../../contexts/RegionalContext';
import { findActiveEpisode, findRecord, listRecords, type Chart } from '../../domain/chart';
import { EPISODE_SECTIONS } from '../../domain/collections/episodes';
import { listFields } from '../../domain/fields/definition';
import { listPrenatalVisits } from '../../domain/visits';
import { useCanWrite } from '../../queries/practice';
import { ROUTES, useAppNavigation } from '../../routes/types';
import { EpisodeSummaryCard } from './components/EpisodeSummaryCard';
import { PrenatalCharts } from './components/PrenatalCharts';
import { VisitFlowsheet } from './components/VisitFlowsheet';

export function EpisodesTab({ chart }: { chart: Chart }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const canWrite = useCanWrite('episodes');
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const episodes = listRecords(chart, 'episodes');
  const activeEpisode = findActiveEpisode(chart);
  const episode = findRecord(chart, 'episodes', selectedId) ?? activeEpisode ?? episodes.at(-1);
  const openForm = (episodeId?: string): void =>
    navigation.navigate(ROUTES.episodeForm, { clientId: chart.client.id, episodeId });
  const addButton = canWrite && !activeEpisode && (
    <Button
      label={t('episode.add')}
      icon={Plus}
      variant={episode ? 'secondary' : 'primary'}
      onPress={openForm}
    />
  );

  if (!episode) {
    return (
      <ScrollContent>
        <EmptyState icon={Baby} title={t('episode.emptyTitle')} message={t('episode.emptyMessage')}>
          {addButton}
        </EmptyState>
      </ScrollContent>
    );
  }
  const visits = listPrenatalVisits(chart, episode, formatter.settings.timezone);
  return (
    <ScrollContent>
      {episodes.length > 1 && (
        <SegmentedControl
          label={t('client.tabs.episodes')}
          options={episodes.map(({ id, edd }) => ({
            value: id,
            label: edd
              ? t('episode.due', { date: formatter.formatDate(edd) })
              : t('episode.undated'),
          }))}
          value={episode.id}
          onChange={setSelectedId}
        />
      )}
      <EpisodeSummaryCard chart={chart} episode={episode} />
      <Slot name="episodeSections" props={{ chart, episode }} />
      <VisitFlowsheet episode={episode} visits={visits} />
      <PrenatalCharts episode={episode} visits={visits} />
      <Card
        title={t('episode.detailsTitle')}
        action={
          canWrite && (
            <EditButton label={t('episode.editTitle')} onPress={() => openForm(episode.id)} />
          )
        }
      >
        <FieldValues fields={listFields(EPISODE_SECTIONS)} record={episode} />
      </Card>
      {addButton}
    </ScrollContent>
  );
}
