import range from 'lodash/range';
import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { FieldFrame, Text } from '@/ui';

import { CODE_LENGTH } from './parseCode';

// iOS delivers no touches, and so shows no paste menu, to a view whose opacity is 0.01 or less.
const INVISIBLE_INPUT_STYLE = { opacity: 0.02, color: 'transparent' };

interface CodeFieldProps {
  ref: Ref<TextInput>;
  label: string;
  hint: string;
  error?: string;
  code: string;
  onChangeText: (text: string) => void;
}

/** One invisible input covers the digit boxes, so autofill, paste and screen readers see one field. */
export function CodeField({
  ref,
  label,
  hint,
  error,
  code,
  onChangeText,
}: CodeFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);

  function getBorderClass(index: number): string {
    const isActive = isFocused && index === code.length;
    const colorClass = isActive ? 'border-accent-graphic' : 'border-outline';
    return `${isActive ? 'border-2' : 'border'} ${error ? 'border-danger' : colorClass}`;
  }

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View className="mb-1 max-w-[420px]">
        <View aria-hidden className="flex-row gap-2">
          {range(CODE_LENGTH).map((index) => (
            <View key={index} className="flex-1">
              <View
                className={`h-16 items-center justify-center rounded-control bg-card ${getBorderClass(index)}`}
              >
                <Text variant="figure" weight="semibold">
                  {code[index]}
                </Text>
              </View>
            </View>
          ))}
        </View>
        <TextInput
          ref={ref}
          aria-label={label}
          accessibilityHint={error ?? hint}
          autoFocus
          autoComplete="one-time-code"
          inputMode="numeric"
          selectionColor="transparent"
          value={code}
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, INVISIBLE_INPUT_STYLE]}
        />
      </View>
    </FieldFrame>
  );
}
