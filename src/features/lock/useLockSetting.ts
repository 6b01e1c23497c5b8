import { useCallback, useEffect, useState } from 'react';

import { useServices, type SecureStore } from '@/platform';

/** The lock is enabled while the secure store holds this key, whatever its value. */
export const LOCK_KEY = 'lock';

export interface LockSetting {
  /** Null while it is being read, and true if the read fails. */
  isEnabled: boolean | null;
  /** Rejects, and changes nothing, if the secure store fails. */
  saveSetting: (isEnabled: boolean) => Promise<void>;
}

/** Resolves to whether the lock is enabled, and to true if the secure store fails. */
export function readLockSetting(secureStore: SecureStore): Promise<boolean> {
  return secureStore.getItem(LOCK_KEY).then(
    (value) => value !== null,
    () => true,
  );
}

export function useLockSetting(): LockSetting {
  const { secureStore, screenPrivacy } = useServices();
  const [isEnabled, setIsEnabled] = useState<boolean | null>(null);

  useEffect(() => {
    void readLockSetting(secureStore).then(setIsEnabled);
  }, [secureStore]);

  useEffect(() => {
    if (isEnabled !== null) void screenPrivacy.setEnabled(isEnabled);
  }, [screenPrivacy, isEnabled]);

  const saveSetting = useCallback(
    async (shouldEnable: boolean) => {
      if (shouldEnable) await secureStore.setItem(LOCK_KEY, 'enabled');
      else await secureStore.removeItem(LOCK_KEY);
      setIsEnabled(shouldEnable);
    },
    [secureStore],
  );

  return { isEnabled, saveSetting };
}
