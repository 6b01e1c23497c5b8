import { api, sendApiRequest, type ApiError } from '@/api';

import { recordsFetched } from './collectionsSlice';
import type { StoredRecord } from './edits';
import type { OfflineDispatch, OfflineThunk } from './state';

interface Page {
  items: StoredRecord[];
  nextCursor: string | null;
}

/** Fetches every page of the list at `path` into the `collections` slice. */
function fetchCollection(path: string): OfflineThunk<{ data: null } | { error: ApiError }> {
  return async (dispatch, getState) => {
    const getRevision = (): number => getState().collections[path]?.revision ?? 0;
    const initialRevision = getRevision();
    const records: StoredRecord[] = [];
    let cursor: string | null = null;
    do {
      const { data, error } = await dispatch(sendApiRequest({ url: path, params: { cursor } }));
      if (error) return { error };
      const page = data as Page;
      records.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);

    // The server may have read these pages before an edit that it has acknowledged since.
    if (getRevision() !== initialRevision) return dispatch(fetchCollection(path));
    dispatch(recordsFetched({ path, records }));
    return { data: null };
  };
}

/** Returns the tag of every list that belongs to a record of the collection at `parentPath`. */
export function getChildrenTag(parentPath: string): { type: 'collection'; id: string } {
  return { type: 'collection', id: `${parentPath}/*` };
}

/** RTK Query deduplicates, refetches and tracks the status; it does not hold the records. */
export const { useFetchCollectionQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    fetchCollection: build.query<null, string>({
      queryFn: (path, { dispatch }) => (dispatch as OfflineDispatch)(fetchCollection(path)),
      providesTags: (_result, _error, path) => [
        { type: 'collection', id: path },
        getChildrenTag(path.split('/').slice(0, -2).join('/')),
      ],
    }),
  }),
});
