import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/common/Card';
import { Row } from '../../../components/common/Layout';
import { Text } from '../../../components/common/Text';
import { listAmendedRecords, type Chart } from '../../../domain/chart';
import { listBirths } from '../../../domain/episodes';
import { buildBirthChart } from '../../../domain/labor/birthChart';
import type { Episode } from '../../../domain/records';
import { getNextVisitKind } from '../../../domain/visits';
import { useCanWrite } from '../../../queries/practice';
import { CareList } from '../../Visits/components/CareList';
import { InfantVisitButton } from './InfantVisitButton';

/** The mother's postpartum visits, and the way to a visit for each baby. */
export function FollowUpCard({
  chart,
  episode,
}: {
  chart: Chart;
  episode: Episode;
}): ReactElement | null {
  const { t } = useTranslation();
  const canWrite = useCanWrite('visits');
  const birth = buildBirthChart(chart, episode);
  const newborns = listBirths(chart, episode).filter(
    ({ outcome }) => (outcome ?? 'live') === 'live',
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
      {canWrite && newborns.length > 0 && (
        <Row gap="sm" wrap>
          {newborns.map(newborn => (
            <InfantVisitButton key={newborn.id} birth={birth} newborn={newborn} />
          ))}
        </Row>
      )}
    </Card>
  );
}
