import type {
  CreateHomeRequest,
  HomeResponse,
  MortgageTermsRequest,
  UpdateHomeRequest,
} from '@/api';

export type HomeRecord = Omit<HomeResponse, 'ownerId'>;

/** A home with its queued edits applied; `isWaiting` is true until the server has them all. */
export type Home = HomeRecord & { isWaiting: boolean };

/** A home that an earlier version cached has no `soldOn`. */
export function isHomeSold({ soldOn }: Pick<HomeRecord, 'soldOn'>): boolean {
  return Boolean(soldOn);
}

/** The fields that the server derives from a home's coordinates. */
const UNVALUED_FIELDS = {
  zoneId: null,
  zone: null,
  valuation: null,
  noValuationReason: null,
  valueYearAgo: null,
  valueHistory: [],
} satisfies Partial<HomeRecord>;

export function buildQueuedHome(input: CreateHomeRequest, queuedAt: string): HomeRecord {
  return {
    lat: null,
    lng: null,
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
    createdAt: queuedAt,
    ...UNVALUED_FIELDS,
    ...input,
  };
}

function mergeEvents<Fields extends object>(
  events: (Fields & { id: string })[],
  changesById: Record<string, Fields | null> = {},
): (Fields & { id: string })[] {
  return [
    ...events.filter(({ id }) => !(id in changesById)),
    ...Object.entries(changesById).flatMap(([id, fields]) => (fields ? [{ ...fields, id }] : [])),
  ];
}

export function applyMortgageTerms(home: HomeRecord, terms: MortgageTermsRequest): HomeRecord {
  const mortgage = { rateChanges: [], prepayments: [], ...home.mortgage, ...terms };
  return { ...home, mortgage, hasNoMortgage: false };
}

/** A change of coordinates clears the previous zone and valuation. */
export function applyHomeChanges(home: HomeRecord, changes: UpdateHomeRequest): HomeRecord {
  const { rateChanges, prepayments, ...fields } = changes;
  const mortgage = home.mortgage && {
    ...home.mortgage,
    rateChanges: mergeEvents(home.mortgage.rateChanges, rateChanges),
    prepayments: mergeEvents(home.mortgage.prepayments, prepayments),
  };
  const changedHome = { ...home, ...fields, mortgage };
  const hasMoved = changedHome.lat !== home.lat || changedHome.lng !== home.lng;
  return hasMoved ? { ...changedHome, ...UNVALUED_FIELDS } : changedHome;
}
