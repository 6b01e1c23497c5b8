import pick from 'lodash/pick';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

import type { SearchFilters } from '@/api';
import { AREA_RULES, PRICE_RULES } from '@/features/homeAttributes';
import { filtersSchema, type LocationFilters } from '@/features/searchFilters';
import type { Formatter } from '@/format';
import { i18n } from '@/i18n';
import { optionalNumber } from '@/ui/form';

import { FILTER_NAMES_BY_QUESTION } from './questions';

const RANGES = [
  ['minPriceEur', 'maxPriceEur'],
  ['minAreaM2', 'maxAreaM2'],
] as const;

export const filterFormSchema = filtersSchema
  .extend({
    location: z.custom<LocationFilters>(),
    minPriceEur: optionalNumber({ ...PRICE_RULES, min: 0 }).transform((euros) => euros || null),
    maxPriceEur: optionalNumber(PRICE_RULES),
    maxPriceEurM2: optionalNumber({ ...PRICE_RULES, min: 100, max: 100_000 }),
    minAreaM2: optionalNumber({ ...AREA_RULES, min: 0 }).transform((area) => area || null),
    maxAreaM2: optionalNumber(AREA_RULES),
  })
  .superRefine((values, context) => {
    for (const [minName, maxName] of RANGES) {
      if ((values[maxName] ?? Infinity) < (values[minName] ?? 0)) {
        context.addIssue({
          code: 'custom',
          path: [maxName],
          message: i18n.t('market:filters.belowMinimum'),
        });
      }
    }
  })
  .transform(({ location, ...filters }): SearchFilters => ({ ...filters, ...location }));

export type FilterFormValues = z.input<typeof filterFormSchema>;

export interface FilterFieldsProps {
  control: Control<FilterFormValues, unknown, SearchFilters>;
}

export function toFilterFormValues(
  filters: SearchFilters,
  { formatInput }: Formatter,
): FilterFormValues {
  return {
    location: pick(filters, FILTER_NAMES_BY_QUESTION.location),
    minPriceEur: formatInput(filters.minPriceEur, PRICE_RULES.kind),
    maxPriceEur: formatInput(filters.maxPriceEur, PRICE_RULES.kind),
    maxPriceEurM2: formatInput(filters.maxPriceEurM2, PRICE_RULES.kind),
    minAreaM2: formatInput(filters.minAreaM2, AREA_RULES.kind),
    maxAreaM2: formatInput(filters.maxAreaM2, AREA_RULES.kind),
    minRooms: filters.minRooms ?? null,
    minBathrooms: filters.minBathrooms ?? null,
    minFloor: filters.minFloor ?? null,
    minEnergyClass: filters.minEnergyClass ?? null,
    minGrossYieldPct: filters.minGrossYieldPct ?? null,
    propertyTypes: filters.propertyTypes ?? [],
    conditions: filters.conditions ?? [],
    amenities: filters.amenities ?? [],
    isBargain: filters.isBargain ?? false,
    hasVerifiedSeller: filters.hasVerifiedSeller ?? false,
    hasPhotos: filters.hasPhotos ?? false,
    hasFloorPlan: filters.hasFloorPlan ?? false,
    hasExactLocation: filters.hasExactLocation ?? false,
    hasEnergyCertificate: filters.hasEnergyCertificate ?? false,
  };
}
