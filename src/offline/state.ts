import type {
  StateFromReducersMapObject,
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';

import type { ApiServices, ApiState, SessionState } from '@/api';
import type { KeyValueStorage } from '@/platform';

import { collectionsSlice } from './collectionsSlice';
import { connectivitySlice } from './connectivitySlice';
import { queueSlice } from './queueSlice';
import type { QueueStorage } from './QueueStorage';
import { replaySlice } from './replaySlice';

export const offlineReducers = {
  collections: collectionsSlice.reducer,
  connectivity: connectivitySlice.reducer,
  queue: queueSlice.reducer,
  replay: replaySlice.reducer,
};

/** The part of the store's state that this layer reads. */
export type OfflineState = StateFromReducersMapObject<typeof offlineReducers> & {
  api: ApiState;
  session: SessionState;
};

/** The extra argument of every thunk. */
export interface ThunkServices extends ApiServices {
  ciphertextStorage: KeyValueStorage;
  imageStorage: KeyValueStorage;
  queueStorage: QueueStorage;
}

export type OfflineDispatch = ThunkDispatch<OfflineState, ThunkServices, UnknownAction>;

export type OfflineThunk<Result = void> = ThunkAction<
  Promise<Result>,
  OfflineState,
  ThunkServices,
  UnknownAction
>;

export const useOfflineDispatch = useDispatch.withTypes<OfflineDispatch>();
export const useOfflineSelector = useSelector.withTypes<OfflineState>();
