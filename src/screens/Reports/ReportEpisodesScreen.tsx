import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../components/common/Avatar';
import { Card } from '../../components/common/Card';
import { BoundedColumn } from '../../components/common/Layout';
import { ListRow } from '../../components/common/ListRow';
import { PAGE_SIZE, PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { EmptyState, QueryState } from '../../components/common/States';
import { StackHeader } from '../../components/Shell/StackHeader';
import { useFormatter } from '../../contexts/RegionalContext';
import { findOpenTransfer, type BirthChart } from '../../domain/labor/birthChart';
import { getFullName } from '../../domain/names';
import { listFigureEpisodes } from '../../domain/reports/report';
import { useReport } from '../../queries/reports';
import { ROUTES, useAppNavigation, type ScreenProps } from '../../routes/types';
import { joinParts } from '../../services/formatting/formatter';
import { SIZE } from '../../styles/theme';
import { formatFigureTitle, formatRange } from './labels';

/** The episodes behind one figure of the report, latest first. */
export function ReportEpisodesScreen({ route }: ScreenProps<'ReportEpisodes'>): ReactElement {
  const { figureKey, ...range } = route.params;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useReport(range);
  const episodes = query.data ? listFigureEpisodes(query.data, figureKey).reverse() : [];
  const subtitle = joinParts(
    query.data && t('reports.episodeCount', { count: episodes.length }),
    formatRange(formatter, range),
  );
  return (
    <Screen
      header={<StackHeader title={formatFigureTitle(formatter, figureKey)} subtitle={subtitle} />}
    >
      <BoundedColumn $maxWidth={SIZE.formWidth} style={styles.list}>
        <QueryState query={query}>
          {() => (
            <PagedList
              items={episodes.slice(0, limit)}
              getKey={({ episode }) => episode.id}
              limit={limit}
              onLimitChange={setLimit}
              renderItem={birth => <EpisodeRow birth={birth} />}
              empty={
                <EmptyState
                  icon={ChartColumn}
                  title={t('reports.noEpisodes')}
                  message={t('reports.noEpisodesMessage')}
                />
              }
            />
          )}
        </QueryState>
      </BoundedColumn>
    </Screen>
  );
}

function EpisodeRow({ birth }: { birth: BirthChart }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const { chart, episode, newborns } = birth;
  const name = getFullName(chart.client);
  const outcome = joinParts(
    episode.outcome && t(`episode.fields.outcomeOptions.${episode.outcome}`),
    episode.outcomeDate && formatter.formatDate(episode.outcomeDate),
    findOpenTransfer(birth.transfers)?.reason,
  );
  const weights = newborns.flatMap(({ weightG }) =>
    weightG == null ? [] : formatter.formatBabyWeight(weightG),
  );
  return (
    <Card paddingY="none">
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={[outcome, ...weights].join('\n')}
        onPress={() =>
          navigation.navigate(ROUTES.clientRecord, {
            clientId: episode.clientId,
            tab: 'episodes',
            episodeId: episode.id,
          })
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
