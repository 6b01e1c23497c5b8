import pickBy from 'lodash/pickBy';
import { z } from 'zod';

import type { SearchFilters } from '@/api';
import { CONDITIONS, PROPERTY_TYPES } from '@/features/homeAttributes';

/** A search treats the lift as one more amenity. */
export const FILTER_AMENITIES = [
  'lift',
  'balcony',
  'terrace',
  'garden',
  'parking',
  'cellar',
] as const;

export const filtersSchema = z
  .object({
    cityId: z.string(),
    zoneIds: z.array(z.string()),
    street: z.string().nullable(),
    drawnArea: z
      .object({ type: z.literal('Polygon'), coordinates: z.array(z.array(z.array(z.number()))) })
      .nullable(),
    viewport: z
      .object({ west: z.number(), south: z.number(), east: z.number(), north: z.number() })
      .nullable(),
    minPriceEur: z.number(),
    maxPriceEur: z.number(),
    maxPriceEurM2: z.number(),
    minAreaM2: z.number(),
    maxAreaM2: z.number(),
    minRooms: z.number().nullable(),
    minBathrooms: z.number().nullable(),
    minFloor: z.number().nullable(),
    propertyTypes: z.array(z.enum(PROPERTY_TYPES)),
    conditions: z.array(z.enum(CONDITIONS)),
    minEnergyClass: z.enum(['A4', 'A3', 'A2', 'A1', 'A', 'B', 'C', 'D', 'E', 'F', 'G']).nullable(),
    amenities: z.array(z.enum(FILTER_AMENITIES)),
    hasVerifiedSeller: z.boolean(),
    hasPhotos: z.boolean(),
    hasFloorPlan: z.boolean(),
    hasExactLocation: z.boolean(),
    hasEnergyCertificate: z.boolean(),
    minGrossYieldPct: z.number().nullable(),
    isBargain: z.boolean(),
    isBelowZone: z.boolean(),
    isInRisingZone: z.boolean(),
    hasRecentPriceCut: z.boolean(),
  } satisfies Record<keyof SearchFilters, z.ZodType>)
  .partial();

function isFilterSet(value: unknown): boolean {
  if (Array.isArray(value)) return value.length > 0;
  return value !== undefined && value !== null && value !== false;
}

/** Drops null, false and empty values, so that equal searches share a cache entry. */
export function omitUnsetFilters(filters: SearchFilters): SearchFilters {
  return pickBy(filters, isFilterSet);
}

export function serializeFilters(filters: SearchFilters): string {
  return JSON.stringify(omitUnsetFilters(filters));
}

/** Parses the `filters` route parameter. A malformed link yields no filters. */
export function parseFilters(parameter = '{}'): SearchFilters {
  try {
    return omitUnsetFilters(filtersSchema.parse(JSON.parse(parameter)));
  } catch {
    return {};
  }
}
