import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { shadows } from '@/theme';

import { Text } from './Text';
import { useBottomOffset } from './useBottomClearance';

/** A row of buttons for `Page.footer`. `caption` states the cost or consequence of the action. */
export function ActionBar({
  caption,
  children,
}: PropsWithChildren<{ caption?: string }>): ReactElement {
  const paddingBottom = useBottomOffset();
  return (
    <View className="gap-2 bg-card px-4 pt-3" style={{ paddingBottom, boxShadow: shadows.upward }}>
      {caption ? (
        <Text variant="caption" color="muted" maxFontSizeMultiplier={1.5} className="text-center">
          {caption}
        </Text>
      ) : null}
      <View className="flex-row gap-2.5">{children}</View>
    </View>
  );
}
