import noop from 'lodash/noop';

import { api, type ApiServices, type ZoneList, type ZoneResponse } from '@/api';
import type { KeyValueStorage } from '@/platform';

const MAX_AGE_SECONDS = 24 * 60 * 60;
const NO_ZONES: readonly ZoneResponse[] = [];

/** Outlines have their own file, because the persisted cache is rewritten whole on each change. */
function openZoneStorage(services: unknown): Promise<KeyValueStorage> {
  return (services as ApiServices).storageProvider.openStorage('zones');
}

const zoneOutlinesApi = api.injectEndpoints({
  endpoints: (build) => ({
    readStoredZoneOutlines: build.query<ZoneResponse[] | null, string>({
      keepUnusedDataFor: MAX_AGE_SECONDS,
      async queryFn(cityId, { extra }) {
        const storage = await openZoneStorage(extra);
        return { data: JSON.parse((await storage.getItem(cityId)) ?? 'null') };
      },
    }),
    fetchZoneOutlines: build.query<ZoneResponse[], string>({
      keepUnusedDataFor: MAX_AGE_SECONDS,
      query: (cityId) => ({ url: '/zones', params: { city: cityId } }),
      transformResponse: ({ items }: ZoneList) => items,
      onQueryStarted: (cityId, { extra, queryFulfilled }) =>
        Promise.all([queryFulfilled, openZoneStorage(extra)])
          .then(([{ data }, storage]) => storage.setItem(cityId, JSON.stringify(data)))
          // A failed request or write leaves the previous copy in place.
          .catch(noop),
    }),
  }),
});

interface ZoneOutlines {
  zones: readonly ZoneResponse[];
  /** True if the request failed and the phone has no copy. */
  isUnavailable: boolean;
  refetch: () => void;
}

/** Returns the zones of a city with their outlines: the stored copy, then the server's. */
export function useZoneOutlines(cityId: string): ZoneOutlines {
  const stored = zoneOutlinesApi.useReadStoredZoneOutlinesQuery(cityId, {
    refetchOnMountOrArgChange: false,
    refetchOnFocus: false,
    refetchOnReconnect: false,
  });
  const fetched = zoneOutlinesApi.useFetchZoneOutlinesQuery(cityId, {
    refetchOnMountOrArgChange: MAX_AGE_SECONDS,
    refetchOnFocus: false,
  });
  const zones = fetched.currentData ?? stored.currentData;
  return {
    zones: zones ?? NO_ZONES,
    isUnavailable: !zones && fetched.isError && !stored.isFetching,
    refetch: fetched.refetch,
  };
}
