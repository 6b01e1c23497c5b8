import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallback, type QueryStatus } from '@/api';
import { Skeleton, SkeletonGroup } from '@/ui';

/** Stands in for documents that are loading or have failed to load. */
export function DocumentsFallback({ query }: { query: QueryStatus }): ReactElement {
  const { t } = useTranslation('documents');
  return (
    <QueryFallback query={query} errorTitle={t('list.loadFailed')}>
      <SkeletonGroup className="gap-3">
        <Skeleton shape="card" className="h-32" />
        <Skeleton shape="card" className="h-52" />
      </SkeletonGroup>
    </QueryFallback>
  );
}
