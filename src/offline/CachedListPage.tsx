import type { ComponentProps, ReactElement } from 'react';

import { QueryFallback, type QueryStatus } from '@/api';
import { Page, RetryNotice } from '@/ui';

import { useIsOnline } from './hooks';

type HeaderProps = Pick<
  ComponentProps<typeof Page>,
  'title' | 'subtitle' | 'parentHref' | 'trailing'
>;

interface CachedListPageProps<Item> extends HeaderProps {
  /** Undefined until the first fetch succeeds. */
  items: Item[] | undefined;
  query: QueryStatus;
  errorTitle: string;
  refreshFailedMessage: string;
  skeleton: ReactElement;
  emptyView: ReactElement;
  /** Receives at least one item. The list does its own scrolling and pull to refresh. */
  renderList: (items: Item[]) => ReactElement;
}

/** A page of one list, which stays readable offline and after a failed refresh. */
export function CachedListPage<Item>({
  items,
  query,
  errorTitle,
  refreshFailedMessage,
  skeleton,
  emptyView,
  renderList,
  ...headerProps
}: CachedListPageProps<Item>): ReactElement {
  const isOnline = useIsOnline();
  const hasItems = items !== undefined && items.length > 0;
  const hasRefreshFailed = items !== undefined && query.error !== undefined && isOnline;

  function renderContent(): ReactElement {
    if (items) return hasItems ? renderList(items) : emptyView;
    return (
      <QueryFallback query={query} errorTitle={errorTitle}>
        {skeleton}
      </QueryFallback>
    );
  }

  return (
    <Page
      {...headerProps}
      scroll={!hasItems}
      padded={!hasItems}
      onRefresh={query.refetch}
      pinned={
        hasRefreshFailed && <RetryNotice message={refreshFailedMessage} onRetry={query.refetch} />
      }
    >
      {renderContent()}
    </Page>
  );
}
