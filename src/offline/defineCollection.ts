import { lruMemoize } from '@reduxjs/toolkit';
import { useCallback, useMemo } from 'react';

import { api, selectUserId, toApiError, type ApiError } from '@/api';
import { getCurrentFormatter, type Formatter } from '@/format';

import { createCollectionActions, type CollectionActions } from './collectionActions';
import type { CorrectableCollection } from './collectionsContext';
import { getRecordPath, type Edit, type StoredRecord } from './edits';
import { getChildrenTag, useFetchCollectionQuery } from './fetchCollection';
import type { RejectedEdit } from './hooks';
import { applyEdits, type OverlayRules, type WithSyncStatus } from './overlay';
import { reuseRecords } from './reuseRecords';
import { useOfflineDispatch, useOfflineSelector, type OfflineState } from './state';

interface CollectionDefinition<Item, CreateInput, Changes, ParentId> extends OverlayRules<
  Item,
  CreateInput,
  Changes
> {
  /** The path that lists (GET) and creates (POST) records. A record is at `<path>/<id>`. */
  getPath(parentId: ParentId): string;
  /** The fields of a create's input that only `buildRecord` reads. They are not sent. */
  localFields?: (keyof CreateInput & string)[];
  /** Maps a URL segment under a record to the record's fields that show its content. */
  subresources?: Record<string, (keyof Item & string)[]>;
  /** Names `record`, or its subresource, in the notice of a rejected or stalled edit. */
  describeRecord?(record: Item, formatter: Formatter, subresourceName?: string): string;
  /** Returns the path of the form that corrects `edit`. The form calls `useEditToCorrect`. */
  getCorrectionPath?(edit: RejectedEdit, parentId: ParentId): string;
}

interface CollectionResult<Item> {
  /**
   * The cached records with the waiting edits applied; undefined while nothing is known. The array
   * and each record keep their identity until their content changes.
   */
  records: WithSyncStatus<Item>[] | undefined;
  /** False until the list has been fetched once: `records` may then lack some of the server's. */
  isComplete: boolean;
  isFetching: boolean;
  /** The failure of the last fetch, which leaves `records` as they were. */
  error: ApiError | undefined;
  /** Also starts a fetch of the records' child collections. */
  refetch(): Promise<void>;
}

interface Collection<Item, CreateInput, Changes, ParentId> extends CorrectableCollection {
  useRecords(parentId: ParentId): CollectionResult<Item>;
  useActions(parentId: ParentId): CollectionActions<CreateInput, Changes>;
}

/** A screen that mounts sooner than this after a fetch does not repeat it. */
const MAX_AGE_SECONDS = 30;

/** Reports whether the collection at `path` belongs to a record whose create is still waiting. */
function selectIsParentQueued({ queue }: OfflineState, path: string): boolean {
  return queue.waiting.some(
    (edit) => edit.kind === 'create' && path.startsWith(`${getRecordPath(edit)}/`),
  );
}

function filterEdits(edits: Edit[], path: string): Edit[] {
  return edits.filter((edit) => edit.collectionPath === path);
}

/** Defines a list of the user's records that is read from the cache and written through the queue. */
export function defineCollection<
  Item extends StoredRecord,
  CreateInput extends StoredRecord,
  Changes extends object,
  ParentId extends string | void = void,
>(
  definition: CollectionDefinition<Item, CreateInput, Changes, ParentId>,
): Collection<Item, CreateInput, Changes, ParentId> {
  type Records = WithSyncStatus<Item>[];

  function buildRecords(path: string, cachedRecords: StoredRecord[] = [], edits: Edit[]): Records {
    return applyEdits(cachedRecords as Item[], filterEdits(edits, path), definition);
  }

  function createRecordsSelector(path: string): (state: OfflineState) => Records {
    let records: Records = [];
    const computeRecords = lruMemoize(
      (cachedRecords: StoredRecord[] | undefined, ...edits: Edit[]) => {
        records = reuseRecords(records, buildRecords(path, cachedRecords, edits));
        return records;
      },
    );
    // Each edit is an argument, so an edit of another collection leaves the memoized result valid.
    return ({ collections, queue }) =>
      computeRecords(collections[path]?.records, ...filterEdits(queue.waiting, path));
  }

  function getRecordName({ collections, queue }: OfflineState, edit: Edit): string | undefined {
    const { collectionPath, recordId } = edit;
    const edits = edit.kind === 'create' ? [edit] : queue.waiting;
    const records = buildRecords(collectionPath, collections[collectionPath]?.records, edits);
    const record = records.find(({ id }) => id === recordId);
    const subresourceName = 'subresource' in edit ? edit.subresource.name : undefined;
    return record && definition.describeRecord?.(record, getCurrentFormatter(), subresourceName);
  }

  function useRecords(parentId: ParentId): CollectionResult<Item> {
    const path = definition.getPath(parentId);
    const dispatch = useOfflineDispatch();
    const isSignedIn = useOfflineSelector(selectUserId) !== null;
    const isParentQueued = useOfflineSelector((state) => selectIsParentQueued(state, path));
    const isFetched = useOfflineSelector((state) => state.collections[path]?.isComplete ?? false);
    const records = useOfflineSelector(useMemo(() => createRecordsSelector(path), [path]));
    const canFetch = isSignedIn && !isParentQueued;
    const { isFetching, error, refetch } = useFetchCollectionQuery(path, {
      skip: !canFetch,
      refetchOnMountOrArgChange: MAX_AGE_SECONDS,
    });
    const isComplete = isFetched || isParentQueued;

    return {
      records: isComplete || records.length > 0 ? records : undefined,
      isComplete,
      isFetching,
      error: error && toApiError(error),
      refetch: useCallback(async () => {
        if (!canFetch) return;
        dispatch(api.util.invalidateTags([getChildrenTag(path)]));
        await refetch();
      }, [canFetch, dispatch, path, refetch]),
    };
  }

  function useActions(parentId: ParentId): CollectionActions<CreateInput, Changes> {
    const collectionPath = definition.getPath(parentId);
    const dispatch = useOfflineDispatch();
    return useMemo(() => {
      const { localFields, subresources } = definition;
      return createCollectionActions(dispatch, {
        collectionPath,
        localFields,
        subresources,
        getRecordName,
      });
    }, [dispatch, collectionPath]);
  }

  function findCorrectionPath(edit: RejectedEdit): string | undefined {
    // A child collection is at `<parent collection>/<parentId>/<name>`.
    const parentId = edit.collectionPath.split('/').at(-2) as ParentId;
    if (definition.getPath(parentId) !== edit.collectionPath) return undefined;
    return definition.getCorrectionPath?.(edit, parentId);
  }

  return { useRecords, useActions, findCorrectionPath };
}
