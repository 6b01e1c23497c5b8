import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallback, toApiError, type QueryStatus } from '@/api';
import { EmptyView, RowGroupSkeleton, SkeletonGroup } from '@/ui';

/** The loading, refused and failed states of every console screen. */
export function ConsoleFallback({ query }: { query: QueryStatus }): ReactElement {
  const { t } = useTranslation('moderation');
  if (query.error && toApiError(query.error).status === 403) {
    return <EmptyView scene="moderation" {...t('forbidden', { returnObjects: true })} />;
  }
  return (
    <QueryFallback query={query} errorTitle={t('loadFailed')}>
      <SkeletonGroup>
        <RowGroupSkeleton rowCount={4} />
      </SkeletonGroup>
    </QueryFallback>
  );
}
