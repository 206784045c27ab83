import { scaleLinear } from 'd3-scale';
import { Fragment, useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ClipPath, G, Rect } from 'react-native-svg';
import { edgeOf } from '../contrast';
import { Text } from '../Text';
import { space, useColors } from '../theme';
import { AxisLabel } from './AxisLabel';
import { useLabelMetrics } from './geometry';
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
const SHORTEST = 3;

const total = (parts: number[]): number => parts.reduce((sum, part) => sum + part, 0);

/** Horizontal bars, each named at its start and numbered at its end. */
export function BarChart({ frame, bars, whole, legend }: BarChartProps): ReactNode {
  const colors = useColors();
  const clipId = useId().replace(/\W/g, '');
  const { lineHeight, widthOf } = useLabelMetrics();
  const gutter = Math.min(frame.width / 3, widthOf(bars.map(({ label }) => label)));
  const left = gutter + space.xs;
  const figureWidth = widthOf(bars.map(({ figure }) => figure)) + space.xs;
  const room = frame.width - left - space.sm - figureWidth;
  const length = scaleLinear(
    [0, whole ?? Math.max(...bars.map(({ parts }) => total(parts)))],
    [0, room],
  );
  const pitch = lineHeight + (bars.length > 12 ? 7 : 13);
  const height = pitch - 6;
  const rows = bars.map((bar, index) => {
    const value = total(bar.parts);
    const width = value === 0 ? 0 : Math.max(SHORTEST, length(value));
    const box = { x: left, y: index * pitch + 3, width, height, rx: Math.min(CORNER, width / 2) };
    return { ...bar, value, box, middle: (index + 0.5) * pitch };
  });

  const labels = rows.map(({ label, figure, box, middle }, index) => (
    <Fragment key={index}>
      <AxisLabel x={0} y={middle} width={gutter} strong={index === frame.selected}>
        {label}
      </AxisLabel>
      <AxisLabel
        x={left + (whole ? room : box.width) + space.sm}
        y={middle}
        width={figureWidth}
        strong
      >
        {figure}
      </AxisLabel>
    </Fragment>
  ));

  return (
    <>
      <Plot
        frame={frame}
        height={bars.length * pitch}
        spots={rows.map(({ middle }) => ({ x: 0, y: middle }))}
        labels={labels}
      >
        {rows.map(({ color, parts, value, box }, index) => {
          const edge = edgeOf(color, colors);
          const share = (amount: number): number => (box.width * amount) / value;
          return (
            <G key={index}>
              {whole && (
                <Rect {...box} width={room} rx={CORNER} fill={colors.sunken} opacity={0.6} />
              )}
              <ClipPath id={`${clipId}-${index}`}>
                <Rect {...box} />
              </ClipPath>
              {value > 0 && (
                <G clipPath={`url(#${clipId}-${index})`}>
                  {/* Shades of white on white would all look alike, so they lie on the edge's grey. */}
                  {edge !== color && <Rect {...box} fill={edge} />}
                  {parts.map((part, shade) => (
                    <Rect
                      key={shade}
                      x={left + share(total(parts.slice(0, shade)))}
                      y={box.y}
                      width={share(part)}
                      height={height}
                      fill={color}
                      opacity={SHADES[shade]}
                    />
                  ))}
                </G>
              )}
              {edge !== color && <Rect {...box} fill="none" stroke={edge} />}
              {index === frame.selected && (
                <Rect
                  x={left - 2}
                  y={box.y - 2}
                  width={(whole ? room : box.width) + 4}
                  height={height + 4}
                  rx={CORNER + 2}
                  fill="none"
                  stroke={colors.ink}
                  strokeWidth={1.5}
                />
              )}
            </G>
          );
        })}
      </Plot>
      {legend && (
        <View aria-hidden style={styles.legend}>
          {legend.map((name, shade) => (
            <View key={name} style={styles.entry}>
              <View style={[styles.key, { backgroundColor: colors.ink, opacity: SHADES[shade] }]} />
              <Text variant="tiny" tone="muted">
                {name}
              </Text>
            </View>
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.xs + 1 },
  key: { width: 10, height: 10, borderRadius: 3 },
});
