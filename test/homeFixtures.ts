import { TEST_USER } from './fakeServer';

const PIGNETO_ZONE = {
  id: 'H501-C30',
  code: 'C30',
  name: 'Pigneto',
  description: null,
  city: 'Rome',
  cityId: 'H501',
  centerLat: 41.888,
  centerLng: 12.531,
  semester: '2026-1',
  minEurM2: 3100,
  maxEurM2: 4300,
  medianEurM2: 3700,
  monthlyRentEurM2: 15.5,
  growth12mPct: 8,
  updatedAt: '2026-06-30',
};

export function buildValuation(overrides = {}) {
  return {
    id: 'valuation-1',
    homeId: 'home-1',
    value: 296_000,
    low: 237_000,
    high: 370_000,
    baseValue: 296_000,
    factors: [],
    source: 'quick',
    date: '2027-01-08',
    zoneEurM2: 3700,
    semester: '2026-1',
    modelVersion: 'test',
    isOutdated: false,
    askingPrice: null,
    askingPriceLow: null,
    askingPriceHigh: null,
    appraisal: null,
    ...overrides,
  };
}

/** The `ValuationResponse` of a paid appraisal. */
export function buildAppraisal({
  id = 'appraisal-1',
  date = '2027-01-08',
  isInFittedArea = true,
  comparables = [] as object[],
  ...overrides
} = {}) {
  return buildValuation({
    id,
    date,
    source: 'ai',
    value: 309_320,
    factors: [
      { name: 'location', deltaPct: 10 },
      { name: 'floor', deltaPct: -5 },
    ],
    askingPrice: 334_000,
    askingPriceLow: 275_000,
    askingPriceHigh: 405_000,
    appraisal: { id, date, comparableCount: comparables.length, comparables, isInFittedArea },
    ...overrides,
  });
}

/** A `MortgageResponse` with a monthly payment of €948.42. */
export function buildMortgage(overrides = {}) {
  return {
    principal: 200_000,
    annualRatePct: 3,
    termMonths: 300,
    startDate: '2022-01-08',
    rateChanges: [],
    prepayments: [],
    ...overrides,
  };
}

/** A `HomeResponse` of 80 m² in Pigneto, with every optional feature unknown. */
export function buildHome(overrides = {}) {
  return {
    id: 'home-1',
    ownerId: TEST_USER.id,
    address: 'Via del Pigneto 83',
    lat: 41.8889,
    lng: 12.5262,
    zoneId: PIGNETO_ZONE.id,
    zone: PIGNETO_ZONE,
    areaM2: 80,
    propertyType: null,
    rooms: null,
    bathrooms: null,
    floor: null,
    lift: null,
    year: null,
    condition: null,
    energyClass: null,
    energyPerformanceIndex: null,
    balcony: null,
    terrace: null,
    garden: null,
    cellar: null,
    parking: null,
    purchasePriceEur: null,
    purchaseDate: null,
    cadastralIncomeEur: null,
    cadastralCategory: null,
    isMainResidence: null,
    ownershipSharePct: null,
    hasNoMortgage: false,
    soldOn: null,
    soldPriceEur: null,
    isSoldByDeed: false,
    mortgage: null,
    coverPhotoUrl: null,
    coverThumbnailUrl: null,
    createdAt: '2027-01-08T10:00:00Z',
    valuation: buildValuation(),
    noValuationReason: null,
    valueYearAgo: 274_000,
    valueHistory: [
      { date: '2025-06-30', value: 274_000, isReconstructed: true },
      { date: '2025-12-31', value: 284_000, isReconstructed: true },
      { date: '2026-06-30', value: 296_000, isReconstructed: true },
      { date: '2027-01-08', value: 296_000, isReconstructed: false },
    ],
    ...overrides,
  };
}

export function buildUncoveredHome(overrides = {}) {
  return buildHome({
    id: 'home-2',
    address: 'Via Toledo 12, Napoli',
    lat: null,
    lng: null,
    zoneId: null,
    zone: null,
    valuation: null,
    noValuationReason: 'outside_coverage',
    valueYearAgo: null,
    valueHistory: [],
    ...overrides,
  });
}
