import { EXAMPLE_LOAN } from '@/features/listings';

/** Initial values of editable fields. They are assumptions, not market data. */
export const LENDING_DEFAULTS = {
  annualRatePct: EXAMPLE_LOAN.annualRatePct,
  termYears: EXAMPLE_LOAN.termYears,
  loanToValuePct: 100 - EXAMPLE_LOAN.downPaymentPct,
  paymentToIncomePct: 33,
};
