import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../contexts/RegionalContext';
import { toCalendarDate } from '../../domain/dates';
import type { ThreadEntry } from '../../domain/messaging/thread';
import { useToday } from '../../hooks/useNow';
import { SIZE } from '../../styles/theme';
import { BoundedColumn, Column } from '../common/Layout';
import { Text } from '../common/Text';
import { MessageBubble } from './MessageBubble';
import { useBottomAnchor } from './useBottomAnchor';

const BOTTOM_ANCHORING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.3,
  animateAutoScrollToBottom: false,
};

interface Props {
  /** Newest first. */
  entries: readonly ThreadEntry[];
  onLoadEarlier(): void;
  renderActions?(entry: ThreadEntry): ReactNode;
}

/** A thread with its newest message at the bottom, in the staff app and in the portal. */
export function MessageList({ entries, onLoadEarlier, renderActions }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const listRef = useRef<FlashListRef<ThreadEntry>>(null);
  const rows = useMemo(() => [...entries].reverse(), [entries]);
  const ownNewestId = entries[0]?.isOwn ? entries[0].id : undefined;
  useEffect(() => {
    if (ownNewestId) {
      listRef.current?.scrollToEnd({ animated: false });
    }
  }, [ownNewestId]);

  const anchorProps = useBottomAnchor(() => listRef.current?.scrollToEnd({ animated: false }));

  function getDate(entry: ThreadEntry | undefined): string | undefined {
    return entry && toCalendarDate(entry.at, formatter.settings.timezone);
  }

  return (
    <FlashList
      ref={listRef}
      {...anchorProps}
      data={rows}
      keyExtractor={entry => entry.id}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      maintainVisibleContentPosition={BOTTOM_ANCHORING}
      onStartReached={onLoadEarlier}
      renderItem={({ item, index }) => (
        <BoundedColumn $maxWidth={SIZE.formWidth}>
          <Column paddingX="md" paddingY="xs" gap="sm">
            {getDate(item) !== getDate(rows[index - 1]) && (
              <Text variant="labelMedium" color="textSecondary" align="center">
                {getDate(item) === today ? t('messaging.today') : formatter.formatDay(item.at)}
              </Text>
            )}
            <MessageBubble entry={item} actions={renderActions?.(item)} />
          </Column>
        </BoundedColumn>
      )}
    />
  );
}
