import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

interface StoreProduct {
  productId: string;
  /** Formatted by the store, in the currency of the user's store account. */
  displayPrice: string;
}

export interface StorePurchase {
  id: string;
  productId: string;
  /** Null for a purchase made outside the app, such as a promotional code. */
  accountId: string | null;
  /** The App Store's signed transaction, or Google Play's purchase JSON. */
  receipt: string;
  /** Google Play's signature of `receipt`. */
  signature: string | null;
}

export type PurchaseResult =
  { status: 'purchased'; purchase: StorePurchase } | { status: 'pending' | 'cancelled' | 'failed' };

/** Consumable products of the phone's app store. Each call rejects if the store is unreachable. */
export interface StoreBilling {
  store: 'app_store' | 'google_play';
  /** Omits the `productIds` that the store does not sell. */
  getProducts(productIds: string[]): Promise<StoreProduct[]>;
  /** Opens the store's payment sheet. The store signs `accountId` into the receipt. */
  purchaseProduct(productId: string, accountId: string): Promise<PurchaseResult>;
  /** Returns the paid purchases that `finishPurchase` has not been called for. */
  getUnfinishedPurchases(): Promise<StorePurchase[]>;
  finishPurchase(purchaseId: string): Promise<void>;
  /** Reports a payment that completes outside `purchaseProduct`. Returns the unsubscriber. */
  addPurchaseListener(listener: () => void): () => void;
}

/** The native module in `modules/store-billing`. */
interface StoreBillingModule extends Omit<StoreBilling, 'store' | 'addPurchaseListener'> {
  addListener(eventName: 'onPurchasesChanged', listener: () => void): { remove(): void };
}

export function createDeviceStoreBilling(): StoreBilling {
  const nativeModule = requireNativeModule<StoreBillingModule>('StoreBilling');
  return {
    store: Platform.OS === 'ios' ? 'app_store' : 'google_play',
    getProducts: (productIds) => nativeModule.getProducts(productIds),
    purchaseProduct: (productId, accountId) => nativeModule.purchaseProduct(productId, accountId),
    getUnfinishedPurchases: () => nativeModule.getUnfinishedPurchases(),
    finishPurchase: (purchaseId) => nativeModule.finishPurchase(purchaseId),
    addPurchaseListener(listener) {
      const subscription = nativeModule.addListener('onPurchasesChanged', listener);
      return () => subscription.remove();
    },
  };
}
