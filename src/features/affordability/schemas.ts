import { z } from 'zod';

import { LENDING_DEFAULTS } from '@/features/calculators';
import { rateSchema, termYearsSchema } from '@/features/mortgage';
import type { Formatter } from '@/format';
import { optionalNumber, requiredNumber } from '@/ui/form';

const MONTHLY_AMOUNT_RULES = { kind: 'amount', max: 100_000 } as const;
const ratioSchema = requiredNumber({ kind: 'rate', min: 1, max: 100 });

export const financesSchema = z.object({
  netIncome: requiredNumber(MONTHLY_AMOUNT_RULES),
  otherDebts: optionalNumber(MONTHLY_AMOUNT_RULES).transform((amount) => amount ?? 0),
  savings: requiredNumber({ kind: 'amount', max: 20_000_000 }),
  isFirstHome: z.boolean(),
  annualRatePct: rateSchema,
  termYears: termYearsSchema,
  paymentToIncomePct: ratioSchema,
  loanToValuePct: ratioSchema,
});

export type FinancesValues = z.input<typeof financesSchema>;

export function buildFinancesValues(
  savings: number | undefined,
  { formatInput }: Formatter,
): FinancesValues {
  return {
    netIncome: '',
    otherDebts: '',
    savings: formatInput(savings, 'amount'),
    isFirstHome: true,
    annualRatePct: formatInput(LENDING_DEFAULTS.annualRatePct, 'rate'),
    termYears: formatInput(LENDING_DEFAULTS.termYears, 'integer'),
    paymentToIncomePct: formatInput(LENDING_DEFAULTS.paymentToIncomePct, 'rate'),
    loanToValuePct: formatInput(LENDING_DEFAULTS.loanToValuePct, 'rate'),
  };
}
