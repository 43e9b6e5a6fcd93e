import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/design/tokens';
import type { PagedQuery } from '@/hooks/usePagedQuery';

import { Button } from './Button';
import { type LoadableQuery, QueryContent } from './QueryContent';
import { usePullToRefresh } from './usePullToRefresh';

interface PagedListProps<Item> {
  /** To show section headers, pass the query with its data replaced by header and item rows. */
  query: LoadableQuery<readonly Item[]> &
    Partial<Pick<PagedQuery<Item>, 'hasMore' | 'loadMore' | 'isLoadingMore'>>;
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
          ListFooterComponent={
            // onEndReached does not fire again after a page that failed or was asked for during a refetch.
            query.hasMore ? (
              <Button
                label="Show more"
                variant="ghost"
                isLoading={query.isLoadingMore}
                onPress={() => query.loadMore?.()}
              />
            ) : null
          }
        />
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  emptyState: { paddingTop: spacing.xxl * 2 },
});
