export { EditorScreen } from './editor/EditorScreen';
export { getOwnListingHref } from './hrefs';
export { OwnListingEntry } from './OwnListingEntry';
export { OwnListingScreen } from './OwnListingScreen';
export { SellerListings } from './SellerListings';
export { useHomeListing, useOwnListings } from './useOwnListings';
export { WithdrawalNotice } from './WithdrawalNotice';
