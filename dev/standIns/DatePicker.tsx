import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { DatePickerProps } from '@/platform';

/** A transparent date input covers the value, so the field looks as it does on a phone. */
export function BrowserDatePicker({
  label,
  value,
  min,
  max,
  onChange,
  renderValue,
}: DatePickerProps): ReactElement {
  return (
    <View>
      {renderValue()}
      <input
        type="date"
        aria-label={label}
        value={value ?? ''}
        min={min}
        max={max}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onChange={({ target }) => target.value && onChange(target.value)}
        style={{ position: 'absolute', inset: 0, width: '100%', border: 0, padding: 0, opacity: 0 }}
      />
    </View>
  );
}
