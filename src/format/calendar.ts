import moment from 'moment';

/** Returns the year of a `YYYY-MM` month or a `YYYY-MM-DD` date. */
export function getYear(date: string): number {
  return Number(date.slice(0, 4));
}

/** Returns the `YYYY-MM` month of a `YYYY-MM-DD` date. */
export function getMonth(date: string): string {
  return date.slice(0, 7);
}

function padNumber(value: number, digitCount: number): string {
  return String(value).padStart(digitCount, '0');
}

/**
 * A day that the resulting month lacks becomes its last day, and a `YYYY-MM` month counts as its
 * first day. Uses arithmetic rather than moment, because a schedule needs hundreds of dates.
 */
export function addMonths(date: string, monthCount: number): string {
  const monthIndex = getYear(date) * 12 + Number(date.slice(5, 7)) - 1 + monthCount;
  const year = Math.floor(monthIndex / 12);
  const month = (monthIndex % 12) + 1;
  const lastDay = new Date(Date.UTC(year, month, 0)).getUTCDate();
  const day = Math.min(Number(date.slice(8, 10)) || 1, lastDay);
  return `${padNumber(year, 4)}-${padNumber(month, 2)}-${padNumber(day, 2)}`;
}

export function addDays(date: string, dayCount: number): string {
  return moment.utc(date).add(dayCount, 'days').format('YYYY-MM-DD');
}
