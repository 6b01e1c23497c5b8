import noop from 'lodash/noop';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/platform';
import { useSession } from '@/store';

import { CHANNEL_IDS } from './buildNotifications';
import { stopBackgroundRefresh } from './stopBackgroundRefresh';

/** Keeps the task registered while there is a session. A failed call is repeated at the next launch. */
export function BackgroundSchedule(): null {
  const { t } = useTranslation('notifications');
  const services = useServices();
  const { userId } = useSession();

  useEffect(() => {
    if (userId === null) void stopBackgroundRefresh(services);
    else services.backgroundTask.register().catch(noop);
  }, [services, userId]);

  useEffect(() => {
    const channels = CHANNEL_IDS.map((id) => ({ id, name: t(`channel.${id}`) }));
    services.notifications.setChannels(channels).catch(noop);
  }, [services, t]);

  return null;
}
