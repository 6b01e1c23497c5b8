import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { isSessionChange } from '@/api';

import { getChangedFields, getRecordPath, type Edit, type StoredRecord } from './edits';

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

export const collectionsSlice = createSlice({
  name: 'collections',
  initialState,
  reducers: {
    recordsFetched(state, { payload }: PayloadAction<{ path: string; records: StoredRecord[] }>) {
      const collection = ensureCollection(state, payload.path);
      collection.records = payload.records;
      collection.isComplete = true;
    },

    /** `record` is null when the server accepted `edit` without returning its record. */
    editAcknowledged(state, action: PayloadAction<{ edit: Edit; record: StoredRecord | null }>) {
      const { edit, record } = action.payload;
      const collection = ensureCollection(state, edit.collectionPath);
      collection.revision += 1;

      if (edit.kind === 'remove') {
        collection.records = collection.records.filter(({ id }) => id !== edit.recordId);
        for (const path of Object.keys(state)) {
          if (path.startsWith(`${getRecordPath(edit)}/`)) delete state[path];
        }
        return;
      }
      const cachedRecord = collection.records.find(({ id }) => id === edit.recordId);
      if (cachedRecord) Object.assign(cachedRecord, record ?? getChangedFields(edit));
      else if (record) collection.records.push(record);
    },
  },
  extraReducers: (builder) => builder.addMatcher(isSessionChange, () => initialState),
});

export const { recordsFetched, editAcknowledged } = collectionsSlice.actions;
