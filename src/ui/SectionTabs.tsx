import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { Segment, type SingleChoiceProps } from './SegmentedControl';

/** The tabs share the available width and scroll when large text overflows it. */
export function SectionTabs<Value>({
  options,
  value,
  onChange,
  label,
  className = '',
}: SingleChoiceProps<Value>): ReactElement {
  return (
    <View
      role="tablist"
      aria-label={label}
      className={`overflow-hidden rounded-sheet bg-card ${className}`}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow px-1"
      >
        {options.map((option) => (
          <Segment
            key={option.label}
            role="tab"
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ScrollView>
    </View>
  );
}
