import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/common/Card';
import { Row } from '../../components/common/Layout';
import { Notice } from '../../components/common/Notice';
import { Screen, ScrollContent } from '../../components/common/Screen';
import { QueryState } from '../../components/common/States';
import { Text } from '../../components/common/Text';
import { MissingRecord } from '../../components/Record/MissingRecord';
import { StackHeader } from '../../components/Shell/StackHeader';
import { Slot } from '../../contexts/AreasContext';
import { useFormatter } from '../../contexts/RegionalContext';
import type { ReviewItem } from '../../domain/messaging/commands';
import { useRecord } from '../../queries/records';
import type { ScreenProps } from '../../routes/types';
import { joinParts } from '../../services/formatting/formatter';
import { SIZE } from '../../styles/theme';
import { AttachmentButton } from '../Messages/components/AttachmentButton';
import { ReviewItemFooter, hasReviewActions } from './components/ReviewItemFooter';
import { describeReviewCause } from './describeReviewCause';

export function ReviewItemScreen({ route }: ScreenProps<'ReviewItem'>): ReactElement {
  return <ReviewItemView itemId={route.params.itemId} hasBackButton />;
}

interface Props {
  itemId: string;
  hasBackButton: boolean;
}

export function ReviewItemView({ itemId, hasBackButton }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const query = useRecord('reviewItems', itemId);
  const item = query.data;
  const header = (
    <StackHeader
      title={t(item ? [`review.fields.kindOptions.${item.kind}`, 'review.name'] : 'review.name')}
      subtitle={joinParts(
        item && t(`review.fields.statusOptions.${item.status}`),
        item && t('review.received', { time: formatter.formatDateTime(item.createdAt) }),
      )}
      hasBackButton={hasBackButton}
    />
  );
  return (
    <Screen
      header={header}
      footer={item && hasReviewActions(item) && <ReviewItemFooter item={item} />}
    >
      <QueryState query={query}>
        {loaded => (loaded ? <ReviewItemDetails item={loaded} /> : <MissingRecord />)}
      </QueryState>
    </Screen>
  );
}

function ReviewItemDetails({ item }: { item: ReviewItem }): ReactElement {
  const { t } = useTranslation();
  // The email's own card repeats its summary.
  const summary = item.kind === 'email' && item.sourceId ? '' : item.summary;
  return (
    <ScrollContent maxWidth={SIZE.formWidth}>
      {item.status !== 'resolved' && (
        <Notice tone="warning" message={describeReviewCause(t, item)} />
      )}
      {summary || item.details || item.originalFileId ? (
        <Card>
          {summary ? (
            <Text variant="bodyStrong" selectable>
              {summary}
            </Text>
          ) : null}
          {item.details ? <Text selectable>{item.details}</Text> : null}
          {item.originalFileId ? (
            <Row>
              <AttachmentButton
                attachment={{
                  fileId: item.originalFileId,
                  name: item.originalFileName ?? t('review.original'),
                  contentType: 'application/octet-stream',
                }}
              />
            </Row>
          ) : null}
        </Card>
      ) : null}
      <Slot name="reviewItemActions" props={{ item }} />
    </ScrollContent>
  );
}
