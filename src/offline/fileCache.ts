import { isAnyOf, weakMapMemoize, type ListenerMiddlewareInstance } from '@reduxjs/toolkit';
import isString from 'lodash/isString';

import { isSessionChange, selectUserId } from '@/api';

import { editAcknowledged, recordsFetched } from './collectionsSlice';
import type { StoredRecord } from './edits';
import type { OfflineDispatch, OfflineState, OfflineThunk } from './state';

export function getCacheKey(state: OfflineState, path: string): string {
  return `${selectUserId(state)}:${path}`;
}

/** Memoized because a launch fetches several collections per home, and each fetch starts a cleanup. */
const getTextValues = weakMapMemoize(
  (records: StoredRecord[]) =>
    new Set(records.flatMap((record) => Object.values(record).filter(isString))),
);

/** Removes each stored file whose path is not a field of one of the user's cached records. */
function removeUnusedFiles(storageName: 'imageStorage' | 'ciphertextStorage'): OfflineThunk {
  return async (_dispatch, getState, { [storageName]: storage }) => {
    const storedKeys = await storage.getAllKeys();
    if (storedKeys.length === 0) return;
    const state = getState();
    const valueSets = Object.values(state.collections).map(({ records }) => getTextValues(records));
    const userPrefix = getCacheKey(state, '');
    const unusedKeys = storedKeys.filter(
      (key) =>
        !key.startsWith(userPrefix) ||
        !valueSets.some((values) => values.has(key.slice(userPrefix.length))),
    );
    await Promise.all(unusedKeys.map((key) => storage.removeItem(key)));
  };
}

export function addFileCleanupListener(listenerMiddleware: ListenerMiddlewareInstance): void {
  listenerMiddleware.startListening.withTypes<OfflineState, OfflineDispatch>()({
    matcher: isAnyOf(recordsFetched, editAcknowledged, isSessionChange),
    async effect(_action, { dispatch }) {
      await dispatch(removeUnusedFiles('imageStorage'));
      await dispatch(removeUnusedFiles('ciphertextStorage'));
    },
  });
}
