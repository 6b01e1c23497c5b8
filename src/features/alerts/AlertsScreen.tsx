import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOfferNotifications } from '@/features/notificationPermission';
import { CachedListPage } from '@/offline';
import { Button, EmptyView } from '@/ui';

import { AlertList } from './AlertList';
import { AlertsSkeleton } from './AlertsSkeleton';
import { useAlertActions, useAlertFeed } from './useAlerts';

export function AlertsScreen(): ReactElement {
  const { t } = useTranslation('alerts');
  const { alerts, unreadCount, ...query } = useAlertFeed();
  const { markRead, markAllRead } = useAlertActions();
  const offerNotifications = useOfferNotifications();

  useEffect(offerNotifications, [offerNotifications]);

  return (
    <CachedListPage
      title={t('title')}
      subtitle={unreadCount > 0 ? t('unreadCount', { unreadCount }) : undefined}
      parentHref="/"
      trailing={
        unreadCount > 0 && (
          <Button label={t('markAllRead')} variant="tinted" size="small" onPress={markAllRead} />
        )
      }
      items={alerts}
      query={query}
      errorTitle={t('loadFailed')}
      refreshFailedMessage={t('refreshFailed')}
      skeleton={<AlertsSkeleton cardCount={3} />}
      emptyView={
        <EmptyView
          scene="alerts"
          title={t('empty.title')}
          message={t('empty.message')}
          action={{
            label: t('empty.action'),
            variant: 'tinted',
            onPress: () => router.dismissTo('/'),
          }}
        />
      }
      renderList={(items) => (
        <AlertList
          alerts={items}
          isFetchingNextPage={query.isFetchingNextPage}
          onEndReached={query.fetchNextPage}
          onRead={markRead}
          onRefresh={query.refetch}
        />
      )}
    />
  );
}
