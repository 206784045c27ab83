import { groupBy } from '@logbook/core/collections';
import { scaleLinear } from 'd3-scale';
import { curveLinear, curveStepAfter, line } from 'd3-shape';
import type { ReactNode } from 'react';
import { Circle, G, Line, Path } from 'react-native-svg';
import { edgeOf } from '../contrast';
import { Text } from '../Text';
import { space, useColors } from '../theme';
import { AxisLabel } from './AxisLabel';
import { smoothed, thinned, useLabelMetrics, type Spot } from './geometry';
import { Plot, type Frame } from './Plot';
import { timeTicks, type TimeSpan } from './timeTicks';

interface TimeChartProps {
  frame: Frame;
  span: TimeSpan;
  points: { at: number; value: number; afterGap: boolean; color?: string }[];
  /** From the top of the chart to its foot. */
  ticks: { value: number; label: string }[];
  /** For values that are categories: the line moves in steps and is never averaged. */
  stepped?: boolean;
}

type Mark = Spot & { afterGap: boolean; color: string };

/** With less room than this for each point, dots run together and a line through them is a blur. */
const DENSE_SPACING = 3.5;
const INSET = 10;
const MAX_HEIGHT = 320;

function linePath(marks: Mark[], stepped: boolean, narrowestGap: number): string {
  const broken = marks.flatMap((mark, index) =>
    mark.afterGap && mark.x - (marks[index - 1]?.x ?? 0) > narrowestGap ? [null, mark] : [mark],
  );
  const draw = line<Mark | null>(
    (mark) => mark?.x ?? 0,
    (mark) => mark?.y ?? 0,
  )
    .defined((mark) => mark !== null)
    .curve(stepped ? curveStepAfter : curveLinear);
  return draw(broken) ?? '';
}

/** Thousands of dots as one path for each colour: a stroke of no length, with round ends. */
function DotCloud({ marks, opacity }: { marks: Mark[]; opacity: number }): ReactNode {
  const colors = useColors();
  return Array.from(
    groupBy(marks, ({ color }) => color),
    ([color, dots]) => {
      const d = dots.map(({ x, y }) => `M${x.toFixed(1)} ${y.toFixed(1)}h.01`).join('');
      const edge = edgeOf(color, colors);
      return (
        <G key={color} opacity={opacity} strokeLinecap="round">
          {edge !== color && <Path d={d} stroke={edge} strokeWidth={6} />}
          <Path d={d} stroke={color} strokeWidth={opacity < 1 ? 2.5 : 4.5} />
        </G>
      );
    },
  );
}

/** Points over time, joined by a line that breaks at gaps. */
export function TimeChart({
  frame,
  span,
  points,
  ticks,
  stepped = false,
}: TimeChartProps): ReactNode {
  const colors = useColors();
  const { lineHeight, dateWidth, widthOf } = useLabelMetrics();
  const { width } = frame;
  const gutter = Math.min(width / 3, widthOf(ticks.map(({ label }) => label)));
  const top = Math.max(INSET, lineHeight / 2);
  const plotHeight = stepped
    ? Math.min(MAX_HEIGHT, (ticks.length - 1) * lineHeight * 2)
    : lineHeight * 7.5;
  const foot = top + plotHeight;
  const x = scaleLinear([span.start, span.end], [gutter + INSET + space.xs, width - INSET]);
  const y = scaleLinear([ticks[0]?.value ?? 0, ticks.at(-1)?.value ?? 0], [top, foot]);
  const rules = thinned(ticks, plotHeight / lineHeight + 1);

  const marks = points.map(({ at, value, afterGap, color = colors.ink }) => ({
    x: x(at),
    y: y(value),
    afterGap,
    color,
  }));
  const spacing = (width - gutter) / marks.length;
  const dense = spacing < DENSE_SPACING;
  const reach = dense && !stepped ? Math.ceil(marks.length / 50) : 0;
  const dotRadius = Math.min(stepped ? 6 : 3.75, Math.max(1.75, spacing / 2.4));
  const chosen = marks[frame.selected ?? -1];

  const labels = (
    <>
      {rules.map(({ value, label }) => (
        <AxisLabel key={value} x={0} y={y(value)} width={gutter}>
          {label}
        </AxisLabel>
      ))}
      {timeTicks(span, (width - gutter) / (dateWidth + space.sm)).map(({ at, label }) => (
        <AxisLabel
          key={at}
          x={x(at) - dateWidth / 2}
          y={foot + top + lineHeight / 2 + 2}
          width={dateWidth}
          align="center"
        >
          {label}
        </AxisLabel>
      ))}
    </>
  );

  return (
    <>
      <Plot
        frame={frame}
        height={foot + top + lineHeight + 2}
        spots={marks}
        verticalWeight={0.2}
        labels={labels}
      >
        {rules.map(({ value }) => (
          <Line
            key={value}
            testID="chart-rule"
            x1={gutter + space.xs}
            x2={width}
            y1={y(value)}
            y2={y(value)}
            stroke={colors.line}
          />
        ))}
        {chosen && (
          <Line x1={chosen.x} x2={chosen.x} y1={0} y2={foot + top} stroke={colors.outline} />
        )}
        {reach > 0 && <DotCloud marks={marks} opacity={0.35} />}
        <Path
          d={linePath(smoothed(marks, reach), stepped, dense ? INSET : 0)}
          fill="none"
          stroke={dense && stepped ? colors.line : colors.ink}
          strokeWidth={spacing < 3 * DENSE_SPACING && reach === 0 ? 1.25 : 2}
          strokeLinejoin="round"
        />
        {dense && stepped && <DotCloud marks={marks} opacity={1} />}
        {!dense &&
          marks.map((mark, index) => (
            <Circle
              key={index}
              testID="chart-point"
              cx={mark.x}
              cy={mark.y}
              r={dotRadius}
              fill={mark.color}
              stroke={edgeOf(mark.color, colors)}
            />
          ))}
        {chosen && (
          <>
            <Circle
              cx={chosen.x}
              cy={chosen.y}
              r={8.5}
              fill={colors.surface}
              stroke={colors.ink}
              strokeWidth={2}
            />
            <Circle
              cx={chosen.x}
              cy={chosen.y}
              r={5}
              fill={chosen.color}
              stroke={edgeOf(chosen.color, colors)}
            />
          </>
        )}
      </Plot>
      {reach > 0 && (
        <Text variant="tiny" tone="muted">
          The line is a moving average of {2 * reach + 1} points
        </Text>
      )}
    </>
  );
}
