import { z } from 'zod';

import { computeLoanAmount } from '@/features/listings';
import {
  amountSchema,
  rateSchema,
  termMonthsSchema,
  termYearsSchema,
  type LoanTerms,
} from '@/features/mortgage';
import type { Formatter } from '@/format';
import { i18n } from '@/i18n';
import type { LoanAssumptions } from '@/store';
import { optionalNumber } from '@/ui/form';

function createCostSchema(max: number): z.ZodType<number, string> {
  return optionalNumber({ kind: 'amount', max }).transform((amount) => amount ?? 0);
}

export const offerSchema = z
  .object({
    principal: amountSchema,
    annualRatePct: rateSchema,
    termYears: termYearsSchema,
    upfrontCosts: createCostSchema(1_000_000).prefault(''),
    monthlyCosts: createCostSchema(10_000).prefault(''),
  })
  .transform(({ termYears, ...fields }) => ({ ...fields, termMonths: termYears * 12 }))
  .refine(({ principal, upfrontCosts }) => upfrontCosts < principal, {
    path: ['upfrontCosts'],
    error: () => i18n.t('simulator:errors.costsAboveLoan'),
  });

export const refinancingSchema = z.object({
  principal: amountSchema,
  annualRatePct: rateSchema,
  termMonths: termMonthsSchema,
  newRatePct: rateSchema,
  costs: createCostSchema(1_000_000),
});

export type OfferValues = z.input<typeof offerSchema>;
export type RefinancingValues = z.input<typeof refinancingSchema>;

export function buildOfferValues(
  price: number | undefined,
  loan: LoanAssumptions,
  { formatInput }: Formatter,
): OfferValues {
  const { annualRatePct, termYears } = loan;
  return {
    principal: formatInput(price && computeLoanAmount(price, loan), 'amount'),
    annualRatePct: formatInput(annualRatePct, 'rate'),
    termYears: formatInput(termYears, 'integer'),
    upfrontCosts: '',
    monthlyCosts: '',
  };
}

export function buildRemainingLoanValues(
  loan: LoanTerms | undefined,
  { formatInput }: Formatter,
): Pick<RefinancingValues, keyof LoanTerms> {
  return {
    principal: formatInput(loan?.principal, 'amount'),
    annualRatePct: formatInput(loan?.annualRatePct, 'rate'),
    termMonths: formatInput(loan?.termMonths, 'integer'),
  };
}
