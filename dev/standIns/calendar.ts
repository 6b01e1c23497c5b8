import moment from 'moment';
import { v4 as generateUuid } from 'uuid';

import type { Calendar } from '@/platform';

import { downloadBlob } from './fileSharer';

function formatTimestamp(instant?: string): string {
  return moment.utc(instant).format('YYYYMMDD[T]HHmmss[Z]');
}

function escapeText(text: string): string {
  return text.replace(/[\\;,]/g, '\\$&').replace(/\r?\n/g, '\\n');
}

/**
 * The download of an iCalendar file stands in for the event dialog. Set the `localStorage` key
 * `calendarPermission` to `denied` to preview that state.
 */
export const browserCalendar: Calendar = {
  async openEventDialog({ title, startsAt, endsAt, location = '' }) {
    if (localStorage.getItem('calendarPermission') === 'denied') return 'denied';
    const lines = [
      'BEGIN:VCALENDAR',
      'VERSION:2.0',
      'PRODID:-//Soglia//Browser preview//EN',
      'BEGIN:VEVENT',
      `UID:${generateUuid()}`,
      `DTSTAMP:${formatTimestamp()}`,
      `DTSTART:${formatTimestamp(startsAt)}`,
      `DTEND:${formatTimestamp(endsAt)}`,
      `SUMMARY:${escapeText(title)}`,
      `LOCATION:${escapeText(location)}`,
      'END:VEVENT',
      'END:VCALENDAR',
      '',
    ];
    downloadBlob(new Blob([lines.join('\r\n')], { type: 'text/calendar' }), 'event.ics');
    return 'opened';
  },
};
