import type { Control } from 'react-hook-form';
import { z } from 'zod';

import type { Condition, EnergyClass, PropertyType } from '@/api';
import type { PickedAddress } from '@/features/addresses';
import { AREA_RULES, ENERGY_INDEX_RULES } from '@/features/homeAttributes';
import { i18n } from '@/i18n';
import type { FileContent } from '@/platform';
import { optionalNumber, requiredNumber } from '@/ui/form';

const MAX_YEARS_UNTIL_COMPLETION = 5;

/** A picked photo, or what happens to the stored one. */
type CoverChange = FileContent | 'keep' | 'remove';

export const homeFormSchema = z
  .object({
    location: z.custom<PickedAddress | null>().transform((location, context) => {
      if (location) return location;
      context.addIssue(i18n.t('homeForm:addressRequired'));
      return z.NEVER;
    }),
    areaM2: requiredNumber(AREA_RULES),
    propertyType: z.custom<PropertyType | null>(),
    rooms: z.number().nullable(),
    bathrooms: z.number().nullable(),
    condition: z.custom<Condition | null>(),
    balcony: z.boolean().nullable(),
    terrace: z.boolean().nullable(),
    garden: z.boolean().nullable(),
    cellar: z.boolean().nullable(),
    parking: z.boolean().nullable(),
    floor: z.number().nullable(),
    lift: z.boolean().nullable(),
    year: optionalNumber({
      kind: 'integer',
      min: 1000,
      max: new Date().getFullYear() + MAX_YEARS_UNTIL_COMPLETION,
    }),
    energyClass: z.custom<EnergyClass | null>(),
    energyPerformanceIndex: optionalNumber(ENERGY_INDEX_RULES),
    cover: z.custom<CoverChange>(),
  })
  .transform(({ location: { address, lat, lng }, cover, ...details }) => ({
    fields: { address, lat, lng, ...details },
    cover,
  }));

export type HomeFormValues = z.input<typeof homeFormSchema>;
export type HomeSubmission = z.output<typeof homeFormSchema>;
export type HomeFields = HomeSubmission['fields'];

export interface HomeControlProps {
  control: Control<HomeFormValues, unknown, HomeSubmission>;
}
