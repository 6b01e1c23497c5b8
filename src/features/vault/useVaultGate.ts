import { router, useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useVaultStatus } from './useVaultState';

/**
 * Returns a function that runs `action` if the vault is ready. Otherwise it opens the screen that
 * sets up or unlocks the vault, and runs `action` on return unless the user gave up.
 */
export function useVaultGate(): (action: () => void) => void {
  const isReady = useVaultStatus() === 'ready';
  const isFocused = useIsFocused();
  const pendingActionRef = useRef<(() => void) | null>(null);

  const settlePendingAction = useEffectEvent(() => {
    const action = pendingActionRef.current;
    pendingActionRef.current = null;
    if (isReady) action?.();
  });

  useEffect(() => {
    if (isFocused) settlePendingAction();
  }, [isFocused]);

  return (action) => {
    if (isReady) {
      action();
      return;
    }
    pendingActionRef.current = action;
    router.navigate('/vault');
  };
}
