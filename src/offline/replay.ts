import { isAnyOf, type ListenerEffectAPI, type ListenerMiddlewareInstance } from '@reduxjs/toolkit';

import { api, isSessionChange, selectUserId, toApiError, type ApiError } from '@/api';

import { connectivityChanged } from './connectivitySlice';
import type { Edit } from './edits';
import { findNextEdit, getLane, LANES, type Lane } from './queueRules';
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

/** Sends each lane's edits in order, one at a time, while the user is signed in and online. */
export function addReplayListener(listenerMiddleware: ListenerMiddlewareInstance): void {
  for (const lane of LANES) addLaneListener(listenerMiddleware, lane);
}

function addLaneListener(listenerMiddleware: ListenerMiddlewareInstance, lane: Lane): void {
  let isReplaying = false;
  listenerMiddleware.startListening.withTypes<OfflineState, OfflineDispatch>()({
    matcher: isReplayTrigger,
    async effect(_action, listener) {
      if (isReplaying) return;
      isReplaying = true;
      let failureCount = 0;
      while (canReplay(listener, lane)) {
        const { error, hasProgressed } = await sendWaitingEdits(listener, lane);
        if (hasProgressed) failureCount = 0;
        if (error) await waitBeforeRetry(listener, error, failureCount++);
      }
      isReplaying = false;
    },
  });
}

function getWaitingEdits(listener: Listener, lane: Lane): Edit[] {
  return listener.getState().queue.waiting.filter((edit) => getLane(edit) === lane);
}

function canReplay(listener: Listener, lane: Lane): boolean {
  const { session, connectivity } = listener.getState();
  const hasEdits = session.userId !== null && getWaitingEdits(listener, lane).length > 0;
  return hasEdits && connectivity.isOnline && !listener.signal.aborted;
}

/**
 * Sends edits until one fails, and returns the failure that calls for a backoff. A stalled edit is
 * skipped after its attempt, so that it delays only the edits that must follow it.
 */
async function sendWaitingEdits(listener: Listener, lane: Lane): Promise<PassResult> {
  const result: PassResult = { error: null, hasProgressed: false };
  const userId = selectUserId(listener.getState());
  const skippedIds = new Set<string>();
  while (userId !== null && canReplay(listener, lane)) {
    const edit = findNextEdit(getWaitingEdits(listener, lane), skippedIds);
    if (!edit) break;
    const error = await listener.dispatch(sendEdit(userId, edit)).catch(toApiError);
    if (selectUserId(listener.getState()) !== userId) return { ...result, error: null };
    listener.dispatch(attemptEnded({ editId: edit.id, lane, error }));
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
