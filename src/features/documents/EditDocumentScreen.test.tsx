import { buildHome } from '@test/homeFixtures';
import { fillFields, pressButton, pressControl, renderScreen } from '@test/index';
import { addVaultRoutes, VAULT_DOCUMENT } from '@test/vaultFixtures';

import { EditDocumentScreen } from './EditDocumentScreen';

const UPDATE_ROUTE = 'PATCH /homes/home-1/documents/:id';

function renderForm() {
  const server = addVaultRoutes(undefined, { documents: [VAULT_DOCUMENT] });
  return renderScreen(<EditDocumentScreen home={buildHome()} document={VAULT_DOCUMENT} />, {
    server,
  });
}

test('renaming sends only the trimmed title', async () => {
  const { server } = await renderForm();

  await fillFields({ Name: ' Rogito 2019 ' });
  await pressButton('Save document');

  expect(server.getBodies(UPDATE_ROUTE)).toEqual([{ title: 'Rogito 2019' }]);
});

test('a default title follows a change of type', async () => {
  const { server } = await renderForm();

  await pressControl('Floor plan', 'radio');
  await pressButton('Save document');

  expect(server.getBodies(UPDATE_ROUTE)).toEqual([{ type: 'floor_plan', title: 'Floor plan' }]);
});
