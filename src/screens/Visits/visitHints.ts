import { getAgeDays, getGestationDays, type VisitContext } from '../../domain/alerts/visits';
import type { Chart } from '../../domain/chart';
import { countDaysBetween, toCalendarDate } from '../../domain/dates';
import { findPregnancyEndDate } from '../../domain/episodes';
import { calculateWeightZScore, convertZScoreToPercentile } from '../../domain/growth';
import type { PathValues } from '../../domain/paths';
import { roundTo } from '../../domain/units';
import { joinParts, type Formatter } from '../../services/formatting/formatter';

/** Where the visit falls: "36w 0d", "6 days postpartum" or "6 days old". */
export function describeVisitTiming(
  formatter: Formatter,
  chart: Chart,
  values: PathValues,
  context: VisitContext,
): string | undefined {
  const { t } = formatter;
  const { episode, timezone } = context;
  if (values.kind === 'prenatal') {
    const gestationDays = getGestationDays(values, context);
    return gestationDays === null ? undefined : formatter.formatGestation(gestationDays);
  }
  let dayCount = values.kind === 'postpartumInfant' ? getAgeDays(values.date, context) : null;
  if (values.kind === 'postpartumMother' && episode && typeof values.date === 'string') {
    const endDate = findPregnancyEndDate(chart, episode, timezone);
    dayCount =
      endDate === null ? null : countDaysBetween(endDate, toCalendarDate(values.date, timezone));
  }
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
