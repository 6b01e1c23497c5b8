import { act } from '@testing-library/react-native';

import { api } from '@/api';
import { LockProvider, useLock } from '@/features/lock';
import { useAppDispatch, useSession } from '@/store';
import { advanceTime, createFakeServer, renderScreen, renderStoreHook } from '@test/index';
import { buildPulse } from '@test/marketPulseFixtures';

import { MarketWidgetUpdates } from './MarketWidgetUpdates';
import { refreshMarketPulse } from './refreshMarketPulse';

function createPulseServer() {
  return createFakeServer().on('GET /market-pulse', buildPulse());
}

function getSnapshot({ marketWidget }) {
  return marketWidget.showSnapshot.mock.lastCall[0];
}

async function renderUpdates() {
  const onRender = jest.fn();
  function Controls() {
    onRender({ ...useLock(), ...useSession(), dispatch: useAppDispatch() });
    return null;
  }
  const view = await renderScreen(
    <LockProvider>
      <MarketWidgetUpdates />
      <Controls />
    </LockProvider>,
    { server: createPulseServer() },
  );
  async function runAction(action) {
    await act(async () => void (await action(onRender.mock.lastCall[0])));
    await advanceTime();
  }
  return { ...view, runAction };
}

test.each(['alerts', 'market', { type: 'collection', id: '/homes' }])(
  'invalidating %j updates the widget',
  async (tag) => {
    const { server, services, runAction } = await renderUpdates();
    server.on('GET /market-pulse', buildPulse({ newMatchCount: 1 }));
    await runAction(({ dispatch }) => dispatch(api.util.invalidateTags([tag])));
    expect(getSnapshot(services).message).toBe('1 new match');
  },
);

test('enabling the lock replaces the user’s zone, without a connection', async () => {
  const { services, runAction } = await renderUpdates();
  expect(getSnapshot(services).title).toBe('Pigneto');
  act(() => services.connectivity.setOnline(false));
  await runAction(({ saveSetting }) => saveSetting(true));
  expect(getSnapshot(services).title).toBe('Roma, typical zone');
});

test('signing out clears the figures', async () => {
  const { services, runAction } = await renderUpdates();
  await runAction(({ signOut }) => signOut());
  expect(getSnapshot(services).figures).toBeUndefined();
});

describe('refreshMarketPulse', () => {
  async function refreshWidget({ isLockEnabled = false, ...options } = {}) {
    const view = await renderStoreHook(useAppDispatch, { server: createPulseServer(), ...options });
    if (isLockEnabled) await view.services.secureStore.setItem('lock', 'enabled');
    const refresh = view.result.current(refreshMarketPulse());
    await advanceTime();
    await refresh;
    return view;
  }

  test('fetches the pulse and shows it', async () => {
    const { services } = await refreshWidget();
    expect(getSnapshot(services).title).toBe('Pigneto');
  });

  test('respects the lock', async () => {
    const { services } = await refreshWidget({ isLockEnabled: true });
    expect(getSnapshot(services).title).toBe('Roma, typical zone');
  });

  test('sends no request when signed out', async () => {
    const { server, services } = await refreshWidget({ isSignedIn: false });
    expect(server.getRequests('GET /market-pulse')).toEqual([]);
    expect(getSnapshot(services).figures).toBeUndefined();
  });
});
