import range from 'lodash/range';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RequestErrorView } from '@/api';
import { Skeleton, SkeletonGroup } from '@/ui';

import type { useEntries } from './collection';

/** The skeleton or the error of an entry list that has never been fetched. */
export function EntriesFallback({ query }: { query: ReturnType<typeof useEntries> }): ReactElement {
  const { t } = useTranslation('statement');

  if (query.error) {
    return (
      <RequestErrorView
        title={t('entries.loadFailed')}
        error={query.error}
        retrying={query.isFetching}
        onRetry={query.refetch}
      />
    );
  }
  return (
    <SkeletonGroup className="gap-2">
      {range(4).map((index) => (
        <Skeleton key={index} shape="card" className="h-[68px]" />
      ))}
    </SkeletonGroup>
  );
}
