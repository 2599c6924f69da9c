import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChartLoader } from '../../components/Chart/ChartLoader';
import { SafetyBanner } from '../../components/Chart/SafetyBanner';
import { LoadingState } from '../../components/common/States';
import { RecordFormScreen } from '../../components/Record/RecordFormScreen';
import { Slot } from '../../contexts/AreasContext';
import { useFormatter } from '../../contexts/RegionalContext';
import { assessVisit, getGestationDays, type VisitContext } from '../../domain/alerts/visits';
import { findRecord, type Chart } from '../../domain/chart';
import type { RecordRule } from '../../domain/fields/definition';
import { getFullName } from '../../domain/names';
import type { PathValues } from '../../domain/paths';
import { findPreviousVisit, listVisitSections } from '../../domain/visits';
import { useNow, useToday } from '../../hooks/useNow';
import { useBirthFacts } from '../../queries/birthFacts';
import type { RootStackParamList, ScreenProps } from '../../routes/types';
import { joinParts } from '../../services/formatting/formatter';
import { VisitLabsCard } from '../Labs/components/VisitLabsCard';
import { VisitDosesCard } from './components/VisitDosesCard';
import { VisitSectionFooter } from './components/VisitSectionFooter';
import { buildPreviousValueHints } from './previousValueHints';
import { countDaysSinceBirth, describeVisitTiming } from './visitHints';

export function VisitScreen({ route }: ScreenProps<'Visit'>): ReactElement {
  return (
    <ChartLoader clientId={route.params.clientId} outlivesDeletion>
      {chart => <VisitForm {...route.params} chart={chart} />}
    </ChartLoader>
  );
}

function VisitForm({
  chart,
  clientId,
  visitId,
  ...params
}: RootStackParamList['Visit'] & { chart: Chart }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { timezone } = formatter.settings;
  const today = useToday();
  const [openedAt] = useState(useNow());
  const birth = useBirthFacts(chart);
  const visit = findRecord(chart, 'visits', visitId);
  // The form keeps its fields when the visit is deleted on another device.
  const [kind] = useState(visit?.kind ?? params.kind ?? 'prenatal');
  const [sections] = useState(() => listVisitSections(kind, chart.client, visit, today));
  const episodeId =
    visit?.episodeId ??
    params.episodeId ??
    (kind === 'postpartumInfant' ? birth.episodeId : undefined);
  const episode = findRecord(chart, 'episodes', episodeId);
  const context: VisitContext = { ...birth, client: chart.client, episode, timezone };
  if (birth.isLoading) {
    return <LoadingState />;
  }

  function getHints(values: PathValues): Record<string, string | undefined> {
    const previousVisit = findPreviousVisit(chart, {
      id: visitId,
      episodeId,
      date: String(values.date),
    });
    const timing = describeVisitTiming(formatter, chart, values, context);
    return {
      ...(previousVisit && buildPreviousValueHints(formatter, previousVisit, values)),
      date: timing && t('visit.timingOnDate', { timing }),
    };
  }

  const checkAfterBirth: RecordRule = (values): ReturnType<RecordRule> =>
    (countDaysSinceBirth(chart, values, context) ?? 0) < 0
      ? { date: { messageKey: 'visit.beforeBirth' } }
      : {};

  return (
    <RecordFormScreen
      collection="visits"
      recordId={visitId}
      defaults={visitId ? undefined : { clientId, episodeId, kind, date: openedAt }}
      draftScope={visitId ? undefined : `${kind}:${episodeId ?? ''}`}
      title={t(`visit.fields.kindOptions.${kind}`)}
      subtitle={joinParts(
        getFullName(chart.client),
        formatter.formatShortDay(visit?.date ?? openedAt),
      )}
      banner={<SafetyBanner chart={chart} episode={episode} />}
      sections={sections}
      getRules={() => [checkAfterBirth]}
      getHints={getHints}
      getFindings={values => assessVisit(values, context)}
      deriveValues={(values, isSigningOff) =>
        isSigningOff && kind === 'prenatal'
          ? { gestationalAgeDays: getGestationDays(values, context) }
          : {}
      }
      renderSectionFooter={(section, values, form) => (
        <VisitSectionFooter section={section} values={values} form={form} context={context} />
      )}
      renderExtra={form => (
        <>
          <VisitDosesCard chart={chart} form={form} />
          {visit ? (
            <Slot name="visitSections" props={{ chart, visit }} />
          ) : (
            <VisitLabsCard chart={chart} visit={{ id: form.snapshot.recordId }} />
          )}
        </>
      )}
      saveLabel={t('visit.save')}
      deleteLabel={t('visit.delete')}
    />
  );
}
