import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Column } from '../../../components/common/Layout';
import { useWorkspace } from '../../../contexts/WorkspaceContext';
import { buildReviewStatusUpdate, type ReviewItem } from '../../../domain/messaging/commands';
import { useAction } from '../../../hooks/useAction';
import { useRecord } from '../../../queries/records';
import { ReportAssignment } from '../../Labs/components/ReportAssignment';
import { EmailAssignButton } from './EmailAssignButton';

const ASSIGNMENT_WIDTH = 180;

function isAssignable({ kind, sourceId }: ReviewItem): boolean {
  return Boolean(sourceId) && (kind === 'email' || kind === 'labResult');
}

export function hasReviewActions(item: ReviewItem): boolean {
  return item.status !== 'resolved' || isAssignable(item);
}

/** Dismisses or reopens the item, and files its email or lab report under a client. */
export function ReviewItemFooter({ item }: { item: ReviewItem }): ReactElement {
  const { t } = useTranslation();
  const { write } = useWorkspace();
  const message = useRecord('messages', item.kind === 'email' ? item.sourceId : null).data;
  const report = useRecord('labReports', item.kind === 'labResult' ? item.sourceId : null).data;
  const isOpen = item.status === 'open';
  const toggling = useAction(() =>
    write([buildReviewStatusUpdate(item, isOpen ? 'dismissed' : 'open')]),
  );
  return (
    <>
      {item.status !== 'resolved' && (
        <Button
          label={t(isOpen ? 'review.dismiss' : 'review.reopen')}
          variant="secondary"
          onPress={toggling.run}
          grow
        />
      )}
      {isAssignable(item) && (
        <Column basis={ASSIGNMENT_WIDTH} gap="sm">
          {message && <EmailAssignButton item={item} messageId={message.id} />}
          {report && (
            <ReportAssignment report={report} suggestedClientIds={item.suggestedClientIds} />
          )}
        </Column>
      )}
    </>
  );
}
