import { groupBy } from '@logbook/core/collections';
import { curveLinear, curveStepAfter, line } from 'd3-shape';
import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { edgeOf } from '../contrast';
import { useColors } from '../theme';
import { smoothed, stamped, type Spot } from './geometry';

export type Mark = Spot & { afterGap: boolean; color: string };

/** With less room than this for each point, dots run together and a line through them is a blur. */
const DENSE_SPACING = 3.5;
const NARROWEST_DENSE_GAP = 10;

/** How many points on either side the line averages over. None while it can join them all. */
export function smoothingReach(count: number, width: number): number {
  return width / count < DENSE_SPACING ? Math.ceil(count / 50) : 0;
}

function linePath(marks: Mark[], stepped: boolean, narrowestGap: number): string {
  // In a dense chart dozens of points share a column of pixels, and the first stands for them.
  const broken = marks.flatMap((mark, index) => {
    const before = marks[index - 1]?.x ?? -1;
    if (mark.afterGap && mark.x - before > narrowestGap) return [null, mark];
    return narrowestGap > 0 && Math.floor(mark.x) === Math.floor(before) ? [] : [mark];
  });
  const draw = line<Mark | null>(
    (mark) => mark?.x ?? 0,
    (mark) => mark?.y ?? 0,
  )
    .defined((mark) => mark !== null)
    .curve(stepped ? curveStepAfter : curveLinear);
  return draw(broken) ?? '';
}

interface DotsProps {
  marks: Mark[];
  size: number;
  opacity?: number;
  testID?: string;
}

/** Any number of dots as one path for each colour: a stroke of no length, with round ends. */
export function Dots({ marks, size, opacity, testID }: DotsProps): ReactNode {
  const colors = useColors();
  const byColor = groupBy(marks, ({ color }) => color);
  return Array.from(byColor).flatMap(([color, dots]) => {
    const shape = { d: stamped(dots, 'h.01'), strokeLinecap: 'round', opacity } as const;
    const edge = edgeOf(color, colors);
    return [
      edge !== color && <Path key={`${color} edge`} {...shape} stroke={edge} strokeWidth={size} />,
      <Path
        key={color}
        {...shape}
        testID={testID}
        stroke={color}
        strokeWidth={edge === color ? size : size - 2}
      />,
    ];
  });
}

interface SeriesProps {
  marks: Mark[];
  /** The room that they share. */
  width: number;
  stepped: boolean;
  reach: number;
}

/** The dots and the line through them, both finer the more there are. */
export function Series({ marks, width, stepped, reach }: SeriesProps): ReactNode {
  const colors = useColors();
  const spacing = width / marks.length;
  const dense = spacing < DENSE_SPACING;
  const averaged = reach > 0;
  const size = averaged ? 2.5 : Math.min(stepped ? 13 : 8.5, Math.max(4.5, 1 + spacing / 1.2));
  return (
    <>
      <Path
        d={linePath(smoothed(marks, reach), stepped, dense ? NARROWEST_DENSE_GAP : 0)}
        fill="none"
        stroke={dense && stepped ? colors.line : colors.ink}
        strokeWidth={spacing < 3 * DENSE_SPACING && !averaged ? 1.25 : 2}
        strokeLinejoin="round"
      />
      <Dots marks={marks} size={size} opacity={averaged ? 0.35 : 1} testID="chart-points" />
    </>
  );
}
