import round from 'lodash/round';

import { findLargestValue } from '@/features/calculators';
import {
  buildSchedule,
  computeLoanCost,
  type LoanTerms,
  type ScheduleEntry,
} from '@/features/mortgage';

export interface LoanOffer extends LoanTerms {
  /** Paid at drawdown; less than `principal`. */
  upfrontCosts: number;
  /** Paid with each instalment. */
  monthlyCosts: number;
}

interface OfferCost {
  payment: number;
  totalInterest: number;
  totalFees: number;
  totalPaid: number;
  /** A ratio: 0.03 is 3%. */
  taeg: number;
}

interface RateRise {
  annualRatePct: number;
  payment: number;
  extraPayment: number;
  extraInterest: number;
}

/** Returns the effective annual rate at which `outflow` a month repays the net drawdown. */
function computeTaeg({ principal, upfrontCosts, termMonths }: LoanOffer, outflow: number): number {
  const drawdown = principal - upfrontCosts;
  // At this rate, the interest alone equals `outflow`.
  const maxRatePct = (1200 * outflow) / drawdown;
  const nominalRatePct = findLargestValue(
    maxRatePct,
    (annualRatePct) =>
      computeLoanCost({ principal: drawdown, annualRatePct, termMonths }).payment <= outflow,
  );
  return (1 + nominalRatePct / 1200) ** 12 - 1;
}

export function computeOfferCost(offer: LoanOffer): OfferCost {
  const { payment, totalInterest, totalRepaid } = computeLoanCost(offer);
  const totalFees = offer.upfrontCosts + offer.monthlyCosts * offer.termMonths;
  return {
    payment,
    totalInterest,
    totalFees,
    totalPaid: totalRepaid + totalFees,
    // The TAEG discounts the payment as it is charged, in whole cents.
    taeg: computeTaeg(offer, round(payment, 2) + offer.monthlyCosts),
  };
}

export function simulateSchedule(terms: LoanTerms, startDate: string): ScheduleEntry[] {
  return buildSchedule({ ...terms, startDate, rateChanges: [], prepayments: [] });
}

/** Returns the effect of adding `risePoints` to the rate after `paidCount` entries of `schedule`. */
export function computeRateRise(
  schedule: ScheduleEntry[],
  paidCount: number,
  risePoints: number,
): RateRise | undefined {
  const instalment = schedule[paidCount];
  if (!instalment) return undefined;
  const annualRatePct = instalment.annualRatePct + risePoints;
  const termMonths = schedule.length - paidCount;
  const { payment } = computeLoanCost({
    principal: instalment.balance + instalment.principal,
    annualRatePct,
    termMonths,
  });
  const extraPayment = payment - instalment.amount;
  return { annualRatePct, payment, extraPayment, extraInterest: extraPayment * termMonths };
}
