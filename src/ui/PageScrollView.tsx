import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRefreshControl } from './useRefreshControl';

/** Distance kept below the caret: the rest of the field and its error line. */
const CARET_CLEARANCE = 56;

interface PageScrollViewProps extends PropsWithChildren {
  footerHeight: number;
  edgeToEdge: boolean;
  /** Draws a line along the top edge while the content is scrolled. */
  hasDivider: boolean;
  onRefresh?: () => unknown;
}

export function PageScrollView({
  footerHeight,
  edgeToEdge,
  hasDivider,
  onRefresh,
  children,
}: PageScrollViewProps): ReactElement {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh, edgeToEdge);
  const [isScrolled, setIsScrolled] = useState(false);

  return (
    <View className="flex-1">
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + CARET_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={{ flexGrow: 1 }}
        scrollEventThrottle={16}
        onScroll={
          edgeToEdge || hasDivider
            ? (event) => setIsScrolled(event.nativeEvent.contentOffset.y > 8)
            : undefined
        }
        refreshControl={refreshControl}
      >
        {/* Extends the hero into the iOS overscroll area. */}
        {edgeToEdge && <View className="absolute inset-x-0 -top-[600px] h-[600px] bg-brand-navy" />}
        {children}
      </KeyboardAwareScrollView>
      {hasDivider && isScrolled && (
        <View className="absolute inset-x-0 top-0 h-px bg-border-strong" />
      )}
      {/* Keeps the light status bar legible once the hero has scrolled away. */}
      {edgeToEdge && isScrolled && (
        <View
          className="absolute inset-x-0 top-0 z-10 bg-brand-navy"
          style={{ height: insets.top }}
        />
      )}
    </View>
  );
}
