import type { ReactElement } from 'react';

import { QueryFallback, type QueryStatus } from '@/api';
import { Skeleton, SkeletonGroup } from '@/ui';

/** The loading or failed state of quotes that are not on the phone yet. */
export function QuotesFallback({ query }: { query: QueryStatus }): ReactElement {
  return (
    <QueryFallback query={query}>
      <SkeletonGroup className="gap-3">
        <Skeleton shape="card" className="h-40" />
        <Skeleton shape="card" className="h-40" />
      </SkeletonGroup>
    </QueryFallback>
  );
}
