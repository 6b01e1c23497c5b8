import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/theme';

const SIDE_WINDOWS = [
  [38, 56],
  [61, 56],
  [38, 81],
  [61, 81],
  [187, 66],
  [210, 66],
];
const CENTRE_WINDOW_OFFSETS = [99, 123, 147];

export function HousesIllustration(): ReactElement {
  const { scheme, colors } = useTheme();
  const isDark = scheme === 'dark';

  return (
    <Svg aria-hidden width={260} height={114} viewBox="0 0 260 114">
      {isDark ? (
        <Path d="M204 11a17 17 0 1 0 19 22 15 15 0 0 1-19-22z" fill={colors.onBrandWarning} />
      ) : (
        <Circle cx={206} cy={28} r={19} fill={colors.onBrandWarning} />
      )}
      <Rect x={27} y={43} width={62} height={68} rx={4} fill={colors.accentTint} />
      <Rect x={172} y={54} width={63} height={57} rx={4} fill={colors.accentTint} />
      {SIDE_WINDOWS.map(([x, y], index) => (
        <Rect
          key={index}
          x={x}
          y={y}
          width={14}
          height={16}
          rx={3}
          fill={isDark ? colors.brandBlue : colors.white}
        />
      ))}
      <Path d="M82 110V32l48-29 48 29v78z" fill={colors.accentFill} />
      {CENTRE_WINDOW_OFFSETS.map((x) => (
        <Rect key={x} x={x} y={41} width={14} height={16} rx={3} fill={colors.white} />
      ))}
      <Path d="M115 110V83a15 15 0 0 1 30 0v27z" fill={colors.onBrandWarning} />
      <Path
        d="M3 110.5h254"
        stroke={isDark ? colors.outline : colors.brandNavy}
        strokeWidth={3}
        strokeLinecap="round"
      />
    </Svg>
  );
}
