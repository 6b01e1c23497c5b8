import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';

import {
  getThreadTag,
  INBOX_TAG,
  pagedApi,
  selectUserId,
  type ApiState,
  type ChatEvent,
  type ChatResponse,
  type ChatMessageResponse,
  type SessionState,
} from '@/api';

import { applyMessage, applyReadMark, type ReadMark } from './chatRules';
import { getEventSubject } from './events';

type CacheThunk = ThunkAction<
  void,
  { api: ApiState; session: SessionState },
  unknown,
  UnknownAction
>;

const { endpoints, util } = pagedApi;

const LISTING_STATUS_EVENTS: ChatEvent[] = [
  'offer_accepted',
  'offer_closed',
  'sale_cancelled',
  'sale_completed',
];

/** Applies `transform` to the cached thread and to its row in the inbox. */
export function updateChat(
  threadId: string,
  transform: (chat: ChatResponse) => ChatResponse,
): CacheThunk {
  return (dispatch, getState) => {
    let isListed = false;
    dispatch(
      util.updateQueryData(
        'getChat',
        { threadId },
        (chat) => void Object.assign(chat, transform(chat)),
      ),
    );
    dispatch(
      util.updateQueryData('getChatFeed', undefined, ({ pages }) => {
        const chat = pages.flatMap(({ items }) => items).find(({ id }) => id === threadId);
        if (!chat) return;
        isListed = true;
        const updatedChat = transform(chat);
        for (const page of pages) page.unreadCount += updatedChat.unreadCount - chat.unreadCount;
        Object.assign(chat, updatedChat);
      }),
    );

    // A response in flight may predate the change, and would overwrite it.
    if (!isListed || endpoints.getChatFeed.select()(getState()).isLoading) {
      dispatch(util.invalidateTags([INBOX_TAG]));
    }
    if (endpoints.getChat.select({ threadId })(getState()).isLoading) {
      dispatch(util.invalidateTags([getThreadTag(threadId)]));
    }
  };
}

type CacheTags = Parameters<typeof util.invalidateTags>[0];

/** Returns the tags of the queries that `event` in the thread `threadId` makes stale. */
function getStaleTags(event: ChatEvent, threadId: string): CacheTags {
  if (getEventSubject(event) === 'visit') return ['visits'];
  if (!LISTING_STATUS_EVENTS.includes(event)) return ['sales'];
  const tags: CacheTags = ['sales', 'listings', 'market', getThreadTag(threadId), INBOX_TAG];
  return event === 'sale_completed' ? [...tags, { type: 'collection', id: '/homes' }] : tags;
}

/** Caches a sent or received message, and refetches its thread if earlier ones are missing. */
export function cacheMessage(message: ChatMessageResponse): CacheThunk {
  return (dispatch, getState) => {
    const { threadId, sequenceNumber } = message;
    const userId = selectUserId(getState());
    const { data, isLoading } = endpoints.getMessageFeed.select(threadId)(getState());
    const nextSequenceNumber = (data?.pages[0]?.items[0]?.sequenceNumber ?? 0) + 1;

    if (sequenceNumber >= nextSequenceNumber) {
      dispatch(
        util.updateQueryData('getMessageFeed', threadId, ({ pages }) => {
          pages[0]?.items.unshift(message);
        }),
      );
    }
    dispatch(updateChat(threadId, (chat) => applyMessage(chat, message, userId)));
    if (message.event) dispatch(util.invalidateTags(getStaleTags(message.event, threadId)));
    if (isLoading || sequenceNumber > nextSequenceNumber) {
      dispatch(util.invalidateTags([getThreadTag(threadId)]));
    }
  };
}

export function cacheReadMark(mark: ReadMark): CacheThunk {
  return (dispatch, getState) => {
    const userId = selectUserId(getState());
    dispatch(updateChat(mark.threadId, (chat) => applyReadMark(chat, mark, userId)));
  };
}
