import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

const STRIP_CLASS = 'flex-row items-center justify-center gap-1.5 bg-warning-fill px-4 py-1.5';

interface StatusStripLayoutProps extends PropsWithChildren {
  /** Null hides the strip. */
  message: string | null;
  icon?: IconName;
  onPress?: () => void;
}

/** Shows an amber strip above `children`. While it is visible, their top safe-area inset is 0. */
export function StatusStripLayout({
  message,
  icon = 'cloud-offline',
  onPress,
  children,
}: StatusStripLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isVisible = message !== null;
  const contentInsets = useMemo(
    () => (isVisible ? { ...insets, top: 0 } : insets),
    [isVisible, insets],
  );
  useAnnouncement(message);

  const content = (
    <>
      <Icon name={icon} size={16} color="black" />
      <Text
        variant="footnote"
        weight="medium"
        color="black"
        maxFontSizeMultiplier={1.5}
        className="shrink"
      >
        {message}
      </Text>
    </>
  );

  return (
    <View className="flex-1 bg-page">
      {isVisible && (
        <View role="status" style={{ paddingTop: insets.top }}>
          {onPress ? (
            <Touchable
              feedback="row"
              onPress={() => onPress()}
              className={`min-h-11 ${STRIP_CLASS}`}
            >
              {content}
              <Icon name="chevron-forward" size={14} color="black" />
            </Touchable>
          ) : (
            <View className={STRIP_CLASS}>{content}</View>
          )}
        </View>
      )}
      <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
    </View>
  );
}
