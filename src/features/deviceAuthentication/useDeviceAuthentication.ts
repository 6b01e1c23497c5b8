import { useTranslation } from 'react-i18next';

import { useServices } from '@/platform';

type IrreversibleAction = 'deleteAccount' | 'resetVault';

/**
 * Returns a function that shows the system prompt, whether or not the lock is enabled. It resolves
 * to the error message to show, or to null if the action may proceed, as on a phone with no passcode.
 */
export function useDeviceAuthentication(): (action: IrreversibleAction) => Promise<string | null> {
  const { t } = useTranslation(['lock', 'common']);
  const { biometrics } = useServices();

  return async (action) => {
    const result = await biometrics.authenticate({
      message: t(`prompt.${action}`),
      cancelLabel: t('common:cancel'),
    });
    return result === 'authenticated' || result === 'unavailable' ? null : t('locked.failed');
  };
}
