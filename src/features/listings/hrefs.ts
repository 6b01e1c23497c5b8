import type { Href } from 'expo-router';

export function getListingHref(listingId: string): Href {
  return `/listings/${listingId}`;
}
