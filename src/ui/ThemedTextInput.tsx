import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { fontFamilies, typeScale, useTheme } from '@/theme';

export interface ThemedTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A borderless input that fills its row; the parent draws the outline and the focus state. */
export function ThemedTextInput({ style, ...props }: ThemedTextInputProps): ReactElement {
  const { colors } = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors.muted}
      cursorColor={colors.accentGraphic}
      style={[
        {
          flex: 1,
          minWidth: 0,
          paddingHorizontal: 0,
          color: colors.foreground,
          fontFamily: fontFamilies.regular,
          // No `lineHeight`: on iOS it moves single-line text off centre.
          fontSize: typeScale.body.fontSize,
          outlineStyle: 'solid',
          outlineWidth: 0,
        },
        style,
      ]}
      {...props}
    />
  );
}
