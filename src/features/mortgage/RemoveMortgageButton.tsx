import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getHomeHref, useHomeActions } from '@/features/homes';
import { Button, ConfirmSheet, useGoBack, useShowToast } from '@/ui';

import { useSaveEdit } from './useSaveEdit';

export function RemoveMortgageButton({ homeId }: { homeId: string }): ReactElement {
  const { t } = useTranslation(['mortgage', 'common']);
  const { removeMortgage } = useHomeActions();
  const saveEdit = useSaveEdit();
  const showToast = useShowToast();
  const goBack = useGoBack(getHomeHref(homeId, 'finances'));
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmRemoval(): Promise<void> {
    setIsConfirming(false);
    // Navigation comes first, or the route would render the empty form.
    goBack();
    await saveEdit(removeMortgage(homeId), () => showToast({ message: t('remove.done') }));
  }

  return (
    <>
      <Button
        variant="dangerText"
        icon="trash-outline"
        label={t('remove.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        destructive
        visible={isConfirming}
        icon="trash-outline"
        title={t('remove.title')}
        message={t('remove.message')}
        confirmLabel={t('common:delete')}
        onConfirm={confirmRemoval}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
