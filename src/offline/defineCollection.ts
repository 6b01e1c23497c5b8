import { useCallback, useMemo } from 'react';
import { v4 as generateUuid } from 'uuid';

import { selectUserId, toApiError, type ApiError } from '@/api';
import type { FileContent } from '@/platform';

import type { Change, Edit, StoredRecord, Subresource } from './edits';
import { useFetchCollectionQuery } from './fetchCollection';
import { applyEdits, type OverlayRules, type WithSyncStatus } from './overlay';
import { appendEdit } from './queueRules';
import { useOfflineDispatch, useOfflineSelector, type OfflineDispatch } from './state';
import { updateQueue } from './updateQueue';

interface CollectionDefinition<Item, CreateInput, Changes, ParentId> extends OverlayRules<
  Item,
  CreateInput,
  Changes
> {
  /** The path that lists (GET) and creates (POST) records. A record is at `<path>/<id>`. */
  getPath(parentId: ParentId): string;
  /** Maps a URL segment under a record to the record's fields that show its content. */
  subresources?: Record<string, (keyof Item & string)[]>;
}

interface CollectionResult<Item> {
  /** The cached records with the waiting edits applied; undefined while nothing is known. */
  records: WithSyncStatus<Item>[] | undefined;
  /** False until the list has been fetched once: `records` may then lack some of the server's. */
  isComplete: boolean;
  isFetching: boolean;
  /** The failure of the last fetch, which leaves `records` as they were. */
  error: ApiError | undefined;
  refetch(): Promise<void>;
}

/** Each action resolves once its edit is on disk, and rejects only if that write fails. */
interface CollectionActions<CreateInput, Changes> {
  create(input: CreateInput): Promise<void>;
  update(id: string, changes: Changes): Promise<void>;
  remove(id: string): Promise<void>;
  put(id: string, subresource: string, input: object): Promise<void>;
  upload(id: string, subresource: string, file: FileContent): Promise<void>;
  clear(id: string, subresource: string): Promise<void>;
}

interface Collection<Item, CreateInput, Changes, ParentId> {
  useRecords(parentId: ParentId): CollectionResult<Item>;
  useActions(parentId: ParentId): CollectionActions<CreateInput, Changes>;
}

/** A screen that mounts sooner than this after a fetch does not repeat it. */
const MAX_AGE_SECONDS = 30;

/** Defines a list of the user's records that is read from the cache and written through the queue. */
export function defineCollection<
  Item extends StoredRecord,
  CreateInput extends StoredRecord,
  Changes extends object,
  ParentId = void,
>(
  definition: CollectionDefinition<Item, CreateInput, Changes, ParentId>,
): Collection<Item, CreateInput, Changes, ParentId> {
  function useRecords(parentId: ParentId): CollectionResult<Item> {
    const path = definition.getPath(parentId);
    const isSignedIn = useOfflineSelector(selectUserId) !== null;
    const cached = useOfflineSelector((state) => state.collections[path]);
    const waitingEdits = useOfflineSelector((state) => state.queue.waiting);
    const { isFetching, error, refetch } = useFetchCollectionQuery(path, {
      skip: !isSignedIn,
      refetchOnMountOrArgChange: MAX_AGE_SECONDS,
    });

    const records = useMemo(() => {
      const edits = waitingEdits.filter((edit) => edit.collectionPath === path);
      return applyEdits((cached?.records ?? []) as Item[], edits, definition);
    }, [cached?.records, waitingEdits, path]);
    const isComplete = cached?.isComplete ?? false;

    return {
      records: isComplete || records.length > 0 ? records : undefined,
      isComplete,
      isFetching,
      error: error && toApiError(error),
      refetch: useCallback(async () => {
        if (isSignedIn) await refetch();
      }, [isSignedIn, refetch]),
    };
  }

  function useActions(parentId: ParentId): CollectionActions<CreateInput, Changes> {
    const path = definition.getPath(parentId);
    const dispatch = useOfflineDispatch();
    return useMemo(() => createActions(dispatch, path, definition.subresources), [dispatch, path]);
  }

  return { useRecords, useActions };
}

function createActions(
  dispatch: OfflineDispatch,
  collectionPath: string,
  subresources: Record<string, string[]> = {},
): CollectionActions<StoredRecord, object> {
  function enqueueChange(recordId: string, change: Change, file?: FileContent): Promise<void> {
    const queuedAt = new Date().toISOString();
    const edit: Edit = { ...change, id: generateUuid(), queuedAt, collectionPath, recordId };
    const attachment = file && { editId: edit.id, file };
    return dispatch(updateQueue((queue) => appendEdit(queue, edit), attachment));
  }

  function getSubresource(name: string): Subresource {
    const fields = subresources[name];
    if (!fields) throw new Error(`Collection ${collectionPath} has no subresource "${name}".`);
    return { name, fields };
  }

  return {
    create: (input) => enqueueChange(input.id, { kind: 'create', input }),
    update: (id, input) => enqueueChange(id, { kind: 'update', input }),
    remove: (id) => enqueueChange(id, { kind: 'remove' }),
    put: (id, name, input) =>
      enqueueChange(id, { kind: 'put', subresource: getSubresource(name), input }),
    upload: (id, name, file) =>
      enqueueChange(id, { kind: 'upload', subresource: getSubresource(name) }, file),
    clear: (id, name) => enqueueChange(id, { kind: 'clear', subresource: getSubresource(name) }),
  };
}
