import { useMemo, type ReactNode } from 'react';
import { Circle, Line, Path } from 'react-native-svg';
import { Text } from '../Text';
import { useColors } from '../theme';
import { useLabelMetrics, type LabelMetrics } from './labels';
import { Plot, type Frame } from './Plot';
import { Dots, Series, smoothingReach, type Mark } from './Series';
import { timeLayout, type Tick, type TimeLayout } from './timeLayout';
import type { TimeSpan } from './timeTicks';

interface TimeData {
  span: TimeSpan;
  points: { at: number; value: number; afterGap: boolean; color?: string }[];
  /** From the top of the chart to its foot. */
  ticks: Tick[];
  /** For values that are categories: the line moves in steps and is never averaged. */
  stepped?: boolean;
}

const MAX_HEIGHT = 320;

function layOut(
  { span, points, ticks, stepped }: TimeData,
  width: number,
  metrics: LabelMetrics,
  ink: string,
): TimeLayout & { marks: Mark[] } {
  const plotHeight = stepped
    ? Math.min(MAX_HEIGHT, (ticks.length - 1) * metrics.lineHeight * 2)
    : metrics.lineHeight * 7.5;
  const edges: [number, number] = [ticks[0]?.value ?? 0, ticks.at(-1)?.value ?? 0];
  const layout = timeLayout({ span, ticks, edges, width, plotHeight }, metrics);
  const marks = points.map(({ at, value, afterGap, color = ink }) => ({
    x: layout.x(at),
    y: layout.y(value),
    afterGap,
    color,
  }));
  return { ...layout, marks };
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
