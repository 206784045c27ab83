import { useEffect, useRef, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { TabScreen } from '@/ui/Screen';
import { useShortWindow } from '@/ui/shortWindow';
import { space } from '@/ui/theme';
import { useCramped } from './useCramped';

interface ClimbLayoutProps {
  /** The header and the row of chips. */
  top: ReactNode;
  card: ReactNode;
  /** Where the card has to scroll, its foot comes into sight. */
  showEnd: boolean;
  /** The areas, the grade strip and the two buttons, which never scroll away. */
  controls: ReactNode;
}

/** One column, or the card beside the rest on a phone that is held sideways. */
export function ClimbLayout({ top, card, showEnd, controls }: ClimbLayoutProps): ReactNode {
  const sideways = useShortWindow();
  const cramped = useCramped();
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  useEffect(() => {
    if (showEnd) scroller.current?.scrollToEnd({ animated: false });
    else scroller.current?.scrollTo({ y: 0, animated: false });
  }, [showEnd]);
  const content = (
    <>
      {!sideways && top}
      <View style={[styles.stage, !cramped && styles.fill]}>{card}</View>
    </>
  );
  return (
    <TabScreen>
      <View style={[styles.fill, sideways && styles.columns]}>
        <View style={styles.fill}>
          {cramped ? (
            <ScrollView
              ref={scroller}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.grow}
            >
              {content}
            </ScrollView>
          ) : (
            content
          )}
        </View>
        <View style={sideways && styles.fill}>
          {sideways && <View style={styles.fill}>{top}</View>}
          {controls}
        </View>
      </View>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  columns: { flexDirection: 'row' },
  stage: { flexGrow: 1, paddingHorizontal: space.lg, paddingTop: space.xs + 2 },
});
