import { z } from 'zod';

import type { Amenity, MatchProfileRequest, SearchFilters } from '@/api';
import { AREA_RULES, PRICE_RULES } from '@/features/homeAttributes';
import type { LocationFilters } from '@/features/searchFilters';
import type { Formatter } from '@/format';
import { optionalNumber } from '@/ui/form';

export const profileFormSchema = z
  .object({
    budgetMax: optionalNumber(PRICE_RULES),
    minAreaM2: optionalNumber(AREA_RULES),
    location: z.custom<LocationFilters>(),
    needs: z.custom<Amenity[]>(),
  })
  .transform(({ location, ...criteria }): MatchProfileRequest => ({
    ...criteria,
    zoneIds: location.zoneIds ?? [],
    drawnArea: location.drawnArea,
  }));

export function convertFiltersToProfile(filters: SearchFilters): MatchProfileRequest {
  const { maxPriceEur, minAreaM2, zoneIds, drawnArea, amenities } = filters;
  return {
    budgetMax: maxPriceEur,
    minAreaM2,
    zoneIds: zoneIds ?? [],
    drawnArea,
    needs: amenities ?? [],
  };
}

export function toProfileFormValues(
  profile: MatchProfileRequest,
  { formatInput }: Formatter,
): z.input<typeof profileFormSchema> {
  return {
    budgetMax: formatInput(profile.budgetMax, PRICE_RULES.kind),
    minAreaM2: formatInput(profile.minAreaM2, AREA_RULES.kind),
    location: { zoneIds: profile.zoneIds ?? [], drawnArea: profile.drawnArea ?? null },
    needs: profile.needs ?? [],
  };
}

export function hasCriteria(profile: MatchProfileRequest): boolean {
  const { budgetMax, minAreaM2, zoneIds, drawnArea, needs } = profile;
  return [budgetMax, minAreaM2, zoneIds?.length, drawnArea, needs?.length].some(Boolean);
}
