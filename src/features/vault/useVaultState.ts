import { useGetVaultKeysQuery, type VaultKeysResponse } from '@/api';

import { useReadDevicePublicKeyQuery, useRegisterDeviceKeyQuery } from './keyQueries';

type KeyStatus = 'locked' | 'needsRecoveryCode' | 'ready';
type VaultStatus = KeyStatus | 'loading' | 'error';

interface VaultState {
  status: VaultStatus;
  publicKey: string | null | undefined;
  hasRecoveryCode: boolean;
  /** The cause of the status `error`. */
  error: unknown;
  retry(): void;
}

const QUERY_OPTIONS = { refetchOnMountOrArgChange: false };

function getKeyStatus(
  serverKeys: VaultKeysResponse | undefined,
  devicePublicKey: string | null | undefined,
): KeyStatus | undefined {
  if (!serverKeys?.publicKey || devicePublicKey === undefined) return undefined;
  if (devicePublicKey !== serverKeys.publicKey) return 'locked';
  return serverKeys.wrappedKeys ? 'ready' : 'needsRecoveryCode';
}

/** Compares this phone's key with the server's, and registers one if the account has none. */
export function useVaultState(): VaultState {
  const serverQuery = useGetVaultKeysQuery(undefined, QUERY_OPTIONS);
  const publicKey = serverQuery.data?.publicKey;
  const deviceQuery = useReadDevicePublicKeyQuery(publicKey ?? null, {
    ...QUERY_OPTIONS,
    skip: !publicKey,
  });
  const registration = useRegisterDeviceKeyQuery(undefined, { skip: publicKey !== null });
  const failedQuery = [serverQuery, deviceQuery, registration].find(({ isError }) => isError);

  return {
    status:
      getKeyStatus(serverQuery.data, deviceQuery.currentData) ??
      (failedQuery ? 'error' : 'loading'),
    publicKey,
    hasRecoveryCode: Boolean(serverQuery.data?.wrappedKeys),
    error: failedQuery?.error,
    retry: () => void failedQuery?.refetch(),
  };
}

export function useVaultStatus(): VaultStatus {
  return useVaultState().status;
}

/** Mount once. Refreshes the persisted server keys, and registers a key at the first sign-in. */
export function useSyncVaultKeys(): void {
  useGetVaultKeysQuery();
  useVaultState();
}
