import type { Go } from '@logbook/core/sessions/summary';
import { timeline } from '@logbook/core/sessions/timeline';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { edgeOf } from '@/ui/contrast';
import { useColors } from '@/ui/theme';

/** With more on a line, a narrow phone can't tell hollow from solid. */
const BARS_PER_LINE = 50;
export const SMALL_TIMELINE_HEIGHT = 24;

/** One bar per attempt: as tall as its grade, solid for a send, hollow for a fail. */
export function Timeline({ goes, small }: { goes: Go[]; small?: boolean }): ReactNode {
  const colors = useColors();
  const bars = timeline(goes);
  const perLine = Math.min(bars.length, BARS_PER_LINE);
  const slim = small || perLine > 30;
  const [shortest, tallest, widest] = small ? [6, SMALL_TIMELINE_HEIGHT, 9] : [12, 48, 22];
  // Several lines together are hardly taller than one.
  const rise = (tallest - shortest) / Math.ceil(bars.length / BARS_PER_LINE);
  const percent = (share: number): `${number}%` =>
    `${Math.floor((share * 10_000) / perLine) / 100}%`;
  const shape = {
    width: percent(0.78),
    marginRight: percent(0.22),
    borderRadius: slim ? 2.5 : 5,
    borderWidth: slim ? 1 : 2,
  };
  return (
    <View aria-hidden style={[styles.lines, { maxWidth: perLine * widest }]}>
      {bars.map(({ id, colorHex, sent, height }) => (
        <View
          key={id}
          style={{
            ...shape,
            height: shortest + rise * height,
            borderColor: edgeOf(colorHex, colors),
            // Filled with its own colour, a black bar on a dark page would look hollow.
            backgroundColor: sent ? edgeOf(colorHex, colors) : 'transparent',
          }}
        />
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
