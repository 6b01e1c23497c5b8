import type { MarketListing, MarketListingDetail } from '@/api';

/** `matchScore` is null for a buyer without a profile, and absent from the seller's responses. */
export type Listing = Omit<MarketListing, 'matchScore'> & { matchScore?: number | null };

/** The fields that a buyer's and the seller's responses share. */
export type ListingDetail = Listing &
  Pick<MarketListingDetail, 'text' | 'zone' | 'photos' | 'floorPlan' | 'priceHistory'>;

/** In descending order of appeal. */
const AMENITIES = ['garden', 'terrace', 'balcony', 'parking', 'cellar'] as const;

export function listAmenities(listing: Listing): (typeof AMENITIES)[number][] {
  return AMENITIES.filter((amenity) => listing[amenity]);
}
