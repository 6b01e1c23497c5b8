import { byteLength } from 'base64-js';
import { useEffect, useMemo } from 'react';
import { v4 as generateUuid } from 'uuid';

import {
  createClientError,
  type CreateDocumentRequest,
  type DocumentResponse,
  type UpdateDocumentRequest,
} from '@/api';
import {
  CIPHERTEXT_MIME_TYPE,
  defineCollection,
  prefetchCiphertext,
  useIsOnline,
  type OfflineThunk,
} from '@/offline';
import type { FileContent } from '@/platform';
import { useAppDispatch } from '@/store';

import { encryptFile } from './crypto/fileFormat';
import { wrapFileKey } from './crypto/fileKeys';
import { derivePublicKey, generateKey } from './crypto/keys';
import { requireAccountKey } from './keyThunks';

export const MAX_DOCUMENT_BYTES = 50 * 1024 * 1024;
export const MAX_DOCUMENT_TITLE_LENGTH = 120;

/** A larger document is cached when it is first opened, which spares mobile data. */
const MAX_PREFETCH_BYTES = 10 * 1024 * 1024;

export type VaultDocument = DocumentResponse & { isWaiting: boolean };

interface NewDocument extends Pick<CreateDocumentRequest, 'type' | 'title' | 'pageCount'> {
  file: FileContent;
}

interface EncryptedDocument {
  request: CreateDocumentRequest;
  content: FileContent;
}

/** Each action resolves once its edit is queued. */
interface DocumentActions {
  addDocument(document: NewDocument): Promise<void>;
  updateDocument(id: string, changes: UpdateDocumentRequest): Promise<void>;
  removeDocument(id: string): Promise<void>;
}

export const documentCollection = defineCollection<
  DocumentResponse,
  CreateDocumentRequest & { homeId: string },
  UpdateDocumentRequest,
  string
>({
  getPath: (homeId) => `/homes/${homeId}/documents`,
  localFields: ['homeId'],
  buildRecord: (input, createdAt) => ({
    ...input,
    pageCount: input.pageCount ?? null,
    createdAt,
    contentUrl: null,
    recipientCount: 0,
    sharedUntil: null,
  }),
  subresources: { content: ['contentUrl'] },
  describeRecord: ({ title }) => title,
});

export const useDocuments = documentCollection.useRecords;

function encryptDocument({ file, ...fields }: NewDocument): OfflineThunk<EncryptedDocument> {
  return async (dispatch, _getState, { cipher }) => {
    const sizeBytes = byteLength(file.base64);
    if (sizeBytes === 0) throw createClientError('document_empty');
    if (sizeBytes > MAX_DOCUMENT_BYTES) throw createClientError('document_too_large');

    const accountKey = await dispatch(requireAccountKey());
    const documentId = generateUuid();
    const fileKey = generateKey();
    const request = {
      ...fields,
      id: documentId,
      mimeType: file.mimeType as CreateDocumentRequest['mimeType'],
      sizeBytes,
      publicKey: derivePublicKey(accountKey),
      wrappedKey: await wrapFileKey(cipher, fileKey, { accountKey, documentId }),
    };
    const base64 = await encryptFile(cipher, file.base64, fileKey);
    return { request, content: { base64, mimeType: CIPHERTEXT_MIME_TYPE } };
  };
}

export function useDocumentActions(homeId: string): DocumentActions {
  const dispatch = useAppDispatch();
  const actions = documentCollection.useActions(homeId);
  return useMemo(
    () => ({
      async addDocument(document) {
        const { request, content } = await dispatch(encryptDocument(document));
        await actions.createWithFile({ ...request, homeId }, 'content', content);
      },
      updateDocument: actions.update,
      removeDocument: actions.remove,
    }),
    [actions, dispatch, homeId],
  );
}

/** Caches a home's documents and their ciphertext, one at a time, so that they open offline. */
export function usePrefetchDocuments(homeId: string): void {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const { records } = useDocuments(homeId);

  useEffect(() => {
    let isCancelled = false;
    async function prefetchContents(): Promise<void> {
      for (const { contentUrl, sizeBytes, isWaiting } of records ?? []) {
        if (isCancelled) return;
        if (!contentUrl || isWaiting || sizeBytes > MAX_PREFETCH_BYTES) continue;
        await dispatch(prefetchCiphertext(contentUrl, sizeBytes));
      }
    }
    if (isOnline) void prefetchContents();
    return () => {
      isCancelled = true;
    };
  }, [dispatch, isOnline, records]);
}
