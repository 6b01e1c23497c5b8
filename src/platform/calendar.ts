// The current API's `addEventWithForm` needs a calendar permission on every system.
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

interface CalendarEvent {
  title: string;
  /** An ISO 8601 timestamp, like `endsAt`. */
  startsAt: string;
  endsAt: string;
  /** An IANA name, such as `Europe/Rome`. */
  timeZone: string;
  location?: string;
}

export interface Calendar {
  /** Opens the system's event dialog, prefilled with `event`. The user saves or cancels there. */
  openEventDialog(event: CalendarEvent): Promise<'opened' | 'denied'>;
}

/** Before this iOS version the dialog runs in the app's process and needs calendar access. */
const FIRST_IOS_VERSION_WITHOUT_PERMISSION = 17;

async function ensureDialogAccess(): Promise<boolean> {
  const needsPermission =
    Platform.OS === 'ios' && parseInt(Platform.Version, 10) < FIRST_IOS_VERSION_WITHOUT_PERMISSION;
  return !needsPermission || (await requestCalendarPermissionsAsync()).granted;
}

export const deviceCalendar: Calendar = {
  async openEventDialog({ startsAt, endsAt, ...details }) {
    if (!(await ensureDialogAccess())) return 'denied';
    await createEventInCalendarAsync({
      ...details,
      startDate: new Date(startsAt),
      endDate: new Date(endsAt),
    });
    return 'opened';
  },
};
