import { act, screen } from '@testing-library/react-native';

import { changeAppState } from '@test/appState';
import { serveCoins } from '@test/coinFixtures';
import { createFakeStoreBilling } from '@test/fakeStoreBilling';
import { advanceTime, createFakeServer, refuse, renderScreen } from '@test/index';

import { CoinPill } from './CoinPill';
import { useResumePurchases } from './useResumePurchases';

function Header() {
  useResumePurchases();
  return <CoinPill />;
}

async function launchAfterPayment({
  accountId,
  server = serveCoins(createFakeServer()),
  isOnline,
} = {}) {
  const storeBilling = createFakeStoreBilling();
  storeBilling.completePayment('coins_10', accountId);
  const view = await renderScreen(<Header />, { server, isOnline, services: { storeBilling } });
  await advanceTime(100);
  return view;
}

test('credits and finishes an interrupted purchase at launch', async () => {
  const { services } = await launchAfterPayment();
  expect(screen.getByLabelText('Wallet, 15 coins')).toBeVisible();
  expect(await services.storeBilling.getUnfinishedPurchases()).toEqual([]);
});

test('credits it on reconnection after an offline launch', async () => {
  const { services } = await launchAfterPayment({ isOnline: false });
  act(() => services.connectivity.setOnline(true));
  await advanceTime(100);
  expect(screen.getByLabelText('Wallet, 15 coins')).toBeVisible();
});

test('retries on return to the foreground', async () => {
  const server = serveCoins(createFakeServer());
  await launchAfterPayment({
    server: server.on('POST /coins/purchases', refuse(503, 'service_unavailable')),
  });
  serveCoins(server);
  await changeAppState('background', 'active');
  await advanceTime(100);
  expect(screen.getByLabelText('Wallet, 15 coins')).toBeVisible();
});

test('credits a payment that is approved while the app is open', async () => {
  const { services } = await renderScreen(<Header />, { server: serveCoins(createFakeServer()) });
  services.storeBilling.completePayment('coins_10');
  await advanceTime(100);
  expect(screen.getByLabelText('Wallet, 15 coins')).toBeVisible();
});

test('leaves the purchase of another account with the store', async () => {
  const { server, services } = await launchAfterPayment({ accountId: 'another-user' });
  expect(server.getRequests('POST /coins/purchases')).toEqual([]);
  expect(services.storeBilling.finishPurchase).not.toHaveBeenCalled();
});

test('credits once when the store and the return to the foreground both report a payment', async () => {
  const server = serveCoins(createFakeServer());
  const { services } = await renderScreen(<Header />, { server });
  await changeAppState('background');
  services.storeBilling.completePayment('coins_10');
  await changeAppState('active');
  await advanceTime(100);
  expect(server.getRequests('POST /coins/purchases')).toHaveLength(1);
  expect(services.haptics.playSuccess).toHaveBeenCalledTimes(1);
});

test('retries a failed finish without announcing the coins again', async () => {
  const { services } = await renderScreen(<Header />, { server: serveCoins(createFakeServer()) });
  services.storeBilling.finishPurchase.mockRejectedValueOnce(new Error('Disconnected.'));
  services.storeBilling.completePayment('coins_10');
  await advanceTime(100);
  await changeAppState('background', 'active');
  await advanceTime(100);
  expect(await services.storeBilling.getUnfinishedPurchases()).toEqual([]);
  expect(services.haptics.playSuccess).toHaveBeenCalledTimes(1);
});
