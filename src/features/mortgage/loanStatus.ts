import { weakMapMemoize } from '@reduxjs/toolkit';
import findLast from 'lodash/findLast';
import partition from 'lodash/partition';
import sumBy from 'lodash/sumBy';

import type { HomeResponse, MortgageResponse } from '@/api';

import { buildSchedule, type ScheduleEntry } from './schedule';

export interface LoanStatus {
  schedule: ScheduleEntry[];
  balance: number;
  /** Null once no instalment is left. */
  nextInstalment: ScheduleEntry | null;
  paymentsLeft: number;
  endDate: string;
  interestPaid: number;
  interestLeft: number;
}

/** A cached mortgage keeps its identity until it changes, and a chart reads it at many dates. */
const getSchedule = weakMapMemoize(buildSchedule);

/** Returns the state of `mortgage` after the payments of `date`. */
export function getLoanStatus(mortgage: MortgageResponse, date: string): LoanStatus {
  const schedule = getSchedule(mortgage);
  const [paidEntries, dueEntries] = partition(schedule, (entry) => entry.date <= date);
  const dueInstalments = dueEntries.filter(({ kind }) => kind === 'instalment');
  return {
    schedule,
    balance: getDebt({ mortgage }, date),
    nextInstalment: dueInstalments[0] ?? null,
    paymentsLeft: dueInstalments.length,
    endDate: schedule.at(-1)?.date ?? mortgage.startDate,
    interestPaid: sumBy(paidEntries, 'interest'),
    interestLeft: sumBy(dueEntries, 'interest'),
  };
}

/** Returns 0 without a mortgage, and the whole principal before the first payment. */
export function getDebt({ mortgage }: Pick<HomeResponse, 'mortgage'>, date: string): number {
  if (!mortgage) return 0;
  return (
    findLast(getSchedule(mortgage), (entry) => entry.date <= date)?.balance ?? mortgage.principal
  );
}

/** Returns the latest valuation minus the debt on `date`, or null without a valuation. */
export function getEquity(
  home: Pick<HomeResponse, 'mortgage' | 'valuation'>,
  date: string,
): number | null {
  return home.valuation ? home.valuation.value - getDebt(home, date) : null;
}
