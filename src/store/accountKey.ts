import { api, type ApiState } from '@/api';

/** The secure store's entry for the vault's account key. Installed apps depend on this name. */
export function getAccountKeyName(userId: string): string {
  return `vaultKey.${userId}`;
}

/** False also while the server's keys are unknown. */
export function selectHasRecoveryCode(state: { api: ApiState }): boolean {
  return Boolean(api.endpoints.getVaultKeys.select()(state).data?.wrappedKeys);
}
