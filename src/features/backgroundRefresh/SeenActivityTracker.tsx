import noop from 'lodash/noop';
import { useEffect } from 'react';

import { pagedApi } from '@/api';
import { useServices } from '@/platform';
import { useSession } from '@/store';
import { useIsAppVisible } from '@/ui';

import { getActivityIds, getUnreadActivity } from './activity';
import { NOTIFICATION_ID_PREFIX } from './buildNotifications';
import { advanceCursor } from './cursor';

/** What the visible app announces with its own badges needs no notification. */
export function SeenActivityTracker(): null {
  const { notifications, storageProvider } = useServices();
  const { userId } = useSession();
  const isVisible = useIsAppVisible();
  const alerts = pagedApi.endpoints.getAlertFeed.useInfiniteQueryState().data?.pages[0]?.items;
  const chats = pagedApi.endpoints.getChatFeed.useInfiniteQueryState().data?.pages[0]?.items;

  useEffect(() => {
    if (!isVisible || userId === null) return;
    const activity = getUnreadActivity(alerts ?? [], chats ?? [], userId);
    advanceCursor(storageProvider, userId, getActivityIds(activity)).catch(noop);
  }, [alerts, chats, isVisible, storageProvider, userId]);

  useEffect(() => {
    if (isVisible) notifications.dismiss(NOTIFICATION_ID_PREFIX).catch(noop);
  }, [isVisible, notifications]);

  return null;
}
