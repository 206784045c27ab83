import { scaleLinear } from 'd3-scale';
import { space } from '../theme';
import { stamped, thinned } from './geometry';
import type { Label, LabelMetrics } from './labels';
import { timeTicks, type TimeSpan } from './timeTicks';

export interface Tick {
  value: number;
  label: string;
}

interface TimeAxes {
  span: TimeSpan;
  /** From the top of the chart to its foot, like the values at those two edges. */
  ticks: Tick[];
  edges: [top: number, foot: number];
  width: number;
  plotHeight: number;
}

export interface TimeLayout {
  height: number;
  /** The width beside the labels, and the height above them. */
  across: number;
  down: number;
  x: (at: number) => number;
  y: (value: number) => number;
  rules: string;
  labels: Label[];
}

const INSET = 10;

/** The scales, rules and labels of a chart over time. */
export function timeLayout(
  { span, ticks, edges, width, plotHeight }: TimeAxes,
  { lineHeight, dateWidth, widthOf }: LabelMetrics,
): TimeLayout {
  const gutter = Math.min(width / 3, widthOf(ticks.map(({ label }) => label)));
  const left = gutter + space.xs;
  const top = Math.max(INSET, lineHeight / 2);
  const down = plotHeight + 2 * top;
  const x = scaleLinear([span.start, span.end], [left + INSET, width - INSET]);
  const y = scaleLinear(edges, [top, top + plotHeight]);
  const values = thinned(ticks, plotHeight / lineHeight + 1).map(({ value, label }) => ({
    text: label,
    x: 0,
    y: y(value),
    width: gutter,
  }));
  const dates = timeTicks(span, (width - gutter) / (dateWidth + space.sm)).map(
    ({ at, label }): Label => ({
      text: label,
      x: x(at) - dateWidth / 2,
      y: down + lineHeight / 2 + 2,
      width: dateWidth,
      align: 'center',
    }),
  );
  return {
    height: down + lineHeight + 2,
    across: width - gutter,
    down,
    x,
    y,
    rules: stamped(
      values.map((label) => ({ x: left, y: label.y })),
      `H${width}`,
    ),
    labels: [...values, ...dates],
  };
}
