import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';

import { selectUserId } from '@/api';
import { readLockSetting } from '@/features/lock';
import { i18n, type Language } from '@/i18n';
import type { ThunkServices } from '@/offline';
import type { RootState } from '@/store';

import { pulseQuery } from './pulseQuery';
import { buildSnapshot } from './snapshot';

/** Refetches the pulse and updates the widget without React. If the request fails, the cache is used. */
export function refreshMarketPulse(): ThunkAction<
  Promise<void>,
  RootState,
  ThunkServices,
  UnknownAction
> {
  return async (dispatch, getState, { marketWidget, secureStore }) => {
    const arg = { cityId: getState().preferences.cityId };
    if (selectUserId(getState()) !== null) {
      await dispatch(pulseQuery.initiate(arg, { subscribe: false, forceRefetch: true }));
    }
    const isLockEnabled = await readLockSetting(secureStore);
    // Read after the last await, because the session may have ended during the request.
    const state = getState();
    await marketWidget.showSnapshot(
      buildSnapshot({
        pulse: pulseQuery.select(arg)(state).data,
        isSignedIn: selectUserId(state) !== null,
        isLockEnabled,
        language: i18n.language as Language,
      }),
    );
  };
}
