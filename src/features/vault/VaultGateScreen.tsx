import { useEffect, type ReactElement } from 'react';

import { useGoBack } from '@/ui';

import { useVaultStatus } from './useVaultState';
import { VaultSetup } from './VaultSetup';

/** The screen that `useVaultGate` opens. It closes once the vault is ready. */
export function VaultGateScreen(): ReactElement {
  const goBack = useGoBack('/profile');
  const isReady = useVaultStatus() === 'ready';

  useEffect(() => {
    if (isReady) goBack();
  }, [isReady, goBack]);

  return <VaultSetup />;
}
