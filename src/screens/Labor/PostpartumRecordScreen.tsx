import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SafetyBanner } from '../../components/Chart/SafetyBanner';
import { RecordFormScreen } from '../../components/Record/RecordFormScreen';
import { POSTPARTUM_RECORD_SECTIONS } from '../../domain/collections/labor/labors';
import { derivePostpartumRecordId } from '../../domain/labor/ids';
import { getFullName } from '../../domain/names';
import type { ScreenProps } from '../../routes/types';
import { LaborLoader } from './components/BirthLoader';

export function PostpartumRecordScreen({ route }: ScreenProps<'PostpartumRecord'>): ReactElement {
  const { t } = useTranslation();
  const { clientId, laborId } = route.params;
  return (
    <LaborLoader {...route.params} outlivesDeletion>
      {({ chart, episode }) => (
        <RecordFormScreen
          collection="postpartumRecords"
          recordId={derivePostpartumRecordId(laborId)}
          defaults={{ clientId, episodeId: episode.id, laborId }}
          title={t('postpartumRecord.name')}
          subtitle={getFullName(chart.client)}
          banner={<SafetyBanner chart={chart} episode={episode} />}
          sections={POSTPARTUM_RECORD_SECTIONS}
          deleteLabel={t('visit.delete')}
        />
      )}
    </LaborLoader>
  );
}
