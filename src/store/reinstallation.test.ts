import { SESSION_KEY } from '@/api/ApiClient';
import { createFakeServer, TEST_USER } from '@test/fakeServer';
import { createFakeServices } from '@test/fakeServices';

import { getAccountKeyName } from './accountKey';
import { runWithStore } from './sharedStore';

async function launchAfterReinstallation() {
  jest.useFakeTimers();
  const server = createFakeServer();
  const installation = { hasAppFiles: () => false };
  const services = createFakeServices({ server, services: { installation } });
  await services.secureStore.setItem(getAccountKeyName(TEST_USER.id), 'account-key');
  const userId = await runWithStore(services, async (store) => store.getState().session.userId);
  await jest.advanceTimersByTimeAsync(0);
  return { server, secureStore: services.secureStore, userId };
}

test('a session that outlived the app files is removed and revoked', async () => {
  const { server, secureStore, userId } = await launchAfterReinstallation();

  expect(userId).toBeNull();
  expect(await secureStore.getItem(SESSION_KEY)).toBeNull();
  expect(server.getRequests('POST /auth/sign-out')).toHaveLength(1);
});

test("a reinstallation keeps the vault's account key", async () => {
  const { secureStore } = await launchAfterReinstallation();

  expect(await secureStore.getItem(getAccountKeyName(TEST_USER.id))).toBe('account-key');
});
