import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

/** The distance, in points, after which a drag is classified as horizontal or vertical. */
const DRAG_THRESHOLD = 8;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface PlotAreaProps extends PropsWithChildren {
  label: string;
  /** The selection, as a screen reader speaks it. */
  valueText: string | undefined;
  height: number;
  onWidthChange: (width: number) => void;
  onTap: (x: number) => void;
  onDrag: (x: number) => void;
  onDragEnd?: () => void;
  /** Called when a screen reader moves the selection. */
  onStep: (step: 1 | -1) => void;
}

/** The interactive surface of a chart. A vertical drag still scrolls the page. */
export function PlotArea({
  label,
  valueText,
  height,
  onWidthChange,
  onTap,
  onDrag,
  onDragEnd,
  onStep,
  children,
}: PlotAreaProps): ReactElement {
  const { t } = useTranslation('charts');
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x }) => onDrag(x))
    .onEnd(() => onDragEnd?.());
  const tapGesture = Gesture.Tap()
    .withTestId('chart-tap')
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onStart(({ x }) => onTap(x));

  return (
    <GestureDetector gesture={Gesture.Race(dragGesture, tapGesture)} touchAction="pan-y">
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={valueText ?? t('noSelection')}
        accessibilityHint={t('hint')}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onStep(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        onLayout={(event) => onWidthChange(event.nativeEvent.layout.width)}
        style={{ height }}
      >
        {children}
      </View>
    </GestureDetector>
  );
}
