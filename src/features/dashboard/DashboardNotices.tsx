import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SyncNotice, useIsOnline } from '@/offline';
import { RetryNotice } from '@/ui';

interface DashboardNoticesProps {
  hasRefreshFailed: boolean;
  onRetry: () => void;
}

export function DashboardNotices({
  hasRefreshFailed,
  onRetry,
}: DashboardNoticesProps): ReactElement {
  const { t } = useTranslation('homes');
  const isOnline = useIsOnline();
  return (
    <>
      <SyncNotice />
      {hasRefreshFailed && isOnline && (
        <RetryNotice message={t('refreshFailed')} onRetry={onRetry} />
      )}
    </>
  );
}
