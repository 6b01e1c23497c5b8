import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RequestErrorView } from '@/api';
import { Skeleton, SkeletonGroup } from '@/ui';

import type { OwnListings } from './useOwnListings';

export function ListingsFallback({
  error,
  isFetching,
  refetch,
}: Omit<OwnListings, 'listings'>): ReactElement {
  const { t } = useTranslation('selling');
  if (error) {
    return (
      <RequestErrorView
        title={t('loadFailed')}
        error={error}
        retrying={isFetching}
        onRetry={refetch}
      />
    );
  }
  return (
    <SkeletonGroup className="gap-3">
      <Skeleton shape="card" className="h-64" />
      <Skeleton shape="card" className="h-32" />
    </SkeletonGroup>
  );
}
