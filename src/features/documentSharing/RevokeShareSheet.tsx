import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api, useErrorMessage, useRevokeDocumentShareMutation, type ShareResponse } from '@/api';
import { useAppDispatch } from '@/store';
import { ConfirmSheet } from '@/ui';

interface RevokeShareSheetProps {
  share: ShareResponse;
  isOpen: boolean;
  onClose: () => void;
}

export function RevokeShareSheet({ share, isOpen, onClose }: RevokeShareSheetProps): ReactElement {
  const { t } = useTranslation('documentSharing');
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const [revokeDocumentShare, { isLoading, error, reset }] = useRevokeDocumentShareMutation();

  async function revokeShare(): Promise<void> {
    const result = await revokeDocumentShare({ shareId: share.id });
    if (result.error) return;
    // The server's invalidation does not arrive while the socket is reconnecting.
    dispatch(api.util.invalidateTags(['chats']));
    onClose();
  }

  return (
    <ConfirmSheet
      destructive
      visible={isOpen}
      icon="eye-off-outline"
      title={t('revoke.title')}
      message={t('revoke.message', { title: share.title })}
      confirmLabel={t('revoke.confirm')}
      loading={isLoading}
      error={error ? getErrorMessage(error) : null}
      onConfirm={() => void revokeShare()}
      onCancel={() => {
        reset();
        onClose();
      }}
    />
  );
}
