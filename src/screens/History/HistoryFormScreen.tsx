import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChartLoader } from '../../components/Chart/ChartLoader';
import { SafetyBanner } from '../../components/Chart/SafetyBanner';
import { RecordFormScreen } from '../../components/Record/RecordFormScreen';
import { listRecords } from '../../domain/chart';
import { deriveHealthHistoryId } from '../../domain/collections/history/healthHistories';
import { listChartSections } from '../../domain/collections/history/questions';
import { getFullName } from '../../domain/names';
import { useToday } from '../../hooks/useNow';
import type { ScreenProps } from '../../routes/types';

export function HistoryFormScreen({ route }: ScreenProps<'HistoryForm'>): ReactElement {
  const { clientId, section } = route.params;
  const { t } = useTranslation();
  const today = useToday();
  return (
    <ChartLoader clientId={clientId} outlivesDeletion>
      {chart => (
        <RecordFormScreen
          collection="healthHistories"
          recordId={deriveHealthHistoryId(clientId)}
          defaults={{ clientId, source: 'staff' }}
          draftScope={section}
          title={t('history.name')}
          subtitle={getFullName(chart.client)}
          banner={<SafetyBanner chart={chart} />}
          sections={listChartSections(
            chart.client,
            listRecords(chart, 'healthHistories')[0],
            today,
          ).filter(({ key }) => section === undefined || key === section)}
          saveLabel={t('history.save')}
        />
      )}
    </ChartLoader>
  );
}
