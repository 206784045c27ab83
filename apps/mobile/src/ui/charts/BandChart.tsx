import { area, line } from 'd3-shape';
import { Fragment, useMemo, type ReactNode } from 'react';
import { Line, Path } from 'react-native-svg';
import { useColors } from '../theme';
import { stamped, type Spot } from './geometry';
import { useLabelMetrics, type Label, type LabelMetrics } from './labels';
import { Plot, type Frame } from './Plot';
import { timeLayout, type Tick, type TimeLayout } from './timeLayout';
import type { TimeSpan } from './timeTicks';

interface Band {
  value: number;
  low: number;
  high: number;
}

type Side = 'upper' | 'lower';

interface BandData {
  span: TimeSpan;
  points: ({ at: number; afterGap: boolean } & Record<Side, Band>)[];
  names: Record<Side, string>;
  /** From the top of the chart to its foot. The bands may reach beyond them. */
  ticks: Tick[];
}

type Mark = Spot & { top: number; foot: number; afterGap: boolean };

interface Drawing {
  marks: Mark[];
  /** Path data. `alone` has a dot for each point with no neighbour to join. */
  band: string;
  middle: string;
  alone: string;
  name: Label;
}

const isMark = (mark: Mark | null): boolean => mark !== null;
const along = (key: 'x' | 'y' | 'top' | 'foot') => (mark: Mark | null) => mark?.[key] ?? 0;
const bandPath = area(along('x'), along('foot'), along('top')).defined(isMark);
const middlePath = line(along('x'), along('y')).defined(isMark);

function layOut(
  { span, points, names, ticks }: BandData,
  width: number,
  metrics: LabelMetrics,
): TimeLayout & Record<Side, Drawing> {
  const values = ticks.map(({ value }) => value);
  const high = Math.max(...points.map(({ upper }) => upper.high));
  const low = Math.min(...points.map(({ lower }) => lower.low));
  // Room for the lines' names, above one band and below the other.
  const room = (Math.max(high, ...values) - Math.min(low, ...values)) / 10;
  const edges: [number, number] = [
    Math.max(high + room, ...values),
    Math.min(low - room, ...values),
  ];
  const layout = timeLayout(
    { span, ticks, edges, width, plotHeight: 8.5 * metrics.lineHeight },
    metrics,
  );
  const { x, y } = layout;

  function draw(side: Side): Drawing {
    const marks = points.map(({ at, afterGap, [side]: band }) => ({
      x: x(at),
      y: y(band.value),
      top: y(band.high),
      foot: y(band.low),
      afterGap,
    }));
    const broken = marks.flatMap((mark) => (mark.afterGap ? [null, mark] : [mark]));
    const alone = marks.filter(
      ({ afterGap }, index) => (afterGap || index === 0) && marks[index + 1]?.afterGap !== false,
    );
    const nameWidth = Math.min(width, metrics.widthOf([names[side]]));
    // A name ends where its line does, unless that would put it over the ticks.
    const nameEnd = Math.max(marks.at(-1)?.x ?? 0, width - layout.across + nameWidth);
    const nameX = Math.min(width, nameEnd) - nameWidth;
    const beside = marks.filter((_, index) => (marks[index + 1]?.x ?? Infinity) > nameX);
    const clearance = 0.6 * metrics.lineHeight;
    const nameY =
      side === 'upper'
        ? Math.min(...beside.map(({ top }) => top)) - clearance
        : Math.max(...beside.map(({ foot }) => foot)) + clearance;
    return {
      marks,
      band: bandPath(broken) ?? '',
      middle: middlePath(broken) ?? '',
      alone: stamped(alone, 'h.01'),
      name: { text: names[side], x: nameX, y: nameY, width: nameWidth, align: 'right' },
    };
  }
  return { ...layout, upper: draw('upper'), lower: draw('lower') };
}

/** Two estimates over time, the upper one dashed, each in the band of its uncertainty. */
export function BandChart({
  frame,
  span,
  points,
  names,
  ticks,
}: BandData & { frame: Frame }): ReactNode {
  const colors = useColors();
  const metrics = useLabelMetrics();
  const { height, down, rules, labels, upper, lower } = useMemo(
    () => layOut({ span, points, names, ticks }, frame.width, metrics),
    [span, points, names, ticks, frame.width, metrics],
  );
  const chosen = [upper, lower].flatMap(({ marks }) => marks[frame.selected ?? -1] ?? []);
  const dots = upper.alone + lower.alone + stamped(chosen, 'h.01');
  return (
    <Plot
      frame={frame}
      height={height}
      spots={lower.marks}
      verticalWeight={0}
      labels={[...labels, upper.name, lower.name]}
    >
      <Path d={rules} stroke={colors.line} />
      {[upper, lower].map((drawing) => (
        <Fragment key={drawing.name.text}>
          <Path d={drawing.band} fill={colors.ink} fillOpacity={0.09} />
          <Path
            d={drawing.middle}
            fill="none"
            stroke={colors.ink}
            strokeWidth={drawing === upper ? 2 : 2.5}
            strokeDasharray={drawing === upper ? [5, 4] : undefined}
            strokeLinejoin="round"
          />
        </Fragment>
      ))}
      {chosen[0] && (
        <Line x1={chosen[0].x} x2={chosen[0].x} y1={0} y2={down} stroke={colors.outline} />
      )}
      {dots !== '' && <Path d={dots} stroke={colors.ink} strokeWidth={8} strokeLinecap="round" />}
    </Plot>
  );
}
