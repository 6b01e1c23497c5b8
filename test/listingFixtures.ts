import type { ListingPhoto, MarketListing, MarketListingDetail } from '@/api';

export function buildListingPhoto(id: string): ListingPhoto {
  return { id, url: `/listing-photos/${id}`, thumbnailUrl: `/listing-photos/${id}/thumbnail` };
}

/** A bargain: 75 m² in Pigneto, 15% below the zone's €3,700/m². */
export function buildListingCard(fields = {}): MarketListing {
  return {
    id: 'listing-1',
    status: 'active',
    priceEur: 236_000,
    priceEurM2: 3147,
    address: 'Via del Pigneto',
    lat: 41.8885,
    lng: 12.5265,
    showsExactLocation: false,
    zoneId: 'H501-C14',
    zoneName: 'Pigneto',
    zoneDifferencePct: -15,
    areaM2: 75,
    propertyType: 'apartment',
    rooms: 3,
    bathrooms: 1,
    floor: 2,
    lift: true,
    year: 1960,
    condition: 'good',
    balcony: true,
    terrace: null,
    garden: null,
    cellar: null,
    parking: null,
    energyClass: 'E',
    energyPerformanceIndex: 142,
    envelopePerformanceIndex: null,
    isEnergyExempt: false,
    isBargain: true,
    bargainReason: null,
    recentPriceCut: null,
    grossYieldPct: 5.4,
    isSellerVerified: false,
    coverPhoto: buildListingPhoto('photo-1'),
    photoCount: 2,
    publishedAt: '2026-03-01T10:00:00Z',
    soldAt: null,
    matchScore: null,
    ...fields,
  };
}

export function buildListingDetail(fields = {}): MarketListingDetail {
  return {
    ...buildListingCard(),
    text: 'Three rooms with a balcony, near the metro.',
    photos: [buildListingPhoto('photo-1'), buildListingPhoto('photo-2')],
    floorPlan: null,
    priceHistory: [{ priceEur: 236_000, publishedAt: '2026-03-01T10:00:00Z' }],
    zone: {
      id: 'H501-C14',
      code: 'C14',
      name: 'Pigneto',
      description: null,
      city: 'Rome',
      cityId: 'H501',
      centerLat: 41.888,
      centerLng: 12.53,
      minEurM2: 3100,
      medianEurM2: 3700,
      maxEurM2: 4300,
      monthlyRentEurM2: 14.2,
      growth12mPct: 8,
      semester: '2026-1',
      updatedAt: '2026-03-01T10:00:00Z',
    },
    match: null,
    isOwn: false,
    ...fields,
  };
}
