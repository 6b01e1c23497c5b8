import { combineReducers, type Reducer } from '@reduxjs/toolkit';
import omit from 'lodash/omit';
import omitBy from 'lodash/omitBy';
import {
  createMigrate,
  createTransform,
  persistReducer,
  type MigrationManifest,
  type PersistConfig,
  type PersistedState,
} from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/lib/stateReconciler/autoMergeLevel2';

import { api, restoreQueries, selectPersistedQueries, sessionSlice, type ApiState } from '@/api';
import { offlineReducers } from '@/offline';
import type { KeyValueStorage } from '@/platform';

import { CacheStorage, type StoredCache } from './CacheStorage';
import { preferencesSlice } from './preferencesSlice';

/** Creates a migration that drops the persisted responses of `endpointNames`, which are then refetched. */
function createQueryEviction(endpointNames: string[]): MigrationManifest[string] {
  return (state) => {
    // `readCachedState` has already converted the stored list to RTK Query's state.
    const apiState = (state as Partial<RootState> | undefined)?.api;
    if (!state || !apiState) return state;
    const queries = omitBy(apiState.queries, (query) =>
      endpointNames.includes(query?.endpointName ?? ''),
    );
    return { ...state, api: { ...apiState, queries } };
  };
}

/** The entry `n` converts stored state from version `n - 1` to `n`, starting at 1. */
const CACHE_MIGRATIONS: MigrationManifest = {
  // Version 0 of the tax rates has only the `imu` table.
  1: createQueryEviction(['getTaxRates']),
};
const PREFERENCES_MIGRATIONS: MigrationManifest = {};

const reducers = {
  ...offlineReducers,
  api: api.reducer,
  preferences: preferencesSlice.reducer,
  session: sessionSlice.reducer,
};

export type RootState = { [Key in keyof typeof reducers]: ReturnType<(typeof reducers)[Key]> };

interface PersistenceOptions {
  cacheStorage: KeyValueStorage;
  preferencesStorage: KeyValueStorage;
  /** The user of the stored session. A cache that another user wrote is not restored. */
  userId: string | null;
}

const queriesTransform = createTransform(
  (state: Partial<ApiState>) => selectPersistedQueries(state as ApiState),
  null,
  { whitelist: ['api'] },
);

async function readCachedState(cacheStorage: CacheStorage): Promise<PersistedState> {
  const cache = await cacheStorage.readCache();
  if (!cache) return undefined;
  const apiState = omit(api.reducer(undefined, restoreQueries(cache.api)), 'config');
  return { ...cache, api: apiState } as PersistedState;
}

/** With `serialize: false`, redux-persist passes the slices to `setItem` as objects. */
function createCachePersistConfig(storage: KeyValueStorage): PersistConfig<RootState> {
  const cacheStorage = new CacheStorage(storage);
  return {
    ...createPersistConfig('cache', storage, CACHE_MIGRATIONS),
    storage: {
      ...storage,
      setItem: (_key: string, cache: StoredCache) => cacheStorage.writeCache(cache),
    },
    serialize: false,
    getStoredState: () => readCachedState(cacheStorage),
    whitelist: ['api', 'collections', 'session'],
    transforms: [queriesTransform],
  };
}

function createPersistConfig<State>(
  key: string,
  storage: KeyValueStorage,
  migrations: MigrationManifest,
): PersistConfig<State> {
  const version = Object.keys(migrations).length;
  // The default timeout would replace the stored state with an empty one after a slow read.
  return { key, storage, version, migrate: createMigrate(migrations), timeout: 0 };
}

export function createRootReducer(options: PersistenceOptions): Reducer<RootState> {
  const { cacheStorage, preferencesStorage, userId } = options;
  const preferences = persistReducer(
    createPersistConfig('preferences', preferencesStorage, PREFERENCES_MIGRATIONS),
    reducers.preferences,
  ) as Reducer;

  return persistReducer<RootState>(
    {
      ...createCachePersistConfig(cacheStorage),
      stateReconciler: (stored: Partial<RootState>, original, reduced, config) =>
        userId !== null && stored.session?.userId === userId
          ? autoMergeLevel2(stored as RootState, original, reduced, config)
          : reduced,
    },
    combineReducers({ ...reducers, preferences }),
  ) as Reducer;
}
