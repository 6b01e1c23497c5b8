import { router, type Href } from 'expo-router';

import { useVaultGate } from '@/features/vault';

/** Returns a callback that opens `href` once the vault is set up and unlocked. */
export function useOpenVaultRoute(): (href: Href) => void {
  const requireVault = useVaultGate();
  return (href) => requireVault(() => router.navigate(href));
}
