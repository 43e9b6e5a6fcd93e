import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/design/tokens';
import type { PagedQuery } from '@/hooks/usePagedQuery';

import { type LoadableQuery, QueryContent } from './QueryContent';
import { usePullToRefresh } from './usePullToRefresh';

interface PagedListProps<Item> {
  /** To show section headers, pass the query with its data replaced by header and item rows. */
  query: LoadableQuery<readonly Item[]> & Partial<Pick<PagedQuery<Item>, 'loadMore' | 'isLoadingMore'>>;
  renderItem: (item: Item) => ReactElement;
  getKey: (item: Item) => string;
  getItemType?: (item: Item) => string;
  emptyState: ReactElement;
  header?: ReactElement;
  /** The space below each item. */
  gap?: number;
}

/** A virtualised list with loading, error and empty states, pull to refresh and further pages on scroll. */
export function PagedList<Item>({
  query,
  renderItem,
  getKey,
  getItemType,
  emptyState,
  header,
  gap = spacing.sm,
}: PagedListProps<Item>) {
  const refreshControl = usePullToRefresh(query.refetch);
  return (
    <QueryContent query={query}>
      {(items) => (
        <FlashList
          data={items}
          renderItem={({ item }) => <View style={{ paddingBottom: gap }}>{renderItem(item)}</View>}
          keyExtractor={getKey}
          getItemType={getItemType}
          onEndReached={query.loadMore}
          onEndReachedThreshold={1}
          refreshControl={refreshControl}
          // An urgent item that arrives at the top must come into view.
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
          ListHeaderComponent={header}
          ListEmptyComponent={<View style={styles.emptyState}>{emptyState}</View>}
          ListFooterComponent={query.isLoadingMore ? <ActivityIndicator aria-label="Loading more" /> : null}
        />
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  emptyState: { paddingTop: spacing.xxl * 2 },
});
