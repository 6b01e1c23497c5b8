import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ConfirmSheet } from './ConfirmSheet';

interface DiscardGuard {
  /** The confirmation; render it anywhere in the screen. */
  sheet: ReactElement;
  /** Disables the guard synchronously; call it before navigating after a save. */
  allowLeave: () => void;
}

/** While `isDirty`, confirms any navigation that removes the screen, including system back. */
export function useDiscardGuard(isDirty: boolean): DiscardGuard {
  const { t } = useTranslation();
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
      <ConfirmSheet
        destructive
        visible={blockedAction !== null}
        title={t('discard.title')}
        message={t('discard.message')}
        confirmLabel={t('discard.confirm')}
        cancelLabel={t('discard.cancel')}
        onConfirm={discardChanges}
        onCancel={() => setBlockedAction(null)}
      />
    ),
  };
}
