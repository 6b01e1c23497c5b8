import type { CreateHomeRequest, HomeResponse, UpdateHomeRequest } from '@/api';

export type HomeRecord = Omit<HomeResponse, 'ownerId'>;

/** A home with its queued edits applied; `isWaiting` is true until the server has them all. */
export type Home = HomeRecord & { isWaiting: boolean };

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
    coverPhotoUrl: null,
    coverThumbnailUrl: null,
    createdAt: queuedAt,
    ...UNVALUED_FIELDS,
    ...input,
  };
}

/** A change of coordinates clears the previous zone and valuation. */
export function applyHomeChanges(home: HomeRecord, changes: UpdateHomeRequest): HomeRecord {
  const changedHome = { ...home, ...changes };
  const hasMoved = changedHome.lat !== home.lat || changedHome.lng !== home.lng;
  return hasMoved ? { ...changedHome, ...UNVALUED_FIELDS } : changedHome;
}
