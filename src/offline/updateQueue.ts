import { selectUserId } from '@/api';

import type { Queue } from './edits';
import { queueChanged } from './queueSlice';
import type { Attachment } from './QueueStorage';
import type { OfflineThunk } from './state';

/** Changes the signed-in user's queue on disk, then in the store. Rejects if the write fails. */
export function updateQueue(
  transform: (queue: Queue) => Queue,
  attachment?: Attachment,
): OfflineThunk {
  return async (dispatch, getState, { queueStorage }) => {
    const userId = selectUserId(getState());
    if (userId === null) throw new Error('updateQueue requires a signed-in user.');
    const queue = await queueStorage.updateQueue(userId, transform, attachment);
    if (selectUserId(getState()) === userId) dispatch(queueChanged(queue));
  };
}
