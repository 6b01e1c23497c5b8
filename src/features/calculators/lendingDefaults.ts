/** Initial values of editable fields. They are assumptions, not market data. */
export const LENDING_DEFAULTS = {
  annualRatePct: 3,
  termYears: 25,
  loanToValuePct: 80,
  paymentToIncomePct: 33,
};
