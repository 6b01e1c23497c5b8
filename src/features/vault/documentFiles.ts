import { createClientError, type DocumentResponse, type ShareAccessResponse } from '@/api';
import { downloadCiphertext, evictCiphertext, loadCiphertext, type OfflineThunk } from '@/offline';
import { useServices, type FileContent } from '@/platform';
import { useAppDispatch } from '@/store';

import { decryptFile } from './crypto/fileFormat';
import { sealFileKey, unsealFileKey, unwrapFileKey } from './crypto/fileKeys';
import { requireAccountKey } from './keyThunks';
import { useDecryptedFile, type DecryptedFile } from './useDecryptedFile';

type SealDocumentKey = (document: DocumentResponse, recipientPublicKey: string) => Promise<string>;

function readFileKey({ id: documentId, wrappedKey }: DocumentResponse): OfflineThunk<Uint8Array> {
  return async (dispatch, _getState, { cipher }) => {
    const accountKey = await dispatch(requireAccountKey());
    return unwrapFileKey(cipher, wrappedKey, { accountKey, documentId });
  };
}

function loadDocumentFile(document: DocumentResponse): OfflineThunk<FileContent> {
  return async (dispatch, _getState, { cipher }) => {
    const { contentUrl, mimeType, sizeBytes } = document;
    const fileKey = await dispatch(readFileKey(document));
    if (contentUrl === null) throw createClientError('document_not_uploaded');
    const ciphertext = await dispatch(loadCiphertext(contentUrl, sizeBytes));
    try {
      return { base64: await decryptFile(cipher, ciphertext, fileKey), mimeType };
    } catch (error) {
      // A retry must download the file instead of reading the same corrupt copy.
      await dispatch(evictCiphertext(contentUrl));
      throw error;
    }
  };
}

/** A received file is never cached, so that revocation and expiry apply to every opening. */
function loadSharedFile(share: ShareAccessResponse): OfflineThunk<FileContent> {
  return async (dispatch, _getState, { cipher }) => {
    const { contentUrl, documentId, mimeType, sealedKey, sizeBytes } = share;
    const accountKey = await dispatch(requireAccountKey());
    const fileKey = await unsealFileKey(cipher, sealedKey, { accountKey, documentId });
    const ciphertext = await dispatch(downloadCiphertext(contentUrl, sizeBytes));
    return { base64: await decryptFile(cipher, ciphertext, fileKey), mimeType };
  };
}

export function useDocumentFile(document: DocumentResponse | undefined): DecryptedFile {
  return useDecryptedFile(document, loadDocumentFile);
}

export function useSharedFile(share: ShareAccessResponse | undefined): DecryptedFile {
  return useDecryptedFile(share, loadSharedFile);
}

/** Returns a function that makes the `sealedKey` of a share. */
export function useSealDocumentKey(): SealDocumentKey {
  const dispatch = useAppDispatch();
  const { cipher } = useServices();
  return async (document, recipientPublicKey) => {
    const fileKey = await dispatch(readFileKey(document));
    return sealFileKey(cipher, fileKey, { recipientPublicKey, documentId: document.id });
  };
}
