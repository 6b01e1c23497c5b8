import type { Control } from 'react-hook-form';
import { z } from 'zod';

import type { PurchaseRules } from '@/api';
import { getPrefillPrice, type Prefill } from '@/features/calculators';
import { MAX_AMOUNT_EUR } from '@/features/homeAttributes';
import { computeLoanAmount } from '@/features/listings';
import type { Formatter } from '@/format';
import { i18n } from '@/i18n';
import type { LoanAssumptions } from '@/store';
import { optionalNumber, requiredNumber } from '@/ui/form';

export const purchaseSchema = z
  .object({
    price: requiredNumber({ kind: 'amount', min: 1, max: MAX_AMOUNT_EUR }),
    loanAmount: optionalNumber({ kind: 'amount', max: MAX_AMOUNT_EUR }).transform(
      (loan) => loan ?? 0,
    ),
    isFirstHome: z.boolean(),
    isLuxury: z.boolean(),
    cadastralIncome: optionalNumber({ kind: 'amount', min: 1, max: 1_000_000 }),
    fees: optionalNumber({ kind: 'amount', max: 1_000_000 }),
  })
  .refine(({ price, loanAmount }) => loanAmount <= price, {
    path: ['loanAmount'],
    error: () => i18n.t('closingCosts:fields.loanAbovePrice'),
  });

export type PurchaseInput = z.output<typeof purchaseSchema>;
type PurchaseFormValues = z.input<typeof purchaseSchema>;
export type PurchaseControl = Control<PurchaseFormValues, unknown, PurchaseInput>;

export function buildFormValues(
  prefill: Prefill,
  loan: LoanAssumptions,
  { luxuryCategories }: PurchaseRules,
  { formatInput }: Formatter,
): PurchaseFormValues {
  const { home } = prefill;
  const price = getPrefillPrice(prefill);
  return {
    price: formatInput(price, 'amount'),
    loanAmount: formatInput(price && computeLoanAmount(price, loan), 'amount'),
    isFirstHome: true,
    isLuxury: luxuryCategories.some((category) => category === home?.cadastralCategory),
    cadastralIncome: formatInput(home?.cadastralIncomeEur, 'amount'),
    fees: '',
  };
}
