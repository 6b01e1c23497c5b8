import type { NearestAddressResponse } from '@/api';

import type { PickedAddress } from './pickedAddress';

export interface PinPosition {
  lat: number;
  lng: number;
}

export type PinOutcome =
  | { status: 'outside' }
  | { status: 'nearEntrance' | 'zoneOnly'; address: PickedAddress; alternative?: PickedAddress };

/** `unmatchedText` is a typed address that the register lacks; the pin gives it a position. */
export function getPinOutcome(
  position: PinPosition,
  { item, zone }: NearestAddressResponse,
  unmatchedText?: string,
): PinOutcome {
  const addressAtPin = zone && {
    ...position,
    address: unmatchedText ?? zone.name,
    zoneName: zone.name,
    medianEurM2: zone.medianEurM2,
  };
  if (item) {
    const alternative = unmatchedText && addressAtPin ? addressAtPin : undefined;
    return { status: 'nearEntrance', address: item, alternative };
  }
  return addressAtPin ? { status: 'zoneOnly', address: addressAtPin } : { status: 'outside' };
}
