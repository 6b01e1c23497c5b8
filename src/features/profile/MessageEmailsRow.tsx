import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/api';
import { useUpdateAccount } from '@/features/auth';
import { SwitchRow, useShowToast } from '@/ui';

export function MessageEmailsRow({ isEnabled }: { isEnabled: boolean }): ReactElement {
  const { t } = useTranslation('profile');
  const updateAccount = useUpdateAccount();
  const getErrorMessage = useErrorMessage();
  const showToast = useShowToast();
  const [pendingValue, setPendingValue] = useState<boolean | null>(null);

  function savePreference(unreadMessageEmails: boolean): void {
    if (pendingValue !== null) return;
    setPendingValue(unreadMessageEmails);
    updateAccount({ unreadMessageEmails })
      .catch((error: unknown) => showToast({ tone: 'danger', message: getErrorMessage(error) }))
      .finally(() => setPendingValue(null));
  }

  return (
    <SwitchRow
      icon="mail-unread-outline"
      label={t('messageEmails.label')}
      detail={t('messageEmails.detail')}
      value={pendingValue ?? isEnabled}
      onValueChange={savePreference}
    />
  );
}
