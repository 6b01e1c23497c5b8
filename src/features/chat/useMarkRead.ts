import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import {
  api,
  isTransientError,
  toApiError,
  type ChatMessageResponse,
  type ChatResponse,
} from '@/api';
import { useIsOnline } from '@/offline';
import { useAppDispatch, useSession } from '@/store';
import { useIsAppVisible } from '@/ui';

import { cacheReadMark } from './chatCache';

const RETRY_DELAY_MS = 5_000;

/** Marks `messages`, given newest first, as read while the screen is visible. */
export function useMarkRead(
  { id: threadId, readSequenceNumber }: ChatResponse,
  messages: ChatMessageResponse[],
): void {
  const dispatch = useAppDispatch();
  const { userId } = useSession();
  const isFocused = useIsFocused();
  const isVisible = useIsAppVisible() && isFocused;
  const isOnline = useIsOnline();
  const sequenceNumber = messages[0]?.sequenceNumber ?? 0;
  const hasUnread = messages.some(
    (message) => message.sequenceNumber > readSequenceNumber && message.senderId !== userId,
  );
  const shouldMark = isVisible && isOnline && hasUnread;

  useEffect(() => {
    if (!shouldMark) return undefined;

    async function sendReadMark(): Promise<void> {
      const { error } = await dispatch(
        api.endpoints.markChatRead.initiate(
          { threadId, markChatReadRequest: { sequenceNumber } },
          { track: false },
        ),
      );
      if (!error) dispatch(cacheReadMark({ threadId, userId, sequenceNumber }));
      else if (!isTransientError(toApiError(error))) clearInterval(retryTimer);
    }

    const retryTimer = setInterval(sendReadMark, RETRY_DELAY_MS);
    void sendReadMark();
    return () => clearInterval(retryTimer);
  }, [dispatch, sequenceNumber, shouldMark, threadId, userId]);
}
