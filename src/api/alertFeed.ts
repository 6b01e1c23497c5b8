import { api, type AlertPage } from './generated';

/** `GET /alerts` as an infinite query, which the generator cannot produce. */
export const alertFeedApi = api.injectEndpoints({
  endpoints: (build) => ({
    getAlertFeed: build.infiniteQuery<AlertPage, void, string | null>({
      query: ({ pageParam: cursor }) => ({ url: '/alerts', params: { cursor } }),
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      providesTags: ['alerts'],
    }),
  }),
});
