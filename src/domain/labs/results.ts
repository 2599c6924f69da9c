import { listRecords, type Chart } from '../chart';
import { addDays, type Instant } from '../dates';
import { TERM_DAYS } from '../dating';
import type { Episode } from '../records';
import { classifyTest, KEY_ANALYTES, isOtherPersonSpecimen } from './analytes';
import type { LabReport, LabResult } from './types';

const WITHDRAWN_STATUSES: readonly LabResult['status'][] = ['deleted', 'wrongPatient'];

export type LabSeverity = NonNullable<LabReport['severity']>;

export function needsReview(report: LabReport): boolean {
  return (report.revision ?? 0) > (report.reviewedRevision ?? 0);
}

export function isImportedReport(report: LabReport): boolean {
  return report.revision != null;
}

export function isWithdrawn(result: LabResult): boolean {
  return WITHDRAWN_STATUSES.includes(result.status);
}

/** Whether the result has a value that still stands. */
export function isCurrentResult(result: LabResult): boolean {
  return !result.isSuperseded && !isWithdrawn(result) && result.status !== 'notObtained';
}

/** Every version of the results that the lab withdrew as another patient's is left out. */
export function omitWrongPatientResults(results: readonly LabResult[]): LabResult[] {
  const withdrawn = results.filter(result => result.status === 'wrongPatient');
  const keys = new Set(withdrawn.flatMap(result => result.observationKey ?? []));
  return results.filter(
    result =>
      !withdrawn.includes(result) &&
      !(result.isSuperseded && keys.has(result.observationKey ?? '')),
  );
}

export function getResultSeverity(result: LabResult): LabSeverity | null {
  if (!isCurrentResult(result)) {
    return null;
  }
  if (result.isCritical) {
    return 'critical';
  }
  return result.flag && result.flag !== 'N' ? 'abnormal' : null;
}

export function getResultTime(result: LabResult | LabReport): Instant {
  return result.collectedAt ?? result.receivedAt ?? result.createdAt;
}

/** The value with its unit, such as "11.2 g/dL". */
export function formatResultValue(result: LabResult): string {
  return [result.value, result.unit].filter(Boolean).join(' ');
}

/** Current results, oldest first. With `episode`, only those from its pregnancy onward. */
export function listCurrentResults(chart: Chart, episode?: Episode): LabResult[] {
  const start = episode?.edd ? addDays(episode.edd, -TERM_DAYS) : '';
  return listRecords(chart, 'labResults').filter(
    result => isCurrentResult(result) && getResultTime(result) >= start,
  );
}

/**
 * What a receiving hospital asks for: the latest result of each routine prenatal test, then the
 * latest result of any other test when it is flagged. Critical results come first.
 */
export function listKeyLabResults(chart: Chart, episode?: Episode): LabResult[] {
  const latestByTest = new Map<string, LabResult>();
  for (const result of listCurrentResults(chart, episode)) {
    const analyte = classifyTest(result);
    if (analyte === null || !isOtherPersonSpecimen(result.panel ?? '', chart.client)) {
      latestByTest.set(`${analyte}|${result.test.toLowerCase()}`, result);
    }
  }
  const getRank = (result: LabResult): number => {
    const analyte = classifyTest(result);
    if (result.isCritical) {
      return -1;
    }
    return analyte ? KEY_ANALYTES.indexOf(analyte) : KEY_ANALYTES.length;
  };
  return [...latestByTest.values()]
    .filter(result => classifyTest(result) !== null || getResultSeverity(result) !== null)
    .sort((first, second) => getRank(first) - getRank(second));
}
