import { type ComponentProps, type ReactElement, useEffect, useState } from 'react';
import { useAnimatedReaction, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Text } from '../Text';
import { CHART_TIMING } from './useEntranceProgress';

interface CountUpProps extends Omit<ComponentProps<typeof Text>, 'children'> {
  value: number;
  /** The figure on mount. By default only later changes of `value` are animated. */
  initialValue?: number;
  format: (value: number) => string;
}

/** A figure that counts to `value`. Screen readers get only the final value. */
export function CountUp({
  value,
  initialValue = value,
  format,
  ...textProps
}: CountUpProps): ReactElement {
  const animatedValue = useSharedValue(initialValue);
  const [displayedValue, setDisplayedValue] = useState(initialValue);

  useEffect(() => {
    animatedValue.set(withTiming(value, CHART_TIMING));
  }, [animatedValue, value]);

  useAnimatedReaction(
    () => animatedValue.get(),
    (currentValue) => scheduleOnRN(setDisplayedValue, currentValue),
  );

  return (
    <Text aria-label={format(value)} {...textProps}>
      {format(displayedValue)}
    </Text>
  );
}
