import { skipToken } from '@reduxjs/toolkit/query';
import { useLocalSearchParams } from 'expo-router';
import { z } from 'zod';

import { useGetListingQuery } from '@/api';
import { useHomes, type Home } from '@/features/homes';
import type { Listing } from '@/features/listings';

/** The optional route parameters of a calculator. */
export type PrefillParams = { homeId?: string; listingId?: string; price?: number };

type RouteParams = Partial<Record<keyof PrefillParams, string>>;

const priceSchema = z.coerce.number().positive();

export interface Prefill {
  home?: Home;
  listing?: Listing;
  /** In euros, for a home that the app does not store. */
  price?: number;
  /** True if the route names a home or a listing that is not available. */
  isMissing: boolean;
}

/** Returns the record of the `homeId` or `listingId` route parameter, or undefined while it loads. */
export function usePrefill(): Prefill | undefined {
  const { homeId, listingId, price } = useLocalSearchParams<RouteParams>();
  const homes = useHomes();
  const { currentData: listing, isError } = useGetListingQuery(
    listingId ? { listingId } : skipToken,
  );

  if (listingId) return listing || isError ? { listing, isMissing: !listing } : undefined;
  if (!homeId) return { price: priceSchema.safeParse(price).data, isMissing: false };
  const home = homes.records?.find(({ id }) => id === homeId);
  const isLoading = !home && !homes.error && (homes.isFetching || !homes.isComplete);
  return isLoading ? undefined : { home, isMissing: !home };
}

/** Returns the listing's asking price, the home's latest value or the `price` parameter. */
export function getPrefillPrice({ home, listing, price }: Prefill): number | undefined {
  return listing?.priceEur ?? home?.valuation?.value ?? price;
}
