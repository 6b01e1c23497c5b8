import { api, toApiError, type ApiError, type VaultKeysResponse } from '@/api';
import type { OfflineDispatch, OfflineThunk } from '@/offline';

import { readDevicePublicKey, registerKey } from './keyThunks';

function toQueryResult<Data>(result: Promise<Data>): Promise<{ data: Data } | { error: ApiError }> {
  return result.then(
    (data) => ({ data }),
    (error: unknown) => ({ error: toApiError(error) }),
  );
}

/** As queries, these run once for all their subscribers and again on focus or reconnection. */
const keysApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** The argument is the server's public key, so that a change of it repeats the read. */
    readDevicePublicKey: build.query<string | null, string | null>({
      queryFn: (_arg, { dispatch }) =>
        toQueryResult((dispatch as OfflineDispatch)(readDevicePublicKey())),
    }),
    registerDeviceKey: build.query<VaultKeysResponse, void>({
      queryFn: (_arg, { dispatch }) =>
        toQueryResult((dispatch as OfflineDispatch)(applyKeyChange(registerKey()))),
    }),
  }),
});

export const { useReadDevicePublicKeyQuery, useRegisterDeviceKeyQuery } = keysApi;

/** Runs `change`, then caches the server's keys and this phone's in one action. */
export function applyKeyChange(
  change: OfflineThunk<VaultKeysResponse>,
): OfflineThunk<VaultKeysResponse> {
  return async (dispatch) => {
    const serverKeys = await dispatch(change);
    const devicePublicKey = await dispatch(readDevicePublicKey());
    dispatch(
      keysApi.util.upsertQueryEntries([
        { endpointName: 'getVaultKeys', arg: undefined, value: serverKeys },
        { endpointName: 'readDevicePublicKey', arg: serverKeys.publicKey, value: devicePublicKey },
      ]),
    );
    return serverKeys;
  };
}
