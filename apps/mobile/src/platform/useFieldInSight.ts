import { useRef, type ComponentRef, type RefObject } from 'react';
import { Platform, TextInput, type ScrollView, type ScrollViewProps } from 'react-native';

/** Room for the hint or error under a field, and a button below that. */
const BELOW_FIELD = 120;

/**
 * Props for a scroll view, so that its focused field stays in sight when the keyboard shrinks it.
 * Android and browsers see to that themselves.
 */
export function useFieldInSight(
  scroller: RefObject<ComponentRef<typeof ScrollView> | null>,
): Pick<ScrollViewProps, 'onScroll' | 'onLayout'> {
  const offset = useRef(0);
  if (Platform.OS !== 'ios') return {};
  const reveal = (height: number): void => {
    const content = scroller.current?.getInnerViewRef();
    if (!content) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(content, (_x, top, _width, length) => {
      const y = Math.min(top, top + length + BELOW_FIELD - height);
      if (y > offset.current) scroller.current?.scrollTo({ y });
    });
  };
  return {
    onScroll: (event) => (offset.current = event.nativeEvent.contentOffset.y),
    onLayout: (event) => reveal(event.nativeEvent.layout.height),
  };
}
