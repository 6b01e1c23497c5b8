import { useCallback } from 'react';

import type { ChatMessageResponse } from '@/api';
import { useSocketEvent } from '@/features/realtime';
import { useOutboxDeliveries } from '@/offline';
import { useAppDispatch } from '@/store';

import { cacheMessage, cacheReadMark } from './chatCache';
import type { ReadMark } from './chatRules';

/** Keeps the cached inbox and threads current, whichever screen is open. */
export function ChatUpdates(): null {
  const dispatch = useAppDispatch();
  const handleMessage = useCallback(
    (message: ChatMessageResponse) => dispatch(cacheMessage(message)),
    [dispatch],
  );

  useOutboxDeliveries('/chats/', handleMessage);
  useSocketEvent('chatMessage', (payload) => handleMessage(payload as ChatMessageResponse));
  useSocketEvent('chatRead', (payload) => dispatch(cacheReadMark(payload as ReadMark)));
  return null;
}
