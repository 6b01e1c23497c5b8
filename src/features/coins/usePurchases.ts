import noop from 'lodash/noop';
import partition from 'lodash/partition';
import { useTranslation } from 'react-i18next';

import { api, useRedeemPurchaseMutation } from '@/api';
import { useServices, type StorePurchase } from '@/platform';
import { useAppDispatch, useSession } from '@/store';
import { useShowToast } from '@/ui';

interface Purchases {
  /** Returns the signed-in user's purchases that are paid and not known to be credited. */
  getUncreditedPurchases(): Promise<StorePurchase[]>;
  /** Finishes `purchase` once the server has credited it. Otherwise rejects, and the store keeps it. */
  creditPurchase(purchase: StorePurchase): Promise<void>;
}

interface CreditState {
  /** By purchase id. A request is removed only when it fails. */
  requests: Map<string, Promise<void>>;
  creditedIds: Set<string>;
}

/**
 * One state per Redux store, shared by every caller: closing the payment sheet also returns the app
 * to the foreground, so `useBuyPack` and `useResumePurchases` see the same purchase at once.
 */
const creditStates = new WeakMap<object, CreditState>();

function getCreditState(dispatch: object): CreditState {
  const state = creditStates.get(dispatch) ?? { requests: new Map(), creditedIds: new Set() };
  creditStates.set(dispatch, state);
  return state;
}

export function usePurchases(): Purchases {
  const { t } = useTranslation('coins');
  const { haptics, storeBilling } = useServices();
  const { userId } = useSession();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const [redeemPurchase] = useRedeemPurchaseMutation();

  /** After a failure the store lists the purchase again, and the server credits it only once. */
  function finishPurchase(purchase: StorePurchase): Promise<void> {
    return storeBilling.finishPurchase(purchase.id).catch(noop);
  }

  async function requestCredit(purchase: StorePurchase): Promise<void> {
    const { id, productId, receipt, signature } = purchase;
    const { coinCount, balance } = await redeemPurchase({
      purchaseRequest: { store: storeBilling.store, productId, receipt, signature },
    }).unwrap();
    getCreditState(dispatch).creditedIds.add(id);
    dispatch(
      api.util.updateQueryData('getWallet', undefined, (wallet) => {
        wallet.balance = balance;
        wallet.available = balance - wallet.reserved;
      }),
    );
    dispatch(api.util.invalidateTags(['coins']));
    await finishPurchase(purchase);
    haptics.playSuccess();
    showToast({ tone: 'success', message: t('topUp.credited', { count: coinCount }) });
  }

  return {
    async getUncreditedPurchases() {
      const { creditedIds } = getCreditState(dispatch);
      const purchases = await storeBilling.getUnfinishedPurchases();
      const [credited, uncredited] = partition(purchases, ({ id }) => creditedIds.has(id));
      await Promise.all(credited.map(finishPurchase));
      return uncredited.filter(({ accountId }) => accountId === null || accountId === userId);
    },

    creditPurchase(purchase) {
      const { requests } = getCreditState(dispatch);
      const request =
        requests.get(purchase.id) ??
        requestCredit(purchase).catch((error: unknown) => {
          requests.delete(purchase.id);
          throw error;
        });
      requests.set(purchase.id, request);
      return request;
    },
  };
}
