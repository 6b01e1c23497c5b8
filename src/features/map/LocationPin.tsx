import type { ReactElement } from 'react';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';

import { useTheme } from '@/theme';

/** The tip of the pin is the centre of the view, so centring the view on a point marks it. */
export function LocationPin(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={36} height={92} viewBox="-18 -46 36 92">
      <Ellipse rx={7} ry={3} fill={colors.black} opacity={0.25} />
      <Path
        d="M0 0C-5 -9 -16 -17 -16 -28a16 16 0 0 1 32 0C16 -17 5 -9 0 0Z"
        fill={colors.accentFill}
        stroke={colors.white}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Circle cy={-28} r={5.5} fill={colors.white} />
    </Svg>
  );
}
