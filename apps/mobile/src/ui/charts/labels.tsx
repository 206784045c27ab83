import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../Text';
import { useTextScale } from '../textScale';
import { typeScale } from '../theme';
import type { Spot } from './geometry';

/** `x` is its left edge, and `y` its middle. */
export interface Label extends Spot {
  text: string;
  width: number;
  align?: 'center' | 'right';
  strong?: boolean;
}

export interface LabelMetrics {
  lineHeight: number;
  /** Room for a day such as "28 Dec". */
  dateWidth: number;
  /** Room for the longest of the labels. It is an estimate: a label that needs more is cut. */
  widthOf: (labels: string[]) => number;
}

/** The size of axis labels at the system's text size. */
export function useLabelMetrics(): LabelMetrics {
  const scale = useTextScale();
  const { fontSize, lineHeight } = typeScale.tiny;
  const ems = (label: string): number =>
    Array.from(label).reduce(
      (sum, glyph) => sum + (/[MWmw%\u1100-\u{10ffff}]/u.test(glyph) ? 1.05 : 0.62),
      0.3,
    );
  return {
    lineHeight: lineHeight * scale,
    dateWidth: 4 * fontSize * scale,
    widthOf: (labels) => Math.ceil(Math.max(0, ...labels.map(ems)) * fontSize * scale),
  };
}

/** Ordinary text over a plot, so that it follows the text size. */
export function Labels({ labels }: { labels: Label[] }): ReactNode {
  const { lineHeight } = useLabelMetrics();
  return labels.map(({ text, x, y, width, align, strong }, index) => (
    <Text
      key={index}
      variant="tiny"
      tone={strong ? 'ink' : 'muted'}
      numberOfLines={1}
      style={[
        styles.label,
        align && { textAlign: align },
        { left: x, top: y - lineHeight / 2, width, fontWeight: strong ? '700' : '400' },
      ]}
    >
      {text}
    </Text>
  ));
}

const styles = StyleSheet.create({
  label: { position: 'absolute' },
});
