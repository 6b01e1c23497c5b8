import { v4 as generateUuid } from 'uuid';

import type { StoreBilling, StorePurchase } from '@/platform';

import { showChoiceDialog } from './choiceDialog';

const PRICES_EUR: Record<string, number> = { coins_10: 4.99, coins_25: 9.99, coins_60: 19.99 };
const UNFINISHED_PURCHASES_KEY = 'store.unfinishedPurchases';
const APPROVAL_DELAY_MS = 5_000;

const listeners = new Set<() => void>();

function formatPrice(euros: number): string {
  return euros.toLocaleString(navigator.language, { style: 'currency', currency: 'EUR' });
}

function readPurchases(): StorePurchase[] {
  return JSON.parse(localStorage.getItem(UNFINISHED_PURCHASES_KEY) ?? '[]');
}

function writePurchases(purchases: StorePurchase[]): void {
  localStorage.setItem(UNFINISHED_PURCHASES_KEY, JSON.stringify(purchases));
}

function createPurchase(productId: string, accountId: string): StorePurchase {
  const id = generateUuid();
  const receipt = `stand-in:${productId}:${id}`;
  const purchase = { id, productId, accountId, receipt, signature: null };
  writePurchases([...readPurchases(), purchase]);
  return purchase;
}

/** A dialog stands in for the payment sheet. Only the development server accepts its receipts. */
export const browserStoreBilling: StoreBilling = {
  store: 'app_store',
  getProducts: async (productIds) =>
    Object.entries(PRICES_EUR)
      .filter(([productId]) => productIds.includes(productId))
      .map(([productId, euros]) => ({ productId, displayPrice: formatPrice(euros) })),

  async purchaseProduct(productId, accountId) {
    const choice = await showChoiceDialog(
      'Test store',
      `Buy ${productId}? The test store takes no money.`,
      ['Cancel', 'Decline', 'Approve later', 'Buy'],
    );
    if (choice === 'Buy') {
      return { status: 'purchased', purchase: createPurchase(productId, accountId) };
    }
    if (choice === 'Approve later') {
      setTimeout(() => {
        createPurchase(productId, accountId);
        listeners.forEach((listener) => listener());
      }, APPROVAL_DELAY_MS);
      return { status: 'pending' };
    }
    return { status: choice === 'Decline' ? 'failed' : 'cancelled' };
  },

  getUnfinishedPurchases: async () => readPurchases(),
  finishPurchase: async (purchaseId) =>
    writePurchases(readPurchases().filter(({ id }) => id !== purchaseId)),

  addPurchaseListener(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
