import { DAY } from '@logbook/core/time';
import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { useMemo, type ReactNode } from 'react';
import { Path, Rect } from 'react-native-svg';
import { formatMonth, formatWeekday } from '../dates';
import { space, useColors } from '../theme';
import { stamped, tenths, type Spot } from './geometry';
import { useLabelMetrics, type Label, type LabelMetrics } from './labels';
import { Plot, type Frame } from './Plot';
import { timeTicks, type TimeSpan } from './timeTicks';

interface CalendarData {
  span: TimeSpan;
  /** The start of each marked day. */
  days: number[];
  /** Later days are left undrawn. */
  today: number;
}

interface CalendarLayout {
  height: number;
  cell: { width: number; height: number; rounding: number };
  spots: Spot[];
  /** Path data for every day so far, and for the marked ones. */
  past: string;
  marked: string;
  labels: Label[];
}

const WEEKS_IN_A_YEAR = 53;
const TALLEST_CELL = 20;

const upTo = (count: number): number[] => Array.from({ length: count }, (_, index) => index);

function layOut(
  { span, days, today }: CalendarData,
  fullWidth: number,
  { lineHeight, dateWidth, widthOf }: LabelMetrics,
): CalendarLayout {
  // Rounding absorbs daylight-saving changes.
  const dayNumber = (start: number): number => Math.round((start - span.start) / DAY);
  const dayStart = (number: number): number => addDays(span.start, number).getTime();
  const weeks = dayNumber(span.end) / 7;
  const bands = weeks <= WEEKS_IN_A_YEAR / 2 ? 1 : Math.max(2, Math.ceil(weeks / WEEKS_IN_A_YEAR));
  const columns = Math.ceil(weeks / bands);
  const namedRows = bands === 1 ? [0, 2, 4, 6] : [];
  const gutter = widthOf(namedRows.map((row) => formatWeekday(dayStart(row))));
  const width = (fullWidth - gutter) / columns;
  const height = Math.min(TALLEST_CELL, width);
  const heading = lineHeight + space.xs;
  const bandHeight = heading + 7 * height + space.sm;

  function centre(day: number): Spot {
    const week = Math.floor(day / 7);
    const top = Math.floor(week / columns) * bandHeight + heading;
    return { x: gutter + ((week % columns) + 0.5) * width, y: top + ((day % 7) + 0.5) * height };
  }

  function datesOver(band: number): Label[] {
    const part = { start: dayStart(band * columns * 7), end: dayStart((band + 1) * columns * 7) };
    const y = band * bandHeight + lineHeight / 2;
    if (weeks > WEEKS_IN_A_YEAR) {
      const text = `${formatMonth(part.start)} – ${formatMonth(Math.min(part.end, span.end) - 1)}`;
      return [{ text, x: 0, y, width: fullWidth }];
    }
    return timeTicks(part, (fullWidth - gutter) / (dateWidth + space.sm)).map(({ at, label }) => ({
      text: label,
      x: Math.min(centre(dayNumber(at)).x - width / 2 + 1, fullWidth - widthOf([label])),
      y,
      width: widthOf([label]),
    }));
  }

  // Rows that are closer than a line of text have room for every fourth name, or the first alone.
  const step = 2 * Math.ceil(lineHeight / (2 * height));
  const weekdays = namedRows
    .filter((row) => row % step === 0)
    .map((row) => ({ text: formatWeekday(dayStart(row)), x: 0, y: centre(row).y, width: gutter }));
  // Ten years are thousands of cells, so they share a path, whose stroke rounds their corners.
  const rounding = height * 0.4;
  const across = tenths(width - height * 0.18 - rounding);
  const down = tenths(height * 0.82 - rounding);
  const square = `m${-across / 2} ${-down / 2}h${across}v${down}h${-across}z`;
  const spots = days.map((day) => centre(dayNumber(day)));
  return {
    height: bands * bandHeight - space.xs,
    cell: { width, height, rounding },
    spots,
    past: stamped(upTo(dayNumber(startOfDay(today).getTime()) + 1).map(centre), square),
    marked: stamped(spots, square),
    labels: [...upTo(bands).flatMap(datesOver), ...weekdays],
  };
}

/** A column for each week and a row for each weekday. A long span wraps into bands. */
export function CalendarChart({
  frame,
  span,
  days,
  today,
}: CalendarData & { frame: Frame }): ReactNode {
  const colors = useColors();
  const metrics = useLabelMetrics();
  const { height, cell, spots, past, marked, labels } = useMemo(
    () => layOut({ span, days, today }, frame.width, metrics),
    [span, days, today, frame.width, metrics],
  );
  const chosen = spots[frame.selected ?? -1];
  const cells = (d: string, color: string): ReactNode => (
    <Path d={d} fill={color} stroke={color} strokeWidth={cell.rounding} strokeLinejoin="round" />
  );
  return (
    <Plot frame={frame} height={height} spots={spots} labels={labels}>
      {cells(past, colors.sunken)}
      {cells(marked, chosen ? colors.outline : colors.ink)}
      {chosen && (
        <Rect
          x={chosen.x - cell.width / 2 - 1}
          y={chosen.y - cell.height / 2 - 1}
          width={cell.width + 2}
          height={cell.height + 2}
          rx={cell.rounding / 2 + 1}
          fill={colors.ink}
          stroke={colors.surface}
        />
      )}
    </Plot>
  );
}
