import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { VaultSignOutWarning } from '@/features/vault';
import { useRejectedEdits, useWaitingEditCount } from '@/offline';
import { useSession } from '@/store';
import { ConfirmSheet, Notice } from '@/ui';

interface SignOutSheetProps {
  visible: boolean;
  onCancel: () => void;
}

export function SignOutSheet({ visible, onCancel }: SignOutSheetProps): ReactElement {
  const { t } = useTranslation('auth');
  const { signOut } = useSession();
  const unsavedEditCount = useWaitingEditCount() + useRejectedEdits().rejectedEdits.length;
  const hasUnsavedEdits = unsavedEditCount > 0;
  const [status, setStatus] = useState<'idle' | 'pending' | 'failed'>('idle');

  function confirmSignOut(): void {
    setStatus('pending');
    signOut().catch(() => setStatus('failed'));
  }

  function cancelSignOut(): void {
    setStatus('idle');
    onCancel();
  }

  return (
    <ConfirmSheet
      visible={visible}
      icon="log-out-outline"
      title={t('signOut.title')}
      message={t('signOut.message')}
      confirmLabel={t(hasUnsavedEdits ? 'signOut.confirmDiscard' : 'signOut.confirm')}
      cancelLabel={t('signOut.cancel')}
      destructive={hasUnsavedEdits}
      loading={status === 'pending'}
      error={status === 'failed' ? t('signOut.failed') : null}
      onConfirm={confirmSignOut}
      onCancel={cancelSignOut}
    >
      {hasUnsavedEdits && (
        <Notice tone="warning" message={t('signOut.unsavedEdits', { count: unsavedEditCount })} />
      )}
      <VaultSignOutWarning />
    </ConfirmSheet>
  );
}
