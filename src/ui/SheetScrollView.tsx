import { useEffect, useRef, type PropsWithChildren, type ReactElement } from 'react';
import { Keyboard, ScrollView, TextInput, View } from 'react-native';

/** Distance kept below the focused input, for its error line. */
const INPUT_CLEARANCE = 32;

/**
 * The scrolling content of a sheet. The keyboard shrinks it, after which iOS leaves the focused
 * input outside the viewport. `KeyboardAwareScrollView` would add the keyboard's height again.
 */
export function SheetScrollView({ children }: PropsWithChildren): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  function revealFocusedInput(): void {
    if (!Keyboard.isVisible() || !contentRef.current) return;
    // The callback does not run for an input outside this content.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const viewport = viewportRef.current;
        const minOffset = Math.min(top, top + height + INPUT_CLEARANCE - viewport.height);
        if (viewport.offset < minOffset) scrollViewRef.current?.scrollTo({ y: minOffset });
      },
    );
  }

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', revealFocusedInput);
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      testID="sheet-content"
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
        revealFocusedInput();
      }}
    >
      <View ref={contentRef} collapsable={false} className="gap-3 px-4">
        {children}
      </View>
    </ScrollView>
  );
}
