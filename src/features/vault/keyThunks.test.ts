import { act } from '@testing-library/react-native';

import { useAppDispatch, useSession } from '@/store';
import { advanceTime, failNetwork, renderStoreHook, TEST_TOKENS, TEST_USER } from '@test/index';
import vector from '@test/storedFiles/vaultVersion1.json';
import {
  ACCOUNT_KEY_NAME,
  addVaultRoutes,
  createUnlockedServices,
  VAULT_KEYS,
} from '@test/vaultFixtures';

import { applyKeyChange } from './keyQueries';
import { resetVault, saveRecoveryCode, unlockVault } from './keyThunks';
import { useSyncVaultKeys, useVaultState } from './useVaultState';

const NO_KEYS = { publicKey: null, wrappedKeys: null };
const KEYS_WITHOUT_RECOVERY = { ...VAULT_KEYS, wrappedKeys: null };
const OTHER_CODE = 'A'.repeat(24);

function usePhone() {
  useSyncVaultKeys();
  return { vault: useVaultState(), session: useSession(), dispatch: useAppDispatch() };
}

async function launchPhone({
  keys,
  server = addVaultRoutes(undefined, { keys }),
  ...options
} = {}) {
  const { result, services, unmount } = await renderStoreHook(usePhone, { server, ...options });
  /** Returns the rejection of `action`, if any. */
  async function runAction(action) {
    let rejection;
    await act(async () => {
      Promise.resolve(action(result.current)).catch((error) => (rejection = error));
    });
    await advanceTime(100);
    await advanceTime(100);
    return rejection;
  }
  await runAction(() => {});
  return {
    server,
    services,
    unmount,
    runAction,
    changeKeys: (change) => runAction(({ dispatch }) => dispatch(applyKeyChange(change))),
    getStatus: () => result.current.vault.status,
    readKey: () => services.secureStore.getItem(ACCOUNT_KEY_NAME),
  };
}

test('the first sign-in registers a public key and nothing secret', async () => {
  const phone = await launchPhone({ keys: NO_KEYS });

  expect(phone.getStatus()).toBe('needsRecoveryCode');
  expect(phone.server.getBodies('POST /vault/keys')).toEqual([{ publicKey: expect.any(String) }]);
  expect(phone.server.vault.keys.publicKey).not.toBe(await phone.readKey());
});

test('a retried registration offers the same key', async () => {
  const server = addVaultRoutes(undefined, { keys: NO_KEYS }).on('POST /vault/keys', failNetwork());
  const phone = await launchPhone({ server });

  await phone.runAction(({ vault }) => vault.retry());

  const [firstBody, ...laterBodies] = server.getBodies('POST /vault/keys');
  expect(laterBodies).toEqual([firstBody]);
});

test('the phone that registers second is locked', async () => {
  const server = addVaultRoutes();
  server.on('GET /vault/keys', () =>
    server.getRequests('POST /vault/keys').length > 0 ? VAULT_KEYS : NO_KEYS,
  );

  const phone = await launchPhone({ server });

  expect(phone.getStatus()).toBe('locked');
});

test('a key that cannot be stored is not registered', async () => {
  const services = createUnlockedServices();
  await services.secureStore.removeItem(ACCOUNT_KEY_NAME);
  jest.spyOn(services.secureStore, 'setItem').mockRejectedValue(new Error('Keychain is locked'));

  const phone = await launchPhone({ keys: NO_KEYS, services });

  expect(phone.getStatus()).toBe('error');
  expect(phone.server.vault.keys).toEqual(NO_KEYS);
});

test.each([NO_KEYS, VAULT_KEYS])('a failed read never replaces the key (%#)', async (keys) => {
  const { secureStore } = createUnlockedServices();
  const getItem = (name) =>
    name === ACCOUNT_KEY_NAME
      ? Promise.reject(new Error('Keychain is locked'))
      : secureStore.getItem(name);

  const phone = await launchPhone({ keys, services: { secureStore: { ...secureStore, getItem } } });
  await phone.changeKeys(resetVault());

  expect(phone.getStatus()).toBe('error');
  expect(await secureStore.getItem(ACCOUNT_KEY_NAME)).toBe(vector.accountKey);
  expect(phone.server.vault.keys).toEqual(keys);
});

test('the recovery code unlocks a new phone', async () => {
  const phone = await launchPhone();

  await phone.changeKeys(unlockVault(vector.recoveryCode));

  expect(phone.getStatus()).toBe('ready');
  expect(await phone.readKey()).toBe(vector.accountKey);
});

test('a wrong code never replaces the key', async () => {
  const phone = await launchPhone({ services: createUnlockedServices() });

  const error = await phone.changeKeys(unlockVault(OTHER_CODE));

  expect(error.code).toBe('wrong_recovery_code');
  expect(await phone.readKey()).toBe(vector.accountKey);
});

test('a new recovery code replaces the old one', async () => {
  const oldPhone = await launchPhone({ services: createUnlockedServices() });
  await oldPhone.changeKeys(saveRecoveryCode(OTHER_CODE));
  const newPhone = await launchPhone({ server: oldPhone.server });

  await newPhone.changeKeys(unlockVault(vector.recoveryCode));
  expect(newPhone.getStatus()).toBe('locked');

  await newPhone.changeKeys(unlockVault(OTHER_CODE));
  expect(newPhone.getStatus()).toBe('ready');
});

test('a reset gives a locked phone a new key that needs a recovery code', async () => {
  const phone = await launchPhone();

  await phone.changeKeys(resetVault());

  expect(phone.getStatus()).toBe('needsRecoveryCode');
});

test('a reset made while the app was closed locks the vault at launch', async () => {
  const { server, services, unmount } = await launchPhone({ services: createUnlockedServices() });
  unmount();
  server.vault.keys = { publicKey: 'another-public-key', wrappedKeys: null };

  const phone = await launchPhone({ server, services });

  expect(phone.getStatus()).toBe('locked');
});

test('a phone with the valid key does not reset the vault', async () => {
  const phone = await launchPhone({ services: createUnlockedServices() });

  await phone.changeKeys(resetVault());

  expect(phone.server.getRequests('POST /vault/reset')).toEqual([]);
  expect(await phone.readKey()).toBe(vector.accountKey);
});

test.each([
  ['keeps the key while no recovery code exists', KEYS_WITHOUT_RECOVERY, vector.accountKey],
  ['removes a key that a recovery code restores', VAULT_KEYS, null],
])('a sign-out %s', async (_name, keys, expectedKey) => {
  const phone = await launchPhone({ keys, services: createUnlockedServices() });

  await phone.runAction(({ session }) => session.signOut());

  expect(await phone.readKey()).toBe(expectedKey);
});

test('another user of the phone gets another key', async () => {
  const phone = await launchPhone({
    keys: KEYS_WITHOUT_RECOVERY,
    services: createUnlockedServices(),
  });
  await phone.runAction(({ session }) => session.signOut());
  phone.server.vault.keys = NO_KEYS;

  const user = { ...TEST_USER, id: 'other-user' };
  await phone.runAction(({ session }) => session.startSession({ ...TEST_TOKENS, user }));

  expect([null, vector.publicKey]).not.toContain(phone.server.vault.keys.publicKey);
  expect(await phone.readKey()).toBe(vector.accountKey);
});
