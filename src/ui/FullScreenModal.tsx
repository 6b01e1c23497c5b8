import type { PropsWithChildren, ReactElement } from 'react';
import { BackHandler } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ThemeVariables } from '@/theme';

import { Concealable, useIsConcealed } from './Concealable';
import { SheetModal } from './SheetModal';

interface FullScreenModalProps extends PropsWithChildren {
  /** The accessible name. */
  label: string;
  onClose: () => void;
}

/** Covers the screen while it is mounted. The app lock conceals its children. */
export function FullScreenModal({ label, onClose, children }: FullScreenModalProps): ReactElement {
  const isConcealed = useIsConcealed();
  return (
    <SheetModal
      visible
      animationType="fade"
      aria-label={isConcealed ? undefined : label}
      onRequestClose={isConcealed ? () => BackHandler.exitApp() : onClose}
    >
      <GestureHandlerRootView style={{ flex: 1 }}>
        <ThemeVariables>
          <Concealable>{children}</Concealable>
        </ThemeVariables>
      </GestureHandlerRootView>
    </SheetModal>
  );
}
