import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/theme';

/** Returns a list's `refreshControl`, which spins until the result of `onRefresh` settles. */
export function useRefreshControl(
  onRefresh: (() => unknown) | undefined,
  edgeToEdge = false,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    try {
      await onRefresh?.();
    } finally {
      setIsRefreshing(false);
    }
  }

  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
        tintColor={edgeToEdge ? colors.white : colors.muted}
        colors={[colors.accentGraphic]}
        progressBackgroundColor={colors.card}
        progressViewOffset={edgeToEdge ? insets.top : 0}
        style={{ zIndex: 1 }}
      />
    )
  );
}
