import { sumOf } from '../numbers';
import type { Grade, GradeAxis } from './axes';
import { climbedDays, type ClimbedDay } from './days';
import {
  flashesPerGrade,
  gradesSpanned,
  highestGrades,
  sendsPerGrade,
  type GradeBar,
  type GradePoint,
} from './grades';
import type { ClimbedSession } from './log';
import {
  attemptsPerSendReading,
  daysReading,
  failRateReading,
  flashReading,
  highestReading,
  qualityReading,
  sendsReading,
} from './readings';
import type { Span } from './range';
import { attemptsPerSend, failRates, sendQualities, type RatioPoint } from './series';
import { weeksBetween, type Week } from './weeks';

// Each chart is its own function, so that a screen can work them out one at a time.

export interface Chart<Point> {
  points: Point[];
  /** One line on what the points show or, if there are none, on why. */
  reading: string;
}

export function sendsChart(sessions: ClimbedSession[], axis: GradeAxis): Chart<GradeBar> {
  const points = sendsPerGrade(sessions, axis);
  return { points, reading: sendsReading(points) };
}

export function flashChart(sessions: ClimbedSession[], axis: GradeAxis): Chart<GradeBar> {
  const points = flashesPerGrade(sessions, axis);
  return { points, reading: flashReading(points) };
}

export function highestChart(
  weeks: Week[],
  axis: GradeAxis,
  now: number,
): Chart<GradePoint> & { grades: Grade[] } {
  const points = highestGrades(weeks, axis);
  return { points, reading: highestReading(points, now), grades: gradesSpanned(points, axis) };
}

export function failRateChart(weeks: Week[]): Chart<RatioPoint> {
  const points = failRates(weeks);
  const sessionCount = sumOf(weeks, ({ sessions }) => sessions.length);
  return { points, reading: failRateReading(points, sessionCount) };
}

export function qualityChart(weeks: Week[]): Chart<RatioPoint> {
  const points = sendQualities(weeks);
  return { points, reading: qualityReading(points, weeks) };
}

export function attemptsPerSendChart(weeks: Week[]): Chart<RatioPoint> {
  const points = attemptsPerSend(weeks);
  return { points, reading: attemptsPerSendReading(points, weeks) };
}

export function daysChart(weeks: Week[], span: Span): Chart<ClimbedDay> {
  const points = climbedDays(weeks.flatMap(({ sessions }) => sessions));
  return { points, reading: daysReading(points, weeks.length, weeksBetween(span.start, span.end)) };
}
