import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import {
  api,
  isTransientError,
  toApiError,
  type ChatMessageResponse,
  type ChatResponse,
} from '@/api';
import { useIsOnline } from '@/offline';
import { useAppDispatch, useSession } from '@/store';
import { useIsConcealed } from '@/ui';

import { cacheReadMark } from './chatCache';

const RETRY_DELAY_MS = 5_000;

/** Reports whether the screen is focused, the app is in the foreground and no lock covers it. */
function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isConcealed = useIsConcealed();
  const [appState, setAppState] = useState(AppState.currentState);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', setAppState);
    return () => subscription.remove();
  }, []);

  return isFocused && !isConcealed && appState === 'active';
}

/** Marks `messages`, given newest first, as read while the screen is visible. */
export function useMarkRead(
  { id: threadId, readSequenceNumber }: ChatResponse,
  messages: ChatMessageResponse[],
): void {
  const dispatch = useAppDispatch();
  const { userId } = useSession();
  const isVisible = useIsScreenVisible();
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
