import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmSheet, Notice } from '@/ui';

interface DiscardButtonProps {
  /** The number of later edits that are discarded too. */
  dependentCount: number;
  onDiscard: () => void;
}

export function DiscardButton({ dependentCount, onDiscard }: DiscardButtonProps): ReactElement {
  const { t } = useTranslation('offline');
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDiscard(): void {
    setIsConfirming(false);
    onDiscard();
  }

  return (
    <>
      <Button
        className="flex-1"
        size="medium"
        variant="secondary"
        label={t('discard.label')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        destructive
        icon="trash-outline"
        visible={isConfirming}
        title={t('discard.title')}
        message={t('discard.message')}
        confirmLabel={t('discard.confirm')}
        onConfirm={confirmDiscard}
        onCancel={() => setIsConfirming(false)}
      >
        {dependentCount > 0 && (
          <Notice tone="warning" message={t('discard.dependents', { count: dependentCount })} />
        )}
      </ConfirmSheet>
    </>
  );
}
