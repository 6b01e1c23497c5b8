import type { ReactElement } from 'react';
import { View, type AccessibilityProps } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps extends AccessibilityProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  role?: 'button' | 'radio' | 'checkbox';
  className?: string;
}

/** Occupies 36 points of height; the negative margin extends its touch target to 44. */
export function Chip({
  label,
  onPress,
  selected = false,
  icon,
  trailingIcon,
  role = 'button',
  className = '',
  ...accessibilityProps
}: ChipProps): ReactElement {
  const color = selected ? 'accent' : 'foreground';
  const fillClass = selected
    ? 'border-accent-graphic bg-accent-tint'
    : 'border-border-strong bg-card';
  // iOS and Android read a button's selected state; ARIA forbids `aria-selected` on that role.
  const stateProps =
    role === 'button' ? { accessibilityState: { selected } } : { 'aria-checked': selected };

  return (
    <Touchable
      role={role}
      aria-label={label}
      onPress={() => onPress()}
      className={`-my-1 max-w-full py-1 ${className}`}
      {...stateProps}
      {...accessibilityProps}
    >
      <View
        className={`min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border px-3 py-1 ${fillClass}`}
      >
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="label" weight="medium" color={color} className="shrink">
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
      </View>
    </Touchable>
  );
}
