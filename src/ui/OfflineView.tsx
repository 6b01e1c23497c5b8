import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView } from './EmptyView';
import { useAnnouncement } from './useAnnouncement';

interface OfflineViewProps {
  message: string;
  onRetry: () => void;
  retrying?: boolean;
  className?: string;
}

/** Replaces content that is not cached while the server is unreachable. */
export function OfflineView({
  message,
  onRetry,
  retrying,
  className,
}: OfflineViewProps): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(message);
  return (
    <EmptyView
      scene="offline"
      title={t('offlineTitle')}
      message={message}
      className={className}
      action={{
        label: t('retry'),
        icon: 'refresh',
        variant: 'tinted',
        loading: retrying,
        onPress: onRetry,
        className: 'min-w-44',
      }}
    />
  );
}
