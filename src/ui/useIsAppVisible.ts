import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useIsConcealed } from './Concealable';

/** Reports whether the app is in the foreground and no lock covers it. */
export function useIsAppVisible(): boolean {
  const isConcealed = useIsConcealed();
  const [appState, setAppState] = useState(AppState.currentState);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', setAppState);
    return () => subscription.remove();
  }, []);

  return !isConcealed && appState === 'active';
}
