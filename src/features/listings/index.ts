export { getListingHref } from './hrefs';
export type { Listing } from './listing';
export { ListingCard, ListingCardSkeleton } from './ListingCard';
export { ListingContent } from './ListingContent';
export { GALLERY_HEIGHT, ListingGallery } from './ListingGallery';
export { ListingCover, ListingImage } from './ListingImage';
export { ListingRow } from './ListingRow';
export { useOpenedListing } from './openedListing';
export { useListingText } from './useListingText';
