import max from 'lodash/max';
import min from 'lodash/min';
import range from 'lodash/range';
import { useState } from 'react';

import { addMonths, getMonth, getToday } from '@/format';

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

function shiftMonth(month: string, monthCount: number): string {
  return getMonth(addMonths(month, monthCount));
}

/** Twelve months that initially end with the latest billed month that has begun. */
export function useMonthWindow(seriesList: MonthlySeries[]): MonthWindow {
  const [chosenLastMonth, setChosenLastMonth] = useState<string>();
  const [selectedIndex, selectIndex] = useState<number | null>(null);

  const currentMonth = getMonth(getToday());
  const billedMonths = seriesList.flatMap((series) => [...series.keys()]);
  const lastMonth =
    chosenLastMonth ??
    max(billedMonths.filter((month) => month <= currentMonth)) ??
    min(billedMonths) ??
    currentMonth;
  const firstMonth = shiftMonth(lastMonth, 1 - MONTH_COUNT);
  const months = range(MONTH_COUNT).map((index) => shiftMonth(firstMonth, index));

  return {
    months,
    selectedIndex,
    activeMonths: selectedIndex === null ? months : months.slice(selectedIndex, selectedIndex + 1),
    hasEarlierData: billedMonths.some((month) => month < firstMonth),
    hasLaterData: billedMonths.some((month) => month > lastMonth),
    selectIndex,
    shiftYears: (yearCount) => setChosenLastMonth(shiftMonth(lastMonth, yearCount * MONTH_COUNT)),
  };
}
