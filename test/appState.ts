import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { advanceTime } from './render';

/** Reports each of `appStates` in turn to the listeners that are still subscribed. */
export async function changeAppState(...appStates) {
  for (const appState of appStates) {
    const { calls, results } = AppState.addEventListener.mock;
    const activeCalls = calls.filter((_call, index) => !results[index].value.remove.mock.lastCall);
    act(() => activeCalls.forEach(([, listener]) => listener(appState)));
    await advanceTime();
  }
}
