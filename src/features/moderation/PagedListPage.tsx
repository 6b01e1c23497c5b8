import type { PropsWithChildren, ReactElement } from 'react';
import { FlatList } from 'react-native';

import type { PagedQueryStatus } from '@/api';
import { Page, useBottomClearance, useRefreshControl } from '@/ui';

import { ConsoleFallback } from './ConsoleFallback';

interface PagedListPageProps<Item> extends PropsWithChildren {
  title: string;
  query: PagedQueryStatus & { hasNextPage: boolean };
  /** Undefined until the first page arrives. */
  items: Item[] | undefined;
  emptyView: ReactElement;
  renderItem: (item: Item) => ReactElement;
}

export function PagedListPage<Item extends { id: string | number }>({
  title,
  query,
  items,
  emptyView,
  renderItem,
  children,
}: PagedListPageProps<Item>): ReactElement {
  const paddingBottom = useBottomClearance();
  const refreshControl = useRefreshControl(query.refetch);
  const hasFallback = !items || query.error !== undefined || query.isFetchingNextPage;
  const fallback = hasFallback ? <ConsoleFallback query={query} /> : null;

  return (
    <Page title={title} parentHref="/moderation" scroll={false} padded={false}>
      <FlatList
        keyboardShouldPersistTaps="handled"
        data={items}
        keyExtractor={({ id }) => String(id)}
        renderItem={({ item }) => renderItem(item)}
        contentContainerStyle={{
          flexGrow: 1,
          gap: 12,
          paddingHorizontal: 16,
          paddingTop: 4,
          paddingBottom,
        }}
        ListEmptyComponent={fallback ?? emptyView}
        ListFooterComponent={items?.length ? fallback : null}
        onEndReached={() => query.hasNextPage && !query.error && query.fetchNextPage()}
        refreshControl={refreshControl}
      />
      {children}
    </Page>
  );
}
