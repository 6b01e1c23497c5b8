import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type TextInputProps } from 'react-native';

import { Text } from './Text';
import { ThemedTextInput } from './ThemedTextInput';

const MAX_FONT_SCALE = 2;
const TEXT_STYLE = { lineHeight: 22, paddingHorizontal: 16, paddingTop: 11, paddingBottom: 11 };

/** A pill that fills its row and grows with `value` to five lines, then scrolls. */
export function GrowingInput(
  props: Pick<TextInputProps, 'aria-label' | 'onChangeText' | 'placeholder'> & { value: string },
): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      className={`max-h-[134px] flex-1 overflow-hidden rounded-[23px] border bg-inset ${isFocused ? 'border-accent-graphic' : 'border-track'}`}
    >
      {/* An invisible copy sets the height, so it also shrinks when `value` is cleared in code. */}
      <Text aria-hidden maxFontSizeMultiplier={MAX_FONT_SCALE} style={[TEXT_STYLE, { opacity: 0 }]}>
        {`${props.value}\u200b`}
      </Text>
      <ThemedTextInput
        multiline
        textAlignVertical="top"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[StyleSheet.absoluteFill, TEXT_STYLE]}
        {...props}
      />
    </View>
  );
}
