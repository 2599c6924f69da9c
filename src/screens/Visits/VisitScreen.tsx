import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChartLoader } from '../../components/Chart/ChartLoader';
import { SafetyBanner } from '../../components/Chart/SafetyBanner';
import { RecordFormScreen } from '../../components/Record/RecordFormScreen';
import { Slot } from '../../contexts/AreasContext';
import { useFormatter } from '../../contexts/RegionalContext';
import { assessPrenatalVisit } from '../../domain/alerts/maternal';
import { findRecord, type Chart } from '../../domain/chart';
import { PRENATAL_VISIT_SECTIONS } from '../../domain/collections/visits';
import { toCalendarDate } from '../../domain/dates';
import { calculateGestationalAge } from '../../domain/dating';
import { getFullName } from '../../domain/names';
import type { PathValues } from '../../domain/paths';
import { listPrenatalVisits } from '../../domain/visits';
import { useNow } from '../../hooks/useNow';
import type { RootStackParamList, ScreenProps } from '../../routes/types';
import { joinParts } from '../../services/formatting/formatter';
import { buildPreviousValueHints } from './previousValueHints';

export function VisitScreen({ route }: ScreenProps<'Visit'>): ReactElement {
  return (
    <ChartLoader clientId={route.params.clientId} outlivesDeletion>
      {chart => <PrenatalVisitForm {...route.params} chart={chart} />}
    </ChartLoader>
  );
}

function PrenatalVisitForm({
  chart,
  clientId,
  visitId,
  ...params
}: RootStackParamList['Visit'] & { chart: Chart }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { timezone } = formatter.settings;
  const [openedAt] = useState(useNow());
  const visit = findRecord(chart, 'visits', visitId);
  const episodeId = visit?.episodeId ?? params.episodeId;
  const episode = findRecord(chart, 'episodes', episodeId);
  const otherVisits = episode
    ? listPrenatalVisits(chart, episode, timezone).filter(
        other => other.id !== visitId && !other.isEnteredInError,
      )
    : [];

  function getGestationDays(values: PathValues): number | null {
    if (typeof values.gestationalAgeDays === 'number') {
      return values.gestationalAgeDays;
    }
    return typeof values.date === 'string'
      ? calculateGestationalAge(episode?.edd, toCalendarDate(values.date, timezone))
      : null;
  }

  function getHints(values: PathValues): Record<string, string | undefined> {
    const gestationDays = getGestationDays(values);
    const previousVisit = otherVisits.filter(other => other.date < String(values.date)).at(-1);
    return {
      ...(previousVisit && buildPreviousValueHints(formatter, previousVisit, values)),
      date:
        gestationDays === null
          ? undefined
          : t('visit.gestationOnDate', { gestation: formatter.formatGestation(gestationDays) }),
    };
  }

  return (
    <RecordFormScreen
      collection="visits"
      recordId={visitId}
      defaults={visitId ? undefined : { clientId, episodeId, kind: 'prenatal', date: openedAt }}
      draftScope={visitId ? undefined : episodeId}
      title={t('visit.fields.kindOptions.prenatal')}
      subtitle={joinParts(
        getFullName(chart.client),
        formatter.formatShortDay(visit?.date ?? openedAt),
      )}
      banner={<SafetyBanner chart={chart} />}
      sections={PRENATAL_VISIT_SECTIONS}
      getHints={getHints}
      getFindings={values =>
        assessPrenatalVisit(values, { ...episode, gestationDays: getGestationDays(values) })
      }
      deriveValues={(values, isSigningOff) =>
        isSigningOff ? { gestationalAgeDays: getGestationDays(values) } : {}
      }
      renderExtra={() => visit && <Slot name="visitSections" props={{ chart, visit }} />}
      saveLabel={t('visit.save')}
      deleteLabel={t('visit.delete')}
    />
  );
}
