import FileWarning from 'lucide-react-native/icons/file-question-mark';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Mail from 'lucide-react-native/icons/mail';
import Receipt from 'lucide-react-native/icons/receipt';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '../../../components/common/Chip';
import { Icon, type IconComponent } from '../../../components/common/Icon';
import { Column } from '../../../components/common/Layout';
import { PAGE_SIZE, PagedList } from '../../../components/common/PagedList';
import { EmptyState, QueryState } from '../../../components/common/States';
import type { ReviewItem } from '../../../domain/messaging/commands';
import { useToday } from '../../../hooks/useNow';
import { useRecords } from '../../../queries/records';
import { describeReviewCause } from '../describeReviewCause';
import { InboxCard } from './InboxCard';

const STATUSES = { open: ['open'], closed: ['resolved', 'dismissed'] };
const ICONS: Record<ReviewItem['kind'], IconComponent> = {
  email: Mail,
  labResult: FlaskConical,
  unreadableLab: FileWarning,
  claimReply: Receipt,
};

interface Props {
  section: keyof typeof STATUSES;
  selectedItemId?: string;
  onSelect(itemId: string): void;
}

export function ReviewList({ section, selectedItemId, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useRecords('reviewItems', {
    statuses: STATUSES[section],
    isDescending: true,
    limit,
  });

  function renderItem(item: ReviewItem): ReactElement {
    const isOpen = item.status === 'open';
    return (
      <InboxCard
        leading={
          <Column background="primarySubtle" align="center" justify="center" style={styles.icon}>
            <Icon icon={ICONS[item.kind] ?? FileWarning} size={20} />
          </Column>
        }
        title={t([`review.fields.kindOptions.${item.kind}`, 'review.name'])}
        preview={item.summary || describeReviewCause(t, item)}
        at={item.createdAt}
        today={today}
        isNew={isOpen}
        badge={
          !isOpen && (
            <Chip
              label={t(`review.fields.statusOptions.${item.status}`)}
              tone={item.status === 'resolved' ? 'success' : 'primary'}
            />
          )
        }
        isSelected={item.id === selectedItemId}
        onPress={() => onSelect(item.id)}
      />
    );
  }

  return (
    <QueryState query={query}>
      {items => (
        <PagedList
          items={items}
          getKey={item => item.id}
          renderItem={renderItem}
          limit={limit}
          onLimitChange={setLimit}
          empty={
            <EmptyState
              icon={ListChecks}
              title={t(`inbox.empty.${section}.title`)}
              message={t(`inbox.empty.${section}.message`)}
            />
          }
        />
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({ icon: { width: 40, height: 40, borderRadius: 20 } });
