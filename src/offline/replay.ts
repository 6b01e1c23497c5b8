import { isAnyOf, type ListenerEffectAPI, type ListenerMiddlewareInstance } from '@reduxjs/toolkit';

import { api, isSessionChange, selectUserId, toApiError, type ApiError } from '@/api';

import { connectivityChanged } from './connectivitySlice';
import { findNextEdit } from './queueRules';
import { queueChanged } from './queueSlice';
import { attemptEnded, isServerError, selectIsStalled } from './replaySlice';
import { sendEdit } from './sendEdit';
import type { OfflineDispatch, OfflineState } from './state';

type Listener = ListenerEffectAPI<OfflineState, OfflineDispatch>;

interface PassResult {
  error: ApiError | null;
  /** True if an edit left the queue. */
  hasProgressed: boolean;
}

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
      while (canReplay(listener)) {
        const { error, hasProgressed } = await sendWaitingEdits(listener);
        if (hasProgressed) failureCount = 0;
        if (error) await waitBeforeRetry(listener, error, failureCount++);
      }
      isReplaying = false;
    },
  });
}

function canReplay(listener: Listener): boolean {
  const { session, connectivity, queue } = listener.getState();
  const hasEdits = session.userId !== null && queue.waiting.length > 0;
  return hasEdits && connectivity.isOnline && !listener.signal.aborted;
}

/**
 * Sends edits until one fails, and returns the failure that calls for a backoff. A stalled edit is
 * skipped after its attempt, so that it delays only the edits that must follow it.
 */
async function sendWaitingEdits(listener: Listener): Promise<PassResult> {
  const result: PassResult = { error: null, hasProgressed: false };
  const userId = selectUserId(listener.getState());
  const skippedIds = new Set<string>();
  while (userId !== null && canReplay(listener)) {
    const edit = findNextEdit(listener.getState().queue.waiting, skippedIds);
    if (!edit) break;
    const error = await listener.dispatch(sendEdit(userId, edit)).catch(toApiError);
    if (selectUserId(listener.getState()) !== userId) return { ...result, error: null };
    listener.dispatch(attemptEnded({ editId: edit.id, error }));
    if (!error) {
      result.hasProgressed = true;
      continue;
    }
    result.error = error;
    const canSkip = isServerError(error) && error.retryAfterSeconds === null;
    if (!canSkip || !selectIsStalled(listener.getState(), edit.id)) break;
    skippedIds.add(edit.id);
  }
  return result;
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
