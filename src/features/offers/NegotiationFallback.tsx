import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/api';
import { Notice, Skeleton, SkeletonGroup } from '@/ui';

interface NegotiationFallbackProps {
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

/** Replaces a card whose offer or sale is not in the cache. */
export function NegotiationFallback({
  error,
  isFetching,
  refetch,
}: NegotiationFallbackProps): ReactElement {
  const { t } = useTranslation(['offers', 'common']);
  const getErrorMessage = useErrorMessage();
  if (error && !isFetching) {
    return (
      <Notice
        tone="warning"
        title={t('loadFailed')}
        message={getErrorMessage(error)}
        action={{ label: t('common:retry'), onPress: refetch }}
      />
    );
  }
  return (
    <SkeletonGroup>
      <Skeleton shape="card" className="h-28" />
    </SkeletonGroup>
  );
}
