import { api, type AlertPage, type CoinTransactionPage } from './generated';

type Cursor = string | null;

const infiniteQueryOptions = {
  initialPageParam: null,
  getNextPageParam: (page: { nextCursor: Cursor }): Cursor => page.nextCursor,
};

/** Paged routes as infinite queries, which the generator cannot produce. */
export const pagedApi = api.injectEndpoints({
  endpoints: (build) => ({
    getAlertFeed: build.infiniteQuery<AlertPage, void, Cursor>({
      query: ({ pageParam: cursor }) => ({ url: '/alerts', params: { cursor } }),
      infiniteQueryOptions,
      providesTags: ['alerts'],
    }),
    getCoinHistory: build.infiniteQuery<CoinTransactionPage, void, Cursor>({
      query: ({ pageParam: cursor }) => ({ url: '/coins/transactions', params: { cursor } }),
      infiniteQueryOptions,
      providesTags: ['coins'],
    }),
  }),
});
