import { useState, type ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const PRESS_FEEDBACK = {
  control: { scale: 0.97, opacity: 0.8 },
  card: { scale: 0.985, opacity: 0.85 },
  row: { scale: 1, opacity: 0.55 },
};

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  feedback?: keyof typeof PRESS_FEEDBACK;
  style?: StyleProp<ViewStyle>;
}

/** A `Pressable` that dims while pressed and, unless motion is reduced, scales down. */
export function Touchable({ feedback = 'control', style, ...props }: TouchableProps): ReactElement {
  // NativeWind discards a function-valued `style`, so the pressed state is tracked here.
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useReducedMotion();
  const { scale, opacity } = PRESS_FEEDBACK[feedback];
  const pressedStyle = isMotionReduced ? { opacity } : { opacity, transform: [{ scale }] };

  return (
    <Pressable
      role="button"
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[style, isPressed && pressedStyle]}
      {...props}
    />
  );
}
