import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';

import type { FloorPolygon } from '@/platform';
import { useTheme } from '@/theme';

import { fitFloors } from './geometry';

const SIZE = 56;
const MARGIN = 7;

export function RoomOutline({ floors }: { floors: FloorPolygon[] }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden className="rounded-control bg-inset">
      <Svg width={SIZE} height={SIZE}>
        {fitFloors(floors, SIZE - 2 * MARGIN).map((floor, index) => (
          <Polygon
            key={index}
            points={floor.map(({ x, y }) => `${x + MARGIN},${y + MARGIN}`).join(' ')}
            fill={colors.accentTint}
            stroke={colors.accentGraphic}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </View>
  );
}
