export { EditorScreen } from './editor/EditorScreen';
export { getSaleHref } from './hrefs';
export { PRICE_RULES } from './pricing';
export { SaleEntry } from './SaleEntry';
export { SaleScreen } from './SaleScreen';
export { SellerListings } from './SellerListings';
export { useHomeListing, useOwnListings } from './useOwnListings';
export { WithdrawalNotice } from './WithdrawalNotice';
