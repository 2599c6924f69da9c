import type { TFunction } from 'i18next';
import type { ReviewItem } from '../../domain/messaging/commands';

/** A cause from a newer server has no wording yet. */
export function describeReviewCause(t: TFunction, item: ReviewItem): string {
  return t([`review.causes.${item.cause}`, 'review.unknownCause']);
}
