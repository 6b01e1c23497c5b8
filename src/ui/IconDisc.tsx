import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { TONE_COLORS, type Tone } from './tones';

interface IconDiscProps {
  icon: IconName;
  tone?: Tone;
  /** Diameter in points. */
  size?: number;
  solid?: boolean;
}

export function IconDisc({
  icon,
  tone = 'accent',
  size = 42,
  solid = false,
}: IconDiscProps): ReactElement {
  const { colors } = useTheme();
  const { text, tint, fill, onFill } = TONE_COLORS[tone];
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: colors[solid ? fill : tint] }}
    >
      <Icon
        name={icon}
        size={Math.max(15, Math.round(size * 0.48))}
        color={solid ? onFill : text}
      />
    </View>
  );
}
