import type { Control } from 'react-hook-form';
import { z } from 'zod';

import { getPrefillPrice, type Prefill } from '@/features/calculators';
import { MAX_AMOUNT_EUR } from '@/features/homeAttributes';
import { getDebt } from '@/features/mortgage';
import { getToday, type Formatter } from '@/format';
import { optionalDate, optionalNumber, requiredNumber } from '@/ui/form';

import { ACQUISITIONS } from './capitalGains';
import type { Sale } from './proceeds';

const deductionSchema = optionalNumber({ kind: 'amount', max: MAX_AMOUNT_EUR }).transform(
  (amount) => amount ?? 0,
);

export const saleSchema = z.object({
  price: requiredNumber({ kind: 'amount', min: 1, max: MAX_AMOUNT_EUR }),
  debt: deductionSchema,
  sellingCosts: deductionSchema,
  sharePct: optionalNumber({ kind: 'rate', min: 0.01, max: 100 }).transform((pct) => pct ?? 100),
  acquisition: z.enum(ACQUISITIONS),
  wasMainResidence: z.boolean(),
  purchaseDate: optionalDate(),
  purchasePrice: optionalNumber({ kind: 'amount', min: 1, max: MAX_AMOUNT_EUR }),
  deductibleCosts: deductionSchema,
  superbonusEndDate: optionalDate(),
  taxRatePct: optionalNumber({ kind: 'rate', max: 100 }),
});

type SaleFormValues = z.input<typeof saleSchema>;
export type SaleControl = Control<SaleFormValues, unknown, Sale>;

/** Whether the fields of the gain apply; an inherited home and a main residence are exempt. */
export function needsGainFields(values: Partial<SaleFormValues>): boolean {
  return values.acquisition !== 'inheritance' && !values.wasMainResidence;
}

/** Returns undefined if a visible field is invalid. */
export function parseSale(values: Partial<SaleFormValues>): Sale | undefined {
  const hiddenValues = { purchasePrice: '', deductibleCosts: '', taxRatePct: '' };
  return saleSchema.safeParse(needsGainFields(values) ? values : { ...values, ...hiddenValues })
    .data;
}

export function buildFormValues(prefill: Prefill, { formatInput }: Formatter): SaleFormValues {
  const { home } = prefill;
  return {
    price: formatInput(getPrefillPrice(prefill), 'amount'),
    debt: formatInput(home?.mortgage && Math.round(getDebt(home, getToday())), 'amount'),
    sellingCosts: '',
    sharePct: formatInput(home?.ownershipSharePct, 'rate'),
    acquisition: 'purchase',
    wasMainResidence: home?.isMainResidence ?? false,
    purchaseDate: home?.purchaseDate ?? null,
    purchasePrice: formatInput(home?.purchasePriceEur, 'amount'),
    deductibleCosts: '',
    superbonusEndDate: null,
    taxRatePct: '',
  };
}
