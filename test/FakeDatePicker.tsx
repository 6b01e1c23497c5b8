import { TextInput } from 'react-native';

/** Tests choose a date with `fireEvent.changeText(screen.getByLabelText(label), '2026-03-01')`. */
export function FakeDatePicker({ label, value, onChange, renderValue }) {
  return (
    <>
      {renderValue()}
      <TextInput aria-label={label} value={value ?? ''} onChangeText={onChange} />
    </>
  );
}
