import type { MarketListing, MarketListingDetail } from '@/api';
import type { Amenity } from '@/features/homeAttributes';

/** `matchScore` is null for a buyer without a profile, and absent from the seller's responses. */
export type Listing = Omit<MarketListing, 'matchScore'> & { matchScore?: number | null };

/** The fields that a buyer's and the seller's responses share. */
export type ListingDetail = Listing &
  Pick<MarketListingDetail, 'text' | 'zone' | 'photos' | 'floorPlan' | 'priceHistory'>;

const AMENITIES_BY_APPEAL: Amenity[] = ['garden', 'terrace', 'balcony', 'parking', 'cellar'];

export function listAmenities(listing: Listing): Amenity[] {
  return AMENITIES_BY_APPEAL.filter((amenity) => listing[amenity]);
}
