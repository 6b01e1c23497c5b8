import { useState, type ReactElement } from 'react';

import { BottomSheet, OptionRow, Row, RowGroup, type IconName } from '@/ui';

interface PreferenceRowProps<Value extends string> {
  icon: IconName;
  label: string;
  options: readonly Value[];
  value: Value;
  getOptionLabel: (option: Value) => string;
  onChange: (value: Value) => void;
}

/** A row that shows `value` and opens a sheet of `options`. */
export function PreferenceRow<Value extends string>({
  icon,
  label,
  options,
  value,
  getOptionLabel,
  onChange,
}: PreferenceRowProps<Value>): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function selectOption(option: Value): void {
    setIsSheetVisible(false);
    onChange(option);
  }

  return (
    <>
      <Row
        icon={icon}
        label={label}
        value={getOptionLabel(value)}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        visible={isSheetVisible}
        title={label}
        icon={icon}
        onClose={() => setIsSheetVisible(false)}
      >
        <RowGroup variant="inset">
          {options.map((option) => (
            <OptionRow
              key={option}
              label={getOptionLabel(option)}
              selected={option === value}
              onPress={() => selectOption(option)}
            />
          ))}
        </RowGroup>
      </BottomSheet>
    </>
  );
}
