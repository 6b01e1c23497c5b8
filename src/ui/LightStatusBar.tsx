import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Selects light status bar content while a screen with a dark top edge is focused. */
export function LightStatusBar(): ReactElement | null {
  const isFocused = useIsFocused();
  // The top inset is 0 while the status strip separates the screen from the status bar.
  const isUnderStatusBar = useSafeAreaInsets().top > 0;
  return isFocused && isUnderStatusBar ? <StatusBar style="light" /> : null;
}
