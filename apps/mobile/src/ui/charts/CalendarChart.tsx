import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { ReactNode } from 'react';
import { Path, Rect } from 'react-native-svg';
import { formatMonth } from '../dates';
import { space, useColors } from '../theme';
import { AxisLabel } from './AxisLabel';
import { useLabelMetrics, type Spot } from './geometry';
import { Plot, type Frame } from './Plot';
import { timeTicks, type TimeSpan } from './timeTicks';

interface CalendarChartProps {
  frame: Frame;
  span: TimeSpan;
  /** An instant in each marked day. */
  days: number[];
  /** Later days are left undrawn. */
  today: number;
}

const WEEKS_IN_A_YEAR = 53;
const TALLEST_CELL = 20;
const weekday = new Intl.DateTimeFormat(undefined, { weekday: 'short' });

const upTo = (count: number): number[] => Array.from({ length: count }, (_, index) => index);

/** A column for each week and a row for each weekday. A long span wraps into bands. */
export function CalendarChart({ frame, span, days, today }: CalendarChartProps): ReactNode {
  const colors = useColors();
  const { lineHeight, dateWidth, widthOf } = useLabelMetrics();
  const dayNumber = (instant: number): number => differenceInCalendarDays(instant, span.start);
  const dayStart = (number: number): number => addDays(span.start, number).getTime();
  const weeks = dayNumber(span.end) / 7;
  const bands = weeks <= WEEKS_IN_A_YEAR / 2 ? 1 : Math.max(2, Math.ceil(weeks / WEEKS_IN_A_YEAR));
  const columns = Math.ceil(weeks / bands);
  const weekdays =
    bands === 1 ? [0, 2, 4, 6].map((row) => ({ row, name: weekday.format(dayStart(row)) })) : [];
  const gutter = widthOf(weekdays.map(({ name }) => name));
  const width = (frame.width - gutter) / columns;
  const height = Math.min(TALLEST_CELL, width);
  const heading = lineHeight + space.xs;
  const bandHeight = heading + 7 * height + space.sm;

  function centre(day: number): Spot {
    const week = Math.floor(day / 7);
    const top = Math.floor(week / columns) * bandHeight + heading;
    return { x: gutter + ((week % columns) + 0.5) * width, y: top + ((day % 7) + 0.5) * height };
  }

  // Ten years are thousands of cells, so they share a path, whose stroke rounds their corners.
  const rounding = height * 0.4;
  const [across, down] = [width - height * 0.18 - rounding, height * 0.82 - rounding];
  const cells = (spots: Spot[], color: string): ReactNode => (
    <Path
      d={spots
        .map(
          ({ x, y }) =>
            `M${(x - across / 2).toFixed(1)} ${(y - down / 2).toFixed(1)}h${across.toFixed(1)}v${down.toFixed(1)}h-${across.toFixed(1)}z`,
        )
        .join('')}
      fill={color}
      stroke={color}
      strokeWidth={rounding}
      strokeLinejoin="round"
    />
  );

  const spots = days.map((day) => centre(dayNumber(day)));
  const chosen = spots[frame.selected ?? -1];
  const dates = upTo(bands).flatMap((band) => {
    const part = { start: dayStart(band * columns * 7), end: dayStart((band + 1) * columns * 7) };
    const y = band * bandHeight + lineHeight / 2;
    if (weeks > WEEKS_IN_A_YEAR) {
      return (
        <AxisLabel key={band} x={0} y={y} width={frame.width}>
          {`${formatMonth(part.start)} – ${formatMonth(Math.min(part.end, span.end) - 1)}`}
        </AxisLabel>
      );
    }
    return timeTicks(part, (frame.width - gutter) / (dateWidth + space.sm)).map(({ at, label }) => (
      <AxisLabel
        key={at}
        x={Math.min(centre(dayNumber(at)).x - width / 2 + 1, frame.width - widthOf([label]))}
        y={y}
        width={widthOf([label])}
      >
        {label}
      </AxisLabel>
    ));
  });
  const names = weekdays.map(({ row, name }) => (
    <AxisLabel key={row} x={0} y={centre(row).y} width={gutter}>
      {name}
    </AxisLabel>
  ));

  return (
    <Plot
      frame={frame}
      height={bands * bandHeight - space.xs}
      spots={spots}
      labels={[...dates, ...names]}
    >
      {cells(upTo(dayNumber(today) + 1).map(centre), colors.sunken)}
      {cells(spots, chosen ? colors.outline : colors.ink)}
      {chosen && (
        <Rect
          x={chosen.x - width / 2 - 1}
          y={chosen.y - height / 2 - 1}
          width={width + 2}
          height={height + 2}
          rx={rounding / 2 + 1}
          fill={colors.ink}
          stroke={colors.surface}
        />
      )}
    </Plot>
  );
}
