import Baby from 'lucide-react-native/icons/baby';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { Row } from '../../../components/common/Layout';
import { Text } from '../../../components/common/Text';
import { listAmendedRecords, type Chart } from '../../../domain/chart';
import { listBirths } from '../../../domain/episodes';
import { deriveChildClientId } from '../../../domain/labor/ids';
import { getFullName } from '../../../domain/names';
import type { Episode } from '../../../domain/records';
import { getNextVisitKind } from '../../../domain/visits';
import { useCanWrite } from '../../../queries/practice';
import { useRecords } from '../../../queries/records';
import { ROUTES, useAppNavigation } from '../../../routes/types';
import { CareList } from '../../Visits/components/CareList';

/** The mother's postpartum visits, and the way to a visit for each baby. */
export function FollowUpCard({
  chart,
  episode,
}: {
  chart: Chart;
  episode: Episode;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canWrite = useCanWrite('visits');
  const childIds = listBirths(chart, episode)
    .filter(({ outcome }) => (outcome ?? 'live') === 'live')
    .map(newborn => newborn.childClientId ?? deriveChildClientId(newborn.id));
  const children = (useRecords('clients', { parentId: chart.client.id }).data ?? []).filter(
    ({ id }) => childIds.includes(id),
  );
  const visits = listAmendedRecords(chart, 'visits').filter(
    visit => visit.episodeId === episode.id && visit.kind === 'postpartumMother',
  );
  if (visits.length === 0 && getNextVisitKind(chart, episode) !== 'postpartumMother') {
    return null;
  }
  return (
    <Card title={t('episode.postpartumVisits')} gap="xs">
      {visits.length === 0 && <Text color="textSecondary">{t('episode.noPostpartumVisits')}</Text>}
      <CareList chart={chart} visits={visits} notes={[]} />
      {canWrite && children.length > 0 && (
        <Row gap="sm" wrap>
          {children.map(child => (
            <Button
              key={child.id}
              label={t('episode.infantVisit', { name: child.firstName ?? getFullName(child) })}
              icon={Baby}
              variant="secondary"
              onPress={() =>
                navigation.navigate(ROUTES.visit, { clientId: child.id, kind: 'postpartumInfant' })
              }
            />
          ))}
        </Row>
      )}
    </Card>
  );
}
