import { api, selectUserId, sessionEnded, sessionStarted, type UserResponse } from '@/api';
import { EMPTY_QUEUE, queueChanged, type OfflineThunk } from '@/offline';

export interface VerifiedSession {
  accessToken: string;
  refreshToken: string;
  user: UserResponse;
}

/** Stores the tokens, and resumes the edits that the same user's expired session left behind. */
export function startSession({ accessToken, refreshToken, user }: VerifiedSession): OfflineThunk {
  return async (dispatch, _getState, { apiClient, queueStorage }) => {
    const queue = await queueStorage.readQueue(user.id);
    await apiClient.startSession(user.id, { accessToken, refreshToken });
    dispatch(sessionStarted(user.id));
    dispatch(
      api.util.upsertQueryEntries([{ endpointName: 'getAccount', arg: undefined, value: user }]),
    );
    dispatch(queueChanged(queue));
  };
}

/** Removes the user's tokens, cache and queue from the phone. It works offline. */
export function signOut(): OfflineThunk {
  return async (dispatch, getState, { apiClient, queueStorage }) => {
    const userId = selectUserId(getState());
    if (userId === null) return;
    await apiClient.endSession();
    dispatch(sessionEnded('signedOut'));
    await queueStorage.updateQueue(userId, () => EMPTY_QUEUE);
  };
}
