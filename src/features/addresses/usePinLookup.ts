import { skipToken } from '@reduxjs/toolkit/query';

import { useFindNearestAddressQuery } from '@/api';
import { useIsOnline } from '@/offline';

import { getPinOutcome, type PinOutcome, type PinPosition } from './pinOutcome';

type PinLookup =
  | PinOutcome
  | { status: 'unplaced' | 'loading' | 'offline' }
  | { status: 'error'; retry: () => void };

/** Never returns the outcome of an earlier `position`. */
export function usePinLookup(position: PinPosition | null, unmatchedText?: string): PinLookup {
  const isOnline = useIsOnline();
  const { currentData, isError, refetch } = useFindNearestAddressQuery(
    isOnline && position ? position : skipToken,
  );
  if (!isOnline) return { status: 'offline' };
  if (!position) return { status: 'unplaced' };
  if (currentData) return getPinOutcome(position, currentData, unmatchedText);
  return isError ? { status: 'error', retry: () => void refetch() } : { status: 'loading' };
}
