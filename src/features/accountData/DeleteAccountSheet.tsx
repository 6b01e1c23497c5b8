import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/api';
import { useDeviceAuthentication } from '@/features/deviceAuthentication';
import { useSession } from '@/store';
import { ConfirmSheet, useShowToast } from '@/ui';

interface DeleteAccountSheetProps {
  visible: boolean;
  onCancel: () => void;
}

export function DeleteAccountSheet({ visible, onCancel }: DeleteAccountSheetProps): ReactElement {
  const { t } = useTranslation('account');
  const { deleteAccount } = useSession();
  const authenticateUser = useDeviceAuthentication();
  const getErrorMessage = useErrorMessage();
  const showToast = useShowToast();
  const [isDeleting, setIsDeleting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function confirmDeletion(): Promise<void> {
    setIsDeleting(true);
    const authenticationError = await authenticateUser('deleteAccount');
    setErrorMessage(authenticationError);
    if (authenticationError) {
      setIsDeleting(false);
      return;
    }
    try {
      await deleteAccount();
      showToast({ message: t('deletion.done') });
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
      setIsDeleting(false);
    }
  }

  function cancelDeletion(): void {
    setErrorMessage(null);
    onCancel();
  }

  return (
    <ConfirmSheet
      destructive
      visible={visible}
      icon="trash-outline"
      title={t('deletion.confirmation.title')}
      message={t('deletion.confirmation.message')}
      confirmLabel={t('deletion.confirmation.confirm')}
      cancelLabel={t('deletion.confirmation.cancel')}
      loading={isDeleting}
      error={errorMessage}
      onConfirm={confirmDeletion}
      onCancel={cancelDeletion}
    />
  );
}
