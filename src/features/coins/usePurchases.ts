import noop from 'lodash/noop';
import { useTranslation } from 'react-i18next';

import { api, useRedeemPurchaseMutation } from '@/api';
import { useServices, type StorePurchase } from '@/platform';
import { useAppDispatch, useSession } from '@/store';
import { useShowToast } from '@/ui';

interface Purchases {
  /** Returns the signed-in user's purchases that are paid and not finished. */
  getUnfinishedPurchases(): Promise<StorePurchase[]>;
  /** Finishes `purchase` once the server has credited it. Otherwise rejects, and the store keeps it. */
  creditPurchase(purchase: StorePurchase): Promise<void>;
}

export function usePurchases(): Purchases {
  const { t } = useTranslation('coins');
  const { haptics, storeBilling } = useServices();
  const { userId } = useSession();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const [redeemPurchase] = useRedeemPurchaseMutation();

  return {
    async getUnfinishedPurchases() {
      const purchases = await storeBilling.getUnfinishedPurchases();
      return purchases.filter(({ accountId }) => accountId === null || accountId === userId);
    },

    async creditPurchase({ id, productId, receipt, signature }) {
      const { coinCount, balance } = await redeemPurchase({
        purchaseRequest: { store: storeBilling.store, productId, receipt, signature },
      }).unwrap();
      dispatch(
        api.util.updateQueryData('getWallet', undefined, (wallet) => {
          wallet.balance = balance;
          wallet.available = balance - wallet.reserved;
        }),
      );
      dispatch(api.util.invalidateTags(['coins']));
      // After a failure the purchase is posted again, and the server credits it only once.
      await storeBilling.finishPurchase(id).catch(noop);
      haptics.playSuccess();
      showToast({ tone: 'success', message: t('topUp.credited', { count: coinCount }) });
    },
  };
}
