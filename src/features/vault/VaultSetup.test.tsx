import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, pressButton, renderScreen } from '@test/index';
import { addVaultRoutes, createUnlockedServices, VAULT_KEYS } from '@test/vaultFixtures';

import { VaultSetup } from './VaultSetup';

const KEYS_WITHOUT_RECOVERY = { ...VAULT_KEYS, wrappedKeys: null };

async function renderSetup({ keys, services } = {}) {
  const server = addVaultRoutes(undefined, { keys });
  await renderScreen(<VaultSetup />, { server, services });
  await advanceTime(100);
  return server;
}

test('a recovery code that is typed back wrongly is not saved', async () => {
  const server = await renderSetup({
    keys: KEYS_WITHOUT_RECOVERY,
    services: createUnlockedServices(),
  });
  await pressButton('I’ve saved it');

  fireEvent.changeText(screen.getByLabelText('Recovery code'), 'A'.repeat(24));
  await pressButton('Confirm code');

  expect(screen.getByText(/doesn’t match/)).toBeVisible();
  expect(server.getRequests('PUT /vault/recovery')).toEqual([]);
});

test('an incomplete code is reported with its length', async () => {
  await renderSetup();

  fireEvent.changeText(screen.getByLabelText('Recovery code'), '7K2M-9QXD');
  await pressButton('Unlock');

  expect(screen.getByText(/You entered 8/)).toBeVisible();
});

test('a locked vault without a recovery code does not ask for one', async () => {
  await renderSetup({ keys: KEYS_WITHOUT_RECOVERY });

  expect(screen.getByText('The key is on your other phone')).toBeVisible();
});

test('a reset requires the typed word', async () => {
  const server = await renderSetup();
  await pressButton(/Reset the vault/);

  await pressButton('Delete documents and reset');
  expect(server.getRequests('POST /vault/reset')).toEqual([]);

  fireEvent.changeText(screen.getByLabelText(/^Type RESET/), 'reset ');
  await pressButton('Delete documents and reset');
  expect(screen.getByText('Save this code')).toBeVisible();
});

test('a reset requires the device authentication', async () => {
  const server = addVaultRoutes();
  const { services } = await renderScreen(<VaultSetup />, { server });
  services.biometrics.authenticate.mockResolvedValue('cancelled');
  await advanceTime(100);
  await pressButton(/Reset the vault/);
  fireEvent.changeText(screen.getByLabelText(/^Type RESET/), 'RESET');

  await pressButton('Delete documents and reset');

  expect(screen.getByText(/couldn’t confirm it’s you/)).toBeVisible();
  expect(server.getRequests('POST /vault/reset')).toEqual([]);
});
