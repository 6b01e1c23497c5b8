import { useState } from 'react';

import { useErrorMessage } from '@/api';
import { useShowToast } from '@/ui';

import { useIsOnline } from './hooks';

interface OnlineAction {
  isRunning: boolean;
  /** Shows a toast if there is no connection or `action` rejects. */
  runAction: (action: () => Promise<unknown>) => Promise<void>;
}

/** For an action that bypasses the edit queue. */
export function useOnlineAction(offlineMessage: string): OnlineAction {
  const isOnline = useIsOnline();
  const showToast = useShowToast();
  const getErrorMessage = useErrorMessage();
  const [isRunning, setIsRunning] = useState(false);

  async function runAction(action: () => Promise<unknown>): Promise<void> {
    if (!isOnline) {
      showToast({ tone: 'warning', message: offlineMessage });
      return;
    }
    setIsRunning(true);
    try {
      await action();
    } catch (error) {
      showToast({ tone: 'danger', message: getErrorMessage(error) });
    }
    setIsRunning(false);
  }

  return { isRunning, runAction };
}
