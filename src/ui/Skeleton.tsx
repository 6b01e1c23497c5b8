import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { motion } from '@/theme';

const SHAPE_CLASSES = { line: 'rounded-sm', card: 'rounded-card', circle: 'rounded-full' };

interface SkeletonProps {
  /** Sets the size. */
  className: string;
  shape?: keyof typeof SHAPE_CLASSES;
  onBrand?: boolean;
}

export function Skeleton({
  className,
  shape = 'line',
  onBrand = false,
}: SkeletonProps): ReactElement {
  return (
    <View
      className={`${SHAPE_CLASSES[shape]} ${onBrand ? 'bg-white/20' : 'bg-track'} ${className}`}
    />
  );
}

/** Pulses its children together and exposes them to screen readers as one loading indicator. */
export function SkeletonGroup({
  className,
  children,
}: PropsWithChildren<{ className?: string }>): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: motion.duration.pulse }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      aria-busy
      role="progressbar"
      aria-label={t('loading')}
      style={pulseStyle}
    >
      <View className={className}>{children}</View>
    </Animated.View>
  );
}
