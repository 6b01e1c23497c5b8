import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { fontFamilies, useTheme } from '@/theme';

import { BrandMark, type BrandProps } from './BrandMark';

const BRAND_NAME = 'Soglia';

export function Wordmark({ size = 24, color }: BrandProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View
      accessible
      role="img"
      aria-label={BRAND_NAME}
      className="flex-row items-center"
      style={{ gap: size * 0.3 }}
    >
      <BrandMark size={size} color={color} />
      <Text
        allowFontScaling={false}
        style={{
          color: color ?? colors.white,
          fontFamily: fontFamilies.bold,
          fontSize: size * 0.8,
          letterSpacing: size * -0.015,
        }}
      >
        {BRAND_NAME.toLowerCase()}
      </Text>
    </View>
  );
}
