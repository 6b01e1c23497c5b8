import type { AddressPrecision } from '@/api';

/** The longest query that the server accepts. */
export const MAX_ADDRESS_LENGTH = 200;

/** `lat` and `lng` are null for free text. The optional fields are only displayed. */
export interface PickedAddress {
  address: string;
  lat: number | null;
  lng: number | null;
  precision?: AddressPrecision;
  city?: string | null;
  localCityName?: string | null;
  zoneName?: string | null;
  medianEurM2?: number | null;
}
