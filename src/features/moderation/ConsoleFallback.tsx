import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RequestErrorView, toApiError } from '@/api';
import { EmptyView, Skeleton, SkeletonGroup } from '@/ui';

export interface QueryStatus {
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

/** The loading, refused and failed states of every console screen. */
export function ConsoleFallback({ query }: { query: QueryStatus }): ReactElement {
  const { t } = useTranslation('moderation');
  const { error, isFetching, refetch } = query;
  if (!error) {
    return (
      <SkeletonGroup className="gap-3">
        <Skeleton shape="card" className="h-28" />
        <Skeleton shape="card" className="h-48" />
      </SkeletonGroup>
    );
  }
  if (toApiError(error).status === 403) {
    return <EmptyView icon="lock-closed-outline" {...t('forbidden', { returnObjects: true })} />;
  }
  return (
    <RequestErrorView
      title={t('loadFailed')}
      error={error}
      retrying={isFetching}
      onRetry={refetch}
    />
  );
}
