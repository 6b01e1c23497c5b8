import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/theme';

import { SCENE_SHAPES, type SceneName } from './sceneShapes';

const SKYLINE =
  'M14 110V72h8v-8h24v46zM50 110V84h22v26zM148 110V88h20v22zM172 110V76h3a14 14 0 0 1 12-14v-7h4v7a14 14 0 0 1 12 14h3v34z';

/** Draws the subject of `scene` in front of a shared skyline. */
export function SceneIllustration({ scene }: { scene: SceneName }): ReactElement {
  const { scheme, colors } = useTheme();
  return (
    <Svg aria-hidden width={220} height={114} viewBox="0 0 220 114">
      <Path d={SKYLINE} fill={colors.accentTint} />
      {SCENE_SHAPES[scene].map((shape) =>
        'fill' in shape ? (
          <Path key={shape.d} d={shape.d} fill={colors[shape.fill]} />
        ) : (
          <Path
            key={shape.d}
            d={shape.d}
            fill="none"
            stroke={colors[shape.stroke]}
            strokeWidth={shape.strokeWidth}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ),
      )}
      <Path
        d="M3 110.5h214"
        stroke={scheme === 'dark' ? colors.outline : colors.brandNavy}
        strokeWidth={3}
        strokeLinecap="round"
      />
    </Svg>
  );
}
