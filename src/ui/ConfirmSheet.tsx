import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import type { IconName } from './Icon';
import { Notice } from './Notice';
import { Text } from './Text';

interface ConfirmSheetProps extends PropsWithChildren {
  visible: boolean;
  title: string;
  message: string;
  icon?: IconName;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** The confirmed action is in progress and can no longer be cancelled. */
  loading?: boolean;
  error?: string | null;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  destructive = false,
  loading = false,
  error,
  onConfirm,
  onCancel,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet
      {...sheetProps}
      tone={destructive ? 'danger' : 'accent'}
      onClose={() => {
        if (!loading) onCancel();
      }}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={destructive ? 'danger' : 'primary'}
            loading={loading}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel ?? t('cancel')}
            variant="secondary"
            disabled={loading}
            onPress={onCancel}
          />
        </>
      }
    >
      <Text variant="callout" color="secondary">
        {message}
      </Text>
      {children}
      {error ? <Notice tone="danger" message={error} /> : null}
    </BottomSheet>
  );
}
