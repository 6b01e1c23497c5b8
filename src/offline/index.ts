export { CachedListPage } from './CachedListPage';
export {
  downloadCiphertext,
  evictCiphertext,
  loadCiphertext,
  prefetchCiphertext,
} from './ciphertext';
export { CollectionsContext } from './collectionsContext';
export { editAcknowledged } from './collectionsSlice';
export { connectivityChanged } from './connectivitySlice';
export { defineCollection } from './defineCollection';
export { CIPHERTEXT_MIME_TYPE, EMPTY_QUEUE } from './edits';
export { addFileCleanupListener } from './fileCache';
export {
  useEditToCorrect,
  useIsOnline,
  useRejectedEdits,
  useWaitingEditCount,
  type RejectedEdit,
} from './hooks';
export { toDataUri, useImageUri } from './images';
export { pickChangedFields } from './pickChangedFields';
export { queueChanged } from './queueSlice';
export { QueueStorage } from './QueueStorage';
export { addReplayListener } from './replay';
export {
  offlineReducers,
  type OfflineDispatch,
  type OfflineThunk,
  type ThunkServices,
} from './state';
export { SyncNotice } from './SyncNotice';
export { useOnlineAction } from './useOnlineAction';
export { useOutbox, useOutboxDeliveries, type Outbox, type OutboxEntry } from './useOutbox';
