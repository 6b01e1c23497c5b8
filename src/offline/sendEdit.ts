import {
  api,
  createClientError,
  isTransientError,
  selectUserId,
  sendApiRequest,
  type ApiError,
} from '@/api';
import type { FileContent } from '@/platform';

import { cacheUploadedCiphertext } from './ciphertext';
import { editAcknowledged } from './collectionsSlice';
import { buildRequest, isGoneError, type Edit, type StoredRecord } from './edits';
import { cacheUploadedImage } from './images';
import { rejectEdit, removeEdit } from './queueRules';
import type { OfflineThunk } from './state';
import { updateQueue } from './updateQueue';

/** Sends `edit` of `userId`. Returns the error if the edit must be sent again, or else null. */
export function sendEdit(userId: string, edit: Edit): OfflineThunk<ApiError | null> {
  return async (dispatch, getState, { queueStorage }) => {
    const file = edit.kind === 'upload' ? await queueStorage.readFile(userId, edit.id) : undefined;
    if (selectUserId(getState()) !== userId) return createClientError('session_changed');
    if (file === null) {
      await dispatch(handleRejection(edit, createClientError('file_missing')));
      return null;
    }

    const request = { ...buildRequest(edit), file };
    const { data, error } = await dispatch(sendApiRequest(request));
    if (error && (error.status === 401 || isTransientError(error))) return error;
    if (error && !(request.method === 'DELETE' && isGoneError(error))) {
      await dispatch(handleRejection(edit, error));
      return null;
    }

    const response = data as StoredRecord | null | undefined;
    const record = response?.id === edit.recordId ? response : null;
    if (edit.kind === 'upload' && file && record) {
      void dispatch(cacheUploadedImage(file, record, edit.subresource.fields));
    }
    await dispatch(handleAcknowledgement(edit, record, file));
    return null;
  };
}

function handleAcknowledgement(
  edit: Edit,
  record: StoredRecord | null,
  file?: FileContent,
): OfflineThunk {
  return async (dispatch) => {
    // The cache takes the edit before the queue drops it, so that no render lacks it.
    dispatch(editAcknowledged({ edit, record }));
    if (edit.kind === 'upload' && file && record) {
      await dispatch(cacheUploadedCiphertext(file, record, edit.subresource.fields));
    }
    await dispatch(updateQueue((queue) => removeEdit(queue, edit.id)));
    if (!record && edit.kind !== 'remove') dispatch(invalidateCollection(edit));
  };
}

function handleRejection(edit: Edit, error: ApiError): OfflineThunk {
  return async (dispatch) => {
    await dispatch(updateQueue((queue) => rejectEdit(queue, edit, error)));
    dispatch(invalidateCollection(edit));
  };
}

function invalidateCollection(edit: Edit): ReturnType<typeof api.util.invalidateTags> {
  return api.util.invalidateTags([{ type: 'collection', id: edit.collectionPath }]);
}
