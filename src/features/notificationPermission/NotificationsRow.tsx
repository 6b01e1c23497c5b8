import noop from 'lodash/noop';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices, type NotificationPermission } from '@/platform';
import { usePreferences } from '@/store';
import { Row, useIsAppVisible, useShowToast } from '@/ui';

import { NotificationOfferSheet } from './NotificationOfferSheet';

export function NotificationsRow(): ReactElement {
  const { t } = useTranslation('notifications');
  const { notifications } = useServices();
  const { hasOfferedNotifications, markNotificationsOffered } = usePreferences();
  const showToast = useShowToast();
  const isAppVisible = useIsAppVisible();
  const [permission, setPermission] = useState<NotificationPermission | null>(null);
  const [isOfferVisible, setIsOfferVisible] = useState(false);

  const readPermission = useCallback(() => {
    notifications.getPermission().then(setPermission, noop);
  }, [notifications]);

  // The permission changes in the system's settings, and in an offer on any screen.
  useEffect(readPermission, [readPermission, isAppVisible, hasOfferedNotifications]);

  function openSettings(): void {
    notifications
      .openSettings()
      .then(readPermission, () => showToast({ tone: 'danger', message: t('row.settingsFailed') }));
  }

  function closeOffer(): void {
    setIsOfferVisible(false);
    markNotificationsOffered();
    readPermission();
  }

  return (
    <>
      <Row
        icon={permission === 'denied' ? 'notifications-off-outline' : 'notifications-outline'}
        label={t('row.label')}
        detail={permission ? t(`row.${permission}`) : undefined}
        value={permission ? t(permission === 'granted' ? 'row.on' : 'row.off') : undefined}
        onPress={permission === 'undetermined' ? () => setIsOfferVisible(true) : openSettings}
      />
      <NotificationOfferSheet visible={isOfferVisible} onClose={closeOffer} />
    </>
  );
}
