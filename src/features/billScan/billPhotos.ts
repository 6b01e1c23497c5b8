import memoize from 'lodash/memoize';
import noop from 'lodash/noop';
import { useEffect, useState } from 'react';

import { toDataUri } from '@/offline';
import { useServices, type FileContent, type StorageProvider } from '@/platform';

/**
 * The phone's encrypted copies of the photos that await confirmation, by job id. No method
 * rejects: without its photo, the confirmation quotes the text that was read.
 */
interface BillPhotoStore {
  savePhoto(jobId: string, photo: FileContent): Promise<void>;
  readPhotoUri(jobId: string): Promise<string | null>;
  removePhoto(jobId: string): Promise<void>;
  listJobIds(): Promise<string[]>;
}

// Memoized, because concurrent first calls of `openStorage` would each generate a key.
const getBillPhotoStore = memoize((storageProvider: StorageProvider): BillPhotoStore => {
  const storagePromise = storageProvider.openStorage('billPhotos');
  return {
    savePhoto: (jobId, photo) =>
      storagePromise.then((storage) => storage.setItem(jobId, toDataUri(photo))).catch(noop),
    readPhotoUri: (jobId) =>
      storagePromise.then((storage) => storage.getItem(jobId)).catch(() => null),
    removePhoto: (jobId) => storagePromise.then((storage) => storage.removeItem(jobId)).catch(noop),
    listJobIds: () => storagePromise.then((storage) => storage.getAllKeys()).catch(() => []),
  };
});

export function useBillPhotoStore(): BillPhotoStore {
  return getBillPhotoStore(useServices().storageProvider);
}

/** Null while loading, for a PDF, and for a job that another device started. */
export function useBillPhotoUri(jobId: string): string | null {
  const { readPhotoUri } = useBillPhotoStore();
  const [photoUri, setPhotoUri] = useState<string | null>(null);

  useEffect(() => {
    void readPhotoUri(jobId).then(setPhotoUri);
  }, [jobId, readPhotoUri]);

  return photoUri;
}
