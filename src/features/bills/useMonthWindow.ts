import max from 'lodash/max';
import min from 'lodash/min';
import range from 'lodash/range';
import moment from 'moment';
import { useState } from 'react';

import { getToday } from '@/format';

import type { MonthlySeries } from './series';

const MONTH_COUNT = 12;

export interface MonthWindow {
  months: string[];
  selectedIndex: number | null;
  /** The selected month, or all of `months` if there is none. */
  activeMonths: string[];
  hasEarlierData: boolean;
  hasLaterData: boolean;
  selectIndex: (index: number | null) => void;
  shiftYears: (yearCount: number) => void;
}

function addMonths(month: string, monthCount: number): string {
  return moment.utc(month).add(monthCount, 'months').format('YYYY-MM');
}

/** Twelve months that initially end with the latest billed month that has begun. */
export function useMonthWindow(seriesList: MonthlySeries[]): MonthWindow {
  const [chosenLastMonth, setChosenLastMonth] = useState<string>();
  const [selectedIndex, selectIndex] = useState<number | null>(null);

  const currentMonth = getToday().slice(0, 7);
  const billedMonths = seriesList.flatMap((series) => [...series.keys()]);
  const lastMonth =
    chosenLastMonth ??
    max(billedMonths.filter((month) => month <= currentMonth)) ??
    min(billedMonths) ??
    currentMonth;
  const firstMonth = addMonths(lastMonth, 1 - MONTH_COUNT);
  const months = range(MONTH_COUNT).map((index) => addMonths(firstMonth, index));

  return {
    months,
    selectedIndex,
    activeMonths: selectedIndex === null ? months : months.slice(selectedIndex, selectedIndex + 1),
    hasEarlierData: billedMonths.some((month) => month < firstMonth),
    hasLaterData: billedMonths.some((month) => month > lastMonth),
    selectIndex,
    shiftYears: (yearCount) => setChosenLastMonth(addMonths(lastMonth, yearCount * MONTH_COUNT)),
  };
}
