import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

import { isSessionChange } from '@/api';

import { getChangedFields, type Edit, type StoredRecord } from './edits';
import { reuseRecords } from './reuseRecords';

interface CachedCollection {
  records: StoredRecord[];
  /** False until the whole list has been fetched once. */
  isComplete: boolean;
  /** The number of acknowledged edits, by which a list request detects that it is stale. */
  revision: number;
}

/** The server's records by collection path, without the waiting edits. */
type CollectionsState = Record<string, CachedCollection>;

const initialState: CollectionsState = {};

function ensureCollection(state: CollectionsState, path: string): CachedCollection {
  return (state[path] ??= { records: [], isComplete: false, revision: 0 });
}

/** Deletes the child collections of each record of `parentPath` for which `isRemoved` is true. */
function removeChildCollections(
  state: CollectionsState,
  parentPath: string,
  isRemoved: (recordId: string) => boolean,
): void {
  for (const path of Object.keys(state)) {
    if (!path.startsWith(`${parentPath}/`)) continue;
    const [recordId = ''] = path.slice(parentPath.length + 1).split('/');
    if (isRemoved(recordId)) delete state[path];
  }
}

export const collectionsSlice = createSlice({
  name: 'collections',
  initialState,
  reducers: {
    recordsFetched(state, { payload }: PayloadAction<{ path: string; records: StoredRecord[] }>) {
      const { path, records } = payload;
      const collection = ensureCollection(state, path);
      collection.records = reuseRecords(original(state)?.[path]?.records ?? [], records);
      collection.isComplete = true;
      removeChildCollections(state, path, (recordId) => records.every(({ id }) => id !== recordId));
    },

    /** `record` is null when the server accepted `edit` without returning its record. */
    editAcknowledged(state, action: PayloadAction<{ edit: Edit; record: StoredRecord | null }>) {
      const { edit, record } = action.payload;
      const collection = ensureCollection(state, edit.collectionPath);
      collection.revision += 1;
      // Searching the draft would create a proxy for every record.
      const records = original(state)?.[edit.collectionPath]?.records ?? [];

      if (edit.kind === 'remove') {
        collection.records = records.filter(({ id }) => id !== edit.recordId);
        removeChildCollections(
          state,
          edit.collectionPath,
          (recordId) => recordId === edit.recordId,
        );
        return;
      }
      const cachedRecord = collection.records[records.findIndex(({ id }) => id === edit.recordId)];
      if (cachedRecord) Object.assign(cachedRecord, record ?? getChangedFields(edit));
      else if (record) collection.records.push(record);
    },
  },
  extraReducers: (builder) => builder.addMatcher(isSessionChange, () => initialState),
});

export const { recordsFetched, editAcknowledged } = collectionsSlice.actions;
