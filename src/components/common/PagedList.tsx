import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../styles/theme';

export const PAGE_SIZE = 50;

interface Props<Item> {
  items: readonly Item[];
  getKey(item: Item): string;
  renderItem(item: Item): ReactElement;
  /** The number of rows that the query asked for. */
  limit: number;
  onLimitChange(limit: number): void;
  header?: ReactElement;
  empty?: ReactElement;
}

/** A virtualized list that raises its query's limit as the user nears the end. */
export function PagedList<Item>({
  items,
  getKey,
  renderItem,
  limit,
  onLimitChange,
  header,
  empty,
}: Props<Item>): ReactElement {
  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      onEndReachedThreshold={1}
      onEndReached={() => items.length >= limit && onLimitChange(limit * 2)}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: SPACING.sm },
  item: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
});
