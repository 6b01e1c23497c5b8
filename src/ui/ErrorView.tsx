import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView } from './EmptyView';
import type { IconName } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface ErrorViewProps {
  title?: string;
  message: string;
  icon?: IconName;
  requestId?: string | null;
  onRetry: () => void;
  retrying?: boolean;
  className?: string;
}

export function ErrorView({
  title,
  message,
  icon = 'alert-circle-outline',
  requestId,
  onRetry,
  retrying,
  className,
}: ErrorViewProps): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(message);
  return (
    <EmptyView
      title={title ?? t('errorTitle')}
      message={message}
      icon={icon}
      tone="warning"
      className={className}
      action={{
        label: t('retry'),
        icon: 'refresh',
        loading: retrying,
        onPress: onRetry,
        className: 'min-w-44',
      }}
    >
      {requestId ? (
        <Text selectable variant="caption" color="muted" className="text-center">
          {t('requestId', { requestId })}
        </Text>
      ) : null}
    </EmptyView>
  );
}
