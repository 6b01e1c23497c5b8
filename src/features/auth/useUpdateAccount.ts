import { useCallback } from 'react';
import { useDispatch } from 'react-redux';

import { api, useUpdateAccountMutation, type AccountUpdateRequest, type UserResponse } from '@/api';

/** Returns a function that replaces the cached response of `GET /me`. */
export function useCacheAccount(): (user: UserResponse) => void {
  const dispatch = useDispatch();
  return useCallback(
    (user) => {
      dispatch(
        api.util.upsertQueryEntries([{ endpointName: 'getAccount', arg: undefined, value: user }]),
      );
    },
    [dispatch],
  );
}

/** Returns a function that saves `changes` on the server, and rejects if the request fails. */
export function useUpdateAccount(): (changes: AccountUpdateRequest) => Promise<void> {
  const cacheAccount = useCacheAccount();
  const [updateAccount] = useUpdateAccountMutation();
  return useCallback(
    async (changes) =>
      cacheAccount(await updateAccount({ accountUpdateRequest: changes }).unwrap()),
    [cacheAccount, updateAccount],
  );
}
