/** Every read and write of the account key. The key never enters the Redux state or an action. */
import { fromByteArray, toByteArray } from 'base64-js';

import { api, createClientError, selectUserId, toApiError, type VaultKeysResponse } from '@/api';
import type { OfflineThunk } from '@/offline';
import { getAccountKeyName } from '@/store';

import { derivePublicKey, generateKey } from './crypto/keys';
import { unwrapAccountKey, wrapAccountKey } from './crypto/recoveryCode';

interface KeyEntry {
  accountKey: Uint8Array | null;
  /** Rejects if the user has changed since the read. */
  writeKey(accountKey: Uint8Array): Promise<void>;
}

/** Rejects if the secure store fails, so that a failure is never taken for a missing key. */
function readKeyEntry(): OfflineThunk<KeyEntry> {
  return async (_dispatch, getState, { secureStore }) => {
    const userId = selectUserId(getState());
    if (userId === null) throw createClientError('session_changed');
    const base64 = await secureStore.getItem(getAccountKeyName(userId));
    return {
      accountKey: base64 === null ? null : toByteArray(base64),
      async writeKey(accountKey) {
        if (selectUserId(getState()) !== userId) throw createClientError('session_changed');
        await secureStore.setItem(getAccountKeyName(userId), fromByteArray(accountKey));
      },
    };
  };
}

function fetchServerKeys(): OfflineThunk<VaultKeysResponse> {
  const options = { forceRefetch: true, subscribe: false };
  return (dispatch) => dispatch(api.endpoints.getVaultKeys.initiate(undefined, options)).unwrap();
}

export function readDevicePublicKey(): OfflineThunk<string | null> {
  return async (dispatch) => {
    const { accountKey } = await dispatch(readKeyEntry());
    return accountKey && derivePublicKey(accountKey);
  };
}

/** Rejects with `vault_locked` unless this phone's key is the one last seen on the server. */
export function requireAccountKey(): OfflineThunk<Uint8Array> {
  return async (dispatch, getState) => {
    const { accountKey } = await dispatch(readKeyEntry());
    const serverKeys = api.endpoints.getVaultKeys.select()(getState()).data;
    if (accountKey && derivePublicKey(accountKey) === serverKeys?.publicKey) return accountKey;
    throw createClientError('vault_locked');
  };
}

/** Stores a key before offering it. The server keeps the first offer and returns that one. */
export function registerKey(): OfflineThunk<VaultKeysResponse> {
  return async (dispatch) => {
    const entry = await dispatch(readKeyEntry());
    const accountKey = entry.accountKey ?? generateKey();
    if (!entry.accountKey) await entry.writeKey(accountKey);
    const publicKeyRequest = { publicKey: derivePublicKey(accountKey) };
    return dispatch(api.endpoints.createVaultKeys.initiate({ publicKeyRequest })).unwrap();
  };
}

/** Makes `code` the only recovery code. */
export function saveRecoveryCode(code: string): OfflineThunk<VaultKeysResponse> {
  return async (dispatch, _getState, { cipher }) => {
    const accountKey = await dispatch(requireAccountKey());
    const recoveryRequest = {
      publicKey: derivePublicKey(accountKey),
      wrappedKeys: await wrapAccountKey(cipher, accountKey, code),
    };
    return dispatch(api.endpoints.setVaultRecovery.initiate({ recoveryRequest })).unwrap();
  };
}

/** Stores the account key only after `code` has authenticated it. */
export function unlockVault(code: string): OfflineThunk<VaultKeysResponse> {
  return async (dispatch, _getState, { cipher }) => {
    const entry = await dispatch(readKeyEntry());
    const { publicKey, wrappedKeys } = await dispatch(fetchServerKeys());
    if (!publicKey || !wrappedKeys) throw createClientError('wrong_recovery_code');
    const serverKeys = { publicKey, wrappedKeys };
    const accountKey = await unwrapAccountKey(cipher, serverKeys, code).catch((error: unknown) => {
      const isWrongCode = toApiError(error).code === 'decryption_failed';
      throw isWrongCode ? createClientError('wrong_recovery_code') : error;
    });
    await entry.writeKey(accountKey);
    return serverKeys;
  };
}

/** Empties a locked vault and gives it a new key. It changes nothing if this phone's key is valid. */
export function resetVault(): OfflineThunk<VaultKeysResponse> {
  return async (dispatch) => {
    const entry = await dispatch(readKeyEntry());
    const serverKeys = await dispatch(fetchServerKeys());
    if (entry.accountKey && derivePublicKey(entry.accountKey) === serverKeys.publicKey) {
      return serverKeys;
    }
    const accountKey = generateKey();
    await entry.writeKey(accountKey);
    const publicKeyRequest = { publicKey: derivePublicKey(accountKey) };
    const newKeys = await dispatch(
      api.endpoints.resetVault.initiate({ publicKeyRequest }),
    ).unwrap();
    dispatch(api.util.invalidateTags(['collection']));
    return newKeys;
  };
}
