import Phone from 'lucide-react-native/icons/phone';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Row } from '../../../components/common/Layout';
import { useRegionalSettings } from '../../../contexts/RegionalContext';
import type { Chart } from '../../../domain/chart';
import { isInfant } from '../../../domain/collections/history/questions';
import { findCurrentEpisode } from '../../../domain/episodes';
import type { Visit } from '../../../domain/records';
import { getNextVisitKind } from '../../../domain/visits';
import { useToday } from '../../../hooks/useNow';
import { useCanWrite } from '../../../queries/practice';
import { ROUTES, useAppNavigation } from '../../../routes/types';

/** The kinds of visit that apply to the client today, the likeliest first, and a note. */
export function NewVisitButtons({ chart }: { chart: Chart }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const episode = findCurrentEpisode(chart, today, useRegionalSettings().timezone);
  const clientId = chart.client.id;
  const episodeKind = episode && getNextVisitKind(chart, episode);
  const targets: { kind: Visit['kind']; episodeId?: string }[] = [
    ...(episodeKind ? [{ kind: episodeKind, episodeId: episode.id }] : []),
    ...(isInfant(chart.client, today) ? [{ kind: 'postpartumInfant' as const }] : []),
    { kind: 'primary' },
  ];
  if (!useCanWrite('visits')) {
    return null;
  }
  return (
    <Row gap="sm" wrap>
      {targets.map((target, index) => (
        <Button
          key={target.kind}
          label={t(`visit.fields.kindOptions.${target.kind}`)}
          icon={Plus}
          variant={index === 0 ? 'primary' : 'secondary'}
          onPress={() => navigation.navigate(ROUTES.visit, { clientId, ...target })}
          grow
        />
      ))}
      <Button
        label={t('careNote.add')}
        icon={Phone}
        variant="secondary"
        onPress={() => navigation.navigate(ROUTES.careNote, { clientId })}
        grow
      />
    </Row>
  );
}
