import { findActiveEpisode, listRecords, type Chart } from './chart';

export type ReviewStatus =
  'notStarted' | 'clientReported' | 'needsReview' | 'notReviewed' | 'reviewed';

/** A review lapses when the client submits answers after it, or when a new pregnancy opens. */
export function getHistoryReviewStatus(chart: Chart): ReviewStatus {
  const [history] = listRecords(chart, 'healthHistories');
  if (!history) {
    return 'notStarted';
  }
  const { reviewedAt, completedAt, source } = history;
  if (completedAt && source !== 'staff' && completedAt > (reviewedAt ?? '')) {
    return 'clientReported';
  }
  if (!reviewedAt) {
    return 'notReviewed';
  }
  return reviewedAt < (findActiveEpisode(chart)?.createdAt ?? '') ? 'needsReview' : 'reviewed';
}
