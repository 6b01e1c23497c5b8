import isMatch from 'lodash/isMatch';
import orderBy from 'lodash/orderBy';
import uniqBy from 'lodash/uniqBy';
import { useMemo } from 'react';

import { getPagedStatus, pagedApi, type ChatResponse, type PagedQueryStatus } from '@/api';

interface Inbox extends PagedQueryStatus {
  /** Latest activity first; undefined while nothing is known. */
  chats: ChatResponse[] | undefined;
}

export function useInbox(): Inbox {
  const query = pagedApi.useGetChatFeedInfiniteQuery();
  const { data } = query;
  const chats = useMemo(() => {
    if (!data) return undefined;
    const rows = data.pages.flatMap(({ items }) => items);
    return orderBy(uniqBy(rows, 'id'), (chat) => Date.parse(chat.lastActivityAt), 'desc');
  }, [data]);

  return { chats, ...getPagedStatus(query) };
}

export function useUnreadMessageCount(): number {
  return pagedApi.useGetChatFeedInfiniteQuery(undefined, {
    selectFromResult: ({ data }) => ({ unreadCount: data?.pages[0]?.unreadCount ?? 0 }),
  }).unreadCount;
}

/** Returns the cached inbox row that has `fields`, without a request. */
export function useInboxRow(
  fields: Partial<Pick<ChatResponse, 'id' | 'listingId' | 'role'>>,
): ChatResponse | undefined {
  const { data } = pagedApi.endpoints.getChatFeed.useInfiniteQueryState();
  const rows = data?.pages.flatMap(({ items }) => items);
  return rows?.find((chat) => isMatch(chat, fields));
}
