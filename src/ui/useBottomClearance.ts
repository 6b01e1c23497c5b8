import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const DOCK_HEIGHT = 56;
const MARGIN = 16;

/** Returns the distance from the bottom of the screen to a bar that rests there. */
export function useBottomOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, MARGIN);
}

/** Returns the padding that lets content scroll clear of the home indicator and, in a tab, the dock. */
export function useBottomClearance(): number {
  const isInsideTabs = use(BottomTabBarHeightContext) !== undefined;
  return useBottomOffset() + (isInsideTabs ? DOCK_HEIGHT : 0) + MARGIN;
}
