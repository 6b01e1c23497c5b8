import { screen } from '@testing-library/react-native';
import { screen as routerScreen } from 'expo-router/testing-library';

import { failNetwork, pressButton, renderScreen } from '@test/index';
import { addVaultRoutes, createUnlockedServices } from '@test/vaultFixtures';

import { SharedDocumentBubble } from './SharedDocumentBubble';

const SHARE = {
  id: 'share-1',
  homeId: 'home-1',
  documentId: 'document-1',
  title: 'Floor plan',
  expiresAt: '2027-02-08T10:00:00Z',
};

function renderBubble({ status = 'active', isOwn = false, ...options } = {}) {
  return renderScreen(<SharedDocumentBubble share={{ ...SHARE, status }} isOwn={isOwn} />, {
    server: addVaultRoutes(),
    services: createUnlockedServices(),
    ...options,
  });
}

test.each([
  ['the recipient', {}, '/shared-documents/share-1'],
  ['the owner', { isOwn: true }, '/homes/home-1/documents/document-1'],
  ['a recipient with a locked vault', { services: {} }, '/vault'],
])('a press by %s navigates', async (_role, options, expectedPath) => {
  await renderBubble(options);

  await pressButton(/until 8 Feb/);

  expect(routerScreen).toHavePathname(expectedPath);
});

test.each([
  ['expired', 'Expired on 8 Feb'],
  ['revoked', 'Access revoked'],
])('a share that is %s says so and has no action', async (status, expectedText) => {
  await renderBubble({ status, isOwn: true });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByRole('button')).toBeNull();
});

test('a failed revocation is shown', async () => {
  const server = addVaultRoutes().on('DELETE /vault/shares/:id', () => failNetwork());
  await renderBubble({ isOwn: true, server });

  await pressButton('Revoke access to Floor plan');
  await pressButton('Revoke');

  expect(screen.getByRole('alert')).toHaveTextContent(/connection/);
});
