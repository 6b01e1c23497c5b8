import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';

import { ThemeVariables, useTheme } from '@/theme';

import { Concealable, useIsConcealed } from './Concealable';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { SectionHeading } from './SectionHeading';
import { SheetModal } from './SheetModal';
import { SheetScrollView } from './SheetScrollView';
import type { Tone } from './tones';
import { useBottomOffset } from './useBottomClearance';
import { useSheetAnimation } from './useSheetAnimation';

/** Clears the tallest status bar and leaves part of the backdrop pressable. */
const TOP_MARGIN = 72;

interface BottomSheetProps extends PropsWithChildren {
  visible: boolean;
  /** Called on a backdrop press, a downward drag, Android back and the VoiceOver escape gesture. */
  onClose: () => void;
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
}

/**
 * iOS cannot present a view controller while a modal is closing. Keep the sheet visible until a
 * system picker opened from it resolves, and render a second sheet as a child of the first.
 */
export function BottomSheet({
  visible,
  onClose,
  title,
  subtitle,
  icon,
  tone,
  footer,
  children,
}: BottomSheetProps): ReactElement {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const isConcealed = useIsConcealed();
  const paddingBottom = useBottomOffset();
  const { isMounted, dragGesture, backdropStyle, panelStyle, measurePanel } = useSheetAnimation(
    visible,
    onClose,
  );

  return (
    <SheetModal
      aria-label={isConcealed ? undefined : title}
      visible={isMounted}
      onRequestClose={isConcealed ? () => BackHandler.exitApp() : onClose}
    >
      <GestureHandlerRootView
        aria-hidden={!visible}
        style={{ flex: 1, pointerEvents: visible ? 'auto' : 'none' }}
      >
        <ThemeVariables>
          <Concealable>
            <KeyboardAvoidingView
              behavior="padding"
              style={{ flex: 1, justifyContent: 'flex-end' }}
            >
              <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
                <Pressable
                  role="button"
                  aria-label={t('close')}
                  onPress={() => onClose()}
                  className={`flex-1 ${scheme === 'dark' ? 'bg-black/60' : 'bg-black/40'}`}
                />
              </Animated.View>
              <Animated.View
                onLayout={measurePanel}
                onAccessibilityEscape={onClose}
                style={[{ flexShrink: 1, marginTop: TOP_MARGIN }, panelStyle]}
              >
                <View className="shrink rounded-t-sheet bg-card" style={{ paddingBottom }}>
                  <GestureDetector gesture={dragGesture}>
                    <View collapsable={false} className="gap-4 px-4 pb-3 pt-2.5">
                      <View className="h-1 w-12 self-center rounded-full bg-border-strong" />
                      <View className="flex-row items-center gap-3">
                        {icon && <IconDisc icon={icon} tone={tone} />}
                        <SectionHeading title={title} subtitle={subtitle} className="flex-1" />
                      </View>
                    </View>
                  </GestureDetector>
                  <SheetScrollView>{children}</SheetScrollView>
                  {footer ? <View className="gap-2.5 px-4 pt-4">{footer}</View> : null}
                </View>
              </Animated.View>
            </KeyboardAvoidingView>
          </Concealable>
        </ThemeVariables>
      </GestureHandlerRootView>
    </SheetModal>
  );
}
