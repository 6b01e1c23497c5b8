import { screen } from '@testing-library/react-native';

import { createClientError } from '@/api';
import { formatKeyFingerprint } from '@/features/vault';
import { buildHome } from '@test/homeFixtures';
import { advanceTime, createFakeServer, pressButton, renderScreen } from '@test/index';
import { addVaultRoutes, createUnlockedServices, VAULT_DOCUMENT } from '@test/vaultFixtures';

import { ShareDocumentSheet } from './ShareDocumentSheet';

/** The second public key of RFC 7748, section 6.1. */
const RECIPIENT_KEY = '3p7bfXt9wbTTW2HC7OQ1Nz+DQ8hbeGdNrfx+FG+IK08=';

async function renderSheet({
  document = VAULT_DOCUMENT,
  publicKey = RECIPIENT_KEY,
  services = createUnlockedServices(),
} = {}) {
  const callbacks = { onShare: jest.fn(), onClose: jest.fn() };
  const server = addVaultRoutes(createFakeServer(), { documents: [document] });
  server.on('GET /homes', { items: [buildHome({ id: document.homeId })], nextCursor: null });
  await renderScreen(
    <ShareDocumentSheet isOpen counterpart={{ name: 'Giulia', publicKey }} {...callbacks} />,
    { server, services },
  );
  await advanceTime(100);
  return callbacks;
}

test('the fingerprint and the limit of revocation show before anything is shared', async () => {
  const { onShare } = await renderSheet();

  await pressButton(/Deed of purchase/);

  expect(screen.getByText(formatKeyFingerprint(RECIPIENT_KEY))).toBeOnTheScreen();
  expect(screen.getByText(/cannot recall a copy/)).toBeOnTheScreen();
  expect(onShare).not.toHaveBeenCalled();
});

test('confirming sends a sealed key and closes the sheet', async () => {
  const { onShare, onClose } = await renderSheet();

  await pressButton(/Deed of purchase/);
  await pressButton('Share for 30 days');

  expect(onShare).toHaveBeenCalledWith({
    documentId: VAULT_DOCUMENT.id,
    recipientPublicKey: RECIPIENT_KEY,
    sealedKey: expect.any(String),
  });
  expect(onClose).toHaveBeenCalled();
});

test('a refused share shows its cause and keeps the sheet open', async () => {
  const { onShare, onClose } = await renderSheet();
  onShare.mockRejectedValue(createClientError('recipient_key_changed'));

  await pressButton(/Deed of purchase/);
  await pressButton('Share for 30 days');

  expect(screen.getByRole('alert')).toHaveTextContent(/key has changed/);
  expect(onClose).not.toHaveBeenCalled();
});

test('a document cannot be selected before its upload', async () => {
  await renderSheet({ document: { ...VAULT_DOCUMENT, contentUrl: null } });

  expect(screen.getByRole('button', { name: /Deed of purchase/ })).toBeDisabled();
});

test('a document cannot be selected while the vault is locked', async () => {
  await renderSheet({ services: {} });

  expect(screen.getByRole('button', { name: /Deed of purchase/ })).toBeDisabled();
});

test('a counterpart without a key is offered no document', async () => {
  await renderSheet({ publicKey: null });

  expect(screen.getByText(/Ask them to open Soglia/)).toBeOnTheScreen();
  expect(screen.queryByText('Deed of purchase')).toBeNull();
});
