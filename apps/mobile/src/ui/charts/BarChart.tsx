import { groupBy } from '@logbook/core/collections';
import { scaleLinear } from 'd3-scale';
import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ClipPath, G, Path } from 'react-native-svg';
import { edgeOf } from '../contrast';
import { Text } from '../Text';
import { space, useColors } from '../theme';
import { outlines, type Box } from './geometry';
import { useLabelMetrics } from './labels';
import { Plot, type Frame } from './Plot';

interface Bar {
  label: string;
  color: string;
  /** Laid end to end, each fainter than the last. */
  parts: number[];
  figure: string;
}

interface BarChartProps {
  frame: Frame;
  bars: Bar[];
  /** The value of a full bar, drawn as a track. Without it the longest bar is full. */
  whole?: number;
  legend?: string[];
}

const SHADES = [1, 0.55, 0.25];
const CORNER = 5;
const SHORTEST = 8;

const total = (parts: number[]): number => parts.reduce((sum, part) => sum + part, 0);

/** One path for each colour and shade, cut to the bars' rounded ends, and an edge round each bar. */
function Fills({ bars }: { bars: (Bar & Box)[] }): ReactNode {
  const clipId = useId().replace(/\W/g, '');
  const segments = bars.flatMap(({ parts, color, x, y, width, height }) => {
    const share = (amount: number): number => (width * amount) / total(parts);
    return parts.map((part, shade) => {
      const start = x + share(total(parts.slice(0, shade)));
      return { color, shade, x: start, y, width: share(part), height };
    });
  });
  const alike = groupBy(
    segments.filter(({ width }) => width > 0),
    ({ color, shade }) => color + shade,
  );
  const byColor = groupBy(bars, ({ color }) => color);
  return (
    <>
      <ClipPath id={clipId}>
        <Path d={outlines(bars, CORNER)} />
      </ClipPath>
      <G clipPath={`url(#${clipId})`}>
        {Array.from(alike, ([key, boxes]) => (
          <Path
            key={key}
            testID="chart-bars"
            d={outlines(boxes, 0)}
            fill={boxes[0]?.color}
            fillOpacity={SHADES[boxes[0]?.shade ?? 0]}
          />
        ))}
        {Array.from(byColor, ([color, boxes]) => (
          <Path
            key={color}
            d={outlines(boxes, CORNER)}
            fill="none"
            stroke={color}
            strokeWidth={3}
          />
        ))}
      </G>
    </>
  );
}

function Legend({ names }: { names: string[] }): ReactNode {
  const { muted } = useColors();
  return (
    <View aria-hidden style={styles.legend}>
      {names.map((name, shade) => (
        <View key={name} style={styles.entry}>
          <View style={[styles.key, { backgroundColor: muted, opacity: SHADES[shade] }]} />
          <Text variant="tiny" tone="muted">
            {name}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** Horizontal bars, each named at its start and numbered at its end. */
export function BarChart({ frame, bars, whole, legend }: BarChartProps): ReactNode {
  const colors = useColors();
  const { lineHeight, widthOf } = useLabelMetrics();
  const gutter = Math.min(frame.width / 3, widthOf(bars.map(({ label }) => label)));
  const left = gutter + space.xs;
  const figureWidth = widthOf(bars.map(({ figure }) => figure)) + space.xs;
  const room = Math.max(space.xl, frame.width - left - space.sm - figureWidth);
  const longest = whole ?? Math.max(...bars.map(({ parts }) => total(parts)));
  const length = scaleLinear([0, longest], [0, room]);
  const pitch = lineHeight + (bars.length > 12 ? 7 : 13);
  const rows = bars.map((bar, index) => {
    const value = total(bar.parts);
    const width = value === 0 ? 0 : Math.max(SHORTEST, length(value));
    // A colour that is lost in its ground would make the solid part look like the empty one.
    const color = edgeOf(bar.color, colors) === bar.color ? bar.color : colors.muted;
    return { ...bar, color, x: left, y: index * pitch + 3, width, height: pitch - 6 };
  });
  const tracks = whole ? rows.map((row) => ({ ...row, width: room })) : rows;
  const chosen = tracks[frame.selected ?? -1];
  const middle = (index: number): number => (index + 0.5) * pitch;
  const labels = tracks.flatMap(({ label, figure, width }, index) => [
    { text: label, x: 0, y: middle(index), width: gutter, strong: index === frame.selected },
    {
      text: figure,
      x: left + width + space.sm,
      y: middle(index),
      width: figureWidth,
      strong: true,
    },
  ]);

  return (
    <>
      <Plot
        frame={frame}
        height={bars.length * pitch}
        spots={bars.map((_, index) => ({ x: 0, y: middle(index) }))}
        labels={labels}
      >
        {whole && <Path d={outlines(tracks, CORNER)} fill={colors.sunken} fillOpacity={0.6} />}
        <Fills bars={rows.filter(({ width }) => width > 0)} />
        {chosen && (
          <Path
            d={outlines(
              [{ x: left - 2, y: chosen.y - 2, width: chosen.width + 4, height: pitch - 2 }],
              CORNER + 2,
            )}
            fill="none"
            stroke={colors.ink}
            strokeWidth={1.5}
          />
        )}
      </Plot>
      {legend && <Legend names={legend} />}
    </>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.xs + 1 },
  key: { width: 10, height: 10, borderRadius: 3 },
});
