import type { Middleware } from '@reduxjs/toolkit';

import { api } from './generated';
import { pagedApi } from './pagedApi';

/** The queries whose responses are stored on the phone, so that they open offline. */
const PERSISTED_ENDPOINTS = {
  getAccount: { keepUnusedDataFor: Infinity },
  listCities: { keepUnusedDataFor: Infinity },
  getVaultKeys: { keepUnusedDataFor: Infinity },
  getTaxRates: { keepUnusedDataFor: Infinity },
  getAlertFeed: { keepUnusedDataFor: Infinity },
  getChatFeed: { keepUnusedDataFor: Infinity },
  getMessageFeed: { keepUnusedDataFor: Infinity },
  listVisits: { keepUnusedDataFor: Infinity },
  getNegotiation: { keepUnusedDataFor: Infinity },
  listOwnListings: { keepUnusedDataFor: Infinity },
  getWallet: { keepUnusedDataFor: Infinity },
  getCoinHistory: { keepUnusedDataFor: Infinity },
  getMarketPulse: { keepUnusedDataFor: Infinity },
  listAiJobs: { keepUnusedDataFor: Infinity },
} satisfies Parameters<typeof pagedApi.enhanceEndpoints>[0]['endpoints'];

pagedApi.enhanceEndpoints({ endpoints: PERSISTED_ENDPOINTS });

export type ApiState = ReturnType<typeof api.reducer>;

/** A response in the stored format, which does not depend on RTK Query's state shape. */
export interface PersistedQuery {
  endpointName: string;
  arg: unknown;
  value: unknown;
}

type QueryEntries = Parameters<typeof api.util.upsertQueryEntries>[0];

export function selectPersistedQueries({ queries }: ApiState): PersistedQuery[] {
  return Object.values(queries).flatMap((query) =>
    query?.endpointName && query.endpointName in PERSISTED_ENDPOINTS && query.data !== undefined
      ? [{ endpointName: query.endpointName, arg: query.originalArgs, value: query.data }]
      : [],
  );
}

export function restoreQueries(
  queries: PersistedQuery[],
): ReturnType<typeof api.util.upsertQueryEntries> {
  const knownQueries = queries.filter((query) => query.endpointName in PERSISTED_ENDPOINTS);
  return api.util.upsertQueryEntries(knownQueries as QueryEntries);
}

/** On an invalidation or refetch, RTK Query evicts each query that no screen shows. */
export const keepPersistedQueries: Middleware<object, { api: ApiState }> =
  (store) => (next) => (action) => {
    if (!api.internalActions.removeQueryResult.match(action)) return next(action);
    const query = store.getState().api.queries[action.payload.queryCacheKey];
    return query?.endpointName && query.endpointName in PERSISTED_ENDPOINTS ? action : next(action);
  };
