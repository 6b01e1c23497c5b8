import type { ReactElement } from 'react';

import { RequestErrorView } from '@/api';
import { Skeleton, SkeletonGroup } from '@/ui';

import type { useQuotes } from './collection';

/** The loading or failed state of quotes that are not on the phone yet. */
export function QuotesFallback({ query }: { query: ReturnType<typeof useQuotes> }): ReactElement {
  if (query.error) {
    return (
      <RequestErrorView error={query.error} retrying={query.isFetching} onRetry={query.refetch} />
    );
  }
  return (
    <SkeletonGroup className="gap-3">
      <Skeleton shape="card" className="h-40" />
      <Skeleton shape="card" className="h-40" />
    </SkeletonGroup>
  );
}
