import moment from 'moment';

/** Returns the year of a `YYYY-MM` month or a `YYYY-MM-DD` date. */
export function getYear(date: string): number {
  return Number(date.slice(0, 4));
}

/** Returns the `YYYY-MM` month of a `YYYY-MM-DD` date. */
export function getMonth(date: string): string {
  return date.slice(0, 7);
}

/** A day that the resulting month lacks becomes its last day. */
export function addMonths(date: string, monthCount: number): string {
  return moment.utc(date).add(monthCount, 'months').format('YYYY-MM-DD');
}
