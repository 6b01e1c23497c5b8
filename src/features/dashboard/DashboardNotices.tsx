import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SyncNotice, useIsOnline, type RejectedEdit } from '@/offline';
import { Notice } from '@/ui';

function openCorrectionForm({ id: rejectedEditId, kind, recordId: homeId }: RejectedEdit): void {
  if (kind === 'create') router.navigate({ pathname: '/homes/new', params: { rejectedEditId } });
  else router.navigate({ pathname: '/homes/[homeId]/edit', params: { homeId, rejectedEditId } });
}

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
      <SyncNotice onCorrect={openCorrectionForm} />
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
