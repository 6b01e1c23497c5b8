import { z } from 'zod';

import { rateSchema, termYearsSchema } from '@/features/mortgage';
import type { Formatter } from '@/format';
import type { LoanAssumptions } from '@/store';
import { optionalNumber, requiredNumber } from '@/ui/form';

// Editable assumptions about a bank's lending rules, not market data.
const DEFAULT_PAYMENT_TO_INCOME_PCT = 33;
const DEFAULT_LOAN_TO_VALUE_PCT = 80;

const MONTHLY_AMOUNT_RULES = { kind: 'amount', max: 100_000 } as const;
const ratioSchema = requiredNumber({ kind: 'rate', min: 1, max: 100 });

export const assumptionsSchema = z.object({
  annualRatePct: rateSchema,
  termYears: termYearsSchema,
  paymentToIncomePct: ratioSchema,
  loanToValuePct: ratioSchema,
});

export const financesSchema = assumptionsSchema.extend({
  netIncome: requiredNumber(MONTHLY_AMOUNT_RULES),
  otherDebts: optionalNumber(MONTHLY_AMOUNT_RULES).transform((amount) => amount ?? 0),
  savings: requiredNumber({ kind: 'amount', max: 20_000_000 }),
  isFirstHome: z.boolean(),
});

export type FinancesValues = z.input<typeof financesSchema>;

export function buildFinancesValues(
  savings: number | undefined,
  { annualRatePct, termYears }: LoanAssumptions,
  { formatInput }: Formatter,
): FinancesValues {
  return {
    netIncome: '',
    otherDebts: '',
    savings: formatInput(savings, 'amount'),
    isFirstHome: true,
    annualRatePct: formatInput(annualRatePct, 'rate'),
    termYears: formatInput(termYears, 'integer'),
    paymentToIncomePct: formatInput(DEFAULT_PAYMENT_TO_INCOME_PCT, 'rate'),
    loanToValuePct: formatInput(DEFAULT_LOAN_TO_VALUE_PCT, 'rate'),
  };
}
