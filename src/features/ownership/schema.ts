import round from 'lodash/round';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

import type { CadastralCategory } from '@/api';
import { MAX_AMOUNT_EUR } from '@/features/homeAttributes';
import type { Formatter } from '@/format';
import { optionalDate, optionalNumber } from '@/ui/form';

export const CADASTRAL_CATEGORIES = [
  'A/1',
  'A/2',
  'A/3',
  'A/4',
  'A/5',
  'A/6',
  'A/7',
  'A/8',
  'A/9',
  'A/11',
] as const satisfies CadastralCategory[];

export const ownershipSchema = z.object({
  purchasePriceEur: optionalNumber({ kind: 'amount', min: 1, max: MAX_AMOUNT_EUR }),
  purchaseDate: optionalDate(),
  isMainResidence: z.boolean().nullable(),
  cadastralIncomeEur: optionalNumber({ kind: 'amount', min: 1, max: 1_000_000 }),
  cadastralCategory: z.enum(CADASTRAL_CATEGORIES).nullable(),
  // The server stores two decimals, and a third is often typed as 33.333.
  ownershipSharePct: optionalNumber({ kind: 'rate', min: 0.01, max: 100 }).transform(
    (sharePct) => sharePct && round(sharePct, 2),
  ),
});

export type Ownership = z.output<typeof ownershipSchema>;
type OwnershipFormValues = z.input<typeof ownershipSchema>;
export type OwnershipControl = Control<OwnershipFormValues, unknown, Ownership>;

export function buildFormValues(
  ownership: Ownership,
  { formatInput }: Formatter,
): OwnershipFormValues {
  return {
    purchasePriceEur: formatInput(ownership.purchasePriceEur, 'amount'),
    purchaseDate: ownership.purchaseDate,
    isMainResidence: ownership.isMainResidence,
    cadastralIncomeEur: formatInput(ownership.cadastralIncomeEur, 'amount'),
    cadastralCategory: ownership.cadastralCategory,
    ownershipSharePct: formatInput(ownership.ownershipSharePct, 'rate'),
  };
}
