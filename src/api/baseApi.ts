import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';

import type { Services } from '@/platform';
import { runWithoutNestedModals } from '@/ui/nestedModals';

import type { ApiClient } from './ApiClient';
import type { ApiError } from './errors';
import { sessionEnded } from './sessionSlice';
import type { ApiRequest, ApiResult } from './transport';

/** The part of the thunks' extra argument that this layer needs. */
export interface ApiServices extends Services {
  apiClient: ApiClient;
}

export function sendApiRequest(
  request: ApiRequest,
): ThunkAction<Promise<ApiResult>, unknown, ApiServices, UnknownAction> {
  return async (dispatch, _getState, { apiClient }) => {
    const result = await apiClient.send(request);
    if (result.error?.code === 'refresh_refused') {
      await runWithoutNestedModals(async () => dispatch(sessionEnded('expired')));
    }
    return result;
  };
}

const baseQuery: BaseQueryFn<ApiRequest, unknown, ApiError> = (request, { dispatch }) =>
  (dispatch as ThunkDispatch<unknown, ApiServices, UnknownAction>)(sendApiRequest(request));

export const baseApi = createApi({
  baseQuery,
  // The edit queue invalidates a `collection` by its path.
  tagTypes: ['collection'],
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
