import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedProps, useSharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';

import type { ScreenPoint } from '@/features/map';
import { useTheme } from '@/theme';
import { useSystemBack } from '@/ui';

/** In points. Closer touch samples are dropped. */
const MIN_SAMPLE_DISTANCE = 5;

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface DrawingOverlayProps {
  onStrokeEnd: (stroke: ScreenPoint[]) => void;
  /** Called on Android back. */
  onCancel: () => void;
}

/** Covers the map, takes its touches and traces the finger on the UI thread. */
export function DrawingOverlay({ onStrokeEnd, onCancel }: DrawingOverlayProps): ReactElement {
  const { t } = useTranslation('map');
  const { colors } = useTheme();
  const stroke = useSharedValue<ScreenPoint[]>([]);

  const pathProps = useAnimatedProps(() => ({
    d: stroke
      .get()
      .map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x} ${y}`)
      .join(''),
  }));

  const drawGesture = Gesture.Pan()
    .withTestId('draw-area')
    .minDistance(0)
    .maxPointers(1)
    .onBegin(({ x, y }) => stroke.set([{ x, y }]))
    .onUpdate(({ x, y }) => {
      const lastPoint = stroke.get().at(-1);
      if (lastPoint && Math.hypot(x - lastPoint.x, y - lastPoint.y) < MIN_SAMPLE_DISTANCE) return;
      stroke.set([...stroke.get(), { x, y }]);
    })
    .onFinalize((_event, isCompleted) => {
      scheduleOnRN(onStrokeEnd, isCompleted ? stroke.get() : []);
      stroke.set([]);
    });

  useSystemBack(true, onCancel);

  return (
    <GestureDetector gesture={drawGesture}>
      <View
        accessible
        role="img"
        aria-label={t('drawing.canvas')}
        collapsable={false}
        className="absolute inset-0"
      >
        <Svg width="100%" height="100%">
          <AnimatedPath
            animatedProps={pathProps}
            fill={colors.accent}
            fillOpacity={0.12}
            stroke={colors.accent}
            strokeWidth={3}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </View>
    </GestureDetector>
  );
}
