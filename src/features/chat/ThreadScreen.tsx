import { router } from 'expo-router';
import truncate from 'lodash/truncate';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';

import { useGetChatQuery, type ChatResponse } from '@/api';
import { getListingHref } from '@/features/listings';
import { useOfferNotifications } from '@/features/notificationPermission';
import type { ChatIntent } from '@/features/passport';
import { StageBar } from '@/features/sale';
import { useVisits, VisitSheet } from '@/features/visits';
import { useOutbox } from '@/offline';
import { Page, Touchable } from '@/ui';

import { Composer } from './Composer';
import { ComposerMenu } from './ComposerMenu';
import { ListingThumbnail } from './ListingThumbnail';
import { VerifiedMark } from './marks';
import { MessageHistory } from './MessageHistory';
import { ReadOnlyBar } from './ReadOnlyBar';
import { ThreadFallback } from './ThreadFallback';
import { ThreadMenu } from './ThreadMenu';
import type { MessageInput } from './timeline';
import { useChatText } from './useChatText';
import { useInboxRow } from './useInbox';

const EXCERPT_LENGTH = 60;

interface ThreadScreenProps {
  threadId: string;
  intent?: ChatIntent;
}

function Thread({ chat, intent }: { chat: ChatResponse; intent?: ChatIntent }): ReactElement {
  const { t } = useTranslation('chat');
  const { getCounterpartName, describeListing } = useChatText();
  const outbox = useOutbox<MessageInput>(`/chats/${chat.id}/messages`, ({ body }) =>
    t('unsent.name', { excerpt: truncate(body, { length: EXCERPT_LENGTH }) }),
  );
  const offerNotifications = useOfferNotifications();
  const { listing, readOnlyReason } = chat;
  const { hasConfirmedVisit } = useVisits(chat.id, { refetchOnMount: true });
  const [isVisitSheetOpen, setIsVisitSheetOpen] = useState(intent === 'visit' && !readOnlyReason);

  return (
    <Page
      title={getCounterpartName(chat)}
      titleBadge={chat.counterpart?.isVerified && <VerifiedMark size={18} />}
      titleLineCount={1}
      subtitle={describeListing(chat)}
      parentHref="/chats"
      scroll={false}
      padded={false}
      pinned={<StageBar chat={chat} hasVisit={hasConfirmedVisit} />}
      trailing={
        <>
          {listing && 'priceEur' in listing && (
            <Touchable
              aria-label={t('thread.viewListing')}
              onPress={() => router.navigate(getListingHref(listing.id))}
            >
              <ListingThumbnail listing={listing} />
            </Touchable>
          )}
          <ThreadMenu chat={chat} />
        </>
      }
      footer={
        <Composer
          leading={<ComposerMenu chat={chat} />}
          replacement={readOnlyReason && <ReadOnlyBar chat={chat} reason={readOnlyReason} />}
          onSend={(body) => outbox.enqueue({ id: generateUuid(), body }).then(offerNotifications)}
        />
      }
    >
      <MessageHistory chat={chat} outbox={outbox} />
      <VisitSheet
        chat={chat}
        visible={isVisitSheetOpen}
        onClose={() => setIsVisitSheetOpen(false)}
      />
    </Page>
  );
}

export function ThreadScreen({ threadId, intent }: ThreadScreenProps): ReactElement {
  const inboxRow = useInboxRow({ id: threadId });
  const { data: chat = inboxRow, error, isFetching, refetch } = useGetChatQuery({ threadId });
  if (!chat) return <ThreadFallback error={error} retrying={isFetching} onRetry={refetch} />;
  return <Thread chat={chat} intent={intent} />;
}
