import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useIsConcealed } from './Concealable';

/** While `isEnabled`, Android's back button calls `onBack` instead of leaving the screen. */
export function useSystemBack(isEnabled: boolean, onBack: () => void): void {
  const isFocused = useIsFocused();
  // The latest subscription runs first, so it would take precedence over the lock's.
  const isConcealed = useIsConcealed();
  const isActive = isEnabled && isFocused && !isConcealed && Platform.OS === 'android';
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!isActive) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isActive]);
}
