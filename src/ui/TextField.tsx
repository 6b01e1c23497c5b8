import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/theme';

import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { Text } from './Text';
import { ThemedTextInput, type ThemedTextInputProps } from './ThemedTextInput';

export interface TextFieldProps extends ThemedTextInputProps, FieldFrameProps {
  /** A unit shown after the text, such as m². */
  suffix?: string;
}

export function TextField({
  label,
  error,
  hint,
  suffix,
  className,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const highlightColor = error ? colors.danger : colors.accentGraphic;

  return (
    <FieldFrame label={label} error={error} hint={hint} className={className}>
      <View
        className="flex-row items-center gap-2 rounded-control border bg-card px-3.5"
        style={{
          borderColor: error || isFocused ? highlightColor : colors.outline,
          boxShadow: `0 0 0 ${isFocused ? 1 : 0}px ${highlightColor}`,
        }}
      >
        <ThemedTextInput
          aria-label={label}
          accessibilityHint={error ?? hint ?? suffix}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          className={`py-3 ${inputProps.multiline ? 'min-h-28' : 'min-h-[50px]'}`}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {suffix ? <Text color="muted">{suffix}</Text> : null}
      </View>
    </FieldFrame>
  );
}
