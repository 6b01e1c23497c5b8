import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { DiscardSheet } from './DiscardSheet';

interface DiscardGuard {
  /** The confirmation; render it anywhere in the screen. */
  sheet: ReactElement;
  /** Disables the guard synchronously; call it before navigating after a save. */
  allowLeave: () => void;
}

/** While `isDirty`, confirms any navigation that removes the screen, including system back. */
export function useDiscardGuard(isDirty: boolean): DiscardGuard {
  const navigation = useNavigation();
  const isLeaveAllowedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty, ({ data: { action } }) => {
    if (isLeaveAllowedRef.current) {
      navigation.dispatch(action);
      return;
    }
    Keyboard.dismiss();
    setBlockedAction(action);
  });

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return {
    allowLeave: () => {
      isLeaveAllowedRef.current = true;
    },
    sheet: (
      <DiscardSheet
        visible={blockedAction !== null}
        onConfirm={discardChanges}
        onCancel={() => setBlockedAction(null)}
      />
    ),
  };
}
