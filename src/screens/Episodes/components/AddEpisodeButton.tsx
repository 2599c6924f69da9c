import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { findActiveEpisode, listRecords, type Chart } from '../../../domain/chart';
import { useCanWrite } from '../../../queries/practice';
import { ROUTES, useAppNavigation } from '../../../routes/types';

/** Hidden while an episode is active. It is the primary action for a client's first episode. */
export function AddEpisodeButton({ chart }: { chart: Chart }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return useCanWrite('episodes') && !findActiveEpisode(chart) ? (
    <Button
      label={t('episode.add')}
      icon={Plus}
      variant={listRecords(chart, 'episodes').length > 0 ? 'secondary' : 'primary'}
      onPress={() => navigation.navigate(ROUTES.episodeForm, { clientId: chart.client.id })}
    />
  ) : null;
}
