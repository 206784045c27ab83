import type { Go } from '@logbook/core/sessions/summary';
import { timeline, type TimelineBar } from '@logbook/core/sessions/timeline';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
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
  const shape = slim ? styles.slimBar : styles.bar;
  const across = { width: percent(0.78), marginRight: percent(0.22) };
  // Bars that look the same share a style, which then has to be worked out only once.
  const looks = new Map<string, ViewStyle>();
  const lookOf = ({ colorHex, sent, height }: TimelineBar): ViewStyle => {
    const key = `${colorHex} ${sent} ${height}`;
    const known = looks.get(key);
    if (known) return known;
    // Filled with its own colour, a black bar on a dark page would look hollow.
    const borderColor = edgeOf(colorHex, colors);
    const backgroundColor = sent ? borderColor : undefined;
    const look = { ...across, height: shortest + rise * height, borderColor, backgroundColor };
    looks.set(key, look);
    return look;
  };
  return (
    <View aria-hidden style={[styles.lines, { maxWidth: perLine * widest }]}>
      {bars.map((bar) => (
        <View key={bar.id} style={[shape, lookOf(bar)]} />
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
  bar: { borderRadius: 5, borderWidth: 2 },
  slimBar: { borderRadius: 2.5, borderWidth: 1 },
});
