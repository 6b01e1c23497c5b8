import range from 'lodash/range';
import moment from 'moment';

import { addDays } from '@/format';

import { convertToInstant, convertToRomeClock } from './romeTime';

export const MAX_SLOT_COUNT = 3;

const DAY_COUNT = 28;
const SLOT_INTERVAL_MINUTES = 30;
const MIN_NOTICE_MS = 30 * 60_000;
/** Hours on Rome's clocks; the end is exclusive. */
const PERIOD_HOURS = { morning: [9, 13], afternoon: [13, 21] } as const;

export type Period = keyof typeof PERIOD_HOURS;

export interface Slot {
  period: Period;
  /** `HH:mm` in Rome. */
  time: string;
  startsAt: string;
}

/** Returns the slots of `date` in Rome that leave enough notice after `nowMs`. */
export function listSlots(date: string, nowMs: number): Slot[] {
  return (['morning', 'afternoon'] as const)
    .flatMap((period) => {
      const [startHour, endHour] = PERIOD_HOURS[period];
      return range(startHour * 60, endHour * 60, SLOT_INTERVAL_MINUTES).map((minutes) => {
        const time = moment.utc(date).add(minutes, 'minutes').format('HH:mm');
        return { period, time, startsAt: convertToInstant({ date, time }) };
      });
    })
    .filter(({ startsAt }) => Date.parse(startsAt) >= nowMs + MIN_NOTICE_MS);
}

/** Returns the first date in Rome that still has a slot. */
export function getFirstDate(nowMs: number): string {
  const today = convertToRomeClock(nowMs).date;
  return listSlots(today, nowMs).length > 0 ? today : addDays(today, 1);
}

export function listDates(nowMs: number): string[] {
  const firstDate = getFirstDate(nowMs);
  return range(DAY_COUNT).map((dayCount) => addDays(firstDate, dayCount));
}
