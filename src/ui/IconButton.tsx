import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  plain: { discClass: '', color: 'foreground', iconSize: 24 },
  card: { discClass: 'border border-border bg-card', color: 'foreground', iconSize: 20 },
  tinted: { discClass: 'bg-accent-tint', color: 'accent', iconSize: 20 },
  primary: { discClass: 'bg-accent-fill', color: 'white', iconSize: 20 },
  onBrand: { discClass: 'bg-white/15', color: 'white', iconSize: 20 },
  onPhoto: { discClass: 'bg-black/55', color: 'white', iconSize: 20 },
} as const;

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  disabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  disabled = false,
  className = '',
}: IconButtonProps): ReactElement {
  const { discClass, color, iconSize } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center ${disabled ? 'opacity-45' : ''} ${className}`}
    >
      <View className={`h-10 w-10 items-center justify-center rounded-full ${discClass}`}>
        <Icon name={icon} size={iconSize} color={color} />
      </View>
    </Touchable>
  );
}
