import { listRecords, type Chart } from '../../domain/chart';
import { countDaysBetween, type CalendarDate } from '../../domain/dates';
import { findPregnancyEndDate } from '../../domain/episodes';

const MAX_PREGNANCY_DAYS = 43 * 7;

/** The last period in the client's history, unless it belongs to an earlier pregnancy. */
export function findReportedLmp(
  chart: Chart,
  today: CalendarDate,
  timezone: string,
): CalendarDate | undefined {
  const lmp = listRecords(chart, 'healthHistories')[0]?.answers?.reportedLmp;
  if (typeof lmp !== 'string' || lmp > today || countDaysBetween(lmp, today) > MAX_PREGNANCY_DAYS) {
    return undefined;
  }
  const followsEveryEpisode = listRecords(chart, 'episodes').every(episode => {
    const endDate = findPregnancyEndDate(chart, episode, timezone);
    return endDate !== null && endDate < lmp;
  });
  return followsEveryEpisode ? lmp : undefined;
}
