import { useRoute } from '@react-navigation/native';
import Baby from 'lucide-react-native/icons/baby';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CriticalEventsCard } from '../../components/Chart/CriticalEventsCard';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { EditButton } from '../../components/common/EditButton';
import { Notice } from '../../components/common/Notice';
import { ScrollContent } from '../../components/common/Screen';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { EmptyState } from '../../components/common/States';
import { FieldValues } from '../../components/Form/FieldValues';
import { Slot } from '../../contexts/AreasContext';
import { useFormatter } from '../../contexts/RegionalContext';
import {
  findActiveEpisode,
  findRecord,
  listAmendedRecords,
  listRecords,
  type Chart,
} from '../../domain/chart';
import { EPISODE_SECTIONS } from '../../domain/collections/episodes';
import { listFields } from '../../domain/fields/definition';
import { getHistoryReviewStatus } from '../../domain/historyReview';
import { listPrenatalVisits } from '../../domain/visits';
import { useCanWrite } from '../../queries/practice';
import { ROUTES, useAppNavigation } from '../../routes/types';
import { CareList } from '../Visits/components/CareList';
import { AddEpisodeButton } from './components/AddEpisodeButton';
import { EpisodeSummaryCard } from './components/EpisodeSummaryCard';
import { FollowUpCard } from './components/FollowUpCard';
import { OutcomeCard } from './components/OutcomeCard';
import { PrenatalCharts } from './components/PrenatalCharts';
import { VisitFlowsheet } from './components/VisitFlowsheet';

export function EpisodesTab({ chart }: { chart: Chart }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const canWrite = useCanWrite('episodes');
  const params = useRoute().params as { episodeId?: string } | undefined;
  const [selectedId, setSelectedId] = useState(params?.episodeId);
  const episodes = listRecords(chart, 'episodes');
  const activeEpisode = findActiveEpisode(chart);
  const episode = findRecord(chart, 'episodes', selectedId) ?? activeEpisode ?? episodes.at(-1);

  if (!episode) {
    return (
      <ScrollContent>
        <EmptyState icon={Baby} title={t('episode.emptyTitle')} message={t('episode.emptyMessage')}>
          <AddEpisodeButton chart={chart} />
        </EmptyState>
      </ScrollContent>
    );
  }
  const visits = listPrenatalVisits(chart, episode, formatter.settings.timezone);
  const isInEpisode = (record: { episodeId?: string | null }): boolean =>
    record.episodeId === episode.id;
  const notes = listAmendedRecords(chart, 'careNotes').filter(isInEpisode);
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
      {episode === activeEpisode &&
        ['needsReview', 'clientReported'].includes(getHistoryReviewStatus(chart)) && (
          <Notice
            tone="warning"
            message={t('episode.historyNeedsReview')}
            action={
              <Button
                label={t('episode.openHistory')}
                variant="text"
                onPress={() =>
                  navigation.push(ROUTES.clientRecord, {
                    clientId: episode.clientId,
                    tab: 'history',
                  })
                }
              />
            }
          />
        )}
      <CriticalEventsCard events={listRecords(chart, 'criticalEvents').filter(isInEpisode)} />
      <Slot name="episodeSections" props={{ chart, episode }} />
      <FollowUpCard chart={chart} episode={episode} />
      <VisitFlowsheet episode={episode} visits={visits} />
      <PrenatalCharts episode={episode} visits={visits} />
      <Slot name="episodeFooterSections" props={{ chart, episode }} />
      {notes.length > 0 && (
        <Card title={t('careNote.title')} gap="none">
          <CareList chart={chart} visits={[]} notes={notes} />
        </Card>
      )}
      <Card
        title={t('episode.detailsTitle')}
        action={
          canWrite && (
            <EditButton
              label={t('episode.editTitle')}
              onPress={() =>
                navigation.navigate(ROUTES.episodeForm, {
                  clientId: episode.clientId,
                  episodeId: episode.id,
                })
              }
            />
          )
        }
      >
        <FieldValues fields={listFields(EPISODE_SECTIONS)} record={episode} />
      </Card>
      <OutcomeCard chart={chart} episode={episode} />
      <AddEpisodeButton chart={chart} />
    </ScrollContent>
  );
}
