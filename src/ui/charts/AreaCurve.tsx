import { type ReactElement, useId } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, ClipPath, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { buildCurvePaths, buildLinePath, type Position } from './geometry';
import { useEntranceProgress } from './useEntranceProgress';

/** The radius of the end marker. Callers keep `positions` this far from the edges. */
export const MARKER_RADIUS = 9;

interface AreaCurveProps {
  positions: Position[];
  /** Lines without a fill or a marker. */
  extraLines?: { positions: Position[]; color: string }[];
  width: number;
  height: number;
  color: string;
  /** The line is dashed to the left of this coordinate. */
  solidStartX?: number;
}

/** A smooth line over a fading fill, revealed from left to right on mount. */
export function AreaCurve({
  positions,
  extraLines = [],
  width,
  height,
  color,
  solidStartX = 0,
}: AreaCurveProps): ReactElement {
  const gradientId = useId();
  const clipId = useId();
  const progress = useEntranceProgress();
  const revealStyle = useAnimatedStyle(() => ({ width: width * progress.get() }));
  const { linePath, areaPath } = buildCurvePaths(positions, height);
  const lastPosition = positions.at(-1);
  const lineProps = {
    d: linePath,
    fill: 'none',
    stroke: color,
    strokeWidth: 2.5,
    strokeLinecap: 'round',
  } as const;

  return (
    <Animated.View style={[{ height, overflow: 'hidden', pointerEvents: 'none' }, revealStyle]}>
      <Svg width={width} height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={color} stopOpacity={0.32} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </LinearGradient>
          <ClipPath id={clipId}>
            <Rect x={solidStartX} width={width} height={height} />
          </ClipPath>
        </Defs>
        <Path d={areaPath} fill={`url(#${gradientId})`} />
        {extraLines.map((extraLine, index) => (
          <Path
            key={index}
            {...lineProps}
            d={buildLinePath(extraLine.positions)}
            stroke={extraLine.color}
          />
        ))}
        {solidStartX > 0 && <Path {...lineProps} strokeDasharray="5 5" />}
        <Path {...lineProps} clipPath={`url(#${clipId})`} />
        {lastPosition && (
          <>
            <Circle
              cx={lastPosition[0]}
              cy={lastPosition[1]}
              r={MARKER_RADIUS}
              fill={color}
              opacity={0.22}
            />
            <Circle cx={lastPosition[0]} cy={lastPosition[1]} r={4.5} fill={color} />
          </>
        )}
      </Svg>
    </Animated.View>
  );
}
