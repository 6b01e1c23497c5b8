import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRejectedEdits, useWaitingEditCount } from '@/offline';
import { useSession } from '@/store';
import { ConfirmSheet, Notice, Row } from '@/ui';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation('profile');
  const { signOut } = useSession();
  const unsavedEditCount = useWaitingEditCount() + useRejectedEdits().rejectedEdits.length;
  const hasUnsavedEdits = unsavedEditCount > 0;
  const [status, setStatus] = useState<'closed' | 'open' | 'pending' | 'failed'>('closed');

  function confirmSignOut(): void {
    setStatus('pending');
    signOut().catch(() => setStatus('failed'));
  }

  return (
    <>
      <Row
        destructive
        icon="log-out-outline"
        label={t('signOut.label')}
        onPress={() => setStatus('open')}
      />
      <ConfirmSheet
        visible={status !== 'closed'}
        icon="log-out-outline"
        title={t('signOut.title')}
        message={t('signOut.message')}
        confirmLabel={t(hasUnsavedEdits ? 'signOut.confirmDiscard' : 'signOut.confirm')}
        cancelLabel={t('signOut.cancel')}
        destructive={hasUnsavedEdits}
        loading={status === 'pending'}
        error={status === 'failed' ? t('signOut.failed') : null}
        onConfirm={confirmSignOut}
        onCancel={() => setStatus('closed')}
      >
        {hasUnsavedEdits && (
          <Notice tone="warning" message={t('signOut.unsavedEdits', { count: unsavedEditCount })} />
        )}
      </ConfirmSheet>
    </>
  );
}
