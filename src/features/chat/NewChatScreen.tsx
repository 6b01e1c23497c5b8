import { Redirect } from 'expo-router';
import { useCallback, useEffect, type ReactElement } from 'react';

import { toApiError, useOpenChatMutation } from '@/api';
import { getPassportHref } from '@/features/passport';

import { ThreadFallback } from './ThreadFallback';
import { useInboxRow } from './useInbox';

/** Opens the user's thread about `listingId`, and replaces itself with it. */
export function NewChatScreen({ listingId }: { listingId: string }): ReactElement {
  const cachedChat = useInboxRow({ listingId, role: 'buyer' });
  const [openChat, { data: chat = cachedChat, error }] = useOpenChatMutation();
  const isCached = cachedChat !== undefined;
  const requestChat = useCallback(
    () => void openChat({ openChatRequest: { listingId } }),
    [listingId, openChat],
  );

  useEffect(() => {
    if (!isCached) requestChat();
  }, [isCached, requestChat]);

  if (chat) return <Redirect href={`/chats/${chat.id}`} />;
  if (toApiError(error).code === 'passport_required')
    return <Redirect href={getPassportHref(listingId)} />;
  return <ThreadFallback error={error} onRetry={requestChat} />;
}
