export { CollectionsContext } from './collectionsContext';
export { editAcknowledged } from './collectionsSlice';
export { connectivityChanged } from './connectivitySlice';
export { defineCollection } from './defineCollection';
export { EMPTY_QUEUE } from './edits';
export {
  useEditToCorrect,
  useIsOnline,
  useRejectedEdits,
  useWaitingEditCount,
  type RejectedEdit,
} from './hooks';
export { addImageCleanupListener, toDataUri, useImageUri } from './images';
export { pickChangedFields } from './pickChangedFields';
export { queueChanged } from './queueSlice';
export { QueueStorage } from './QueueStorage';
export { addReplayListener } from './replay';
export { offlineReducers, type OfflineThunk, type ThunkServices } from './state';
export { SyncNotice } from './SyncNotice';
