import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  api,
  getThreadTag,
  INBOX_TAG,
  upsertItem,
  useErrorMessage,
  type VisitResponse,
} from '@/api';
import { useIsOnline } from '@/offline';
import { useAppDispatch } from '@/store';

interface VisitRequest {
  isPending: boolean;
  errorMessage: string | null;
  clearError: () => void;
  /** Runs `mutate` and caches its visit. Resolves to false, with `errorMessage` set, on failure. */
  sendRequest: (mutate: () => { unwrap(): Promise<VisitResponse> }) => Promise<boolean>;
}

/** A change to a visit is never queued, because its time may be taken by the time it is sent. */
export function useVisitRequest(threadId: string): VisitRequest {
  const { t } = useTranslation('visits');
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function cacheVisit(visit: VisitResponse): void {
    dispatch(
      api.util.updateQueryData('listVisits', { threadId }, ({ items }) => upsertItem(items, visit)),
    );
    // The response lacks the event message, which a disconnected socket would not deliver.
    dispatch(api.util.invalidateTags([getThreadTag(threadId), INBOX_TAG]));
  }

  return {
    isPending,
    errorMessage,
    clearError: () => setErrorMessage(null),
    async sendRequest(mutate) {
      setErrorMessage(isOnline ? null : t('offline'));
      if (!isOnline) return false;
      setIsPending(true);
      try {
        cacheVisit(await mutate().unwrap());
        return true;
      } catch (error) {
        setErrorMessage(getErrorMessage(error));
        return false;
      } finally {
        setIsPending(false);
      }
    },
  };
}
