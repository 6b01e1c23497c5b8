import { selectUserId } from '@/api';
import { refreshMarketPulse } from '@/features/marketPulse';
import type { Services } from '@/platform';
import { runWithStore } from '@/store';

import { notifyNewActivity } from './notifyNewActivity';
import { stopBackgroundRefresh } from './stopBackgroundRefresh';

/** The body of the background task. It needs no mounted component. */
export function runBackgroundRefresh(services: Services): Promise<void> {
  return runWithStore(services, async (store) => {
    // The store closes on return, so a failure waits for the other step.
    const results = await Promise.allSettled([
      store.dispatch(notifyNewActivity()),
      store.dispatch(refreshMarketPulse()),
    ]);
    // A request may have found the session revoked.
    if (selectUserId(store.getState()) === null) await stopBackgroundRefresh(services);
    const failure = results.find((result) => result.status === 'rejected');
    if (failure) throw failure.reason;
  });
}
