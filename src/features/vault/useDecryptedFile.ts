import { useEffect, useEffectEvent, useState } from 'react';

import { toApiError, type ApiError } from '@/api';
import { useIsOnline, type OfflineThunk } from '@/offline';
import type { FileContent } from '@/platform';
import { useAppDispatch } from '@/store';

import { useVaultState } from './useVaultState';

/** `file` and `error` are both undefined while the file loads. */
export interface DecryptedFile {
  file: FileContent | undefined;
  error: ApiError | undefined;
  retry(): void;
}

interface LoadResult {
  sourceId: string;
  vaultStatus: string;
  file?: FileContent;
  error?: ApiError;
}

/** Holds the plaintext in component state only, so it is released when the screen closes. */
export function useDecryptedFile<Source extends { id: string; contentUrl: string | null }>(
  source: Source | undefined,
  loadFile: (source: Source) => OfflineThunk<FileContent>,
): DecryptedFile {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const vault = useVaultState();
  const [attemptCount, setAttemptCount] = useState(0);
  const [lastResult, setLastResult] = useState<LoadResult>();
  const result = lastResult?.sourceId === source?.id ? lastResult : undefined;

  const loadResult = useEffectEvent(async (): Promise<LoadResult | undefined> => {
    if (!source || result?.file || vault.status === 'loading') return result;
    const inputs = { sourceId: source.id, vaultStatus: vault.status };
    if (vault.status === 'error') return { ...inputs, error: toApiError(vault.error) };
    try {
      return { ...inputs, file: await dispatch(loadFile(source)) };
    } catch (error) {
      return { ...inputs, error: toApiError(error) };
    }
  });

  useEffect(() => {
    let isCancelled = false;
    void loadResult().then((newResult) => {
      if (!isCancelled) setLastResult(newResult);
    });
    return () => {
      isCancelled = true;
    };
  }, [source?.id, source?.contentUrl, vault.status, isOnline, attemptCount]);

  function retry(): void {
    vault.retry();
    setLastResult(undefined);
    setAttemptCount(attemptCount + 1);
  }

  const isErrorStale = result?.vaultStatus !== vault.status;
  return { file: result?.file, error: isErrorStale ? undefined : result?.error, retry };
}
