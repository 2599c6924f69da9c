import { COMMON_VITALS_PATHS } from '../../../domain/collections/vitals';
import { listAmendedRecords, type Chart } from '../../../domain/chart';
import { findField } from '../../../domain/collections/registry';
import type { Instant } from '../../../domain/dates';
import type { Visit } from '../../../domain/records';
import { joinParts, type Formatter } from '../formatter';
import { formatRecordValue } from '../labor';
import { describeDose, formatDrugName } from '../visitDoses';
import { formatMoment, type SummaryLine } from './sections';

const READING_PATHS = [
  ...COMMON_VITALS_PATHS,
  'fields.fhr',
  'fields.presentation',
  'fields.warningSymptoms',
  'fields.weightG',
  'fields.jaundice',
  'fields.breathingSigns',
];

/** With their corrections, oldest first. */
export function listValidVisits(chart: Chart): Visit[] {
  return listAmendedRecords(chart, 'visits').filter(visit => !visit.isEnteredInError);
}

function describeReadings(formatter: Formatter, visit: Visit): string {
  const { t } = formatter;
  const { bpSys, bpDia } = visit.vitals ?? {};
  return joinParts(
    bpSys != null && formatter.formatBloodPressure(bpSys, bpDia),
    visit.fields?.isFhrNotHeard && t('visit.fields.isFhrNotHeard'),
    ...READING_PATHS.map(path => {
      const field = findField('visits', path);
      const value = formatRecordValue(formatter, 'visits', visit, path);
      return field && value && t('format.labelledValue', { label: t(field.labelKey), value });
    }),
  );
}

/** The readings of the latest visit that has any, unless vitals were taken later, at `vitalsAt`. */
export function buildLatestVisitLine(
  formatter: Formatter,
  visits: readonly Visit[],
  vitalsAt: Instant = '',
): SummaryLine | null {
  const visit = [...visits]
    .reverse()
    .find(candidate => candidate.date > vitalsAt && describeReadings(formatter, candidate) !== '');
  return visit
    ? {
        label: formatMoment(formatter, visit.date),
        value: joinParts(
          formatter.t(`visit.fields.kindOptions.${visit.kind}`),
          describeReadings(formatter, visit),
        ),
      }
    : null;
}

export function buildVisitDoseLines(
  formatter: Formatter,
  chart: Chart,
  visits: readonly Visit[],
): SummaryLine[] {
  return listAmendedRecords(chart, 'visitDoses')
    .filter(dose => !dose.isEnteredInError && visits.some(visit => visit.id === dose.visitId))
    .map(dose => ({
      label: formatMoment(formatter, dose.at),
      value: joinParts(formatDrugName(formatter, dose), describeDose(formatter, dose)),
    }));
}
