import { usePreferences, type LoanAssumptions } from '@/store';

const EXAMPLE_LOAN: LoanAssumptions = {
  downPaymentPct: 20,
  termYears: 25,
  annualRatePct: 3,
};

/** Returns the loan terms that the user last set on a listing, or an example. */
export function useLoanAssumptions(): LoanAssumptions {
  return usePreferences().loanAssumptions ?? EXAMPLE_LOAN;
}

export function computeLoanAmount(price: number, { downPaymentPct }: LoanAssumptions): number {
  return Math.floor((price * (100 - downPaymentPct)) / 100);
}
