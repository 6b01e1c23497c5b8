import noop from 'lodash/noop';
import { useEffect } from 'react';

import { useGetAccountQuery } from '@/api';
import { useUpdateAccount } from '@/features/auth';
import { useLanguage } from '@/i18n';
import { useIsOnline } from '@/offline';

/** Saves the app's language in the account. A failure is retried on reconnection and at launch. */
export function useSyncAccountLanguage(): void {
  const language = useLanguage();
  const isOnline = useIsOnline();
  const accountLanguage = useGetAccountQuery().data?.language;
  const updateAccount = useUpdateAccount();

  useEffect(() => {
    if (isOnline && accountLanguage && accountLanguage !== language) {
      updateAccount({ language }).catch(noop);
    }
  }, [isOnline, accountLanguage, language, updateAccount]);
}
