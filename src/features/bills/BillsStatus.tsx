import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RequestErrorView } from '@/api';
import { SyncNotice, useIsOnline } from '@/offline';
import { Notice, Skeleton, SkeletonGroup } from '@/ui';

import type { useBills } from './collection';

interface StatusProps {
  query: ReturnType<typeof useBills>;
}

/** Stands in for bills that are loading or have failed to load. */
export function BillsFallback({
  query: { error, isFetching, refetch },
}: StatusProps): ReactElement {
  const { t } = useTranslation('bills');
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
      <Skeleton shape="card" className="h-72" />
    </SkeletonGroup>
  );
}

/** Reports rejected or delayed edits, and a list that may lack some of the server's bills. */
export function BillsNotices({ query: { error, isComplete, refetch } }: StatusProps): ReactElement {
  const { t } = useTranslation(['bills', 'common']);
  const isOnline = useIsOnline();
  return (
    <>
      <SyncNotice />
      {error && (isOnline || !isComplete) && (
        <Notice
          tone="warning"
          message={t('refreshFailed')}
          action={{ label: t('common:retry'), onPress: refetch }}
        />
      )}
    </>
  );
}
