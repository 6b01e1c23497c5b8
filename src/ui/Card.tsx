import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { shadows } from '@/theme';

import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  onPress?: () => void;
  padded?: boolean;
}

export function Card({
  onPress,
  padded = true,
  className = '',
  style,
  ...props
}: CardProps): ReactElement {
  const cardProps = {
    className: `rounded-card bg-card ${padded ? 'p-4' : ''} ${className}`,
    style: [{ boxShadow: shadows.card }, style],
    ...props,
  };
  return onPress ? (
    <Touchable feedback="card" onPress={() => onPress()} {...cardProps} />
  ) : (
    <View {...cardProps} />
  );
}
