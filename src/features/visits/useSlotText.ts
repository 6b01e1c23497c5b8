import upperFirst from 'lodash/upperFirst';

import { useFormatter } from '@/format';

import { convertToRomeClock } from './romeTime';

/** Returns a function that formats an instant as `Sat 9 Jan, 10:30` on Rome's clocks. */
export function useSlotText(): (instant: string) => string {
  const { formatWeekdayAndDate } = useFormatter();
  return (instant) => {
    const { date, time } = convertToRomeClock(instant);
    return `${upperFirst(formatWeekdayAndDate(date))}, ${time}`;
  };
}
