export { getSaleTimelineHref } from './hrefs';
export { NegotiationFallback } from './NegotiationFallback';
export { OfferCard } from './OfferCard';
export { findOpenOffer, findStandingSale } from './offerRules';
export { OfferSheet } from './OfferSheet';
export { useCacheNegotiation, useCanMakeOffer } from './useNegotiation';
