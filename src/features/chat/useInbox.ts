import isMatch from 'lodash/isMatch';
import orderBy from 'lodash/orderBy';
import uniqBy from 'lodash/uniqBy';
import { useMemo } from 'react';

import { pagedApi, type ChatResponse } from '@/api';

interface Inbox {
  /** Latest activity first; undefined while nothing is known. */
  chats: ChatResponse[] | undefined;
  error: unknown;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage(): void;
  refetch(): Promise<unknown>;
}

export function useInbox(): Inbox {
  const { data, error, isFetching, isFetchingNextPage, hasNextPage, fetchNextPage, refetch } =
    pagedApi.useGetChatFeedInfiniteQuery();
  const chats = useMemo(() => {
    if (!data) return undefined;
    const rows = data.pages.flatMap(({ items }) => items);
    return orderBy(uniqBy(rows, 'id'), (chat) => Date.parse(chat.lastActivityAt), 'desc');
  }, [data]);

  return {
    chats,
    error,
    isFetching,
    isFetchingNextPage,
    fetchNextPage() {
      if (hasNextPage) void fetchNextPage();
    },
    refetch: () => refetch(),
  };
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
