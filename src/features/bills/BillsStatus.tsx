import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallback } from '@/api';
import { SyncNotice, useIsOnline } from '@/offline';
import { RetryNotice, Skeleton, SkeletonGroup } from '@/ui';

import type { useBills } from './collection';

interface StatusProps {
  query: ReturnType<typeof useBills>;
}

/** Stands in for bills that are loading or have failed to load. */
export function BillsFallback({ query }: StatusProps): ReactElement {
  const { t } = useTranslation('bills');
  return (
    <QueryFallback query={query} errorTitle={t('loadFailed')}>
      <SkeletonGroup className="gap-3">
        <Skeleton shape="card" className="h-64" />
        <Skeleton shape="card" className="h-72" />
      </SkeletonGroup>
    </QueryFallback>
  );
}

/** Reports rejected or delayed edits, and a list that may lack some of the server's bills. */
export function BillsNotices({ query: { error, isComplete, refetch } }: StatusProps): ReactElement {
  const { t } = useTranslation('bills');
  const isOnline = useIsOnline();
  return (
    <>
      <SyncNotice />
      {error && (isOnline || !isComplete) && (
        <RetryNotice message={t('refreshFailed')} onRetry={refetch} />
      )}
    </>
  );
}
