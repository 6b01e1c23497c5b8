import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView } from 'react-native';

/** A full-width row that scrolls sideways. Its vertical padding holds a chip's touch target. */
export function ScrollRow({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={{ flexGrow: 0, flexShrink: 0 }}
      contentContainerClassName="gap-2 px-4 py-1"
    >
      {children}
    </ScrollView>
  );
}
