import moment, { type Moment } from 'moment';
import 'moment/locale/it';

import type { Language } from '@/i18n';

import { allowMissing, type Optional } from './missingValue';

/** An ISO 8601 timestamp or epoch milliseconds. */
type Instant = string | number;

export interface DateFormatter {
  /** `2026-03-01` is `1 Mar 2026` in every time zone. A timestamp gives its day on this phone. */
  formatDate: (date: Optional<string>) => string;
  /** As `formatDate`, without the year: `1 Mar`. */
  formatDayAndMonth: (date: Optional<string>) => string;
  /** `Sun` */
  formatWeekday: (date: Optional<string>) => string;
  /** `Sun 1 Mar` */
  formatWeekdayAndDate: (date: Optional<string>) => string;
  /** `2026-03` or `2026-03-01` is `March 2026`. */
  formatMonth: (month: Optional<string>) => string;
  /** `March` */
  formatMonthName: (month: Optional<string>) => string;
  /** `Mar 2026` */
  formatShortMonth: (month: Optional<string>) => string;
  /** `M` */
  formatMonthInitial: (month: Optional<string>) => string;
  /** `1 Mar 2026, 14:05` in the phone's time zone. */
  formatInstant: (instant: Optional<Instant>) => string;
  /** `14:05` in the phone's time zone. */
  formatTime: (instant: Optional<Instant>) => string;
  /** `3 hours ago` */
  formatRelativeTime: (instant: Optional<Instant>) => string;
  /** `2026-1` is `1st half of 2026`. */
  formatSemester: (semester: Optional<string>) => string;
}

const CALENDAR_DATE = /^\d{4}-\d{2}(-\d{2})?$/;

const SEMESTER_NAMES = {
  en: { first: '1st half of', second: '2nd half of' },
  it: { first: '1º semestre', second: '2º semestre' },
};

/** Returns the phone's calendar date as `YYYY-MM-DD`. */
export function getToday(): string {
  return moment().format(moment.HTML5_FMT.DATE);
}

export function createDateFormatter(language: Language): DateFormatter {
  function parseMoment(value: Instant): Moment {
    const isCalendarDate = typeof value === 'string' && CALENDAR_DATE.test(value);
    return (isCalendarDate ? moment.utc(value) : moment(value)).locale(language);
  }

  function createPatternFormatter(pattern: string): (value: Optional<Instant>) => string {
    return allowMissing((value: Instant) => parseMoment(value).format(pattern));
  }

  function formatSemester(semester: string): string {
    const half = semester.endsWith('1') ? 'first' : 'second';
    return `${SEMESTER_NAMES[language][half]} ${semester.slice(0, 4)}`;
  }

  return {
    formatDate: createPatternFormatter('D MMM YYYY'),
    formatDayAndMonth: createPatternFormatter('D MMM'),
    formatWeekday: createPatternFormatter('ddd'),
    formatWeekdayAndDate: createPatternFormatter('ddd D MMM'),
    formatMonth: createPatternFormatter('MMMM YYYY'),
    formatMonthName: createPatternFormatter('MMMM'),
    formatShortMonth: createPatternFormatter('MMM YYYY'),
    formatMonthInitial: allowMissing((month: string) =>
      parseMoment(month).format('MMM').charAt(0).toUpperCase(),
    ),
    formatInstant: createPatternFormatter('D MMM YYYY, HH:mm'),
    formatTime: createPatternFormatter('HH:mm'),
    formatRelativeTime: allowMissing((instant: Instant) => parseMoment(instant).fromNow()),
    formatSemester: allowMissing(formatSemester),
  };
}
