import {
  api,
  type AlertPage,
  type AuditPage,
  type ChatMessagePage,
  type ChatPage,
  type CoinTransactionPage,
  type MarketListingPage,
  type SearchRequest,
  type SuspensionPage,
} from './generated';

type Cursor = string | null;

const infiniteQueryOptions = {
  initialPageParam: null,
  getNextPageParam: (page: { nextCursor: Cursor }): Cursor => page.nextCursor,
};

const CHAT_PAGE_SIZE = 40;

export const INBOX_TAG = { type: 'chats', id: 'inbox' } as const;

export function getThreadTag(threadId: string): { type: 'chats'; id: string } {
  return { type: 'chats', id: threadId };
}

// The generated tags would refetch every page of every thread after each message and read mark.
api.enhanceEndpoints({
  endpoints: {
    getChat: { providesTags: (_chat, _error, { threadId }) => [getThreadTag(threadId)] },
    markChatRead: { invalidatesTags: [] },
    sendChatMessage: { invalidatesTags: (_message, error) => (error ? ['chats'] : []) },
  },
});

/** Paged routes as infinite queries, which the generator cannot produce. */
export const pagedApi = api.injectEndpoints({
  endpoints: (build) => ({
    getAlertFeed: build.infiniteQuery<AlertPage, void, Cursor>({
      query: ({ pageParam: cursor }) => ({ url: '/alerts', params: { cursor } }),
      infiniteQueryOptions,
      providesTags: ['alerts'],
    }),
    getAuditLog: build.infiniteQuery<AuditPage, void, Cursor>({
      query: ({ pageParam: cursor }) => ({ url: '/moderation/audit-log', params: { cursor } }),
      infiniteQueryOptions,
      providesTags: ['moderation'],
    }),
    getSuspensions: build.infiniteQuery<SuspensionPage, void, Cursor>({
      query: ({ pageParam: cursor }) => ({ url: '/moderation/suspensions', params: { cursor } }),
      infiniteQueryOptions,
      providesTags: ['moderation'],
    }),
    getListingFeed: build.infiniteQuery<MarketListingPage, SearchRequest, Cursor>({
      query: ({ queryArg, pageParam: cursor }) => ({
        url: '/listings/search',
        method: 'POST',
        body: { ...queryArg, cursor },
      }),
      infiniteQueryOptions,
      providesTags: ['market'],
    }),
    getChatFeed: build.infiniteQuery<ChatPage, void, Cursor>({
      query: ({ pageParam: cursor }) => ({
        url: '/chats',
        params: { cursor, limit: CHAT_PAGE_SIZE },
      }),
      infiniteQueryOptions,
      providesTags: [INBOX_TAG],
    }),
    getMessageFeed: build.infiniteQuery<ChatMessagePage, string, Cursor>({
      query: ({ queryArg: threadId, pageParam: cursor }) => ({
        url: `/chats/${threadId}/messages`,
        params: { cursor, limit: CHAT_PAGE_SIZE },
      }),
      infiniteQueryOptions,
      providesTags: (_pages, _error, threadId) => [getThreadTag(threadId)],
    }),
    getCoinHistory: build.infiniteQuery<CoinTransactionPage, void, Cursor>({
      query: ({ pageParam: cursor }) => ({ url: '/coins/transactions', params: { cursor } }),
      infiniteQueryOptions,
      providesTags: ['coins'],
    }),
  }),
});
