import { type ReactElement, type ReactNode, useMemo } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { spacing } from '../theme/tokens';
import type { Page } from '../types/api';
import { ADD_BUTTON_SIZE } from './AddButton';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { LoadingState } from './LoadStates';
import { type QueryState, QueryStatus } from './QueryView';

interface PagedQueryState<Item> extends QueryState<{
  pages: Page<Item>[];
}> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage(): unknown;
}

interface PagedListProps<Item> {
  query: PagedQueryState<Item>;
  renderItem(item: Item): ReactElement;
  emptyState: EmptyStateProps;
  /** Scrolls with the list: a search field or filters. */
  header?: ReactNode;
  /** Needed only for items without an `id`. */
  getItemKey?(item: Item): string;
}

/** A list with pull to refresh, infinite scroll, and the loading, empty, error and offline states. */
export function PagedList<Item>({
  query,
  renderItem,
  emptyState,
  header,
  getItemKey,
}: PagedListProps<Item>) {
  const items = useMemo(
    () => query.currentData?.pages.flatMap(page => page.items),
    [query.currentData],
  );
  const [refreshList, isRefreshing] = useAsyncAction(async () =>
    query.refetch(),
  );

  return (
    <FlatList
      data={items}
      keyExtractor={getItemKey}
      renderItem={({ item }) => renderItem(item)}
      ListHeaderComponent={
        <>
          {header}
          <QueryStatus query={query} />
        </>
      }
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={items && <EmptyState {...emptyState} />}
      ListFooterComponent={query.isFetchingNextPage ? <LoadingState /> : null}
      onEndReached={() => query.hasNextPage && query.fetchNextPage()}
      onRefresh={refreshList}
      refreshing={isRefreshing}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    padding: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: ADD_BUTTON_SIZE + spacing.xl,
  },
  header: { gap: spacing.sm },
});
