import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '@/theme';

/** A coin that bears the brand's arch. */
export function CoinIcon({ size }: { size: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Circle cx={12} cy={12} r={12} fill={colors.warningFill} />
      <Circle cx={12} cy={12} r={9.5} fill={colors.onBrandWarning} />
      <Path
        d="M8.6 16.2v-5a3.4 3.4 0 0 1 6.8 0v5"
        fill="none"
        stroke={colors.brandNavy}
        strokeWidth={2}
        strokeLinecap="round"
      />
    </Svg>
  );
}
