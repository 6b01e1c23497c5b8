import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RequestErrorView } from '@/api';
import { useIsOnline } from '@/offline';
import { EmptyView, Skeleton, SkeletonGroup } from '@/ui';

interface ResultPlaceholderProps {
  error: unknown;
  retrying: boolean;
  onRetry: () => void;
}

/** Replaces the result while it is loading, has failed or the phone is offline. */
export function ResultPlaceholder({ error, ...retryProps }: ResultPlaceholderProps): ReactElement {
  const { t } = useTranslation('priceCheck');
  const isOnline = useIsOnline();

  if (!isOnline) {
    return <EmptyView scene="offline" title={t('offline.title')} message={t('offline.message')} />;
  }
  if (error) return <RequestErrorView title={t('loadFailed')} error={error} {...retryProps} />;
  return (
    <SkeletonGroup className="gap-3">
      <Skeleton shape="card" className="h-56" />
      <Skeleton shape="card" className="h-52" />
      <Skeleton shape="card" className="h-40" />
    </SkeletonGroup>
  );
}
