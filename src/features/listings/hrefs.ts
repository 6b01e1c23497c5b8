export function getListingHref(listingId: string): `/listings/${string}` {
  return `/listings/${listingId}`;
}
