// This build carries its own zone rules, so the result does not depend on Hermes's `Intl`.
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';

export const ROME_TIME_ZONE = 'Europe/Rome';

export interface WallClock {
  /** `YYYY-MM-DD` */
  date: string;
  /** `HH:mm` */
  time: string;
}

/** `instant` is an ISO 8601 timestamp or epoch milliseconds. */
export function convertToRomeClock(instant: string | number): WallClock {
  const local = moment.tz(instant, ROME_TIME_ZONE);
  return { date: local.format('YYYY-MM-DD'), time: local.format('HH:mm') };
}

/** Returns the UTC timestamp at which Rome's clocks show `date` and `time`. */
export function convertToInstant({ date, time }: WallClock): string {
  return moment.tz(`${date}T${time}`, ROME_TIME_ZONE).toISOString();
}
