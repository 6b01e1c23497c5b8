import type { ReactElement } from 'react';
import { ActivityIndicator, View, type AccessibilityProps } from 'react-native';

import { useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fillClass: 'bg-accent-fill', color: 'white' },
  secondary: { fillClass: 'border border-track bg-inset', color: 'foreground' },
  tinted: { fillClass: 'bg-accent-tint', color: 'accent' },
  text: { fillClass: '', color: 'accent' },
  danger: { fillClass: 'bg-danger-fill', color: 'white' },
  dangerText: { fillClass: '', color: 'danger' },
  onBrand: { fillClass: 'bg-white', color: 'brandNavy' },
  onBrandSecondary: { fillClass: 'bg-white/15', color: 'white' },
} as const;

const SIZES = {
  small: { sizeClass: 'min-h-9 gap-1 rounded-full px-3.5 py-1', text: 'label', iconSize: 16 },
  medium: { sizeClass: 'min-h-11 gap-2 rounded-control px-4 py-2', text: 'callout', iconSize: 18 },
  large: { sizeClass: 'min-h-[52px] gap-2 rounded-control px-4 py-2', text: 'body', iconSize: 20 },
} as const;

export interface Action {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends Action, AccessibilityProps {
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  disabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  loading = false,
  disabled = false,
  className = '',
  ...accessibilityProps
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { fillClass, color } = VARIANTS[variant];
  const { sizeClass, text, iconSize } = SIZES[size];

  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      className={`min-h-11 min-w-11 justify-center ${disabled ? 'opacity-45' : ''} ${className}`}
      {...accessibilityProps}
    >
      <View className={`flex-row items-center justify-center ${sizeClass} ${fillClass}`}>
        {loading && <ActivityIndicator aria-hidden color={colors[color]} />}
        {!loading && icon && <Icon name={icon} size={iconSize} color={color} />}
        <Text variant={text} weight="semibold" color={color} className="shrink text-center">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}
