import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallback, type QueryStatus } from '@/api';
import { Skeleton, SkeletonGroup } from '@/ui';

/** The loading or failed state of quotes that are not on the phone yet. */
export function QuotesFallback({ query }: { query: QueryStatus }): ReactElement {
  const { t } = useTranslation('renovation');
  return (
    <QueryFallback query={query} errorTitle={t('list.loadFailed')}>
      <SkeletonGroup className="gap-3">
        <Skeleton shape="card" className="h-40" />
        <Skeleton shape="card" className="h-40" />
      </SkeletonGroup>
    </QueryFallback>
  );
}
