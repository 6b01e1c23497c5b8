import once from 'lodash/once';
import { memo, type ReactElement, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { useTheme, zoneShades } from '@/theme';

import { BLOCK_COLORS, buildRomeMap, MAP_HEIGHT, MAP_WIDTH } from './romeMap';

const CANVAS_HEIGHT = 844;
const FADE_MIDDLE_COLOR = '#142F7C';
const RIVER_COLOR = '#7CCBE0';
const RIVERBANK_COLOR = '#E3F5FA';

const getRomeMap = once(buildRomeMap);

/** Fills its parent with a map of Rome whose lower half fades to navy, for white text. */
export const WelcomeBackdrop = memo(function WelcomeBackdrop(): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  const map = getRomeMap();

  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`0 0 ${MAP_WIDTH} ${CANVAS_HEIGHT}`}
      preserveAspectRatio="xMidYMax slice"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0.27} stopColor={colors.brandBlue} stopOpacity={0} />
          <Stop offset={0.37} stopColor={colors.brandBlue} stopOpacity={0.22} />
          <Stop offset={0.48} stopColor={FADE_MIDDLE_COLOR} stopOpacity={0.8} />
          <Stop offset={0.58} stopColor={colors.brandNavy} stopOpacity={0.94} />
          <Stop offset={MAP_HEIGHT / CANVAS_HEIGHT} stopColor={colors.brandNavy} />
        </LinearGradient>
      </Defs>
      <Rect width={MAP_WIDTH} height={MAP_HEIGHT} fill={zoneShades[1]} />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        {BLOCK_COLORS.map((color, index) => (
          <Path
            key={color}
            d={map.blocksByColor[index]}
            fill={color}
            stroke={colors.white}
            strokeOpacity={0.5}
            strokeWidth={0.6}
          />
        ))}
        <Path d={map.aniene} stroke={RIVERBANK_COLOR} strokeWidth={5} />
        <Path d={map.tiber} stroke={RIVERBANK_COLOR} strokeWidth={10} />
        <Path d={map.aniene} stroke={RIVER_COLOR} strokeWidth={3} />
        <Path d={map.tiber} stroke={RIVER_COLOR} strokeWidth={7} />
        <Path d={map.mainRoads} stroke={colors.white} strokeWidth={1.8} />
        <Path d={map.ringRoad} stroke={zoneShades[3]} strokeWidth={5.5} />
        <Path d={map.ringRoad} stroke={colors.white} strokeWidth={3.5} />
      </G>
      <Rect width={MAP_WIDTH} height={CANVAS_HEIGHT} fill={`url(#${gradientId})`} />
    </Svg>
  );
});
