import sortBy from 'lodash/sortBy';

import type { MortgageResponse, MortgageTermsRequest } from '@/api';
import { addMonths } from '@/format';

/** One payment to the lender. Amounts are unrounded euros; `balance` is the debt after it. */
export interface ScheduleEntry {
  kind: 'instalment' | 'prepayment';
  date: string;
  amount: number;
  interest: number;
  principal: number;
  balance: number;
  annualRatePct: number;
}

export type LoanTerms = Omit<MortgageTermsRequest, 'startDate'>;

export interface LoanCost {
  payment: number;
  totalInterest: number;
  totalRepaid: number;
}

/** A smaller balance rounds to zero cents, so it counts as repaid. */
const MIN_BALANCE = 0.005;

function getMonthlyRate(annualRatePct: number): number {
  return annualRatePct / 1200;
}

/** Returns the constant monthly payment that repays `principal` in `monthCount` months. */
function computePayment(principal: number, annualRatePct: number, monthCount: number): number {
  const rate = getMonthlyRate(annualRatePct);
  return rate === 0 ? principal / monthCount : (principal * rate) / (1 - (1 + rate) ** -monthCount);
}

/** Returns the cost of a loan without rate changes or prepayments. */
export function computeLoanCost(terms: LoanTerms): LoanCost {
  const payment = computePayment(terms.principal, terms.annualRatePct, terms.termMonths);
  const totalRepaid = payment * terms.termMonths;
  return { payment, totalRepaid, totalInterest: totalRepaid - terms.principal };
}

/** The inverse of `computePayment`, rounded up because the last payment may be partial. */
function computeMonthCount(balance: number, annualRatePct: number, payment: number): number {
  const rate = getMonthlyRate(annualRatePct);
  const ratio = (balance - MIN_BALANCE) / payment;
  return Math.ceil(rate === 0 ? ratio : -Math.log1p(-ratio * rate) / Math.log1p(rate));
}

/**
 * Returns every instalment and prepayment in date order, until the balance is zero.
 *
 * An event applies to the whole period of the first instalment after its date: interest is monthly,
 * not daily. An event dated on a due date therefore follows that day's instalment. Events before
 * `startDate`, which remain when a refinancing replaces the terms, are ignored.
 */
export function buildSchedule(mortgage: MortgageResponse): ScheduleEntry[] {
  const events = sortBy(
    [...mortgage.rateChanges, ...mortgage.prepayments],
    ['date', (event) => 'amount' in event, 'id'],
  ).filter(({ date }) => date >= mortgage.startDate);
  const entries: ScheduleEntry[] = [];
  let { principal: balance, annualRatePct, termMonths: monthsLeft } = mortgage;
  let payment = computePayment(balance, annualRatePct, monthsLeft);

  function addEntry(
    kind: ScheduleEntry['kind'],
    date: string,
    maxPrincipal: number,
    interest = 0,
  ): void {
    const principal = balance - maxPrincipal < MIN_BALANCE ? balance : maxPrincipal;
    const amount = principal + interest;
    balance -= principal;
    entries.push({ kind, date, amount, interest, principal, balance, annualRatePct });
  }

  function applyEvent(event: (typeof events)[number]): void {
    if ('amount' in event) addEntry('prepayment', event.date, event.amount);
    else annualRatePct = event.annualRatePct;

    if ('amount' in event && event.keeps === 'payment') {
      monthsLeft = computeMonthCount(balance, annualRatePct, payment);
    } else {
      payment = computePayment(balance, annualRatePct, monthsLeft);
    }
  }

  for (let month = 1; monthsLeft > 0; month += 1, monthsLeft -= 1) {
    const dueDate = addMonths(mortgage.startDate, month);
    while (balance > 0 && events[0] && events[0].date < dueDate) {
      applyEvent(events[0]);
      events.shift();
    }
    if (balance === 0) break;
    const interest = balance * getMonthlyRate(annualRatePct);
    addEntry('instalment', dueDate, monthsLeft > 1 ? payment - interest : balance, interest);
  }
  return entries;
}
