import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CriticalEventsCard } from '../../components/Chart/CriticalEventsCard';
import { Card } from '../../components/common/Card';
import { ScrollContent } from '../../components/common/Screen';
import { EmptyState, LoadingState } from '../../components/common/States';
import { listAmendedRecords, listRecords, type Chart } from '../../domain/chart';
import { useBirthFacts } from '../../queries/birthFacts';
import { CareList } from './components/CareList';
import { GrowthChartCard } from './components/GrowthChartCard';
import { NewVisitButtons } from './components/NewVisitButtons';

/** Every visit and note of the client, inside an episode or not. */
export function VisitsTab({ chart }: { chart: Chart }): ReactElement {
  const { t } = useTranslation();
  const birth = useBirthFacts(chart);
  const visits = listAmendedRecords(chart, 'visits');
  const notes = listAmendedRecords(chart, 'careNotes');
  if (chart.client.motherClientId && birth.isLoading) {
    return <LoadingState />;
  }
  return (
    <ScrollContent>
      <NewVisitButtons chart={chart} />
      <CriticalEventsCard events={listRecords(chart, 'criticalEvents')} />
      {visits.length + notes.length > 0 ? (
        <Card paddingY="xs">
          <CareList chart={chart} visits={visits} notes={notes} birth={birth} />
        </Card>
      ) : (
        <EmptyState
          icon={Stethoscope}
          title={t('visit.emptyTitle')}
          message={t('visit.emptyMessage')}
        />
      )}
      <GrowthChartCard client={chart.client} birth={birth} visits={visits} />
    </ScrollContent>
  );
}
