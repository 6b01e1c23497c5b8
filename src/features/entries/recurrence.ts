import range from 'lodash/range';

import type { Recurrence } from '@/api';
import { addMonths, getYear } from '@/format';

import type { EntryFields } from './collection';

type EntryDates = Pick<EntryFields, 'date' | 'recurrence' | 'endDate'>;

const INTERVAL_MONTHS: Record<Recurrence, number> = {
  monthly: 1,
  quarterly: 3,
  semiannual: 6,
  yearly: 12,
};

export const RECURRENCES = Object.keys(INTERVAL_MONTHS) as Recurrence[];

/**
 * Returns the dates of an entry in `year`, up to `endDate` inclusive. Each is an offset from `date`,
 * so 31 January is followed by 28 February and 31 March.
 */
export function listOccurrences({ date, recurrence, endDate }: EntryDates, year: number): string[] {
  const isInYear = (occurrence: string): boolean => occurrence.startsWith(`${year}-`);
  if (recurrence === null) return [date].filter(isInYear);

  const anniversaryOffset = (year - getYear(date)) * 12;
  return range(anniversaryOffset - 12, anniversaryOffset + 12, INTERVAL_MONTHS[recurrence])
    .filter((monthOffset) => monthOffset >= 0)
    .map((monthOffset) => addMonths(date, monthOffset))
    .filter((occurrence) => isInYear(occurrence) && (endDate === null || occurrence <= endDate));
}

/** Reports whether the entry repeats after `today`. */
export function isRecurrenceActive({ recurrence, endDate }: EntryDates, today: string): boolean {
  return recurrence !== null && (endDate === null || endDate > today);
}
