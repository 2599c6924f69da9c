import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { ClientPickerSheet } from '../../../components/Review/ClientPickerSheet';
import { useWorkspace } from '../../../contexts/WorkspaceContext';
import {
  buildAssignEmail,
  buildReviewStatusUpdate,
  type ReviewItem,
} from '../../../domain/messaging/commands';

interface Props {
  item: ReviewItem;
  messageId: string;
}

export function EmailAssignButton({ item, messageId }: Props): ReactElement {
  const { t } = useTranslation();
  const { write } = useWorkspace();
  const [isPicking, setIsPicking] = useState(false);
  const title = t(item.status === 'resolved' ? 'email.move' : 'email.assign');
  return (
    <>
      <Button
        label={title}
        variant={item.status === 'open' ? 'primary' : 'secondary'}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <ClientPickerSheet
          title={title}
          suggestedClientIds={item.suggestedClientIds}
          onPick={({ id }) =>
            write([buildAssignEmail(messageId, id), buildReviewStatusUpdate(item, 'resolved')])
          }
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
