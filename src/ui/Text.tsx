import { createContext, use, type ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import {
  fontFamilies,
  typeScale,
  useTheme,
  type ColorName,
  type FontWeight,
  type TypeVariant,
} from '@/theme';

/** Upper bound in points under system font scaling, so that a price still fits one line. */
const MAX_SCALED_FONT_SIZE = 48;

const IsNestedContext = createContext(false);

interface TextProps extends NativeTextProps {
  variant?: TypeVariant;
  color?: ColorName;
  weight?: FontWeight;
  /** Fixed-width digits, for columns and animated numbers. */
  tabular?: boolean;
}

function getVariantStyle(variant: TypeVariant): TextStyle {
  const { weight, ...metrics } = typeScale[variant];
  return { ...metrics, fontFamily: fontFamilies[weight] };
}

/** Defaults to `body` in `foreground`; a nested `Text` inherits every prop that it omits. */
export function Text(props: TextProps): ReactElement {
  const { colors } = useTheme();
  const defaults: TextProps = use(IsNestedContext) ? {} : { variant: 'body', color: 'foreground' };
  const {
    variant = defaults.variant,
    color = defaults.color,
    weight,
    tabular,
    style,
    ...textProps
  } = props;

  return (
    <IsNestedContext value>
      <NativeText
        maxFontSizeMultiplier={variant && MAX_SCALED_FONT_SIZE / typeScale[variant].fontSize}
        style={[
          variant && getVariantStyle(variant),
          color && { color: colors[color] },
          weight && { fontFamily: fontFamilies[weight] },
          tabular && { fontVariant: ['tabular-nums'] },
          style,
        ]}
        {...textProps}
      />
    </IsNestedContext>
  );
}
