import { AppState } from 'react-native';

import { selectUserId, sendApiRequest, type AlertPage, type ChatPage } from '@/api';
import { readLockSetting } from '@/features/lock';
import type { OfflineThunk } from '@/offline';

import { getActivityIds, getUnreadActivity, omitActivity } from './activity';
import { buildNotifications } from './buildNotifications';
import { advanceCursor, readCursor } from './cursor';

/** Shows what the cursor lacks. If one request fails, it shows the other's items and then rejects. */
export function notifyNewActivity(): OfflineThunk {
  return async (dispatch, getState, { notifications, secureStore, storageProvider }) => {
    const userId = selectUserId(getState());
    if (userId === null || (await notifications.getPermission()) !== 'granted') return;

    const [alertResult, chatResult] = await Promise.all([
      dispatch(sendApiRequest({ url: '/alerts' })),
      dispatch(sendApiRequest({ url: '/chats' })),
    ]);
    const activity = getUnreadActivity(
      (alertResult.data as AlertPage | undefined)?.items ?? [],
      (chatResult.data as ChatPage | undefined)?.items ?? [],
      userId,
    );
    const newActivity = omitActivity(activity, await readCursor(storageProvider, userId));

    for (const notification of buildNotifications(
      newActivity,
      await readLockSetting(secureStore),
    )) {
      if (selectUserId(getState()) !== userId || AppState.currentState === 'active') return;
      await notifications.show(notification);
    }
    // Written last: after an interruption, the same ids replace the delivered notifications.
    await advanceCursor(storageProvider, userId, getActivityIds(activity));

    const error = alertResult.error ?? chatResult.error;
    if (error) throw error;
  };
}
