import type { MortgageResponse } from '@/api';
import { computeLoanCost, getLoanStatus, type LoanTerms } from '@/features/mortgage';

/** The inherited terms are the remaining balance, the current rate and the remaining months. */
export interface RefinancingInputs extends LoanTerms {
  newRatePct: number;
  costs: number;
}

export interface Refinancing {
  currentPayment: number;
  newPayment: number;
  /** Negative if the new rate is higher. */
  monthlySaving: number;
  interestSaving: number;
  /** `interestSaving` minus the costs. */
  totalSaving: number;
  /** Null if the savings do not exceed the costs within the term. */
  breakEvenMonths: number | null;
}

/** Returns what is left of `mortgage` on `date`, ignoring later events; undefined once repaid. */
export function getRemainingLoan(
  mortgage: MortgageResponse | null | undefined,
  date: string,
): LoanTerms | undefined {
  if (!mortgage) return undefined;
  const rateChanges = mortgage.rateChanges.filter((event) => event.date <= date);
  const prepayments = mortgage.prepayments.filter((event) => event.date <= date);
  const status = getLoanStatus({ ...mortgage, rateChanges, prepayments }, date);
  if (!status.nextInstalment) return undefined;
  return {
    principal: status.balance,
    annualRatePct: status.nextInstalment.annualRatePct,
    termMonths: status.paymentsLeft,
  };
}

export function computeRefinancing({ newRatePct, costs, ...loan }: RefinancingInputs): Refinancing {
  const currentPayment = computeLoanCost(loan).payment;
  const newPayment = computeLoanCost({ ...loan, annualRatePct: newRatePct }).payment;
  const monthlySaving = currentPayment - newPayment;
  const interestSaving = monthlySaving * loan.termMonths;
  const totalSaving = interestSaving - costs;
  return {
    currentPayment,
    newPayment,
    monthlySaving,
    interestSaving,
    totalSaving,
    breakEvenMonths: totalSaving > 0 ? Math.ceil(costs / monthlySaving) : null,
  };
}
