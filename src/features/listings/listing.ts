import type { ListingCard } from '@/api';

/** `matchScore` is null for a buyer without a profile, and absent from the seller's responses. */
export type Listing = ListingCard & { matchScore?: number | null };

/** In descending order of appeal. */
const AMENITIES = ['garden', 'terrace', 'balcony', 'parking', 'cellar'] as const;

export function listAmenities(listing: Listing): (typeof AMENITIES)[number][] {
  return AMENITIES.filter((amenity) => listing[amenity]);
}
