import { findActiveEpisode, listRecords } from '../chart';
import { addDays, toCalendarDate, type Instant } from '../dates';
import { needsReview } from '../labs/results';
import type { LabReport } from '../labs/types';
import { listOutstandingDocuments, type DocumentTemplate } from '../paperwork/outstanding';
import { getDueTime } from './timing';
import type { ScheduleContext, Suggestion } from './types';

const FOLLOW_UP_DAYS = 7;
const URGENT_FOLLOW_UP_DAYS = 1;

function getDueTimeAfter(instant: Instant, dayCount: number, timezone: string): Instant {
  return getDueTime(addDays(toCalendarDate(instant, timezone), dayCount), timezone);
}

export function suggestLabFollowUp({ chart, timezone }: ScheduleContext): Suggestion[] {
  const orders = listRecords(chart, 'labOrders')
    .filter(order => (order.status ?? 'ordered') === 'ordered')
    .map((order): Suggestion => {
      const dayCount = order.isUrgent ? URGENT_FOLLOW_UP_DAYS : FOLLOW_UP_DAYS;
      const dueAt = getDueTimeAfter(order.collectedAt ?? order.orderedAt, dayCount, timezone);
      return { sourceId: order.id, rule: 'labFollowUp', kind: 'lab', dueAt, order };
    });
  const reports = listRecords(chart, 'labReports')
    .filter(needsReview)
    .map((report): Suggestion => ({
      sourceId: report.id,
      rule: 'labReview',
      kind: 'lab',
      dueAt: report.receivedAt ?? report.createdAt,
      textKey: `labReview.${report.severity ?? 'unflagged'}`,
      textParameters: { title: report.title },
      isUrgent: report.severity === 'critical',
      reportId: report.id,
    }));
  return [...orders, ...reports];
}

/** A critical result must not wait unseen in the review inbox. */
export function suggestCriticalAssignment(report: LabReport, reviewItemId: string): Suggestion {
  return {
    sourceId: report.id,
    rule: 'labAssignment',
    kind: 'lab',
    dueAt: report.receivedAt ?? report.createdAt,
    textParameters: { title: report.title },
    isUrgent: true,
    reportId: report.id,
    reviewItemId,
  };
}

/** One reminder for all of a client's unsigned documents. A new request raises it again. */
export function suggestDocumentFollowUp(
  { chart, timezone }: ScheduleContext,
  templates: readonly DocumentTemplate[],
): Suggestion[] {
  const documents = listOutstandingDocuments(chart, templates);
  const requests = documents.flatMap(({ request }) => request ?? []);
  const source =
    requests.sort((first, second) => first.createdAt.localeCompare(second.createdAt)).at(-1) ??
    findActiveEpisode(chart);
  if (!source || documents.length === 0) {
    return [];
  }
  return [
    {
      sourceId: source.id,
      rule: 'unsignedDocuments',
      kind: 'document',
      dueAt: getDueTimeAfter(source.createdAt, FOLLOW_UP_DAYS, timezone),
      textParameters: { count: documents.length, name: documents[0].template.name },
    },
  ];
}
