import {
  createContext,
  use,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { motion, shadows } from '@/theme';

import type { Action } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { TONE_ICONS, type Tone } from './tones';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';
import { useBottomOffset } from './useBottomClearance';

const SHORT_DURATION_MS = 2600;
const LONG_DURATION_MS = 5000;
/** Clears the dock, and an action bar with a caption. */
const BAR_CLEARANCE = 96;

interface ToastOptions {
  message: string;
  tone?: Tone;
  action?: Action;
}

type ShowToast = (options: ToastOptions) => void;

const ShowToastContext = createContext<ShowToast | null>(null);

export function useShowToast(): ShowToast {
  const showToast = use(ShowToastContext);
  if (!showToast) throw new Error('useShowToast requires a ToastProvider ancestor.');
  return showToast;
}

function Toast({
  message,
  tone = 'success',
  action,
  onDismiss,
}: ToastOptions & { onDismiss: () => void }): ReactElement {
  const bottom = useBottomOffset() + BAR_CLEARANCE;
  useAnnouncement(message);

  return (
    <KeyboardStickyView
      style={{
        position: 'absolute',
        left: 16,
        right: 16,
        bottom,
        pointerEvents: action ? 'auto' : 'none',
      }}
    >
      <Animated.View entering={FadeInDown.duration(motion.duration.normal)}>
        <View
          className="flex-row items-center gap-2.5 rounded-control bg-foreground px-4"
          style={{ boxShadow: shadows.floating }}
        >
          <Icon name={TONE_ICONS[tone]} size={19} color="card" />
          <Text role="alert" variant="callout" color="card" className="flex-1 py-3">
            {message}
          </Text>
          {action && (
            <Touchable
              className="min-h-11 min-w-11 justify-center"
              onPress={() => {
                onDismiss();
                action.onPress();
              }}
            >
              <Text variant="callout" weight="semibold" color="accentInverse">
                {action.label}
              </Text>
            </Touchable>
          )}
        </View>
      </Animated.View>
    </KeyboardStickyView>
  );
}

/** Shows one toast at a time; a new toast replaces the current one. */
export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<ToastOptions | null>(null);

  useEffect(() => {
    if (!toast) return;
    const duration = toast.action || toast.tone === 'danger' ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timer = setTimeout(() => setToast(null), duration);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={setToast}>
      {children}
      {toast && <Toast key={toast.message} {...toast} onDismiss={() => setToast(null)} />}
    </ShowToastContext>
  );
}
