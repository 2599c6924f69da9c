import { listRecords, type Chart } from '../../domain/chart';
import { toCalendarDate, type Instant } from '../../domain/dates';
import { calculateGestationalAge } from '../../domain/dating';
import { findPregnancyEndDate } from '../../domain/episodes';
import { getResultTime } from '../../domain/labs/results';
import type { LabReport, LabResult } from '../../domain/labs/types';
import { joinParts, type Formatter } from '../../services/formatting/formatter';

/** In days, or null when the client was not pregnant at `instant`. */
export function findGestationalAge(
  chart: Chart,
  instant: Instant,
  timezone: string,
): number | null {
  const date = toCalendarDate(instant, timezone);
  const ages = listRecords(chart, 'episodes')
    .filter(episode => date <= (findPregnancyEndDate(chart, episode, timezone) ?? date))
    .map(episode => calculateGestationalAge(episode.edd, date));
  return ages.find(age => age !== null) ?? null;
}

/** "Jan 9, 2027 · 32w 4d · North Lab". */
export function describeCollection(
  formatter: Formatter,
  chart: Chart,
  record: LabReport | LabResult,
): string {
  const time = getResultTime(record);
  const age = findGestationalAge(chart, time, formatter.settings.timezone);
  return joinParts(
    formatter.formatDay(time),
    age !== null && formatter.formatGestation(age),
    'title' in record && record.labName,
  );
}
