import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PageHeader, type PageHeaderProps } from './PageHeader';
import { PageScrollView } from './PageScrollView';
import { useBottomClearance, useBottomOffset } from './useBottomClearance';

const FOOTER_GAP = 12;

interface PageProps extends PageHeaderProps, PropsWithChildren {
  /** Stays under the header while the content scrolls. */
  pinned?: ReactNode;
  /** An `ActionBar`; it follows the top edge of the keyboard. */
  footer?: ReactNode;
  /** Enables pull to refresh. The spinner shows until a returned promise settles. */
  onRefresh?: () => unknown;
  /** Pass false when a child list scrolls; pad that list with `useBottomClearance`. */
  scroll?: boolean;
  /** Applies the gutter and the gap between children. */
  padded?: boolean;
  /** Starts the content under the status bar, for a gradient hero that applies the top inset. */
  edgeToEdge?: boolean;
}

export function Page({
  pinned,
  footer,
  onRefresh,
  scroll = true,
  padded = true,
  edgeToEdge = false,
  children,
  ...headerProps
}: PageProps): ReactElement {
  const insets = useSafeAreaInsets();
  const bottomClearance = useBottomClearance();
  // The keyboard may cover the part of the footer that only clears the home indicator.
  const footerOverlap = useBottomOffset() - FOOTER_GAP;
  const [footerHeight, setFooterHeight] = useState(0);
  const paddingClass = padded ? 'gap-3 px-4 pt-1' : '';

  return (
    <View
      className="flex-1 bg-page"
      style={{
        paddingTop: edgeToEdge ? 0 : insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      {headerProps.title || headerProps.parentHref ? <PageHeader {...headerProps} /> : null}
      {pinned ? <View className="px-4 pb-2">{pinned}</View> : null}
      {scroll ? (
        <>
          <PageScrollView
            footerHeight={footer ? footerHeight : 0}
            edgeToEdge={edgeToEdge}
            hasDivider={Boolean(pinned)}
            onRefresh={onRefresh}
          >
            <View
              className={`grow ${paddingClass}`}
              style={{ paddingBottom: footer ? 2 * FOOTER_GAP : bottomClearance }}
            >
              {children}
            </View>
          </PageScrollView>
          {footer ? (
            <KeyboardStickyView
              offset={{ opened: footerOverlap }}
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            >
              {footer}
            </KeyboardStickyView>
          ) : null}
        </>
      ) : (
        <KeyboardAvoidingView
          automaticOffset
          behavior="padding"
          keyboardVerticalOffset={footer ? -footerOverlap : 0}
          style={{ flex: 1 }}
        >
          <View className={`flex-1 ${paddingClass}`}>{children}</View>
          {footer}
        </KeyboardAvoidingView>
      )}
    </View>
  );
}
