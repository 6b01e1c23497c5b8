import isString from 'lodash/isString';
import noop from 'lodash/noop';
import pick from 'lodash/pick';

import { createClientError, selectUserId, sendApiRequest } from '@/api';
import type { FileContent } from '@/platform';

import { CIPHERTEXT_MIME_TYPE, QUEUED_FILE_PREFIX, type StoredRecord } from './edits';
import { getCacheKey } from './fileCache';
import type { OfflineThunk } from './state';

/** Returns the encrypted file at `path` as base64, without caching it. Rejects with an `ApiError`. */
export function downloadCiphertext(path: string, expectedBytes: number): OfflineThunk<string> {
  return async (dispatch) => {
    const request = sendApiRequest({ url: path, responseType: 'file', expectedBytes });
    const { data, error } = await dispatch(request);
    if (error) throw error;
    return (data as FileContent).base64;
  };
}

/** Like `downloadCiphertext`, but reads the queue or the cache first, and caches a download. */
export function loadCiphertext(path: string, expectedBytes: number): OfflineThunk<string> {
  return async (dispatch, getState, { ciphertextStorage, queueStorage }) => {
    const userId = selectUserId(getState());
    if (userId === null) throw createClientError('session_changed');

    if (path.startsWith(QUEUED_FILE_PREFIX)) {
      const file = await queueStorage.readFile(userId, path.slice(QUEUED_FILE_PREFIX.length));
      if (!file) throw createClientError('file_missing');
      return file.base64;
    }
    const cacheKey = getCacheKey(getState(), path);
    const cachedBase64 = await ciphertextStorage.getItem(cacheKey);
    if (cachedBase64 !== null) return cachedBase64;

    const base64 = await dispatch(downloadCiphertext(path, expectedBytes));
    // After a failed write the file is downloaded again.
    await ciphertextStorage.setItem(cacheKey, base64).catch(noop);
    return base64;
  };
}

/** Caches the file at `path` unless it is cached. A failed download is ignored. */
export function prefetchCiphertext(path: string, expectedBytes: number): OfflineThunk {
  return async (dispatch, getState, { ciphertextStorage }) => {
    const cachedKeys = await ciphertextStorage.getAllKeys();
    if (cachedKeys.includes(getCacheKey(getState(), path))) return;
    await dispatch(loadCiphertext(path, expectedBytes)).catch(noop);
  };
}

export function evictCiphertext(path: string): OfflineThunk {
  return (_dispatch, getState, { ciphertextStorage }) =>
    ciphertextStorage.removeItem(getCacheKey(getState(), path));
}

/** Caches an uploaded encrypted file under its paths in `fields` of `record`. */
export function cacheUploadedCiphertext(
  file: FileContent,
  record: StoredRecord,
  fields: string[],
): OfflineThunk {
  return async (_dispatch, getState, { ciphertextStorage }) => {
    if (file.mimeType !== CIPHERTEXT_MIME_TYPE) return;
    for (const path of Object.values(pick(record, fields)).filter(isString)) {
      await ciphertextStorage.setItem(getCacheKey(getState(), path), file.base64).catch(noop);
    }
  };
}
