import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { ConfirmSheet } from './ConfirmSheet';
import { runWithoutNestedModals } from './nestedModals';
import { useShowToast } from './Toast';

interface DeleteButtonProps extends PropsWithChildren {
  /** The button's label, the confirmation's text, and the toast of each outcome. */
  texts: Record<'action' | 'title' | 'message' | 'done' | 'failed', string>;
  /** Closes the record's screens, which would otherwise render their not-found state. */
  onBeforeDelete: () => void;
  onDelete: () => Promise<void>;
}

/** Deletes a record after a confirmation, which shows `children` under its message. */
export function DeleteButton({
  texts,
  onBeforeDelete,
  onDelete,
  children,
}: DeleteButtonProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmDeletion(): Promise<void> {
    setIsConfirming(false);
    onBeforeDelete();
    try {
      await runWithoutNestedModals(onDelete);
      showToast({ message: texts.done });
    } catch {
      showToast({ message: texts.failed, tone: 'danger' });
    }
  }

  return (
    <>
      <Button
        variant="dangerText"
        icon="trash-outline"
        label={texts.action}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        destructive
        visible={isConfirming}
        icon="trash-outline"
        title={texts.title}
        message={texts.message}
        confirmLabel={t('delete')}
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      >
        {children}
      </ConfirmSheet>
    </>
  );
}
