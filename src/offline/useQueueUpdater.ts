import { useCallback } from 'react';

import { useErrorMessage } from '@/api';
import { useShowToast } from '@/ui';

import type { Queue } from './edits';
import { useOfflineDispatch } from './state';
import { updateQueue } from './updateQueue';

/** Returns a function that changes the queue and reports a failed write in a toast. */
export function useQueueUpdater(): (transform: (queue: Queue) => Queue) => void {
  const dispatch = useOfflineDispatch();
  const getErrorMessage = useErrorMessage();
  const showToast = useShowToast();
  return useCallback(
    (transform) => {
      dispatch(updateQueue(transform)).catch((error: unknown) =>
        showToast({ tone: 'danger', message: getErrorMessage(error) }),
      );
    },
    [dispatch, getErrorMessage, showToast],
  );
}
