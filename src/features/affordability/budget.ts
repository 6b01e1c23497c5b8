import type { TaxRates } from '@/api';
import { findLargestValue } from '@/features/calculators';
import { computePurchaseCosts } from '@/features/closingCosts';
import { computeLoanCost } from '@/features/mortgage';

/** A budget is rounded down to a multiple of this many euros. */
const PRICE_STEP = 1000;

/** Amounts are in euros; income and debts are monthly. */
export interface BuyerFinances {
  netIncome: number;
  otherDebts: number;
  savings: number;
  isFirstHome: boolean;
  annualRatePct: number;
  termYears: number;
  /** The share of `netIncome` that the payment and `otherDebts` may take together. */
  paymentToIncomePct: number;
  loanToValuePct: number;
}

export interface Budget {
  price: number;
  loanAmount: number;
  payment: number;
  maxPayment: number;
  downPayment: number;
  purchaseCosts: number;
  /**
   * `income` if the payment is at its cap. Otherwise the savings bind, and the limit is the larger
   * of their two uses: `deposit` or `costs`.
   */
  limit: 'income' | 'deposit' | 'costs';
}

/** Returns the highest price whose down payment, taxes and fees the savings cover. */
export function computeBudget(finances: BuyerFinances, taxRates: TaxRates): Budget {
  const { netIncome, otherDebts, savings, isFirstHome, annualRatePct, termYears } = finances;
  const maxPayment = Math.max(0, (netIncome * finances.paymentToIncomePct) / 100 - otherDebts);
  const paymentPerEuro = computeLoanCost({
    principal: 1,
    annualRatePct,
    termMonths: termYears * 12,
  }).payment;
  const maxLoan = Math.floor(maxPayment / paymentPerEuro);

  function getLoanAmount(price: number, loanCap: number): number {
    return Math.min(loanCap, Math.floor((price * finances.loanToValuePct) / 100));
  }

  function findMaxPrice(loanCap: number): number {
    const maxStepCount = (savings + loanCap) / PRICE_STEP + 1;
    const stepCount = findLargestValue(maxStepCount, (count) => {
      const price = Math.floor(count) * PRICE_STEP;
      const purchase = { price, loanAmount: getLoanAmount(price, loanCap), isFirstHome };
      return computePurchaseCosts(purchase, taxRates).cashToClose <= savings;
    });
    return Math.floor(stepCount) * PRICE_STEP;
  }

  const cashPrice = findMaxPrice(0);
  // A very small loan costs more in fees than it adds.
  const price = Math.max(cashPrice, findMaxPrice(maxLoan));
  if (price === 0) {
    return {
      price,
      loanAmount: 0,
      payment: 0,
      maxPayment,
      downPayment: 0,
      purchaseCosts: 0,
      limit: 'costs',
    };
  }

  const cappedLoan = getLoanAmount(price, maxLoan);
  const loanAmount = price > cashPrice ? cappedLoan : 0;
  const { downPayment, totalCosts } = computePurchaseCosts(
    { price, loanAmount, isFirstHome },
    taxRates,
  );
  const savingsLimit = totalCosts > downPayment ? 'costs' : 'deposit';
  return {
    price,
    loanAmount,
    payment: loanAmount * paymentPerEuro,
    maxPayment,
    downPayment,
    purchaseCosts: totalCosts,
    limit: cappedLoan === maxLoan ? 'income' : savingsLimit,
  };
}
