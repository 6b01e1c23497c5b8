import { isAnyOf, type ListenerMiddlewareInstance } from '@reduxjs/toolkit';
import isString from 'lodash/isString';

import { isSessionChange, selectUserId } from '@/api';

import { editAcknowledged, recordsFetched } from './collectionsSlice';
import type { OfflineDispatch, OfflineState, OfflineThunk } from './state';

export function getCacheKey(state: OfflineState, path: string): string {
  return `${selectUserId(state)}:${path}`;
}

/** Removes each stored file whose path is not a field of one of the user's cached records. */
function removeUnusedFiles(storageName: 'imageStorage' | 'ciphertextStorage'): OfflineThunk {
  return async (_dispatch, getState, { [storageName]: storage }) => {
    const storedKeys = await storage.getAllKeys();
    if (storedKeys.length === 0) return;
    const state = getState();
    const records = Object.values(state.collections).flatMap((collection) => collection.records);
    const fieldValues = records.flatMap((record) => Object.values(record).filter(isString));
    const usedKeys = new Set(fieldValues.map((path) => getCacheKey(state, path)));
    const unusedKeys = storedKeys.filter((key) => !usedKeys.has(key));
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
