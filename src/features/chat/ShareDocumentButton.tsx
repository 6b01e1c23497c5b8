import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';

import { useSendChatMessageMutation, type ChatResponse, type CreateShareRequest } from '@/api';
import { ShareDocumentSheet } from '@/features/documentSharing';
import { useAppDispatch } from '@/store';
import { IconButton } from '@/ui';

import { cacheMessage } from './chatCache';
import { useChatText } from './useChatText';

/** A share bypasses the outbox, because its key is sealed to the recipient's current public key. */
export function ShareDocumentButton({ chat }: { chat: ChatResponse }): ReactElement {
  const { t } = useTranslation('chat');
  const dispatch = useAppDispatch();
  const { getCounterpartName } = useChatText();
  const [sendChatMessage] = useSendChatMessageMutation();
  const [isOpen, setIsOpen] = useState(false);
  // By document id. A retry after a lost response repeats the message id.
  const pendingMessageIdsRef = useRef<Record<string, string>>({});

  async function sendShare(share: CreateShareRequest): Promise<void> {
    const id = (pendingMessageIdsRef.current[share.documentId] ??= generateUuid());
    const message = await sendChatMessage({
      threadId: chat.id,
      sendMessageRequest: { id, body: '', share },
    }).unwrap();
    delete pendingMessageIdsRef.current[share.documentId];
    dispatch(cacheMessage(message));
  }

  return (
    <>
      <IconButton
        icon="add"
        variant="tinted"
        label={t('composer.shareDocument')}
        onPress={() => setIsOpen(true)}
      />
      <ShareDocumentSheet
        isOpen={isOpen}
        counterpart={{
          name: getCounterpartName(chat),
          publicKey: chat.counterpart?.publicKey ?? null,
        }}
        onShare={sendShare}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
