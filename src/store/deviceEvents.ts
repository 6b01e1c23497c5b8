import type { Store, UnknownAction } from '@reduxjs/toolkit';
import differenceBy from 'lodash/differenceBy';
import { AppState } from 'react-native';

import { api, restoreQueries, selectPersistedQueries } from '@/api';
import { connectivityChanged } from '@/offline';
import type { Connectivity } from '@/platform';

import type { RootState } from './rootReducer';

/** Refetches on reconnection and on return to the foreground. Returns the unsubscriber. */
export function subscribeToDeviceEvents(
  store: Store<RootState>,
  connectivity: Connectivity,
): () => void {
  /** On `event`, RTK Query also evicts each query that no screen shows; persisted ones must stay. */
  function refetchQueries(event: UnknownAction): void {
    const queriesBefore = selectPersistedQueries(store.getState().api);
    store.dispatch(event);
    const queriesAfter = selectPersistedQueries(store.getState().api);
    store.dispatch(restoreQueries(differenceBy(queriesBefore, queriesAfter, 'value')));
  }

  const appStateSubscription = AppState.addEventListener('change', (status) => {
    if (status === 'active') refetchQueries(api.internalActions.onFocus());
  });
  const unsubscribeFromConnectivity = connectivity.addListener((isOnline) => {
    if (isOnline === store.getState().connectivity.isOnline) return;
    store.dispatch(connectivityChanged(isOnline));
    if (isOnline) refetchQueries(api.internalActions.onOnline());
  });

  return () => {
    appStateSubscription.remove();
    unsubscribeFromConnectivity();
  };
}
