import type { Go } from '@logbook/core/sessions/summary';
import { timeline } from '@logbook/core/sessions/timeline';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { edgeOf } from '@/ui/contrast';
import { useColors } from '@/ui/theme';

/** With more on a line, a narrow phone can't tell hollow from solid. */
const BARS_PER_LINE = 50;

/** One bar per attempt: as tall as its grade, solid for a send, hollow for a fail. */
export function Timeline({ goes, small }: { goes: Go[]; small?: boolean }): ReactNode {
  const colors = useColors();
  const bars = timeline(goes);
  const perLine = Math.min(bars.length, BARS_PER_LINE);
  const slim = small || perLine > 30;
  const [shortest, tallest, widest] = small ? [6, 24, 9] : [14, 74, 22];
  return (
    <View aria-hidden style={[styles.lines, { maxWidth: perLine * widest }]}>
      {bars.map(({ id, colorHex, sent, height }) => (
        <View
          key={id}
          style={{ width: `${Math.floor(10_000 / perLine) / 100}%`, paddingRight: slim ? 2 : 4 }}
        >
          <View
            style={{
              height: shortest + (tallest - shortest) * height,
              borderRadius: slim ? 2.5 : 5,
              borderWidth: slim ? 1 : 2,
              borderColor: edgeOf(colorHex, colors),
              backgroundColor: sent ? colorHex : 'transparent',
            }}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    rowGap: 4,
  },
});
