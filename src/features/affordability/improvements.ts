import orderBy from 'lodash/orderBy';

import type { TaxRates } from '@/api';

import { computeBudget, type BuyerFinances } from './budget';

export const EXTRA_SAVINGS = 10_000;
export const EXTRA_INCOME = 300;
export const LONG_TERM_YEARS = 30;
export const HIGH_LOAN_TO_VALUE_PCT = 90;

interface Improvement {
  kind: 'savings' | 'income' | 'debts' | 'term' | 'loanToValue';
  /** The increase of the budget, in euros. */
  gain: number;
}

/** Returns the single changes that raise the budget, in descending order of gain. */
export function listImprovements(finances: BuyerFinances, taxRates: TaxRates): Improvement[] {
  const { price } = computeBudget(finances, taxRates);
  const candidates: [Improvement['kind'], Partial<BuyerFinances>][] = [
    ['savings', { savings: finances.savings + EXTRA_SAVINGS }],
    ['income', { netIncome: finances.netIncome + EXTRA_INCOME }],
    ['debts', { otherDebts: 0 }],
    ['term', { termYears: Math.max(finances.termYears, LONG_TERM_YEARS) }],
    ['loanToValue', { loanToValuePct: Math.max(finances.loanToValuePct, HIGH_LOAN_TO_VALUE_PCT) }],
  ];
  const improvements = candidates.map(([kind, changes]) => ({
    kind,
    gain: computeBudget({ ...finances, ...changes }, taxRates).price - price,
  }));
  return orderBy(
    improvements.filter(({ gain }) => gain > 0),
    'gain',
    'desc',
  );
}
