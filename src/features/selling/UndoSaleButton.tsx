import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOnlineAction } from '@/offline';
import { Button, ConfirmSheet } from '@/ui';

import { useListingActions } from './useListingActions';

/** Reverts "Mark as sold". */
export function UndoSaleButton({ homeId }: { homeId: string }): ReactElement {
  const { t } = useTranslation('selling');
  const { undoSale } = useListingActions();
  const { isRunning, runAction } = useOnlineAction(t('offline'));
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmUndo(): Promise<void> {
    setIsConfirming(false);
    await runAction(() => undoSale(homeId));
  }

  return (
    <>
      <Button
        variant="text"
        label={t('undoSale.action')}
        loading={isRunning}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        visible={isConfirming}
        icon="arrow-undo"
        title={t('undoSale.title')}
        message={t('undoSale.message')}
        confirmLabel={t('undoSale.confirm')}
        onConfirm={confirmUndo}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
