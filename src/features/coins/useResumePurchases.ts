import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import { useIsOnline } from '@/offline';
import { useServices } from '@/platform';

import { usePurchases } from './usePurchases';

/**
 * Credits unfinished purchases at launch, on reconnection, on return to the foreground and when the
 * store reports a payment. A purchase that fails stays with the store until the next of these.
 */
export function useResumePurchases(): void {
  const { storeBilling } = useServices();
  const isOnline = useIsOnline();
  const { getUncreditedPurchases, creditPurchase } = usePurchases();

  const resumePurchases = useEffectEvent(async () => {
    const purchases = await getUncreditedPurchases().catch(() => []);
    await Promise.allSettled(purchases.map(creditPurchase));
  });

  useEffect(() => {
    if (!isOnline) return undefined;
    void resumePurchases();
    const removePurchaseListener = storeBilling.addPurchaseListener(() => void resumePurchases());
    const appStateSubscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') void resumePurchases();
    });
    return () => {
      removePurchaseListener();
      appStateSubscription.remove();
    };
  }, [isOnline, storeBilling]);
}
