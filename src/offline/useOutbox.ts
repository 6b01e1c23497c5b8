import { addListener, type UnsubscribeListener } from '@reduxjs/toolkit';
import sortBy from 'lodash/sortBy';
import { useCallback, useEffect, useMemo } from 'react';

import type { ApiError } from '@/api';

import { createCollectionActions } from './collectionActions';
import { editAcknowledged, recordsFetched } from './collectionsSlice';
import { getChangedFields, type Edit, type StoredRecord } from './edits';
import { getLane, removeEdit, removeRejection } from './queueRules';
import { useOfflineDispatch, useOfflineSelector } from './state';
import { useQueueUpdater } from './useQueueUpdater';

export interface OutboxEntry<Input> {
  editId: string;
  input: Input;
  queuedAt: string;
  /** A `delayed` entry follows a failed attempt, and is sent again after the backoff. */
  status: 'waiting' | 'delayed' | 'rejected';
  /** The server's refusal of a `rejected` entry. */
  error?: ApiError;
}

export interface Outbox<Input> {
  /** Oldest first. */
  entries: OutboxEntry<Input>[];
  /** Resolves once `input` is on disk, and rejects only if that write fails. */
  enqueue(input: Input): Promise<void>;
  retryEntry(editId: string): void;
  discardEntry(editId: string): void;
}

/** The queued creates of `collectionPath`, for a list that is too long to cache whole. */
export function useOutbox<Input extends StoredRecord>(
  collectionPath: string,
  describeInput: (input: Input) => string,
): Outbox<Input> {
  const dispatch = useOfflineDispatch();
  const updateQueue = useQueueUpdater();
  const { waiting, rejections } = useOfflineSelector((state) => state.queue);
  const isDelayed = useOfflineSelector(
    (state) => state.replay.hasFailed[getLane({ collectionPath })] && state.connectivity.isOnline,
  );

  const entries = useMemo(() => {
    const queued: { edit: Edit; error?: ApiError }[] = [
      ...rejections,
      ...waiting.map((edit) => ({ edit })),
    ];
    const waitingStatus = isDelayed ? 'delayed' : 'waiting';
    return sortBy(queued, ({ edit }) => edit.queuedAt)
      .filter(({ edit }) => edit.collectionPath === collectionPath)
      .map(({ edit, error }): OutboxEntry<Input> => ({
        editId: edit.id,
        input: getChangedFields(edit) as Input,
        queuedAt: edit.queuedAt,
        status: error ? 'rejected' : waitingStatus,
        error,
      }));
  }, [collectionPath, isDelayed, rejections, waiting]);

  // Any write of the queue ends the backoff, so this also retries a delayed entry.
  const retryEntry = useCallback(
    (editId: string) =>
      updateQueue((queue) => {
        const rejection = queue.rejections.find(({ edit }) => edit.id === editId);
        if (!rejection) return queue;
        return { ...removeRejection(queue, editId), waiting: [...queue.waiting, rejection.edit] };
      }),
    [updateQueue],
  );
  const discardEntry = useCallback(
    (editId: string) => updateQueue((queue) => removeRejection(removeEdit(queue, editId), editId)),
    [updateQueue],
  );

  return {
    entries,
    enqueue: createCollectionActions(dispatch, {
      collectionPath,
      getRecordName: (_state, edit) => describeInput(getChangedFields(edit) as Input),
    }).create,
    retryEntry,
    discardEntry,
  };
}

/** Passes each record created under `pathPrefix` to `onDelivered`, which must cache it. */
export function useOutboxDeliveries<Item extends StoredRecord>(
  pathPrefix: string,
  onDelivered: (record: Item) => void,
): void {
  const dispatch = useOfflineDispatch();
  useEffect(() => {
    const subscription = addListener({
      actionCreator: editAcknowledged,
      effect({ payload: { edit, record } }) {
        if (!record || !edit.collectionPath.startsWith(pathPrefix)) return;
        onDelivered(record as Item);
        dispatch(recordsFetched({ path: edit.collectionPath, records: [] }));
      },
    });
    // The listener middleware returns the unsubscriber, which `OfflineDispatch` does not declare.
    return dispatch(subscription) as unknown as UnsubscribeListener;
  }, [dispatch, onDelivered, pathPrefix]);
}
