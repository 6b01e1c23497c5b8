import { getAccountKeyName } from '@/store';

import { createFakeServer, respondWithFile, TEST_USER } from './fakeServer';
import { createFakeServices } from './fakeServices';
import vector from './storedFiles/vaultVersion1.json';

export const ACCOUNT_KEY_NAME = getAccountKeyName(TEST_USER.id);
export const VAULT_KEYS = { publicKey: vector.publicKey, wrappedKeys: vector.wrappedKeys };

/** The decrypted content of `VAULT_DOCUMENT`. */
export const VAULT_FILE = { base64: vector.plaintext, mimeType: 'application/pdf' };

export const VAULT_DOCUMENT = {
  id: vector.documentId,
  homeId: 'home-1',
  createdAt: '2026-03-02T09:00:00Z',
  type: 'deed',
  title: 'Deed of purchase',
  mimeType: VAULT_FILE.mimeType,
  sizeBytes: 42,
  pageCount: null,
  recipientCount: 0,
  sharedUntil: null,
  wrappedKey: vector.wrappedKey,
  contentUrl: `/homes/home-1/documents/${vector.documentId}/content`,
};

/** Adds the routes of the keys and documents to `server`. `server.vault` holds their state. */
export function addVaultRoutes(
  server = createFakeServer(),
  { keys = VAULT_KEYS, documents = [] } = {},
) {
  const vault = {
    keys,
    documents: new Map(documents.map((document) => [document.id, document])),
    contents: new Map([[VAULT_DOCUMENT.id, vector.ciphertext]]),
  };
  const replaceKeys = ({ body }) => (vault.keys = { wrappedKeys: null, ...body });
  const saveDocument = (id, fields) =>
    vault.documents.set(id, { ...vault.documents.get(id), ...fields }).get(id);
  const path = '/homes/:homeId/documents';

  server
    .on('GET /vault/keys', () => vault.keys)
    .on('POST /vault/keys', (request) => (vault.keys.publicKey ? vault.keys : replaceKeys(request)))
    .on('PUT /vault/recovery', replaceKeys)
    .on('POST /vault/reset', (request) => {
      vault.documents.clear();
      return replaceKeys(request);
    })
    .on(`GET ${path}`, () => ({ items: [...vault.documents.values()], nextCursor: null }))
    .on(`POST ${path}`, ({ params, body }) =>
      saveDocument(body.id, { ...VAULT_DOCUMENT, ...params, ...body, contentUrl: null }),
    )
    .on(`PATCH ${path}/:id`, ({ params, body }) => saveDocument(params.id, body))
    .on(`DELETE ${path}/:id`, ({ params }) => void vault.documents.delete(params.id))
    .on(`PUT ${path}/:id/content`, ({ params, body, path: contentUrl }) => {
      vault.contents.set(params.id, body.file.base64);
      return saveDocument(params.id, { contentUrl });
    })
    .on(`GET ${path}/:id/content`, ({ params }) =>
      respondWithFile({
        base64: vault.contents.get(params.id),
        mimeType: 'application/octet-stream',
      }),
    );
  return Object.assign(server, { vault });
}

/** The `services` option of a signed-in phone that holds the account key of `VAULT_KEYS`. */
export function createUnlockedServices() {
  const { secureStore } = createFakeServices();
  void secureStore.setItem(ACCOUNT_KEY_NAME, vector.accountKey);
  return { secureStore };
}
