import {
  configureStore,
  createListenerMiddleware,
  isAnyOf,
  type ListenerMiddlewareInstance,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { persistStore, type Persistor } from 'redux-persist';

import { api, ApiClient, isSessionChange, keepPersistedQueries, sessionStarted } from '@/api';
import { getDeviceLanguage, i18n } from '@/i18n';
import {
  addFileCleanupListener,
  addReplayListener,
  editAcknowledged,
  EMPTY_QUEUE,
  queueChanged,
  QueueStorage,
  type ThunkServices,
} from '@/offline';
import type { Services } from '@/platform';

import { subscribeToDeviceEvents } from './deviceEvents';
import { preferencesChanged } from './preferencesSlice';
import { createRootReducer, type RootState } from './rootReducer';

export type AppStore = Store<RootState> & {
  dispatch: ThunkDispatch<RootState, ThunkServices, UnknownAction>;
};

export interface OpenedStore {
  store: AppStore;
  /** Replaces the services that thunks receive. */
  setServices(services: Services): void;
  /** Stops the store's listeners, timers and writes. */
  close(): void;
}

/**
 * Creates the store with the session, cache, queue and preferences that the phone holds. It sends
 * no request to do so. If the secure store fails, it rejects and changes nothing.
 */
export async function openStore(services: Services): Promise<OpenedStore> {
  const { storageProvider, fileStorageProvider, connectivity } = services;
  const apiClient = new ApiClient(services);
  const userId = await restoreInstalledSession(apiClient, services);
  const [cacheStorage, ciphertextStorage, imageStorage, preferencesStorage, queueStorage] =
    await Promise.all([
      storageProvider.openStorage('cache'),
      fileStorageProvider.openStorage('ciphertext'),
      storageProvider.openStorage('images'),
      storageProvider.openStorage('preferences'),
      openQueueStorage(services),
    ]);
  const queue = userId === null ? EMPTY_QUEUE : await queueStorage.readQueue(userId);

  const extraArgument: ThunkServices = {
    ...services,
    apiClient,
    ciphertextStorage,
    imageStorage,
    queueStorage,
  };
  const listenerMiddleware = createListenerMiddleware();
  const store = configureStore({
    reducer: createRootReducer({ cacheStorage, preferencesStorage, userId }),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        // Both development checks traverse the whole cache on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listenerMiddleware.middleware)
        .concat(keepPersistedQueries, api.middleware),
    // The default waits for an animation frame, which never comes in the background.
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });

  if (userId !== null) store.dispatch(sessionStarted(userId));
  const persistor = await rehydrateStore(store);
  await applyLanguage(store.getState());

  addListeners(listenerMiddleware, persistor, apiClient);
  const unsubscribeFromDevice = subscribeToDeviceEvents(store, connectivity);
  store.dispatch(queueChanged(queue));
  apiClient.revokeEndedSessions();

  return {
    store,
    setServices: (newServices) => void Object.assign(extraArgument, newServices),
    close() {
      unsubscribeFromDevice();
      listenerMiddleware.clearListeners();
      persistor.pause();
      void persistor.flush();
      store.dispatch(api.util.resetApiState());
    },
  };
}

/** iOS keeps the keychain after an uninstall, so a new installation can find an earlier session. */
async function restoreInstalledSession(
  apiClient: ApiClient,
  { installation }: Services,
): Promise<string | null> {
  const userId = await apiClient.restoreSession();
  if (userId === null || installation.hasAppFiles()) return userId;
  // The vault's account key stays: it may be the only copy.
  await apiClient.endSession();
  return null;
}

async function openQueueStorage(services: Services): Promise<QueueStorage> {
  return new QueueStorage(
    await services.storageProvider.openStorage('queue'),
    await services.fileStorageProvider.openStorage('queuedCiphertext'),
  );
}

function rehydrateStore(store: Store): Promise<Persistor> {
  return new Promise((resolve) => {
    const persistor = persistStore(store, null, () => resolve(persistor));
  });
}

async function applyLanguage({ preferences: { language } }: RootState): Promise<void> {
  const resolvedLanguage = language === 'system' ? getDeviceLanguage() : language;
  if (resolvedLanguage !== i18n.language) await i18n.changeLanguage(resolvedLanguage);
}

function addListeners(
  listenerMiddleware: ListenerMiddlewareInstance,
  persistor: Persistor,
  apiClient: ApiClient,
): void {
  const startListening = listenerMiddleware.startListening.withTypes<RootState>();
  startListening({
    matcher: isSessionChange,
    effect: (_action, { dispatch }) => void dispatch(api.util.resetApiState()),
  });
  startListening({
    actionCreator: preferencesChanged,
    effect: (_action, { getState }) => applyLanguage(getState()),
  });
  // redux-persist writes on a timer. These writes cannot wait, because the app may be killed first.
  startListening({
    matcher: isAnyOf(editAcknowledged, isSessionChange),
    effect: () => persistor.flush(),
  });
  startListening({
    matcher: isAnyOf(api.internalActions.onOnline, api.internalActions.onFocus, sessionStarted),
    effect: () => apiClient.revokeEndedSessions(),
  });
  addFileCleanupListener(listenerMiddleware);
  addReplayListener(listenerMiddleware);
}
