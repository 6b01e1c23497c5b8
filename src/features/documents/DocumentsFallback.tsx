import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RequestErrorView } from '@/api';
import type { useDocuments } from '@/features/vault';
import { Skeleton, SkeletonGroup } from '@/ui';

/** Stands in for documents that are loading or have failed to load. */
export function DocumentsFallback({
  query,
}: {
  query: ReturnType<typeof useDocuments>;
}): ReactElement {
  const { t } = useTranslation('documents');
  const { error, isFetching, refetch } = query;

  if (error) {
    return (
      <RequestErrorView
        title={t('list.loadFailed')}
        error={error}
        retrying={isFetching}
        onRetry={refetch}
      />
    );
  }
  return (
    <SkeletonGroup className="gap-3">
      <Skeleton shape="card" className="h-32" />
      <Skeleton shape="card" className="h-52" />
    </SkeletonGroup>
  );
}
