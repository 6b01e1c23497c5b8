import type { Store } from '@reduxjs/toolkit';
import { AppState } from 'react-native';

import { api } from '@/api';
import { connectivityChanged } from '@/offline';
import type { Connectivity } from '@/platform';

import type { RootState } from './rootReducer';

/** Refetches on reconnection and on return to the foreground. Returns the unsubscriber. */
export function subscribeToDeviceEvents(
  store: Store<RootState>,
  connectivity: Connectivity,
): () => void {
  const appStateSubscription = AppState.addEventListener('change', (status) => {
    if (status === 'active') store.dispatch(api.internalActions.onFocus());
  });
  const unsubscribeFromConnectivity = connectivity.addListener((isOnline) => {
    if (isOnline === store.getState().connectivity.isOnline) return;
    store.dispatch(connectivityChanged(isOnline));
    if (isOnline) store.dispatch(api.internalActions.onOnline());
  });

  return () => {
    appStateSubscription.remove();
    unsubscribeFromConnectivity();
  };
}
