import { scaleLinear } from 'd3-scale';
import { useMemo, type ReactNode } from 'react';
import { Circle, Line, Path } from 'react-native-svg';
import { Text } from '../Text';
import { space, useColors } from '../theme';
import { stamped, thinned } from './geometry';
import { useLabelMetrics, type Label, type LabelMetrics } from './labels';
import { Plot, type Frame } from './Plot';
import { Dots, Series, smoothingReach, type Mark } from './Series';
import { timeTicks, type TimeSpan } from './timeTicks';

interface TimeData {
  span: TimeSpan;
  points: { at: number; value: number; afterGap: boolean; color?: string }[];
  /** From the top of the chart to its foot. */
  ticks: { value: number; label: string }[];
  /** For values that are categories: the line moves in steps and is never averaged. */
  stepped?: boolean;
}

interface TimeLayout {
  height: number;
  /** The width beside the labels, and the height above them. */
  across: number;
  down: number;
  marks: Mark[];
  rules: string;
  labels: Label[];
}

const INSET = 10;
const MAX_HEIGHT = 320;

function layOut(
  { span, points, ticks, stepped }: TimeData,
  width: number,
  { lineHeight, dateWidth, widthOf }: LabelMetrics,
  ink: string,
): TimeLayout {
  const gutter = Math.min(width / 3, widthOf(ticks.map(({ label }) => label)));
  const left = gutter + space.xs;
  const top = Math.max(INSET, lineHeight / 2);
  const plotHeight = stepped
    ? Math.min(MAX_HEIGHT, (ticks.length - 1) * lineHeight * 2)
    : lineHeight * 7.5;
  const down = plotHeight + 2 * top;
  const x = scaleLinear([span.start, span.end], [left + INSET, width - INSET]);
  const y = scaleLinear([ticks[0]?.value ?? 0, ticks.at(-1)?.value ?? 0], [top, top + plotHeight]);
  const values = thinned(ticks, plotHeight / lineHeight + 1).map(({ value, label }) => ({
    text: label,
    x: 0,
    y: y(value),
    width: gutter,
  }));
  const dates = timeTicks(span, (width - gutter) / (dateWidth + space.sm)).map(({ at, label }) => ({
    text: label,
    x: x(at) - dateWidth / 2,
    y: down + lineHeight / 2 + 2,
    width: dateWidth,
    centred: true,
  }));
  return {
    height: down + lineHeight + 2,
    across: width - gutter,
    down,
    marks: points.map(({ at, value, afterGap, color = ink }) => ({
      x: x(at),
      y: y(value),
      afterGap,
      color,
    })),
    rules: stamped(
      values.map((label) => ({ x: left, y: label.y })),
      `H${width}`,
    ),
    labels: [...values, ...dates],
  };
}

/** Points over time, joined by a line that breaks at gaps. */
export function TimeChart({
  frame,
  span,
  points,
  ticks,
  stepped = false,
}: TimeData & { frame: Frame }): ReactNode {
  const colors = useColors();
  const metrics = useLabelMetrics();
  const { height, across, down, marks, rules, labels } = useMemo(
    () => layOut({ span, points, ticks, stepped }, frame.width, metrics, colors.ink),
    [span, points, ticks, stepped, frame.width, metrics, colors.ink],
  );
  const reach = stepped ? 0 : smoothingReach(marks.length, across);
  const chosen = marks[frame.selected ?? -1];
  return (
    <>
      <Plot frame={frame} height={height} spots={marks} verticalWeight={0.2} labels={labels}>
        <Path testID="chart-rules" d={rules} stroke={colors.line} />
        <Series marks={marks} width={across} stepped={stepped} reach={reach} />
        {chosen && (
          <>
            <Line x1={chosen.x} x2={chosen.x} y1={0} y2={down} stroke={colors.outline} />
            <Circle
              cx={chosen.x}
              cy={chosen.y}
              r={8.5}
              fill={colors.surface}
              stroke={colors.ink}
              strokeWidth={2}
            />
            <Dots marks={[chosen]} size={11} />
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
