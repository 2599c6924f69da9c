import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChartLoader } from '../../components/Chart/ChartLoader';
import { SafetyBanner } from '../../components/Chart/SafetyBanner';
import { Notice } from '../../components/common/Notice';
import { RecordFormScreen } from '../../components/Record/RecordFormScreen';
import { useFormatter } from '../../contexts/RegionalContext';
import type { Chart } from '../../domain/chart';
import {
  DATING_SECTION,
  EPISODE_SECTIONS,
  createDatingReasonRule,
  deriveDatingValues,
} from '../../domain/collections/episodes';
import {
  calculateEdd,
  calculateGestationalAge,
  compareUltrasoundWithLmp,
  type Dating,
} from '../../domain/dating';
import { buildUpdate, type Mutation } from '../../domain/mutations';
import { getFullName } from '../../domain/names';
import type { Client } from '../../domain/records';
import { useToday } from '../../hooks/useNow';
import type { ScreenProps } from '../../routes/types';
import { joinParts } from '../../services/formatting/formatter';
import { findReportedLmp } from './reportedLmp';

/** A new pregnancy puts a primary care or inactive client on the prenatal list. */
function buildPrenatalEnrollment(client: Client): Mutation[] {
  return client.type === 'prenatal' && !client.isInactive
    ? []
    : [buildUpdate('clients', client, { type: 'prenatal', isInactive: null })];
}

export function EpisodeFormScreen({ route }: ScreenProps<'EpisodeForm'>): ReactElement {
  const { clientId, episodeId } = route.params;
  return (
    <ChartLoader clientId={clientId} outlivesDeletion>
      {chart => <EpisodeForm chart={chart} episodeId={episodeId} />}
    </ChartLoader>
  );
}

function EpisodeForm({ chart, episodeId }: { chart: Chart; episodeId?: string }): ReactElement {
  const { t } = useTranslation();
  const { timezone } = useFormatter().settings;
  const today = useToday();
  const clientId = chart.client.id;
  const reportedLmp = episodeId ? undefined : findReportedLmp(chart, today, timezone);
  return (
    <RecordFormScreen
      collection="episodes"
      recordId={episodeId}
      defaults={
        episodeId
          ? undefined
          : { clientId, status: 'active', datingMethod: 'lmp', lmp: reportedLmp }
      }
      title={t(episodeId ? 'episode.editTitle' : 'episode.newTitle')}
      subtitle={getFullName(chart.client)}
      banner={<SafetyBanner chart={chart} />}
      sections={EPISODE_SECTIONS}
      getRules={baseValues => [createDatingReasonRule(baseValues)]}
      getHints={({ lmp }) => ({
        lmp: reportedLmp && lmp === reportedLmp ? t('episode.reportedLmp') : undefined,
      })}
      deriveValues={deriveDatingValues}
      getRelatedMutations={() => (episodeId ? [] : buildPrenatalEnrollment(chart.client))}
      renderSectionFooter={(section, values) =>
        section === DATING_SECTION && <DatingResult dating={values} />
      }
      saveLabel={t('episode.save')}
      deleteLabel={t('episode.delete')}
    />
  );
}

function DatingResult({ dating }: { dating: Dating }): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const edd = calculateEdd(dating);
  const gestationDays = calculateGestationalAge(edd, useToday());
  const comparison = dating.datingMethod === 'ultrasound' ? compareUltrasoundWithLmp(dating) : null;
  if (!edd) {
    return null;
  }
  return (
    <>
      <Notice
        icon={CalendarHeart}
        message={joinParts(
          t('episode.due', { date: formatter.formatDate(edd) }),
          gestationDays !== null &&
            t('banner.gestationToday', { gestation: formatter.formatGestation(gestationDays) }),
        )}
      />
      {comparison && (
        <Notice
          tone={comparison.suggestsRedating ? 'primary' : 'warning'}
          message={t(
            comparison.suggestsRedating
              ? 'episode.redatingSuggested'
              : 'episode.redatingNotSuggested',
            { days: t('format.days', { count: comparison.differenceDays }) },
          )}
        />
      )}
    </>
  );
}
