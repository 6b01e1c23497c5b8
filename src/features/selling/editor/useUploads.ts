import { useRef, useState } from 'react';
import { v4 as generateUuid } from 'uuid';

import { toApiError, type ApiError } from '@/api';
import type { FileContent } from '@/platform';

import { useListingActions, type ImageUpload, type UploadKind } from '../useListingActions';

export interface Upload extends ImageUpload {
  error?: ApiError;
}

export interface Uploads {
  /** The waiting, running and failed uploads, in order. */
  items: Upload[];
  addFiles: (kind: UploadKind, files: FileContent[]) => void;
  retryFailed: () => void;
  removeUpload: (uploadId: string) => void;
}

/** Sends one file at a time, because the server orders photos by arrival. */
export function useUploads(listingId: string): Uploads {
  const { uploadImage } = useListingActions();
  const [items, setItems] = useState<Upload[]>([]);
  const lastUploadRef = useRef(Promise.resolve());

  function removeUpload(uploadId: string): void {
    setItems((uploads) => uploads.filter(({ id }) => id !== uploadId));
  }

  function setUploadError(uploadId: string, error: ApiError | undefined): void {
    setItems((uploads) =>
      uploads.map((item) => (item.id === uploadId ? { ...item, error } : item)),
    );
  }

  function enqueueUpload(upload: Upload): void {
    lastUploadRef.current = lastUploadRef.current
      .then(() => uploadImage(listingId, upload))
      .then(
        () => removeUpload(upload.id),
        (error: unknown) => setUploadError(upload.id, toApiError(error)),
      );
  }

  return {
    items,
    removeUpload,
    addFiles(kind, files) {
      const addedUploads = files.map((file) => ({ id: generateUuid(), kind, file }));
      setItems((uploads) => [...uploads, ...addedUploads]);
      addedUploads.forEach(enqueueUpload);
    },
    retryFailed() {
      for (const upload of items.filter(({ error }) => error)) {
        setUploadError(upload.id, undefined);
        enqueueUpload(upload);
      }
    },
  };
}
