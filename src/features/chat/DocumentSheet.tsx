import { useRef, type ReactElement } from 'react';
import { v4 as generateUuid } from 'uuid';

import { useSendChatMessageMutation, type ChatResponse, type CreateShareRequest } from '@/api';
import { ShareDocumentSheet } from '@/features/documentSharing';
import { useAppDispatch } from '@/store';

import { cacheMessage } from './chatCache';
import { useChatText } from './useChatText';

interface DocumentSheetProps {
  chat: ChatResponse;
  visible: boolean;
  onClose: () => void;
}

/** A share bypasses the outbox, because its key is sealed to the recipient's current public key. */
export function DocumentSheet({ chat, visible, onClose }: DocumentSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const { getCounterpartName } = useChatText();
  const [sendChatMessage] = useSendChatMessageMutation();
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
    <ShareDocumentSheet
      isOpen={visible}
      counterpart={{
        name: getCounterpartName(chat),
        publicKey: chat.counterpart?.publicKey ?? null,
      }}
      onShare={sendShare}
      onClose={onClose}
    />
  );
}
