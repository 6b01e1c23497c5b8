import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SyncNotice, useIsOnline } from '@/offline';
import { Notice } from '@/ui';

interface DashboardNoticesProps {
  hasRefreshFailed: boolean;
  onRetry: () => void;
}

export function DashboardNotices({
  hasRefreshFailed,
  onRetry,
}: DashboardNoticesProps): ReactElement {
  const { t } = useTranslation(['homes', 'common']);
  const isOnline = useIsOnline();
  return (
    <>
      <SyncNotice />
      {hasRefreshFailed && isOnline && (
        <Notice
          tone="warning"
          message={t('refreshFailed')}
          action={{ label: t('common:retry'), onPress: onRetry }}
        />
      )}
    </>
  );
}
