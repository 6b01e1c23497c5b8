import { api, type ApiServices, type CoinPackListResponse } from '@/api';

/** One of the server's packs, at the store's price. */
export interface CoinOffer {
  productId: string;
  coinCount: number;
  displayPrice: string;
}

export const { useListCoinOffersQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    listCoinOffers: build.query<CoinOffer[], void>({
      async queryFn(_argument, { extra }, _options, sendRequest) {
        const { storeBilling } = extra as ApiServices;
        const { data, error } = await sendRequest({ url: '/coins/packs' });
        if (error) return { error };
        const { items: packs, stores } = data as CoinPackListResponse;
        // The server could not credit a purchase from a store that it does not verify.
        if (!stores.includes(storeBilling.store)) return { data: [] };

        const productIds = packs.map((pack) => pack.productId);
        const products = await storeBilling.getProducts(productIds).catch(() => []);
        return {
          data: packs.flatMap(({ productId, coinCount }) => {
            const product = products.find((candidate) => candidate.productId === productId);
            return product ? [{ ...product, coinCount }] : [];
          }),
        };
      },
    }),
  }),
});
