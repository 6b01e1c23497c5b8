import type { ReactElement } from 'react';

import { useErrorMessage } from '@/api';
import { ErrorView, Skeleton, SkeletonGroup } from '@/ui';

import type { useQuotes } from './collection';

/** The loading or failed state of quotes that are not on the phone yet. */
export function QuotesFallback({ query }: { query: ReturnType<typeof useQuotes> }): ReactElement {
  const getErrorMessage = useErrorMessage();
  if (query.error) {
    return (
      <ErrorView
        message={getErrorMessage(query.error)}
        requestId={query.error.requestId}
        retrying={query.isFetching}
        onRetry={query.refetch}
      />
    );
  }
  return (
    <SkeletonGroup className="gap-3">
      <Skeleton shape="card" className="h-40" />
      <Skeleton shape="card" className="h-40" />
    </SkeletonGroup>
  );
}
