import { useEffect, useRef, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useShortWindow } from '@/ui/shortWindow';
import { space } from '@/ui/theme';
import { useClimb } from './ClimbProvider';
import { useCramped } from './useCramped';

/** Scrolls to the card's stars while they show, and then back to its top. */
function CardScroll({ children }: { children: ReactNode }): ReactNode {
  const { card, toRate } = useClimb();
  const rating = card !== null && toRate !== null;
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  useEffect(() => {
    if (rating) scroller.current?.scrollToEnd({ animated: false });
    else scroller.current?.scrollTo({ y: 0, animated: false });
  }, [rating]);
  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.grow}
    >
      {children}
    </ScrollView>
  );
}

interface ClimbLayoutProps {
  /** The header and the row of chips. */
  top: ReactNode;
  card: ReactNode;
  /** The areas, the grade strip and the two buttons, which never scroll away. */
  controls: ReactNode;
}

/** One column, or the card beside the rest on a phone that is held sideways. */
export function ClimbLayout({ top, card, controls }: ClimbLayoutProps): ReactNode {
  const sideways = useShortWindow();
  const cramped = useCramped();
  const content = (
    <>
      {!sideways && top}
      <View style={[styles.stage, !cramped && styles.fill]}>{card}</View>
    </>
  );
  return (
    <View style={[styles.fill, sideways && styles.columns]}>
      <View style={styles.fill}>{cramped ? <CardScroll>{content}</CardScroll> : content}</View>
      <View style={sideways && styles.fill}>
        {sideways && <View style={styles.fill}>{top}</View>}
        {controls}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  columns: { flexDirection: 'row' },
  stage: { flexGrow: 1, paddingHorizontal: space.lg, paddingTop: space.xs + 2 },
});
