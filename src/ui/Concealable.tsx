import { createContext, use, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** The element that every `Concealable` shows over its children, or null to reveal them. */
export const ConcealingOverlayContext = createContext<ReactElement | null>(null);

export function useIsConcealed(): boolean {
  return use(ConcealingOverlayContext) !== null;
}

/**
 * Hides `children` from sight, touch and screen readers without unmounting them. A `Modal` is a
 * native window above the root view, so its content needs its own instance.
 */
export function Concealable({ children }: PropsWithChildren): ReactElement {
  const overlay = use(ConcealingOverlayContext);
  return (
    <>
      <View
        collapsable={false}
        aria-hidden={overlay !== null}
        style={{ flex: 1, opacity: overlay ? 0 : 1, pointerEvents: overlay ? 'none' : 'auto' }}
      >
        {children}
      </View>
      {overlay && (
        <View style={StyleSheet.absoluteFill}>
          <ConcealingOverlayContext value={null}>{overlay}</ConcealingOverlayContext>
        </View>
      )}
    </>
  );
}
