import { api, selectUserId, sessionEnded, sessionStarted, type UserResponse } from '@/api';
import { queueChanged, type OfflineThunk } from '@/offline';
import { runWithoutNestedModals } from '@/ui/nestedModals';

import { getAccountKeyName, selectHasRecoveryCode } from './accountKey';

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

/** Removes the tokens, cache and queue of `userId` from the phone. */
function removeUserData(userId: string): OfflineThunk {
  return async (dispatch, _getState, { apiClient, queueStorage }) => {
    await apiClient.endSession();
    await runWithoutNestedModals(async () => dispatch(sessionEnded('signedOut')));
    await queueStorage.deleteQueue(userId);
  };
}

/** Works offline. */
export function signOut(): OfflineThunk {
  return async (dispatch, getState, { secureStore }) => {
    const userId = selectUserId(getState());
    if (userId === null) return;
    const hasRecoveryCode = selectHasRecoveryCode(getState());
    await dispatch(removeUserData(userId));
    // Without a recovery code, this phone holds the only copy of the account key.
    if (hasRecoveryCode) await secureStore.removeItem(getAccountKeyName(userId));
  };
}

/** Rejects with an `ApiError`, and removes nothing, unless the server confirms the deletion. */
export function deleteAccount(): OfflineThunk {
  return async (dispatch, getState, { apiClient, secureStore }) => {
    const userId = selectUserId(getState());
    const { error } = await apiClient.deleteAccount();
    if (error) throw error;
    if (userId === null) return;
    await dispatch(removeUserData(userId));
    await secureStore.removeItem(getAccountKeyName(userId));
  };
}
