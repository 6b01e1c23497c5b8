import { selectUserId } from '@/api';
import type { Services } from '@/platform';
import { runWithStore } from '@/store';

import { notifyNewActivity } from './notifyNewActivity';
import { stopBackgroundRefresh } from './stopBackgroundRefresh';

/** The body of the background task. It needs no mounted component. */
export function runBackgroundRefresh(services: Services): Promise<void> {
  return runWithStore(services, async (store) => {
    try {
      await store.dispatch(notifyNewActivity());
    } finally {
      // A request may have found the session revoked.
      if (selectUserId(store.getState()) === null) await stopBackgroundRefresh(services);
    }
  });
}
