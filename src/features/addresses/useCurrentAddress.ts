import { useEffect, useRef, useState } from 'react';

import { api, type AddressResponse } from '@/api';
import { useServices } from '@/platform';

type LocationFailure = 'denied' | 'unavailable' | 'nothingNearby' | 'lookupFailed';

interface CurrentAddressLookup {
  startLookup: () => Promise<void>;
  isLocating: boolean;
  failure: LocationFailure | null;
}

/** Calls `onFound` with the address nearest to the phone, unless the caller has unmounted. */
export function useCurrentAddress(
  onFound: (address: AddressResponse) => void,
): CurrentAddressLookup {
  const { locationProvider } = useServices();
  const [findNearestAddress] = api.endpoints.findNearestAddress.useLazyQuery();
  const [isLocating, setIsLocating] = useState(false);
  const [failure, setFailure] = useState<LocationFailure | null>(null);
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  async function findCurrentAddress(): Promise<AddressResponse | LocationFailure> {
    const location = await locationProvider.getCurrentLocation();
    if (location.status !== 'located') return location.status;
    const request = findNearestAddress({ lat: location.lat, lng: location.lng });
    const { data, isError } = await request;
    request.unsubscribe();
    return isError ? 'lookupFailed' : (data?.item ?? 'nothingNearby');
  }

  async function startLookup(): Promise<void> {
    setFailure(null);
    setIsLocating(true);
    const outcome = await findCurrentAddress();
    if (!isMounted.current) return;
    setIsLocating(false);
    if (typeof outcome === 'string') setFailure(outcome);
    else onFound(outcome);
  }

  return { startLookup, isLocating, failure };
}
