import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/api';
import { useIsOnline } from '@/offline';
import { useShowToast } from '@/ui';

interface OnlineAction {
  isRunning: boolean;
  /** Shows a toast if there is no connection or `action` rejects. */
  runAction: (action: () => Promise<unknown>) => Promise<void>;
}

export function useOnlineAction(): OnlineAction {
  const { t } = useTranslation('selling');
  const isOnline = useIsOnline();
  const showToast = useShowToast();
  const getErrorMessage = useErrorMessage();
  const [isRunning, setIsRunning] = useState(false);

  async function runAction(action: () => Promise<unknown>): Promise<void> {
    if (!isOnline) {
      showToast({ tone: 'warning', message: t('offline') });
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
