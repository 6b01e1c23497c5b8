import { act } from '@testing-library/react-native';

import { useSession } from '@/store';
import { readStorageText } from '@test/dataLayer';
import { advanceTime, renderStoreHook } from '@test/index';
import vector from '@test/storedFiles/vaultVersion1.json';
import {
  addVaultRoutes,
  createUnlockedServices,
  VAULT_DOCUMENT,
  VAULT_FILE,
} from '@test/vaultFixtures';

import { useDocumentFile } from './documentFiles';
import {
  MAX_DOCUMENT_BYTES,
  useDocumentActions,
  useDocuments,
  usePrefetchDocuments,
} from './documents';

const NEW_DOCUMENT = { type: 'deed', title: 'Rogito', file: VAULT_FILE };
const DOWNLOAD_ROUTE = 'GET /homes/:homeId/documents/:id/content';

function useFirstDocument() {
  const { records } = useDocuments('home-1');
  return {
    records,
    ...useDocumentFile(records?.[0]),
    ...useDocumentActions('home-1'),
    session: useSession(),
  };
}

async function runAction(action = () => {}) {
  await act(async () => void (await action()));
  await advanceTime(100);
  await advanceTime(100);
}

async function launchPhone({ documents, useHook = useFirstDocument, ...options } = {}) {
  const server = addVaultRoutes(undefined, { documents });
  const phone = await renderStoreHook(useHook, {
    server,
    services: createUnlockedServices(),
    ...options,
  });
  await runAction();
  return phone;
}

async function relaunchOffline({ server, services, unmount }) {
  unmount();
  await runAction(() => services.connectivity.setOnline(false));
  return launchPhone({ server, services });
}

function readCiphertexts({ fileStorageProvider }) {
  return readStorageText(
    { storageProvider: fileStorageProvider },
    'ciphertext',
    'queuedCiphertext',
  );
}

test('a document added offline opens after a restart and uploads on reconnection', async () => {
  const offlinePhone = await relaunchOffline(await launchPhone());
  await runAction(() => offlinePhone.result.current.addDocument(NEW_DOCUMENT));

  const { result, server, services } = await relaunchOffline(offlinePhone);
  expect(result.current.file).toEqual(VAULT_FILE);

  await runAction(() => services.connectivity.setOnline(true));
  expect(result.current.records).toMatchObject([{ title: 'Rogito', isWaiting: false }]);
  expect(server.vault.contents.has(result.current.records[0].id)).toBe(true);
});

test('an uploaded document opens offline without a download', async () => {
  const phone = await launchPhone();
  await runAction(() => phone.result.current.addDocument(NEW_DOCUMENT));

  const { result, server } = await relaunchOffline(phone);

  expect(result.current.file).toEqual(VAULT_FILE);
  expect(server.getRequests(DOWNLOAD_ROUTE)).toEqual([]);
});

test('only small documents are downloaded in the background', async () => {
  const largeDocument = {
    ...VAULT_DOCUMENT,
    id: 'large',
    sizeBytes: MAX_DOCUMENT_BYTES,
    contentUrl: '/large',
  };

  const { server, services } = await launchPhone({
    documents: [largeDocument, VAULT_DOCUMENT],
    useHook: () => usePrefetchDocuments('home-1'),
  });

  expect(await readCiphertexts(services)).toBe(vector.ciphertext);
  expect(server.getRequests('GET /large')).toEqual([]);
});

test('neither the plaintext nor the account key reaches a storage file or a request', async () => {
  const { result, server, services } = await relaunchOffline(await launchPhone());
  await runAction(() => result.current.addDocument(NEW_DOCUMENT));
  const storedText =
    (await readStorageText(services, 'cache', 'queue', 'images')) +
    (await readCiphertexts(services));

  await runAction(() => services.connectivity.setOnline(true));

  const exposedText = storedText + JSON.stringify(server.getBodies());
  expect(exposedText).toContain('Rogito');
  expect(exposedText).not.toContain(vector.plaintext);
  expect(exposedText).not.toContain(vector.accountKey);
});

test.each([
  ['deleting the document', (hooks) => hooks.removeDocument(VAULT_DOCUMENT.id)],
  ['signing out', (hooks) => hooks.session.signOut()],
])('%s removes the cached ciphertext', async (_name, action) => {
  const { result, services } = await launchPhone({ documents: [VAULT_DOCUMENT] });
  expect(await readCiphertexts(services)).toBe(vector.ciphertext);

  await runAction(() => action(result.current));

  expect(await readCiphertexts(services)).toBe('');
});

test('a retry replaces a corrupt download', async () => {
  const server = addVaultRoutes(undefined, { documents: [VAULT_DOCUMENT] });
  server.vault.contents.set(VAULT_DOCUMENT.id, vector.ciphertext.slice(0, 60));
  const { result } = await launchPhone({ server });
  expect(result.current.error.code).toBe('decryption_failed');

  server.vault.contents.set(VAULT_DOCUMENT.id, vector.ciphertext);
  await runAction(() => result.current.retry());

  expect(result.current.file).toEqual(VAULT_FILE);
});

test('a locked vault lists its documents and opens none', async () => {
  const { result } = await launchPhone({ documents: [VAULT_DOCUMENT], services: {} });

  expect(result.current).toMatchObject({
    records: [VAULT_DOCUMENT],
    file: undefined,
    error: { code: 'vault_locked' },
  });
});

// The vault is locked, so a size within the limits fails at the next check.
test.each([
  [0, 'document_empty'],
  [MAX_DOCUMENT_BYTES, 'vault_locked'],
  [MAX_DOCUMENT_BYTES + 1, 'document_too_large'],
])('adding %i bytes to a locked vault rejects with %s', async (byteCount, code) => {
  const { result } = await launchPhone({ services: {} });
  const file = { ...VAULT_FILE, base64: Buffer.alloc(byteCount).toString('base64') };

  await expect(result.current.addDocument({ ...NEW_DOCUMENT, file })).rejects.toMatchObject({
    code,
  });
});
