import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Text } from 'react-native';

import { api, useGetAccountQuery, useGetTaxRatesQuery } from '@/api';
import { i18n } from '@/i18n';
import { ServicesContext } from '@/platform';
import { HOME, launchApp, NEW_HOME, OTHER_USER, readStorageText } from '@test/dataLayer';
import {
  advanceTime,
  createFakeServices,
  renderStoreHook,
  TEST_TOKENS,
  TEST_USER,
} from '@test/index';
import storedFilesOfVersion0 from '@test/storedFiles/version0.json';

import { useSession } from './hooks';
import { StoreProvider } from './StoreProvider';

async function returnToForeground() {
  const [, handleChange] = AppState.addEventListener.mock.lastCall;
  await act(async () => handleChange('active'));
  await advanceTime();
}

async function writeStorage({ storageProvider }, storageId, key, value) {
  await (await storageProvider.openStorage(storageId)).setItem(key, value);
}

test('the first render of a stored session has the cached records', async () => {
  const app = await launchApp();

  const { renders } = await app.relaunch();

  expect(renders[0].records).toMatchObject([HOME]);
});

test.each([
  ['reconnection', (app) => app.setOnline(false).then(() => app.setOnline(true))],
  ['return to the foreground', returnToForeground],
])('a list is fetched again on %s', async (_name, triggerEvent) => {
  const app = await launchApp();
  app.server.homes.set(NEW_HOME.id, NEW_HOME);

  await triggerEvent(app);

  expect(app.current.records).toMatchObject([HOME, NEW_HOME]);
});

describe('a persisted query', () => {
  async function relaunchOffline({ services, unmount }, useHook) {
    unmount();
    await advanceTime();
    services.connectivity.setOnline(false);
    return renderStoreHook(useHook, { services });
  }

  test('stays stored after a failed refetch', async () => {
    const useAccount = () => useGetAccountQuery();
    const offlineLaunch = await relaunchOffline(await renderStoreHook(useAccount), useAccount);

    const { result } = await relaunchOffline(offlineLaunch, useAccount);

    expect(result.current).toMatchObject({ data: TEST_USER, error: { code: 'network_error' } });
  });

  test('that no screen shows survives a return to the foreground', async () => {
    const onlineLaunch = await renderStoreHook(() => useGetAccountQuery());
    const { result } = await relaunchOffline(onlineLaunch, api.endpoints.getAccount.useQueryState);

    await returnToForeground();

    expect(result.current.currentData).toEqual(TEST_USER);
  });
});

test('the queue survives a corrupt cache', async () => {
  jest.spyOn(console, 'log').mockImplementationOnce(() => {});
  const app = await launchApp({ isOnline: false });
  await app.runAction(({ homes }) => homes.create(NEW_HOME));

  const { current } = await app.relaunch(() =>
    writeStorage(app.services, 'cache', 'persist:cache', '{"collections'),
  );

  expect(current.records).toMatchObject([NEW_HOME]);
});

test("another user's cache is not restored", async () => {
  const app = await launchApp();
  await app.setOnline(false);
  const session = JSON.stringify({ userId: OTHER_USER.id, tokens: TEST_TOKENS });

  const { current } = await app.relaunch(() =>
    app.services.secureStore.setItem('session', session),
  );

  expect(current).toMatchObject({ records: undefined, session: { userId: OTHER_USER.id } });
});

test('the files of storage version 0 open whole', async () => {
  const services = createFakeServices({ isOnline: false });
  for (const [storageId, entries] of Object.entries(storedFilesOfVersion0)) {
    for (const [key, value] of Object.entries(entries)) {
      await writeStorage(services, storageId, key, JSON.stringify(value));
    }
  }

  const { current } = await launchApp({ services });

  expect(current).toMatchObject({
    records: [{ ...HOME, rooms: 4 }, NEW_HOME],
    coverUri: 'data:image/jpeg;base64,/9j/4AAQ',
    rejectedEdits: [{ input: { areaM2: 5 } }],
    preferences: { theme: 'dark' },
  });
});

test('a cache of version 0 loses its incomplete tax rates and keeps the other queries', async () => {
  const services = createFakeServices({ isOnline: false });
  const queries = [
    { endpointName: 'getAccount', value: TEST_USER },
    { endpointName: 'getTaxRates', value: { imu: {} } },
  ];
  const cache = { ...storedFilesOfVersion0.cache['persist:cache'], api: JSON.stringify(queries) };
  await writeStorage(services, 'cache', 'persist:cache', JSON.stringify(cache));

  const { result } = await renderStoreHook(
    () => ({ account: useGetAccountQuery().data, taxRates: useGetTaxRatesQuery().data }),
    { services },
  );

  expect(result.current).toEqual({ account: TEST_USER, taxRates: undefined });
});

test('tokens are in no storage file', async () => {
  const app = await launchApp();
  await app.runAction(({ homes }) => homes.create(NEW_HOME));

  const storedText = await readStorageText(app.services, 'cache', 'queue', 'preferences');

  expect(storedText).toContain(NEW_HOME.id);
  expect(storedText).not.toMatch(/access-1|refresh-1/);
});

describe('sign-out', () => {
  test('wipes the cache and the queue, also offline', async () => {
    const app = await launchApp({ isSignedIn: false });
    await app.signIn(TEST_USER);
    await app.setOnline(false);
    await app.runAction(({ homes }) => homes.create(NEW_HOME));

    await app.signOut();

    expect(app.current).toMatchObject({ records: undefined, session: { endReason: 'signedOut' } });
    expect(await readStorageText(app.services, 'cache', 'queue')).not.toMatch(/home-|giulia/);
  });

  test('offline is revoked once after a restart and a reconnection', async () => {
    const offlineApp = await launchApp({ isOnline: false });
    await offlineApp.signOut();
    const app = await offlineApp.relaunch();

    await app.setOnline(true);
    await returnToForeground();

    expect(app.server.getRequests('POST /auth/sign-out')).toMatchObject([
      { token: TEST_TOKENS.accessToken },
    ]);
    expect(await app.services.secureStore.getAllKeys()).toEqual([]);
  });

  test('keeps the preferences', async () => {
    const app = await launchApp();
    await app.runAction(({ preferences }) => preferences.setTheme('dark'));

    await app.signOut();

    expect((await app.relaunch()).current.preferences.theme).toBe('dark');
  });

  test('keeps the session if the secure store fails', async () => {
    const app = await launchApp();
    jest.spyOn(app.services.secureStore, 'removeItem').mockRejectedValue(new Error('Locked'));

    await expect(app.current.session.signOut()).rejects.toThrow('Locked');

    await app.runAction(({ refetch }) => refetch());
    expect(app.server.getRequests('GET /homes')[1].token).toBe(TEST_TOKENS.accessToken);
  });
});

test('the chosen language applies at launch', async () => {
  const app = await launchApp();
  await app.runAction(({ preferences }) => preferences.setLanguage('it'));

  await app.relaunch(() => i18n.changeLanguage('en'));

  expect(i18n.language).toBe('it');
});

test('a secure store that throws gives a retry, which finds the session', async () => {
  const services = createFakeServices();
  jest.spyOn(services.secureStore, 'getItem').mockRejectedValueOnce(new Error('Locked'));
  const UserId = () => <Text>{useSession().userId}</Text>;
  render(
    <ServicesContext value={services}>
      <StoreProvider renderError={(retry) => <Text onPress={retry}>Retry</Text>}>
        <UserId />
      </StoreProvider>
    </ServicesContext>,
  );

  fireEvent.press(await screen.findByText('Retry'));

  expect(await screen.findByText(TEST_USER.id)).toBeOnTheScreen();
});
