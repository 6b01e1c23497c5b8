import findLast from 'lodash/findLast';
import range from 'lodash/range';
import round from 'lodash/round';
import sortBy from 'lodash/sortBy';
import moment from 'moment';

import type { ImuRules, MunicipalImuRate } from '@/api';
import type { Home } from '@/features/homes';
import { convertToCents } from '@/format';

export type TaxedHome = Pick<
  Home,
  | 'zone'
  | 'purchaseDate'
  | 'cadastralIncomeEur'
  | 'cadastralCategory'
  | 'isMainResidence'
  | 'ownershipSharePct'
> &
  Partial<Pick<Home, 'soldOn'>>;

/** Amounts are in euros, for the owner's share. */
interface DueImu {
  status: 'due';
  amount: number;
  /** Keyed by `YYYY-MM` for the months owned; the values sum to `amount`. */
  amountsByMonth: Record<string, number>;
  ratePct: number;
  rateYear: number;
  rateSource: string;
}

type ImuEstimate =
  DueImu | { status: 'exempt' | 'incomplete' | 'notOwned' | 'noLocalRate' | 'rulesUnavailable' };

/** The month of purchase is the buyer's unless the seller owned the home for more of its days. */
function isBuyerMonth(monthStart: moment.Moment, transferDate: string): boolean {
  return moment.utc(transferDate).diff(monthStart, 'days') <= monthStart.daysInMonth() / 2;
}

function listOwnedMonths(year: number, { purchaseDate, soldOn }: TaxedHome): string[] {
  return range(12)
    .map((month) => moment.utc({ year, month }))
    .filter((monthStart) => !purchaseDate || isBuyerMonth(monthStart, purchaseDate))
    .filter((monthStart) => !soldOn || !isBuyerMonth(monthStart, soldOn))
    .map((monthStart) => monthStart.format('YYYY-MM'));
}

/** A rate stays in force until a later one replaces it. Earlier years use the oldest known rate. */
function findRate(rules: ImuRules, year: number, cityId?: string): MunicipalImuRate | undefined {
  const rates = sortBy(rules.municipalRates, 'year').filter((rate) => rate.cityId === cityId);
  return findLast(rates, (rate) => rate.year <= year) ?? rates[0];
}

function splitAmountEvenly(amount: number, months: string[]): Record<string, number> {
  const cents = convertToCents(amount);
  return Object.fromEntries(
    months.map((month, index) => {
      const remainderCent = index < cents % months.length ? 1 : 0;
      return [month, (Math.floor(cents / months.length) + remainderCent) / 100];
    }),
  );
}

/** Estimates the municipal property tax of `year`, without reductions for leases or listed buildings. */
export function estimateImu(
  home: TaxedHome,
  year: number,
  rules: ImuRules | undefined,
): ImuEstimate {
  const { cadastralIncomeEur, cadastralCategory, isMainResidence } = home;
  const months = listOwnedMonths(year, home);
  if (months.length === 0) return { status: 'notOwned' };
  if (isMainResidence === null) return { status: 'incomplete' };
  if (!rules) return { status: 'rulesUnavailable' };

  const isLuxury = rules.luxuryCategories.some((category) => category === cadastralCategory);
  if (isMainResidence && !isLuxury) return { status: 'exempt' };
  const rate = findRate(rules, year, home.zone?.cityId);
  if (!rate) return { status: 'noLocalRate' };
  if (cadastralIncomeEur === null) return { status: 'incomplete' };

  const taxBase = cadastralIncomeEur * (1 + rules.revaluationPct / 100) * rules.multiplier;
  const ratePct = isMainResidence ? rate.mainResidenceRatePct : rate.standardRatePct;
  const credit = isMainResidence ? rules.mainResidenceCredit : 0;
  const annualTax = Math.max(0, (taxBase * ratePct) / 100 - credit);
  const share = (home.ownershipSharePct ?? 100) / 100;
  const amount = round((annualTax * share * months.length) / 12, 2);
  return {
    status: 'due',
    amount,
    amountsByMonth: splitAmountEvenly(amount, months),
    ratePct,
    rateYear: rate.year,
    rateSource: rate.source,
  };
}
