import type { GradeLevel } from '../entities/entities';
import { climbedDays, type ClimbedDay } from './days';
import {
  flashesPerGrade,
  highestGrades,
  levelsSpanned,
  sendsPerGrade,
  type GradeBar,
  type GradePoint,
} from './grades';
import { onlyLevels, type GradeScale, type ProgressLog } from './log';
import { spanOf, type Span } from './range';
import {
  attemptsPerSendReading,
  daysReading,
  failRateReading,
  flashReading,
  highestReading,
  qualityReading,
  sendsReading,
} from './readings';
import { attemptsPerSend, failRates, sendQualities, type RatioPoint } from './series';
import { climbedWeeks, weeksBetween, type Weekday } from './weeks';

export interface Chart<Point> {
  points: Point[];
  /** One line on what the points show or, if there are none, on why. */
  reading: string;
}

/** Ranks of different systems are never mixed, so these are drawn once for each. */
export interface GradeCharts {
  scale: GradeScale;
  sends: Chart<GradeBar>;
  flashes: Chart<GradeBar>;
  highest: Chart<GradePoint> & { axis: GradeLevel[] };
}

export interface ProgressCharts {
  sessionCount: number;
  span: Span;
  grades: GradeCharts[];
  failRate: Chart<RatioPoint>;
  quality: Chart<RatioPoint>;
  attemptsPerSend: Chart<RatioPoint>;
  days: Chart<ClimbedDay>;
}

function chart<Point>(points: Point[], read: (points: Point[]) => string): Chart<Point> {
  return { points, reading: read(points) };
}

/** Every chart of the Progress screen. `levelIds` is the grade filter. */
export function progressCharts(
  log: ProgressLog,
  now: number,
  firstWeekday: Weekday,
  levelIds: readonly string[] = [],
): ProgressCharts {
  const { sessions, scales } = onlyLevels(log, levelIds);
  const weeks = climbedWeeks(sessions, firstWeekday);
  // Of the whole log, so that the time axis stands still while the filter changes.
  const span = spanOf(log.sessions, now, firstWeekday);
  return {
    sessionCount: sessions.length,
    span,
    grades: scales.map((scale) => {
      const highest = chart(highestGrades(weeks, scale), (points) => highestReading(points, now));
      return {
        scale,
        sends: chart(sendsPerGrade(sessions, scale), sendsReading),
        flashes: chart(flashesPerGrade(sessions, scale), flashReading),
        highest: { ...highest, axis: levelsSpanned(highest.points, scale) },
      };
    }),
    failRate: chart(failRates(weeks), failRateReading),
    quality: chart(sendQualities(weeks), qualityReading),
    attemptsPerSend: chart(attemptsPerSend(weeks), attemptsPerSendReading),
    days: chart(climbedDays(sessions), (days) =>
      daysReading(days, weeks.length, weeksBetween(span.start, span.end)),
    ),
  };
}
