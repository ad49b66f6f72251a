import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { PagedQuery } from '../core/queries';
import { EmptyState, type EmptyStateProps } from './empty-state';
import { Stack } from './layout';
import { QueryView } from './query-view';
import { useColors } from './theme';
import { usePullToRefresh } from './use-pull-to-refresh';

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  getKey: (item: Item) => string;
  /** Rows are recycled, so a row that keeps state needs its own `key`. */
  renderItem: (item: Item, previousItem: Item | undefined) => ReactNode;
  empty: EmptyStateProps;
  footer?: ReactNode;
}

export function loadNextPage(query: PagedQuery<unknown>): void {
  if (!query.hasNextPage || query.isFetchingNextPage) return;
  // By default the next page would cancel a refetch in flight, and the loaded pages would stay stale.
  const refetch = query.isFetching ? query.refetch({ cancelRefetch: false }) : Promise.resolve();
  void refetch.then(() => query.fetchNextPage({ cancelRefetch: false }));
}

/** A virtualized list that loads the next page near its end, and refreshes when pulled. */
export function PagedList<Item>({ query, getKey, renderItem, empty, footer }: PagedListProps<Item>): ReactNode {
  const colors = useColors();
  const paddingBottom = useSafeAreaInsets().bottom + 12;
  const refreshControl = usePullToRefresh(query.refetch);

  return (
    <QueryView query={query}>
      {(items) => (
        <FlashList
          data={items}
          keyExtractor={getKey}
          renderItem={({ item, index }) => (
            <Stack style={{ paddingBottom: 12 }}>{renderItem(item, items[index - 1])}</Stack>
          )}
          ListEmptyComponent={<EmptyState {...empty} />}
          ListFooterComponent={
            <Stack style={{ paddingBottom }}>
              {query.isFetchingNextPage && <ActivityIndicator aria-label="Loading more" color={colors.accent} />}
              {footer}
            </Stack>
          }
          onEndReached={() => loadNextPage(query)}
          onEndReachedThreshold={1}
          refreshControl={refreshControl}
          // Otherwise a row that arrives at the top would appear above the visible area.
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
        />
      )}
    </QueryView>
  );
}
