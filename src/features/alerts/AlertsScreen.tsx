import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RequestErrorView } from '@/api';
import { useOfferNotifications } from '@/features/notificationPermission';
import { useIsOnline } from '@/offline';
import { Button, EmptyView, Notice, Page } from '@/ui';

import { AlertList } from './AlertList';
import { AlertsSkeleton } from './AlertsSkeleton';
import { useAlertActions, useAlertFeed } from './useAlerts';

export function AlertsScreen(): ReactElement {
  const { t } = useTranslation(['alerts', 'common']);
  const isOnline = useIsOnline();
  const { alerts, unreadCount, error, isFetching, isFetchingNextPage, fetchNextPage, refetch } =
    useAlertFeed();
  const { markRead, markAllRead } = useAlertActions();
  const offerNotifications = useOfferNotifications();
  const hasAlerts = alerts !== undefined && alerts.length > 0;
  const hasRefreshFailed = alerts !== undefined && error !== undefined && isOnline;

  useEffect(offerNotifications, [offerNotifications]);

  function renderContent(): ReactElement {
    if (hasAlerts) {
      return (
        <AlertList
          alerts={alerts}
          isFetchingNextPage={isFetchingNextPage}
          onEndReached={fetchNextPage}
          onRead={markRead}
          onRefresh={refetch}
        />
      );
    }
    if (alerts) {
      return (
        <EmptyView
          icon="notifications-outline"
          title={t('empty.title')}
          message={t('empty.message')}
          action={{
            label: t('empty.action'),
            variant: 'tinted',
            onPress: () => router.dismissTo('/'),
          }}
        />
      );
    }
    if (!error) return <AlertsSkeleton cardCount={3} />;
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
    <Page
      title={t('title')}
      subtitle={unreadCount > 0 ? t('unreadCount', { unreadCount }) : undefined}
      parentHref="/"
      scroll={!hasAlerts}
      padded={!hasAlerts}
      onRefresh={refetch}
      trailing={
        unreadCount > 0 && (
          <Button label={t('markAllRead')} variant="tinted" size="small" onPress={markAllRead} />
        )
      }
      pinned={
        hasRefreshFailed && (
          <Notice
            tone="warning"
            message={t('refreshFailed')}
            action={{ label: t('common:retry'), onPress: refetch }}
          />
        )
      }
    >
      {renderContent()}
    </Page>
  );
}
