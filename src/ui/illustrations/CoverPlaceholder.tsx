import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import { memo, type ReactElement, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { useTheme } from '@/theme';

const SCENE_HEIGHT = 220;
const BAY_WIDTH = 30;
const STOREY_HEIGHT = 36;
const WALL_COLORS = ['#EDB458', '#DD8A5B', '#F2D3A2', '#E3A08A'];
const SKY_COLORS = {
  light: {
    top: '#7FAEF5',
    bottom: '#EAF2FE',
    skyline: '#A3C0F0',
    pine: '#3F7D62',
    glass: '#33456F',
  },
  dark: {
    top: '#14275E',
    bottom: '#6C86D6',
    skyline: '#2B4391',
    pine: '#1F5148',
    glass: '#FFF1B8',
  },
};
const TRIM_COLOR = '#FFF6E5';
const ROOF_COLOR = '#A9502F';
const SHUTTER_COLOR = '#4B7A68';
const DOOR_COLOR = '#6B3E26';

const FACADES = [
  { left: -14, top: 126, bayCount: 3 },
  { left: 256, top: 134, bayCount: 4 },
  { left: 92, top: 88, bayCount: 5 },
];
const DOME_PATH =
  'M20 140v-28h10v-12h4c0-15 8-25 19-28v-8h3l2-9 2 9h3v8c11 3 19 13 19 28h4v12h10v28z';
const PINE_PATH =
  'M308 140l1-28-13-14c-14 2-26-1-24-8 1-6 8-8 14-8 3-9 16-12 25-8 10-4 23 0 26 8 8 0 14 3 14 9s-12 9-25 7l-12 14 1 28zm3-33l9-9h-18z';

interface FacadeProps {
  left: number;
  top: number;
  bayCount: number;
  wallColor: string | undefined;
  glassColor: string;
}

function Facade({ left, top, bayCount, wallColor, glassColor }: FacadeProps): ReactElement {
  const width = bayCount * BAY_WIDTH + 16;
  const height = SCENE_HEIGHT - top;
  const windowOrigins = range(18, height - 42, STOREY_HEIGHT).flatMap((y) =>
    range(bayCount).map((bayIndex) => `M${18 + bayIndex * BAY_WIDTH} ${y}`),
  );
  const repeatAtWindows = (relativePath: string): string =>
    windowOrigins.map((origin) => origin + relativePath).join('');
  const doorsPath = range(bayCount)
    .map((bayIndex) => `M${14 + bayIndex * BAY_WIDTH} ${height + 2}v-30a9 9 0 0 1 18 0v30z`)
    .join('');

  return (
    <G transform={`translate(${left} ${top})`}>
      <Rect width={width} height={height} fill={wallColor} />
      <Path d={`M-5 1l9-9h${width - 8}l9 9z`} fill={ROOF_COLOR} />
      <Path d={`M-2 1h${width + 4}v4H-2zM0 ${height - 48}h${width}v3H0z`} fill={TRIM_COLOR} />
      <Path d={repeatAtWindows('m-2-3h14v25h-14z')} fill={TRIM_COLOR} />
      <Path d={repeatAtWindows('m-6 0h22v19h-22z')} fill={SHUTTER_COLOR} />
      <Path d={repeatAtWindows('h10v19h-10z')} fill={glassColor} />
      <Path d={doorsPath} fill={DOOR_COLOR} opacity={0.35} />
    </G>
  );
}

/** A Roman street that fills its parent. Equal values of `seed` give equal wall colours. */
export const CoverPlaceholder = memo(function CoverPlaceholder({
  seed = '',
}: {
  seed?: string;
}): ReactElement {
  const { scheme, colors } = useTheme();
  const gradientId = useId();
  const sky = SKY_COLORS[scheme];
  const colorOffset = sumBy([...seed], (character) => character.charCodeAt(0));

  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`0 0 360 ${SCENE_HEIGHT}`}
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={sky.top} />
          <Stop offset={0.7} stopColor={sky.bottom} />
        </LinearGradient>
      </Defs>
      <Rect width={360} height={SCENE_HEIGHT} fill={`url(#${gradientId})`} />
      <Circle cx={250} cy={78} r={24} fill={colors.onBrandWarning} />
      <Path d={DOME_PATH} fill={sky.skyline} />
      <Path d={PINE_PATH} fill={sky.pine} fillRule="evenodd" />
      {FACADES.map((facade, index) => (
        <Facade
          key={index}
          {...facade}
          wallColor={WALL_COLORS[(colorOffset + index) % WALL_COLORS.length]}
          glassColor={sky.glass}
        />
      ))}
    </Svg>
  );
});
