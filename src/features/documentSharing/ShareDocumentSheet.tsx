import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api, useErrorMessage, type CreateShareRequest } from '@/api';
import { useSealDocumentKey, type VaultDocument } from '@/features/vault';
import { useAppDispatch } from '@/store';
import { BottomSheet, Button, EmptyView, Notice } from '@/ui';

import { DocumentPicker } from './DocumentPicker';
import { OwnKeyFingerprint } from './KeyFingerprint';
import { ShareSummary } from './ShareSummary';

interface ShareDocumentSheetProps {
  isOpen: boolean;
  counterpart: { name: string; publicKey: string | null };
  /** Sends the share. The sheet closes when it resolves, and shows the error when it rejects. */
  onShare: (share: CreateShareRequest) => Promise<void>;
  onClose: () => void;
}

export function ShareDocumentSheet({
  isOpen,
  counterpart: { name, publicKey },
  onShare,
  onClose,
}: ShareDocumentSheetProps): ReactElement {
  const { t } = useTranslation('documentSharing');
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const getErrorMessage = useErrorMessage();
  const sealDocumentKey = useSealDocumentKey();
  const [selection, setSelection] = useState<{ document: VaultDocument; error?: string }>();
  const [isSending, setIsSending] = useState(false);
  const [wasOpen, setWasOpen] = useState(isOpen);

  // Clearing the selection on close would change the content during the exit animation.
  if (isOpen !== wasOpen) {
    setWasOpen(isOpen);
    if (isOpen) setSelection(undefined);
  }

  // Refetches `publicKey`, which changes when the counterpart creates or resets their vault.
  useEffect(() => {
    if (isOpen) dispatch(api.util.invalidateTags(['chats']));
  }, [dispatch, isOpen, selection?.error]);

  async function shareDocument(document: VaultDocument, recipientPublicKey: string): Promise<void> {
    setSelection({ document });
    setIsSending(true);
    try {
      const sealedKey = await sealDocumentKey(document, recipientPublicKey);
      await onShare({ documentId: document.id, sealedKey, recipientPublicKey });
      onClose();
    } catch (error) {
      setSelection({ document, error: getErrorMessage(error) });
    }
    setIsSending(false);
  }

  function renderContent(): ReactElement {
    if (!publicKey) {
      return (
        <EmptyView
          icon="key-outline"
          tone="warning"
          title={t('noKey.title')}
          message={t('noKey.message')}
        />
      );
    }
    if (selection)
      return <ShareSummary document={selection.document} name={name} publicKey={publicKey} />;
    return (
      <>
        <DocumentPicker onSelect={(document) => setSelection({ document })} />
        <OwnKeyFingerprint />
      </>
    );
  }

  return (
    <BottomSheet
      // A modal would cover the screens that unlock the vault or add a document.
      visible={isOpen && isFocused}
      title={t('sheet.title')}
      subtitle={t('sheet.recipient', { name })}
      onClose={() => {
        if (!isSending) onClose();
      }}
      footer={
        selection && publicKey ? (
          <>
            {selection.error ? <Notice tone="danger" message={selection.error} /> : null}
            <Button
              label={t('sheet.submit')}
              icon="lock-closed"
              loading={isSending}
              onPress={() => void shareDocument(selection.document, publicKey)}
            />
            <Button
              label={t('sheet.chooseAnother')}
              variant="secondary"
              disabled={isSending}
              onPress={() => setSelection(undefined)}
            />
          </>
        ) : null
      }
    >
      {renderContent()}
    </BottomSheet>
  );
}
