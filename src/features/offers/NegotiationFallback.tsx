import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage, type QueryStatus } from '@/api';
import { RetryNotice, Skeleton, SkeletonGroup } from '@/ui';

/** Replaces a card whose offer or sale is not in the cache. */
export function NegotiationFallback({ query }: { query: QueryStatus }): ReactElement {
  const { t } = useTranslation('offers');
  const getErrorMessage = useErrorMessage();
  const { error, isFetching, refetch } = query;
  if (error && !isFetching) {
    return (
      <RetryNotice title={t('loadFailed')} message={getErrorMessage(error)} onRetry={refetch} />
    );
  }
  return (
    <SkeletonGroup>
      <Skeleton shape="card" className="h-28" />
    </SkeletonGroup>
  );
}
