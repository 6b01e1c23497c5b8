import { skipToken } from '@reduxjs/toolkit/query/react';
import isString from 'lodash/isString';
import noop from 'lodash/noop';
import pick from 'lodash/pick';

import { api, createClientError, selectUserId, sendApiRequest, type ApiError } from '@/api';
import type { FileContent } from '@/platform';

import { QUEUED_FILE_PREFIX, type StoredRecord } from './edits';
import { getCacheKey } from './fileCache';
import type { OfflineDispatch, OfflineThunk } from './state';

const imagesApi = api.injectEndpoints({
  endpoints: (build) => ({
    loadImage: build.query<string, string>({
      queryFn: (path, { dispatch }) => (dispatch as OfflineDispatch)(loadImage(path)),
    }),
  }),
});

/**
 * Returns a data URI of the image at `path`: an authenticated path whose content never changes, or
 * a queued upload. Give expo-image `cachePolicy="memory"`, because its disk cache is unencrypted.
 */
export function useImageUri(path: string | null | undefined): string | undefined {
  const options = { refetchOnMountOrArgChange: false };
  return imagesApi.useLoadImageQuery(path ?? skipToken, options).currentData;
}

export function toDataUri({ mimeType, base64 }: FileContent): string {
  return `data:${mimeType};base64,${base64}`;
}

function loadImage(path: string): OfflineThunk<{ data: string } | { error: ApiError }> {
  return async (dispatch, getState, { imageStorage, queueStorage }) => {
    const userId = selectUserId(getState());
    if (userId === null) return { error: createClientError('session_changed') };

    if (path.startsWith(QUEUED_FILE_PREFIX)) {
      const file = await queueStorage.readFile(userId, path.slice(QUEUED_FILE_PREFIX.length));
      return file ? { data: toDataUri(file) } : { error: createClientError('file_missing') };
    }
    const storedUri = await imageStorage.getItem(getCacheKey(getState(), path));
    if (storedUri !== null) return { data: storedUri };

    const { data, error } = await dispatch(sendApiRequest({ url: path, responseType: 'file' }));
    if (error) return { error };
    const uri = toDataUri(data as FileContent);
    await dispatch(storeImage(path, uri));
    return { data: uri };
  };
}

/** A failed write is ignored: the image is shown from memory and downloaded again later. */
function storeImage(path: string, uri: string): OfflineThunk {
  return (_dispatch, getState, { imageStorage }) =>
    imageStorage.setItem(getCacheKey(getState(), path), uri).catch(noop);
}

/** Caches an uploaded image under its paths in `fields` of `record`, which spares the download. */
export function cacheUploadedImage(
  file: FileContent,
  record: StoredRecord,
  fields: string[],
): OfflineThunk {
  return async (dispatch) => {
    if (!file.mimeType.startsWith('image/')) return;
    const value = toDataUri(file);
    const paths = Object.values(pick(record, fields)).filter(isString);
    const entries = paths.map((arg) => ({ endpointName: 'loadImage' as const, arg, value }));
    dispatch(imagesApi.util.upsertQueryEntries(entries));
    await Promise.all(paths.map((path) => dispatch(storeImage(path, value))));
  };
}
