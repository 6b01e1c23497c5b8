import { screen } from '@testing-library/react-native';

import { buildHome } from '@test/homeFixtures';
import { pressButton, renderScreen } from '@test/index';
import { addVaultRoutes, createUnlockedServices, VAULT_DOCUMENT } from '@test/vaultFixtures';

import { DocumentsSection } from './DocumentsSection';

function renderSection(documentFields, services = createUnlockedServices()) {
  const documents = documentFields.map((fields, index) => ({
    ...VAULT_DOCUMENT,
    id: `document-${index}`,
    ...fields,
  }));
  const server = addVaultRoutes(undefined, { documents });
  return renderScreen(<DocumentsSection home={buildHome()} />, { server, services });
}

test('the checklist counts each sale type once', async () => {
  await renderSection([{ type: 'deed' }, { type: 'deed' }, { type: 'mortgage' }]);

  expect(screen.getByText('1 of 5')).toBeOnTheScreen();
});

test('a row states the pages and the size', async () => {
  await renderSection([{ pageCount: 14, sizeBytes: 2_200_000 }]);

  expect(screen.getByText('PDF · 14 pages · 2.1 MB')).toBeOnTheScreen();
});

test('a shared document states its recipients and expiry', async () => {
  await renderSection([{ recipientCount: 2, sharedUntil: '2099-02-08T12:00:00Z' }]);

  expect(screen.getByText('Shared with 2 people until 8 Feb')).toBeOnTheScreen();
});

test('a document of a locked vault leads to the unlock screen', async () => {
  await renderSection([{}], {});

  await pressButton(/Deed of purchase/);

  expect(screen).toHavePathname('/vault');
});
