import { TEST_USER } from './fakeServer';

const DISPLAY_PRICES = { coins_10: '€2.99', coins_30: '€6.99' };

export function createFakeStoreBilling() {
  const unfinishedPurchases = new Map();
  const listeners = new Set();
  let purchaseCount = 0;

  function createPurchase(productId, accountId) {
    const id = `purchase-${++purchaseCount}`;
    const purchase = { id, productId, accountId, receipt: `receipt-of-${id}`, signature: null };
    unfinishedPurchases.set(id, purchase);
    return purchase;
  }

  return {
    store: 'app_store',
    getProducts: jest.fn(async (productIds) =>
      productIds.map((productId) => ({ productId, displayPrice: DISPLAY_PRICES[productId] })),
    ),
    purchaseProduct: jest.fn(async (productId, accountId) => ({
      status: 'purchased',
      purchase: createPurchase(productId, accountId),
    })),
    getUnfinishedPurchases: async () => [...unfinishedPurchases.values()],
    finishPurchase: jest.fn(async (purchaseId) => void unfinishedPurchases.delete(purchaseId)),
    addPurchaseListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    /** Completes a payment outside the app, as a later approval does. */
    completePayment(productId, accountId = TEST_USER.id) {
      createPurchase(productId, accountId);
      listeners.forEach((listener) => listener());
    },
  };
}
