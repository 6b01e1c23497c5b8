import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SingleChoiceProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** The accessible name of the group. */
  label?: string;
  className?: string;
}

interface SegmentProps {
  role: 'radio' | 'tab';
  label: string;
  selected: boolean;
  onPress: () => void;
}

export function Segment({ role, label, selected, onPress }: SegmentProps): ReactElement {
  const stateProps = role === 'tab' ? { 'aria-selected': selected } : { 'aria-checked': selected };
  return (
    <Touchable
      role={role}
      onPress={onPress}
      className="shrink grow justify-center py-1"
      {...stateProps}
    >
      <View
        className={`min-h-9 min-w-11 justify-center rounded-card px-2 py-1 ${selected ? 'bg-accent-tint' : 'bg-card'}`}
      >
        <Text
          variant={role === 'tab' ? 'footnote' : 'label'}
          weight={selected ? 'semibold' : 'medium'}
          color={selected ? 'accent' : 'secondary'}
          className="text-center"
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
  label,
  className = '',
}: SingleChoiceProps<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row rounded-sheet border border-border-strong bg-card px-1 ${className}`}
    >
      {options.map((option) => (
        <Segment
          key={option.label}
          role="radio"
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
