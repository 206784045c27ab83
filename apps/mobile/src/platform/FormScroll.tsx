import { useRef, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { useFieldInSight } from './useFieldInSight';

/** A scroll view whose buttons work, and whose focused field shows, while the keyboard is open. */
export function FormScroll(props: ScrollViewProps): ReactNode {
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const inSight = useFieldInSight(scroller);
  return <ScrollView {...props} {...inSight} ref={scroller} keyboardShouldPersistTaps="handled" />;
}
