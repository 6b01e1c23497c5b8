import clamp from 'lodash/clamp';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '@/theme';

const THICKNESS_RATIO = 0.115;

interface RingProps extends PropsWithChildren {
  /** The filled part, clamped to 0..1. Null draws only the track. */
  fraction: number | null;
  /** The accessible name, which replaces `children` for screen readers. */
  label: string;
  size?: number;
}

/** A ring that fills clockwise from the top, with `children` in its centre. */
export function Ring({ fraction, label, size = 96, children }: RingProps): ReactElement {
  const { colors } = useTheme();
  const strokeWidth = size * THICKNESS_RATIO;
  const centre = size / 2;
  const radius = centre - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const arcLength = circumference * clamp(fraction ?? 0, 0, 1);
  const circleProps = { cx: centre, cy: centre, r: radius, strokeWidth, fill: 'none' };

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="items-center justify-center"
      style={{ width: size, height: size }}
    >
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...circleProps} stroke={colors.accentTint} />
        {arcLength > 0 && (
          <Circle
            {...circleProps}
            stroke={colors.accentGraphic}
            strokeDasharray={[arcLength, circumference]}
            transform={`rotate(-90 ${centre} ${centre})`}
          />
        )}
      </Svg>
      {children}
    </View>
  );
}
