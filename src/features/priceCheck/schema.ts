import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import type { CheckPriceApiArg, Condition, EnergyClass } from '@/api';
import type { PickedAddress } from '@/features/addresses';
import { AREA_RULES, PRICE_RULES } from '@/features/homeAttributes';
import { i18n } from '@/i18n';
import { optionalNumber, requiredNumber } from '@/ui/form';

export interface PriceCheckSubmission {
  /** The picked address, or the text that the server resolves. */
  addressLabel: string;
  query: CheckPriceApiArg;
}

export const priceCheckSchema = z
  .object({
    location: z
      .custom<{ picked: PickedAddress | null; text: string }>()
      .refine(({ picked, text }) => picked !== null || text.trim() !== '', {
        error: () => i18n.t('priceCheck:form.addressRequired'),
      }),
    areaM2: requiredNumber(AREA_RULES),
    askingPriceEur: optionalNumber(PRICE_RULES),
    floor: z.number().nullable(),
    lift: z.boolean().nullable(),
    condition: z.custom<Condition | null>(),
    energyClass: z.custom<EnergyClass | null>(),
  })
  .transform(({ location: { picked, text }, ...details }): PriceCheckSubmission => {
    const addressLabel = picked?.address ?? text.trim();
    const location =
      picked && picked.lat !== null
        ? { lat: picked.lat, lng: picked.lng }
        : { address: addressLabel };
    return { addressLabel, query: { ...location, ...details } };
  });

type PriceCheckValues = z.input<typeof priceCheckSchema>;
export type PriceCheckFormState = UseFormReturn<PriceCheckValues, unknown, PriceCheckSubmission>;

export function buildInitialValues(address: string, area: string): PriceCheckValues {
  return {
    location: { picked: null, text: address },
    areaM2: area,
    askingPriceEur: '',
    floor: null,
    lift: null,
    condition: null,
    energyClass: null,
  };
}
