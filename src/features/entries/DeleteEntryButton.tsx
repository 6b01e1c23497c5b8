import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmSheet, useShowToast } from '@/ui';

import { useEntryActions, type Entry } from './collection';

interface DeleteEntryButtonProps {
  homeId: string;
  entry: Entry;
  onCloseForm: () => void;
}

export function DeleteEntryButton({
  homeId,
  entry,
  onCloseForm,
}: DeleteEntryButtonProps): ReactElement {
  const { t } = useTranslation(['statement', 'common']);
  const { remove } = useEntryActions(homeId);
  const showToast = useShowToast();
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmDeletion(): Promise<void> {
    setIsConfirming(false);
    // Navigation comes first, or the route would render its not-found state.
    onCloseForm();
    try {
      await remove(entry.id);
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
        message={t(entry.recurrence ? 'delete.recurringMessage' : 'delete.message')}
        confirmLabel={t('common:delete')}
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
