import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/theme';

export interface BrandProps {
  size?: number;
  /** White by default. */
  color?: string;
}

export function BrandMark({ size = 28, color }: BrandProps): ReactElement {
  const { colors } = useTheme();

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48" fill="none">
      <Path
        d="M11 33V18a13 13 0 0 1 26 0v15"
        stroke={color ?? colors.white}
        strokeWidth={5.5}
        strokeLinecap="round"
      />
      <Path d="M5 43h38" stroke={colors.brandAmber} strokeWidth={5.5} strokeLinecap="round" />
    </Svg>
  );
}
