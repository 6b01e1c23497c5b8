import range from 'lodash/range';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallback, type QueryStatus } from '@/api';
import { Skeleton, SkeletonGroup } from '@/ui';

/** The skeleton or the error of an entry list that has never been fetched. */
export function EntriesFallback({ query }: { query: QueryStatus }): ReactElement {
  const { t } = useTranslation('statement');

  return (
    <QueryFallback query={query} errorTitle={t('entries.loadFailed')}>
      <SkeletonGroup className="gap-2">
        {range(4).map((index) => (
          <Skeleton key={index} shape="card" className="h-[68px]" />
        ))}
      </SkeletonGroup>
    </QueryFallback>
  );
}
