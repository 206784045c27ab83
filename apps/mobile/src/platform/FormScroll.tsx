import { useRef, type ComponentRef, type ReactNode } from 'react';
import { Platform, ScrollView, TextInput, type ScrollViewProps } from 'react-native';

/** Room for the hint or error under a field, and a button below that. */
const BELOW_FIELD = 120;

/**
 * A scroll view whose buttons work while the keyboard is open, and whose focused field stays in
 * sight when the keyboard shrinks it. Android sees to the latter itself.
 */
export function FormScroll(props: ScrollViewProps): ReactNode {
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const offset = useRef(0);
  const reveal = (height: number): void => {
    const content = scroller.current?.getInnerViewRef();
    if (!content) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(content, (_x, top, _width, length) => {
      const y = Math.min(top, top + length + BELOW_FIELD - height);
      if (y > offset.current) scroller.current?.scrollTo({ y });
    });
  };
  const onIos = Platform.OS === 'ios';
  return (
    <ScrollView
      {...props}
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      onScroll={onIos ? (event) => (offset.current = event.nativeEvent.contentOffset.y) : undefined}
      onLayout={onIos ? (event) => reveal(event.nativeEvent.layout.height) : undefined}
    />
  );
}
