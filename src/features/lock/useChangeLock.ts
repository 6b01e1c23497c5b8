import noop from 'lodash/noop';

import { useUpdateAccount } from '@/features/auth';

import { useLock } from './LockProvider';

type ChangeResult = 'changed' | 'cancelled' | 'failed';

/** Returns a function that enables or disables the lock once the user has authenticated. */
export function useChangeLock(): (shouldEnable: boolean) => Promise<ChangeResult> {
  const { authenticateUser, saveSetting } = useLock();
  const updateAccount = useUpdateAccount();

  return async (shouldEnable) => {
    const result = await authenticateUser(shouldEnable ? 'enable' : 'disable');
    if (result !== 'authenticated') return result === 'cancelled' ? 'cancelled' : 'failed';
    try {
      await saveSetting(shouldEnable);
    } catch {
      return 'failed';
    }
    // The account's copy only decides whether another device offers the lock.
    updateAccount({ biometricLock: shouldEnable }).catch(noop);
    return 'changed';
  };
}
