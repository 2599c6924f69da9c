import { listRecords, type Chart } from '../../domain/chart';
import { countDaysBetween, type CalendarDate } from '../../domain/dates';
import { calculateGestationalAge } from '../../domain/dating';
import { findPregnancyEndDate } from '../../domain/episodes';
import { calculateGtpal, formatGtpal } from '../../domain/gtpal';
import type { Episode } from '../../domain/records';
import { listRiskFlags } from '../../domain/riskFlags';
import { joinParts, type Formatter } from '../../services/formatting/formatter';
import type { Tone } from '../../styles/theme';

interface SafetyFact {
  label: string;
  tone: Tone;
  hasAlertIcon?: boolean;
  /** Stays in a collapsed banner even when it is routine. */
  isAlwaysShown?: boolean;
}

/** A recorded allergy outranks "no known allergies". */
function describeAllergies({ t }: Formatter, chart: Chart): SafetyFact {
  const substances = [
    ...new Set(listRecords(chart, 'allergies').map(({ substance }) => substance)),
  ];
  if (substances.length > 0) {
    const label = t('banner.allergies', {
      count: substances.length,
      substances: substances.join(', '),
    });
    return { label, tone: 'danger', hasAlertIcon: true };
  }
  return chart.client.hasNoKnownAllergies
    ? { label: t('allergy.confirmNone'), tone: 'primary', isAlwaysShown: true }
    : { label: t('banner.allergiesUnknown'), tone: 'warning' };
}

function describeBloodType({ t }: Formatter, chart: Chart, episode?: Episode): SafetyFact {
  const { bloodType } = chart.client;
  return bloodType
    ? {
        label: t(`client.fields.bloodTypeOptions.${bloodType}`),
        tone: bloodType.endsWith('-') ? 'warning' : 'primary',
      }
    : { label: t('banner.bloodTypeUnknown'), tone: episode ? 'warning' : 'primary' };
}

function describeTiming(
  formatter: Formatter,
  chart: Chart,
  episode: Episode,
  today: CalendarDate,
): string | null {
  const { t } = formatter;
  const endDate = findPregnancyEndDate(chart, episode, formatter.settings.timezone);
  if (endDate) {
    return t('banner.postpartum', { count: countDaysBetween(endDate, today) });
  }
  const gestationDays =
    episode.status === 'closed' ? null : calculateGestationalAge(episode.edd, today);
  return gestationDays === null
    ? null
    : t('banner.gestationToday', { gestation: formatter.formatGestation(gestationDays) });
}

function listPregnancyFacts(
  formatter: Formatter,
  chart: Chart,
  episode: Episode,
  today: CalendarDate,
): SafetyFact[] {
  const { t } = formatter;
  const { gbsStatus, gbsCollectedOn } = episode;
  const timing = describeTiming(formatter, chart, episode, today);
  const gtpal = calculateGtpal(chart, formatter.settings.timezone);
  return [
    {
      label: joinParts(
        t(`banner.gbs.${gbsStatus ?? 'unknown'}`),
        gbsStatus && gbsCollectedOn && formatter.formatShortDate(gbsCollectedOn),
      ),
      tone: gbsStatus === 'positive' ? 'warning' : 'primary',
    },
    ...(timing ? [{ label: timing, tone: 'primary' } as const] : []),
    { label: gtpal ? formatGtpal(gtpal) : t('banner.gtpalUnknown'), tone: 'primary' },
  ];
}

export function listSafetyFacts(
  formatter: Formatter,
  chart: Chart,
  episode: Episode | undefined,
  today: CalendarDate,
): SafetyFact[] {
  const risks = joinParts(
    ...listRiskFlags(chart, episode, today, formatter.settings.timezone).map(flag =>
      formatter.t(`riskFlags.${flag}`),
    ),
    episode?.riskNote,
  );
  return [
    describeAllergies(formatter, chart),
    describeBloodType(formatter, chart, episode),
    ...(episode ? listPregnancyFacts(formatter, chart, episode, today) : []),
    ...(risks ? [{ label: risks, tone: 'warning', hasAlertIcon: true } as const] : []),
  ];
}
