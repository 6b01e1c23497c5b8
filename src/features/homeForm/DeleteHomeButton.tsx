import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useHomeActions, type Home } from '@/features/homes';
import { Button, ConfirmSheet, useShowToast } from '@/ui';

interface DeleteHomeButtonProps {
  home: Home;
  onBeforeLeave: () => void;
}

export function DeleteHomeButton({ home, onBeforeLeave }: DeleteHomeButtonProps): ReactElement {
  const { t } = useTranslation(['homeForm', 'common']);
  const { deleteHome } = useHomeActions();
  const showToast = useShowToast();
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmDeletion(): Promise<void> {
    setIsConfirming(false);
    // Navigation comes first, or the home's open screens would render their not-found state.
    onBeforeLeave();
    router.dismissTo('/');
    try {
      await deleteHome(home.id);
      showToast({ message: t('delete.done') });
    } catch {
      showToast({ message: t('delete.failed'), tone: 'danger' });
    }
  }

  return (
    <>
      <Button
        variant="dangerText"
        icon="trash-outline"
        label={t('delete.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        destructive
        visible={isConfirming}
        icon="trash-outline"
        title={t('delete.title')}
        message={t('delete.message', { address: home.address })}
        confirmLabel={t('common:delete')}
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
