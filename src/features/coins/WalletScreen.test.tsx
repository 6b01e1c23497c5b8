import { act, screen, within } from '@testing-library/react-native';

import { serveCoins } from '@test/coinFixtures';
import { createFakeStoreBilling } from '@test/fakeStoreBilling';
import {
  advanceTime,
  createFakeServer,
  pressButton,
  refuse,
  renderScreen,
  TEST_USER,
} from '@test/index';

import { WalletScreen } from './WalletScreen';

const BUY_LABEL = 'Buy 10 coins for €2.99';

function createServer(wallet) {
  return serveCoins(createFakeServer(), wallet);
}

function renderWallet(server = createServer()) {
  return renderScreen(<WalletScreen />, { server });
}

function expectBalance(text) {
  expect(within(screen.getByTestId('coin-balance')).getByLabelText(text)).toBeVisible();
}

function serveTwoHistoryPages(server) {
  const createdAt = '2027-01-08T10:00:00Z';
  return server.on('GET /coins/transactions', ({ query }) =>
    query.cursor
      ? { items: [{ id: '1', reason: 'welcome', delta: 5, createdAt }], nextCursor: null }
      : { items: [{ id: '2', reason: 'bill', delta: -2, createdAt }], nextCursor: 'next' },
  );
}

describe('the wallet', () => {
  test('shows the costs that the server sets', async () => {
    await renderWallet(createServer({ costs: { bill: 7 } }));
    expect(screen.getByText('7 coins')).toBeVisible();
  });

  test('says how many coins are on hold', async () => {
    await renderWallet(createServer({ reserved: 3 }));
    expect(screen.getByText('3 are on hold for work in progress')).toBeVisible();
  });

  test('appends the earlier page of the history', async () => {
    await renderWallet(serveTwoHistoryPages(createServer()));
    await pressButton('Show earlier');
    expect(screen.getByText('−2 coins')).toBeVisible();
    expect(screen.getByText('+5 coins')).toBeVisible();
    expect(screen.queryByText('Show earlier')).toBeNull();
  });

  test('opens offline after a restart', async () => {
    const { services, unmount } = await renderWallet(serveTwoHistoryPages(createServer()));
    await advanceTime(1000);
    unmount();
    services.connectivity.setOnline(false);
    await renderScreen(<WalletScreen />, { services });
    expectBalance('5 coins');
    expect(screen.getByText('−2 coins')).toBeVisible();
  });

  test('loads on a retry after a failure', async () => {
    const server = createServer().on('GET /coins', refuse(500, 'internal_server_error'));
    await renderWallet(server);
    serveCoins(server);
    await pressButton('Try again');
    expectBalance('5 coins');
  });
});

describe('a top-up', () => {
  test('posts the receipt and adds the coins', async () => {
    const { server, services } = await renderWallet();
    await pressButton(BUY_LABEL);
    expect(services.storeBilling.purchaseProduct).toHaveBeenCalledWith('coins_10', TEST_USER.id);
    expect(server.getRequests('POST /coins/purchases')[0].body).toMatchObject({
      store: 'app_store',
      receipt: 'receipt-of-purchase-1',
    });
    expect(services.storeBilling.finishPurchase).toHaveBeenCalledWith('purchase-1');
    expectBalance('15 coins');
  });

  test.each(['pending', 'cancelled', 'failed'])('changes nothing when %s', async (status) => {
    const { server, services } = await renderWallet();
    services.storeBilling.purchaseProduct.mockResolvedValue({ status });
    await pressButton(BUY_LABEL);
    expect(server.getRequests('POST /coins/purchases')).toEqual([]);
    expectBalance('5 coins');
  });

  test('reports a store that is unreachable', async () => {
    const { services } = await renderWallet();
    services.storeBilling.purchaseProduct.mockRejectedValue(new Error('Disconnected.'));
    await pressButton(BUY_LABEL);
    expect(screen.getByRole('alert')).toHaveTextContent(/store couldn’t complete the purchase/);
  });

  test.each([
    [503, 'service_unavailable', /you won’t pay twice/],
    [400, 'invalid_receipt', /couldn’t verify this purchase/],
    [409, 'purchase_of_another_account', /belongs to another Soglia account/],
    [409, 'purchase_pending', /waiting for approval/],
  ])('stays unfinished after %i %s', async (status, code, expectedMessage) => {
    const server = createServer().on('POST /coins/purchases', refuse(status, code));
    const { services } = await renderWallet(server);
    await pressButton(BUY_LABEL);
    expect(screen.getByText(expectedMessage)).toBeVisible();
    expect(services.storeBilling.finishPurchase).not.toHaveBeenCalled();
  });

  test('is not paid again on a retry', async () => {
    const server = createServer().on('POST /coins/purchases', refuse(503, 'service_unavailable'));
    const { services } = await renderWallet(server);
    await pressButton(BUY_LABEL);
    serveCoins(server);
    await pressButton('Try again');
    expect(services.storeBilling.purchaseProduct).toHaveBeenCalledTimes(1);
    expectBalance('15 coins');
  });

  test('is paid again when the previous one was credited but not finished', async () => {
    const { services } = await renderWallet();
    services.storeBilling.finishPurchase.mockRejectedValueOnce(new Error('Disconnected.'));
    await pressButton(BUY_LABEL);
    await pressButton(BUY_LABEL);
    expect(services.storeBilling.purchaseProduct).toHaveBeenCalledTimes(2);
    expect(await services.storeBilling.getUnfinishedPurchases()).toEqual([]);
  });

  test('shows the store’s own price text', async () => {
    const storeBilling = createFakeStoreBilling();
    storeBilling.getProducts.mockResolvedValue([
      { productId: 'coins_10', displayPrice: 'CHF 3.00' },
    ]);
    await renderScreen(<WalletScreen />, { server: createServer(), services: { storeBilling } });
    expect(screen.getByRole('button', { name: 'Buy 10 coins for CHF 3.00' })).toBeVisible();
    expect(screen.queryByRole('button', { name: /Buy 30 coins/ })).toBeNull();
  });

  test('is not offered for a store that the server cannot verify', async () => {
    const packs = { items: [{ productId: 'coins_10', coinCount: 10 }], stores: ['google_play'] };
    await renderWallet(createServer().on('GET /coins/packs', packs));
    expect(screen.queryByRole('button', { name: BUY_LABEL })).toBeNull();
    expect(screen.getByText('Top-ups aren’t available at the moment.')).toBeVisible();
  });

  test('is disabled offline', async () => {
    const { services } = await renderWallet();
    act(() => services.connectivity.setOnline(false));
    expect(screen.getByRole('button', { name: BUY_LABEL })).toBeDisabled();
    expect(screen.getByText('You need a connection to top up.')).toBeVisible();
  });
});
