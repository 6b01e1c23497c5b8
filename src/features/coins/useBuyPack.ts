import { useState } from 'react';

import { isTransientError, toApiError } from '@/api';
import { useServices, type PurchaseResult } from '@/platform';
import { useSession } from '@/store';

import { usePurchases } from './usePurchases';

/** With the last three, the store has taken the payment and the server has not credited it. */
export type TopUpOutcome =
  'credited' | 'cancelled' | 'pending' | 'failed' | 'delayed' | 'rejected' | 'otherAccount';

interface PackPurchase {
  /** The product whose purchase is in progress. */
  activeProductId: string | null;
  buyPack(productId: string): Promise<TopUpOutcome>;
}

export function useBuyPack(): PackPurchase {
  const { storeBilling } = useServices();
  const { userId } = useSession();
  const { getUncreditedPurchases, creditPurchase } = usePurchases();
  const [activeProductId, setActiveProductId] = useState<string | null>(null);

  /** Reuses an uncredited purchase of `productId`, so that a retry does not pay twice. */
  async function obtainPurchase(productId: string): Promise<PurchaseResult> {
    if (userId === null) return { status: 'cancelled' };
    try {
      const purchases = await getUncreditedPurchases();
      const purchase = purchases.find((candidate) => candidate.productId === productId);
      if (purchase) return { status: 'purchased', purchase };
      return await storeBilling.purchaseProduct(productId, userId);
    } catch {
      return { status: 'failed' };
    }
  }

  return {
    activeProductId,
    async buyPack(productId) {
      setActiveProductId(productId);
      try {
        const result = await obtainPurchase(productId);
        if (result.status !== 'purchased') return result.status;
        await creditPurchase(result.purchase);
        return 'credited';
      } catch (error) {
        const apiError = toApiError(error);
        if (apiError.code === 'purchase_pending') return 'pending';
        if (apiError.code === 'purchase_of_another_account') return 'otherAccount';
        return isTransientError(apiError) ? 'delayed' : 'rejected';
      } finally {
        setActiveProductId(null);
      }
    },
  };
}
