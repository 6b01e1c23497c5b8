import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallback, type QueryStatus } from '@/api';
import { Skeleton, SkeletonGroup } from '@/ui';

export function ListingsFallback({ query }: { query: QueryStatus }): ReactElement {
  const { t } = useTranslation('selling');
  return (
    <QueryFallback query={query} errorTitle={t('loadFailed')}>
      <SkeletonGroup className="gap-3">
        <Skeleton shape="card" className="h-64" />
        <Skeleton shape="card" className="h-32" />
      </SkeletonGroup>
    </QueryFallback>
  );
}
