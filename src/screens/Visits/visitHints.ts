import { getAgeDays, getGestationDays, type VisitContext } from '../../domain/alerts/visits';
import type { Chart } from '../../domain/chart';
import { countDaysBetween, toCalendarDate } from '../../domain/dates';
import { findPregnancyEndDate } from '../../domain/episodes';
import { calculateWeightZScore, convertZScoreToPercentile } from '../../domain/growth';
import type { PathValues } from '../../domain/paths';
import { roundTo } from '../../domain/units';
import { joinParts, type Formatter } from '../../services/formatting/formatter';

/** Since the client gave birth, in her postpartum visit; otherwise since she was born. */
export function countDaysSinceBirth(
  chart: Chart,
  values: PathValues,
  context: VisitContext,
): number | null {
  const { episode, timezone } = context;
  if (values.kind !== 'postpartumMother') {
    return getAgeDays(values.date, context);
  }
  const endDate = episode && findPregnancyEndDate(chart, episode, timezone);
  return endDate && typeof values.date === 'string'
    ? countDaysBetween(endDate, toCalendarDate(values.date, timezone))
    : null;
}

/** Where the visit falls: "36w 0d", "6 days postpartum" or "6 days old". */
export function describeVisitTiming(
  formatter: Formatter,
  chart: Chart,
  values: PathValues,
  context: VisitContext,
): string | undefined {
  const { t } = formatter;
  if (values.kind === 'prenatal') {
    const gestationDays = getGestationDays(values, context);
    return gestationDays === null ? undefined : formatter.formatGestation(gestationDays);
  }
  const dayCount = values.kind === 'primary' ? null : countDaysSinceBirth(chart, values, context);
  return dayCount === null || dayCount < 0
    ? undefined
    : t(values.kind === 'postpartumMother' ? 'banner.postpartum' : 'visit.daysOld', {
        count: dayCount,
      });
}

/** "−5.2% from birth · WHO percentile 38". */
export function describeInfantWeight(
  { t }: Formatter,
  values: PathValues,
  context: VisitContext,
): string {
  const weightG = values['fields.weightG'];
  if (typeof weightG !== 'number') {
    return '';
  }
  const { birthWeightG, client } = context;
  const change = birthWeightG ? roundTo((weightG / birthWeightG - 1) * 100, 1) : null;
  const zScore = calculateWeightZScore(
    client.sex,
    getAgeDays(values.date, context) ?? NaN,
    weightG,
  );
  const percentile = zScore === null ? null : Math.round(convertZScoreToPercentile(zScore));
  return joinParts(
    change !== null &&
      t('growth.changeFromBirth', { change: `${change < 0 ? '−' : '+'}${Math.abs(change)}` }),
    percentile !== null &&
      t('growth.percentile', { percentile: { 0: '<1', 100: '>99' }[percentile] ?? percentile }),
  );
}
