import { Redirect } from 'expo-router';
import { useCallback, useEffect, type ReactElement } from 'react';

import { toApiError, useOpenChatMutation } from '@/api';
import { getPassportHref, type ChatIntent } from '@/features/passport';

import { ThreadFallback } from './ThreadFallback';
import { useInboxRow } from './useInbox';

interface NewChatScreenProps {
  listingId: string;
  intent?: ChatIntent;
}

/** Opens the user's thread about `listingId`, and replaces itself with it. */
export function NewChatScreen({ listingId, intent }: NewChatScreenProps): ReactElement {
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

  if (chat) return <Redirect href={`/chats/${chat.id}${intent ? `?intent=${intent}` : ''}`} />;
  if (toApiError(error).code === 'passport_required')
    return <Redirect href={getPassportHref(listingId, intent)} />;
  return <ThreadFallback error={error} onRetry={requestChat} />;
}
