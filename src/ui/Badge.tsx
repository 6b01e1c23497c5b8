import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONE_COLORS, type Tone } from './tones';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  className?: string;
}

export function Badge({ label, tone = 'accent', icon, className = '' }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { text, tint } = TONE_COLORS[tone];
  // The outer row keeps the pill at its content width inside a stretching column.
  return (
    <View className={`shrink flex-row ${className}`}>
      <View
        className="shrink flex-row items-center gap-1 rounded-full px-2.5 py-1"
        style={{ backgroundColor: colors[tint] }}
      >
        {icon && <Icon name={icon} size={13} color={text} />}
        <Text variant="caption" weight="semibold" color={text} className="shrink">
          {label}
        </Text>
      </View>
    </View>
  );
}
