import { isAnyOf, type ListenerEffectAPI, type ListenerMiddlewareInstance } from '@reduxjs/toolkit';

import { api, isSessionChange, selectUserId, toApiError, type ApiError } from '@/api';

import { connectivityChanged } from './connectivitySlice';
import { queueChanged } from './queueSlice';
import { attemptEnded } from './replaySlice';
import { sendEdit } from './sendEdit';
import type { OfflineDispatch, OfflineState } from './state';

type Listener = ListenerEffectAPI<OfflineState, OfflineDispatch>;

const INITIAL_BACKOFF_MS = 1_000;
const MAX_BACKOFF_MS = 60_000;

/** Matches the actions that start a replay or cut its backoff short. */
const isReplayTrigger = isAnyOf(queueChanged, connectivityChanged, api.internalActions.onFocus);

/** Sends the waiting edits in order, one at a time, while the user is signed in and online. */
export function addReplayListener(listenerMiddleware: ListenerMiddlewareInstance): void {
  let isReplaying = false;
  listenerMiddleware.startListening.withTypes<OfflineState, OfflineDispatch>()({
    matcher: isReplayTrigger,
    async effect(_action, listener) {
      if (isReplaying) return;
      isReplaying = true;
      let failureCount = 0;
      while (!listener.signal.aborted) {
        const { session, connectivity, queue } = listener.getState();
        const [edit] = queue.waiting;
        if (!edit || session.userId === null || !connectivity.isOnline) break;

        const error = await listener.dispatch(sendEdit(session.userId, edit)).catch(toApiError);
        if (selectUserId(listener.getState()) !== session.userId) continue;
        listener.dispatch(attemptEnded({ hasFailed: error !== null }));
        if (error) await waitBeforeRetry(listener, error, failureCount++);
        else failureCount = 0;
      }
      isReplaying = false;
    },
  });
}

async function waitBeforeRetry(
  listener: Listener,
  { retryAfterSeconds }: ApiError,
  earlierFailureCount: number,
): Promise<void> {
  if (retryAfterSeconds !== null) {
    await listener.condition(isSessionChange, retryAfterSeconds * 1000);
  } else {
    const backoffMs = Math.min(INITIAL_BACKOFF_MS * 2 ** earlierFailureCount, MAX_BACKOFF_MS);
    await listener.condition(isReplayTrigger, backoffMs);
  }
}
