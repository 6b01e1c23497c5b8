import type { Control } from 'react-hook-form';
import { z } from 'zod';

import type { EnergyClass } from '@/api';
import { ENERGY_INDEX_RULES, PRICE_RULES } from '@/features/homeAttributes';
import type { Formatter } from '@/format';
import { optionalNumber, optionalText } from '@/ui/form';

import type { OwnListingProps } from '../OwnListingCard';
import { getAskingPrice } from '../pricing';

const energyIndexSchema = optionalNumber(ENERGY_INDEX_RULES);

/** What a draft may store. `listMissingFields` adds what a publication requires. */
export const listingSchema = z.object({
  text: optionalText({ maxLength: 5000 }).transform((text) => text ?? ''),
  priceEur: optionalNumber(PRICE_RULES).transform((priceEur) => priceEur ?? undefined),
  energyClass: z.custom<EnergyClass | null>(),
  energyPerformanceIndex: energyIndexSchema,
  envelopePerformanceIndex: energyIndexSchema,
  isEnergyExempt: z.boolean(),
  showsExactLocation: z.boolean(),
});

export type ListingValues = z.input<typeof listingSchema>;
export type ListingFields = z.output<typeof listingSchema>;
export type ListingControl = Control<ListingValues, unknown, ListingFields>;

export function buildFormValues(
  { home, listing }: OwnListingProps,
  { formatInput }: Formatter,
): ListingValues {
  return {
    text: listing.text,
    priceEur: formatInput(getAskingPrice(listing), PRICE_RULES.kind),
    energyClass: home.energyClass,
    energyPerformanceIndex: formatInput(home.energyPerformanceIndex, 'rate'),
    envelopePerformanceIndex: formatInput(listing.envelopePerformanceIndex, 'rate'),
    isEnergyExempt: listing.isEnergyExempt,
    showsExactLocation: listing.showsExactLocation,
  };
}
