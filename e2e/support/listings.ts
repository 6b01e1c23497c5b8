import type { Account } from './accounts';
import { createHome } from './homes';

interface ListingOptions {
  /** Fields of `createHome`. */
  home?: Record<string, unknown>;
  /** Defaults to the zone's median price for the home's area, times `zonePriceRatio`. */
  priceEur?: number;
  zonePriceRatio?: number;
  /** Adds four demo pictures and a floor plan. */
  hasPhotos?: boolean;
  text?: string;
  showsExactLocation?: boolean;
  envelopePerformanceIndex?: number;
}

/** Adds a home and publishes it through the API. Returns the seller's view of the listing. */
export async function createPublishedListing(
  account: Account,
  { home: homeFields, zonePriceRatio = 1, hasPhotos, ...fields }: ListingOptions = {},
) {
  const home = await createHome(account, {
    rooms: 3,
    energyClass: 'E',
    energyPerformanceIndex: 142.5,
    ...homeFields,
  });
  const { id } = await account.callApi('POST', '/listings', {
    homeId: home.id,
    priceEur: Math.round(home.zone.medianEurM2 * home.areaM2 * zonePriceRatio),
    text: 'Trilocale luminoso con cucina abitabile, in una strada tranquilla vicina ai mezzi.',
    ...fields,
  });
  if (hasPhotos) await account.callApi('POST', `/dev/listings/${id}/pictures`);
  return account.callApi('POST', `/listings/${id}/publish`);
}
