import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';

import type { ApiError } from '@/api';

import type { Edit } from './edits';
import { getRejectedInput, removeRejection } from './queueRules';
import { useOfflineDispatch, useOfflineSelector } from './state';
import { updateQueue } from './updateQueue';

export interface RejectedEdit extends Pick<
  Edit,
  'id' | 'kind' | 'collectionPath' | 'recordId' | 'recordName'
> {
  input: object;
  error: ApiError;
  /** The number of later edits that were withdrawn with this one. */
  dependentCount: number;
}

interface RejectedEdits {
  rejectedEdits: RejectedEdit[];
  discardRejectedEdit(editId: string): Promise<void>;
}

export function useIsOnline(): boolean {
  return useOfflineSelector((state) => state.connectivity.isOnline);
}

export function useWaitingEditCount(): number {
  return useOfflineSelector((state) => state.queue.waiting.length);
}

/** Returns the edits that the server refused. Each stays until it is corrected or discarded. */
export function useRejectedEdits(): RejectedEdits {
  const rejections = useOfflineSelector((state) => state.queue.rejections);
  const dispatch = useOfflineDispatch();
  return useMemo(
    () => ({
      rejectedEdits: rejections.map((rejection) => ({
        ...rejection.edit,
        input: getRejectedInput(rejection),
        error: rejection.error,
        dependentCount: rejection.dependents.length,
      })),
      discardRejectedEdit: (editId) =>
        dispatch(updateQueue((queue) => removeRejection(queue, editId))),
    }),
    [rejections, dispatch],
  );
}

/** Returns the rejected edit that the `rejectedEditId` route parameter names. */
export function useEditToCorrect(): RejectedEdit | undefined {
  const { rejectedEditId } = useLocalSearchParams<{ rejectedEditId?: string }>();
  return useRejectedEdits().rejectedEdits.find(({ id }) => id === rejectedEditId);
}
