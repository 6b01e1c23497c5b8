export { getThreadTag, INBOX_TAG, pagedApi } from './pagedApi';
export { ApiClient } from './ApiClient';
export { sendApiRequest, type ApiServices } from './baseApi';
export { createClientError, isTransientError, toApiError, type ApiError } from './errors';
export * from './generated';
export {
  keepPersistedQueries,
  restoreQueries,
  selectPersistedQueries,
  type ApiState,
  type PersistedQuery,
} from './persistedQueries';
export { QueryFallback } from './QueryFallback';
export { getPagedStatus, type PagedQueryStatus, type QueryStatus } from './queryStatus';
export { RequestErrorView } from './RequestErrorView';
export {
  isSessionChange,
  selectUserId,
  sessionEnded,
  sessionSlice,
  sessionStarted,
  type SessionState,
} from './sessionSlice';
export type { ApiRequest } from './transport';
export { upsertItem } from './upsertItem';
export { useErrorMessage } from './useErrorMessage';
