import {
  api,
  type AlertPage,
  type CoinTransactionPage,
  type MarketListingPage,
  type SearchRequest,
} from './generated';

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
    getListingFeed: build.infiniteQuery<MarketListingPage, SearchRequest, Cursor>({
      query: ({ queryArg, pageParam: cursor }) => ({
        url: '/listings/search',
        method: 'POST',
        body: { ...queryArg, cursor },
      }),
      infiniteQueryOptions,
      providesTags: ['market'],
    }),
    getCoinHistory: build.infiniteQuery<CoinTransactionPage, void, Cursor>({
      query: ({ pageParam: cursor }) => ({ url: '/coins/transactions', params: { cursor } }),
      infiniteQueryOptions,
      providesTags: ['coins'],
    }),
  }),
});
