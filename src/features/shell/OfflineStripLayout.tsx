import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline, useWaitingEditCount } from '@/offline';
import { StatusStripLayout } from '@/ui';

export function OfflineStripLayout({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation('shell');
  const isOnline = useIsOnline();
  const editCount = useWaitingEditCount();
  const message = editCount > 0 ? t('offlineWithEdits', { count: editCount }) : t('offline');
  return <StatusStripLayout message={isOnline ? null : message}>{children}</StatusStripLayout>;
}
