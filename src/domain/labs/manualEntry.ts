import { buildCreate, buildUpdate, type RecordMutation } from '../mutations';
import { createId } from '../ids';
import type { PathValues } from '../paths';
import type { PatchOf } from '../records';
import { suggestFlag } from './ranges';
import type { LabOrder, LabReport } from './types';

type ReportValues = Pick<
  LabReport,
  'clientId' | 'title' | 'labName' | 'collectedAt' | 'orderNumber'
>;

/** The values that a typed result copies from its report. */
export function buildResultDefaults(reportId: string, report: ReportValues): PatchOf<'labResults'> {
  return {
    reportId,
    clientId: report.clientId,
    panel: report.title,
    labName: report.labName ?? null,
    collectedAt: report.collectedAt,
    orderId: report.orderNumber,
  };
}

/** The chosen flag; else the one that the range implies; and a critical result is never normal. */
export function deriveResultFlag(values: PathValues): PathValues {
  const flag = values.flag ?? suggestFlag(values.value, values.referenceRange);
  return { flag: values.isCritical && (flag === null || flag === 'N') ? 'A' : flag };
}

/** Creates a report with its first result from the fields of both, and completes `order`. */
export function buildManualReport(
  reportId: string,
  values: PathValues,
  order?: LabOrder,
): RecordMutation[] {
  const { clientId, title, labName, collectedAt, ...resultValues } = values;
  const report = {
    clientId,
    title: title ?? resultValues.test,
    labName,
    collectedAt,
    orderNumber: order?.orderNumber,
  } as ReportValues;
  const result = {
    ...resultValues,
    ...deriveResultFlag(resultValues),
    ...buildResultDefaults(reportId, report),
  };
  return [
    buildCreate('labReports', { ...report, visitId: order?.visitId }, reportId),
    buildCreate('labResults', result, createId()),
    ...(order ? [buildUpdate('labOrders', order, { status: 'resulted' })] : []),
  ];
}
