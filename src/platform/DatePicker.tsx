import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import moment from 'moment';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { AppState, Keyboard, Platform } from 'react-native';

interface CalendarSheet {
  isVisible: boolean;
  calendar: ReactNode;
  onConfirm: () => void;
  onClose: () => void;
}

/** Dates are `YYYY-MM-DD`; `min` and `max` are inclusive. */
export interface DatePickerProps {
  label: string;
  value: string | null;
  /** The date on which the calendar opens. */
  initialDate: string;
  min?: string;
  max?: string;
  appearance: { locale: string; themeVariant: 'light' | 'dark'; accentColor: string };
  /** True while the lock covers the field. */
  isConcealed: boolean;
  onChange: (date: string) => void;
  /** Renders the current value, as a button if `onPress` is given. */
  renderValue: (onPress?: () => void) => ReactElement;
  /** Presents the calendar on iOS, which has no date dialog. */
  renderSheet: (sheet: CalendarSheet) => ReactElement;
}

/** The native pickers work in local time, and a daylight saving change can skip midnight. */
function toLocalNoon(date: string): Date {
  return moment(date).hour(12).toDate();
}

export function DeviceDatePicker({
  initialDate,
  min,
  max,
  appearance,
  isConcealed,
  onChange,
  renderValue,
  renderSheet,
}: DatePickerProps): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  const [draftDate, setDraftDate] = useState(() => toLocalNoon(initialDate));
  const bounds = {
    minimumDate: min ? moment(min).startOf('day').toDate() : undefined,
    maximumDate: max ? moment(max).endOf('day').toDate() : undefined,
  };

  // Android's dialog is a window above the lock. A stopped activity cannot dismiss it.
  useEffect(() => {
    if (Platform.OS !== 'android' || !isConcealed) return;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void DateTimePickerAndroid.dismiss('date');
    });
    return () => subscription.remove();
  }, [isConcealed]);

  function confirmDate(date: Date): void {
    setIsVisible(false);
    onChange(moment(date).format(moment.HTML5_FMT.DATE));
  }

  function openCalendar(): void {
    Keyboard.dismiss();
    const value = toLocalNoon(initialDate);
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        ...bounds,
        value,
        onValueChange: (_event, date) => confirmDate(date),
      });
    } else {
      setDraftDate(value);
      setIsVisible(true);
    }
  }

  const calendar = (
    <DateTimePicker
      {...bounds}
      {...appearance}
      display="inline"
      value={draftDate}
      onValueChange={(_event, date) => setDraftDate(date)}
      style={{ alignSelf: 'center' }}
    />
  );

  return (
    <>
      {renderValue(openCalendar)}
      {Platform.OS === 'ios' &&
        renderSheet({
          isVisible,
          calendar,
          onConfirm: () => confirmDate(draftDate),
          onClose: () => setIsVisible(false),
        })}
    </>
  );
}
