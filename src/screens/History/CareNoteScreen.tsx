import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChartLoader } from '../../components/Chart/ChartLoader';
import { SafetyBanner } from '../../components/Chart/SafetyBanner';
import { RecordFormScreen } from '../../components/Record/RecordFormScreen';
import { useRegionalSettings } from '../../contexts/RegionalContext';
import { CARE_NOTES } from '../../domain/collections/history/careNotes';
import { findCurrentEpisode } from '../../domain/episodes';
import { getFullName } from '../../domain/names';
import { useNow, useToday } from '../../hooks/useNow';
import type { ScreenProps } from '../../routes/types';

export function CareNoteScreen({ route }: ScreenProps<'CareNote'>): ReactElement {
  const { clientId, noteId } = route.params;
  const { t } = useTranslation();
  const { timezone } = useRegionalSettings();
  const today = useToday();
  const [openedAt] = useState(useNow());
  return (
    <ChartLoader clientId={clientId} outlivesDeletion>
      {chart => (
        <RecordFormScreen
          collection="careNotes"
          recordId={noteId}
          defaults={
            noteId
              ? undefined
              : {
                  clientId,
                  episodeId: findCurrentEpisode(chart, today, timezone)?.id,
                  kind: 'phoneCall',
                  at: openedAt,
                }
          }
          title={t('careNote.add')}
          subtitle={getFullName(chart.client)}
          banner={<SafetyBanner chart={chart} />}
          sections={[{ fields: CARE_NOTES.fields }]}
          saveLabel={t('careNote.save')}
          deleteLabel={t('visit.delete')}
        />
      )}
    </ChartLoader>
  );
}
